import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { postAsAgent } from '../support/back-office.js';
import { createDisputedParcel, getAgentDispute, settleDispute } from '../support/disputes.js';
import { createBookedParcel } from '../support/parcels.js';
import { useTestServer } from '../support/test-server.js';
import { answerTicket, createAgent, createTicket, listTicketMessages } from '../support/tickets.js';
import { uploadPhoto } from '../support/users.js';

useTestServer();

describe('a ticket that an agent has read', () => {
  async function createReadTicket() {
    const ticket = await createTicket();
    const [{ id }] = await listTicketMessages(ticket);
    return { ...ticket, precondition: { expectedLastMessageId: id } };
  }

  it('cannot be taken as unassigned once another agent has it', async () => {
    const path = `tickets/${(await createTicket()).ticketId}/assign?expectedAssignee=none`;
    await (await createAgent()).post(`/agent/${path}`).expect(204);

    expect((await postAsAgent(path)).body.code).toBe('conflict');
  });

  it("refuses an answer written before another agent's", async () => {
    const { ticketId, precondition } = await createReadTicket();
    await answerTicket(await createAgent(), ticketId, precondition).expect(204);

    const { body } = await answerTicket(await createAgent(), ticketId, precondition);

    expect(body.code).toBe('conflict');
  });

  it('does not mistake a repeated answer for a conflict', async () => {
    const { ticketId, precondition } = await createReadTicket();
    const [agent, form] = [await createAgent(), { ...precondition, clientId: randomUUID() }];
    await answerTicket(agent, ticketId, form).expect(204);

    expect((await answerTicket(agent, ticketId, form)).status).toBe(204);
  });

  it('cannot be closed once its user has written again', async () => {
    const { user, ticketId, precondition } = await createReadTicket();
    await user.post(`/tickets/${ticketId}/messages`, { body: 'One more thing.' }).expect(204);

    expect((await postAsAgent(`tickets/${ticketId}/close`, precondition)).body.code).toBe(
      'conflict',
    );
  });
});

describe('a dispute whose driver has just sent a photo', () => {
  async function createAnsweredDispute() {
    const parcel = await createDisputedParcel();
    const { ticketId } = (await getAgentDispute(parcel)).driver;
    const photoId = await uploadPhoto(parcel.driver, 'claim');
    await parcel.driver.post(`/tickets/${ticketId}/messages`, { photoId }).expect(204);
    return { ...parcel, photoId };
  }

  it('cannot be settled before the message is read', async () => {
    const terms = { outcome: 'pay', expectedDriverMessageId: null };

    expect((await settleDispute(await createAnsweredDispute(), terms)).body.code).toBe('conflict');
  });

  it('can be settled once it is read', async () => {
    const parcel = await createAnsweredDispute();
    const { driver } = await getAgentDispute(parcel);

    const { status } = await settleDispute(parcel, {
      outcome: 'pay',
      expectedSenderMessageId: null,
      expectedDriverMessageId: driver.lastMessageId,
    });

    expect(status).toBe(200);
  });

  it('has the photo as evidence', async () => {
    const parcel = await createAnsweredDispute();

    expect((await getAgentDispute(parcel)).evidence.at(-1)).toMatchObject({
      kind: 'driver_thread',
      photoId: parcel.photoId,
    });
  });
});

it('refuses a settlement that expects another claim', async () => {
  const terms = { outcome: 'pay', expectedClaimCents: 0 };

  expect((await settleDispute(await createDisputedParcel(), terms)).body.code).toBe('conflict');
});

it('refuses to take down a listing that has been booked meanwhile', async () => {
  const { parcelId } = await createBookedParcel();

  const { body } = await postAsAgent(`parcels/${parcelId}/cancel`, { expectedStatus: 'published' });

  expect(body.code).toBe('conflict');
});
