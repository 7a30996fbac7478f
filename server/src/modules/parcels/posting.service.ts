import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import { Injectable } from '@nestjs/common';

import { type CalendarDate, toCalendarDate } from '../../common/calendar.js';
import { Clock } from '../../common/clock.js';
import {
  measureDistanceKm,
  projectCoordinates,
  roundCoordinates,
} from '../../common/coordinates.js';
import { ApiError } from '../../common/errors/api-error.js';
import { createValidationError } from '../../common/errors/validation-error.js';
import { Listeners } from '../../common/listeners.js';
import { Database } from '../../database/database.js';
import type { ParcelRow, Stop } from '../../database/schema/parcels.js';
import { PhotosService } from '../photos/photos.service.js';
import { PlacesService } from '../places/places.service.js';
import { UsersService } from '../users/users.service.js';
import { assertRole, assertStatus } from './parcel-access.js';
import type { NewParcel, ParcelForm, StopForm } from './parcel-form.schemas.js';
import { ParcelStatusService } from './parcel-status.service.js';
import { type ParcelColumns, ParcelWritesRepository } from './parcel-writes.repository.js';
import { ParcelsRepository } from './parcels.repository.js';
import { generateHandoverCodes } from './rules/handover-codes.js';
import { deriveSizeClass } from './rules/item-size.js';
import { findWindowError } from './rules/window.js';

/** What a driver's offer was based on: everything in the form but the price and the cover. */
const OFFER_TERMS = [
  'title',
  'description',
  'photoIds',
  'lengthCm',
  'widthCm',
  'heightCm',
  'weightKg',
  'fragile',
  'pickup',
  'drop',
  'windowStart',
  'windowEnd',
  'urgent',
] as const;

type FormColumns = Omit<ParcelColumns, 'senderId' | 'pickupCode' | 'deliveryCode' | 'createdAt'>;

@Injectable()
export class PostingService {
  /** Emits a published parcel whose item, addresses or dates have been edited. */
  readonly termsChangeListeners = new Listeners<ParcelRow>();

  constructor(
    private readonly repository: ParcelsRepository,
    private readonly writes: ParcelWritesRepository,
    private readonly parcelStatus: ParcelStatusService,
    private readonly places: PlacesService,
    private readonly photos: PhotosService,
    private readonly users: UsersService,
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  publishParcel(senderId: string, { id = randomUUID(), ...form }: NewParcel): Promise<ParcelRow> {
    return this.database.runInTransaction(async () => {
      const isInserted = await this.writes.insertParcel({
        ...(await this.resolveForm(senderId, form)),
        id,
        senderId,
        ...generateHandoverCodes(),
        createdAt: this.clock.now(),
      });
      // A repeat follows a lost response, and the sender may have corrected the form since.
      return isInserted
        ? this.parcelStatus.transitionParcel(id, {
            status: 'published',
            actorRole: 'sender',
            actorId: senderId,
          })
        : this.editParcel(senderId, id, form);
    });
  }

  editParcel(senderId: string, parcelId: string, form: ParcelForm): Promise<ParcelRow> {
    return this.database.runInTransaction(async () => {
      const parcel = await this.repository.lockParcel(parcelId);
      assertRole(parcel, senderId, 'sender');
      assertStatus(parcel, ['published']);
      if ((await this.repository.getViewedParcel(parcelId, senderId)).hasAcceptedOffer) {
        throw new ApiError('parcel_reserved', `Parcel ${parcelId} has an accepted offer.`);
      }
      const columns = await this.resolveForm(senderId, form, parcel.windowStart);
      const editedParcel = await this.writes.updateParcel(parcelId, columns);
      if (OFFER_TERMS.some((column) => !isDeepStrictEqual(parcel[column], editedParcel[column]))) {
        await this.termsChangeListeners.emitEvent(editedParcel);
      }
      return editedParcel;
    });
  }

  /** Checks what the form's schema cannot, and derives the columns that the form implies. */
  private async resolveForm(
    senderId: string,
    form: ParcelForm,
    currentStart?: CalendarDate,
  ): Promise<FormColumns> {
    await this.users.lockActiveUser(senderId);
    const today = toCalendarDate(this.clock.now());
    const earliestStart = currentStart && currentStart < today ? currentStart : today;
    const windowError = findWindowError(form, today, earliestStart);
    if (windowError) {
      throw createValidationError([windowError]);
    }
    await this.photos.attachPhotos(form.photoIds, { ownerId: senderId, purpose: 'parcel' });

    const pickup = await this.resolveStop('pickup', form.pickup);
    const drop = await this.resolveStop('drop', form.drop);
    const pickupPoint = projectCoordinates(roundCoordinates(pickup));
    const dropPoint = projectCoordinates(roundCoordinates(drop));
    return {
      ...form,
      pickup,
      drop,
      sizeClass: deriveSizeClass(form),
      pickupXKm: pickupPoint.xKm,
      pickupYKm: pickupPoint.yKm,
      dropXKm: dropPoint.xKm,
      dropYKm: dropPoint.yKm,
      distanceKm: measureDistanceKm(pickupPoint, dropPoint),
    };
  }

  private async resolveStop(fieldName: 'pickup' | 'drop', form: StopForm): Promise<Stop> {
    const place = await this.places.findPlace(form.placeId);
    if (!place) {
      throw createValidationError([{ field: `${fieldName}.placeId`, code: 'unknown_place' }]);
    }
    const [postcode = null, ...otherPostcodes] = place.postcodes;
    return {
      ...form,
      townName: place.townName,
      postcode: otherPostcodes.length === 0 ? postcode : null,
      latitude: place.latitude,
      longitude: place.longitude,
      isApproximate: place.isApproximate || place.streetName === null,
    };
  }
}
