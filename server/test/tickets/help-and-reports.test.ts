import { describe, expect, it } from 'vitest';

import { createBookedParcel, createPublishedParcel, submitHandover } from '../support/parcels.js';
import { cancelParcel } from '../support/payments.js';
import { useTestServer } from '../support/test-server.js';
import { closeTicket, createAgent, listTicketMessages } from '../support/tickets.js';
import { createUser, type TestUser, uploadPhoto } from '../support/users.js';

useTestServer();

async function sendReport(reporter: TestUser, subjectPath: string) {
  return (await reporter.post(`${subjectPath}/reports`, { reason: 'scam' })).body;
}

describe("a driver's help request", () => {
  it('opens a ticket about the parcel with no text needed', async () => {
    const { driver, parcelId } = await createBookedParcel();
    const response = await driver.post(`/parcels/${parcelId}/help-requests`, { reason: 'no_code' });
    expect(response.body).toMatchObject({
      kind: 'driver_help',
      reason: 'no_code',
      status: 'open',
      parcel: { id: parcelId },
    });
  });
});

describe('a report', () => {
  it('of a listing shows the agent its sender', async () => {
    const { sender, parcelId } = await createPublishedParcel();
    const ticket = await sendReport(await createUser(), `/parcels/${parcelId}`);
    const response = await (await createAgent()).get(`/agent/tickets/${ticket.id}`);
    expect(response.body).toMatchObject({
      kind: 'listing_report',
      reportedUser: { id: sender.id },
    });
  });

  it('is hidden from the reported user', async () => {
    const reportedUser = await createUser();
    const ticket = await sendReport(await createUser(), `/users/${reportedUser.id}`);
    expect((await reportedUser.get(`/tickets/${ticket.id}`)).status).toBe(404);
  });

  it('joins the ticket of the same earlier report', async () => {
    const [reporter, reportedUser] = [await createUser(), await createUser()];
    await sendReport(reporter, `/users/${reportedUser.id}`);
    await sendReport(reporter, `/users/${reportedUser.id}`);
    expect((await reporter.get('/tickets')).body.items).toHaveLength(1);
  });

  it('of a second user gets its own ticket', async () => {
    const reporter = await createUser();
    await sendReport(reporter, `/users/${(await createUser()).id}`);
    await sendReport(reporter, `/users/${(await createUser()).id}`);
    expect((await reporter.get('/tickets')).body.items).toHaveLength(2);
  });

  it('gets a new ticket once the earlier one is closed', async () => {
    const [reporter, reportedUser] = [await createUser(), await createUser()];
    const ticket = await sendReport(reporter, `/users/${reportedUser.id}`);
    await closeTicket(await createAgent(), ticket.id);
    await sendReport(reporter, `/users/${reportedUser.id}`);
    expect((await reporter.get('/tickets')).body.items).toHaveLength(2);
  });

  it("of the user's own listing is refused", async () => {
    const { sender, parcelId } = await createPublishedParcel();
    expect((await sendReport(sender, `/parcels/${parcelId}`)).code).toBe('own_parcel');
  });

  it("of the user's own account is refused", async () => {
    const user = await createUser();
    expect((await sendReport(user, `/users/${user.id}`)).code).toBe('action_not_allowed');
  });
});

describe('a pickup code after a cancellation', () => {
  it('opens a ticket that holds its photo', async () => {
    const parcel = await createBookedParcel();
    const photoId = await uploadPhoto(parcel.driver, 'handover');
    await cancelParcel(parcel.sender, parcel.parcelId);
    await submitHandover(parcel, 'pickup', { photoId });

    const [ticket] = (await parcel.driver.get('/tickets')).body.items;
    expect(ticket.kind).toBe('code_after_cancellation');
    expect(await listTicketMessages({ user: parcel.driver, ticketId: ticket.id })).toMatchObject([
      { photoId },
    ]);
  });

  it('opens no ticket when it is wrong', async () => {
    const parcel = await createBookedParcel();
    await cancelParcel(parcel.sender, parcel.parcelId);
    await submitHandover(parcel, 'pickup', { code: parcel.codes.delivery });
    expect((await parcel.driver.get('/tickets')).body.items).toEqual([]);
  });
});
