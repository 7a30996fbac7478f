import { expect, it } from 'vitest';

import { listAdjacentPairs } from '../../src/common/arrays.js';
import { measureDistanceKm, projectCoordinates } from '../../src/common/coordinates.js';
import { RoutingRepository } from '../../src/modules/routing/routing.repository.js';
import { RoutingService } from '../../src/modules/routing/routing.service.js';
import { server, useTestServer } from '../support/test-server.js';

useTestServer();

const PARIS = { latitude: 48.86, longitude: 2.35 };

const getRouting = () => server.app.get(RoutingService);
const listTowns = () => server.app.get(RoutingRepository).listTowns();

it('joins every town to Paris', async () => {
  const legsFromParis = getRouting().getLegTable(PARIS);
  const unreachableTowns = (await listTowns()).filter(
    (town) => !Number.isFinite(legsFromParis.getLeg(town).durationMinutes),
  );
  expect(unreachableTowns).toEqual([]);
});

it.each(["Île-d'Houat", 'Hœdic', 'Ouessant'])('has no road to the island town %s', async (name) => {
  const town = (await listTowns()).find((other) => other.name === name)!;
  expect(getRouting().findAccessError(town)).toBe('no_road');
});

it('has no gap over 60 km on a road, which would reveal a wrong town', () => {
  const gaps = getRouting()
    .listRoads()
    .filter((road) => road.roadClass !== 'ferry')
    .flatMap((road) => listAdjacentPairs(road.towns))
    .filter(
      ([start, end]) => measureDistanceKm(projectCoordinates(start), projectCoordinates(end)) > 60,
    );
  expect(gaps).toEqual([]);
});

it('gives the same driving time in both directions', async () => {
  const towns = (await listTowns()).filter((_, index) => index % 1000 === 0);
  const legsFromParis = getRouting().getLegTable(PARIS);
  for (const town of towns) {
    expect(getRouting().getLeg(town, PARIS).durationMinutes).toBeCloseTo(
      legsFromParis.getLeg(town).durationMinutes,
    );
  }
});
