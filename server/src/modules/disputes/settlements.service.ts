import { Injectable } from '@nestjs/common';

import { Clock } from '../../common/clock.js';
import { ApiError } from '../../common/errors/api-error.js';
import { assertExpected } from '../../common/preconditions.js';
import { Database } from '../../database/database.js';
import type { DisputeSettlementRow } from '../../database/schema/disputes.js';
import type { ParcelRow } from '../../database/schema/parcels.js';
import { AuditService } from '../audit/audit.service.js';
import { CancellationService } from '../cancellation/cancellation.service.js';
import { CompletionService } from '../completion/completion.service.js';
import { LedgerService } from '../ledger/ledger.service.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import { ParcelsRepository } from '../parcels/parcels.repository.js';
import { PaymentsService } from '../payments/payments.service.js';
import { TicketThreadsService } from '../tickets/ticket-threads.service.js';
import { TicketsRepository } from '../tickets/tickets.repository.js';
import { assertAgentIsNotParty } from './agent-access.js';
import type { SettlementForm, SettlementPreview } from './agent-disputes.schemas.js';
import { computeSettlement, type SettlementTerms } from './dispute-rules.js';
import { createDecisionNotification, type Decision } from './disputes.notifications.js';
import { DisputesRepository } from './disputes.repository.js';
import type { Settlement } from './disputes.schemas.js';

/** A request that matches the stored settlement on these columns is a resend of it. */
const DECISION_COLUMNS = [
  'agentId',
  'outcome',
  'reason',
  'refundCents',
  'coverClaimCents',
] as const;

@Injectable()
export class SettlementsService {
  constructor(
    private readonly repository: DisputesRepository,
    private readonly parcels: ParcelsRepository,
    private readonly completion: CompletionService,
    private readonly cancellation: CancellationService,
    private readonly payments: PaymentsService,
    private readonly ledger: LedgerService,
    private readonly tickets: TicketsRepository,
    private readonly threads: TicketThreadsService,
    private readonly notifications: NotificationsService,
    private readonly audit: AuditService,
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async previewSettlement(parcelId: string, terms: SettlementTerms): Promise<SettlementPreview> {
    const { parcel } = await this.repository.getDispute(parcelId);
    const amounts = computeSettlement(await this.payments.getPaidQuote(parcel), terms);
    return { ...amounts, senderCents: amounts.refundCents + amounts.coverClaimCents };
  }

  settleDispute(agentId: string, parcelId: string, form: SettlementForm): Promise<Settlement> {
    const { outcome, reason } = form;
    return this.database.runInTransaction(async () => {
      const parcel = await this.parcels.lockParcel(parcelId);
      assertAgentIsNotParty(parcel, agentId);
      const { dispute, settlement: storedSettlement } = await this.repository.getDispute(parcelId);
      const amounts = computeSettlement(await this.payments.getPaidQuote(parcel), form);
      const createdAt = this.clock.now();
      const settlement = { ...amounts, parcelId, agentId, outcome, reason, createdAt };

      if (storedSettlement) {
        if (DECISION_COLUMNS.every((column) => storedSettlement[column] === settlement[column])) {
          return storedSettlement;
        }
        throw new ApiError(
          'dispute_already_settled',
          `The dispute of parcel ${parcelId} was settled with outcome ${storedSettlement.outcome}.`,
        );
      }
      assertExpected('claimCents', form.expectedClaimCents, dispute.claimCents);
      await this.assertThreadsRead(parcel, form);
      await this.repository.insertSettlement(settlement);
      await this.applySettlement(parcel, settlement);
      await this.sendDecision(parcel, { ...settlement, claimCents: dispute.claimCents });
      await this.audit.recordAction({
        agentId,
        action: 'settle_dispute',
        reason,
        parcelId,
        details: { outcome, ...amounts },
      });
      return settlement;
    });
  }

  private async assertThreadsRead(parcel: ParcelRow, form: SettlementForm): Promise<void> {
    for (const { id, userId } of await this.tickets.lockDisputeTickets(parcel.id)) {
      const expectedId =
        userId === parcel.senderId ? form.expectedSenderMessageId : form.expectedDriverMessageId;
      await this.threads.assertThreadRead(id, expectedId);
    }
  }

  private async applySettlement(
    parcel: ParcelRow,
    settlement: DisputeSettlementRow,
  ): Promise<void> {
    const { agentId, outcome, reason, refundCents, coverClaimCents } = settlement;
    const cause = { actorRole: 'agent', actorId: agentId, reason } as const;
    if (outcome === 'refund') {
      await this.cancellation.cancelWithFullRefund(parcel.id, cause);
    } else {
      await this.completion.completeParcel(parcel.id, cause, refundCents);
    }
    // A claim can exceed what the card paid, so it goes to the wallet.
    await this.ledger.recordMovement({
      kind: 'cover_claim',
      parcelId: parcel.id,
      userId: parcel.senderId,
      amountCents: coverClaimCents,
    });
  }

  private async sendDecision(parcel: ParcelRow, decision: Decision): Promise<void> {
    for (const ticket of await this.tickets.lockDisputeTickets(parcel.id)) {
      await this.threads.addMessage(ticket, decision.agentId, {
        kind: 'dispute_decision',
        body: decision.reason,
      });
      await this.threads.setStatus(ticket.id, 'closed');
      await this.notifications.sendNotifications([
        createDecisionNotification(parcel, ticket, decision),
      ]);
    }
  }
}
