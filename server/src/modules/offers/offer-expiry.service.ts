import { Injectable, type OnModuleInit } from '@nestjs/common';

import { toCalendarDate } from '../../common/calendar.js';
import { Clock } from '../../common/clock.js';
import { Database } from '../../database/database.js';
import type { ParcelRow } from '../../database/schema/parcels.js';
import { DeadlinesService } from '../jobs/deadlines.service.js';
import { ParcelsRepository } from '../parcels/parcels.repository.js';
import { PostingService } from '../parcels/posting.service.js';
import { OfferEventsService } from './offer-events.service.js';
import { OffersRepository } from './offers.repository.js';

const PARCELS_PER_BATCH = 100;

/** Ends the offers that time or a change to their parcel has made obsolete. */
@Injectable()
export class OfferExpiryService implements OnModuleInit {
  constructor(
    private readonly repository: OffersRepository,
    private readonly events: OfferEventsService,
    private readonly parcels: ParcelsRepository,
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly deadlines: DeadlinesService,
    private readonly posting: PostingService,
  ) {}

  onModuleInit(): void {
    this.deadlines.registerDeadline({
      name: 'expire_unpaid_offer',
      findOverdueIds: (now) => this.repository.findUnpaidOfferIds(now),
      processOverdue: (offerId) => this.expireUnpaidOffer(offerId),
    });
    this.deadlines.registerBatchDeadline({
      name: 'expire_outdated_offers',
      batchSize: PARCELS_PER_BATCH,
      findOverdueIds: (now) => this.repository.findParcelIdsWithOutdatedOffer(toCalendarDate(now)),
      processBatch: (parcelIds) => this.expireOutdatedOffers(parcelIds),
    });
    this.posting.termsChangeListeners.addListener((parcel) =>
      this.expireOpenOffers(parcel, 'parcel_edited'),
    );
  }

  expireOffersOfCancelledListing(parcel: ParcelRow): Promise<void> {
    return this.expireOpenOffers(parcel, 'parcel_cancelled');
  }

  private expireUnpaidOffer(offerId: string): Promise<void> {
    return this.database.runInTransaction(async () => {
      const { offer, parcel } = await this.events.lockOffer(offerId);
      if (offer.paymentDeadlineAt && offer.paymentDeadlineAt <= this.clock.now()) {
        await this.events.applyEvent({ type: 'payment_overdue', offer, parcel });
      }
    });
  }

  private expireOutdatedOffers(parcelIds: string[]): Promise<void> {
    return this.database.runInTransaction(async () => {
      const parcels = await this.parcels.lockParcels(parcelIds);
      const offers = await this.repository.listOutdatedOffers(
        parcelIds,
        toCalendarDate(this.clock.now()),
      );
      const subjects = parcels.flatMap((parcel) =>
        offers.filter(({ parcelId }) => parcelId === parcel.id).map((offer) => ({ offer, parcel })),
      );
      await this.events.applyEventToOffers('date_passed', subjects);
    });
  }

  private async expireOpenOffers(
    parcel: ParcelRow,
    type: 'parcel_edited' | 'parcel_cancelled',
  ): Promise<void> {
    const acceptedOffer = await this.repository.findAcceptedOffer(parcel.id);
    const openOffers = acceptedOffer
      ? [acceptedOffer]
      : await this.repository.listPendingOffers(parcel.id);
    await this.events.applyEventToOffers(
      type,
      openOffers.map((offer) => ({ offer, parcel })),
    );
  }
}
