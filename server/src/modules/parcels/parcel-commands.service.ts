import { Injectable } from '@nestjs/common';

import { ParcelWritesRepository } from './parcel-writes.repository.js';

/** The changes, other than a status change, that other modules can make to a parcel. */
@Injectable()
export class ParcelCommandsService {
  constructor(private readonly writes: ParcelWritesRepository) {}

  async markCompletionReminderSent(parcelId: string): Promise<void> {
    await this.writes.updateParcel(parcelId, { isCompletionReminderSent: true });
  }

  /** Records that the cancelled parcel `parcelId` is published again as `copyParcelId`. */
  async linkCopy(parcelId: string, copyParcelId: string): Promise<void> {
    await this.writes.updateParcel(parcelId, { copyParcelId });
  }

  setSenderSuspension(senderId: string, isSenderSuspended: boolean): Promise<void> {
    return this.writes.updateSentParcels(senderId, { isSenderSuspended });
  }
}
