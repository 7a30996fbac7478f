import { Injectable } from '@nestjs/common';

import { Clock } from '../../common/clock.js';
import type { AgentDecision, ChargebackRow } from '../../database/schema/chargebacks.js';
import type { PaymentRow } from '../../database/schema/payments.js';
import type {
  ChargebackEvent,
  ChargebackWinEvent,
} from '../../integrations/payment/payment-gateway.js';
import { LedgerService } from '../ledger/ledger.service.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import { assertBooking, type BookedParcel } from '../parcels/parcel-access.js';
import { ParcelsRepository } from '../parcels/parcels.repository.js';
import { PaymentsService } from '../payments/payments.service.js';
import { RealtimeService } from '../realtime/realtime.service.js';
import { UsersRepository } from '../users/users.repository.js';
import {
  createHoldNotification,
  createReleaseNotification,
  createRestorationNotification,
  createReversalNotification,
} from './chargebacks.notifications.js';
import { ChargebacksRepository } from './chargebacks.repository.js';
import { HeldEarningsService } from './held-earnings.service.js';
import { RefundOffsetsService } from './refund-offsets.service.js';

/** The platform pays a chargeback, and the parcel's unpaid earning waits for a decision. */
@Injectable()
export class ChargebacksService {
  constructor(
    private readonly repository: ChargebacksRepository,
    private readonly earnings: HeldEarningsService,
    private readonly refunds: RefundOffsetsService,
    private readonly payments: PaymentsService,
    private readonly parcels: ParcelsRepository,
    private readonly users: UsersRepository,
    private readonly ledger: LedgerService,
    private readonly notifications: NotificationsService,
    private readonly realtime: RealtimeService,
    private readonly clock: Clock,
  ) {}

  /** Returns false while the capture of the event's payment is unknown. */
  async recordChargeback(event: ChargebackEvent): Promise<boolean> {
    const { authorizationRef, amountCents, reason } = event;
    const payment = await this.payments.findPaymentByRef(authorizationRef);
    if (payment?.status !== 'captured' && payment?.status !== 'refunded') {
      return false;
    }
    const { id: paymentId, parcelId } = payment;
    const parcel = await this.lockBooking(payment);
    const createdAt = this.clock.now();
    await this.repository.insertChargeback({ paymentId, amountCents, reason, createdAt });
    await this.ledger.recordMovement({ kind: 'chargeback', paymentId, parcelId, amountCents });
    await this.reconcilePayment(payment, parcel);
    if (await this.earnings.isEarningUnpaid(payment, parcel)) {
      await this.notifications.sendNotifications([createHoldNotification(parcel)]);
    }
    return true;
  }

  /** Returns false while the chargeback that the platform has won is unknown. */
  async recordWin({ authorizationRef, amountCents }: ChargebackWinEvent): Promise<boolean> {
    const payment = await this.payments.findPaymentByRef(authorizationRef);
    if (!payment || !(await this.hasChargeback(payment))) {
      return false;
    }
    const { id: paymentId, parcelId } = payment;
    const parcel = await this.lockBooking(payment);
    const chargeback = (await this.repository.listEffectiveChargebacks(paymentId)).find(
      (candidate) => candidate.amountCents === amountCents,
    );
    if (!chargeback) {
      return false;
    }
    await this.repository.setDecision(chargeback.id, 'won');
    await this.ledger.recordMovement({ kind: 'chargeback_won', paymentId, parcelId, amountCents });
    if (chargeback.decision === null) {
      await this.announceRelease(payment, parcel);
    }
    await this.reconcilePayment(payment, parcel);
    return true;
  }

  async applyDecision({ id, paymentId }: ChargebackRow, decision: AgentDecision): Promise<void> {
    const payment = await this.payments.getPayment(paymentId);
    const parcel = await this.lockBooking(payment);
    await this.repository.setDecision(id, decision);
    if (decision === 'reverse_earning') {
      const amountCents = await this.earnings.reverseEarning(payment, parcel.driverId);
      await this.notifications.sendNotifications([createReversalNotification(parcel, amountCents)]);
    } else {
      await this.announceRelease(payment, parcel);
    }
    await this.publishChanges(parcel);
  }

  async handleRefusedRefund(paymentId: string): Promise<void> {
    const payment = await this.payments.getPayment(paymentId);
    // Waits for a chargeback that is being recorded.
    await this.parcels.lockParcel(payment.parcelId);
    if (await this.hasChargeback(payment)) {
      await this.reconcilePayment(payment, await this.lockBooking(payment));
    }
  }

  /** Adjusts what the sender and the driver are owed to what the payment's chargebacks now total. */
  private async reconcilePayment(payment: PaymentRow, parcel: BookedParcel): Promise<void> {
    await this.refunds.offsetRefusedRefunds(payment);
    await this.refunds.restoreRefund(payment);
    const restoredCents = await this.earnings.restoreSurplus(payment, parcel.driverId);
    if (restoredCents > 0) {
      await this.notifications.sendNotifications([
        createRestorationNotification(parcel, restoredCents),
      ]);
    }
    await this.publishChanges(parcel);
  }

  private async announceRelease(payment: PaymentRow, parcel: BookedParcel): Promise<void> {
    const chargebacks = await this.repository.listEffectiveChargebacks(payment.id);
    const isStillHeld = chargebacks.some(({ decision }) => decision === null);
    if (!isStillHeld && (await this.earnings.isEarningUnpaid(payment, parcel))) {
      await this.notifications.sendNotifications([createReleaseNotification(parcel)]);
    }
  }

  private async hasChargeback(payment: PaymentRow): Promise<boolean> {
    return (await this.repository.listEffectiveChargebacks(payment.id)).length > 0;
  }

  /** Locks the parcel and its driver's wallet, so that no payout starts meanwhile. */
  private async lockBooking({ parcelId }: PaymentRow): Promise<BookedParcel> {
    const parcel = await this.parcels.lockParcel(parcelId);
    assertBooking(parcel);
    await this.users.lockUser(parcel.driverId);
    return parcel;
  }

  private async publishChanges({ id, senderId, driverId }: BookedParcel): Promise<void> {
    await this.realtime.publishChange({ resource: 'parcel', id }, [senderId]);
    await this.realtime.publishChange({ resource: 'wallet', id: driverId }, [driverId]);
  }
}
