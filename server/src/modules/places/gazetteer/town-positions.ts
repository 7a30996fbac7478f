import { getNameWords } from '../place-words.js';
import type { EtalabCommune, GeoNamesLocality } from './bundled-sources.js';

export interface TownPosition {
  latitude: number;
  longitude: number;
  isApproximate: boolean;
}

/** Looks up GeoNames positions by INSEE code and by name. */
export class LocalityIndex {
  private readonly byInseeCode: Map<string, GeoNamesLocality[]>;
  private readonly byNameKey: Map<string, GeoNamesLocality[]>;

  constructor(localities: GeoNamesLocality[]) {
    const largestFirst = localities.toSorted(
      (first, second) => second.population - first.population,
    );
    this.byInseeCode = groupByKeys(largestFirst, (locality) => [locality.inseeCode]);
    this.byNameKey = groupByKeys(largestFirst, (locality) => [
      buildNameKey(locality.departmentCode, locality.name),
    ]);
  }

  /** A commune can contain several localities: its namesake is preferred, then the largest. */
  findByCode(commune: EtalabCommune): TownPosition | undefined {
    const codes = [commune.code, ...(commune.anciensCodes ?? [])];
    const localities = codes.flatMap((code) => this.byInseeCode.get(code) ?? []);
    const namesake = this.listNamesakes(commune).find((locality) => localities.includes(locality));
    return toPosition(namesake ?? localities[0]);
  }

  findByName(commune: EtalabCommune): TownPosition | undefined {
    return toPosition(this.listNamesakes(commune)[0]);
  }

  private listNamesakes(commune: EtalabCommune): GeoNamesLocality[] {
    return this.byNameKey.get(buildNameKey(commune.departement, commune.nom)) ?? [];
  }
}

/**
 * Returns the position of each commune by INSEE code. One that GeoNames lacks is positioned at the
 * mean of the communes that share its postcode, else its intercommunality, else its department.
 */
export function locateCommunes(
  communes: EtalabCommune[],
  intercommunalities: string[][],
  localities: LocalityIndex,
): Map<string, TownPosition> {
  const exactPositions = new Map(
    communes.map((commune) => [
      commune.code,
      localities.findByCode(commune) ?? localities.findByName(commune),
    ]),
  );
  const byPostcode = groupByKeys(communes, (commune) => commune.codesPostaux ?? []);
  const byDepartment = groupByKeys(communes, (commune) => [commune.departement]);
  const intercommunalitiesByMember = groupByKeys(intercommunalities, (memberCodes) => memberCodes);

  const listCodes = (group: EtalabCommune[] = []): string[] => group.map((commune) => commune.code);
  const estimatePosition = (codes: string[] = []): TownPosition | undefined =>
    averagePositions(codes.flatMap((code) => exactPositions.get(code) ?? []));

  const positions = new Map<string, TownPosition>();
  for (const { code, codesPostaux = [], departement } of communes) {
    const position =
      exactPositions.get(code) ??
      estimatePosition(codesPostaux.flatMap((postcode) => listCodes(byPostcode.get(postcode)))) ??
      estimatePosition(intercommunalitiesByMember.get(code)?.flat()) ??
      estimatePosition(listCodes(byDepartment.get(departement)));
    if (position) {
      positions.set(code, position);
    }
  }
  return positions;
}

/** Gives GeoNames' `Lyon 02` and Etalab's `Lyon 2e Arrondissement` the same key. */
function buildNameKey(departmentCode: string, name: string): string {
  const words = getNameWords(name).filter((word) => word !== 'arrondissement');
  return [departmentCode, ...words.map((word) => word.replace(/^0/, ''))].join(' ');
}

function toPosition(locality: GeoNamesLocality | undefined): TownPosition | undefined {
  return (
    locality && { latitude: locality.latitude, longitude: locality.longitude, isApproximate: false }
  );
}

function averagePositions(positions: TownPosition[]): TownPosition | undefined {
  if (positions.length === 0) {
    return undefined;
  }
  const averageAxis = (axis: 'latitude' | 'longitude'): number =>
    Number(
      (positions.reduce((total, position) => total + position[axis], 0) / positions.length).toFixed(
        5,
      ),
    );
  return {
    latitude: averageAxis('latitude'),
    longitude: averageAxis('longitude'),
    isApproximate: true,
  };
}

function groupByKeys<Item>(items: Item[], getKeys: (item: Item) => string[]): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    for (const key of getKeys(item)) {
      const group = groups.get(key) ?? [];
      group.push(item);
      groups.set(key, group);
    }
  }
  return groups;
}
