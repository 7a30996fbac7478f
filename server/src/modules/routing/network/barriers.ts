import { listAdjacentPairs } from '../../../common/arrays.js';
import {
  measureDistanceKm,
  type PlanePoint,
  projectCoordinates,
} from '../../../common/coordinates.js';

/** Model-written lines of `latitude longitude` points. Only a road of the table crosses one. */
const BARRIER_LINES = {
  'Somme bay': '50.3 1.3, 50.23 1.56, 50.195 1.66',
  'Seine estuary':
    '49.7 -0.6, 49.44 0.1, 49.44 0.35, 49.47 0.47, 49.48 0.53, 49.44 0.6, 49.52 0.73',
  'Veys bay': '49.7 -0.6, 49.35 -1.15',
  'Mont-Saint-Michel bay': '49.3 -2.6, 48.75 -1.7, 48.65 -1.42',
  'Saint-Brieuc bay': '49.3 -2.6, 48.53 -2.69',
  'Morlaix bay': '49 -3.9, 48.68 -3.89, 48.61 -3.85',
  'Brest roadstead': '48.25 -5, 48.34 -4.56, 48.32 -4.4, 48.29 -4.27',
  'Douarnenez bay': '48.15 -5, 48.15 -4.31',
  'Concarneau bay': '47.5 -4, 47.88 -3.96',
  'Lorient roadstead': '47.6 -3.38, 47.71 -3.368, 47.74 -3.34, 47.77 -3.305',
  'Gulf of Morbihan': '47.3 -2.95, 47.55 -2.92, 47.58 -2.78, 47.6 -2.69',
  'Vilaine estuary': '47.3 -2.95, 47.49 -2.52, 47.5 -2.41',
  'Loire estuary': '47.1 -2.6, 47.28 -2.17, 47.3 -2.03, 47.28 -1.9, 47.21 -1.76, 47.195 -1.66',
  'Bourgneuf bay': '47.1 -2.6, 47.06 -2.15, 47.02 -2.02',
  'Noirmoutier strait': '47.06 -2.15, 46.92 -2.12, 46.89 -2.15, 46.85 -2.4',
  'Pertuis Breton': '46.3 -1.9, 46.27 -1.3, 46.29 -1.15',
  'Ré strait': '46.27 -1.3, 46.17 -1.25, 46.1 -1.25',
  'Pertuis d’Antioche': '46.12 -1.8, 46.1 -1.25, 45.85 -1.17, 45.79 -1.25, 45.78 -1.5',
  Gironde: '45.6 -1.5, 45.59 -1.02, 45.42 -0.8, 45.2 -0.72, 45.04 -0.61, 44.92 -0.55',
  'Arcachon bay': '44.52 -1.35, 44.66 -1.22, 44.69 -1.1',
  'Thau lagoon': '43.335 3.54, 43.405 3.64, 43.44 3.685',
  Camargue: '42.8 4.2, 43.4 4.58, 43.56 4.57',
  'Gulf of Fos': '43.1 4.95, 43.41 4.91',
  'Berre lagoon': '43.52 5.04, 43.44 5.11, 43.46 5.19',
  'Gulf of Saint-Florent': '43.1 9.1, 42.7 9.29',
  'Corsican ridge':
    '42.5 9, 42.38 8.9, 42.29 8.88, 42.21 9.03, 42.11 9.11, 42.03 9.2, 41.84 9.21, 41.7 9.2, 41.58 9.06',
  'Lake Geneva': '46.22 6.16, 46.4 6.33, 46.46 6.6, 46.4 6.9',
  'Jura crest': '46.14 5.88, 46.27 5.94, 46.37 6.02, 46.48 6.15',
  'Vosges crest': '47.82 6.85, 47.93 6.92, 48.04 7.01, 48.2 7.11, 48.4 7.26',
  'Chaîne des Puys': '45.88 2.96, 45.77 2.96, 45.53 2.81',
  'Monts du Forez': '45.78 3.72, 45.65 3.81, 45.5 3.9',
  Cévennes: '44.6 4.02, 44.42 3.74, 44.12 3.58',
  Aravis: '45.78 6.39, 45.87 6.47, 45.99 6.58',
  'Giffre and Chablais': '45.97 6.7, 46.03 6.86, 46.15 6.8',
  'Mont Blanc and Beaufortain': '45.9 7.05, 45.83 6.86, 45.7 6.7, 45.61 6.56',
  Bauges: '45.56 6.03, 45.63 6.2, 45.7 6.28',
  Chartreuse: '45.24 5.76, 45.33 5.85, 45.48 5.93',
  Vanoise: '45.53 6.39, 45.33 6.46, 45.27 6.62, 45.37 6.84, 45.42 7.03, 45.47 7.2',
  Belledonne: '45.085 5.85, 45.11 5.88, 45.17 5.99, 45.3 6.14, 45.47 6.23',
  'Arves and Thabor': '45.17 5.99, 45.13 6.33, 45.06 6.41, 45.11 6.56, 45.15 7',
  Écrins: '44.98 5.92, 44.9 6.15, 44.92 6.36, 44.75 6.35, 44.6 6.33',
  Parpaillon: '44.47 6.42, 44.49 6.64, 44.6 6.8, 44.68 7.05',
  Vercors: '45.16 5.64, 45.01 5.59, 44.84 5.51, 44.74 5.6',
  'Southern Vercors': '44.84 5.51, 44.84 5.3, 44.82 5.17',
  Dévoluy: '44.78 5.83, 44.62 5.9, 44.65 6.02',
  Mercantour: '44.3 6.43, 44.29 6.6, 44.26 6.75, 44.33 6.85, 44.15 7.3, 44.05 7.44',
  'Ventoux and Lure': '44.18 5.19, 44.16 5.36, 44.15 5.6, 44.12 5.88',
  Luberon: '43.81 5.12, 43.8 5.3, 43.82 5.55',
  Canigou: '42.55 2.55, 42.51 2.45, 42.4 2.25, 42.3 2.1',
  Carlit: '42.5 1.7, 42.58 1.93, 42.7 2.02',
  'Pyrenees border': '43 -1.2, 42.8 -0.55, 42.69 0, 42.68 0.65, 42.82 0.85, 42.7 1.3, 42.5 1.7',
  Néouvielle: '42.69 0.1, 42.84 0.12, 42.98 0.09',
  Aubisque: '42.8 -0.29, 43.04 -0.32',
};

const barrierSegments = Object.values(BARRIER_LINES).flatMap((line) => {
  const points = line.split(', ').map((text) => {
    const [latitude = NaN, longitude = NaN] = text.split(' ').map(Number);
    return projectCoordinates({ latitude, longitude });
  });
  return listAdjacentPairs(points);
});

export type Segment = [PlanePoint, PlanePoint];

/** Returns at least the barrier segments that pass within `radiusKm` of `point`. */
export function listNearbyBarriers(point: PlanePoint, radiusKm: number): Segment[] {
  return barrierSegments.filter(
    ([start, end]) =>
      measureDistanceKm(point, start) + measureDistanceKm(point, end) <=
      measureDistanceKm(start, end) + 2 * radiusKm,
  );
}

export function crossesBarrier(start: PlanePoint, end: PlanePoint, barriers: Segment[]): boolean {
  return barriers.some(
    ([first, second]) =>
      isLeftOfLine(start, first, second) !== isLeftOfLine(end, first, second) &&
      isLeftOfLine(first, start, end) !== isLeftOfLine(second, start, end),
  );
}

function isLeftOfLine(point: PlanePoint, start: PlanePoint, end: PlanePoint): boolean {
  return (
    (end.xKm - start.xKm) * (point.yKm - start.yKm) >
    (end.yKm - start.yKm) * (point.xKm - start.xKm)
  );
}
