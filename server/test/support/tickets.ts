import { createUser, type TestUser } from './users.js';

export function createAgent() {
  return createUser({ displayName: 'Inès L.', isAgent: true });
}

/** Asks a question about a payment, as a new user unless `user` is given. */
export async function createTicket(changes: object = {}, user?: TestUser) {
  const author = user ?? (await createUser());
  const { body } = await author
    .post('/tickets', { topic: 'payment', body: 'When is my card charged?', ...changes })
    .expect(200);
  return { user: author, ticketId: body.id as string, ticketNumber: body.number as number };
}

export function answerTicket(agent: TestUser, ticketId: string, changes: object = {}) {
  return agent.post(`/agent/tickets/${ticketId}/messages`, { body: 'At booking.', ...changes });
}

export function closeTicket(agent: TestUser, ticketId: string) {
  return agent.post(`/agent/tickets/${ticketId}/close`, { reason: 'Question answered.' });
}

export async function getTicket({ user, ticketId }: { user: TestUser; ticketId: string }) {
  return (await user.get(`/tickets/${ticketId}`).expect(200)).body;
}

/** Newest first. */
export async function listTicketMessages({ user, ticketId }: { user: TestUser; ticketId: string }) {
  return (await user.get(`/tickets/${ticketId}/messages`).expect(200)).body.items;
}

/** Newest first. */
export async function listAuditEntries(agent: TestUser, filters: object) {
  return (await agent.get('/agent/audit-entries').query(filters).expect(200)).body.items;
}
