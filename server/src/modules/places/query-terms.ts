import {
  expandAbbreviation,
  getWordWeight,
  isGenericWord,
  isNumber,
  isStreetType,
} from './place-words.js';

/** One word of a query, with the gazetteer words that it may stand for. */
export interface QueryTerm {
  /** The typed word, expanded if it is an abbreviation. */
  word: string;
  /** The typed word where it may be unfinished: last in the query, or before a street type. */
  prefix: string | null;
  corrections: string[];
  weight: number;
}

/** One word of a query, with the spellings that its user may have meant. */
interface TypedWord {
  word: string;
  variants: string[];
  splits: string[][];
}

const LETTERS = 'abcdefghijklmnopqrstuvwxyz';
const DIGITS = '0123456789';
const MIN_CORRECTED_LENGTH = 3;
const MAX_CORRECTED_LENGTH = 30;
const PARTICLES = ['d', 'de', 'du', 'l', 'la', 'le'];
/** Spellings of one sound, which a name written by ear confuses: "bordo", "ponyatowsky". */
const HOMOPHONE_GROUPS = [
  ['o', 'au', 'eau', 'aux', 'eaux', 'ault'],
  ['e', 'ai', 'ay', 'ei'],
  ['c', 'k', 'qu'],
  ['f', 'ph'],
  ['i', 'y'],
  ['v', 'w'],
];

export function createTypedWord(word: string, previousWord = ''): TypedWord {
  return { word, variants: listVariants(word, previousWord), splits: listSplits(word) };
}

/** Lists the spellings that `buildQueryTerms` needs looked up in the dictionary, some of them twice. */
export function listCandidateSpellings(typedWords: TypedWord[]): string[] {
  const spellings: string[] = [];
  for (const { word, variants, splits } of typedWords) {
    spellings.push(expandAbbreviation(word), ...variants, ...splits.flat());
  }
  return spellings;
}

/** `knownWords` holds the candidate spellings that occur in the gazetteer. */
export function buildQueryTerms(
  typedWords: TypedWord[],
  knownWords: ReadonlySet<string>,
): QueryTerm[] {
  const isKnown = (spelling: string): boolean => knownWords.has(spelling);

  const correctedWords = typedWords.flatMap(({ word, variants, splits }) => {
    const corrections = [...new Set(variants.filter(isKnown))];
    const knownSplits = isKnown(expandAbbreviation(word))
      ? []
      : splits.filter((parts) => parts.every(isKnown));
    // Many misspellings also split into two known words, so a correction usually takes priority.
    const split =
      knownSplits.find((parts) => parts.some(isStreetType)) ??
      (corrections.length === 0 ? knownSplits[0] : undefined);
    return split?.map((part) => ({ word: part, corrections: [] })) ?? [{ word, corrections }];
  });

  return correctedWords.map(({ word, corrections }, index) => ({
    word: expandAbbreviation(word),
    prefix: allowsPrefixMatch(correctedWords[index + 1]?.word) ? word : null,
    corrections,
    weight: getWordWeight(expandAbbreviation(word)),
  }));
}

/** Whether `term` is specific enough to select candidates from an index. */
export function isSelectiveTerm({ word }: QueryTerm): boolean {
  return word.length >= MIN_CORRECTED_LENGTH && !isGenericWord(word);
}

function allowsPrefixMatch(nextWord: string | undefined): boolean {
  return nextWord === undefined || isStreetType(expandAbbreviation(nextWord));
}

/** A district may be typed as "Lyon 02", and a postcode with one digit too few or too many. */
function listNumberVariants(word: string): string[] {
  if (/^0\d$/.test(word)) {
    return [word.slice(1)];
  }
  return /^(\d{4}|\d{6})$/.test(word)
    ? listSingleEdits(word).filter((edit) => edit.length === 5)
    : [];
}

function listVariants(word: string, previousWord: string): string[] {
  if (/\d/.test(word)) {
    return listNumberVariants(word);
  }
  if (isGenericWord(expandAbbreviation(word)) || word.length > MAX_CORRECTED_LENGTH) {
    return [];
  }
  if (word.length < MIN_CORRECTED_LENGTH) {
    return listSingleEdits(word).filter(isGenericWord);
  }

  // Names are spelled both ways: La Fayette and Lafayette, Du Guesclin and Duguesclin.
  const withoutParticle = PARTICLES.filter((particle) => word.startsWith(particle))
    .map((particle) => word.slice(particle.length))
    .filter((remainder) => remainder.length >= MIN_CORRECTED_LENGTH);
  return [
    ...listSingleEdits(word),
    ...listHomophones(word),
    ...withoutParticle,
    previousWord + word,
  ].filter((variant) => variant !== word);
}

/** Lists the strings one insertion, deletion, substitution or transposition away from `word`. */
function listSingleEdits(word: string): string[] {
  const characters = isNumber(word) ? DIGITS : LETTERS;
  const edits: string[] = [];
  for (let index = 0; index <= word.length; index += 1) {
    const head = word.slice(0, index);
    const tail = word.slice(index);
    edits.push(head + tail.slice(1), head + tail.charAt(1) + tail.charAt(0) + tail.slice(2));
    for (const character of characters) {
      edits.push(head + character + tail, head + character + tail.slice(1));
    }
  }
  return edits;
}

function listHomophones(word: string): string[] {
  return HOMOPHONE_GROUPS.flatMap((group) =>
    group
      .filter((spelling) => word.includes(spelling))
      .flatMap((spelling) =>
        group.flatMap((replacement) => [
          word.replaceAll(spelling, replacement),
          word.endsWith(spelling) ? word.slice(0, -spelling.length) + replacement : word,
        ]),
      ),
  );
}

/** Lists the ways to read `word` as two words typed without their space. */
function listSplits(word: string): string[][] {
  if (isNumber(word) || word.length > MAX_CORRECTED_LENGTH) {
    return [];
  }
  return Array.from({ length: word.length - 1 }, (_, index) => [
    word.slice(0, index + 1),
    word.slice(index + 1),
  ]);
}
