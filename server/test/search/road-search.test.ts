import { beforeEach, describe, expect, it } from 'vitest';

import { measureDistanceKm, projectCoordinates } from '../../src/common/coordinates.js';
import { RoutingService } from '../../src/modules/routing/routing.service.js';
import {
  buildAlertForm,
  clearParcelsAndAlerts,
  getTown,
  listItemIds,
  publishParcelBetween,
  toRouteQuery,
  type TownName,
} from '../support/routes.js';
import { server, useTestServer } from '../support/test-server.js';
import { createUser } from '../support/users.js';

useTestServer();
beforeEach(clearParcelsAndAlerts);

async function searchThrough(townNames: readonly TownName[], corridorKm = 20) {
  const [origin, ...stops] = await Promise.all(townNames.map(getTown));
  const form = await buildAlertForm({ origin, destination: stops.pop(), stops, corridorKm });
  const driver = await createUser();
  return (await driver.get('/search/route').query(toRouteQuery(form)).expect(200)).body;
}

describe('a search along the road', () => {
  it.each([
    { route: ['toulouse', 'lyon'], pickup: 'carcassonne', drop: 'nimes' },
    { route: ['paris', 'nice'], pickup: 'lyon', drop: 'avignon' },
    { route: ['paris16', 'paris20'], pickup: 'paris16', drop: 'paris20' },
    { route: ['lyon', 'clermont', 'paris'], pickup: 'clermont', drop: 'bourges' },
    { route: ['lyon', 'paris', 'macon'], pickup: 'paris', drop: 'auxerre' },
  ] as const)('through $route finds $pickup to $drop', async ({ route, pickup, drop }) => {
    const { parcelId } = await publishParcelBetween(pickup, drop);

    expect(listItemIds(await searchThrough(route))).toEqual([parcelId]);
  });

  it('leaves out the parcels of the road that a stop avoids', async () => {
    await publishParcelBetween('macon', 'auxerre');

    expect((await searchThrough(['lyon', 'clermont', 'paris'])).items).toEqual([]);
  });

  it('outlines the corridor at corridorKm from the origin, with no allowance', async () => {
    const driver = await createUser();

    const { body } = await driver
      .get('/search/corridor')
      .query(toRouteQuery(await buildAlertForm()));

    const lyon = projectCoordinates(await getTown('lyon'));
    const points = body.outline.map(projectCoordinates) as (typeof lyon)[];
    expect(Math.min(...points.map((point) => measureDistanceKm(lyon, point)))).toBeCloseTo(20, 0);
  });
});

describe('a detour', () => {
  it('puts a parcel across the Alps after one on the motorway', async () => {
    const onMotorway = await publishParcelBetween('lyon', 'avignon');
    const acrossAlps = await publishParcelBetween('barcelonnette', 'nice');

    const results = await searchThrough(['paris', 'nice']);

    expect(listItemIds(results)).toEqual([onMotorway.parcelId, acrossAlps.parcelId]);
  });

  it.each([
    { route: ['lyon', 'paris'], order: ['lyon', 'pickup', 'drop', 'paris'] },
    { route: ['lyon', 'macon', 'paris'], order: ['lyon', 'macon', 'pickup', 'drop', 'paris'] },
    { route: ['lyon', 'auxerre', 'paris'], order: ['lyon', 'pickup', 'auxerre', 'drop', 'paris'] },
  ] as const)('from $route is what driving $order adds', async ({ route, order }) => {
    await publishParcelBetween('dijon', 'sens');

    const results = await searchThrough(route, 50);

    const [parcel] = results.items;
    const waypoints = await Promise.all(
      order.map(async (name) =>
        name === 'pickup' || name === 'drop' ? parcel[`${name}Position`] : await getTown(name),
      ),
    );
    const longerRoute = server.app.get(RoutingService).getRoute(waypoints);
    // Both terms are rounded, so the sum is within 1.
    expect([
      results.route.durationMinutes + parcel.detourMinutes,
      results.route.distanceKm + parcel.detourKm,
    ]).toEqual([
      expect.closeTo(longerRoute.durationMinutes, -0.31),
      expect.closeTo(longerRoute.distanceKm, -0.31),
    ]);
  });
});
