import {
  expandAbbreviation,
  getNameWords,
  isGenericWord,
  isStreetType,
  normalizeText,
  splitWords,
} from './place-words.js';

export interface ParsedAddress {
  houseNumber: string | null;
  words: string[];
}

/** Bounds the cost of a query. The last words are kept, because they name the town. */
const MAX_WORD_COUNT = 16;

/** Parts of a postal address that the gazetteer does not contain. */
const IGNORED_PATTERNS = [
  /[^\s,]+@[^\s,]+/g,
  /\b(?:tel|telephone|portable|mobile)\b(?=\W*\d)/g,
  /(?:(?:\+|\b00)\d{2,3}[ .-]?(?:\(0\) ?)?|\b0)\d(?:[ .-]?\d{2}){4}\b/g,
  /\b(?:n ?°|no\.?|numero) ?(?=\d)/g,
  /\b(?:appartement|appt|apt|etage)\.? ?\d{1,4}\b/g,
  /\b(?:bp|cs|tsa) ?\d+\b/g,
  /\b(?:batiment|bat|escalier|esc)\.? (?:[a-z]?\d+|[a-z])(?=[ ,]|$)/g,
  /\b\d+ ?(?:er|e|eme) etage\b/g,
  /\bcedex(?: \d{1,2}\b)?/g,
  /\barrondissement\b/g,
];

const HOUSE_NUMBER_PATTERN =
  /\b(?<digits>\d{1,4}(?: ?[-/] ?\d{1,4})?)(?: ?(?<adverb>bis|ter|quater)|(?<letter>[a-z]| [a-ht]))?[ ,]+(?=(?<nextWord>[a-z]+|\d{5}\b))/g;
const SPACED_POSTCODE_PATTERN = /\b(\d{2})[ .](\d{3})\b/g;
const POSTCODE_PATTERN = /\b\d{5}\b/;

/** A number next to one of these belongs to a name: Rue du 8 Mai 45, Route Nationale 7, Lyon 2. */
const NUMBERED_NAME_WORDS = new Set(
  [
    'janvier fevrier mars avril mai juin juillet aout septembre octobre novembre decembre',
    'nationale departementale rn rd',
    'henri louis napoleon',
  ].flatMap((words) => words.split(' ')),
);
const CITY_WORDS = new Set(['paris', 'lyon', 'marseille']);

/** Separates the house number from the words that name the street and the town. */
export function parseAddress(query: string): ParsedAddress {
  const text = removeIgnoredParts(
    normalizeText(query).replace(/\s+/g, ' ').replace(/\bs\//g, 'sur '),
  ).replace(SPACED_POSTCODE_PATTERN, '$1$2');
  const numberMatches = [...text.matchAll(HOUSE_NUMBER_PATTERN)];
  const leadingMatch = numberMatches.find(precedesStreet);
  const match = leadingMatch ?? numberMatches.find(followsStreet);
  if (!match) {
    return { houseNumber: null, words: splitWords(text).slice(-MAX_WORD_COUNT) };
  }

  const textBefore = text.slice(0, match.index);
  const textAfter = text.slice(match.index + match[0].length);
  // In a complete postal address, the lines above the street name a person or a building.
  const placeText =
    leadingMatch && POSTCODE_PATTERN.test(textAfter) ? textAfter : `${textBefore} ${textAfter}`;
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

function precedesStreet(match: RegExpExecArray): boolean {
  return match.index === 0 || isStreetType(expandAbbreviation(match.groups?.nextWord ?? ''));
}

/** Belgians and the Swiss write the number after the street: "rue Carnot 12, 71000 Mâcon". */
function followsStreet(match: RegExpExecArray): boolean {
  const wordsBefore = getNameWords(match.input.slice(0, match.index));
  const [secondLastWord = '', lastWord = ''] = wordsBefore.slice(-2);
  const isDistrict = CITY_WORDS.has(lastWord) && !isGenericWord(secondLastWord);
  return (
    wordsBefore.slice(0, -1).some(isStreetType) &&
    !isGenericWord(lastWord) &&
    !isDistrict &&
    ![lastWord, match.groups?.nextWord ?? ''].some((word) => NUMBERED_NAME_WORDS.has(word))
  );
}

function formatHouseNumber(match: RegExpExecArray): string {
  const { digits = '', adverb, letter = '' } = match.groups ?? {};
  const number = digits.replaceAll(' ', '');
  return adverb ? `${number} ${adverb}` : `${number}${letter.trim().toUpperCase()}`;
}
