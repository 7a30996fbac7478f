import { Injectable } from '@nestjs/common';

import { type Page, type PageQuery, toPage } from '../../common/pagination.js';
import { assertRole, hasBooking } from '../parcels/parcel-access.js';
import { ParcelsRepository } from '../parcels/parcels.repository.js';
import type { StageQuery } from '../parcels/parcels.schemas.js';
import { toReadableSummary } from '../parcels/parcels.views.js';
import { computeQuote } from '../parcels/rules/pricing.js';
import { getSchedule } from '../parcels/rules/schedule.js';
import { COMPLETED_STATUSES } from '../parcels/rules/transitions.js';
import { PaymentsService } from '../payments/payments.service.js';
import { toPublicUser } from '../users/users.views.js';
import { findOpenPriceProposal } from './offer-terms.js';
import { OffersRepository } from './offers.repository.js';
import type { Delivery, OwnOffer, ReceivedOffer } from './offers.schemas.js';
import { toOffer } from './offers.views.js';

/** Offers as their sender and their driver read them. */
@Injectable()
export class OfferListsService {
  constructor(
    private readonly repository: OffersRepository,
    private readonly parcels: ParcelsRepository,
    private readonly payments: PaymentsService,
  ) {}

  async getOwnOffer(driverId: string, parcelId: string): Promise<OwnOffer> {
    const offer = await this.repository.findLatestOffer(parcelId, driverId);
    return { offer: offer ? toOffer(offer) : null };
  }

  async listReceivedOffers(
    senderId: string,
    parcelId: string,
    query: PageQuery,
  ): Promise<Page<ReceivedOffer>> {
    const parcel = await this.parcels.getParcel(parcelId);
    assertRole(parcel, senderId, 'sender');
    const rows = await this.repository.listParcelOffers(parcel, query);
    const paidQuote = hasBooking(parcel) ? await this.payments.getPaidQuote(parcel) : undefined;
    return toPage(rows, query, ({ offer, driver }) => ({
      ...toOffer(offer),
      driver: toPublicUser(driver),
      quote:
        paidQuote && offer.status === 'accepted'
          ? paidQuote
          : computeQuote(offer.priceCents, parcel.coverLevelCents),
    }));
  }

  async listDeliveries(driverId: string, query: StageQuery): Promise<Page<Delivery>> {
    const rows = await this.repository.listDriverOffers(driverId, query);
    return toPage(
      rows,
      query,
      ({ offer, parcel, earningCents, isReviewClosed, hasProposalToAnswer }) => {
        const isBooked = offer.status === 'accepted' && hasBooking(parcel);
        return {
          offer: toOffer(offer),
          parcel: toReadableSummary(parcel, driverId),
          schedule: getSchedule(isBooked ? parcel : offer),
          hasProposalToAnswer: isBooked
            ? hasProposalToAnswer
            : findOpenPriceProposal(offer) !== undefined,
          earningCents,
          isBooked,
          canReview: isBooked && COMPLETED_STATUSES.includes(parcel.status) && !isReviewClosed,
        };
      },
    );
  }
}
