import { DEFAULT_RADIUS_KM, type SearchArea } from '@/domain/search';

/** The radius that the user chose for `area`, or else the default. */
export function getRadiusKm(area: SearchArea): number {
  return area.kind === 'nearMe' || area.kind === 'town' ? area.radiusKm : DEFAULT_RADIUS_KM;
}
