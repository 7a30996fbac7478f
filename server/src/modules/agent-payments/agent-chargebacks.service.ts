import { Injectable } from '@nestjs/common';

import { ApiError } from '../../common/errors/api-error.js';
import { type Page, toPage } from '../../common/pagination.js';
import { assertExpected } from '../../common/preconditions.js';
import { Database } from '../../database/database.js';
import { AuditService } from '../audit/audit.service.js';
import { ChargebacksService } from '../chargebacks/chargebacks.service.js';
import { assertAgentIsNotParty } from '../disputes/agent-access.js';
import { ParcelsRepository } from '../parcels/parcels.repository.js';
import { AgentChargebacksRepository } from './agent-chargebacks.repository.js';
import type { Chargeback, ChargebackForm, ChargebackQuery } from './agent-chargebacks.schemas.js';

@Injectable()
export class AgentChargebacksService {
  constructor(
    private readonly repository: AgentChargebacksRepository,
    private readonly chargebacks: ChargebacksService,
    private readonly parcels: ParcelsRepository,
    private readonly audit: AuditService,
    private readonly database: Database,
  ) {}

  async listChargebacks(query: ChargebackQuery): Promise<Page<Chargeback>> {
    return toPage(await this.repository.listChargebacks(query), query, (row) => row);
  }

  resolveChargeback(agentId: string, chargebackId: string, form: ChargebackForm): Promise<void> {
    const { decision, reason } = form;
    return this.database.runInTransaction(async () => {
      const { parcel, driver } = await this.repository.getChargeback(chargebackId);
      assertAgentIsNotParty(await this.parcels.lockParcel(parcel.id), agentId);
      const chargeback = await this.repository.getChargeback(chargebackId);
      if (chargeback.decision === decision) {
        return;
      }
      assertExpected('decision', null, chargeback.decision);
      assertExpected('unpaidCents', form.expectedUnpaidCents, chargeback.unpaidCents);
      const { unpaidCents, lossCents } = chargeback;
      const earningCents =
        decision === 'reverse_earning' ? Math.min(unpaidCents, lossCents) : unpaidCents;
      if (decision === 'reverse_earning' && earningCents <= 0) {
        throw new ApiError(
          'action_not_allowed',
          `Nothing to reverse: unpaidCents is ${unpaidCents} and lossCents is ${lossCents}.`,
        );
      }

      await this.chargebacks.applyDecision(chargeback, decision);
      await this.audit.recordAction({
        agentId,
        action: 'resolve_chargeback',
        reason,
        userId: driver.id,
        parcelId: parcel.id,
        details: { decision, earningCents },
      });
    });
  }
}
