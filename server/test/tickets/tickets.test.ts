import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createOfferedParcel } from '../support/parcels.js';
import { useTestServer } from '../support/test-server.js';
import {
  answerTicket,
  closeTicket,
  createAgent,
  createTicket,
  getTicket,
  listTicketMessages,
} from '../support/tickets.js';
import { createUser, uploadPhoto } from '../support/users.js';

useTestServer();

describe('a new ticket', () => {
  it('is open and has no automated answer', async () => {
    expect(await getTicket(await createTicket())).toMatchObject({
      status: 'open',
      body: 'When is my card charged?',
      hasAgentReply: false,
    });
  });

  it.each(['sender', 'driver'] as const)('can name a parcel of its %s', async (role) => {
    const parcel = await createOfferedParcel();
    const ticket = await createTicket({ parcelId: parcel.parcelId }, parcel[role]);
    expect((await getTicket(ticket)).parcel.title).toBe('Two-seat sofa');
  });

  it('needs a text', async () => {
    const response = await (await createUser()).post('/tickets', { topic: 'other', body: '  ' });
    expect(response.body.fieldErrors).toMatchObject([{ field: 'body' }]);
  });

  it('is stored once when two copies arrive together', async () => {
    const user = await createUser();
    const form = { clientId: randomUUID() };
    await Promise.all([createTicket(form, user), createTicket(form, user)]);
    expect((await user.get('/tickets')).body.items).toHaveLength(1);
  });

  it('is accepted from a suspended user', async () => {
    const ticket = await createTicket({}, await createUser({ suspendedAt: new Date(0) }));
    expect((await getTicket(ticket)).status).toBe('open');
  });

  it('keeps markup, SQL and emoji as text', async () => {
    const ticket = await createTicket({ body: "<b>'; -- % =1+1 🛋️\0" });
    expect((await getTicket(ticket)).body).toBe("<b>'; -- % =1+1 🛋️");
  });

  it('is refused after 20 in an hour', async () => {
    const user = await createUser();
    await Promise.all(Array.from({ length: 20 }, () => createTicket({}, user)));
    const response = await user.post('/tickets', { topic: 'other', body: 'Hello' });
    expect(response.body.code).toBe('rate_limited');
  });
});

describe("a user's reply", () => {
  it.each([
    ['answered', answerTicket],
    ['closed', closeTicket],
  ])('reopens a ticket that is %s', async (_, changeStatus) => {
    const ticket = await createTicket();
    await changeStatus(await createAgent(), ticket.ticketId).expect(204);
    await ticket.user.post(`/tickets/${ticket.ticketId}/messages`, { body: 'One more thing' });
    expect((await getTicket(ticket)).status).toBe('open');
  });

  it('can be a photo alone', async () => {
    const ticket = await createTicket();
    const photoId = await uploadPhoto(ticket.user, 'claim');
    await ticket.user.post(`/tickets/${ticket.ticketId}/messages`, { photoId });
    expect((await listTicketMessages(ticket))[0]).toMatchObject({ body: '', photoId });
  });

  it("cannot attach another user's photo", async () => {
    const { user, ticketId } = await createTicket();
    const photoId = await uploadPhoto(await createUser(), 'claim');
    const response = await user.post(`/tickets/${ticketId}/messages`, { photoId });
    expect(response.body.code).toBe('photo_not_found');
  });

  it('cannot be empty', async () => {
    const { user, ticketId } = await createTicket();
    const response = await user.post(`/tickets/${ticketId}/messages`, { body: '' });
    expect(response.body.fieldErrors).toEqual([{ field: 'body', code: 'required' }]);
  });
});

describe("a user's tickets", () => {
  it('count each answer as unread', async () => {
    const ticket = await createTicket();
    const agent = await createAgent();
    await answerTicket(agent, ticket.ticketId);
    await answerTicket(agent, ticket.ticketId);
    expect((await getTicket(ticket)).unreadCount).toBe(2);
  });

  it('have no unread answer once marked read', async () => {
    const ticket = await createTicket();
    await answerTicket(await createAgent(), ticket.ticketId).expect(204);
    await ticket.user.post(`/tickets/${ticket.ticketId}/read`);
    expect((await getTicket(ticket)).unreadCount).toBe(0);
  });

  it('are paged with the most recently active first', async () => {
    const older = await createTicket();
    const newer = await createTicket({}, older.user);
    await answerTicket(await createAgent(), older.ticketId);

    const firstPage = (await older.user.get('/tickets?limit=1')).body;
    const secondPage = (await older.user.get(`/tickets?cursor=${firstPage.nextCursor}`)).body;
    expect([...firstPage.items, ...secondPage.items]).toMatchObject([
      { id: older.ticketId, lastMessageBody: 'At booking.' },
      { id: newer.ticketId },
    ]);
  });
});
