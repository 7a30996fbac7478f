import { Injectable } from '@nestjs/common';

import { toCalendarDate } from '../../common/calendar.js';
import { Clock } from '../../common/clock.js';
import { ApiError } from '../../common/errors/api-error.js';
import { Database } from '../../database/database.js';
import type { ParcelRow } from '../../database/schema/parcels.js';
import { assertRole, assertStatus } from '../parcels/parcel-access.js';
import { toParcelValues } from '../parcels/parcel-form.js';
import { ParcelsRepository } from '../parcels/parcels.repository.js';
import { PlacesService } from '../places/places.service.js';
import { UsersService } from '../users/users.service.js';
import { toDraftStop, toTypedMeasurements } from './draft-content.js';
import type { Draft, DraftContent, ParcelContent } from './drafts.schemas.js';
import { DraftsService } from './drafts.service.js';

/** Converts a parcel back to the content of its form, to edit it or to post it again. */
@Injectable()
export class ParcelCopiesService {
  constructor(
    private readonly drafts: DraftsService,
    private readonly parcels: ParcelsRepository,
    private readonly places: PlacesService,
    private readonly users: UsersService,
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async getParcelContent(senderId: string, parcelId: string): Promise<ParcelContent> {
    const parcel = await this.getOwnParcel(senderId, parcelId);
    return { ...(await this.buildContent(parcel)), formVersion: parcel.formVersion };
  }

  /** A cancelled parcel has one copy: first a draft, then the parcel that the draft becomes. */
  copyParcelToDraft(senderId: string, parcelId: string): Promise<Draft> {
    return this.database.runInTransaction(async () => {
      // Publishing takes the same lock, so `copyParcelId` cannot be set after it is read here.
      await this.users.lockExistingUser(senderId);
      const parcel = await this.getOwnParcel(senderId, parcelId);
      assertStatus(parcel, ['cancelled']);
      if (parcel.copyParcelId) {
        throw new ApiError(
          'conflict',
          `Parcel ${parcelId} is already published again as ${parcel.copyParcelId}.`,
        );
      }
      const hasWindowStarted = parcel.windowStart < toCalendarDate(this.clock.now());
      return this.drafts.findOrCreateCopy(parcel, {
        ...(await this.buildContent(parcel)),
        ...(hasWindowStarted && { windowStart: null, windowEnd: null }),
        step: 'dates',
      });
    });
  }

  private async getOwnParcel(senderId: string, parcelId: string): Promise<ParcelRow> {
    const parcel = await this.parcels.getParcel(parcelId);
    assertRole(parcel, senderId, 'sender');
    return parcel;
  }

  private async buildContent(parcel: ParcelRow): Promise<DraftContent> {
    const { pickup, drop } = parcel;
    const { suggestedPriceCents, ...values } = toParcelValues(parcel);
    return {
      ...values,
      ...toTypedMeasurements(parcel),
      step: 'item',
      description: parcel.description ?? '',
      items: parcel.items.map((item) => ({ ...item, ...toTypedMeasurements(item) })),
      pickup: toDraftStop(pickup, await this.places.findPlace(pickup.placeId)),
      drop: toDraftStop(drop, await this.places.findPlace(drop.placeId)),
      suggestedPrice: String(suggestedPriceCents / 100),
    };
  }
}
