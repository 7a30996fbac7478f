import { Injectable } from '@nestjs/common';

import { toCalendarDate } from '../../common/calendar.js';
import { Clock } from '../../common/clock.js';
import type { OfferRow } from '../../database/schema/offers.js';
import type { ParcelRow } from '../../database/schema/parcels.js';
import type { CardOperation } from '../../database/schema/payments.js';
import type { FinalOutcome } from '../../integrations/payment/payment-gateway.js';
import { CardsService } from '../cards/cards.service.js';
import { InvoicesService } from '../invoices/invoices.service.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import { OffersRepository } from '../offers/offers.repository.js';
import { ReservationsService } from '../offers/reservations.service.js';
import { ParcelStatusService } from '../parcels/parcel-status.service.js';
import { ParcelsRepository } from '../parcels/parcels.repository.js';
import { getSchedule } from '../parcels/rules/schedule.js';
import { PaymentsService } from '../payments/payments.service.js';
import { InteractionPolicyService } from '../users/interaction-policy.service.js';
import { UsersRepository } from '../users/users.repository.js';
import { createBookingNotifications, createVoidNotification } from './booking.notifications.js';

/** Acts on each authorization's final outcome: an approval either books the parcel or is voided. */
@Injectable()
export class BookingService {
  constructor(
    private readonly payments: PaymentsService,
    private readonly cards: CardsService,
    private readonly parcels: ParcelsRepository,
    private readonly offers: OffersRepository,
    private readonly reservations: ReservationsService,
    private readonly parcelStatus: ParcelStatusService,
    private readonly invoices: InvoicesService,
    private readonly users: UsersRepository,
    private readonly policy: InteractionPolicyService,
    private readonly notifications: NotificationsService,
    private readonly clock: Clock,
  ) {}

  async applyAuthorizationOutcome(
    authorization: CardOperation,
    outcome: FinalOutcome,
  ): Promise<void> {
    const { paymentId } = authorization;
    const { parcelId, offerId } = await this.payments.getPayment(paymentId);
    const parcel = await this.parcels.lockParcel(parcelId);
    const offer = await this.offers.getOffer(offerId);
    // Read under the lock: the sender may have abandoned this attempt for another card.
    const payment = await this.payments.getPayment(paymentId);
    const isCurrentAttempt = payment.status === 'pending' && offer.status === 'accepted';

    if (outcome.status !== 'approved') {
      await this.payments.failPayment(paymentId);
      if (isCurrentAttempt && outcome.status === 'declined') {
        await this.reservations.recordCardDecline(offer);
      }
      return;
    }
    if (payment.saveCard && outcome.savedCard) {
      await this.cards.saveCard(parcel.senderId, outcome.savedCard);
    }
    if (isCurrentAttempt && (await this.checkReservation(parcel, offer))) {
      await this.payments.acceptAuthorization(paymentId, outcome.providerRef);
      await this.bookParcel(parcel, offer, authorization);
    } else {
      await this.payments.voidAuthorization(paymentId, outcome.providerRef);
      await this.notifications.sendNotifications([
        createVoidNotification(parcel, payment.amountCents),
      ]);
    }
  }

  /** Returns whether the reserved `offer` can be booked, and ends it after a block or a suspension. */
  async checkReservation(parcel: ParcelRow, offer: OfferRow): Promise<boolean> {
    if (await this.policy.findRestriction(parcel.senderId, offer.driverId)) {
      await this.reservations.endReservation({ offer, parcel });
      return false;
    }
    return offer.pickupDate >= toCalendarDate(this.clock.now());
  }

  private async bookParcel(
    parcel: ParcelRow,
    offer: OfferRow,
    authorization: CardOperation,
  ): Promise<void> {
    await this.reservations.recordPayment(offer);
    await this.parcelStatus.transitionParcel(parcel.id, {
      status: 'booked',
      actorRole: 'sender',
      actorId: parcel.senderId,
      changes: {
        driverId: offer.driverId,
        agreedPriceCents: offer.priceCents,
        ...getSchedule(offer),
      },
    });
    const driver = await this.users.getUser(offer.driverId);
    // As late as possible, because all bookings share the lock of the invoice counter.
    const invoice = await this.invoices.issueInvoice(parcel);
    await this.notifications.sendNotifications(
      createBookingNotifications(parcel, offer, {
        driverName: driver.displayName,
        totalCents: authorization.amountCents,
        // A first call that died with its process leaves `retryCount` at 0, and `retryAt` passes.
        isDelayed: authorization.retryCount > 0 || authorization.retryAt <= this.clock.now(),
        invoice: this.invoices.createAttachment(invoice.id),
      }),
    );
  }
}
