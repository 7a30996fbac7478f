import { Injectable } from '@nestjs/common';
import { addMinutes } from 'date-fns';

import { toCalendarDate } from '../../common/calendar.js';
import { Clock } from '../../common/clock.js';
import { ApiError } from '../../common/errors/api-error.js';
import type { OfferRow } from '../../database/schema/offers.js';
import type { OfferWithParcel } from './offer-event.js';
import { OfferEventsService } from './offer-events.service.js';
import { OffersRepository } from './offers.repository.js';

const RESERVATION_MINUTES = 30;
/** Without a limit, a sender could hold a driver for ever by retrying a bad card. */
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
    if (offer.pickupDate < toCalendarDate(this.clock.now())) {
      throw new ApiError(
        'offer_date_passed',
        `The pickupDate ${offer.pickupDate} of offer ${offer.id} has passed.`,
      );
    }
    const acceptedOffer = await this.events.applyEvent(
      { type: 'accepted', offer, parcel },
      { paymentDeadlineAt: this.computePaymentDeadline() },
    );
    for (const otherOffer of await this.repository.listPendingOffers(parcel.id)) {
      await this.events.applyEvent(
        { type: 'other_accepted', offer: otherOffer, parcel },
        { declinedForOfferId: offer.id },
      );
    }
    return acceptedOffer;
  }

  async recordCardDecline(offer: OfferRow): Promise<void> {
    const cardDeclineCount = offer.cardDeclineCount + 1;
    const paymentDeadlineAt =
      cardDeclineCount <= MAX_EXTENDING_DECLINES
        ? this.computePaymentDeadline()
        : offer.paymentDeadlineAt;
    await this.repository.updateOffer(offer.id, { cardDeclineCount, paymentDeadlineAt });
  }

  async recordPayment(offer: OfferRow): Promise<void> {
    await this.repository.updateOffer(offer.id, { paymentDeadlineAt: null });
  }

  private computePaymentDeadline(): Date {
    return addMinutes(this.clock.now(), RESERVATION_MINUTES);
  }
}
