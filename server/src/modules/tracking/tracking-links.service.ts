import { randomUUID } from 'node:crypto';

import { Injectable } from '@nestjs/common';

import { toCalendarDate } from '../../common/calendar.js';
import { Clock } from '../../common/clock.js';
import { computeHmac, hashToken } from '../../common/secrets.js';
import { ServerConfig } from '../../config/server-config.js';
import { Database } from '../../database/database.js';
import type { StopName } from '../../database/schema/tracking.js';
import type { Vehicle } from '../../database/schema/users.js';
import { ArrivalsService, type ArrivalTimes } from '../driver-positions/arrivals.service.js';
import {
  assertBooking,
  assertRole,
  assertStatus,
  type BookedParcel,
} from '../parcels/parcel-access.js';
import { ParcelsRepository } from '../parcels/parcels.repository.js';
import { TRACKABLE_STATUSES } from '../parcels/rules/transitions.js';
import { UsersRepository } from '../users/users.repository.js';
import type { PublicUser } from '../users/users.schemas.js';
import { toPublicUser } from '../users/users.views.js';
import type { TrackingLink } from './tracking.schemas.js';
import { TrackingLinksRepository } from './tracking-links.repository.js';

export interface TrackedDelivery {
  stopName: StopName;
  parcel: BookedParcel;
  driver: PublicUser;
  vehicle: Vehicle | null;
  arrival: ArrivalTimes | undefined;
  pickedUpAt: Date | undefined;
  isPickupMissed: boolean;
}

@Injectable()
export class TrackingLinksService {
  constructor(
    private readonly repository: TrackingLinksRepository,
    private readonly parcels: ParcelsRepository,
    private readonly users: UsersRepository,
    private readonly arrivals: ArrivalsService,
    private readonly database: Database,
    private readonly config: ServerConfig,
    private readonly clock: Clock,
  ) {}

  async listLinks(senderId: string, parcelId: string): Promise<TrackingLink[]> {
    assertRole(await this.parcels.getParcel(parcelId), senderId, 'sender');
    const links = await this.repository.listLinks(parcelId);
    return links.map(({ id, stopName }) => ({ stopName, url: this.buildUrl(id) }));
  }

  /** Returns the stop's current link when it has one, so sharing again keeps the first valid. */
  createLink(senderId: string, parcelId: string, stopName: StopName): Promise<TrackingLink> {
    return this.database.runInTransaction(async () => {
      const parcel = await this.parcels.lockParcel(parcelId);
      assertRole(parcel, senderId, 'sender');
      assertStatus(parcel, TRACKABLE_STATUSES);
      const links = await this.repository.listLinks(parcelId);
      const currentLink = links.find((link) => link.stopName === stopName);
      const linkId = currentLink?.id ?? (await this.insertLink(parcelId, stopName));
      return { stopName, url: this.buildUrl(linkId) };
    });
  }

  async revokeLink(senderId: string, parcelId: string, stopName: StopName): Promise<void> {
    assertRole(await this.parcels.getParcel(parcelId), senderId, 'sender');
    await this.repository.deleteLink(parcelId, stopName);
  }

  /** Returns undefined when `token` is unknown or revoked, or its delivery has ended. */
  async findTrackedDelivery(token: string): Promise<TrackedDelivery | undefined> {
    const link = await this.repository.findLink(hashToken(token));
    const parcel = link && (await this.parcels.getParcel(link.parcelId));
    if (!parcel || !TRACKABLE_STATUSES.includes(parcel.status)) {
      return undefined;
    }
    assertBooking(parcel);
    const events = await this.parcels.listEvents(parcel.id);
    const driver = await this.users.getUser(parcel.driverId);
    return {
      stopName: link.stopName,
      parcel,
      driver: toPublicUser(driver),
      vehicle: driver.vehicle,
      arrival: await this.arrivals.findArrivalTimes(parcel.id, link.stopName),
      isPickupMissed:
        parcel.status === 'booked' && parcel.pickupDate < toCalendarDate(this.clock.now()),
      pickedUpAt: events.find((event) => event.status === 'picked_up')?.occurredAt,
    };
  }

  private async insertLink(parcelId: string, stopName: StopName): Promise<string> {
    const id = randomUUID();
    await this.repository.insertLink({
      id,
      parcelId,
      stopName,
      tokenHash: hashToken(this.deriveToken(id)),
      createdAt: this.clock.now(),
    });
    return id;
  }

  /** A derived token can be shown to the sender again, yet the database alone cannot reveal it. */
  private deriveToken(linkId: string): string {
    return computeHmac(this.config.hmacSecret, `tracking-link:${linkId}`);
  }

  private buildUrl(linkId: string): string {
    return new URL(`/track/${this.deriveToken(linkId)}`, this.config.publicUrl).href;
  }
}
