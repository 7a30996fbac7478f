import assert from 'node:assert';

import { Injectable } from '@nestjs/common';

import { sumBy } from '../../common/arrays.js';
import type { PaymentRow } from '../../database/schema/payments.js';
import { LedgerService } from '../ledger/ledger.service.js';
import { OperationsService } from '../payments/operations.service.js';
import { ChargebacksRepository } from './chargebacks.repository.js';

/** A chargeback and a refund both return money to the sender, who must get it only once. */
@Injectable()
export class RefundOffsetsService {
  constructor(
    private readonly repository: ChargebacksRepository,
    private readonly operations: OperationsService,
    private readonly ledger: LedgerService,
  ) {}

  /**
   * The gateway refuses to refund what a chargeback has already returned, so that part is no longer
   * owed. Any other refused refund waits for an agent.
   */
  async offsetRefusedRefunds(payment: PaymentRow): Promise<void> {
    const { id: paymentId, parcelId } = payment;
    const refusals = (await this.operations.listRefunds(paymentId)).filter(
      ({ status, isResolved }) => status === 'refused' && !isResolved,
    );
    for (const refusal of refusals) {
      const availableCents = await this.repository.sumAvailableOffset(payment);
      if (availableCents <= 0) {
        return;
      }
      const amountCents = Math.min(refusal.amountCents, availableCents);
      await this.operations.resolveOperation(refusal.id);
      await this.ledger.recordMovement({ kind: 'refund_offset', paymentId, parcelId, amountCents });
      if (refusal.amountCents > amountCents) {
        await this.scheduleRefund(paymentId, refusal.amountCents - amountCents);
      }
    }
  }

  /** Refunds what a chargeback had replaced, once the sender's bank has charged it again. */
  async restoreRefund(payment: PaymentRow): Promise<void> {
    const { id: paymentId, parcelId } = payment;
    const amountCents = -(await this.repository.sumAvailableOffset(payment));
    if (amountCents > 0) {
      const kind = 'refund_restored';
      await this.ledger.recordMovement({ kind, paymentId, parcelId, amountCents });
      await this.scheduleRefund(paymentId, amountCents);
    }
  }

  /** Schedules a part of the payment's first refund, with what is left of its platform share. */
  private async scheduleRefund(paymentId: string, amountCents: number): Promise<void> {
    const [firstRefund, ...laterRefunds] = await this.operations.listRefunds(paymentId);
    assert(firstRefund, `Payment ${paymentId} has no refund.`);
    const activeRefunds = laterRefunds.filter(({ isResolved }) => !isResolved);
    const refundedShareCents = sumBy(activeRefunds, (refund) => refund.platformShareCents);
    const remainingShareCents = firstRefund.platformShareCents - refundedShareCents;
    await this.operations.scheduleOperation({
      kind: 'refund',
      paymentId,
      amountCents,
      platformShareCents: Math.min(remainingShareCents, amountCents),
      subjectRef: firstRefund.subjectRef,
    });
  }
}
