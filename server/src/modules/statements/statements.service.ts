import { Injectable } from '@nestjs/common';

import { sumBy } from '../../common/arrays.js';
import { toCalendarDate } from '../../common/calendar.js';
import { Clock } from '../../common/clock.js';
import type { GeneratedFile } from '../../common/generated-file.js';
import { ServerConfig } from '../../config/server-config.js';
import type { UserRow } from '../../database/schema/users.js';
import { CO2_SAVED_PER_DELIVERY_KG } from '../parcels/rules/transitions.js';
import { getPeriodDates, type Statement } from './statement.js';
import { renderStatementCsv } from './statement-csv.js';
import { renderStatementPdf } from './statement-pdf.js';
import { type MonthTotals, StatementsRepository } from './statements.repository.js';
import type { StatementQuery, YearlyEarnings } from './statements.schemas.js';

@Injectable()
export class StatementsService {
  constructor(
    private readonly repository: StatementsRepository,
    private readonly config: ServerConfig,
    private readonly clock: Clock,
  ) {}

  async getYearlyEarnings(userId: string, requestedYear?: number): Promise<YearlyEarnings> {
    const allMonths = await this.repository.listMonthTotals(userId);
    const years = [...new Set(allMonths.map(({ period }) => Number.parseInt(period)))];
    const year = requestedYear ?? years[0] ?? Number.parseInt(toCalendarDate(this.clock.now()));
    const months = allMonths.filter(({ period }) => Number.parseInt(period) === year);
    const sumMonths = (key: Exclude<keyof MonthTotals, 'period'>): number =>
      sumBy(months, (month) => month[key]);
    const deliveryCount = sumMonths('deliveryCount');
    return {
      year,
      years,
      earnedCents: sumMonths('earnedCents'),
      deliveryCount,
      averagePriceCents:
        deliveryCount === 0 ? 0 : Math.round(sumMonths('deliveryCents') / deliveryCount),
      co2SavedKg: deliveryCount * CO2_SAVED_PER_DELIVERY_KG,
      months,
    };
  }

  async renderStatement(
    user: UserRow,
    period: string,
    format: StatementQuery['format'],
  ): Promise<GeneratedFile> {
    const dates = getPeriodDates(period);
    const statement: Statement = {
      ...dates,
      period,
      openingBalanceCents: await this.repository.getBalanceBefore(user.id, dates.startDate),
      lines: await this.repository.listLines(user.id, dates),
    };
    return format === 'csv'
      ? renderStatementCsv(statement, user.locale)
      : renderStatementPdf(statement, user, this.config.operator, this.clock.now());
  }
}
