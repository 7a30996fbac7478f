export type ParsedNumber =
  | { value: number; error?: never }
  | { value?: never; error: 'not_a_number' | 'ambiguous_number' | 'too_precise' };

const UNIT = /^€|(€|eur|euros?|kg|cm|km|m3)$/i;
/** Zero-width and direction marks, which pasted text often holds. */
const INVISIBLE = /\p{Format}/gu;
/** French price tags put the currency where the decimal comma goes: `12€50`. */
const CURRENCY_AS_SEPARATOR = /(\d)\s?(?:€|e|eur|euros?)\s?(\d{2})$/i;
/** `1,200` is 1200 in English and 1.2 in French. */
const AMBIGUOUS = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Each pattern captures the integer part, with its group separators, and the decimals. */
const NOTATIONS = [
  /^(\d*)(?:[.,](\d*))?$/,
  /^(\d{1,3}(?:\s\d{3})+)(?:[.,](\d*))?$/,
  /^(\d{1,3}(?:,\d{3})+)(?:\.(\d*))?$/,
  /^(\d{1,3}(?:\.\d{3})+)(?:,(\d*))?$/,
];

/** Reads a non-negative number as people type it, in French or English notation. */
export function parseNumber(typedText: string): ParsedNumber {
  const text = normalizeText(typedText).replace(UNIT, '').trim();
  if (AMBIGUOUS.test(text)) {
    return { error: 'ambiguous_number' };
  }
  const [, integerPart = '', decimals = ''] =
    NOTATIONS.map((notation) => notation.exec(text)).find(Boolean) ?? [];
  if (integerPart === '' && decimals === '') {
    return { error: 'not_a_number' };
  }
  return { value: Number(`0${integerPart.replace(/\D/g, '')}.${decimals}`) };
}

/** Reads an amount in euros and returns it in cents. */
export function parseCents(typedText: string): ParsedNumber {
  const euros = parseNumber(normalizeText(typedText).replace(CURRENCY_AS_SEPARATOR, '$1,$2'));
  if (euros.error) {
    return euros;
  }
  const cents = Math.round(euros.value * 100);
  return cents / 100 === euros.value ? { value: cents } : { error: 'too_precise' };
}

function normalizeText(text: string): string {
  return text.normalize('NFKC').replace(INVISIBLE, '').trim();
}
