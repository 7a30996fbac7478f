import unhomoglyph from 'unhomoglyph';

const STAFF_WORD_PATTERN =
  /support|assistance|service|client|customer|helpdesk|admin(istrat[a-z]+)?|moderat[a-z]+|equipe|team|staff|officiel|official|securit[ey]|paiement|payment/g;
/** The whole word, even spaced out. The surname Ohayon does not match. */
const BRAND_PATTERN = /\bh ?a ?y ?o ?n(app|fr|france|pay|pro)?\b/;

/** Whether `displayName` could be taken for Hayon or its staff. */
export function isReservedName(displayName: string): boolean {
  const name = toLatinWords(displayName);
  const remainder = name.replace(STAFF_WORD_PATTERN, ' ');
  const hasOnlyStaffWords = remainder !== name && !/[a-z]{2}/.test(remainder);
  return hasOnlyStaffWords || BRAND_PATTERN.test(remainder);
}

/** Reads look-alike characters as the letters that they imitate: a Cyrillic "а", 4 for A, 0 for O. */
function toLatinWords(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\p{Mark}\p{Format}]/gu, '')
    .replace(/[4@]/g, 'a')
    .replace(/[^a-z]/giu, (character) => unhomoglyph(character))
    .toLowerCase()
    .replace(/[^a-z]+/g, ' ');
}
