import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import { Injectable } from '@nestjs/common';

import { toCalendarDate } from '../../common/calendar.js';
import { Clock } from '../../common/clock.js';
import { ApiError } from '../../common/errors/api-error.js';
import { createValidationError } from '../../common/errors/validation-error.js';
import { Listeners } from '../../common/listeners.js';
import { assertExpected } from '../../common/preconditions.js';
import { Database } from '../../database/database.js';
import type { ParcelRow } from '../../database/schema/parcels.js';
import { PhotosService } from '../photos/photos.service.js';
import { RealtimeService } from '../realtime/realtime.service.js';
import { RoutingService } from '../routing/routing.service.js';
import { UsersService } from '../users/users.service.js';
import { assertRole, assertStatus } from './parcel-access.js';
import { parseEditedValues } from './parcel-edit.js';
import {
  hasSameTerms,
  type ParcelValues,
  parseParcelValues,
  toNormalizedValues,
} from './parcel-form.js';
import type { NewParcel, ParcelEdit } from './parcel-form.schemas.js';
import { ParcelStatusService } from './parcel-status.service.js';
import { type ParcelColumns, ParcelWritesRepository } from './parcel-writes.repository.js';
import { ParcelsRepository } from './parcels.repository.js';
import { computeRoadColumns } from './road-columns.js';
import { generateHandoverCodes } from './rules/handover-codes.js';
import { deriveSizeClass, findWeightError, measureItems } from './rules/item-size.js';
import { findHoursError } from './rules/stops.js';
import { findWindowError } from './rules/window.js';
import { StopsService } from './stops.service.js';

type FormColumns = Omit<ParcelColumns, 'senderId' | 'pickupCode' | 'deliveryCode' | 'createdAt'>;

@Injectable()
export class PostingService {
  readonly editListeners = new Listeners<ParcelRow>();
  /** Emits a published parcel whose items, addresses or dates have been edited. */
  readonly termsChangeListeners = new Listeners<ParcelRow>();

  constructor(
    private readonly repository: ParcelsRepository,
    private readonly writes: ParcelWritesRepository,
    private readonly parcelStatus: ParcelStatusService,
    private readonly stops: StopsService,
    private readonly routing: RoutingService,
    private readonly photos: PhotosService,
    private readonly users: UsersService,
    private readonly realtime: RealtimeService,
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  publishParcel(senderId: string, { id = randomUUID(), ...form }: NewParcel): Promise<ParcelRow> {
    return this.database.runInTransaction(async () => {
      const values = parseParcelValues(form);
      // The sender's lock serializes a request and its repeat.
      await this.users.lockActiveUser(senderId);
      const publishedParcel = await this.repository.findParcel(id);
      if (publishedParcel) {
        assertRole(publishedParcel, senderId, 'sender');
        if (!isDeepStrictEqual(toNormalizedValues(publishedParcel), values)) {
          throw new ApiError('conflict', `Parcel ${id} is already published with other values.`);
        }
        return publishedParcel;
      }

      await this.writes.insertParcel({
        ...(await this.resolveValues(senderId, values)),
        id,
        senderId,
        ...generateHandoverCodes(),
        createdAt: this.clock.now(),
      });
      return this.parcelStatus.transitionParcel(id, {
        status: 'published',
        actorRole: 'sender',
        actorId: senderId,
      });
    });
  }

  editParcel(
    senderId: string,
    parcelId: string,
    { expectedFormVersion, ...form }: ParcelEdit,
  ): Promise<ParcelRow> {
    return this.database.runInTransaction(async () => {
      const parcel = await this.repository.lockParcel(parcelId);
      assertRole(parcel, senderId, 'sender');
      const currentValues = toNormalizedValues(parcel);
      const values = parseEditedValues(form, currentValues);
      if (isDeepStrictEqual(currentValues, values)) {
        return parcel;
      }
      await this.assertEditable(parcel);
      assertExpected('formVersion', expectedFormVersion, parcel.formVersion);
      await this.users.lockActiveUser(senderId);

      const hasNewTerms = !hasSameTerms(currentValues, values);
      const editedParcel = await this.writes.updateParcel(parcelId, {
        ...(await this.resolveValues(senderId, values, parcel)),
        version: hasNewTerms ? parcel.version + 1 : parcel.version,
        formVersion: parcel.formVersion + 1,
      });
      if (hasNewTerms) {
        await this.termsChangeListeners.emitEvent(editedParcel);
      }
      await this.editListeners.emitEvent(editedParcel);
      await this.realtime.publishChange({ resource: 'parcel', id: parcelId }, [senderId]);
      return editedParcel;
    });
  }

  private async assertEditable(parcel: ParcelRow): Promise<void> {
    assertStatus(parcel, ['published']);
    if ((await this.repository.getViewedParcel(parcel.id, parcel.senderId)).hasAcceptedOffer) {
      throw new ApiError('parcel_reserved', `Parcel ${parcel.id} has an accepted offer.`);
    }
  }

  /** Checks what the form's schema cannot, and derives the columns that `values` imply. */
  private async resolveValues(
    senderId: string,
    values: ParcelValues,
    currentParcel?: ParcelRow,
  ): Promise<FormColumns> {
    const size = measureItems(values.items);
    const { pickup, drop } = await this.stops.resolveStops(values, currentParcel);

    const today = toCalendarDate(this.clock.now());
    const currentStart = currentParcel?.windowStart;
    const earliestStart = currentStart && currentStart < today ? currentStart : today;
    const fieldError =
      findWeightError(size) ??
      findWindowError(values, today, earliestStart) ??
      findHoursError({ ...values, pickup, drop }, today);
    if (fieldError) {
      throw createValidationError([fieldError]);
    }
    await this.photos.attachPhotos(values.photoIds, { ownerId: senderId, purpose: 'parcel' });

    return {
      ...values,
      ...size,
      pickup,
      drop,
      sizeClass: deriveSizeClass(size),
      ...computeRoadColumns({ pickup, drop }, this.routing),
    };
  }
}
