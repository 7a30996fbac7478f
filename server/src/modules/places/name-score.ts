import { sumBy } from '../../common/arrays.js';
import { getWordWeight, isNumber } from './place-words.js';
import type { QueryTerm } from './query-terms.js';

/** What a term scores, as a share of its weight. */
const TERM_SCORES = { exact: 1, prefix: 0.65, corrected: 0.65, unmatched: -0.5 };
/** Added to a prefix's score in proportion to how much of the word it covers. */
const PREFIX_COVERAGE_BONUS = 0.25;
/** The share of its score that a name would lose if none of its words were typed. */
const INCOMPLETE_NAME_PENALTY = 0.25;

/** Pairs each term with its best match in a name. A perfect match scores `sumTermWeights(terms)`. */
type NameScorer = (terms: QueryTerm[]) => number;

export function createNameScorer(nameWords: string[]): NameScorer {
  const nameWeight = sumBy(nameWords, getWordWeight);
  // Numbers are commonly left out: "Paris" for Paris 17e, "8 Mai" for 8 Mai 1945.
  const omissionWeights = nameWords.map((word) => (isNumber(word) ? 0 : getWordWeight(word)));
  return (terms) => {
    const isTyped = nameWords.map(() => false);
    let score = 0;
    for (const term of terms) {
      let bestScore = TERM_SCORES.unmatched;
      let bestIndex = 0;
      nameWords.forEach((word, index) => {
        const wordScore = isTyped[index] ? TERM_SCORES.unmatched : scoreWord(term, word);
        if (wordScore > bestScore) {
          bestScore = wordScore;
          bestIndex = index;
        }
      });
      isTyped[bestIndex] ||= bestScore > 0;
      score += bestScore * term.weight;
    }
    const untypedWeight = omissionWeights.reduce(
      (total, weight, index) => (isTyped[index] ? total : total + weight),
      0,
    );
    return score * (1 - (INCOMPLETE_NAME_PENALTY * untypedWeight) / nameWeight);
  };
}

export function sumTermWeights(terms: QueryTerm[]): number {
  return sumBy(terms, (term) => term.weight);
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
