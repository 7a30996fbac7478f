import { Injectable } from '@nestjs/common';
import { and, eq, inArray, or, type SQL, sql } from 'drizzle-orm';

import { Clock } from '../../common/clock.js';
import { sumCents } from '../../database/aggregates.js';
import { Database, getOnlyRow } from '../../database/database.js';
import { insertRow } from '../../database/row-writes.js';
import {
  CREDIT_KINDS,
  EARNING_KINDS,
  earningTotals,
  type LedgerAccount,
  ledgerEntries,
  type LedgerEntryKind,
  unpaidCredits,
} from '../../database/schema/ledger.js';
import { type Credit, sumCredits } from './credit.js';

export const ACCOUNTS_BY_KIND: Record<
  LedgerEntryKind,
  [source: LedgerAccount, target: LedgerAccount]
> = {
  payment: ['card', 'escrow'],
  fees: ['escrow', 'platform'],
  service_fee: ['escrow', 'platform'],
  cover_fee: ['escrow', 'platform'],
  earning: ['escrow', 'wallet'],
  cancellation_share: ['escrow', 'wallet'],
  cover_claim: ['platform', 'wallet'],
  refund_requested: ['escrow', 'refunds_due'],
  refund_paid: ['refunds_due', 'card'],
  payout_requested: ['wallet', 'payouts_due'],
  payout_paid: ['payouts_due', 'bank'],
  // The gateway refused the payout.
  payout_returned: ['payouts_due', 'wallet'],
  // The bank sent back a payout that was paid.
  payout_reversed: ['bank', 'wallet'],
  chargeback: ['platform', 'card'],
  chargeback_won: ['card', 'platform'],
  // A chargeback has returned to the card what a refund owed.
  refund_offset: ['refunds_due', 'platform'],
  refund_restored: ['platform', 'refunds_due'],
  credit_reversed: ['wallet', 'platform'],
  credit_restored: ['platform', 'wallet'],
  forfeit: ['wallet', 'platform'],
};

type Movement = Omit<
  typeof ledgerEntries.$inferInsert,
  'sourceAccount' | 'targetAccount' | 'createdAt'
>;

@Injectable()
export class LedgerService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  /** Appends `movement`, unless its amount is zero. */
  async recordMovement(movement: Movement): Promise<void> {
    const { kind, userId, amountCents } = movement;
    if (amountCents === 0) {
      return;
    }
    const [sourceAccount, targetAccount] = ACCOUNTS_BY_KIND[kind];
    const { sequence } = await insertRow(this.database.transaction, ledgerEntries, {
      ...movement,
      sourceAccount,
      targetAccount,
      createdAt: this.clock.now(),
    });
    if (userId && CREDIT_KINDS.some((creditKind) => creditKind === kind)) {
      await this.addUnpaidCredits(userId, [sequence]);
    }
    if (userId && EARNING_KINDS.some((earningKind) => earningKind === kind)) {
      await this.addToEarningTotal(userId, targetAccount === 'wallet' ? amountCents : -amountCents);
    }
  }

  async addUnpaidCredits(userId: string, ledgerSequences: number[]): Promise<void> {
    await this.database.transaction
      .insert(unpaidCredits)
      .values(ledgerSequences.map((ledgerSequence) => ({ ledgerSequence, userId })));
  }

  /** Takes `credits` out of their wallet, as one movement of their sum. */
  async debitCredits(movement: Omit<Movement, 'amountCents'>, credits: Credit[]): Promise<void> {
    await this.recordMovement({ ...movement, amountCents: sumCredits(credits) });
    const ledgerSequences = credits.map((credit) => credit.ledgerSequence);
    await this.database.transaction
      .delete(unpaidCredits)
      .where(inArray(unpaidCredits.ledgerSequence, ledgerSequences));
  }

  getWalletBalance(userId: string): Promise<number> {
    return this.sumAccount('wallet', eq(ledgerEntries.userId, userId));
  }

  getEscrowBalance(parcelId: string): Promise<number> {
    return this.sumAccount('escrow', eq(ledgerEntries.parcelId, parcelId));
  }

  private async addToEarningTotal(userId: string, changeCents: number): Promise<void> {
    await this.database.transaction
      .insert(earningTotals)
      .values({ userId, totalCents: changeCents })
      .onConflictDoUpdate({
        target: earningTotals.userId,
        set: { totalCents: sql`${earningTotals.totalCents} + ${changeCents}` },
      });
  }

  private async sumAccount(account: LedgerAccount, ownerCondition: SQL): Promise<number> {
    const { sourceAccount, targetAccount, amountCents } = ledgerEntries;
    const signedAmount = sql`case when ${targetAccount} = ${account} then ${amountCents} else -${amountCents} end`;
    const rows = await this.database.executor
      .select({ balanceCents: sumCents(signedAmount) })
      .from(ledgerEntries)
      .where(and(ownerCondition, or(eq(sourceAccount, account), eq(targetAccount, account))));
    return getOnlyRow(rows).balanceCents;
  }
}
