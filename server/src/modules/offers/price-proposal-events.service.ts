import { Injectable } from '@nestjs/common';

import { Listeners } from '../../common/listeners.js';
import type { OfferRow } from '../../database/schema/offers.js';
import type { PriceProposal, ProposalStatus } from '../../database/schema/proposals.js';
import { RealtimeService } from '../realtime/realtime.service.js';
import type { OfferWithParcel } from './offer-event.js';
import { findOpenPriceProposal } from './offer-terms.js';
import { OffersRepository } from './offers.repository.js';

/** Stores and publishes each change of a price proposal. Callers hold the parcel's row lock. */
@Injectable()
export class PriceProposalEventsService {
  readonly proposalListeners = new Listeners<OfferWithParcel & { proposal: PriceProposal }>();

  constructor(
    private readonly repository: OffersRepository,
    private readonly realtime: RealtimeService,
  ) {}

  /** Adds `proposal` to the offer, or replaces the one that has its id. */
  async saveProposal(
    { offer, parcel }: OfferWithParcel,
    proposal: PriceProposal,
  ): Promise<OfferRow> {
    const otherProposals = offer.priceProposals.filter(({ id }) => id !== proposal.id);
    const changedOffer = await this.repository.updateOffer(offer.id, {
      priceProposals: [...otherProposals, proposal],
    });
    await this.proposalListeners.emitEvent({ offer: changedOffer, parcel, proposal });
    await this.realtime.publishChange({ resource: 'parcel', id: parcel.id }, [
      parcel.senderId,
      offer.driverId,
    ]);
    return changedOffer;
  }

  /** Returns an offer without an open proposal unchanged. */
  async closeOpenProposal(
    { offer, parcel }: OfferWithParcel,
    status: ProposalStatus,
  ): Promise<OfferRow> {
    const proposal = findOpenPriceProposal(offer);
    return proposal ? this.saveProposal({ offer, parcel }, { ...proposal, status }) : offer;
  }
}
