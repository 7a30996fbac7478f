import { beforeAll, describe, expect, it } from 'vitest';

import { measureDistanceKm, projectCoordinates } from '../../src/common/coordinates.js';
import { useTestServer } from '../support/test-server.js';
import { createUser, type TestUser } from '../support/users.js';

useTestServer();

const POSITIONS = {
  ajaccio: [41.93, 8.74],
  bastia: [42.7, 9.45],
  brussels: [50.85, 4.35],
  clermont: [45.78, 3.09],
  geneva: [46.204, 6.143],
  isola2000: [44.186, 7.158],
  lyon: [45.76, 4.84],
  macon: [46.31, 4.83],
  modane: [45.2, 6.67],
  northPole: [90, 0],
  paris: [48.86, 2.35],
  paris16: [48.86, 2.28],
  paris20: [48.87, 2.4],
  portoVecchio: [41.59, 9.28],
  pralognan: [45.38, 6.72],
  royan: [45.63, -1.03],
  saarbrucken: [49.234, 6.995],
  saintMartinDeRe: [46.2, -1.37],
  soulac: [45.51, -1.12],
  strasbourgPort: [48.573, 7.795],
  talmont: [45.536, -0.908],
  toulouse: [43.6, 1.44],
  toulouseEast: [43.6, 1.47],
  toulouseNorthEast: [43.61, 1.47],
  yeu: [46.72, -2.35],
} as const;
type PositionName = keyof typeof POSITIONS;

let driver: TestUser;

beforeAll(async () => {
  driver = await createUser();
});

function requestRoute(origin: PositionName, destination: PositionName, stops: PositionName[] = []) {
  const [originLatitude, originLongitude] = POSITIONS[origin];
  const [destinationLatitude, destinationLongitude] = POSITIONS[destination];
  return driver.get('/route').query({
    originLatitude,
    originLongitude,
    destinationLatitude,
    destinationLongitude,
    stops: stops.map((stop) => POSITIONS[stop].join(',')),
  });
}

async function getRoute(...parameters: Parameters<typeof requestRoute>) {
  return (await requestRoute(...parameters).expect(200)).body;
}

function measureDistanceToPathKm(
  path: { latitude: number; longitude: number }[],
  name: PositionName,
) {
  const [latitude, longitude] = POSITIONS[name];
  const point = projectCoordinates({ latitude, longitude });
  return Math.min(
    ...path.map((position) => measureDistanceKm(projectCoordinates(position), point)),
  );
}

describe('a route', () => {
  it('names its motorways in driving order', async () => {
    expect((await getRoute('toulouse', 'lyon')).roadNames).toEqual(['A61', 'A9', 'A7']);
  });

  it('follows the road rather than the straight line', async () => {
    const { path } = await getRoute('lyon', 'paris');
    expect(measureDistanceToPathKm(path, 'macon')).toBeLessThan(3);
  });

  it('starts and ends at the requested positions', async () => {
    const { path } = await getRoute('lyon', 'paris');
    expect([path.at(0), path.at(-1)]).toEqual([
      { latitude: 45.76, longitude: 4.84 },
      { latitude: 48.86, longitude: 2.35 },
    ]);
  });

  it('is within 4 % of the 465 km from Lyon to Paris', async () => {
    const { distanceKm } = await getRoute('lyon', 'paris');
    expect(Math.abs(distanceKm / 465 - 1)).toBeLessThan(0.04);
  });

  it('passes through each stop', async () => {
    const { path } = await getRoute('lyon', 'paris', ['clermont']);
    expect(measureDistanceToPathKm(path, 'clermont')).toBe(0);
  });

  it('has a distance between two districts of Paris', async () => {
    const { distanceKm } = await getRoute('paris16', 'paris20');
    expect(distanceKm).toBeGreaterThan(9);
    expect(distanceKm).toBeLessThan(22);
  });

  it('does not go by the town centre between two neighbouring streets', async () => {
    expect((await getRoute('toulouseEast', 'toulouseNorthEast')).distanceKm).toBeLessThan(2);
  });

  it('is empty between a position and itself', async () => {
    expect(await getRoute('lyon', 'lyon')).toMatchObject({ distanceKm: 0, durationMinutes: 0 });
  });
});

describe('obstacles', () => {
  it('goes round the Gironde, which is 15 km wide from Royan to Soulac', async () => {
    expect((await getRoute('royan', 'soulac')).distanceKm).toBeGreaterThan(170);
  });

  it('goes round the Vanoise, which is 20 km wide from Modane to Pralognan', async () => {
    expect((await getRoute('modane', 'pralognan')).distanceKm).toBeGreaterThan(100);
  });

  it('goes round the Corsican ridge, which lies in the 58 km from Ajaccio to Porto-Vecchio', async () => {
    expect((await getRoute('ajaccio', 'portoVecchio')).distanceKm).toBeGreaterThan(95);
  });

  it('crosses the bridge to the Île de Ré', async () => {
    expect((await getRoute('paris', 'saintMartinDeRe')).ferryNames).toEqual([]);
  });

  it('names the ferry to Corsica', async () => {
    expect((await getRoute('lyon', 'bastia')).ferryNames).toEqual(['Nice – Bastia']);
  });

  it('takes no ferry within Corsica', async () => {
    expect(await getRoute('ajaccio', 'bastia')).toMatchObject({ ferryNames: [] });
  });
});

describe('refusals', () => {
  it.each([
    ['yeu', 'no_road'],
    ['brussels', 'outside_france'],
    ['geneva', 'outside_france'],
    ['saarbrucken', 'outside_france'],
    ['northPole', 'outside_france'],
  ] as const)('answers a route to %s with %s', async (destination, expectedCode) => {
    const response = await requestRoute('paris', destination).expect(400);
    expect(response.body.code).toBe(expectedCode);
  });

  it.each(['isola2000', 'strasbourgPort', 'talmont'] as const)(
    'accepts %s, at the edge of France',
    async (destination) => {
      expect((await requestRoute('paris', destination)).status).toBe(200);
    },
  );

  it('refuses a fourth stop', async () => {
    const stops: PositionName[] = ['macon', 'clermont', 'royan', 'toulouse'];
    const response = await requestRoute('lyon', 'paris', stops).expect(400);
    expect(response.body.fieldErrors).toMatchObject([{ field: 'stops', limit: 3 }]);
  });
});
