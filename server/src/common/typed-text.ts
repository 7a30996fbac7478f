const INVISIBLE_PATTERN = /(?![\t\n])[\p{Default_Ignorable_Code_Point}\p{Control}]/gu;
const VISIBLE_PATTERN = /[^\s\p{Default_Ignorable_Code_Point}\p{Mark}]/u;
/** Joiners, variation selectors and tags: they shape an emoji or a word of some scripts. */
const SHAPING_PATTERN = /\p{Join_Control}|\p{Variation_Selector}|[\u{E0020}-\u{E007F}]/u;
const BRAILLE_BLANK = '\u2800';

/**
 * Normalizes text that people read, and returns '' if none of it is visible. It also removes NUL
 * and lone surrogates, which PostgreSQL cannot store, and the controls that reverse a line.
 */
export function normalizeProse(typedText: string): string {
  const text = typedText
    .toWellFormed()
    .replaceAll(BRAILLE_BLANK, ' ')
    .replace(INVISIBLE_PATTERN, (character) => (SHAPING_PATTERN.test(character) ? character : ''))
    .normalize('NFC')
    .trim();
  return VISIBLE_PATTERN.test(text) ? text : '';
}

/** Normalizes text that a machine reads: a phone number, an e-mail address or a code. */
export function normalizeIdentifier(typedText: string): string {
  return typedText
    .replace(INVISIBLE_PATTERN, '')
    .replace(/[‘’ʼ´]/g, "'")
    .normalize('NFKC')
    .replace(/\p{Dash}/gu, '-')
    .replace(/\s+/g, ' ')
    .trim();
}
