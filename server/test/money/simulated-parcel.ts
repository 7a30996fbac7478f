import { randomUUID } from 'node:crypto';

import { addCalendarDays, toCalendarDate } from '../../src/common/calendar.js';
import type { HandoverAction } from '../../src/database/schema/handovers.js';
import { ParcelActionsService } from '../../src/modules/back-office/parcel-actions.service.js';
import { CancellationService } from '../../src/modules/cancellation/cancellation.service.js';
import { CardsService } from '../../src/modules/cards/cards.service.js';
import { CheckoutService } from '../../src/modules/checkout/checkout.service.js';
import { CompletionService } from '../../src/modules/completion/completion.service.js';
import { DisputeOpeningService } from '../../src/modules/disputes/dispute-opening.service.js';
import { SettlementsService } from '../../src/modules/disputes/settlements.service.js';
import { HandoverService } from '../../src/modules/handover/handover.service.js';
import { OffersRepository } from '../../src/modules/offers/offers.repository.js';
import { OffersService } from '../../src/modules/offers/offers.service.js';
import { newParcelSchema } from '../../src/modules/parcels/parcel-form.schemas.js';
import { ParcelsRepository } from '../../src/modules/parcels/parcels.repository.js';
import { PostingService } from '../../src/modules/parcels/posting.service.js';
import { PaymentsService } from '../../src/modules/payments/payments.service.js';
import { PhotosRepository } from '../../src/modules/photos/photos.repository.js';
import { createGatewayToken, type TokenBehavior } from '../support/fake-payment-gateway.js';
import { buildParcelForm } from '../support/parcels.js';
import { server } from '../support/test-server.js';
import type { ParcelPlan } from './sequence-arbitraries.js';
import { SimulatedNegotiation } from './simulated-negotiation.js';
import type { SimulatedUser } from './simulated-user.js';

const REASON = 'Part of a generated sequence.';

type Actors = Record<'sender' | 'driver' | 'agent', SimulatedUser>;

/** Acts on one parcel through the services, which is several times as quick as through HTTP. */
export class SimulatedParcel {
  readonly negotiation: SimulatedNegotiation = new SimulatedNegotiation(this);

  private constructor(
    readonly id: string,
    readonly actors: Actors,
    private readonly plan: ParcelPlan,
  ) {}

  static async publishParcel(plan: ParcelPlan, actors: Actors) {
    const windowStart = addCalendarDays(toCalendarDate(server.clock.now()), plan.daysUntilWindow);
    const form = buildParcelForm({
      windowStart,
      windowEnd: addCalendarDays(windowStart, 5),
      coverLevelCents: plan.coverLevelCents,
    });
    const { id } = await server.app
      .get(PostingService)
      .publishParcel(actors.sender.id, newParcelSchema.parse(form));
    return new SimulatedParcel(id, actors, plan);
  }

  /** Takes the step that the parcel's status and its plan call for. */
  async advanceParcel(card: TokenBehavior) {
    const { status, pickupCode, deliveryCode } = await this.getRow();
    if (status === 'published' && !(await this.findAcceptedOffer())) {
      await this.reserveParcel(this.plan.priceCents);
    } else if (status === 'published') {
      await this.payForParcel(card);
    } else if (status === 'booked' && this.plan.isCancelledAfterBooking) {
      await this.cancelParcel('sender');
    } else if (status === 'booked') {
      await this.submitCode('pickup', pickupCode);
    } else if (status === 'picked_up') {
      await this.submitCode('delivery', deliveryCode);
    } else if (status === 'delivered') {
      await server.app.get(CompletionService).confirmDelivery(this.getCallerId('sender'), this.id);
    } else if (status === 'disputed') {
      await this.settleDispute();
    }
  }

  /** Has the agent do whatever no deadline will. */
  async finishParcel() {
    const { status } = await this.getRow();
    if (status === 'published' || status === 'booked') {
      await this.cancelParcel('agent');
    } else if (status === 'picked_up') {
      await server.app
        .get(ParcelActionsService)
        .completeHandover(this.actors.agent.id, this.id, { action: 'delivery', reason: REASON });
    } else if (status === 'disputed') {
      await this.settleDispute();
    }
  }

  async reserveParcel(priceCents: number) {
    const { id, version } = await this.negotiation.findOrCreateOffer(priceCents);
    await server.app.get(OffersService).acceptOffer(this.getCallerId('sender'), id, version);
  }

  async endOffer(role: 'sender' | 'driver') {
    const offers = server.app.get(OffersService);
    const offer = await this.findAcceptedOffer();
    if (offer && role === 'sender') {
      await offers.declineOffer(this.getCallerId(role), offer.id);
    } else if (offer) {
      await offers.withdrawOffer(this.getCallerId(role), offer.id);
    }
  }

  async payForParcel(card: TokenBehavior) {
    await server.app.get(CheckoutService).payForParcel(this.getCallerId('sender'), this.id, {
      cardToken: createGatewayToken(card),
      saveCard: true,
    });
  }

  async payWithSavedCard() {
    const senderId = this.getCallerId('sender');
    const { items: cards } = await server.app.get(CardsService).listCards(senderId, { limit: 1 });
    const form = { savedCardId: cards[0]?.id, clientId: randomUUID() };
    await server.app.get(CheckoutService).payForParcel(senderId, this.id, form);
  }

  /** Acts at the gateway, whether or not the server knows of the capture. */
  async chargeBack(maxCents: number) {
    const [latest] = await server.app.get(PaymentsService).listAttempts(this.id);
    if (latest?.payment.providerRef) {
      server.paymentGateway.chargeBack(latest.payment.providerRef, maxCents);
    }
  }

  async winChargeback() {
    const [latest] = await server.app.get(PaymentsService).listAttempts(this.id);
    if (latest?.payment.providerRef) {
      server.paymentGateway.winChargeback(latest.payment.providerRef);
    }
  }

  /** Includes the 3-D Secure pages of abandoned attempts. */
  async answerChallenges(isApproved: boolean) {
    for (const { authorization } of await server.app.get(PaymentsService).listAttempts(this.id)) {
      server.paymentGateway.cards.answerChallenge(authorization.id, isApproved);
    }
  }

  async cancelParcel(role: keyof Actors) {
    const callerId = this.getCallerId(role);
    if (role === 'agent') {
      await server.app
        .get(ParcelActionsService)
        .cancelParcel(callerId, this.id, { reason: REASON });
      return;
    }
    const cancellation = server.app.get(CancellationService);
    const { refundCents } = await cancellation.getPreview(callerId, this.id);
    const form = { expectedRefundCents: refundCents, reason: REASON };
    await cancellation.cancelParcel(callerId, this.id, form);
  }

  async openDispute(role: 'sender' | 'agent') {
    const disputes = server.app.get(DisputeOpeningService);
    const callerId = this.getCallerId(role);
    if (role === 'agent') {
      await disputes.openAsAgent(callerId, this.id, { disputeReason: 'other', reason: REASON });
      return;
    }
    await disputes.reportProblem(callerId, this.id, {
      reason: 'other',
      description: REASON,
      photoIds: [],
      claimCents: this.plan.claimCents,
    });
  }

  async settleDispute() {
    await server.app
      .get(SettlementsService)
      .settleDispute(this.actors.agent.id, this.id, { ...this.plan.settlement, reason: REASON });
  }

  getRow() {
    return server.app.get(ParcelsRepository).getParcel(this.id);
  }

  private async submitCode(action: HandoverAction, code: string) {
    const driverId = this.getCallerId('driver');
    const now = server.clock.now();
    const form = { clientId: randomUUID(), photoId: randomUUID(), action, code, deviceTime: now };
    await server.app
      .get(PhotosRepository)
      .insertPhoto({ id: form.photoId, ownerId: driverId, purpose: 'handover', createdAt: now });
    await server.app.get(HandoverService).submitHandover(driverId, this.id, form);
  }

  private findAcceptedOffer() {
    return server.app.get(OffersRepository).findAcceptedOffer(this.id);
  }

  private getCallerId(role: keyof Actors) {
    return this.actors[role].getCallerId();
  }
}
