import { Injectable } from '@nestjs/common';

import { Listeners } from '../../common/listeners.js';
import type { ParcelRow } from '../../database/schema/parcels.js';
import type { Schedule } from '../../database/schema/schedule.js';
import { RealtimeService } from '../realtime/realtime.service.js';
import { ParcelWritesRepository } from './parcel-writes.repository.js';

/** The changes, other than a status change, that other modules can make to a parcel. */
@Injectable()
export class ParcelCommandsService {
  /** Emits a cancelled parcel that has been published again. */
  readonly copyListeners = new Listeners<{ original: ParcelRow; copyParcelId: string }>();

  constructor(
    private readonly writes: ParcelWritesRepository,
    private readonly realtime: RealtimeService,
  ) {}

  async markCompletionReminderSent(parcelId: string): Promise<void> {
    await this.writes.updateParcel(parcelId, { isCompletionReminderSent: true });
  }

  /** Records that the cancelled parcel `parcelId` is published again as `copyParcelId`. */
  async linkCopy(parcelId: string, copyParcelId: string): Promise<void> {
    const original = await this.writes.updateParcel(parcelId, { copyParcelId });
    await this.copyListeners.emitEvent({ original, copyParcelId });
    await this.realtime.publishChange({ resource: 'parcel', id: parcelId }, [original.senderId]);
  }

  /** Moves a booking, and with it each deadline that derives from its dates. */
  async setSchedule(parcelId: string, schedule: Schedule): Promise<void> {
    await this.writes.updateParcel(parcelId, schedule);
  }

  async markTakenDown(parcelId: string): Promise<void> {
    await this.writes.updateParcel(parcelId, { isTakenDown: true });
  }

  setSenderSuspension(senderId: string, isSenderSuspended: boolean): Promise<void> {
    return this.writes.updateSentParcels(senderId, { isSenderSuspended });
  }
}
