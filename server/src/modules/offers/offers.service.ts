import { Injectable } from '@nestjs/common';

import { toCalendarDate } from '../../common/calendar.js';
import { Clock } from '../../common/clock.js';
import { ApiError } from '../../common/errors/api-error.js';
import { assertExpected } from '../../common/preconditions.js';
import { Database } from '../../database/database.js';
import type { OfferRow } from '../../database/schema/offers.js';
import type { ParcelRow } from '../../database/schema/parcels.js';
import { assertRole } from '../parcels/parcel-access.js';
import { ParcelsRepository } from '../parcels/parcels.repository.js';
import { isOpenForOffers } from '../parcels/rules/window.js';
import { InteractionPolicyService } from '../users/interaction-policy.service.js';
import { UsersService } from '../users/users.service.js';
import { assertOfferDriver, assertOfferStatus, assertUnbooked } from './offer-access.js';
import { OfferEventsService } from './offer-events.service.js';
import { hasRequestedTerms, resolveOfferTerms } from './offer-terms.js';
import { OffersRepository } from './offers.repository.js';
import type { OfferForm } from './offers.schemas.js';
import { ReservationsService } from './reservations.service.js';

/** Bounds the work that accepting, editing or cancelling does under the parcel's lock. */
const MAX_PENDING_OFFER_COUNT = 50;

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
      const latestOffer = await this.repository.findLatestOffer(parcelId, driverId);
      if (latestOffer && isActive(latestOffer, parcel) && hasRequestedTerms(latestOffer, form)) {
        return latestOffer;
      }
      await this.assertCanOffer(driverId, parcel);
      assertExpected('version', form.expectedVersion, parcel.version);

      const createdAt = this.clock.now();
      const offer = await this.repository.insertOffer({
        ...resolveOfferTerms(parcel, form, createdAt),
        parcelId,
        driverId,
        status: 'pending',
        createdAt,
      });
      await this.events.publishEvents([{ type: 'created', offer, parcel }]);
      return offer;
    });
  }

  acceptOffer(senderId: string, offerId: string, expectedVersion?: number): Promise<OfferRow> {
    return this.database.runInTransaction(async () => {
      const { offer, parcel } = await this.events.lockOffer(offerId);
      assertRole(parcel, senderId, 'sender');
      if (offer.status === 'accepted') {
        return offer;
      }
      if (offer.pickupDate < toCalendarDate(this.clock.now())) {
        throw new ApiError(
          'offer_date_passed',
          `The pickupDate ${offer.pickupDate} of offer ${offerId} has passed.`,
        );
      }
      assertOfferStatus(offer, ['pending']);
      this.assertOpen(parcel);
      await this.policy.assertCanInteract(senderId, offer.driverId, 'offer_unavailable');
      assertExpected('version', expectedVersion, offer.version);
      return this.reservations.reserveOffer({ offer, parcel });
    });
  }

  declineOffer(senderId: string, offerId: string): Promise<OfferRow> {
    return this.database.runInTransaction(async () => {
      const { offer, parcel } = await this.events.lockOffer(offerId);
      assertRole(parcel, senderId, 'sender');
      if (offer.status === 'declined') {
        return offer;
      }
      assertUnbooked({ offer, parcel });
      return this.events.applyEvent({ type: 'declined', offer, parcel });
    });
  }

  withdrawOffer(driverId: string, offerId: string): Promise<OfferRow> {
    return this.database.runInTransaction(async () => {
      const { offer, parcel } = await this.events.lockOffer(offerId);
      assertOfferDriver(offer, driverId);
      if (offer.status === 'withdrawn') {
        return offer;
      }
      assertUnbooked({ offer, parcel });
      return this.events.applyEvent({ type: 'withdrawn', offer, parcel });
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
    const pendingOffers = await this.repository.listPendingOffers(parcel.id);
    if (pendingOffers.some((offer) => offer.driverId === driverId)) {
      throw new ApiError(
        'offer_already_pending',
        `The caller has a pending offer on parcel ${parcel.id}.`,
      );
    }
    if (pendingOffers.length >= MAX_PENDING_OFFER_COUNT) {
      throw new ApiError(
        'offer_limit_reached',
        `Parcel ${parcel.id} already has ${MAX_PENDING_OFFER_COUNT} pending offers.`,
      );
    }
  }

  private assertOpen(parcel: ParcelRow): void {
    if (!isOpenForOffers(parcel, toCalendarDate(this.clock.now()))) {
      throw new ApiError('parcel_unavailable', `Parcel ${parcel.id} is not open for offers.`);
    }
  }
}

function isActive({ status }: OfferRow, parcel: ParcelRow): boolean {
  return status === 'pending' || (status === 'accepted' && parcel.status !== 'cancelled');
}
