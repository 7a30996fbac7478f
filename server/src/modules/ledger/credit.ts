/** A ledger entry that added money to a wallet. */
export interface Credit {
  ledgerSequence: number;
  amountCents: number;
}

export function sumCredits(credits: Credit[]): number {
  return credits.reduce((totalCents, credit) => totalCents + credit.amountCents, 0);
}
