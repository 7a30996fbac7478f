import { expect, it } from 'vitest';

import { createCompletedParcel, createPublishedParcel } from '../support/parcels.js';
import { listItemIds } from '../support/routes.js';
import { useTestServer } from '../support/test-server.js';

useTestServer();

it("lists only the caller's shipments", async () => {
  await createPublishedParcel();
  const { sender, parcelId } = await createPublishedParcel();
  expect(listItemIds((await sender.get('/shipments')).body)).toEqual([parcelId]);
});

it('lists finished shipments apart from active ones', async () => {
  const { sender, parcelId: finishedId } = await createCompletedParcel();
  const { parcelId: activeId } = await createPublishedParcel({ sender });
  expect(listItemIds((await sender.get('/shipments?stage=active')).body)).toEqual([activeId]);
  expect(listItemIds((await sender.get('/shipments?stage=finished')).body)).toEqual([finishedId]);
});

it('continues with older shipments on the next page', async () => {
  const { sender, parcelId: olderId } = await createPublishedParcel();
  await createPublishedParcel({ sender });
  const { nextCursor } = (await sender.get('/shipments?limit=1')).body;
  const { body } = await sender.get(`/shipments?limit=1&cursor=${nextCursor}`);
  expect(body).toMatchObject({ items: [{ id: olderId }], nextCursor: null });
});
