import { sumBy } from '../../common/arrays.js';

/** A ledger entry that added money to a wallet. */
export interface Credit {
  ledgerSequence: number;
  amountCents: number;
}

export function sumCredits(credits: Credit[]): number {
  return sumBy(credits, (credit) => credit.amountCents);
}
