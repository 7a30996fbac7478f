import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';

import { parcels } from '../../src/database/schema/parcels.js';
import { routeStoredParcels } from '../../src/modules/parcels/route-stored-parcels.js';
import { RoutingService } from '../../src/modules/routing/routing.service.js';
import { buildParcelForm, createPublishedParcel, PLACE_IDS } from '../support/parcels.js';
import { server, useTestServer } from '../support/test-server.js';
import { createUser } from '../support/users.js';

useTestServer();

const BELLE_ILE_PORT_ID = '56152';
/** Mâcon and Auxerre, the ends of a test parcel, are 191 km apart in a straight line. */
const ROAD_FIGURES = {
  distanceKm: expect.toSatisfy((distanceKm: number) => distanceKm > 215 && distanceKm < 240),
  durationMinutes: expect.toSatisfy((minutes: number) => minutes > 125 && minutes < 155),
};

it('gives a published parcel its distance and duration by road', async () => {
  const { sender, parcelId } = await createPublishedParcel();

  expect((await sender.get(`/parcels/${parcelId}`)).body).toMatchObject(ROAD_FIGURES);
});

it('routes a parcel that was stored with a straight-line distance', async () => {
  const { sender, parcelId } = await createPublishedParcel();
  await server.database.executor
    .update(parcels)
    .set({ distanceKm: 191, durationMinutes: 0, isRouted: false })
    .where(eq(parcels.id, parcelId));

  await routeStoredParcels(server.database, server.app.get(RoutingService));

  expect((await sender.get(`/parcels/${parcelId}`)).body).toMatchObject(ROAD_FIGURES);
});

it('refuses a drop-off on an island without a road, under its field', async () => {
  const form = buildParcelForm();
  const sender = await createUser();

  const response = await sender.post('/parcels', {
    ...form,
    drop: { ...form.drop, placeId: BELLE_ILE_PORT_ID },
  });

  expect(response.body.fieldErrors).toEqual([{ field: 'drop.placeId', code: 'no_road' }]);
});

it('refuses to estimate a price to such an island', async () => {
  const response = await (await createUser()).get('/estimates/price').query({
    lengthCm: 120,
    widthCm: 80,
    heightCm: 75,
    pickupPlaceId: PLACE_IDS.macon,
    dropPlaceId: BELLE_ILE_PORT_ID,
    windowStart: '2027-03-12',
    urgency: 'standard',
  });

  expect(response.body.fieldErrors).toEqual([{ field: 'dropPlaceId', code: 'no_road' }]);
});
