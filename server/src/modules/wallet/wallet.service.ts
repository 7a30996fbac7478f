import { Injectable } from '@nestjs/common';

import { Clock } from '../../common/clock.js';
import { type Page, type PageQuery, toPage } from '../../common/pagination.js';
import { ServerConfig } from '../../config/server-config.js';
import type { UserRow } from '../../database/schema/users.js';
import { sumCredits } from '../ledger/credit.js';
import { toParcelSummary } from '../parcels/parcels.views.js';
import { CreditsRepository } from './credits.repository.js';
import { PayoutAccountsRepository } from './payout-accounts.repository.js';
import { findVerificationHold } from './payout-hold.js';
import { planPayout } from './payout-plan.js';
import { PayoutsRepository } from './payouts.repository.js';
import { WalletRepository } from './wallet.repository.js';
import type { Wallet, WalletEntry } from './wallet.schemas.js';

@Injectable()
export class WalletService {
  constructor(
    private readonly repository: WalletRepository,
    private readonly payouts: PayoutsRepository,
    private readonly accounts: PayoutAccountsRepository,
    private readonly credits: CreditsRepository,
    private readonly config: ServerConfig,
    private readonly clock: Clock,
  ) {}

  async getWallet(user: UserRow): Promise<Wallet> {
    const account = await this.accounts.findAccount(user.id);
    const credits = await this.credits.listUnpaidCredits(user.id);
    const plan = planPayout(credits, { user, account }, this.clock.now());
    const failure = account?.isRefused ? await this.payouts.findLatestFailure(user.id) : undefined;
    return {
      balanceCents: sumCredits(credits),
      transferableCents: sumCredits(plan.transferableCredits),
      withholdingReason: plan.withholdingReason,
      nextPayoutAt: plan.nextPayoutAt,
      pendingPayoutCents: await this.repository.sumPendingPayouts(user.id),
      ...(await this.repository.sumUpcomingEarnings(user.id)),
      totalEarnedCents: await this.repository.getEarningTotal(user.id),
      deliveryCount: user.deliveryCount,
      co2SavedKg: user.co2SavedKg,
      payoutAccount: account
        ? {
            last4: account.last4,
            usableFrom: account.usableFrom,
            isWorking: !account.isRefused && !findVerificationHold(user),
          }
        : null,
      verificationStatus: user.verification?.status ?? null,
      isPayoutReturned: failure?.isReturned ?? false,
      paymentTokenUrl: this.config.paymentTokenUrl,
    };
  }

  async listEntries(userId: string, query: PageQuery): Promise<Page<WalletEntry>> {
    const rows = await this.repository.listEntries(userId, query);
    return toPage(rows, query, ({ sequence, parcel, ...entry }) => ({
      ...entry,
      id: String(sequence),
      parcel: parcel && toParcelSummary(parcel),
    }));
  }
}
