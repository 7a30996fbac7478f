import { Injectable } from '@nestjs/common';

import { ApiError } from '../../common/errors/api-error.js';
import { Database } from '../../database/database.js';
import type { UserRow } from '../../database/schema/users.js';
import { SessionsService } from '../auth/sessions.service.js';
import { CancellationService } from '../cancellation/cancellation.service.js';
import { OffersService } from '../offers/offers.service.js';
import { toParcelSummary } from '../parcels/parcels.views.js';
import { UsersService } from '../users/users.service.js';
import { WalletService } from '../wallet/wallet.service.js';
import { AccountDeletionRepository } from './account-deletion.repository.js';
import type { DeletionPreview } from './account-deletion.schemas.js';
import { ErasureService } from './erasure.service.js';

@Injectable()
export class AccountDeletionService {
  constructor(
    private readonly repository: AccountDeletionRepository,
    private readonly erasure: ErasureService,
    private readonly users: UsersService,
    private readonly sessions: SessionsService,
    private readonly offers: OffersService,
    private readonly cancellation: CancellationService,
    private readonly wallet: WalletService,
    private readonly database: Database,
  ) {}

  async getPreview(user: UserRow): Promise<DeletionPreview> {
    const blockingParcels = await this.repository.listParcelsUnderWay(user.id);
    const wallet = await this.wallet.getWallet(user);
    const owedCents = wallet.balanceCents + wallet.pendingPayoutCents + wallet.upcomingCents;
    const claimedCents = await this.repository.sumOpenClaims(user.id);
    const workingAccount =
      wallet.withholdingReason === 'payout_refused' ? null : wallet.payoutAccount;
    return {
      blockingParcels: blockingParcels.map((parcel) => ({
        parcel: toParcelSummary(parcel),
        role: parcel.senderId === user.id ? 'sender' : 'driver',
      })),
      openParcelCount: (await this.repository.listPublishedParcelIds(user.id)).length,
      openOfferCount: (await this.repository.listOpenOffers(user.id)).length,
      owedCents,
      claimedCents,
      payoutAccountLast4: workingAccount?.last4 ?? null,
      forfeitedCents: workingAccount ? 0 : owedCents + claimedCents,
    };
  }

  deleteAccount(userId: string, forfeitedCents: number): Promise<void> {
    return this.database.runInTransaction(async () => {
      const user = await this.lockUserAndParcels(userId);
      const preview = await this.getPreview(user);
      assertDeletable(preview, forfeitedCents);

      for (const parcelId of await this.repository.listPublishedParcelIds(userId)) {
        await this.cancellation.cancelWithFullRefund(parcelId, {
          actorRole: 'sender',
          actorId: userId,
        });
      }
      for (const offer of await this.repository.listOpenOffers(userId)) {
        await this.offers.withdrawOffer(userId, offer.id);
      }
      await this.users.anonymizeUser(user);
      await this.sessions.endUserSessions(userId);
      await this.erasure.startErasure({
        userId,
        isForfeiting: preview.payoutAccountLast4 === null,
      });
    });
  }

  /**
   * A concurrent checkout needs the same parcel lock: it either books first and blocks the
   * deletion, or finds its offer ended and has its authorization voided.
   */
  private async lockUserAndParcels(userId: string): Promise<UserRow> {
    await this.repository.lockUnfinishedParcels(userId);
    const user = await this.users.lockExistingUser(userId);
    // Until their row was locked, the user could still post a parcel or make an offer.
    await this.repository.lockUnfinishedParcels(userId);
    return user;
  }
}

function assertDeletable(preview: DeletionPreview, forfeitedCents: number): void {
  if (preview.blockingParcels.length > 0) {
    const parcelIds = preview.blockingParcels.map(({ parcel }) => parcel.id);
    throw new ApiError('deletion_blocked', `Parcels under way: ${parcelIds.join(', ')}.`);
  }
  if (preview.forfeitedCents > forfeitedCents) {
    throw new ApiError(
      'balance_outstanding',
      `forfeitedCents is ${forfeitedCents}, but deletion forfeits ${preview.forfeitedCents}.`,
    );
  }
}
