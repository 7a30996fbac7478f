import type { Place } from '@api/types.gen';

type ChosenPlace = Pick<Place, 'houseNumber' | 'streetName' | 'localityName' | 'townName'>;

const PHONE_PATTERN = /(?:\+\d{2,3} ?|\b0)\d(?:[\s.-]?\d{2}){4}\b/g;
/** A comma, a line break or a postcode ends a part of an address. */
const SEPARATOR_PATTERN = /[,;\n]|\b\d{2} ?\d{3}\b/;
const DETACHED_NUMBER_PATTERN = /(^|[,\n]\s*)(\d{1,4}(?: ?(?:bis|ter|[a-z]))?)\s*,/i;
const STREET_WORD_PATTERN =
  /(^|\s)(rue|route|rte|avenue|av|boulevard|bd|chemin|impasse|all[ée]e|place|quai|cours|square|lotissement|r[ée]sidence|lieu[- ]?dit|ld|hameau|ferme|domaine|quartier|zone|za|zi|zac)\.?\s/i;

/**
 * Proposes the "number and street" line for a chosen place. When the gazetteer lacks the street or
 * hamlet and the user chose its town, the line is the part of `searchText` that names it.
 */
export function suggestAddressLine(place: ChosenPlace, searchText: string): string {
  const { houseNumber, streetName } = place;
  if (streetName) {
    return houseNumber ? `${houseNumber} ${streetName}` : streetName;
  }
  const parts = searchText
    .replace(PHONE_PATTERN, '')
    .replace(DETACHED_NUMBER_PATTERN, '$1$2 ')
    .split(SEPARATOR_PATTERN)
    .map((part) => part.replace(/\s+/g, ' ').trim())
    .filter(Boolean);
  const townIndex = parts.findIndex((part) => isTownName(part, place));
  const streetPart =
    parts.find((part) => STREET_WORD_PATTERN.test(part) && /\d/.test(part)) ??
    parts.find((part) => STREET_WORD_PATTERN.test(part) || (houseNumber && /^\d/.test(part)));

  if (townIndex === -1) {
    return removeTownName(streetPart ?? '', place);
  }
  return streetPart && streetPart !== parts[townIndex] ? streetPart : (parts[townIndex - 1] ?? '');
}

function removeTownName(text: string, place: ChosenPlace): string {
  const words = text.split(' ');
  const townIndex = words.findIndex((_, index) => isTownName(words.slice(index).join(' '), place));
  return townIndex === -1 ? text : words.slice(0, townIndex).join(' ');
}

/** Also accepts an unfinished name. */
function isTownName(text: string, { townName, localityName }: ChosenPlace): boolean {
  const typedName = normalizeName(text);
  return [townName, localityName ?? ''].some((name) => normalizeName(name).startsWith(typedName));
}

/** Maps "St Étienne" and "Saint-Étienne" to the same text. */
function normalizeName(name: string): string {
  return name
    .toLowerCase()
    .replace(/\bst(e?)\b/g, 'saint$1')
    .normalize('NFD')
    .replace(/[^a-z\d]/g, '');
}
