import { hasDistricts, isUnrequestedDistrict } from './districts.js';
import { scoreName, sumTermWeights } from './name-score.js';
import { getNameWords, isNumber, isStreetType } from './place-words.js';
import type { PlaceRow } from './places.repository.js';
import type { QueryTerm } from './query-terms.js';

/** One way to read a query: which terms name the street and which the town. */
interface Segmentation {
  streetTerms: QueryTerm[];
  townTerms: QueryTerm[];
  likelihood: number;
}

const POSTCODE_SCORES = {
  exact: 1,
  /** An unfinished postcode, or another one of the same commune. */
  partial: 0.85,
  corrected: 0.65,
  /** A CEDEX code or a neighbour's postcode. */
  sameDepartment: 0.3,
};
const WRONG_DEPARTMENT_PENALTY = 0.5;
/** Terms may name a street that the gazetteer lacks. Its town then gets this share of their weight. */
const UNKNOWN_STREET_SCORE = 0.6;
/** A bare "valenciennes" means the town rather than Rue de Valenciennes in Paris. */
const BARE_STREET_NAME_LIKELIHOOD = 0.55;
const TOWN_FIRST_LIKELIHOOD = 0.85;
const SCORE_PER_POPULATION_MAGNITUDE = 0.1;
const MIN_SHARE_OF_BEST_SCORE = 0.6;

/** Sorts `candidates` by how well they match `terms`, and drops those far behind the best. */
export function rankPlaces(candidates: PlaceRow[], terms: QueryTerm[]): PlaceRow[] {
  const segmentations = listSegmentations(terms);
  const populationFactor = SCORE_PER_POPULATION_MAGNITUDE * Math.min(sumTermWeights(terms), 1);
  const postcodesById = new Map(candidates.map((place) => [place.id, place.postcodes]));

  const scoredPlaces = candidates
    .filter((place) => !isUnrequestedDistrict(place, terms))
    .flatMap((place) => {
      const textScore = scorePlace(
        place,
        postcodesById.get(place.communeCode) ?? [],
        segmentations,
      );
      const populationScore = populationFactor * Math.log10(place.population + 1);
      return textScore > 0 ? { place, textScore, score: textScore + populationScore } : [];
    })
    .sort(
      (first, second) =>
        second.score - first.score || first.place.id.localeCompare(second.place.id),
    );

  const minTextScore = (scoredPlaces[0]?.textScore ?? 0) * MIN_SHARE_OF_BEST_SCORE;
  return scoredPlaces
    .filter(({ textScore }) => textScore >= minTextScore)
    .map(({ place }) => place);
}

function listSegmentations(terms: QueryTerm[]): Segmentation[] {
  const hasStreetType = terms.some((term) => isStreetType(term.word));
  const segmentations: Segmentation[] = [
    {
      streetTerms: terms,
      townTerms: [],
      likelihood: hasStreetType ? 1 : BARE_STREET_NAME_LIKELIHOOD,
    },
    { streetTerms: [], townTerms: terms, likelihood: 1 },
  ];
  for (let index = 1; index < terms.length; index += 1) {
    const head = terms.slice(0, index);
    const tail = terms.slice(index);
    const startsWithStreetType = isStreetType(tail[0]?.word ?? '');
    segmentations.push(
      { streetTerms: head, townTerms: tail, likelihood: 1 },
      {
        streetTerms: tail,
        townTerms: head,
        likelihood: startsWithStreetType ? 1 : TOWN_FIRST_LIKELIHOOD,
      },
    );
  }
  // Numbers alone are a postcode, a department or a district, never a street.
  return segmentations.filter(
    ({ streetTerms }) =>
      streetTerms.length === 0 || streetTerms.some((term) => !isNumber(term.word)),
  );
}

/** The town's match scales the whole score: the right street in the wrong town is worth nothing. */
function scorePlace(
  place: PlaceRow,
  communePostcodes: string[],
  segmentations: Segmentation[],
): number {
  const streetWords = place.streetName === null ? null : getNameWords(place.streetName);
  const townWords = getNameWords(place.townName);
  const isPostcodeTerm = ({ word }: QueryTerm): boolean =>
    /^\d{2,6}$/.test(word) && !townWords.includes(String(Number(word)));

  const scores = segmentations.map(({ streetTerms, townTerms, likelihood }) => {
    const streetScore = streetWords
      ? scoreName(streetTerms, streetWords)
      : UNKNOWN_STREET_SCORE * sumTermWeights(streetTerms);
    if (streetWords && streetScore <= 0) {
      return 0;
    }
    if (townTerms.length === 0) {
      return streetWords ? streetScore * likelihood : 0;
    }

    let townScore = scoreName(
      townTerms.filter((term) => !isPostcodeTerm(term)),
      townWords,
    );
    for (const term of townTerms.filter(isPostcodeTerm)) {
      const postcodeScore = scorePostcode(term, place, communePostcodes);
      townScore +=
        postcodeScore > 0 ? postcodeScore * sumTermWeights([term]) : -WRONG_DEPARTMENT_PENALTY;
    }
    const townWeight = sumTermWeights(townTerms);
    return (streetScore + townWeight) * (townScore / townWeight) * likelihood;
  });
  return Math.max(...scores);
}

function scorePostcode(
  { word: digits, corrections }: QueryTerm,
  place: PlaceRow,
  communePostcodes: string[],
): number {
  const hasPrefix = (prefix: string): boolean =>
    place.postcodes.some((postcode) => postcode.startsWith(prefix));
  if (place.postcodes.includes(digits) && !hasDistricts(place)) {
    return POSTCODE_SCORES.exact;
  }
  if (hasPrefix(digits) || communePostcodes.includes(digits)) {
    return POSTCODE_SCORES.partial;
  }
  if (corrections.some((correction) => place.postcodes.includes(correction))) {
    return POSTCODE_SCORES.corrected;
  }
  return hasPrefix(digits.slice(0, 2)) ? POSTCODE_SCORES.sameDepartment : 0;
}
