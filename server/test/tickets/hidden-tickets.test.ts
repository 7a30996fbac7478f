import { describe, expect, it } from 'vitest';

import { getAsAgent } from '../support/back-office.js';
import { createDisputedParcel, getDispute } from '../support/disputes.js';
import { useTestServer } from '../support/test-server.js';
import { answerTicket, closeTicket, createAgent, listAuditEntries } from '../support/tickets.js';
import { createUser } from '../support/users.js';

useTestServer();

async function createReportedAgent() {
  const [agent, reporter] = [await createAgent(), await createUser()];
  const { body } = await reporter
    .post(`/users/${agent.id}/reports`, { reason: 'abuse' })
    .expect(200);
  return { agent, ticketId: body.id as string };
}

describe('a report about an agent', () => {
  it('is missing from their queue', async () => {
    const { agent } = await createReportedAgent();
    const { body } = await agent.get('/agent/tickets').query({ reportedUserId: agent.id });
    expect(body.items).toEqual([]);
  });

  it('is missing from their count of open tickets', async () => {
    const { agent } = await createReportedAgent();
    const { openTicketCount } = await getAsAgent('overview');
    expect((await agent.get('/agent/overview')).body.openTicketCount).toBe(openTicketCount - 1);
  });

  it('is missing from their audit log', async () => {
    const { agent, ticketId } = await createReportedAgent();
    await answerTicket(await createAgent(), ticketId).expect(204);
    expect(await listAuditEntries(agent, { ticketId })).toEqual([]);
  });

  it('does not show them its author', async () => {
    const { agent, ticketId } = await createReportedAgent();
    expect((await agent.get(`/agent/tickets/${ticketId}`)).status).toBe(404);
  });

  it('does not show them its messages', async () => {
    const { agent, ticketId } = await createReportedAgent();
    expect((await agent.get(`/agent/tickets/${ticketId}/messages`)).status).toBe(404);
  });

  it('cannot be closed by them', async () => {
    const { agent, ticketId } = await createReportedAgent();
    expect((await closeTicket(agent, ticketId)).status).toBe(404);
  });
});

it("hides the sender's dispute thread from an agent who is the driver", async () => {
  const { sender, driver, parcelId } = await createDisputedParcel({ driver: await createAgent() });
  const { ticketId } = await getDispute(sender, parcelId);
  expect((await driver.get(`/agent/tickets/${ticketId}/messages`)).status).toBe(404);
});
