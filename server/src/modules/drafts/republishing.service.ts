import { randomUUID } from 'node:crypto';

import { Injectable } from '@nestjs/common';

import { toCalendarDate } from '../../common/calendar.js';
import { Clock } from '../../common/clock.js';
import { Database } from '../../database/database.js';
import { assertRole, assertStatus } from '../parcels/parcel-access.js';
import { ParcelCommandsService } from '../parcels/parcel-commands.service.js';
import { toParcelValues } from '../parcels/parcel-form.js';
import { ParcelsRepository } from '../parcels/parcels.repository.js';
import { PostingService } from '../parcels/posting.service.js';
import { UsersService } from '../users/users.service.js';
import { DraftsRepository } from './drafts.repository.js';

@Injectable()
export class RepublishingService {
  constructor(
    private readonly drafts: DraftsRepository,
    private readonly parcels: ParcelsRepository,
    private readonly parcelCommands: ParcelCommandsService,
    private readonly posting: PostingService,
    private readonly users: UsersService,
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  /** Publishes a cancelled parcel again for the rest of its window, and returns the copy's id. */
  republishParcel(senderId: string, parcelId: string): Promise<string> {
    return this.database.runInTransaction(async () => {
      // Publishing takes the same lock, so `copyParcelId` cannot be set after it is read here.
      await this.users.lockExistingUser(senderId);
      const parcel = await this.parcels.getParcel(parcelId);
      assertRole(parcel, senderId, 'sender');
      assertStatus(parcel, ['cancelled']);
      if (parcel.copyParcelId) {
        return parcel.copyParcelId;
      }

      // A parcel has one copy. An existing draft of it becomes the new parcel, which links it.
      const draft = await this.drafts.findCopy(parcelId);
      const today = toCalendarDate(this.clock.now());
      const copy = await this.posting.publishParcel(senderId, {
        ...toParcelValues(parcel),
        id: draft?.id ?? randomUUID(),
        windowStart: parcel.windowStart > today ? parcel.windowStart : today,
      });
      if (!draft) {
        await this.parcelCommands.linkCopy(parcelId, copy.id);
      }
      return copy.id;
    });
  }
}
