import { sumBy } from '../../common/arrays.js';
import { isGenericWord, isNumber, isStopWord } from './place-words.js';
import type { QueryTerm } from './query-terms.js';

/** What a term scores, as a share of its weight. */
const TERM_SCORES = { exact: 1, prefix: 0.65, corrected: 0.65, unmatched: -0.5 };
/** Added to a prefix's score in proportion to how much of the word it covers. */
const PREFIX_COVERAGE_BONUS = 0.25;
const WORD_WEIGHTS = { stopWord: 0.1, generic: 0.3, specific: 1 };
/** The share of its score that a name would lose if none of its words were typed. */
const INCOMPLETE_NAME_PENALTY = 0.25;

/** Pairs each term with its best match among `nameWords`. A perfect match scores `sumTermWeights(terms)`. */
export function scoreName(terms: QueryTerm[], nameWords: string[]): number {
  const untypedWords = [...nameWords];
  let score = 0;
  for (const term of terms) {
    const wordScores = untypedWords.map((word) => scoreWord(term, word));
    const bestScore = Math.max(TERM_SCORES.unmatched, ...wordScores);
    if (bestScore > 0) {
      untypedWords.splice(wordScores.indexOf(bestScore), 1);
    }
    score += bestScore * getWeight(term.word);
  }
  // Numbers are commonly left out: "Paris" for Paris 17e, "8 Mai" for 8 Mai 1945.
  const untypedWeight = sumWeights(untypedWords.filter((word) => !isNumber(word)));
  return score * (1 - (INCOMPLETE_NAME_PENALTY * untypedWeight) / sumWeights(nameWords));
}

export function sumTermWeights(terms: QueryTerm[]): number {
  return sumWeights(terms.map((term) => term.word));
}

function scoreWord(term: QueryTerm, word: string): number {
  if (word === term.word) {
    return TERM_SCORES.exact;
  }
  if (term.prefix !== null && word.startsWith(term.prefix) && !isNumber(word)) {
    return TERM_SCORES.prefix + (PREFIX_COVERAGE_BONUS * term.prefix.length) / word.length;
  }
  return term.corrections.includes(word) ? TERM_SCORES.corrected : TERM_SCORES.unmatched;
}

function getWeight(word: string): number {
  if (isStopWord(word)) {
    return WORD_WEIGHTS.stopWord;
  }
  const isShortNumber = isNumber(word) && word.length <= 3;
  return isGenericWord(word) || isShortNumber ? WORD_WEIGHTS.generic : WORD_WEIGHTS.specific;
}

function sumWeights(words: string[]): number {
  return sumBy(words, getWeight);
}
