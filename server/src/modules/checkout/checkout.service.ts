import { Injectable } from '@nestjs/common';

import { ApiError } from '../../common/errors/api-error.js';
import { ServerConfig } from '../../config/server-config.js';
import { Database } from '../../database/database.js';
import type { PaymentOperationRow } from '../../database/schema/payments.js';
import { OperationRunner } from '../gateway/operation-runner.js';
import { assertRole } from '../parcels/parcel-access.js';
import { ParcelsRepository } from '../parcels/parcels.repository.js';
import { toParcelSummary } from '../parcels/parcels.views.js';
import { computeQuote } from '../parcels/rules/pricing.js';
import { getSchedule } from '../parcels/rules/schedule.js';
import { getFreeCancellationEnd } from '../parcels/rules/window.js';
import { PaymentsService } from '../payments/payments.service.js';
import { UsersRepository } from '../users/users.repository.js';
import { toPublicUser } from '../users/users.views.js';
import type { Checkout, PaymentForm, PaymentResult } from './checkout.schemas.js';
import { PaymentAttemptsService } from './payment-attempts.service.js';

@Injectable()
export class CheckoutService {
  constructor(
    private readonly parcels: ParcelsRepository,
    private readonly attempts: PaymentAttemptsService,
    private readonly users: UsersRepository,
    private readonly payments: PaymentsService,
    private readonly runner: OperationRunner,
    private readonly database: Database,
    private readonly config: ServerConfig,
  ) {}

  async getCheckout(senderId: string, parcelId: string): Promise<Checkout> {
    const parcel = await this.parcels.getParcel(parcelId);
    assertRole(parcel, senderId, 'sender');
    const offer = (await this.attempts.findReservedOffer(parcel)) ?? throwNoReservation(parcelId);
    const attempts = await this.payments.listAttempts(parcelId);
    return {
      parcel: toParcelSummary(parcel),
      driver: toPublicUser(await this.users.getUser(offer.driverId)),
      ...getSchedule(offer),
      quote: computeQuote(offer.priceCents, parcel.coverLevelCents),
      paymentDeadlineAt: offer.paymentDeadlineAt,
      freeCancellationEndsAt: getFreeCancellationEnd(offer.pickupDate),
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
    form: PaymentForm,
  ): Promise<PaymentResult> {
    assertRole(await this.parcels.getParcel(parcelId), senderId, 'sender');
    // The bank may have approved since the last call, and then no second card must be authorized.
    const challenge = await this.attempts.findAbandonedChallenge(parcelId, form);
    if (challenge) {
      await this.runner.executeOperation(challenge.id);
    }
    const authorization = await this.database.runInTransaction(async () =>
      this.attempts.findOrStartAuthorization(await this.parcels.lockParcel(parcelId), form),
    );
    // Thrown after the commit, which may have ended the reservation.
    const { id } = authorization ?? throwNoReservation(parcelId);
    return this.toPaymentResult(await this.runner.executeOperation(id));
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

function throwNoReservation(parcelId: string): never {
  throw new ApiError('reservation_expired', `Parcel ${parcelId} has no reserved offer.`);
}
