import { groupBy } from '../../../common/arrays.js';
import { getDepartmentCode } from '../departments.js';
import { getNameWords } from '../place-words.js';
import type { BundledPlace } from './bundled-places.js';
import type { EtalabCommune } from './bundled-sources.js';
import type { Locality } from './geonames.js';
import { groupByKeys } from './group-by-keys.js';
import { buildNameKey } from './locality-index.js';
import { findPlausiblePosition, measureSeparationKm } from './town-positions.js';

const ACCENT_INSENSITIVE_COLLATOR = new Intl.Collator('fr', { sensitivity: 'case' });
const HYPHENATED_NAME_PATTERN = /^\p{Lu}[\p{Script=Latin}' ]*(-[\p{Script=Latin}']+)+$/u;

/**
 * Builds a place for each name that people give as a town although it is no commune: a
 * neighbourhood such as La Défense, a resort, or a former commune that Etalab no longer lists.
 */
export function buildLocalityPlaces(
  localities: Locality[],
  entries: EtalabCommune[],
  communes: Map<string, BundledPlace>,
): BundledPlace[] {
  const usedNameKeys = new Set(entries.map((entry) => buildNameKey(entry.departement, entry.nom)));
  const vocabulary = new Set([...usedNameKeys].flatMap((nameKey) => nameKey.split(' ')));
  const entriesByCode = groupByKeys(
    entries.filter((entry) => entry.type === 'commune-actuelle'),
    ({ code, anciensCodes = [] }) => [code, ...anciensCodes],
  );
  const communesByDepartment = groupBy([...communes.values()], getDepartmentCode);

  const places: BundledPlace[] = [];
  for (const locality of localities) {
    const entry = entriesByCode.get(locality.inseeCode ?? '')?.[0];
    for (const name of listNames(locality, entry, vocabulary)) {
      const nameKey = buildNameKey(locality.departmentCode, name);
      if (usedNameKeys.has(nameKey)) {
        continue;
      }
      usedNameKeys.add(nameKey);
      const commune = entry
        ? communes.get(entry.code)
        : estimateCommune(locality, communesByDepartment.get(locality.departmentCode) ?? []);
      if (commune && !isPartOfName(name, commune.townName)) {
        places.push(buildLocalityPlace(name, locality, commune));
      }
    }
  }
  return places;
}

/**
 * After a merger, GeoNames keeps the earlier name of a locality among its alternate names. Those
 * with a word outside `vocabulary`, the words of French town names, are foreign spellings.
 */
function listNames(
  { name, alternateNames }: Locality,
  entry: EtalabCommune | undefined,
  vocabulary: Set<string>,
): string[] {
  const isMerged = entry?.anciensCodes?.some((code) => code.startsWith(entry.departement));
  const isFrenchName = (text: string): boolean =>
    HYPHENATED_NAME_PATTERN.test(text) && getNameWords(text).every((word) => vocabulary.has(word));
  const otherNames = alternateNames.filter(
    (text) =>
      ACCENT_INSENSITIVE_COLLATOR.compare(text, name) === 0 || (isMerged && isFrenchName(text)),
  );
  // Of several spellings, the greatest in code point order has the accents.
  return [name, ...otherNames].sort().reverse();
}

function isPartOfName(name: string, townName: string): boolean {
  const townWords = getNameWords(townName);
  return getNameWords(name).every((word) => townWords.includes(word));
}

/** Returns the nearest commune, allowing for a populous one reaching further from its centre. */
function estimateCommune(locality: Locality, communes: BundledPlace[]): BundledPlace | undefined {
  return communes
    .map((commune) => ({
      commune,
      score: Math.sqrt(commune.population) / measureSeparationKm(locality, commune) ** 2,
    }))
    .sort((first, second) => second.score - first.score)[0]?.commune;
}

function buildLocalityPlace(name: string, locality: Locality, commune: BundledPlace): BundledPlace {
  const words = getNameWords(name);
  return {
    ...commune,
    ...(findPlausiblePosition([locality], [commune]) ?? { isApproximate: true }),
    id: ['locality', locality.departmentCode, ...words].join('-'),
    localityName: name,
    population: 0,
    words: [...words, ...commune.postcodes],
  };
}
