import { formatISO, lastDayOfMonth, parseISO } from 'date-fns';

import { sumBy } from '../../common/arrays.js';
import type { CalendarDate } from '../../common/calendar.js';
import type { DateRange } from '../../database/date-range.js';
import { EARNING_KINDS, type LedgerEntryKind } from '../../database/schema/ledger.js';

/** Every kind of ledger entry that credits or debits a wallet. */
export const KINDS_BY_CATEGORY = {
  earnings: EARNING_KINDS,
  transfers: ['payout_requested', 'payout_returned', 'payout_reversed'],
  // A cover claim compensates a loss, so it does not count as earned.
  other: ['cover_claim', 'forfeit'],
} as const satisfies Record<string, readonly LedgerEntryKind[]>;

type Category = keyof typeof KINDS_BY_CATEGORY;
export type StatementLineKind = (typeof KINDS_BY_CATEGORY)[Category][number];

export interface StatementLine {
  date: CalendarDate;
  kind: StatementLineKind;
  /** Negative when it leaves the wallet. */
  amountCents: number;
  parcel: { reference: string; title: string; pickupTown: string; dropTown: string } | null;
}

export interface Statement extends DateRange {
  period: string;
  openingBalanceCents: number;
  lines: StatementLine[];
}

/** `period` is a year, `2027`, or a month, `2027-03`. */
export function getPeriodDates(period: string): DateRange {
  const [year, month] = period.split('-');
  const lastDay = lastDayOfMonth(parseISO(`${year}-${month ?? '12'}`));
  return {
    startDate: `${year}-${month ?? '01'}-01`,
    endDate: formatISO(lastDay, { representation: 'date' }),
  };
}

export function isInCategory({ kind }: StatementLine, category: Category): boolean {
  return KINDS_BY_CATEGORY[category].some((member) => member === kind);
}

/** Sums the lines of `category`, or else every line. */
export function sumLines(lines: StatementLine[], category?: Category): number {
  const summedLines = category ? lines.filter((line) => isInCategory(line, category)) : lines;
  return sumBy(summedLines, (line) => line.amountCents);
}
