import { Injectable } from '@nestjs/common';

import { sumBy } from '../../common/arrays.js';
import { formatCsv } from '../../common/csv.js';
import type { GeneratedFile } from '../../common/generated-file.js';
import { AuditService } from '../audit/audit.service.js';
import { EarningsRepository } from './earnings.repository.js';

// prettier-ignore
const HEADERS = ['User ID', 'Name', 'E-mail', 'Company ID', 'Deliveries', 'Q1 (€)', 'Q2 (€)', 'Q3 (€)', 'Q4 (€)', 'Total (€)'];

@Injectable()
export class EarningsService {
  constructor(
    private readonly repository: EarningsRepository,
    private readonly audit: AuditService,
  ) {}

  /** The file holds every driver's e-mail and income, so each export is audited. */
  async exportYearlyEarnings(agentId: string, year: number): Promise<GeneratedFile> {
    const drivers = await this.repository.listYearlyEarnings(year);
    await this.audit.recordAction({
      agentId,
      action: 'export_earnings',
      reason: null,
      details: { year },
    });
    const rows = drivers.map(
      ({ userId, displayName, email, companyId, deliveryCount, quarterCents }) => [
        userId,
        displayName,
        email,
        companyId,
        deliveryCount,
        ...quarterCents.map((cents) => ({ cents })),
        { cents: sumBy(quarterCents, (cents) => cents) },
      ],
    );
    return {
      filename: `driver-earnings-${year}.csv`,
      contentType: 'text/csv; charset=utf-8',
      content: formatCsv([HEADERS, ...rows]),
    };
  }
}
