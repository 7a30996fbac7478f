import { Injectable } from '@nestjs/common';

import { Clock } from '../../common/clock.js';
import { createValidationError } from '../../common/errors/validation-error.js';
import { assertExpected } from '../../common/preconditions.js';
import type { OfferRow } from '../../database/schema/offers.js';
import type { ParcelRow } from '../../database/schema/parcels.js';
import type { PaymentOperationRow } from '../../database/schema/payments.js';
import { BookingService } from '../booking/booking.service.js';
import { CardsService } from '../cards/cards.service.js';
import { OffersRepository } from '../offers/offers.repository.js';
import { assertStatus, hasBooking } from '../parcels/parcel-access.js';
import { computeQuote } from '../parcels/rules/pricing.js';
import type { PaymentAttempt } from '../payments/payments.repository.js';
import { PaymentsService } from '../payments/payments.service.js';
import type { PaymentForm } from './checkout.schemas.js';

type ReservedOffer = OfferRow & { paymentDeadlineAt: Date };

/** Decides which attempt a request to pay belongs to, so that no card is authorized twice. */
@Injectable()
export class PaymentAttemptsService {
  constructor(
    private readonly offers: OffersRepository,
    private readonly payments: PaymentsService,
    private readonly cards: CardsService,
    private readonly booking: BookingService,
    private readonly clock: Clock,
  ) {}

  async findReservedOffer(parcel: ParcelRow): Promise<ReservedOffer | undefined> {
    assertStatus(parcel, ['published']);
    const offer = await this.offers.findAcceptedOffer(parcel.id);
    if (!offer?.paymentDeadlineAt || offer.paymentDeadlineAt <= this.clock.now()) {
      return undefined;
    }
    return { ...offer, paymentDeadlineAt: offer.paymentDeadlineAt };
  }

  /** Returns the open 3-D Secure challenge that `form` would abandon for another card. */
  async findAbandonedChallenge(
    parcelId: string,
    form: PaymentForm,
  ): Promise<PaymentOperationRow | undefined> {
    const [latest] = await this.payments.listAttempts(parcelId);
    return latest?.authorization.actionUrl && !isRepeatOf(latest, form)
      ? latest.authorization
      : undefined;
  }

  /** Returns the authorization to execute, or nothing when the reservation has ended. */
  async findOrStartAuthorization(
    parcel: ParcelRow,
    form: PaymentForm,
  ): Promise<PaymentOperationRow | undefined> {
    const attempts = await this.payments.listAttempts(parcel.id);
    const [latest] = attempts;
    const repeated = hasBooking(parcel)
      ? latest
      : attempts.find((attempt) => isRepeatOf(attempt, form));
    if (repeated) {
      return repeated.authorization;
    }
    const offer = await this.findReservedOffer(parcel);
    if (!offer || !(await this.booking.checkReservation(parcel, offer))) {
      return undefined;
    }
    if (latest?.payment.status === 'pending') {
      const isAbandoned =
        latest.authorization.actionUrl !== null || latest.payment.offerId !== offer.id;
      if (!isAbandoned) {
        return latest.authorization;
      }
      await this.payments.failPayment(latest.payment.id);
    }
    return this.startAuthorization(parcel, offer, form);
  }

  private async startAuthorization(
    parcel: ParcelRow,
    offer: OfferRow,
    form: PaymentForm,
  ): Promise<PaymentOperationRow> {
    const quote = computeQuote(offer.priceCents, parcel.coverLevelCents);
    assertExpected('totalCents', form.expectedTotalCents, quote.totalCents);
    return this.payments.startPayment(
      {
        parcelId: parcel.id,
        offerId: offer.id,
        amountCents: quote.totalCents,
        feeCents: quote.serviceFeeCents,
        coverFeeCents: quote.coverFeeCents,
        clientId: form.clientId,
        saveCard: form.saveCard && !form.savedCardId,
      },
      await this.getCardToken(parcel.senderId, form),
    );
  }

  private async getCardToken(senderId: string, form: PaymentForm): Promise<string> {
    const { cardToken, savedCardId, clientId } = form;
    if (savedCardId) {
      // A saved card keeps one token, so only `clientId` tells a new attempt from a repeat.
      if (!clientId) {
        throw createValidationError([{ field: 'clientId', code: 'required' }]);
      }
      return this.cards.getCardToken(senderId, savedCardId);
    }
    if (!cardToken) {
      throw createValidationError([{ field: 'cardToken', code: 'required' }]);
    }
    return cardToken;
  }
}

/** A form without a card repeats any attempt, and so finds the latest. */
function isRepeatOf({ payment, authorization }: PaymentAttempt, form: PaymentForm): boolean {
  if (!form.cardToken && !form.savedCardId) {
    return true;
  }
  return form.clientId === payment.clientId || form.cardToken === authorization.subjectRef;
}
