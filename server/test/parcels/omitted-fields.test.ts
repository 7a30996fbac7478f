import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { PARTIAL_CONTENT } from '../support/drafts.js';
import { buildParcelForm, createOfferedParcel, PLACE_IDS } from '../support/parcels.js';
import { useTestServer } from '../support/test-server.js';
import { createUser } from '../support/users.js';

useTestServer();

const hours = [{ weekday: 5, slots: ['morning'] }];
const pin = { latitude: 46.34567, longitude: 4.76543 };

describe('an edit with only the fields of release 1.0', () => {
  const SIZE = { lengthCm: 120, widthCm: 80, heightCm: 75 };
  const SOFA = { ...SIZE, name: 'Sofa', preset: 'sofa', weightKg: 38, quantity: 1 };
  const TABLES = { ...SIZE, name: 'Table', preset: 'table', weightKg: 19, quantity: 2 };
  const PICKUP = { placeId: PLACE_IDS.macon, addressLine: '14 rue Carnot' };
  const DETAILED_FORM = { items: [TABLES], pickup: { ...PICKUP, hours, pin } };

  async function publishAndEdit(publishedForm: object, changes: object) {
    const { sender, parcelId } = await createOfferedParcel({ form: publishedForm });
    return (await sender.put(`/parcels/${parcelId}`, buildParcelForm(changes)).expect(200)).body;
  }

  it('keeps the items, the hours and the pin', async () => {
    const shipment = await publishAndEdit(DETAILED_FORM, { title: 'Two oak tables' });
    expect(shipment).toMatchObject({ items: [TABLES], pickup: { hours, ...pin } });
  });

  it('keeps the pending offers when it changes the price', async () => {
    const shipment = await publishAndEdit(DETAILED_FORM, { suggestedPriceCents: 7000 });
    expect(shipment.pendingOfferCount).toBe(1);
  });

  it('resizes a single item, which keeps its name and preset', async () => {
    const shipment = await publishAndEdit({ items: [SOFA] }, { weightKg: 50 });
    expect(shipment.items).toEqual([{ ...SOFA, weightKg: 50 }]);
  });

  it('replaces several items with one when it changes their totals', async () => {
    const shipment = await publishAndEdit(DETAILED_FORM, { weightKg: 50 });
    expect(shipment).toMatchObject({ itemCount: 1, weightKg: 50 });
  });

  it('renames an item that is named after the title', async () => {
    const shipment = await publishAndEdit({}, { title: 'Green sofa' });
    expect(shipment.items).toMatchObject([{ name: 'Green sofa' }]);
  });

  it('resets the hours and the pin of a stop that moves to another place', async () => {
    const pickup = { ...PICKUP, placeId: PLACE_IDS.lyon };
    const shipment = await publishAndEdit(DETAILED_FORM, { pickup });
    expect(shipment.pickup).toMatchObject({ hours: [], isApproximate: true });
  });
});

it('removes the hours and the pin when an edit states that there are none', async () => {
  const stop = { placeId: PLACE_IDS.macon, addressLine: '14 rue Carnot', hours, pin };
  const { sender, parcelId, form } = await createOfferedParcel({ form: { pickup: stop } });
  const pickup = { ...stop, hours: [], pin: null };
  const { body } = await sender.put(`/parcels/${parcelId}`, { ...form, pickup });
  expect(body.pickup).toMatchObject({ hours: [], isApproximate: true });
});

describe('a draft saved with only the fields of release 1.0', () => {
  const { lengthCm, widthCm, heightCm, weightKg } = PARTIAL_CONTENT;
  const items = [
    { name: 'Box', preset: 'box', quantity: 3, lengthCm, widthCm, heightCm, weightKg },
  ];

  async function saveDraftAgain(changes: object) {
    const sender = await createUser();
    const path = `/drafts/${randomUUID()}`;
    const pickup = { ...PARTIAL_CONTENT.pickup, hours, pin };
    await sender.put(path, { ...PARTIAL_CONTENT, items, pickup }).expect(200);
    return (await sender.put(path, { ...PARTIAL_CONTENT, ...changes }).expect(200)).body.content;
  }

  it('keeps the items, the hours and the pin', async () => {
    const content = await saveDraftAgain({ title: 'Books' });
    expect(content).toMatchObject({ title: 'Books', items, pickup: { hours, pin } });
  });

  it('becomes one item when its measurements change', async () => {
    expect((await saveDraftAgain({ weightKg: '12' })).items).toBeUndefined();
  });
});
