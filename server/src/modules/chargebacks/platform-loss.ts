import { inArray, type SQL, sql } from 'drizzle-orm';

import { sumCents } from '../../database/aggregates.js';
import { ledgerEntries, type LedgerEntryKind } from '../../database/schema/ledger.js';

const CARD_KINDS: LedgerEntryKind[] = [
  'chargeback',
  'chargeback_won',
  'refund_offset',
  'refund_restored',
];
const WALLET_KINDS: LedgerEntryKind[] = ['credit_reversed', 'credit_restored'];

/** Over one payment's entries: what chargebacks have returned to the card and replaced no refund. */
export const availableOffsetCents = sumPlatformOutflow(CARD_KINDS);

/** Over one payment's entries: the available offset, less what was taken from the driver. */
export const platformLossCents = sumPlatformOutflow([...CARD_KINDS, ...WALLET_KINDS]);

function sumPlatformOutflow(kinds: LedgerEntryKind[]): SQL<number> {
  const { kind, sourceAccount, amountCents } = ledgerEntries;
  const outflow = sql`case ${sourceAccount} when 'platform' then ${amountCents} else -${amountCents} end`;
  return sumCents(sql`case when ${inArray(kind, kinds)} then ${outflow} end`);
}
