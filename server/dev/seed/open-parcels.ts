import { minutesInDay } from 'date-fns/constants';

import { getItem } from '../../src/common/arrays.js';
import { measureDistanceKm, projectCoordinates } from '../../src/common/coordinates.js';
import type { UserRow } from '../../src/database/schema/users.js';
import { getSeedItem, ITEM_TITLES } from './items.js';
import { type Listing, pickCyclically, type Seeder } from './seeder.js';

// prettier-ignore
const ROUTES = [
  ['Mâcon', 'Paris'], ['Lyon', 'Fontainebleau'], ['Villefranche-sur-Saône', 'Paris'], ['Mâcon', 'Melun'],
  ['Lyon', 'Paris'], ['Autun', 'Créteil'], ['Auxerre', 'Versailles'], ['Villeurbanne', 'Auxerre'],
  ['Cluny', 'Nemours'], ['Lyon', 'Charolles'], ['Avallon', 'Montreuil'], ['Joigny', 'Paris'],
  ['Paris', 'Lyon'], ['Melun', 'Mâcon'], ['Versailles', 'Auxerre'], ['Paris', 'Villeurbanne'],
  ['Lyon', 'Grenoble'], ['Lyon', 'Marseille'], ['Vienne', 'Avignon'], ['Valence', 'Aix-en-Provence'],
  ['Saint-Étienne', 'Lyon'], ['Annecy', 'Lyon'], ['Chambéry', 'Dijon'], ['Grenoble', 'Montpellier'],
  ['Paris', 'Lille'], ['Paris', 'Nantes'], ['Boulogne-Billancourt', 'Bordeaux'], ['Nanterre', 'Rouen'],
  ['Paris', 'Strasbourg'], ['Chartres', 'Rennes'], ['Orléans', 'Tours'], ['Reims', 'Paris'],
  ['Lille', 'Paris'], ['Roubaix', 'Reims'], ['Amiens', 'Caen'], ['Dunkerque', 'Arras'],
  ['Rouen', 'Le Mans'], ['Le Havre', 'Paris'], ['Caen', 'Rennes'], ['Saint-Malo', 'Nantes'],
  ['Rennes', 'Paris'], ['Brest', 'Rennes'], ['Lorient', 'Angers'], ['Vannes', 'Nantes'],
  ['Nantes', 'Bordeaux'], ['Nantes', 'Paris'], ['Angers', 'Tours'], ['La Rochelle', 'Poitiers'],
  ['Tours', 'Paris'], ['Poitiers', 'Bordeaux'], ['Limoges', 'Toulouse'], ['Bourges', 'Clermont-Ferrand'],
  ['Bordeaux', 'Toulouse'], ['Bordeaux', 'Bayonne'], ['Mérignac', 'Paris'], ['Pau', 'Toulouse'],
  ['Toulouse', 'Montpellier'], ['Toulouse', 'Bordeaux'], ['Albi', 'Lyon'], ['Perpignan', 'Nîmes'],
  ['Montpellier', 'Lyon'], ['Nîmes', 'Nice'], ['Avignon', 'Lyon'], ['Marseille', 'Nice'],
  ['Marseille', 'Paris'], ['Toulon', 'Grenoble'], ['Nice', 'Marseille'], ['Ajaccio', 'Bastia'],
  ['Clermont-Ferrand', 'Lyon'], ['Dijon', 'Paris'], ['Besançon', 'Lyon'], ['Mulhouse', 'Dijon'],
  ['Strasbourg', 'Paris'], ['Colmar', 'Nancy'], ['Metz', 'Strasbourg'], ['Nancy', 'Lyon'],
  ['Troyes', 'Orléans'], ['Brive-la-Gaillarde', 'Bordeaux'], ['Carcassonne', 'Nîmes'], ['Barcelonnette', 'Nice'],
] as const;

const MAX_AGE_DAYS = 12;

/** Publishes parcels all over France during the last days, a dozen of them along Lyon → Paris. */
export async function seedOpenParcels(seeder: Seeder, senders: UserRow[]): Promise<void> {
  for (let daysAgo = MAX_AGE_DAYS - 1; daysAgo >= 0; daysAgo -= 1) {
    seeder.setMinutesAgo((daysAgo + 0.25) * minutesInDay);
    const indexes = [...ROUTES.keys()].filter((index) => index % MAX_AGE_DAYS === daysAgo);
    await Promise.all(
      indexes.map(async (index) =>
        seeder.publishParcel(
          pickCyclically(senders, index),
          await buildListing(seeder, index, daysAgo),
        ),
      ),
    );
  }
}

async function buildListing(seeder: Seeder, index: number, daysAgo: number): Promise<Listing> {
  const towns = getItem(ROUTES, index);
  // Shifts by one on each pass, so that the longest routes do not all get the same item.
  const title = pickCyclically(ITEM_TITLES, index + Math.floor(index / ITEM_TITLES.length));
  const distanceKm = measureDistanceKm(
    projectCoordinates(await seeder.getTown(towns[0])),
    projectCoordinates(await seeder.getTown(towns[1])),
  );
  const urgent = index % 13 === 1;
  const startOffset = daysAgo + 1 + (urgent ? 0 : index % 4);
  return {
    title,
    towns,
    urgent,
    euros: Math.round(8 + distanceKm * 0.1 + Math.sqrt(getSeedItem(title).weightKg) * 5),
    dayOffsets: [startOffset, startOffset + (urgent ? 1 : 5 + (index % 9))],
  };
}
