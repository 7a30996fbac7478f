import { beforeEach, describe, expect, it } from 'vitest';

import {
  createBookedParcel,
  createCompletedParcel,
  createPublishedParcel,
  getShipment,
  PLACE_IDS,
} from '../support/parcels.js';
import { listItemIds } from '../support/routes.js';
import { server, useTestServer } from '../support/test-server.js';
import { createAgent } from '../support/tickets.js';
import { createUser, type TestUser } from '../support/users.js';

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

async function searchTitles(user: TestUser, q: string, path = '/shipments') {
  const { body } = await user.get(path).query({ q }).expect(200);
  return body.items.map(({ title }: { title: string }) => title);
}

describe("among a sender's two shipments", () => {
  const TITLE = 'Canapé d’angle';
  let sender: TestUser;
  let reference: string;

  beforeEach(async () => {
    ({ sender } = await createPublishedParcel());
    const form = { title: TITLE, drop: { placeId: PLACE_IDS.lyon, addressLine: '2 rue Mercière' } };
    ({ reference } = await getShipment(await createPublishedParcel({ sender, form })));
  });

  it.each(["CANAPE d'angle", 'lyo', 'macon lyon'])('"%s" finds one', async (text) => {
    expect(await searchTitles(sender, text)).toEqual([TITLE]);
  });

  it.each(['HY-', 'hy ', ''])('the reference with prefix "%s" finds one', async (prefix) => {
    expect(await searchTitles(sender, reference.replace('HY-', prefix))).toEqual([TITLE]);
  });

  it('the reference finds none for another user', async () => {
    expect(await searchTitles(await createUser(), reference)).toEqual([]);
  });

  it('the reference finds one for an agent', async () => {
    const agent = await createAgent();
    expect(await searchTitles(agent, reference, '/agent/parcels')).toEqual([TITLE]);
  });
});

it('finds a title by a number that could be a reference', async () => {
  const { sender } = await createPublishedParcel({ form: { title: 'Lego 75192' } });
  expect(await searchTitles(sender, '75192')).toEqual(['Lego 75192']);
});

it('searches finished shipments too', async () => {
  const { sender } = await createCompletedParcel();
  expect(await searchTitles(sender, 'sofa')).toEqual(['Two-seat sofa']);
});

it.each(['sender', 'driver'] as const)("puts the reference in the %s's e-mail", async (role) => {
  const parcel = await createBookedParcel();
  const { reference } = await getShipment(parcel);
  expect(server.inbox.listMails(parcel[role].email).at(-1)?.text).toContain(reference);
});
