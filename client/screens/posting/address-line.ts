import type { Place } from '@api/types.gen';

const POSTCODE = /\b\d{5}\b/g;

/**
 * Proposes the "number and street" line for a chosen place. When the gazetteer lacks the street
 * and the user chose its town, the line is `searchText` without the town and the postcode.
 */
export function suggestAddressLine(
  { houseNumber, streetName, townName }: Pick<Place, 'houseNumber' | 'streetName' | 'townName'>,
  searchText: string,
): string {
  if (streetName) {
    return houseNumber ? `${houseNumber} ${streetName}` : streetName;
  }
  if (!houseNumber) {
    return '';
  }
  const words = searchText
    .replace(POSTCODE, '')
    .split(/[\s,]+/)
    .filter(Boolean);
  const townIndex = words.findIndex((_, index) =>
    normalizeName(townName).startsWith(normalizeName(words.slice(index).join(' '))),
  );
  return (townIndex === -1 ? words : words.slice(0, townIndex)).join(' ');
}

/** Maps "St Étienne" and "Saint-Étienne" to the same text. */
function normalizeName(name: string): string {
  return name
    .toLowerCase()
    .replace(/\bst(e?)\b/g, 'saint$1')
    .normalize('NFD')
    .replace(/[^a-z\d]/g, '');
}
