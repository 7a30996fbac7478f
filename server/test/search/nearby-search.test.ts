import { beforeEach, describe, expect, it } from 'vitest';

import { RoutingService } from '../../src/modules/routing/routing.service.js';
import {
  clearParcelsAndAlerts,
  getTown,
  insertParcelCopies,
  listItemIds,
  publishParcelBetween,
} from '../support/routes.js';
import { server, useTestServer } from '../support/test-server.js';
import { createUser } from '../support/users.js';

useTestServer();
beforeEach(clearParcelsAndAlerts);

async function searchAroundLyon(query: object) {
  const { latitude, longitude } = await getTown('lyon');
  const driver = await createUser();
  return (
    await driver
      .get('/search/nearby')
      .query({ latitude, longitude, ...query })
      .expect(200)
  ).body;
}

describe('radius search', () => {
  it.each([
    [60, 0],
    [64, 1],
  ])('within %i km of Lyon finds %i parcel in Mâcon', async (radiusKm, expectedCount) => {
    await publishParcelBetween('macon', 'bordeaux');

    expect((await searchAroundLyon({ radiusKm })).items).toHaveLength(expectedCount);
  });

  it('reports the road distance to the pickup in place of a detour', async () => {
    await publishParcelBetween('macon', 'bordeaux');

    const { items } = await searchAroundLyon({ radiusKm: 100 });

    const { distanceKm } = server.app
      .get(RoutingService)
      .getLeg(await getTown('lyon'), items[0].pickupPosition);
    expect(items).toMatchObject([
      { pickupDistanceKm: expect.closeTo(distanceKm, 0), detourKm: null },
    ]);
  });

  it('sorts the whole country by nearest pickup', async () => {
    const nearest = await publishParcelBetween('macon', 'paris');
    const farthest = await publishParcelBetween('bordeaux', 'paris');
    const middle = await publishParcelBetween('dijon', 'paris');

    const results = await searchAroundLyon({ radiusKm: 1000 });

    expect(listItemIds(results)).toEqual([nearest.parcelId, middle.parcelId, farthest.parcelId]);
  });

  it('sorts the whole country by highest price', async () => {
    const cheap = await publishParcelBetween('macon', 'paris', { suggestedPriceCents: 2000 });
    const expensive = await publishParcelBetween('bordeaux', 'paris', {
      suggestedPriceCents: 9000,
    });

    const results = await searchAroundLyon({ radiusKm: 1000, sort: 'price' });

    expect(listItemIds(results)).toEqual([expensive.parcelId, cheap.parcelId]);
  });

  it('reports a distant parcel behind 200 near ones as truncation', async () => {
    const { parcelId } = await publishParcelBetween('lyon', 'paris');
    await insertParcelCopies(parcelId, Array(199).fill({}));
    await publishParcelBetween('bordeaux', 'paris');

    expect((await searchAroundLyon({ radiusKm: 1000 })).isTruncated).toBe(true);
  });

  it.each([
    [37.33, -122.03],
    [-90, 0],
    [90, 180],
  ])('finds nothing around latitude %d, longitude %d', async (latitude, longitude) => {
    await publishParcelBetween('macon', 'paris');

    expect((await searchAroundLyon({ latitude, longitude, radiusKm: 1000 })).items).toEqual([]);
  });
});
