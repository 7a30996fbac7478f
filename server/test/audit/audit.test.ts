import { expect, it } from 'vitest';

import { createDisputedParcel, DECISION_REASON, settleDispute } from '../support/disputes.js';
import { createPickedUpParcel } from '../support/parcels.js';
import { useTestServer } from '../support/test-server.js';
import {
  answerTicket,
  closeTicket,
  createAgent,
  createTicket,
  listAuditEntries,
} from '../support/tickets.js';

useTestServer();

it('lists each action on a ticket with its reason, newest first', async () => {
  const agent = await createAgent();
  const { ticketId } = await createTicket();
  await agent.post(`/agent/tickets/${ticketId}/assign`);
  await answerTicket(agent, ticketId);
  await closeTicket(agent, ticketId);
  expect(await listAuditEntries(agent, { ticketId })).toMatchObject([
    { action: 'close_ticket', reason: 'Question answered.' },
    { action: 'answer_ticket', reason: 'At booking.' },
    { action: 'assign_ticket', reason: null },
  ]);
});

it('names the agent and the subjects of an action', async () => {
  const agent = await createAgent();
  const { user, ticketId, ticketNumber } = await createTicket();
  await closeTicket(agent, ticketId);
  expect(await listAuditEntries(agent, { userId: user.id })).toMatchObject([
    {
      agent: { id: agent.id, displayName: 'Inès L.' },
      user: { email: user.email },
      ticket: { number: ticketNumber },
      parcel: null,
    },
  ]);
});

it('filters by agent and action', async () => {
  const agent = await createAgent();
  const { ticketId } = await createTicket();
  await answerTicket(await createAgent(), ticketId);
  await answerTicket(agent, ticketId);
  await closeTicket(agent, ticketId);
  const entries = await listAuditEntries(agent, { agentId: agent.id, action: 'answer_ticket' });
  expect(entries).toHaveLength(1);
});

it('records a dispute that an agent opens', async () => {
  const agent = await createAgent();
  const { parcelId } = await createPickedUpParcel();
  await agent.post(`/agent/disputes/${parcelId}`, { reason: 'No news for a week.' });
  expect(await listAuditEntries(agent, { parcelId })).toMatchObject([
    { action: 'open_dispute', reason: 'No news for a week.' },
  ]);
});

it('records a settlement with its amounts', async () => {
  const parcel = await createDisputedParcel();
  const terms = { outcome: 'split', refundCents: 2000, coverClaimCents: 30_000 };
  await settleDispute(parcel, terms);
  expect(await listAuditEntries(parcel.agent, { parcelId: parcel.parcelId })).toMatchObject([
    { action: 'settle_dispute', reason: DECISION_REASON, details: { ...terms, driverCents: 4000 } },
  ]);
});

it('refuses an action that lacks its reason', async () => {
  const { ticketId } = await createTicket();
  const response = await (await createAgent()).post(`/agent/tickets/${ticketId}/close`, {});
  expect(response.body.fieldErrors).toEqual([{ field: 'reason', code: 'required' }]);
});
