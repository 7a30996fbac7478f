import { Injectable } from '@nestjs/common';

import { Clock } from '../../common/clock.js';
import { ApiError } from '../../common/errors/api-error.js';
import { Database } from '../../database/database.js';
import type { PayoutRow } from '../../database/schema/payouts.js';
import type { UserRow } from '../../database/schema/users.js';
import type { PayoutAccountRow } from '../../database/schema/wallets.js';
import { DeadlinesService } from '../jobs/deadlines.service.js';
import { sumCredits } from '../ledger/credit.js';
import { LedgerService } from '../ledger/ledger.service.js';
import { OperationsService } from '../payments/operations.service.js';
import { RealtimeService } from '../realtime/realtime.service.js';
import { UsersRepository } from '../users/users.repository.js';
import { CreditsRepository } from './credits.repository.js';
import { PayoutAccountsRepository } from './payout-accounts.repository.js';
import { findPayoutHold } from './payout-hold.js';
import { planPayout, type UnpaidCredit } from './payout-plan.js';
import { PayoutsRepository } from './payouts.repository.js';

/** Starts payouts. Each operation locks the user's row, which serializes one wallet's payouts. */
@Injectable()
export class PayoutsService {
  constructor(
    private readonly repository: PayoutsRepository,
    private readonly credits: CreditsRepository,
    private readonly accounts: PayoutAccountsRepository,
    private readonly users: UsersRepository,
    private readonly ledger: LedgerService,
    private readonly operations: OperationsService,
    private readonly realtime: RealtimeService,
    private readonly database: Database,
    private readonly clock: Clock,
    deadlines: DeadlinesService,
  ) {
    deadlines.registerDeadline({
      name: 'pay_out_due_credits',
      findOverdueIds: (now) => credits.findUserIdsWithDueCredits(now),
      processOverdue: (userId) => this.payOutDueCredits(userId),
    });
  }

  payOutDueCredits(userId: string): Promise<void> {
    return this.database.runInTransaction(async () => {
      const { user, account, credits } = await this.lockWallet(userId);
      const { dueCredits } = planPayout(credits, { user, account }, this.clock.now());
      if (account && dueCredits.length > 0) {
        await this.startPayout(account, dueCredits);
      }
    });
  }

  /** Pays out all that is not withheld, without the usual delay, once for each `clientId`. */
  transferBalance(userId: string, clientId?: string): Promise<PayoutRow> {
    return this.database.runInTransaction(async () => {
      const { user, account, credits } = await this.lockWallet(userId);
      const earlierPayout =
        clientId && (await this.repository.findPayoutByClientId(userId, clientId));
      if (earlierPayout) {
        return earlierPayout;
      }
      if (!account) {
        throw new ApiError('payout_account_missing', `User ${userId} has no payout account.`);
      }
      const hold = findPayoutHold({ user, account }, this.clock.now());
      if (hold) {
        throw new ApiError('payout_held', `Payouts to user ${userId} are held: ${hold}.`);
      }
      const { transferableCredits } = planPayout(credits, { user, account }, this.clock.now());
      if (transferableCredits.length === 0) {
        throw new ApiError('nothing_to_pay_out', `User ${userId} has no transferable credit.`);
      }
      await this.accounts.setIsRefused(account, false);
      return this.startPayout(account, transferableCredits, clientId);
    });
  }

  /** Refused once another payout has started since the failure, because it includes the same credits. */
  retryFailedPayout(payoutId: string): Promise<PayoutRow> {
    return this.database.runInTransaction(async () => {
      const { userId } = await this.repository.getPayout(payoutId);
      await this.users.lockUser(userId);
      const resolvedCount = await this.operations.resolvePayoutOperations([payoutId]);
      if (resolvedCount === 0) {
        throw new ApiError(
          'action_not_allowed',
          `Payout ${payoutId} has not failed, or a later payout has replaced it.`,
        );
      }
      return this.transferBalance(userId);
    });
  }

  /** Resolves the failed payouts of an empty wallet, because a retry would have nothing to pay. */
  async resolveObsoleteFailures(userId: string): Promise<void> {
    if ((await this.lockWallet(userId)).credits.length === 0) {
      await this.operations.resolvePayoutOperations(await this.repository.listFailedIds(userId));
    }
  }

  private async lockWallet(
    userId: string,
  ): Promise<{ user: UserRow; account?: PayoutAccountRow; credits: UnpaidCredit[] }> {
    return {
      user: await this.users.lockUser(userId),
      account: await this.accounts.findAccount(userId),
      credits: await this.credits.listUnpaidCredits(userId),
    };
  }

  private async startPayout(
    { userId, accountToken }: PayoutAccountRow,
    credits: UnpaidCredit[],
    clientId?: string,
  ): Promise<PayoutRow> {
    const amountCents = sumCredits(credits);
    const payout = await this.repository.insertPayout(
      { userId, clientId, amountCents, status: 'pending', createdAt: this.clock.now() },
      credits,
    );
    const payoutId = payout.id;
    await this.ledger.debitCredits({ kind: 'payout_requested', payoutId, userId }, credits);
    await this.operations.scheduleOperation({
      kind: 'payout',
      payoutId,
      amountCents,
      subjectRef: accountToken,
    });
    await this.operations.resolvePayoutOperations(await this.repository.listFailedIds(userId));
    await this.realtime.publishChange({ resource: 'wallet', id: userId }, [userId]);
    return payout;
  }
}
