import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { drafts } from '../../src/database/schema/drafts.js';
import { PARTIAL_CONTENT } from '../support/drafts.js';
import { buildParcelForm, createPublishedParcel, getShipment } from '../support/parcels.js';
import { cancelParcel } from '../support/payments.js';
import { listItemIds } from '../support/routes.js';
import { server, useTestServer } from '../support/test-server.js';
import { createUser, type TestUser, uploadPhoto } from '../support/users.js';

useTestServer();

async function createDraft(existingSender?: TestUser) {
  const sender = existingSender ?? (await createUser());
  const draftId = randomUUID();
  const path = `/drafts/${draftId}`;
  await sender.put(path, PARTIAL_CONTENT).expect(200);
  return { sender, draftId, path };
}

async function listDraftIds(sender: TestUser) {
  return listItemIds((await sender.get('/drafts').expect(200)).body);
}

describe('a draft', () => {
  it('keeps a partial form as typed, with its place labels and its step', async () => {
    const { sender, path } = await createDraft();
    expect((await sender.get(path)).body.content).toEqual(PARTIAL_CONTENT);
  });

  it('is replaced when it is saved again', async () => {
    const { sender, path } = await createDraft();
    await sender.put(path, { ...PARTIAL_CONTENT, title: 'Dryer' }).expect(200);
    expect((await sender.get('/drafts')).body.items).toMatchObject([
      { content: { title: 'Dryer' } },
    ]);
  });

  it('is a conflict when it was read before another save', async () => {
    const { sender, path } = await createDraft();
    await sender.put(path, { ...PARTIAL_CONTENT, title: 'Dryer' }).expect(200);
    const { body } = await sender.put(path, { ...PARTIAL_CONTENT, expectedVersion: 1 });
    expect(body.code).toBe('conflict');
  });

  it('is saved once when the same request is sent twice', async () => {
    const { sender, path } = await createDraft();
    const form = { ...PARTIAL_CONTENT, title: 'Dryer', expectedVersion: 1 };
    await sender.put(path, form).expect(200);
    expect((await sender.put(path, form).expect(200)).body.version).toBe(2);
  });

  it('has the description limit of publishing', async () => {
    const { sender, path } = await createDraft();
    const { body } = await sender.put(path, { ...PARTIAL_CONTENT, description: 'a'.repeat(1001) });
    expect(body.fieldErrors).toEqual([{ field: 'description', code: 'too_long', limit: 1000 }]);
  });

  it('is refused when the sender has 50 others', async () => {
    const sender = await createUser();
    const row = { senderId: sender.id, content: PARTIAL_CONTENT, updatedAt: server.clock.now() };
    await server.database.executor.insert(drafts).values(Array(49).fill(row));
    await createDraft(sender);
    const { body } = await sender.put(`/drafts/${randomUUID()}`, PARTIAL_CONTENT);
    expect(body.code).toBe('draft_limit_reached');
  });

  it('is listed before older ones', async () => {
    const { sender, draftId: olderId } = await createDraft();
    const { draftId: newerId } = await createDraft(sender);
    expect(await listDraftIds(sender)).toEqual([newerId, olderId]);
  });

  it('can be deleted', async () => {
    const { sender, path } = await createDraft();
    await sender.delete(path).expect(204);
    expect(await listDraftIds(sender)).toEqual([]);
  });

  it('is removed when a parcel is published with its id', async () => {
    const { sender, draftId } = await createDraft();
    await sender.post('/parcels', buildParcelForm({ id: draftId })).expect(200);
    expect(await listDraftIds(sender)).toEqual([]);
  });

  it('stays when publishing is refused', async () => {
    const { sender, draftId } = await createDraft();
    const form = buildParcelForm({ id: draftId, windowStart: '2027-03-01' });
    await sender.post('/parcels', form).expect(400);
    expect(await listDraftIds(sender)).toEqual([draftId]);
  });

  it('cannot be saved once it is published', async () => {
    const { sender, parcelId } = await createPublishedParcel();
    const { body } = await sender.put(`/drafts/${parcelId}`, PARTIAL_CONTENT);
    expect(body.code).toBe('action_not_allowed');
  });

  it("refuses another user's photo", async () => {
    const { sender, path } = await createDraft();
    const photoIds = [await uploadPhoto(await createUser(), 'parcel')];
    const { body } = await sender.put(path, { ...PARTIAL_CONTENT, photoIds });
    expect(body.code).toBe('photo_not_found');
  });
});

describe("another user's draft", () => {
  it('cannot be overwritten', async () => {
    const { sender, path } = await createDraft();
    const otherUser = await createUser();
    await otherUser.put(path, { ...PARTIAL_CONTENT, title: 'Dryer' }).expect(404);
    expect((await sender.get(path)).body.content.title).toBe('Washing machine');
  });

  it('cannot be deleted', async () => {
    const { sender, draftId, path } = await createDraft();
    const otherUser = await createUser();
    await otherUser.delete(path);
    expect(await listDraftIds(sender)).toEqual([draftId]);
  });
});

describe('posting again', () => {
  async function createCancelledParcel() {
    const parcel = await createPublishedParcel();
    await cancelParcel(parcel.sender, parcel.parcelId);
    return parcel;
  }

  async function createRepublishedParcel() {
    const parcel = await createCancelledParcel();
    const { body: copy } = await parcel.sender.post(`/parcels/${parcel.parcelId}/copy`).expect(200);
    await parcel.sender.post('/parcels', { ...parcel.form, id: copy.id }).expect(200);
    return { ...parcel, copyId: copy.id };
  }

  it('copies a cancelled parcel to a draft that opens on its dates', async () => {
    const { sender, parcelId, form } = await createCancelledParcel();
    const { body: copy } = await sender.post(`/parcels/${parcelId}/copy`).expect(200);
    expect((await sender.get(`/drafts/${copy.id}`)).body.content).toMatchObject({
      step: 'dates',
      title: 'Two-seat sofa',
      pickup: { placeLabel: 'Mâcon (71000)', addressLine: '14 rue Carnot' },
      windowStart: form.windowStart,
      suggestedPrice: '60',
    });
  });

  it('makes one draft however often it is requested', async () => {
    const { sender, parcelId } = await createCancelledParcel();
    await Promise.all([1, 2, 3].map(() => sender.post(`/parcels/${parcelId}/copy`).expect(200)));
    expect(await listDraftIds(sender)).toHaveLength(1);
  });

  it('links the original to its published copy', async () => {
    const parcel = await createRepublishedParcel();
    expect((await getShipment(parcel)).copyParcelId).toBe(parcel.copyId);
  });

  it('is no longer an allowed action once the copy is published', async () => {
    expect((await getShipment(await createRepublishedParcel())).allowedActions).toEqual([]);
  });

  it('makes no second draft once the copy is published', async () => {
    const { sender, parcelId } = await createRepublishedParcel();
    expect((await sender.post(`/parcels/${parcelId}/copy`)).body.code).toBe('conflict');
  });

  it('leaves out dates that have passed', async () => {
    const { sender, parcelId } = await createCancelledParcel();
    server.clock.setTime(new Date('2027-03-13T09:00:00+01:00'));
    const { body } = await sender.post(`/parcels/${parcelId}/copy`);
    expect(body.content).toMatchObject({ windowStart: null, windowEnd: null });
  });

  it('is refused for a parcel that is not cancelled', async () => {
    const { sender, parcelId } = await createPublishedParcel();
    expect((await sender.post(`/parcels/${parcelId}/copy`)).body.code).toBe('action_not_allowed');
  });
});
