import { Injectable } from '@nestjs/common';

import { Clock } from '../../common/clock.js';
import { ApiError } from '../../common/errors/api-error.js';
import { Database } from '../../database/database.js';
import type { UserRow } from '../../database/schema/users.js';
import { SessionsService } from '../auth/sessions.service.js';
import { CancellationService } from '../cancellation/cancellation.service.js';
import { OffersService } from '../offers/offers.service.js';
import { toParcelSummary } from '../parcels/parcels.views.js';
import { UsersRepository } from '../users/users.repository.js';
import { UsersService } from '../users/users.service.js';
import { findPayoutHold } from '../wallet/payout-hold.js';
import { WalletService } from '../wallet/wallet.service.js';
import { AccountDeletionRepository } from './account-deletion.repository.js';
import type { DeletionPreview } from './account-deletion.schemas.js';
import { ErasureService } from './erasure.service.js';

type DeletionAmounts = Omit<
  DeletionPreview,
  'blockingParcels' | 'openParcelCount' | 'openOfferCount'
>;

@Injectable()
export class AccountDeletionService {
  constructor(
    private readonly repository: AccountDeletionRepository,
    private readonly erasure: ErasureService,
    private readonly users: UsersService,
    private readonly userRows: UsersRepository,
    private readonly sessions: SessionsService,
    private readonly offers: OffersService,
    private readonly cancellation: CancellationService,
    private readonly wallet: WalletService,
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async getPreview(user: UserRow): Promise<DeletionPreview> {
    const [amounts, blockingParcels, openParcelIds, openOffers] = await Promise.all([
      this.computeAmounts(user),
      this.repository.listUndeliveredBookings(user.id),
      this.repository.listPublishedParcelIds(user.id),
      this.repository.listOpenOffers(user.id),
    ]);
    return {
      ...amounts,
      blockingParcels: blockingParcels.map((parcel) => ({
        parcel: toParcelSummary(parcel),
        role: parcel.senderId === user.id ? 'sender' : 'driver',
      })),
      openParcelCount: openParcelIds.length,
      openOfferCount: openOffers.length,
    };
  }

  deleteAccount(userId: string, forfeitedCents: number): Promise<void> {
    return this.database.runInTransaction(async () => {
      const user = await this.lockUserAndParcels(userId);
      if (user.deletedAt) {
        return;
      }
      const amounts = await this.computeAmounts(user);
      assertDeletable(
        await this.repository.listUndeliveredBookings(userId),
        amounts,
        forfeitedCents,
      );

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
      await this.sessions.endDeletedUserSessions(userId);
      await this.erasure.startErasure(user, {
        isForfeiting: amounts.payoutAccountLast4 === null,
      });
    });
  }

  /**
   * A concurrent checkout needs the same parcel lock: it either books first and blocks the
   * deletion, or finds its offer ended and has its authorization voided.
   */
  private async lockUserAndParcels(userId: string): Promise<UserRow> {
    await this.repository.lockUnfinishedParcels(userId);
    const user = await this.userRows.lockUser(userId);
    // Until their row was locked, the user could still post a parcel or make an offer.
    await this.repository.lockUnfinishedParcels(userId);
    return user;
  }

  private async computeAmounts(user: UserRow): Promise<DeletionAmounts> {
    const wallet = await this.wallet.getWallet(user);
    const owedCents = wallet.balanceCents + wallet.pendingPayoutCents + wallet.upcomingCents;
    const claimedCents = await this.repository.sumOpenClaims(user.id);
    const workingAccount = wallet.payoutAccount?.isWorking ? wallet.payoutAccount : null;
    const usableFrom = wallet.payoutAccount?.usableFrom;
    const now = this.clock.now();
    return {
      holdEndsAt: usableFrom && usableFrom > now ? usableFrom : null,
      isHeldBySuspension: findPayoutHold({ user }, now) === 'account_suspended',
      owedCents,
      claimedCents,
      payoutAccountLast4: workingAccount?.last4 ?? null,
      forfeitedCents: workingAccount ? 0 : owedCents + claimedCents,
    };
  }
}

function assertDeletable(
  blockingParcels: { id: string }[],
  amounts: DeletionAmounts,
  forfeitedCents: number,
): void {
  if (blockingParcels.length > 0) {
    const parcelIds = blockingParcels.map((parcel) => parcel.id);
    throw new ApiError('deletion_blocked', `Undelivered bookings: ${parcelIds.join(', ')}.`);
  }
  // A stolen session could otherwise replace the payout account and leave its owner no way to undo that.
  if (amounts.holdEndsAt) {
    throw new ApiError(
      'deletion_on_hold',
      `The payout account is on hold until ${amounts.holdEndsAt.toISOString()}.`,
    );
  }
  if (amounts.forfeitedCents > forfeitedCents) {
    throw new ApiError(
      'balance_outstanding',
      `forfeitedCents is ${forfeitedCents}, but deletion forfeits ${amounts.forfeitedCents}.`,
    );
  }
}
