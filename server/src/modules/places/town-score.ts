import { getDepartmentCode, getDepartmentWords } from './departments.js';
import { hasDistricts } from './districts.js';
import { createNameScorer, sumTermWeights } from './name-score.js';
import { getNameWords, isGenericWord } from './place-words.js';
import type { PlaceRow } from './places.queries.js';
import type { QueryTerm } from './query-terms.js';

const NUMBER_SCORES = {
  exactPostcode: 1,
  /** An unfinished postcode, or another one of the same commune. */
  partialPostcode: 0.85,
  correctedPostcode: 0.65,
  /** Resorts add their altitude to their name: Isola 2000, Courchevel 1850. */
  altitude: 0.3,
  /** A CEDEX code or a neighbour's postcode. */
  sameDepartment: 0.3,
};
const WRONG_DEPARTMENT_PENALTY = 0.5;
const DEPARTMENT_NAME_SCORE = 0.95;

/** Returns a function that scores terms as the town of `place`, up to `sumTermWeights(terms)`. */
export function createTownScorer(
  place: PlaceRow,
  communePostcodes: string[],
): (terms: QueryTerm[]) => number {
  const townWords = getNameWords(place.townName);
  const localityWords = place.localityName ? getNameWords(place.localityName) : [];
  const fullNameWords = [...localityWords, ...townWords];
  const spellings = place.localityName ? [localityWords, fullNameWords] : [townWords];
  const nameScorers = spellings.map(createNameScorer);
  const departmentSpellings = [getDepartmentWords(place), [getDepartmentCode(place).toLowerCase()]];
  const isAreaNumber = ({ word }: QueryTerm): boolean =>
    /^\d{2,6}$/.test(word) && !fullNameWords.includes(String(Number(word)));

  function scoreTownName(terms: QueryTerm[]): number {
    return Math.max(...nameScorers.map((scoreName) => scoreName(terms)));
  }

  /** Also reads `terms` as a name followed by its department, as in "vienne isère". */
  function scoreNameAndDepartment(terms: QueryTerm[]): number {
    let bestScore = scoreTownName(terms);
    for (const words of departmentSpellings) {
      if (!words.every((word, index) => word === terms.at(index - words.length)?.word)) {
        continue;
      }
      const nameTerms = terms.slice(0, -words.length);
      if (nameTerms.some((term) => !isGenericWord(term.word))) {
        const departmentScore = DEPARTMENT_NAME_SCORE * sumTermWeights(terms.slice(-words.length));
        bestScore = Math.max(bestScore, scoreTownName(nameTerms) + departmentScore);
      }
    }
    return bestScore;
  }

  return (terms) => {
    const nameScore = scoreNameAndDepartment(terms.filter((term) => !isAreaNumber(term)));
    return terms.filter(isAreaNumber).reduce((total, term) => {
      const isAltitude = nameScore > 0 && /^[12]\d\d0$/.test(term.word);
      const score =
        scorePostcode(term, place, communePostcodes) || (isAltitude ? NUMBER_SCORES.altitude : 0);
      return total + (score > 0 ? score * sumTermWeights([term]) : -WRONG_DEPARTMENT_PENALTY);
    }, nameScore);
  };
}

function scorePostcode(
  { word: digits, corrections }: QueryTerm,
  place: PlaceRow,
  communePostcodes: string[],
): number {
  const hasPrefix = (prefix: string): boolean =>
    place.postcodes.some((postcode) => postcode.startsWith(prefix));
  if (place.postcodes.includes(digits) && !hasDistricts(place)) {
    return NUMBER_SCORES.exactPostcode;
  }
  if (hasPrefix(digits) || communePostcodes.includes(digits)) {
    return NUMBER_SCORES.partialPostcode;
  }
  if (corrections.some((correction) => place.postcodes.includes(correction))) {
    return NUMBER_SCORES.correctedPostcode;
  }
  return hasPrefix(digits.slice(0, 2)) ? NUMBER_SCORES.sameDepartment : 0;
}
