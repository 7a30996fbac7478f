import { measureBearing, measureDistanceKm, offsetPosition } from '@/lib/great-circle';
import { createCircleOutline, createCorridorOutline, createGeodesicLine } from './shapes';

const BREST = { latitude: 48.39, longitude: -4.49 };
const STRASBOURG = { latitude: 48.58, longitude: 7.75 };

it('ends a geodesic line at its destination', () => {
  const end = createGeodesicLine(BREST, STRASBOURG).at(-1)!;
  expect(measureDistanceKm(end, STRASBOURG)).toBeCloseTo(0);
});

it('puts the top of a 111 km circle one degree north of its centre', () => {
  const latitudes = createCircleOutline(BREST, 111.2).map(({ latitude }) => latitude);
  expect(Math.max(...latitudes)).toBeCloseTo(BREST.latitude + 1);
});

it('keeps every vertex of a corridor at corridorKm from a route across France', () => {
  const bearing = measureBearing(BREST, STRASBOURG);
  const kilometrePositions = Array.from(
    { length: measureDistanceKm(BREST, STRASBOURG) },
    (_, distanceKm) => offsetPosition(BREST, bearing, distanceKm),
  );
  for (const vertex of createCorridorOutline(BREST, STRASBOURG, 30)) {
    const distancesKm = [...kilometrePositions, STRASBOURG].map((position) =>
      measureDistanceKm(vertex, position),
    );
    expect(Math.min(...distancesKm)).toBeCloseTo(30, 0);
  }
});
