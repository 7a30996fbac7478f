import { describe, expect, it } from 'vitest';

import {
  connectToChat,
  createConversation,
  listMessages,
  openConversation,
} from '../support/chat.js';
import {
  bookOffer,
  createBookedParcel,
  createCompletedParcel,
  createOfferedParcel,
  createPublishedParcel,
  sendOffer,
} from '../support/parcels.js';
import { useTestServer } from '../support/test-server.js';
import { createUser } from '../support/users.js';

useTestServer();

/** A booked parcel, and a second driver whose offer lost. */
async function createDeclinedDriver() {
  const parcel = await createOfferedParcel();
  const driver = await createUser();
  await sendOffer(driver, parcel).expect(200);
  await bookOffer(parcel, parcel.offerId);
  return { driver, conversationId: await openConversation(driver, parcel.parcelId) };
}

describe('opening', () => {
  it('keeps one conversation per parcel and driver', async () => {
    const { parcelId } = await createPublishedParcel();
    const driver = await createUser();
    const [firstId, secondId] = await Promise.all([
      openConversation(driver, parcelId),
      openConversation(driver, parcelId),
    ]);
    expect(secondId).toBe(firstId);
  });

  it('lets the sender open the conversation of a driver who has offered', async () => {
    const { sender, driver, parcelId } = await createOfferedParcel();
    const { body } = await sender.post('/conversations', { parcelId, driverId: driver.id });
    expect(body).toMatchObject({ viewerRole: 'sender', counterpart: { displayName: 'Karim B.' } });
  });

  it('does not let the sender start one', async () => {
    const { sender, parcelId } = await createPublishedParcel();
    const { body } = await sender.post('/conversations', {
      parcelId,
      driverId: (await createUser()).id,
    });
    expect(body.code).toBe('not_found');
  });

  it("refuses one on the caller's own parcel", async () => {
    const { sender, parcelId } = await createPublishedParcel();
    expect((await sender.post('/conversations', { parcelId })).body.code).toBe('own_parcel');
  });

  it('refuses a new one on a booked parcel', async () => {
    const { parcelId } = await createBookedParcel();
    const { body } = await (await createUser()).post('/conversations', { parcelId });
    expect(body.code).toBe('parcel_unavailable');
  });
});

describe('the list', () => {
  it('leaves out a conversation with no message', async () => {
    const { sender } = await createConversation();
    expect((await sender.get('/conversations')).body.items).toEqual([]);
  });

  it('puts the conversation with the latest message first', async () => {
    const { sender, driver, conversationId } = await createConversation();
    await createOfferedParcel({ sender });
    await (await connectToChat(driver, conversationId)).sendMessage('Hello');
    expect((await sender.get('/conversations')).body.items).toMatchObject([
      { lastMessage: { body: 'Hello' }, unreadCount: 1 },
      { lastMessage: { event: 'offer_pending' }, unreadCount: 0 },
    ]);
  });

  it('counts the unread messages of later pages too', async () => {
    const { sender, driver, conversationId } = await createConversation();
    await (await connectToChat(driver, conversationId)).sendMessage('Hello');
    await createOfferedParcel({ sender });
    expect((await sender.get('/conversations?limit=1')).body.unreadCount).toBe(1);
  });

  it('continues from its cursor', async () => {
    const { sender, parcelId } = await createOfferedParcel();
    await createOfferedParcel({ sender });
    const { nextCursor } = (await sender.get('/conversations?limit=1')).body;
    const { body } = await sender.get(`/conversations?limit=1&cursor=${nextCursor}`);
    expect(body).toMatchObject({ items: [{ parcel: { id: parcelId } }], nextCursor: null });
  });

  it('hides the agreed price from a driver who was not booked', async () => {
    const { driver } = await createDeclinedDriver();
    expect((await driver.get('/conversations')).body.items).toMatchObject([
      { agreedPriceCents: null },
    ]);
  });
});

describe('the history', () => {
  it('pages from the newest message to the oldest', async () => {
    const { driver, conversationId } = await createConversation();
    const chat = await connectToChat(driver, conversationId);
    for (const body of ['First', 'Second', 'Third']) {
      await chat.sendMessage(body);
    }
    const path = `/conversations/${conversationId}/messages?limit=2`;
    const { nextCursor } = (await driver.get(path)).body;
    expect((await driver.get(`${path}&cursor=${nextCursor}`)).body).toMatchObject({
      items: [{ body: 'First' }],
      nextCursor: null,
    });
  });

  it('records each step from the offer to the completion', async () => {
    const { driver, parcelId } = await createCompletedParcel();
    expect(await listMessages(driver, await openConversation(driver, parcelId))).toMatchObject([
      { event: 'offer_pending', priceCents: 6000 },
      { event: 'offer_accepted' },
      { event: 'booked', priceCents: 6000 },
      { event: 'picked_up' },
      { event: 'delivered' },
      { event: 'completed' },
    ]);
  });

  it("keeps a booking out of another driver's conversation", async () => {
    const { driver, conversationId } = await createDeclinedDriver();
    expect(await listMessages(driver, conversationId)).toMatchObject([
      { event: 'offer_pending' },
      { event: 'offer_declined' },
    ]);
  });
});
