import { groupBy, sumBy } from '../../../common/arrays.js';
import {
  type Coordinates,
  measureDistanceKm,
  projectCoordinates,
} from '../../../common/coordinates.js';
import type { EtalabCommune } from './bundled-sources.js';
import { groupByKeys } from './group-by-keys.js';
import type { LocalityIndex } from './locality-index.js';
import supplementaryPositions from './supplementary-positions.json' with { type: 'json' };

export interface TownPosition extends Coordinates {
  isApproximate: boolean;
}

/** GeoNames gives a few communes the position of a distant hamlet of the same name. */
const MAX_NEIGHBOR_DISTANCE_KM = 20;

const SUPPLEMENTARY_POSITIONS = new Map(
  supplementaryPositions.map(({ code, lat, lon }) => [
    code,
    { latitude: lat, longitude: lon, isApproximate: true },
  ]),
);

/**
 * Returns the position of each commune by INSEE code. One that no source locates is positioned at
 * the mean of the communes that share its postcode, else its intercommunality, else its department.
 */
export function locateCommunes(
  communes: EtalabCommune[],
  intercommunalities: string[][],
  localities: LocalityIndex,
): Map<string, TownPosition | undefined> {
  const byPostcode = groupByKeys(communes, (commune) => commune.codesPostaux ?? []);
  const byDepartment = groupBy(communes, (commune) => commune.departement);
  const intercommunalitiesByMember = groupByKeys(intercommunalities, (memberCodes) => memberCodes);

  const listCodes = (group: EtalabCommune[] = []): string[] => group.map((commune) => commune.code);
  const listPostcodeMembers = ({ codesPostaux = [] }: EtalabCommune): string[] =>
    codesPostaux.flatMap((postcode) => listCodes(byPostcode.get(postcode)));
  const listIntercommunalityMembers = ({ code }: EtalabCommune): string[] =>
    intercommunalitiesByMember.get(code)?.[0] ?? [];
  const mapCommunes = <Value>(getValue: (commune: EtalabCommune) => Value): Map<string, Value> =>
    new Map(communes.map((commune) => [commune.code, getValue(commune)]));

  const candidatesByCode = mapCommunes((commune) => localities.listCandidates(commune));
  /** Returns none for a commune with a postcode of its own: an island is far from every other. */
  function listNeighbors(commune: EtalabCommune): Coordinates[] {
    const locateOthers = (codes: string[]): Coordinates[] =>
      codes
        .map((code) => (code === commune.code ? undefined : candidatesByCode.get(code)?.[0]))
        .filter((position) => position !== undefined);
    const postcodeNeighbors = locateOthers(listPostcodeMembers(commune));
    return postcodeNeighbors.length === 0
      ? []
      : [...postcodeNeighbors, ...locateOthers(listIntercommunalityMembers(commune))];
  }

  const knownPositions = mapCommunes((commune) => {
    const candidates = candidatesByCode.get(commune.code) ?? [];
    const position =
      candidates.length > 0 ? findPlausiblePosition(candidates, listNeighbors(commune)) : undefined;
    return position ?? SUPPLEMENTARY_POSITIONS.get(commune.code);
  });

  const estimatePosition = (codes: string[]): TownPosition | undefined =>
    averagePositions(codes.flatMap((code) => knownPositions.get(code) ?? []));
  return mapCommunes(
    (commune) =>
      knownPositions.get(commune.code) ??
      estimatePosition(listPostcodeMembers(commune)) ??
      estimatePosition(listIntercommunalityMembers(commune)) ??
      estimatePosition(listCodes(byDepartment.get(commune.departement))),
  );
}

/** Returns the first of `candidates` that is near one of `neighbors`, or the first if there are none. */
export function findPlausiblePosition(
  candidates: Coordinates[],
  neighbors: Coordinates[],
): TownPosition | undefined {
  const match = candidates.find(
    (candidate) =>
      neighbors.length === 0 ||
      neighbors.some(
        (neighbor) => measureSeparationKm(candidate, neighbor) <= MAX_NEIGHBOR_DISTANCE_KM,
      ),
  );
  return match && { latitude: match.latitude, longitude: match.longitude, isApproximate: false };
}

export function measureSeparationKm(first: Coordinates, second: Coordinates): number {
  return measureDistanceKm(projectCoordinates(first), projectCoordinates(second));
}

function averagePositions(positions: TownPosition[]): TownPosition | undefined {
  if (positions.length === 0) {
    return undefined;
  }
  const averageAxis = (axis: keyof Coordinates): number => {
    const total = sumBy(positions, (position) => position[axis]);
    return Number((total / positions.length).toFixed(5));
  };
  return {
    latitude: averageAxis('latitude'),
    longitude: averageAxis('longitude'),
    isApproximate: true,
  };
}
