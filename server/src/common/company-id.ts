import { sumBy } from './arrays.js';
import type { Locale, LocalizedText } from './locale.js';

/** La Poste has more establishments than the Luhn checksum allows, so its SIRETs have their own. */
const LA_POSTE_SIREN = '356000000';

const VAT_LABEL: LocalizedText = { en: 'VAT no.', fr: 'N° de TVA' };
const LABEL_PATTERN = /^(SIREN|SIRET|TVA|VAT):?/;
const COMPANY_ID_PATTERN = /^(?:FR(?<vatKey>[\dA-Z]{2})(?=\d{9}$))?(?<siren>\d{9})(?<site>\d{5})?$/;

/** Returns a valid SIREN, SIRET or French VAT number without its separators. */
export function parseCompanyId(text: string): string | undefined {
  const companyId = text
    .toUpperCase()
    .replace(/[\s.-]/g, '')
    .replace(LABEL_PATTERN, '');
  const { vatKey, siren, site } = COMPANY_ID_PATTERN.exec(companyId)?.groups ?? {};
  const isValid =
    siren !== undefined &&
    Number(siren) > 0 &&
    hasLuhnChecksum(siren) &&
    (site === undefined || hasSiretChecksum(companyId)) &&
    (vatKey === undefined || isVatKeyOf(vatKey, siren));
  return isValid ? companyId : undefined;
}

/** Prefixes a result of `parseCompanyId` with its kind. */
export function formatCompanyId(companyId: string, locale: Locale): string {
  const registryLabel = companyId.length === 9 ? 'SIREN' : 'SIRET';
  return `${/^\d/.test(companyId) ? registryLabel : VAT_LABEL[locale]} ${companyId}`;
}

function hasSiretChecksum(siret: string): boolean {
  return hasLuhnChecksum(siret) || (siret.startsWith(LA_POSTE_SIREN) && sumDigits(siret) % 5 === 0);
}

/** A key that contains a letter is not checked. */
function isVatKeyOf(vatKey: string, siren: string): boolean {
  return /[A-Z]/.test(vatKey) || Number(vatKey) === (12 + 3 * (Number(siren) % 97)) % 97;
}

function hasLuhnChecksum(digits: string): boolean {
  const products = [...digits].reverse().map((digit, index) => Number(digit) * (1 + (index % 2)));
  return sumDigits(products.join('')) % 10 === 0;
}

function sumDigits(digits: string): number {
  return sumBy([...digits], Number);
}
