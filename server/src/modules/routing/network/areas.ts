import {
  measureDistanceKm,
  type PlanePoint,
  projectCoordinates,
} from '../../../common/coordinates.js';

/** Model-written circles, by name. */
type Areas = Record<string, [latitude: number, longitude: number, radiusKm: number]>;

/** Islands without a bridge. Corsica has ferries in the table. */
const ROADLESS_ISLANDS: Areas = {
  Chausey: [48.88, -1.83, 4],
  Bréhat: [48.85, -3, 2.2],
  Batz: [48.75, -4.02, 1.8],
  'Ouessant and Molène': [48.44, -5.04, 10],
  Sein: [48.04, -4.85, 3],
  Groix: [47.63, -3.46, 5],
  'Île-aux-Moines': [47.59, -2.845, 1.3],
  Arz: [47.59, -2.8, 1.5],
  'Belle-Île': [47.33, -3.17, 11],
  'Houat and Hœdic': [47.36, -2.92, 7],
  Yeu: [46.71, -2.34, 7],
  Aix: [46.02, -1.17, 1.8],
  Porquerolles: [42.99, 6.21, 3.5],
  'Port-Cros and Le Levant': [43.01, 6.43, 7],
};

const MOUNTAINS: Areas = {
  'Chablais and Mont Blanc': [46.05, 6.8, 28],
  Savoie: [45.5, 6.75, 42],
  'Oisans and Queyras': [44.9, 6.45, 48],
  'Ubaye and Mercantour': [44.2, 6.95, 50],
  Vercors: [44.95, 5.45, 20],
  Béarn: [42.8, -0.5, 30],
  Bigorre: [42.75, 0.1, 30],
  Comminges: [42.7, 0.7, 30],
  Ariège: [42.62, 1.4, 30],
  'Cerdagne and Conflent': [42.55, 2.1, 32],
  Corsica: [42.15, 9.05, 105],
};

export const isOnRoadlessIsland = createAreaPredicate(ROADLESS_ISLANDS);
export const isInMountains = createAreaPredicate(MOUNTAINS);

function createAreaPredicate(areas: Areas): (point: PlanePoint) => boolean {
  const circles = Object.values(areas).map(([latitude, longitude, radiusKm]) => ({
    center: projectCoordinates({ latitude, longitude }),
    radiusKm,
  }));
  return (point) =>
    circles.some(({ center, radiusKm }) => measureDistanceKm(center, point) <= radiusKm);
}
