import { Injectable, type OnModuleInit } from '@nestjs/common';

import type { ParcelRow } from '../../database/schema/parcels.js';
import { ParcelStatusService } from '../parcels/parcel-status.service.js';
import { PostingService } from '../parcels/posting.service.js';
import { RealtimeService } from '../realtime/realtime.service.js';
import { BlocksService } from '../users/blocks.service.js';
import { UsersService } from '../users/users.service.js';
import { ConversationsRepository } from './conversations.repository.js';

/** Tells the parties of a conversation when its parcel or their counterpart changes. */
@Injectable()
export class ConversationUpdatesService implements OnModuleInit {
  constructor(
    private readonly repository: ConversationsRepository,
    private readonly parcelStatus: ParcelStatusService,
    private readonly posting: PostingService,
    private readonly blocks: BlocksService,
    private readonly users: UsersService,
    private readonly realtime: RealtimeService,
  ) {}

  onModuleInit(): void {
    this.parcelStatus.transitionListeners.addListener(async ({ parcel, event }) => {
      // The steps of another driver's delivery do not show in a conversation.
      if (event.previousStatus === 'published' || event.status === 'cancelled') {
        await this.publishParcelChange(parcel);
      }
    });
    this.posting.editListeners.addListener((parcel) => this.publishParcelChange(parcel));
    this.blocks.blockListeners.addListener(async ({ blockerId, blockedId }) => {
      // A user who has never dealt with the blocker learns nothing of the block.
      if ((await this.repository.listCounterpartIds(blockerId)).includes(blockedId)) {
        await this.publishUserChange(blockerId, [blockedId]);
      }
      await this.publishUserChange(blockedId, [blockerId]);
    });
    this.users.statusListeners.addListener(async ({ id }) =>
      this.publishUserChange(id, await this.repository.listCounterpartIds(id)),
    );
  }

  private async publishParcelChange(parcel: ParcelRow): Promise<void> {
    const driverIds = await this.repository.listDriverIds(parcel.id);
    await this.realtime.publishChange(
      { resource: 'parcel', id: parcel.id },
      driverIds.filter((driverId) => driverId !== parcel.driverId),
    );
  }

  private publishUserChange(userId: string, recipientIds: string[]): Promise<void> {
    return this.realtime.publishChange({ resource: 'counterpart', id: userId }, recipientIds);
  }
}
