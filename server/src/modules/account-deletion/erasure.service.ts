import { Injectable, type OnModuleInit } from '@nestjs/common';

import { Database } from '../../database/database.js';
import type { ParcelRow } from '../../database/schema/parcels.js';
import type { UserRow } from '../../database/schema/users.js';
import { CardsService } from '../cards/cards.service.js';
import { DeadlinesService } from '../jobs/deadlines.service.js';
import { hasBooking } from '../parcels/parcel-access.js';
import { ParcelStatusService } from '../parcels/parcel-status.service.js';
import { FINISHED_STATUSES } from '../parcels/rules/transitions.js';
import { PhotosService } from '../photos/photos.service.js';
import { UsersRepository } from '../users/users.repository.js';
import { WalletClosureService } from '../wallet/wallet-closure.service.js';
import { AccountDeletionRepository } from './account-deletion.repository.js';
import { PersonalDataRepository } from './personal-data.repository.js';
import { UserPhotosRepository } from './user-photos.repository.js';

/**
 * Erases a deleted user's data in three stages: most of it at once, the evidence for a parcel when
 * that parcel is finished, and the payout account when no money is owed any more.
 */
@Injectable()
export class ErasureService implements OnModuleInit {
  constructor(
    private readonly repository: AccountDeletionRepository,
    private readonly personalData: PersonalDataRepository,
    private readonly userPhotos: UserPhotosRepository,
    private readonly photos: PhotosService,
    private readonly users: UsersRepository,
    private readonly cards: CardsService,
    private readonly walletClosure: WalletClosureService,
    private readonly database: Database,
    private readonly parcelStatus: ParcelStatusService,
    private readonly deadlines: DeadlinesService,
  ) {}

  onModuleInit(): void {
    this.deadlines.registerDeadline({
      name: 'finish_account_deletion',
      findOverdueIds: () => this.repository.listPendingUserIds(),
      processOverdue: (userId) => this.finishErasure(userId),
    });
    this.parcelStatus.transitionListeners.addListener(({ parcel }) => this.eraseEvidence(parcel));
  }

  /** `user` is the row as it was before its anonymization. */
  async startErasure(user: UserRow, { isForfeiting }: { isForfeiting: boolean }): Promise<void> {
    await this.repository.insertPendingDeletion({ userId: user.id, isForfeiting });
    await this.cards.removeAllCards(user.id);
    await this.personalData.deleteBookingNotifications(user);
    await this.eraseUserData(user.id);
    await this.finishErasure(user.id);
  }

  private async eraseEvidence(parcel: ParcelRow): Promise<void> {
    if (!hasBooking(parcel) || !FINISHED_STATUSES.includes(parcel.status)) {
      return;
    }
    const deletions = await this.repository.findPendingDeletions([
      parcel.senderId,
      parcel.driverId,
    ]);
    for (const { userId } of deletions) {
      await this.eraseUserData(userId);
    }
  }

  private async eraseUserData(userId: string): Promise<void> {
    const evidenceParcelIds = await this.repository.listDisputableParcelIds(userId);
    await this.personalData.deletePrivateRows(userId);
    await this.personalData.closeOwnTickets(userId);
    await this.personalData.anonymizeSentParcels(userId, evidenceParcelIds);

    const photoIds = await this.userPhotos.listErasableIds(userId, evidenceParcelIds);
    await this.userPhotos.removeReferences(userId, photoIds);
    await this.photos.deletePhotos(photoIds);
  }

  private finishErasure(userId: string): Promise<void> {
    return this.database.runInTransaction(async () => {
      await this.users.lockUser(userId);
      const [deletion] = await this.repository.findPendingDeletions([userId]);
      // A dispute can still credit the wallet of either party.
      if (!deletion || (await this.repository.listDisputableParcelIds(userId)).length > 0) {
        return;
      }
      if (await this.walletClosure.closeWallet(deletion)) {
        await this.personalData.erasePayoutTokens(userId);
        await this.users.setVerification(userId, null);
        await this.repository.deletePendingDeletion(userId);
      }
    });
  }
}
