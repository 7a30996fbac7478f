import { getDepartmentCode } from './departments.js';
import { hasDistricts } from './districts.js';
import type { PlaceRow } from './places.queries.js';

/** Formats `Mâcon (71000)`, `12 Rue Carnot, Mâcon (71000)` or `La Défense, Puteaux (92800)`. */
export function formatPlaceLabel(
  { streetName, localityName, townName }: PlaceRow,
  houseNumber: string | null,
  areaCode: string,
): string {
  const streetLine = streetName && houseNumber ? `${houseNumber} ${streetName}` : streetName;
  return [streetLine ?? localityName, `${townName} (${areaCode})`].filter(Boolean).join(', ');
}

/** Formats `Mâcon`, or `Valence (82)` for a name that several towns have. */
export function formatTownLabel(
  place: Pick<PlaceRow, 'townName' | 'communeCode' | 'isNameShared'>,
): string {
  return place.isNameShared ? `${place.townName} (${getDepartmentCode(place)})` : place.townName;
}

/** Returns the main postcode, or the department's code where no single postcode applies. */
export function getAreaCode(place: PlaceRow): string {
  const [mainPostcode, ...otherPostcodes] = place.postcodes;
  const isAmbiguous =
    place.id === place.communeCode ? hasDistricts(place) : otherPostcodes.length > 0;
  return isAmbiguous || !mainPostcode ? getDepartmentCode(place) : mainPostcode;
}
