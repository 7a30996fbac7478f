import { Injectable } from '@nestjs/common';

import type { PendingDeletionRow } from '../../database/schema/deletions.js';
import { LedgerService } from '../ledger/ledger.service.js';
import { OperationsService } from '../payments/operations.service.js';
import { PayoutAccountsRepository } from './payout-accounts.repository.js';
import { PayoutsRepository } from './payouts.repository.js';
import { WalletRepository } from './wallet.repository.js';

/** Ends a deleted user's wallet. Callers hold the user's row lock. */
@Injectable()
export class WalletClosureService {
  constructor(
    private readonly repository: WalletRepository,
    private readonly payouts: PayoutsRepository,
    private readonly accounts: PayoutAccountsRepository,
    private readonly ledger: LedgerService,
    private readonly operations: OperationsService,
  ) {}

  /** Returns false, and changes nothing, while money is still to come or to be paid out. */
  async closeWallet({ userId, isForfeiting }: PendingDeletionRow): Promise<boolean> {
    // The balance is read last: a delivery or a payout that ends meanwhile can only add to it.
    const { upcomingDeliveryCount } = await this.repository.sumUpcomingEarnings(userId);
    const pendingPayoutCents = await this.repository.sumPendingPayouts(userId);
    const balanceCents = await this.ledger.getWalletBalance(userId);
    if (
      upcomingDeliveryCount > 0 ||
      pendingPayoutCents > 0 ||
      (balanceCents > 0 && !isForfeiting)
    ) {
      return false;
    }

    await this.ledger.recordMovement({ kind: 'forfeit', userId, amountCents: balanceCents });
    await this.operations.resolvePayoutOperations(await this.payouts.listFailedIds(userId));
    await this.accounts.deleteAccount(userId);
    return true;
  }
}
