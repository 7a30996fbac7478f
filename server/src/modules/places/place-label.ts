import { hasDistricts } from './districts.js';
import type { PlaceRow } from './places.repository.js';

/** Formats `Mâcon (71000)` or `12 Rue Carnot, Mâcon (71000)`. */
export function formatPlaceLabel(place: PlaceRow, houseNumber: string | null): string {
  const townLabel = `${place.townName} (${getAreaCode(place)})`;
  if (place.streetName === null) {
    return townLabel;
  }
  const streetLine = houseNumber === null ? place.streetName : `${houseNumber} ${place.streetName}`;
  return `${streetLine}, ${townLabel}`;
}

/** Returns the main postcode, or the department number where no single postcode applies. */
function getAreaCode(place: PlaceRow): string {
  const [mainPostcode = '', ...otherPostcodes] = place.postcodes;
  const isAmbiguous = place.streetName === null ? hasDistricts(place) : otherPostcodes.length > 0;
  return isAmbiguous ? mainPostcode.slice(0, 2) : mainPostcode;
}
