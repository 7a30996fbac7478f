import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, it } from 'vitest';

import { createBookedParcel, createPublishedParcel } from '../support/parcels.js';
import { listPushes } from '../support/pushes.js';
import { listItemIds } from '../support/routes.js';
import { connectUser } from '../support/sockets.js';
import { advanceClock, useTestServer } from '../support/test-server.js';
import {
  answerTicket,
  closeTicket,
  createAgent,
  createTicket,
  getTicket,
  listTicketMessages,
} from '../support/tickets.js';
import { createUser, type TestUser } from '../support/users.js';

useTestServer();

let agent: TestUser;
beforeEach(async () => {
  agent = await createAgent();
});

async function getAgentTicket(ticketId: string) {
  return (await agent.get(`/agent/tickets/${ticketId}`).expect(200)).body;
}

async function listTicketIds(query: object) {
  return listItemIds((await agent.get('/agent/tickets').query(query).expect(200)).body);
}

describe('the queue', () => {
  it.each([
    { order: undefined, expectedBodies: ['First', 'Second'] },
    { order: 'newest', expectedBodies: ['Second', 'First'] },
  ])('is paged as $expectedBodies for order $order', async ({ order, expectedBodies }) => {
    const { user } = await createTicket({ body: 'First' });
    await createTicket({ body: 'Second' }, user);
    const getPage = async (cursor?: string) =>
      (await agent.get('/agent/tickets').query({ userId: user.id, limit: 1, order, cursor })).body;

    const firstPage = await getPage();
    const secondPage = await getPage(firstPage.nextCursor);
    expect([firstPage.items[0].body, secondPage.items[0].body]).toEqual(expectedBodies);
  });

  it.each([{ status: 'open' }, { topic: 'account' }, { assignee: 'none' }])(
    'filters by %o',
    async (filter) => {
      const { user, ticketId } = await createTicket({ topic: 'account' });
      await answerTicket(agent, (await createTicket({}, user)).ticketId);
      expect(await listTicketIds({ ...filter, userId: user.id })).toEqual([ticketId]);
    },
  );

  it.each(['number', 'name', 'email', 'parcelTitle', 'messageWord'] as const)(
    'finds a ticket by %s',
    async (field) => {
      const [name, parcelTitle, messageWord] = [randomUUID(), randomUUID(), `invoice${field}`];
      const sender = await createUser({ displayName: name });
      const { parcelId } = await createPublishedParcel({ sender, form: { title: parcelTitle } });
      const ticket = await createTicket({ parcelId, body: `My ${messageWord} is wrong` }, sender);
      const texts = {
        number: `#${ticket.ticketNumber}`,
        email: sender.email,
        name,
        parcelTitle,
        messageWord,
      };
      expect(await listTicketIds({ q: texts[field].toUpperCase() })).toEqual([ticket.ticketId]);
    },
  );

  it.each(['%', '_', '\\', "'; --", '!&|:*'])('searches for %s as plain text', async (text) => {
    await createTicket();
    expect(await listTicketIds({ q: text })).toEqual([]);
  });

  it("does not restart the wait at the user's second message", async () => {
    const { user, ticketId } = await createTicket();
    await advanceClock({ hours: 5 });
    await user.post(`/tickets/${ticketId}/messages`, { body: 'Any news?' }).expect(204);
    const ticket = await getAgentTicket(ticketId);
    expect(ticket.statusChangedAt).toBe(ticket.createdAt);
  });
});

describe("an agent's answer", () => {
  it("reaches the thread under the agent's name", async () => {
    const ticket = await createTicket();
    await answerTicket(agent, ticket.ticketId);
    expect((await listTicketMessages(ticket))[0]).toMatchObject({
      isFromAgent: true,
      authorName: 'Inès L.',
      body: 'At booking.',
    });
  });

  it('is pushed with a link to its ticket', async () => {
    const { user, ticketId } = await createTicket();
    await answerTicket(agent, ticketId);
    expect(await listPushes(user)).toMatchObject([
      { body: 'At booking.', data: { url: `hayon://tickets/${ticketId}` } },
    ]);
  });

  it('refreshes an open app', async () => {
    const { user, ticketId } = await createTicket();
    const connection = await connectUser(user);
    await answerTicket(agent, ticketId);
    expect(await connection.waitForPayload('resource.changed')).toEqual({
      resource: 'ticket',
      id: ticketId,
    });
  });

  it('assigns the ticket to the first agent who answers', async () => {
    const { ticketId } = await createTicket();
    await answerTicket(agent, ticketId);
    await answerTicket(await createAgent(), ticketId).expect(204);
    expect((await getAgentTicket(ticketId)).assignee.id).toBe(agent.id);
  });
});

describe('an agent', () => {
  it('sees the user and the parcel beside a ticket', async () => {
    const { driver, parcelId } = await createBookedParcel();
    const { ticketId } = await createTicket({ parcelId }, driver);
    expect(await getAgentTicket(ticketId)).toMatchObject({
      user: { email: driver.email, phone: '+33639985678' },
      userRole: 'driver',
      parcel: { id: parcelId, status: 'booked' },
    });
  });

  it("can take over a colleague's ticket", async () => {
    const { ticketId } = await createTicket();
    await answerTicket(await createAgent(), ticketId);
    await agent.post(`/agent/tickets/${ticketId}/assign`);
    expect(await listTicketIds({ assignee: 'me' })).toEqual([ticketId]);
  });

  it('can close a ticket', async () => {
    const ticket = await createTicket();
    await closeTicket(agent, ticket.ticketId);
    expect((await getTicket(ticket)).status).toBe('closed');
  });

  it('cannot answer their own ticket', async () => {
    const { ticketId } = await createTicket({}, agent);
    expect((await answerTicket(agent, ticketId)).body.code).toBe('agent_is_party');
  });
});
