import { randomUUID } from 'node:crypto';

import { eq, sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { parcels } from '../../src/database/schema/parcels.js';
import { places } from '../../src/database/schema/places.js';
import {
  createBookedParcel,
  createOfferedParcel,
  createPublishedParcel,
  editParcel,
  getShipment,
} from '../support/parcels.js';
import { server, useTestServer } from '../support/test-server.js';

useTestServer();

describe('publishing again under the same id', () => {
  it('succeeds after the parcel is booked', async () => {
    const { sender, form } = await createBookedParcel({ form: { id: randomUUID() } });
    expect((await sender.post('/parcels', form)).body.status).toBe('booked');
  });

  it('is a conflict after the parcel is changed', async () => {
    const parcel = await createPublishedParcel({ form: { id: randomUUID() } });
    await editParcel(parcel, { title: 'Green sofa' }).expect(200);
    expect((await parcel.sender.post('/parcels', parcel.form)).body.code).toBe('conflict');
  });

  it('keeps the pending offers when the form differs', async () => {
    const parcel = await createOfferedParcel({ form: { id: randomUUID() } });
    await parcel.sender.post('/parcels', { ...parcel.form, weightKg: 50 });
    expect((await getShipment(parcel)).pendingOfferCount).toBe(1);
  });
});

describe('an edit', () => {
  it('increments the version when the terms change', async () => {
    const { body } = await editParcel(await createPublishedParcel(), { weightKg: 50 });
    expect(body.version).toBe(2);
  });

  it('keeps the version when only the price changes', async () => {
    const { body } = await editParcel(await createPublishedParcel(), { suggestedPriceCents: 7000 });
    expect(body.version).toBe(1);
  });

  it('is a conflict when its form was read before another edit', async () => {
    const parcel = await createPublishedParcel();
    await editParcel(parcel, { suggestedPriceCents: 7000 }).expect(200);
    const { body } = await editParcel(parcel, { weightKg: 50, expectedFormVersion: 1 });
    expect(body.code).toBe('conflict');
  });

  it('takes effect once when it is sent twice', async () => {
    const parcel = await createPublishedParcel();
    const changes = { weightKg: 50, expectedFormVersion: 1 };
    await editParcel(parcel, changes).expect(200);
    expect((await editParcel(parcel, changes).expect(200)).body.version).toBe(2);
  });

  it('of the price keeps the offers of a title that was stored without normalization', async () => {
    const parcel = await createOfferedParcel();
    const title = 'Two-seat  sofa';
    await server.database.executor
      .update(parcels)
      .set({ title })
      .where(eq(parcels.id, parcel.parcelId));
    const { body } = await editParcel(parcel, { title, suggestedPriceCents: 7000 });
    expect(body.pendingOfferCount).toBe(1);
  });

  it('of the price keeps the offers after an import has moved a place', async () => {
    const drop = { placeId: '89387', addressLine: '2 rue Thénard' };
    const parcel = await createOfferedParcel({ form: { drop } });
    await server.database.executor
      .update(places)
      .set({ latitude: sql`${places.latitude} + 0.002` })
      .where(eq(places.id, drop.placeId));
    const { body } = await editParcel(parcel, { suggestedPriceCents: 7000 });
    expect(body.pendingOfferCount).toBe(1);
  });
});
