import { describe, expect, it } from 'vitest';

import { ACTION_REASON, getAsAgent, postAsAgent } from '../support/back-office.js';
import { connectToChat, openConversation } from '../support/chat.js';
import { createDisputedParcel, settleDispute } from '../support/disputes.js';
import {
  createBookedParcel,
  createOfferedParcel,
  createPublishedParcel,
} from '../support/parcels.js';
import { listPushTitles } from '../support/pushes.js';
import { runJobs, server, useTestServer } from '../support/test-server.js';
import { answerTicket, createAgent, createTicket, getTicket } from '../support/tickets.js';
import { createUser, type TestUser, uploadPhoto } from '../support/users.js';

useTestServer();

async function readLastMail({ email }: TestUser) {
  await runJobs();
  return server.inbox.listMails(email)[0]?.text;
}

describe('a listing that was taken down', () => {
  async function createTakenDownListing() {
    const sender = await createUser();
    const photoId = await uploadPhoto(sender, 'parcel');
    const { parcelId } = await createPublishedParcel({ sender, form: { photoIds: [photoId] } });
    await postAsAgent(`parcels/${parcelId}/cancel`);
    const listStatuses = async (user: TestUser) => [
      (await user.get(`/parcels/${parcelId}`)).status,
      (await user.get(`/photos/${photoId}`)).status,
    ];
    return { sender, listStatuses };
  }

  async function createTakenDownOffer() {
    const sender = await createUser();
    const photoIds = [await uploadPhoto(sender, 'parcel')];
    const parcel = await createOfferedParcel({ sender, form: { photoIds } });
    await parcel.driver.post(`/parcels/${parcel.parcelId}/reports`, { reason: 'abuse' });
    await postAsAgent(`parcels/${parcel.parcelId}/cancel`);
    return parcel;
  }

  it.each(['/conversations', '/deliveries?stage=finished', '/tickets'])(
    'has only its reference for a title in %s of a driver who had offered',
    async (path) => {
      const { driver } = await createTakenDownOffer();
      const [{ parcel }] = (await driver.get(path).expect(200)).body.items;
      expect(parcel).toMatchObject({ title: parcel.reference, photoId: null });
    },
  );

  it("keeps its title out of that driver's message pushes", async () => {
    const { sender, driver, parcelId } = await createTakenDownOffer();
    await runJobs();
    const chat = await connectToChat(sender, await openConversation(driver, parcelId));
    await chat.sendMessage('Still interested?');
    expect((await listPushTitles(driver))[0]).toMatch(/^Alex P\. · HY-\d+$/);
  });

  it("keeps its title in its sender's conversations", async () => {
    const { sender } = await createTakenDownOffer();
    expect((await sender.get('/conversations')).body.items[0].parcel.title).toBe('Two-seat sofa');
  });

  it('keeps its title in the report that agents read', async () => {
    const { parcelId } = await createTakenDownOffer();
    expect((await getAsAgent('tickets', { parcelId })).items[0].parcel.title).toBe('Two-seat sofa');
  });

  it('is hidden from other users, with its photos', async () => {
    const { listStatuses } = await createTakenDownListing();
    expect(await listStatuses(await createUser())).toEqual([404, 404]);
  });

  it('stays readable for its sender', async () => {
    const { sender, listStatuses } = await createTakenDownListing();
    expect(await listStatuses(sender)).toEqual([200, 200]);
  });

  it("is among the agent actions on its sender's page", async () => {
    const { sender } = await createTakenDownListing();
    expect((await getAsAgent('audit-entries', { userId: sender.id })).items).toMatchObject([
      { action: 'cancel_parcel' },
    ]);
  });
});

it.each([
  ['cancel', {}],
  ['handovers', { action: 'pickup' }],
])("keeps an agent's reason for %s out of the route sheet", async (path, form) => {
  const { driver, parcelId } = await createBookedParcel();
  await postAsAgent(`parcels/${parcelId}/${path}`, form);

  const { body } = await driver.get(`/parcels/${parcelId}/route-sheet`);

  expect(body.events.at(-1)).toMatchObject({ actorRole: 'agent', reason: null });
});

describe('a suspension', () => {
  async function createSuspendedUser() {
    const user = await createUser();
    await postAsAgent(`users/${user.id}/suspend`);
    return user;
  }

  it('is e-mailed with its reason', async () => {
    expect(await readLastMail(await createSuspendedUser())).toContain(ACTION_REASON);
  });

  it('opens a thread in which the user can contest it', async () => {
    const user = await createSuspendedUser();
    expect((await user.get('/tickets')).body.items).toMatchObject([
      { kind: 'suspension', body: ACTION_REASON },
    ]);
  });

  it('is followed by an e-mail when it ends', async () => {
    const user = await createSuspendedUser();
    await runJobs();
    await postAsAgent(`users/${user.id}/reinstate`);
    expect(await readLastMail(user)).toContain('active again');
  });

  it('is refused to an agent who has had a dispute with the user', async () => {
    const sender = await createAgent();
    const parcel = await createDisputedParcel({ sender });
    await settleDispute(parcel, { outcome: 'pay' }).expect(200);

    const { body } = await postAsAgent(`users/${parcel.driver.id}/suspend`, {}, sender);

    expect(body.code).toBe('agent_is_party');
  });
});

describe('an agent who has booked a driver', () => {
  async function createAgentBooking() {
    const agent = await createAgent();
    const { driver } = await createBookedParcel({ sender: agent });
    return { agent, driver };
  }

  it('cannot remove their payout account', async () => {
    const { agent, driver } = await createAgentBooking();
    const { body } = await postAsAgent(`users/${driver.id}/wallet/remove-account`, {}, agent);
    expect(body.code).toBe('agent_is_party');
  });

  it('cannot write to them as support', async () => {
    const { agent, driver } = await createAgentBooking();
    const form = { userId: driver.id, topic: 'other', body: 'Please cancel this booking.' };
    expect((await postAsAgent('tickets', form, agent)).body.code).toBe('agent_is_party');
  });

  it('cannot close their ticket', async () => {
    const { agent, driver } = await createAgentBooking();
    const { ticketId } = await createTicket({}, driver);
    const { body } = await postAsAgent(`tickets/${ticketId}/close`, {}, agent);
    expect(body.code).toBe('agent_is_party');
  });
});

describe('a report', () => {
  async function createReport(form: object = {}) {
    const { sender: user, driver } = await createOfferedParcel();
    const { body } = await user.post(`/users/${driver.id}/reports`, { reason: 'abuse', ...form });
    return { user, driver, ticketId: body.id as string };
  }

  it('lets an agent read the chat of the two users', async () => {
    const { ticketId } = await createReport();
    expect((await getAsAgent(`tickets/${ticketId}/chat-messages`)).items).toMatchObject([
      { event: 'offer_pending' },
    ]);
  });

  it('audits each reading of that chat', async () => {
    const { ticketId } = await createReport();
    await getAsAgent(`tickets/${ticketId}/chat-messages`);
    await getAsAgent(`tickets/${ticketId}/chat-messages`);

    const { items } = await getAsAgent('audit-entries', { ticketId, action: 'read_chat' });

    expect(items).toHaveLength(2);
  });

  it("cannot attach other users' chat", async () => {
    const { driver } = await createOfferedParcel();
    const [{ id: conversationId }] = (await driver.get('/conversations')).body.items;

    const { ticketId } = await createReport({ conversationId });

    expect((await getAsAgent(`tickets/${ticketId}`)).reportedChat).toBeNull();
  });

  it('e-mails its outcome to its author', async () => {
    const { user, ticketId } = await createReport();
    await postAsAgent(`tickets/${ticketId}/close`, { reportOutcome: 'no_breach' });
    expect(await readLastMail(user)).toContain('nothing that breaks our rules');
  });

  it('ends as action_taken once the reported user is suspended', async () => {
    const report = await createReport();
    await postAsAgent(`users/${report.driver.id}/suspend`);
    await postAsAgent(`tickets/${report.ticketId}/close`);
    expect((await getTicket(report)).reportOutcome).toBe('action_taken');
  });
});

it('lets an agent start a thread with a user', async () => {
  const user = await createUser();

  await postAsAgent('tickets', {
    userId: user.id,
    topic: 'payment',
    body: 'Your bank refused it.',
  });

  expect((await user.get('/tickets')).body.items).toMatchObject([
    { kind: 'agent_message', body: 'Your bank refused it.', unreadCount: 1 },
  ]);
});

it('refuses a reply to a deleted user', async () => {
  const { user, ticketId } = await createTicket();
  await user.delete('/me').expect(204);

  expect((await answerTicket(await createAgent(), ticketId)).body.code).toBe('user_deleted');
});
