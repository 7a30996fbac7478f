import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { connectToChat, openConversation } from '../support/chat.js';
import {
  createDisputedParcel,
  getAgentDispute,
  reportProblem,
  settleDispute,
} from '../support/disputes.js';
import { createDeliveredParcel, createPickedUpParcel, submitHandover } from '../support/parcels.js';
import { server, useTestServer } from '../support/test-server.js';
import { createAgent } from '../support/tickets.js';
import { createUser, type TestUser, uploadPhoto } from '../support/users.js';

useTestServer();

async function listDisputedParcelIds(agent: TestUser, query: object): Promise<string[]> {
  const { body } = await agent.get('/agent/disputes').query(query).expect(200);
  return body.items.map((dispute: { parcelId: string }) => dispute.parcelId);
}

describe('the list of disputes', () => {
  it('starts with the oldest', async () => {
    const { agent, driver, parcelId } = await createDisputedParcel();
    const laterParcel = await createDisputedParcel({ driver });
    expect(await listDisputedParcelIds(agent, { userId: driver.id })).toEqual([
      parcelId,
      laterParcel.parcelId,
    ]);
  });

  it('filters by status', async () => {
    const { agent, sender, parcelId } = await createDisputedParcel();
    await settleDispute(await createDisputedParcel({ sender }), { outcome: 'pay' });
    const query = { userId: sender.id, status: 'open' };
    expect(await listDisputedParcelIds(agent, query)).toEqual([parcelId]);
  });

  it.each(['title', 'sender', 'driver'] as const)('finds a dispute by its %s', async (field) => {
    const title = randomUUID();
    const { agent, sender, driver, parcelId } = await createDisputedParcel({ form: { title } });
    const texts = { title, sender: sender.email, driver: driver.email };
    expect(await listDisputedParcelIds(agent, { q: texts[field] })).toEqual([parcelId]);
  });
});

describe("a dispute's detail", () => {
  it('lists the photos from the listing to the claim', async () => {
    const sender = await createUser();
    const form = { photoIds: [await uploadPhoto(sender, 'parcel')] };
    const parcel = await createDeliveredParcel({ sender, form });
    await reportProblem(parcel, { photoIds: [await uploadPhoto(sender, 'claim')] });

    const { evidence } = await getAgentDispute({ ...parcel, agent: await createAgent() });
    expect(evidence).toMatchObject([
      { kind: 'listing' },
      { kind: 'pickup' },
      { kind: 'delivery' },
      { kind: 'claim' },
    ]);
  });

  it('gives the history with its actors and amounts', async () => {
    expect((await getAgentDispute(await createDisputedParcel())).history).toMatchObject([
      { status: 'disputed', actorName: 'Camille R.', amountCents: 30_000 },
      { status: 'delivered', actorName: 'Karim B.', amountCents: null },
      { status: 'picked_up', actorName: 'Karim B.', amountCents: null },
      { status: 'booked', actorName: 'Camille R.', amountCents: 8600 },
      { status: 'published', actorName: 'Camille R.', amountCents: null },
    ]);
  });

  it("gives a handover's device time beside the server's", async () => {
    const parcel = await createPickedUpParcel();
    const deviceTime = '2027-03-08T05:30:00.000Z';
    await submitHandover(parcel, 'delivery', { deviceTime });
    await reportProblem(parcel);

    const { history } = await getAgentDispute({ ...parcel, agent: await createAgent() });
    expect(history[1]).toMatchObject({ deviceTime, createdAt: server.clock.now().toISOString() });
  });

  it('shows the whole payment in escrow', async () => {
    expect((await getAgentDispute(await createDisputedParcel())).money).toMatchObject({
      paymentStatus: 'captured',
      escrowCents: 8600,
      movements: [{ kind: 'payment', amountCents: 8600 }],
    });
  });

  it("counts each party's earlier disputes", async () => {
    const { driver } = await createDisputedParcel();
    expect(await getAgentDispute(await createDisputedParcel({ driver }))).toMatchObject({
      sender: { earlierDisputeCount: 0 },
      driver: { earlierDisputeCount: 1 },
    });
  });

  it("includes the parties' chat", async () => {
    const { agent, driver, parcelId } = await createDisputedParcel();
    const chat = await connectToChat(driver, await openConversation(driver, parcelId));
    await chat.sendMessage('It was torn already.');

    const response = await agent.get(`/agent/disputes/${parcelId}/chat-messages`);
    expect(response.body.items[0].body).toBe('It was torn already.');
  });
});
