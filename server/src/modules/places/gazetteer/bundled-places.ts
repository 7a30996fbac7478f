import { groupBy } from '../../../common/arrays.js';
import { getNameWords } from '../place-words.js';
import type { PlaceRow } from '../places.queries.js';
import { type EtalabCommune, readCommunes, readIntercommunalities } from './bundled-sources.js';
import { readLocalities } from './geonames.js';
import { LocalityIndex } from './locality-index.js';
import { buildLocalityPlaces } from './locality-places.js';
import starterStreets from './starter-streets.json' with { type: 'json' };
import { findPlausiblePosition, locateCommunes, type TownPosition } from './town-positions.js';

export type BundledPlace = PlaceRow & { words: string[] };

/** Builds the communes, districts, former communes and localities of metropolitan France, and the starter streets. */
export async function buildBundledPlaces(): Promise<BundledPlace[]> {
  const entries = await readCommunes();
  const localities = await readLocalities();
  const localityIndex = new LocalityIndex(localities);
  const currentEntries = entries.filter((entry) => entry.type === 'commune-actuelle');
  const positions = locateCommunes(currentEntries, await readIntercommunalities(), localityIndex);
  const getNameKey = (entry: EtalabCommune): string => getNameWords(entry.nom).join(' ');
  const entriesByName = groupBy(currentEntries, getNameKey);
  const isNameShared = (entry: EtalabCommune): boolean =>
    entriesByName.get(getNameKey(entry))?.some((namesake) => namesake !== entry) ?? false;

  const communes = new Map<string, BundledPlace>();
  for (const entry of currentEntries) {
    const position = positions.get(entry.code);
    if (!position) {
      throw new Error(`Commune ${entry.code} has no position in the bundled data`);
    }
    communes.set(entry.code, buildCommune(entry, position, isNameShared(entry)));
  }

  const subdivisions = entries.flatMap((entry) => {
    const commune = communes.get(entry.commune ?? entry.chefLieu ?? '');
    if (!commune || commune.townName === entry.nom) {
      return [];
    }
    const position = findPlausiblePosition(localityIndex.listNamesakes(entry), []);
    return { ...buildSubdivision(entry, commune, position), isNameShared: isNameShared(entry) };
  });

  const streets = starterStreets.flatMap(({ inseeCode, streetNames }) => {
    const commune = communes.get(inseeCode);
    if (!commune) {
      throw new Error(`starter-streets.json has the unknown inseeCode ${inseeCode}`);
    }
    return streetNames.map((streetName) => buildStarterStreet(streetName, commune));
  });

  return [
    ...communes.values(),
    ...subdivisions,
    ...buildLocalityPlaces(localities, entries, communes),
    ...streets,
  ];
}

/** Spellings of one name share an id, so an import corrects a street instead of duplicating it. */
export function buildStreetId(townId: string, words: string[]): string {
  return [townId, ...words].join('-');
}

function buildCommune(
  entry: EtalabCommune,
  position: TownPosition,
  isNameShared: boolean,
): BundledPlace {
  const postcodes = sortMainPostcodeFirst(entry.codesPostaux ?? []);
  return {
    ...position,
    id: entry.code,
    communeCode: entry.code,
    streetName: null,
    localityName: null,
    townName: entry.nom,
    isNameShared,
    postcodes,
    population: entry.population ?? 0,
    words: [...getNameWords(entry.nom), ...postcodes],
  };
}

/** A town's main postcode is the one with the most trailing zeros: 13100, not 13080, for Aix. */
function sortMainPostcodeFirst(postcodes: string[]): string[] {
  const countSignificantDigits = (postcode: string): number => postcode.replace(/00+$/, '').length;
  return postcodes.toSorted(
    (first, second) => countSignificantDigits(first) - countSignificantDigits(second),
  );
}

/** Builds a district, or a former commune, whose name stays in addresses long after a merger. */
function buildSubdivision(
  entry: EtalabCommune,
  commune: BundledPlace,
  position: TownPosition | undefined,
): BundledPlace {
  const townName = entry.nom.replace(/ Arrondissement$/, '');
  const postcodes = entry.codesPostaux ?? commune.postcodes;
  return {
    ...commune,
    ...(position ?? { isApproximate: true }),
    // A merged commune reuses the code of one of its former communes.
    id: entry.type === 'arrondissement-municipal' ? entry.code : `former-${entry.code}`,
    townName,
    postcodes,
    population: entry.population ?? 0,
    words: [...getNameWords(townName), ...postcodes],
  };
}

function buildStarterStreet(streetName: string, commune: BundledPlace): BundledPlace {
  const words = getNameWords(streetName);
  return {
    ...commune,
    id: buildStreetId(commune.id, words),
    streetName,
    isApproximate: true,
    words,
  };
}
