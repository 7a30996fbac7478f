import assert from 'node:assert';

import { Injectable } from '@nestjs/common';

import { Clock } from '../../common/clock.js';
import type { ParcelRow } from '../../database/schema/parcels.js';
import type {
  CardOperation,
  PaymentOperationRow,
  PaymentRow,
} from '../../database/schema/payments.js';
import type { PaymentParties } from '../../integrations/payment/payment-gateway.js';
import { LedgerService } from '../ledger/ledger.service.js';
import { OperationsService } from './operations.service.js';
import { type NewPayment, type PaymentAttempt, PaymentsRepository } from './payments.repository.js';
import type { Quote } from './quote.js';

type PaymentRequest = Omit<NewPayment, 'status' | 'createdAt'>;

/** How a parcel's escrow is divided. The driver and the refund leave both fees, or nothing. */
interface EscrowDivision {
  refundCents: number;
  driverCredit: { kind: 'earning' | 'cancellation_share'; userId: string; amountCents: number };
}

/** A card payment from authorization to refund. */
@Injectable()
export class PaymentsService {
  constructor(
    private readonly repository: PaymentsRepository,
    private readonly operations: OperationsService,
    private readonly ledger: LedgerService,
    private readonly clock: Clock,
  ) {}

  getPayment(paymentId: string): Promise<PaymentRow> {
    return this.repository.getPayment(paymentId);
  }

  findPaymentByRef(providerRef: string): Promise<PaymentRow | undefined> {
    return this.repository.findPaymentByRef(providerRef);
  }

  getParties(paymentId: string): Promise<PaymentParties> {
    return this.repository.getParties(paymentId);
  }

  /** Returns the payment that booked `parcelId`. */
  getActivePayment(parcelId: string): Promise<PaymentRow> {
    return this.repository.getActivePayment(parcelId);
  }

  /** What the sender paid for a booked parcel, whatever the fees have become since. */
  async getPaidQuote({ id, coverLevelCents }: ParcelRow): Promise<Quote> {
    const { amountCents: totalCents, feeCents, coverFeeCents } = await this.getActivePayment(id);
    const priceCents = totalCents - feeCents - coverFeeCents;
    return { priceCents, serviceFeeCents: feeCents, coverFeeCents, coverLevelCents, totalCents };
  }

  /** Lists the attempts to pay for `parcelId`, newest first. */
  listAttempts(parcelId: string): Promise<PaymentAttempt[]> {
    return this.repository.listAttempts(parcelId);
  }

  /** Records a pending payment and returns its authorization, for the caller to execute. */
  async startPayment(request: PaymentRequest, cardToken: string): Promise<PaymentOperationRow> {
    const payment = await this.repository.insertPayment({
      ...request,
      status: 'pending',
      createdAt: this.clock.now(),
    });
    return this.operations.recordOperation({
      kind: 'authorize',
      paymentId: payment.id,
      amountCents: payment.amountCents,
      platformShareCents: sumFees(payment),
      subjectRef: cardToken,
    });
  }

  async failPayment(paymentId: string): Promise<void> {
    await this.repository.updatePayment(paymentId, { status: 'failed' });
  }

  /** Captures at once, because a card authorization lapses in about 7 days. */
  async acceptAuthorization(paymentId: string, providerRef: string): Promise<void> {
    const payment = await this.repository.updatePayment(paymentId, {
      status: 'authorized',
      providerRef,
    });
    await this.fundEscrow(payment);
    await this.scheduleOperation(payment, { kind: 'capture', amountCents: payment.amountCents });
  }

  /** Releases an authorization that was approved too late to book its parcel. */
  async voidAuthorization(paymentId: string, providerRef: string): Promise<void> {
    const payment = await this.repository.updatePayment(paymentId, {
      status: 'failed',
      providerRef,
    });
    await this.fundEscrow(payment);
    await this.requestRefund(payment, payment.amountCents, sumFees(payment));
  }

  async recordCapture(paymentId: string): Promise<void> {
    await this.repository.updatePayment(paymentId, { status: 'captured' });
  }

  async recordRefund({ paymentId, amountCents }: CardOperation): Promise<void> {
    const { parcelId, ...payment } = await this.repository.getPayment(paymentId);
    await this.ledger.recordMovement({ kind: 'refund_paid', paymentId, parcelId, amountCents });
    // A partly refunded payment stays captured, and a voided one stays failed.
    if (amountCents === payment.amountCents && payment.status !== 'failed') {
      await this.repository.updatePayment(paymentId, { status: 'refunded' });
    }
  }

  /** Empties the escrow of a booked parcel that has reached its end. */
  async releaseEscrow(
    parcelId: string,
    { refundCents, driverCredit }: EscrowDivision,
  ): Promise<void> {
    const payment = await this.repository.getActivePayment(parcelId);
    const escrowCents = await this.ledger.getEscrowBalance(parcelId);
    const feesCents = escrowCents - refundCents - driverCredit.amountCents;
    assert(
      feesCents === 0 || feesCents === sumFees(payment),
      `The division leaves ${feesCents} cents in escrow for parcel ${parcelId}, not its fees.`,
    );

    const references = { parcelId, paymentId: payment.id };
    const fees = [
      { kind: 'service_fee', amountCents: payment.feeCents },
      { kind: 'cover_fee', amountCents: payment.coverFeeCents },
    ] as const;
    for (const movement of feesCents > 0 ? [...fees, driverCredit] : [driverCredit]) {
      await this.ledger.recordMovement({ ...references, ...movement });
    }
    if (refundCents > 0) {
      await this.requestRefund(payment, refundCents, sumFees(payment) - feesCents);
    }
  }

  private fundEscrow({ id, parcelId, amountCents }: PaymentRow): Promise<void> {
    return this.ledger.recordMovement({ kind: 'payment', paymentId: id, parcelId, amountCents });
  }

  private async requestRefund(
    payment: PaymentRow,
    amountCents: number,
    platformShareCents: number,
  ): Promise<void> {
    const { id: paymentId, parcelId } = payment;
    await this.ledger.recordMovement({
      kind: 'refund_requested',
      paymentId,
      parcelId,
      amountCents,
    });
    await this.scheduleOperation(payment, { kind: 'refund', amountCents, platformShareCents });
    await this.operations.resolveObsoleteCapture(paymentId);
  }

  private scheduleOperation(
    { id, providerRef }: PaymentRow,
    request: { kind: 'capture' | 'refund'; amountCents: number; platformShareCents?: number },
  ): Promise<void> {
    assert(providerRef, `Payment ${id} has no authorization to ${request.kind}.`);
    return this.operations.scheduleOperation({
      ...request,
      paymentId: id,
      subjectRef: providerRef,
    });
  }
}

function sumFees({ feeCents, coverFeeCents }: PaymentRow): number {
  return feeCents + coverFeeCents;
}
