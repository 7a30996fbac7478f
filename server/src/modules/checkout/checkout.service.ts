import { Injectable } from '@nestjs/common';

import { Clock } from '../../common/clock.js';
import { ApiError } from '../../common/errors/api-error.js';
import { createValidationError } from '../../common/errors/validation-error.js';
import { ServerConfig } from '../../config/server-config.js';
import { Database } from '../../database/database.js';
import type { OfferRow } from '../../database/schema/offers.js';
import type { ParcelRow } from '../../database/schema/parcels.js';
import type { PaymentOperationRow } from '../../database/schema/payments.js';
import { OperationRunner } from '../gateway/operation-runner.js';
import { OffersRepository } from '../offers/offers.repository.js';
import { assertRole, assertStatus } from '../parcels/parcel-access.js';
import { ParcelsRepository } from '../parcels/parcels.repository.js';
import { toParcelSummary } from '../parcels/parcels.views.js';
import { computeQuote } from '../parcels/rules/pricing.js';
import { getSchedule } from '../parcels/rules/schedule.js';
import { getFreeCancellationEnd } from '../parcels/rules/window.js';
import { PaymentsService } from '../payments/payments.service.js';
import { UsersRepository } from '../users/users.repository.js';
import { toPublicUser } from '../users/users.views.js';
import type { Checkout, PaymentResult } from './checkout.schemas.js';

@Injectable()
export class CheckoutService {
  constructor(
    private readonly parcels: ParcelsRepository,
    private readonly offers: OffersRepository,
    private readonly users: UsersRepository,
    private readonly payments: PaymentsService,
    private readonly runner: OperationRunner,
    private readonly database: Database,
    private readonly config: ServerConfig,
    private readonly clock: Clock,
  ) {}

  async getCheckout(senderId: string, parcelId: string): Promise<Checkout> {
    const parcel = await this.parcels.getParcel(parcelId);
    assertRole(parcel, senderId, 'sender');
    const offer = await this.getReservedOffer(parcel);
    const attempts = await this.payments.listAttempts(parcelId);
    return {
      parcel: toParcelSummary(parcel),
      driver: toPublicUser(await this.users.getUser(offer.driverId)),
      ...getSchedule(offer),
      quote: computeQuote(offer.priceCents, parcel.coverLevelCents),
      paymentDeadlineAt: offer.paymentDeadlineAt,
      freeCancellationEndsAt: getFreeCancellationEnd(parcel.windowStart),
      paymentTokenUrl: this.config.paymentTokenUrl,
      isPaymentPending: attempts.some(
        ({ payment }) => payment.status === 'pending' && payment.offerId === offer.id,
      ),
    };
  }

  /** The runner books the parcel, whether the approval arrives here or in a later retry. */
  async payForParcel(
    senderId: string,
    parcelId: string,
    cardToken?: string,
  ): Promise<PaymentResult> {
    const authorization = await this.database.runInTransaction(async () => {
      const parcel = await this.parcels.lockParcel(parcelId);
      assertRole(parcel, senderId, 'sender');
      return this.findOrStartAuthorization(parcel, cardToken);
    });
    return this.toPaymentResult(await this.runner.executeOperation(authorization.id));
  }

  /** A second tap or a retry joins the earlier attempt, so the card is never authorized twice. */
  private async findOrStartAuthorization(
    parcel: ParcelRow,
    cardToken?: string,
  ): Promise<PaymentOperationRow> {
    const [latest] = await this.payments.listAttempts(parcel.id);
    const isRepeat = cardToken === undefined || cardToken === latest?.authorization.subjectRef;
    if (latest && (isRepeat || parcel.status === 'booked')) {
      return latest.authorization;
    }
    const offer = await this.getReservedOffer(parcel);
    if (cardToken === undefined) {
      throw createValidationError([{ field: 'cardToken', code: 'required' }]);
    }
    if (latest?.payment.status === 'pending') {
      const isAbandoned =
        latest.authorization.actionUrl !== null || latest.payment.offerId !== offer.id;
      if (!isAbandoned) {
        return latest.authorization;
      }
      await this.payments.failPayment(latest.payment.id);
    }
    const quote = computeQuote(offer.priceCents, parcel.coverLevelCents);
    return this.payments.startPayment(
      {
        parcelId: parcel.id,
        offerId: offer.id,
        amountCents: quote.totalCents,
        feeCents: quote.serviceFeeCents,
        coverFeeCents: quote.coverFeeCents,
      },
      cardToken,
    );
  }

  private async getReservedOffer(
    parcel: ParcelRow,
  ): Promise<OfferRow & { paymentDeadlineAt: Date }> {
    assertStatus(parcel, ['published']);
    const offer = await this.offers.findAcceptedOffer(parcel.id);
    if (!offer?.paymentDeadlineAt || offer.paymentDeadlineAt <= this.clock.now()) {
      throw new ApiError('reservation_expired', `Parcel ${parcel.id} has no reserved offer.`);
    }
    return { ...offer, paymentDeadlineAt: offer.paymentDeadlineAt };
  }

  private async toPaymentResult({
    status,
    paymentId,
    actionUrl,
  }: PaymentOperationRow): Promise<PaymentResult> {
    switch (status) {
      case 'approved': {
        const isVoided =
          paymentId && (await this.payments.getPayment(paymentId)).status === 'failed';
        return isVoided ? { status: 'failed', reason: 'voided' } : { status: 'authorized' };
      }
      case 'declined':
        return { status: 'declined' };
      case 'refused':
        return { status: 'failed', reason: 'refused' };
      case 'pending':
        return actionUrl
          ? { status: 'failed', reason: 'action_required', actionUrl }
          : { status: 'failed', reason: 'outcome_unknown' };
    }
  }
}
