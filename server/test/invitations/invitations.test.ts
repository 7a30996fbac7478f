import { beforeEach, describe, expect, it } from 'vitest';

import { createPublishedParcel, sendOffer } from '../support/parcels.js';
import { listPushes } from '../support/pushes.js';
import {
  clearParcelsAndAlerts,
  createVisibleDriver,
  insertAlertCopies,
} from '../support/routes.js';
import { runJobs, server, useTestServer } from '../support/test-server.js';
import { blockUser, type TestUser } from '../support/users.js';

useTestServer();
beforeEach(clearParcelsAndAlerts);

function inviteDriver(
  { sender, parcelId }: { sender: TestUser; parcelId: string },
  driver: TestUser,
) {
  return sender.post(`/parcels/${parcelId}/invitations`, { driverId: driver.id });
}

/** The alert is saved after the parcel is matched, so the invitation is the driver's only push. */
async function createInvitation() {
  const parcel = await createPublishedParcel();
  await runJobs();
  const driver = await createVisibleDriver();
  await inviteDriver(parcel, driver).expect(204);
  return { ...parcel, driver };
}
type Invitation = Awaited<ReturnType<typeof createInvitation>>;

async function listInvitations(driver: TestUser) {
  return (await driver.get('/invitations').expect(200)).body.items;
}

function createItems<Item>(itemCount: number, createItem: () => Promise<Item>) {
  return Promise.all(Array.from({ length: itemCount }, () => createItem()));
}

function listErrorCodes(responses: { body: { code?: string } }[]) {
  return responses.flatMap(({ body }) => body.code ?? []);
}

describe('an invitation', () => {
  it('is a push that opens the parcel', async () => {
    const { driver, parcelId } = await createInvitation();

    expect(await listPushes(driver)).toMatchObject([
      {
        title: 'A sender invites you to make an offer',
        data: { url: `hayon://parcels/${parcelId}` },
      },
    ]);
  });

  it('reaches a driver whom other alerts have displaced from the list', async () => {
    const parcel = await createPublishedParcel();
    await runJobs();
    await insertAlertCopies(await createVisibleDriver(), 200);
    const driver = await createVisibleDriver();

    await inviteDriver(parcel, driver).expect(204);

    expect(await listInvitations(driver)).toHaveLength(1);
  });

  it('is listed for the driver', async () => {
    const { driver, sender, parcelId } = await createInvitation();

    expect(await listInvitations(driver)).toMatchObject([
      { parcel: { id: parcelId }, sender: { id: sender.id } },
    ]);
  });

  it("marks the driver in the sender's list", async () => {
    const { sender, parcelId } = await createInvitation();

    const { body } = await sender.get(`/parcels/${parcelId}/matching-drivers`);

    expect(body).toMatchObject({ items: [{ isInvited: true }], remainingInvitationCount: 9 });
  });

  it('does not let the sender start a chat', async () => {
    const { sender, driver, parcelId } = await createInvitation();

    const { status } = await sender.post('/conversations', { parcelId, driverId: driver.id });

    expect(status).toBe(404);
  });

  it.each<[string, (invitation: Invitation) => unknown]>([
    ['the driver offers', (invitation) => sendOffer(invitation.driver, invitation).expect(200)],
    [
      'the driver dismisses it',
      ({ driver, parcelId }) => driver.delete(`/invitations/${parcelId}`),
    ],
    ['the driver blocks the sender', ({ driver, sender }) => blockUser(driver, sender)],
    ['its window ends', () => server.clock.setTime(new Date('2027-03-16T00:00:00+01:00'))],
  ])('leaves the list when %s', async (_, endInvitation) => {
    const invitation = await createInvitation();

    await endInvitation(invitation);

    expect(await listInvitations(invitation.driver)).toEqual([]);
  });

  it('is not sent again after the driver has dismissed it', async () => {
    const invitation = await createInvitation();
    await invitation.driver.delete(`/invitations/${invitation.parcelId}`).expect(204);

    await inviteDriver(invitation, invitation.driver).expect(204);

    expect(await listPushes(invitation.driver)).toHaveLength(1);
  });
});

describe('the limits of invitations', () => {
  it('refuse one of 11 that are sent at once for a parcel', async () => {
    const parcel = await createPublishedParcel();
    const drivers = await createItems(11, createVisibleDriver);

    const responses = await Promise.all(drivers.map((driver) => inviteDriver(parcel, driver)));

    expect(listErrorCodes(responses)).toEqual(['invitation_limit_reached']);
  });

  it('refuse one of 11 that a driver is sent at once', async () => {
    const parcels = await createItems(11, createPublishedParcel);
    const driver = await createVisibleDriver();

    const responses = await Promise.all(parcels.map((parcel) => inviteDriver(parcel, driver)));

    expect(listErrorCodes(responses)).toEqual(['driver_invitation_limit_reached']);
  });

  it('let a driver receive an 11th on the next day', async () => {
    const driver = await createVisibleDriver();
    await createItems(10, async () =>
      inviteDriver(await createPublishedParcel(), driver).expect(204),
    );

    server.clock.setTime(new Date('2027-03-09T00:00:00+01:00'));

    expect((await inviteDriver(await createPublishedParcel(), driver)).status).toBe(204);
  });
});
