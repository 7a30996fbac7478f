import { parsePhoneNumberFromString } from 'libphonenumber-js';

/** Overseas France is dialled with ten digits like the mainland, but has its own country codes. */
const OVERSEAS_PREFIXES: [pattern: RegExp, countryPrefix: string][] = [
  // La Réunion and Mayotte. The range 06 39 98 is reserved for fiction.
  [/^\+33(?=26[239]|69[23]|639(?!98)|7092|7093[5-9])/, '+262'],
  // Guadeloupe, Saint-Barthélemy and Saint-Martin.
  [/^\+33(?=590|69[01]|7090)/, '+590'],
  // French Guiana.
  [/^\+33(?=594|694|7093[0-4])/, '+594'],
  // Martinique.
  [/^\+33(?=596|69[67]|7091)/, '+596'],
  // Saint-Pierre-et-Miquelon, whose numbers have six digits.
  [/^\+33508/, '+508'],
];

/** Returns `text` in E.164 format. It is read as French unless it has a country prefix. */
export function parsePhoneNumber(text: string): string | undefined {
  const phoneNumber = parsePhoneNumberFromString(text, 'FR');
  if (!phoneNumber?.isValid()) {
    return undefined;
  }
  const overseasPrefix = OVERSEAS_PREFIXES.find(([pattern]) => pattern.test(phoneNumber.number));
  return overseasPrefix ? phoneNumber.number.replace(...overseasPrefix) : phoneNumber.number;
}
