import { isUnrequestedDistrict } from './districts.js';
import { createNameScorer, sumTermWeights } from './name-score.js';
import { getNameWords, isStopWord } from './place-words.js';
import type { PlaceRow } from './places.queries.js';
import type { QueryTerm } from './query-terms.js';
import { listSegmentations, type Segmentation } from './segmentations.js';
import { createTownScorer } from './town-score.js';

interface RankedPlace {
  place: PlaceRow;
  /** How well the place's names match, whatever its population. */
  textScore: number;
}

/** Terms may name a street that the gazetteer lacks. Its town then gets this share of their weight. */
const UNKNOWN_STREET_SCORE = 0.6;
const SCORE_PER_POPULATION_MAGNITUDE = 0.1;
/** Added to each population, so that a former commune, which has none, ranks like a village. */
const BASE_POPULATION = 500;
/** Lets "lomme" find Lomme before a larger town whose name it only begins or resembles. */
const WHOLE_WORDS_BONUS = 0.15;
const MIN_SHARE_OF_BEST_SCORE = 0.6;

/** Sorts `candidates` by how well they match `terms`, and drops those far behind the best. */
export function rankPlaces(candidates: PlaceRow[], terms: QueryTerm[]): RankedPlace[] {
  const segmentations = listSegmentations(terms);
  const bonusFactor = Math.min(sumTermWeights(terms), 1);
  const postcodesById = new Map(candidates.map((place) => [place.id, place.postcodes]));
  const typedPostcode = terms
    .map((term) => term.word)
    .find((word) => candidates.some((place) => place.postcodes.includes(word)));

  const scoredPlaces = candidates
    .filter(
      (place) =>
        !isUnrequestedDistrict(place, terms) && !isUnrequestedLocality(place, terms, typedPostcode),
    )
    .flatMap((place) => {
      const communePostcodes = postcodesById.get(place.communeCode) ?? [];
      const textScore = scorePlace(place, communePostcodes, segmentations);
      if (textScore <= 0) {
        return [];
      }
      const bonus =
        SCORE_PER_POPULATION_MAGNITUDE * Math.log10(place.population + BASE_POPULATION) +
        (startsWithTypedWords(place, terms) ? WHOLE_WORDS_BONUS : 0);
      return { place, textScore, score: textScore + bonusFactor * bonus };
    })
    .sort(
      (first, second) =>
        second.score - first.score || first.place.id.localeCompare(second.place.id),
    );

  const minTextScore = (scoredPlaces[0]?.textScore ?? 0) * MIN_SHARE_OF_BEST_SCORE;
  return scoredPlaces.filter(({ textScore }) => textScore >= minTextScore);
}

/** A locality is listed only by its whole name. It can span communes, so another's postcode excludes it. */
function isUnrequestedLocality(
  { localityName, postcodes }: PlaceRow,
  terms: QueryTerm[],
  typedPostcode: string | undefined,
): boolean {
  if (localityName === null) {
    return false;
  }
  const isTyped = (word: string): boolean =>
    terms.some((term) => term.word === word || (term.prefix && word.startsWith(term.prefix)));
  const isNameTyped = getNameWords(localityName).every((word) => isStopWord(word) || isTyped(word));
  return !isNameTyped || (typedPostcode !== undefined && !postcodes.includes(typedPostcode));
}

/** Whether `place` is a town whose name starts with `terms`, with no completion or correction. */
function startsWithTypedWords(place: PlaceRow, terms: QueryTerm[]): boolean {
  const isSignificant = (word: string): boolean => !isStopWord(word);
  const nameWords = getNameWords(place.localityName ?? place.townName).filter(isSignificant);
  const typedWords = terms.map((term) => term.word).filter(isSignificant);
  return place.streetName === null && typedWords.every((word, index) => word === nameWords[index]);
}

/** The town's match scales the whole score, so the right street in the wrong town scores 0. */
function scorePlace(
  place: PlaceRow,
  communePostcodes: string[],
  segmentations: Segmentation[],
): number {
  const scoreStreet =
    place.streetName === null ? null : createNameScorer(getNameWords(place.streetName));
  const scoreTown = createTownScorer(place, communePostcodes);

  const scores = segmentations.map(({ streetTerms, townTerms, likelihood }) => {
    const streetScore = scoreStreet
      ? scoreStreet(streetTerms)
      : UNKNOWN_STREET_SCORE * sumTermWeights(streetTerms);
    if (scoreStreet && streetScore <= 0) {
      return 0;
    }
    if (townTerms.length === 0) {
      return scoreStreet ? streetScore * likelihood : 0;
    }
    const townWeight = sumTermWeights(townTerms);
    return (streetScore + townWeight) * (scoreTown(townTerms) / townWeight) * likelihood;
  });
  return Math.max(...scores);
}
