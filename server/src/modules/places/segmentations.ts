import { isGenericWord, isNumber, isPostcode, isStopWord, isStreetType } from './place-words.js';
import type { QueryTerm } from './query-terms.js';

/** One way to read a query: which terms name the street and which the town. */
export interface Segmentation {
  streetTerms: QueryTerm[];
  townTerms: QueryTerm[];
  likelihood: number;
}

const LIKELIHOODS = {
  townFirst: 0.85,
  /** The postcode names the town, and the words after it a locality that the gazetteer lacks. */
  postcodeOnly: 0.8,
  /** The postcode is mistyped, and the whole name after it is the town's. */
  wrongPostcode: 0.85,
  /** In "place Vendôme", Vendôme belongs to the street. */
  unnamedStreet: 0.75,
  /** "06160 Juan-les-Pins" is not the street "06160 Juan" in Les Pins. */
  postcodeInStreet: 0.6,
  /** A bare "valenciennes" means the town rather than Rue de Valenciennes in Paris. */
  bareStreetName: 0.55,
};

export function listSegmentations(terms: QueryTerm[]): Segmentation[] {
  const segmentations: Segmentation[] = [
    { streetTerms: terms, townTerms: [], likelihood: 1 },
    { streetTerms: [], townTerms: terms, likelihood: 1 },
  ];
  for (let index = 1; index < terms.length; index += 1) {
    const head = terms.slice(0, index);
    const tail = terms.slice(index);
    const firstTailWord = tail[0]?.word ?? '';
    segmentations.push(
      { streetTerms: head, townTerms: tail, likelihood: 1 },
      {
        streetTerms: tail,
        townTerms: head,
        likelihood: isStreetType(firstTailWord) ? 1 : LIKELIHOODS.townFirst,
      },
    );
    if (isPostcode(firstTailWord)) {
      segmentations.push({
        streetTerms: terms.toSpliced(index, 1),
        townTerms: tail.slice(0, 1),
        likelihood: LIKELIHOODS.postcodeOnly,
      });
    }
  }
  return segmentations
    .map((segmentation) => ({
      ...segmentation,
      likelihood: segmentation.likelihood * getStreetLikelihood(segmentation),
    }))
    .filter(({ likelihood }) => likelihood > 0);
}

function getStreetLikelihood({ streetTerms, townTerms }: Segmentation): number {
  const words = streetTerms.map((term) => term.word);
  if (words.length === 0) {
    return 1;
  }
  // Numbers alone are a postcode, a department or a district, and "la" starts a town's name.
  if (words.every((word) => isNumber(word) || isStopWord(word))) {
    return 0;
  }
  const hasStreetType = words.some(isStreetType);
  const hasTown = townTerms.some(({ word }) => isPostcode(word) || !isNumber(word));
  if (!hasStreetType && !hasTown) {
    return LIKELIHOODS.bareStreetName;
  }
  if (words.some(isPostcode)) {
    return isPostcode(words.at(-1) ?? '')
      ? LIKELIHOODS.wrongPostcode
      : LIKELIHOODS.postcodeInStreet;
  }
  return hasStreetType && words.every(isGenericWord) ? LIKELIHOODS.unnamedStreet : 1;
}
