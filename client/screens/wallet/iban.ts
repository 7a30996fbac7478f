import { friendlyFormatIBAN } from 'ibantools';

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
