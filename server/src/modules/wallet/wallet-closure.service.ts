import { Injectable } from '@nestjs/common';

import type { PendingDeletionRow } from '../../database/schema/deletions.js';
import { sumCredits } from '../ledger/credit.js';
import { LedgerService } from '../ledger/ledger.service.js';
import { OperationsService } from '../payments/operations.service.js';
import { CreditsRepository } from './credits.repository.js';
import { PayoutAccountsRepository } from './payout-accounts.repository.js';
import { PayoutsRepository } from './payouts.repository.js';
import { WalletRepository } from './wallet.repository.js';

/** Closes a deleted user's wallet. */
@Injectable()
export class WalletClosureService {
  constructor(
    private readonly repository: WalletRepository,
    private readonly payouts: PayoutsRepository,
    private readonly credits: CreditsRepository,
    private readonly accounts: PayoutAccountsRepository,
    private readonly ledger: LedgerService,
    private readonly operations: OperationsService,
  ) {}

  /** Returns false, and changes nothing, while money is still to come or to be paid out. */
  async closeWallet({ userId, isForfeiting }: PendingDeletionRow): Promise<boolean> {
    // The balance is read last: a delivery or a payout that ends meanwhile can only add to it.
    const { upcomingDeliveryCount } = await this.repository.sumUpcomingEarnings(userId);
    const pendingPayoutCents = await this.repository.sumPendingPayouts(userId);
    const credits = await this.credits.listUnpaidCredits(userId);
    const isPayable = !isForfeiting && (await this.accounts.findAccount(userId)) !== undefined;
    if (upcomingDeliveryCount > 0 || pendingPayoutCents > 0 || (credits.length > 0 && isPayable)) {
      return false;
    }
    await this.forfeitBalance(userId);
    return true;
  }

  /** Moves the balance to the platform, deletes the payout account, and returns the cents moved. */
  async forfeitBalance(userId: string): Promise<number> {
    const credits = await this.credits.listUnpaidCredits(userId);
    await this.ledger.debitCredits({ kind: 'forfeit', userId }, credits);
    await this.operations.resolvePayoutOperations(await this.payouts.listFailedIds(userId));
    await this.accounts.deleteAccount(userId);
    return sumCredits(credits);
  }
}
