import { randomUUID } from 'node:crypto';

import { Injectable } from '@nestjs/common';

import { Clock } from '../../common/clock.js';
import { ApiError, createNotFoundError } from '../../common/errors/api-error.js';
import { createValidationError } from '../../common/errors/validation-error.js';
import { assertExpected } from '../../common/preconditions.js';
import { Database } from '../../database/database.js';
import type { OfferRow } from '../../database/schema/offers.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import { assertRole } from '../parcels/parcel-access.js';
import { matchesSchedule } from '../parcels/rules/schedule.js';
import type { ProposalAnswer } from '../parcels/schedule.schemas.js';
import { InteractionPolicyService } from '../users/interaction-policy.service.js';
import {
  createPriceAnswerNotification,
  createPriceProposalNotification,
} from './negotiation.notifications.js';
import { assertOfferDriver, assertOfferStatus } from './offer-access.js';
import { OfferEventsService } from './offer-events.service.js';
import {
  findOpenPriceProposal,
  hasRequestedTerms,
  MAX_PRICE_PROPOSAL_COUNT,
  type OfferTerms,
  resolveOfferTerms,
} from './offer-terms.js';
import { OffersRepository } from './offers.repository.js';
import type { OfferUpdate, PriceProposalForm } from './offers.schemas.js';
import { PriceProposalEventsService } from './price-proposal-events.service.js';

/** Changes the terms of a pending offer. */
@Injectable()
export class NegotiationService {
  constructor(
    private readonly repository: OffersRepository,
    private readonly offerEvents: OfferEventsService,
    private readonly proposalEvents: PriceProposalEventsService,
    private readonly policy: InteractionPolicyService,
    private readonly notifications: NotificationsService,
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  /** Also answers an open proposal: it is accepted by its own price, and declined by any other. */
  updateOffer(driverId: string, offerId: string, update: OfferUpdate): Promise<OfferRow> {
    return this.database.runInTransaction(async () => {
      const { offer, parcel } = await this.offerEvents.lockOffer(offerId);
      assertOfferDriver(offer, driverId);
      if (hasRequestedTerms(offer, update)) {
        assertOfferStatus(offer, ['pending', 'accepted']);
        return offer;
      }
      assertOfferStatus(offer, ['pending']);
      assertExpected('version', update.expectedVersion, offer.version);
      await this.policy.assertCanInteract(driverId, parcel.senderId, 'parcel_unavailable');

      const { priceCents } = update;
      const terms = matchesSchedule(update, offer)
        ? { priceCents }
        : resolveOfferTerms(parcel, update, this.clock.now());
      const answer =
        findOpenPriceProposal(offer)?.priceCents === priceCents ? 'accepted' : 'declined';
      await this.proposalEvents.closeOpenProposal({ offer, parcel }, answer);
      const changedOffer = await this.saveTerms(offer, terms);
      await this.offerEvents.publishEvents([{ type: 'updated', offer: changedOffer, parcel }]);
      return changedOffer;
    });
  }

  /** A new proposal replaces the sender's open one. */
  proposePrice(senderId: string, offerId: string, form: PriceProposalForm): Promise<OfferRow> {
    return this.database.runInTransaction(async () => {
      const { offer, parcel } = await this.offerEvents.lockOffer(offerId);
      assertRole(parcel, senderId, 'sender');
      if (isRepeatedProposal(offer, form)) {
        return offer;
      }
      assertCanPropose(offer, form);
      await this.policy.assertCanInteract(senderId, offer.driverId, 'offer_unavailable');

      const { clientId: id = randomUUID(), priceCents } = form;
      const changedOffer = await this.proposalEvents.closeOpenProposal(
        { offer, parcel },
        'withdrawn',
      );
      await this.notifications.sendNotifications([
        createPriceProposalNotification({ offer, parcel }, priceCents),
      ]);
      return this.proposalEvents.saveProposal(
        { offer: changedOffer, parcel },
        { id, offerId, status: 'open', priceCents, previousPriceCents: offer.priceCents },
      );
    });
  }

  answerPriceProposal(
    driverId: string,
    { offerId, proposalId }: { offerId: string; proposalId: string },
    { status }: ProposalAnswer,
  ): Promise<OfferRow> {
    return this.database.runInTransaction(async () => {
      const { offer, parcel } = await this.offerEvents.lockOffer(offerId);
      assertOfferDriver(offer, driverId);
      const proposal = offer.priceProposals.find(({ id }) => id === proposalId);
      if (!proposal) {
        throw createNotFoundError('Price proposal', proposalId);
      }
      if (proposal.status === status) {
        return offer;
      }
      if (proposal.status !== 'open') {
        throw new ApiError(
          'proposal_closed',
          `Price proposal ${proposalId} is ${proposal.status}.`,
        );
      }
      await this.policy.assertCanInteract(driverId, parcel.senderId, 'parcel_unavailable');

      if (status === 'accepted') {
        await this.saveTerms(offer, { priceCents: proposal.priceCents });
      }
      const changedOffer = await this.proposalEvents.saveProposal(
        { offer, parcel },
        { ...proposal, status },
      );
      await this.notifications.sendNotifications([
        createPriceAnswerNotification({ offer: changedOffer, parcel }, status),
      ]);
      return changedOffer;
    });
  }

  private saveTerms(offer: OfferRow, terms: Partial<OfferTerms>): Promise<OfferRow> {
    return this.repository.updateOffer(offer.id, { ...terms, version: offer.version + 1 });
  }
}

function isRepeatedProposal(offer: OfferRow, { clientId, priceCents }: PriceProposalForm): boolean {
  return (
    offer.priceProposals.some(({ id }) => id === clientId) ||
    findOpenPriceProposal(offer)?.priceCents === priceCents
  );
}

function assertCanPropose(offer: OfferRow, form: PriceProposalForm): void {
  assertOfferStatus(offer, ['pending']);
  assertExpected('version', form.expectedVersion, offer.version);
  if (form.priceCents === offer.priceCents) {
    throw createValidationError([{ field: 'priceCents', code: 'price_unchanged' }]);
  }
  if (offer.priceProposals.length >= MAX_PRICE_PROPOSAL_COUNT) {
    throw new ApiError(
      'proposal_limit_reached',
      `Offer ${offer.id} already has ${MAX_PRICE_PROPOSAL_COUNT} price proposals.`,
    );
  }
}
