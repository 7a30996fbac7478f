import { Injectable } from '@nestjs/common';

import type { OfferRow } from '../../database/schema/offers.js';
import type { ParcelRow } from '../../database/schema/parcels.js';
import type { PaymentOperationRow } from '../../database/schema/payments.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import { OfferEventsService } from '../offers/offer-events.service.js';
import { ReservationsService } from '../offers/reservations.service.js';
import { ParcelStatusService } from '../parcels/parcel-status.service.js';
import { OperationsService } from '../payments/operations.service.js';
import { PaymentsService } from '../payments/payments.service.js';
import { createBookingNotifications, createVoidNotification } from './checkout.notifications.js';

/** Acts on each authorization's final outcome: an approval either books the parcel or is voided. */
@Injectable()
export class BookingService {
  constructor(
    private readonly payments: PaymentsService,
    private readonly offerEvents: OfferEventsService,
    private readonly reservations: ReservationsService,
    private readonly parcelStatus: ParcelStatusService,
    private readonly notifications: NotificationsService,
    operations: OperationsService,
  ) {
    operations.settlementListeners.addListener((operation) => this.applySettlement(operation));
  }

  private async applySettlement(operation: PaymentOperationRow): Promise<void> {
    const { kind, status, paymentId, providerRef } = operation;
    if (kind !== 'authorize' || !paymentId) {
      return;
    }
    const { offerId } = await this.payments.getPayment(paymentId);
    const { offer, parcel } = await this.offerEvents.lockOffer(offerId);
    // Read under the lock: the sender may have abandoned this attempt for another card.
    const payment = await this.payments.getPayment(paymentId);
    const isAwaited = payment.status === 'pending' && offer.status === 'accepted';

    if (!providerRef) {
      await this.payments.failPayment(paymentId);
      if (isAwaited && status === 'declined') {
        await this.reservations.recordCardDecline(offer);
      }
    } else if (isAwaited) {
      await this.payments.acceptAuthorization(paymentId, providerRef);
      await this.bookParcel(parcel, offer, operation);
    } else {
      await this.payments.voidAuthorization(paymentId, providerRef);
      await this.notifications.sendNotifications([
        createVoidNotification(parcel, payment.amountCents),
      ]);
    }
  }

  private async bookParcel(
    parcel: ParcelRow,
    offer: OfferRow,
    authorization: PaymentOperationRow,
  ): Promise<void> {
    await this.reservations.recordPayment(offer);
    await this.parcelStatus.transitionParcel(parcel.id, {
      status: 'booked',
      actorRole: 'sender',
      actorId: parcel.senderId,
      changes: {
        driverId: offer.driverId,
        agreedPriceCents: offer.priceCents,
        pickupDate: offer.pickupDate,
      },
    });
    await this.notifications.sendNotifications(
      createBookingNotifications(parcel, offer, {
        totalCents: authorization.amountCents,
        isDelayed: isSettledByRetry(authorization),
      }),
    );
  }
}

/** A first call that died with its process leaves `retryCount` at 0, and `retryAt` passes. */
function isSettledByRetry({ retryCount, retryAt, settledAt }: PaymentOperationRow): boolean {
  return retryCount > 0 || (settledAt !== null && settledAt >= retryAt);
}
