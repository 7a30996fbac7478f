import { describe, expect, it } from 'vitest';

import {
  createBookedParcel,
  createPublishedParcel,
  PLACE_IDS,
  postParcel,
} from '../support/parcels.js';
import { useTestServer } from '../support/test-server.js';
import { createUser } from '../support/users.js';

useTestServer();

const PICKUP = { placeId: PLACE_IDS.macon, addressLine: '14 rue Carnot' };

it('refuses the same address at both ends, however it is typed', async () => {
  const { fieldErrors } = await postParcel({ drop: { ...PICKUP, addressLine: '14, Rue CARNOT' } });
  expect(fieldErrors).toEqual([{ field: 'drop.addressLine', code: 'same_address' }]);
});

it('validates the stops before the rest of the form is filled in', async () => {
  const sender = await createUser();
  const { body } = await sender.post('/parcels/validate-stops', { pickup: PICKUP, drop: PICKUP });
  expect(body.fieldErrors).toEqual([{ field: 'drop.addressLine', code: 'same_address' }]);
});

it('accepts two addresses in one street', async () => {
  const shipment = await postParcel({ drop: { ...PICKUP, addressLine: '140 rue Carnot' } });
  expect(shipment.status).toBe('published');
});

describe('door hours', () => {
  const hours = [{ weekday: 5, slots: ['evening'] }];
  const form = { pickup: { ...PICKUP, hours } };

  it('show to any driver', async () => {
    const { parcelId } = await createPublishedParcel({ form });
    const driver = await createUser();
    const { body } = await driver.get(`/parcels/${parcelId}`);
    expect(body).toMatchObject({ pickup: { hours }, drop: { hours: [] } });
  });

  it('show on the route sheet', async () => {
    const { driver, parcelId } = await createBookedParcel({ form });
    const { body } = await driver.get(`/parcels/${parcelId}/route-sheet`).expect(200);
    expect(body.access.pickup.hours).toEqual(hours);
  });

  it('are refused when they leave no day of the window', async () => {
    const { fieldErrors } = await postParcel({ ...form, windowStart: '2027-03-13' });
    expect(fieldErrors).toEqual([{ field: 'pickup.hours', code: 'hours_outside_window' }]);
  });
});

describe('a pin', () => {
  const pin = { latitude: 46.34567, longitude: 4.76543 };
  const form = { pickup: { ...PICKUP, pin } };

  it('is the exact position on the route sheet', async () => {
    const { driver, parcelId } = await createBookedParcel({ form });
    const { body } = await driver.get(`/parcels/${parcelId}/route-sheet`).expect(200);
    expect(body.access.pickup).toMatchObject({ ...pin, isApproximate: false });
  });

  it('is rounded to 0.01° in search results', async () => {
    const { parcelId } = await createPublishedParcel({ form });
    const driver = await createUser();
    const { body } = await driver
      .get('/search/nearby')
      .query({ ...pin, radiusKm: 2 })
      .expect(200);
    expect(body.items).toContainEqual(
      expect.objectContaining({
        id: parcelId,
        pickupPosition: { latitude: 46.35, longitude: 4.77 },
      }),
    );
  });

  it('is absent from Parcel detail', async () => {
    const { parcelId } = await createPublishedParcel({ form });
    const driver = await createUser();
    const { text } = await driver.get(`/parcels/${parcelId}`).expect(200);
    expect(text).not.toContain('46.3456');
  });

  it('is returned in the form to edit', async () => {
    const { sender, parcelId } = await createPublishedParcel({ form });
    expect((await sender.get(`/parcels/${parcelId}/content`)).body.pickup.pin).toEqual(pin);
  });

  it('is refused under its own field when it is on an island with no road', async () => {
    const quiberon = { placeId: '56186', addressLine: '2 quai de Houat' };
    const pickup = { ...quiberon, pin: { latitude: 47.34, longitude: -3.17 } };
    const { fieldErrors } = await postParcel({ pickup });
    expect(fieldErrors).toEqual([{ field: 'pickup.pin', code: 'no_road' }]);
  });

  it('is refused over 30 km from its place', async () => {
    const pickup = { ...PICKUP, pin: { latitude: 46.6, longitude: 4.83 } };
    const { fieldErrors } = await postParcel({ pickup });
    expect(fieldErrors).toEqual([{ field: 'pickup.pin', code: 'pin_too_far', limit: 30 }]);
  });
});
