import { Injectable } from '@nestjs/common';

import { Clock } from '../../common/clock.js';
import type { ChargebackDecision, ChargebackRow } from '../../database/schema/chargebacks.js';
import type { PaymentRow } from '../../database/schema/payments.js';
import type { ChargebackEvent } from '../../integrations/payment/payment-gateway.js';
import type { Credit } from '../ledger/credit.js';
import { LedgerService } from '../ledger/ledger.service.js';
import type { Notification } from '../notifications/notification.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import { assertBooking, type BookedParcel } from '../parcels/parcel-access.js';
import { ParcelsRepository } from '../parcels/parcels.repository.js';
import { IN_PROGRESS_STATUSES } from '../parcels/rules/transitions.js';
import { OperationsService } from '../payments/operations.service.js';
import { PaymentsService } from '../payments/payments.service.js';
import { RealtimeService } from '../realtime/realtime.service.js';
import { UsersRepository } from '../users/users.repository.js';
import { createDecisionNotification, createHoldNotification } from './chargebacks.notifications.js';
import { ChargebacksRepository } from './chargebacks.repository.js';

/** A driver's earning that is not paid out. `credits` is empty until the parcel is finished. */
interface UnpaidEarning {
  parcel: BookedParcel;
  credits: Credit[];
}

/** The platform pays a chargeback, and the parcel's unpaid earning waits for an agent's decision. */
@Injectable()
export class ChargebacksService {
  constructor(
    private readonly repository: ChargebacksRepository,
    private readonly payments: PaymentsService,
    private readonly operations: OperationsService,
    private readonly parcels: ParcelsRepository,
    private readonly users: UsersRepository,
    private readonly ledger: LedgerService,
    private readonly notifications: NotificationsService,
    private readonly realtime: RealtimeService,
    private readonly clock: Clock,
  ) {}

  /** Returns false while the capture of the event's payment is unknown. */
  async recordChargeback({
    authorizationRef,
    amountCents,
    reason,
  }: ChargebackEvent): Promise<boolean> {
    const payment = await this.payments.findPaymentByRef(authorizationRef);
    if (payment?.status !== 'captured' && payment?.status !== 'refunded') {
      return false;
    }
    const { id: paymentId, parcelId } = payment;
    const earning = await this.lockUnpaidEarning(payment);
    const createdAt = this.clock.now();
    await this.repository.insertChargeback({ paymentId, amountCents, reason, createdAt });
    await this.ledger.recordMovement({ kind: 'chargeback', paymentId, parcelId, amountCents });
    await this.offsetRefusedRefund(paymentId);
    if (earning) {
      await this.notifyDriver(createHoldNotification(earning.parcel));
    }
    return true;
  }

  async applyDecision(chargeback: ChargebackRow, decision: ChargebackDecision): Promise<void> {
    const { id, paymentId } = chargeback;
    const earning = await this.lockUnpaidEarning(await this.payments.getPayment(paymentId));
    await this.repository.setDecision(id, decision);
    if (!earning) {
      return;
    }
    const { parcel, credits } = earning;
    if (decision === 'reverse_earning') {
      await this.ledger.debitCredits(
        { kind: 'credit_reversed', paymentId, parcelId: parcel.id, userId: parcel.driverId },
        credits,
      );
    }
    await this.notifyDriver(createDecisionNotification(parcel, decision));
  }

  /**
   * Providers refuse to refund what a chargeback has already returned, so that part is no longer
   * owed. Any other refused refund waits for an agent.
   */
  async offsetRefusedRefund(paymentId: string): Promise<void> {
    const payment = await this.payments.getPayment(paymentId);
    const { id: parcelId, senderId } = await this.parcels.lockParcel(payment.parcelId);
    await this.realtime.publishChange({ resource: 'parcel', id: parcelId }, [senderId]);
    const refund = await this.operations.findLatestOperation(paymentId, 'refund');
    const availableCents = await this.repository.sumAvailableOffset(payment);
    if (refund?.status !== 'refused' || refund.isResolved || availableCents === 0) {
      return;
    }

    const amountCents = Math.min(refund.amountCents, availableCents);
    await this.operations.resolveOperation(refund.id);
    await this.ledger.recordMovement({ kind: 'refund_offset', paymentId, parcelId, amountCents });
    const remainingCents = refund.amountCents - amountCents;
    if (remainingCents > 0) {
      await this.operations.scheduleOperation({
        kind: 'refund',
        paymentId,
        amountCents: remainingCents,
        platformShareCents: Math.min(refund.platformShareCents, remainingCents),
        subjectRef: refund.subjectRef,
      });
    }
  }

  /** Locks the parcel and its driver's wallet, so that no payout starts meanwhile. */
  private async lockUnpaidEarning(payment: PaymentRow): Promise<UnpaidEarning | undefined> {
    const parcel = await this.parcels.lockParcel(payment.parcelId);
    assertBooking(parcel);
    await this.users.lockUser(parcel.driverId);
    const credits = await this.repository.listUnpaidCredits(payment);
    const isUnpaid = credits.length > 0 || IN_PROGRESS_STATUSES.includes(parcel.status);
    return isUnpaid ? { parcel, credits } : undefined;
  }

  private async notifyDriver(notification: Notification): Promise<void> {
    const { userId } = notification;
    await this.notifications.sendNotifications([notification]);
    await this.realtime.publishChange({ resource: 'wallet', id: userId }, [userId]);
  }
}
