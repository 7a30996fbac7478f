import { randomUUID } from 'node:crypto';

import { Injectable } from '@nestjs/common';

import { toCalendarDate } from '../../common/calendar.js';
import { Clock } from '../../common/clock.js';
import type { ParcelRow, Stop } from '../../database/schema/parcels.js';
import { assertRole, assertStatus } from '../parcels/parcel-access.js';
import { ParcelsRepository } from '../parcels/parcels.repository.js';
import { PlacesService } from '../places/places.service.js';
import type { Draft, DraftContent, DraftStop } from './drafts.schemas.js';
import { DraftsService } from './drafts.service.js';

/** Converts a parcel back to the content of its form, to edit it or to post it again. */
@Injectable()
export class ParcelCopiesService {
  constructor(
    private readonly drafts: DraftsService,
    private readonly parcels: ParcelsRepository,
    private readonly places: PlacesService,
    private readonly clock: Clock,
  ) {}

  async getParcelContent(senderId: string, parcelId: string): Promise<DraftContent> {
    return this.buildContent(await this.getOwnParcel(senderId, parcelId));
  }

  async copyParcelToDraft(senderId: string, parcelId: string): Promise<Draft> {
    const parcel = await this.getOwnParcel(senderId, parcelId);
    assertStatus(parcel, ['cancelled']);
    const hasWindowStarted = parcel.windowStart < toCalendarDate(this.clock.now());
    return this.drafts.saveDraft(senderId, randomUUID(), {
      ...(await this.buildContent(parcel)),
      ...(hasWindowStarted && { windowStart: null, windowEnd: null }),
      step: 'dates',
    });
  }

  private async getOwnParcel(senderId: string, parcelId: string): Promise<ParcelRow> {
    const parcel = await this.parcels.getParcel(parcelId);
    assertRole(parcel, senderId, 'sender');
    return parcel;
  }

  private async buildContent(parcel: ParcelRow): Promise<DraftContent> {
    return {
      step: 'item',
      title: parcel.title,
      description: parcel.description ?? '',
      photoIds: parcel.photoIds,
      lengthCm: String(parcel.lengthCm),
      widthCm: String(parcel.widthCm),
      heightCm: String(parcel.heightCm),
      weightKg: String(parcel.weightKg),
      fragile: parcel.fragile,
      pickup: await this.buildStop(parcel.pickup),
      drop: await this.buildStop(parcel.drop),
      windowStart: parcel.windowStart,
      windowEnd: parcel.windowEnd,
      urgent: parcel.urgent,
      suggestedPrice: String(parcel.suggestedPriceCents / 100),
      coverLevelCents: parcel.coverLevelCents as DraftContent['coverLevelCents'],
    };
  }

  private async buildStop(stop: Stop): Promise<DraftStop> {
    const place = await this.places.findPlace(stop.placeId);
    return {
      placeId: stop.placeId,
      placeLabel: place?.label ?? stop.townName,
      townName: stop.townName,
      addressLine: stop.addressLine,
      floor: String(stop.floor),
      hasLift: stop.hasLift,
      hasCarryingHelp: stop.hasCarryingHelp,
      contactName: stop.contactName ?? '',
      contactPhone: stop.contactPhone ?? '',
      instructions: stop.instructions ?? '',
    };
  }
}
