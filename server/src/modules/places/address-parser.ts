import {
  expandAbbreviation,
  getNameWords,
  isGenericWord,
  isStreetType,
  normalizeText,
  splitWords,
} from './place-words.js';

interface ParsedAddress {
  houseNumber: string | null;
  words: string[];
}

/** Bounds the cost of a query. The last words are kept, because they name the town. */
const MAX_WORD_COUNT = 16;

/** Parts of a postal address that the gazetteer does not contain. */
const IGNORED_PATTERNS = [
  /\b(?:appartement|appt|apt|etage)\.? ?\d{1,4}\b/g,
  /\b(?:bp|cs|tsa) ?\d+\b/g,
  /\b(?:batiment|bat|escalier|esc)\.? (?:[a-z]?\d+|[a-z])(?=[ ,]|$)/g,
  /\b\d+ ?(?:er|e|eme) etage\b/g,
  /\bcedex(?: \d{1,2}\b)?/g,
  /\barrondissement\b/g,
];

const HOUSE_NUMBER_PATTERN =
  /\b(?<digits>\d{1,4}(?:-\d{1,4})?)(?: ?(?<adverb>bis|ter|quater)|(?<letter>[a-z]| [a-ht]))?[ ,]+(?=(?<nextWord>[a-z]+))/g;
const POSTCODE_PATTERN = /\b\d{5}\b/;

/** Separates the house number from the words that name the street and the town. */
export function parseAddress(query: string): ParsedAddress {
  const text = removeIgnoredParts(
    normalizeText(query).replace(/\s+/g, ' ').replace(/\bs\//g, 'sur '),
  );
  const match = [...text.matchAll(HOUSE_NUMBER_PATTERN)].find(isHouseNumber);
  if (!match) {
    return { houseNumber: null, words: splitWords(text).slice(-MAX_WORD_COUNT) };
  }

  const textBefore = text.slice(0, match.index);
  const textAfter = text.slice(match.index + match[0].length);
  // In a complete postal address, the lines above the street name a person or a building.
  const placeText = POSTCODE_PATTERN.test(textAfter) ? textAfter : `${textBefore} ${textAfter}`;
  return {
    houseNumber: formatHouseNumber(match),
    words: splitWords(placeText).slice(-MAX_WORD_COUNT),
  };
}

function removeIgnoredParts(text: string): string {
  return IGNORED_PATTERNS.reduce(
    (result, pattern) => result.replace(pattern, ' '),
    removeCountry(text),
  ).trim();
}

/** Keeps the end of a name such as Roissy-en-France or Rue Anatole France. */
function removeCountry(text: string): string {
  const previousWord = getNameWords(text).at(-2) ?? '';
  const isEndOfName = isGenericWord(previousWord) || ['anatole', 'mendes'].includes(previousWord);
  return isEndOfName ? text : text.replace(/[ ,]+france\W*$/, '');
}

/** Any other number belongs to a name, as in Rue du 8 Mai 1945. */
function isHouseNumber(match: RegExpExecArray): boolean {
  return match.index === 0 || isStreetType(expandAbbreviation(match.groups?.nextWord ?? ''));
}

function formatHouseNumber(match: RegExpExecArray): string {
  const { digits = '', adverb, letter = '' } = match.groups ?? {};
  return adverb ? `${digits} ${adverb}` : `${digits}${letter.trim().toUpperCase()}`;
}
