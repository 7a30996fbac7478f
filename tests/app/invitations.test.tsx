import { screen, waitFor } from '@testing-library/react-native';

import { inviteDriver, listReceivedOffers } from '@api/sdk.gen';
import { createVisibleDriver, listPushUrls } from '../support/alerts';
import { createPublishedParcel, resetServerClock } from '../support/api';
import { openParcelsView, pressControl } from '../support/interactions';
import { launchApp, launchAppAt } from '../support/test-phone';

async function createMatch() {
  const parcel = await createPublishedParcel();
  // Runs the matching job before the alert exists, so that an invitation is the driver's only push.
  await resetServerClock();
  return { ...parcel, driver: await createVisibleDriver('Bruno T.', ['Lyon', 'Paris']) };
}

async function createInvitation() {
  const match = await createMatch();
  const { sender, driver, path } = match;
  await inviteDriver({ client: sender.client, path, body: { driverId: driver.id } });
  return match;
}

it('invites a driver who goes the same way from the shipment', async () => {
  const { sender, driver, parcelId } = await createMatch();
  launchAppAt(sender, `hayon://shipments/${parcelId}`);
  await screen.findByText('1 driver goes this way');

  await pressControl('Invite Bruno T.');

  await screen.findByText('Invited');
  await waitFor(async () =>
    expect(await listPushUrls(driver)).toEqual([`hayon://parcels/${parcelId}`]),
  );
});

it('lets an invited driver offer from the notification', async () => {
  const { sender, driver, parcelId, path } = await createInvitation();
  launchAppAt(driver, `hayon://parcels/${parcelId}`);
  await screen.findByText(/invites you to make an offer\.$/);

  await pressControl('Offer to deliver');
  await pressControl('Send offer');

  await screen.findByText('Offer sent');
  const { data: offers } = await listReceivedOffers({ client: sender.client, path });
  expect(offers.items).toMatchObject([{ status: 'pending', driver: { id: driver.id } }]);
});

it('removes a dismissed invitation from My deliveries', async () => {
  const { driver } = await createInvitation();
  launchApp(driver);
  await openParcelsView('My deliveries');
  await screen.findByText('Invitations · 1');

  await pressControl('Not for me');

  await waitFor(() => expect(screen.queryByText('Invitations · 1')).not.toBeOnTheScreen());
});
