import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { PARTIAL_CONTENT } from '../support/drafts.js';
import { buildParcelForm, createPublishedParcel } from '../support/parcels.js';
import { connectUser } from '../support/sockets.js';
import { useTestServer } from '../support/test-server.js';
import { createUser, type TestUser } from '../support/users.js';

useTestServer();

async function connectOtherDevice(sender: TestUser) {
  const socket = await connectUser(sender);
  return () => socket.listPayloads('resource.changed');
}

it("tells the sender's other devices of an edit", async () => {
  const { sender, parcelId: id, form } = await createPublishedParcel();
  const listChanges = await connectOtherDevice(sender);
  await sender.put(`/parcels/${id}`, { ...form, suggestedPriceCents: 7000 }).expect(200);
  await expect.poll(listChanges, { timeout: 5000 }).toContainEqual({ resource: 'parcel', id });
});

it("tells the sender's other devices of a saved draft", async () => {
  const [sender, id] = [await createUser(), randomUUID()];
  const listChanges = await connectOtherDevice(sender);
  await sender.put(`/drafts/${id}`, PARTIAL_CONTENT).expect(200);
  await expect.poll(listChanges, { timeout: 5000 }).toContainEqual({ resource: 'draft', id });
});

it("tells the sender's other devices of a saved address", async () => {
  const [sender, id] = [await createUser(), randomUUID()];
  const listChanges = await connectOtherDevice(sender);
  await sender.put(`/saved-addresses/${id}`, { stop: buildParcelForm().pickup }).expect(200);
  await expect.poll(listChanges, { timeout: 5000 }).toContainEqual({ resource: 'address', id });
});
