import { groupBy } from '../../../common/arrays.js';
import { getNameWords } from '../place-words.js';
import type { EtalabCommune } from './bundled-sources.js';
import type { Locality } from './geonames.js';
import { groupByKeys } from './group-by-keys.js';

const DISTRICT_NAME_PATTERN = /^(paris|lyon|marseille) 0?(\d+).*/;

/** Looks up GeoNames localities by INSEE code and by name. Each list has the largest first. */
export class LocalityIndex {
  private readonly byInseeCode: Map<string, Locality[]>;
  private readonly byNameKey: Map<string, Locality[]>;

  constructor(localities: Locality[]) {
    const largestFirst = localities.toSorted(
      (first, second) => second.population - first.population,
    );
    this.byInseeCode = groupByKeys(largestFirst, ({ inseeCode }) => (inseeCode ? [inseeCode] : []));
    this.byNameKey = groupBy(largestFirst, (locality) =>
      buildNameKey(locality.departmentCode, locality.name),
    );
  }

  /** Lists the localities that may be the centre of `commune`, the most likely first. */
  listCandidates(commune: EtalabCommune): Locality[] {
    const codes = [commune.code, ...(commune.anciensCodes ?? [])];
    const contained = codes.flatMap((code) => this.byInseeCode.get(code) ?? []);
    const namesakes = this.listNamesakes(commune);
    const containedNamesakes = namesakes.filter((locality) => contained.includes(locality));
    return [...containedNamesakes, ...contained, ...namesakes];
  }

  listNamesakes(commune: EtalabCommune): Locality[] {
    return this.byNameKey.get(buildNameKey(commune.departement, commune.nom)) ?? [];
  }
}

/** Gives GeoNames' `Paris 02 Bourse` and Etalab's `Paris 2e Arrondissement` the same key. */
export function buildNameKey(departmentCode: string, name: string): string {
  const words = getNameWords(name).join(' ');
  return `${departmentCode} ${words.replace(DISTRICT_NAME_PATTERN, '$1 $2')}`;
}
