import { Injectable } from '@nestjs/common';

import { toCalendarDate } from '../../common/calendar.js';
import { Clock } from '../../common/clock.js';
import { ApiError } from '../../common/errors/api-error.js';
import { createValidationError } from '../../common/errors/validation-error.js';
import { type Page, type PageQuery, toPage } from '../../common/pagination.js';
import { Database } from '../../database/database.js';
import type { OfferRow } from '../../database/schema/offers.js';
import type { ParcelRow } from '../../database/schema/parcels.js';
import { assertRole } from '../parcels/parcel-access.js';
import { ParcelsRepository } from '../parcels/parcels.repository.js';
import type { StageQuery } from '../parcels/parcels.schemas.js';
import { toParcelSummary } from '../parcels/parcels.views.js';
import { computeQuote } from '../parcels/rules/pricing.js';
import { COMPLETED_STATUSES } from '../parcels/rules/transitions.js';
import { isOpenForOffers } from '../parcels/rules/window.js';
import { InteractionPolicyService } from '../users/interaction-policy.service.js';
import { UsersService } from '../users/users.service.js';
import { toPublicUser } from '../users/users.views.js';
import { OfferEventsService } from './offer-events.service.js';
import { OffersRepository } from './offers.repository.js';
import type { Delivery, OfferForm, ReceivedOffer } from './offers.schemas.js';
import { ReservationsService } from './reservations.service.js';

@Injectable()
export class OffersService {
  constructor(
    private readonly repository: OffersRepository,
    private readonly events: OfferEventsService,
    private readonly reservations: ReservationsService,
    private readonly parcels: ParcelsRepository,
    private readonly users: UsersService,
    private readonly policy: InteractionPolicyService,
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  createOffer(driverId: string, parcelId: string, form: OfferForm): Promise<OfferRow> {
    return this.database.runInTransaction(async () => {
      const parcel = await this.parcels.lockParcel(parcelId);
      await this.users.lockActiveUser(driverId);
      await this.assertCanOffer(driverId, parcel);
      this.assertPickupDate(form, parcel);
      const offer = await this.repository.insertOffer({
        ...form,
        parcelId,
        driverId,
        status: 'pending',
        createdAt: this.clock.now(),
      });
      await this.events.publishEvent({ type: 'created', offer, parcel });
      return offer;
    });
  }

  acceptOffer(senderId: string, offerId: string): Promise<OfferRow> {
    return this.database.runInTransaction(async () => {
      const { offer, parcel } = await this.events.lockOffer(offerId);
      assertRole(parcel, senderId, 'sender');
      assertOfferStatus(offer, ['pending']);
      this.assertOpen(parcel);
      await this.policy.assertCanInteract(senderId, offer.driverId, 'offer_unavailable');
      return this.reservations.reserveOffer({ offer, parcel });
    });
  }

  declineOffer(senderId: string, offerId: string): Promise<OfferRow> {
    return this.database.runInTransaction(async () => {
      const { offer, parcel } = await this.events.lockOffer(offerId);
      assertRole(parcel, senderId, 'sender');
      assertUnbooked(offer, parcel);
      return this.events.applyEvent({ type: 'declined', offer, parcel });
    });
  }

  withdrawOffer(driverId: string, offerId: string): Promise<OfferRow> {
    return this.database.runInTransaction(async () => {
      const { offer, parcel } = await this.events.lockOffer(offerId);
      if (offer.driverId !== driverId) {
        throw new ApiError('forbidden', `User ${driverId} did not make offer ${offerId}.`);
      }
      assertUnbooked(offer, parcel);
      return this.events.applyEvent({ type: 'withdrawn', offer, parcel });
    });
  }

  async listReceivedOffers(
    senderId: string,
    parcelId: string,
    query: PageQuery,
  ): Promise<Page<ReceivedOffer>> {
    const parcel = await this.parcels.getParcel(parcelId);
    assertRole(parcel, senderId, 'sender');
    const rows = await this.repository.listParcelOffers(parcelId, query);
    return toPage(rows, query, ({ offer, driver }) => ({
      ...offer,
      driver: toPublicUser(driver),
      quote: computeQuote(offer.priceCents, parcel.coverLevelCents),
    }));
  }

  async listDeliveries(driverId: string, query: StageQuery): Promise<Page<Delivery>> {
    const rows = await this.repository.listDriverOffers(driverId, query);
    return toPage(rows, query, ({ offer, parcel, isReviewClosed }) => {
      const isBooked = offer.status === 'accepted' && parcel.driverId === driverId;
      return {
        offer,
        parcel: toParcelSummary(parcel),
        isBooked,
        canReview: isBooked && COMPLETED_STATUSES.includes(parcel.status) && !isReviewClosed,
      };
    });
  }

  private async assertCanOffer(driverId: string, parcel: ParcelRow): Promise<void> {
    if (parcel.senderId === driverId) {
      throw new ApiError('own_parcel', `User ${driverId} is the sender of parcel ${parcel.id}.`);
    }
    this.assertOpen(parcel);
    await this.policy.assertCanInteract(driverId, parcel.senderId, 'parcel_unavailable');
    if (await this.repository.findAcceptedOffer(parcel.id)) {
      throw new ApiError('parcel_reserved', `Parcel ${parcel.id} has an accepted offer.`);
    }
    if ((await this.repository.findLatestOffer(parcel.id, driverId))?.status === 'pending') {
      throw new ApiError(
        'offer_already_pending',
        `The caller has a pending offer on parcel ${parcel.id}.`,
      );
    }
  }

  private assertOpen(parcel: ParcelRow): void {
    if (!isOpenForOffers(parcel, toCalendarDate(this.clock.now()))) {
      throw new ApiError('parcel_unavailable', `Parcel ${parcel.id} is not open for offers.`);
    }
  }

  private assertPickupDate({ pickupDate }: OfferForm, parcel: ParcelRow): void {
    if (pickupDate < toCalendarDate(this.clock.now())) {
      throw createValidationError([{ field: 'pickupDate', code: 'date_in_past' }]);
    }
    if (pickupDate < parcel.windowStart || pickupDate > parcel.windowEnd) {
      throw createValidationError([{ field: 'pickupDate', code: 'date_outside_window' }]);
    }
  }
}

function assertOfferStatus(offer: OfferRow, expectedStatuses: OfferRow['status'][]): void {
  if (!expectedStatuses.includes(offer.status)) {
    throw new ApiError('offer_unavailable', `Offer ${offer.id} is ${offer.status}.`);
  }
}

/** Either side can end an offer until it is paid for; after that it takes a cancellation. */
function assertUnbooked(offer: OfferRow, parcel: ParcelRow): void {
  assertOfferStatus(offer, parcel.status === 'published' ? ['pending', 'accepted'] : []);
}
