import { Injectable } from '@nestjs/common';
import { addMinutes, min } from 'date-fns';

import { addCalendarDays, getDayStart } from '../../common/calendar.js';
import { Clock } from '../../common/clock.js';
import type { OfferRow } from '../../database/schema/offers.js';
import type { OfferWithParcel } from './offer-event.js';
import { OfferEventsService } from './offer-events.service.js';
import { OffersRepository } from './offers.repository.js';

const RESERVATION_MINUTES = 30;
/** Without a limit, a sender could hold a driver indefinitely by retrying a bad card. */
const MAX_EXTENDING_DECLINES = 5;

/** An accepted offer while it waits for payment. Callers hold the parcel's row lock. */
@Injectable()
export class ReservationsService {
  constructor(
    private readonly repository: OffersRepository,
    private readonly events: OfferEventsService,
    private readonly clock: Clock,
  ) {}

  async reserveOffer({ offer, parcel }: OfferWithParcel): Promise<OfferRow> {
    const acceptedOffer = await this.events.applyEvent(
      { type: 'accepted', offer, parcel },
      { paymentDeadlineAt: this.computePaymentDeadline(offer) },
    );
    const otherOffers = await this.repository.listPendingOffers(parcel.id);
    await this.events.applyEventToOffers(
      'other_accepted',
      otherOffers.map((otherOffer) => ({ offer: otherOffer, parcel })),
      {
        declinedForOfferId: offer.id,
      },
    );
    return acceptedOffer;
  }

  /** Ends a reservation that a block or a suspension prevents from becoming a booking. */
  async endReservation({ offer, parcel }: OfferWithParcel): Promise<void> {
    await this.events.applyEvent({ type: 'party_unavailable', offer, parcel });
  }

  async recordCardDecline(offer: OfferRow): Promise<void> {
    const cardDeclineCount = offer.cardDeclineCount + 1;
    const paymentDeadlineAt =
      cardDeclineCount <= MAX_EXTENDING_DECLINES
        ? this.computePaymentDeadline(offer)
        : offer.paymentDeadlineAt;
    await this.repository.updateOffer(offer.id, { cardDeclineCount, paymentDeadlineAt });
  }

  async recordPayment(offer: OfferRow): Promise<void> {
    await this.repository.updateOffer(offer.id, { paymentDeadlineAt: null });
  }

  /** Never after the pickup day, so that a payment cannot book a day that has passed. */
  private computePaymentDeadline({ pickupDate }: OfferRow): Date {
    const pickupDayEnd = getDayStart(addCalendarDays(pickupDate, 1));
    return min([addMinutes(this.clock.now(), RESERVATION_MINUTES), pickupDayEnd]);
  }
}
