import { friendlyFormatIBAN, isSEPACountry, isValidIBAN } from 'ibantools';

/** Text pasted from a bank statement can carry the word IBAN and any kind of separator. */
export function normalizeIban(typedText: string): string {
  return typedText
    .toUpperCase()
    .replace(/[^A-Z\d]/g, '')
    .replace(/^IBAN/, '');
}

export function formatIban(typedText: string): string {
  return friendlyFormatIBAN(normalizeIban(typedText)) ?? '';
}

/** Payouts are euro transfers, which reach only the SEPA area. */
export function findIbanError(iban: string): 'invalid' | 'outsideSepa' | undefined {
  if (!isValidIBAN(iban)) {
    return 'invalid';
  }
  return isSEPACountry(iban.slice(0, 2)) ? undefined : 'outsideSepa';
}
