import { getNameWords } from './place-words.js';
import type { PlaceRow } from './places.queries.js';
import type { QueryTerm } from './query-terms.js';

/** INSEE codes of Paris, Lyon and Marseille, where each postcode designates a district. */
export const CITIES_WITH_DISTRICTS = new Set(['75056', '69123', '13055']);

export function hasDistricts({ id }: PlaceRow): boolean {
  return CITIES_WITH_DISTRICTS.has(id);
}

/** Districts are listed only by number or postcode: the 20 of Paris would displace every other result. */
export function isUnrequestedDistrict(place: PlaceRow, terms: QueryTerm[]): boolean {
  const { id, communeCode, streetName, townName, postcodes } = place;
  const isDistrict =
    streetName === null && id !== communeCode && CITIES_WITH_DISTRICTS.has(communeCode);
  if (!isDistrict) {
    return false;
  }
  const districtNumber = Number(getNameWords(townName).at(-1));
  return !terms.some(({ word }) => Number(word) === districtNumber || postcodes.includes(word));
}
