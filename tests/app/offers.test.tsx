import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { blockUser } from '@api/sdk.gen';
import {
  createOfferedParcel,
  createPublishedParcel,
  createUser,
  getOwnOffer,
} from '../support/api';
import { openDelivery } from '../support/handover-interactions';
import { pressControl, typeText } from '../support/interactions';
import { launchApp, launchAppAt } from '../support/test-phone';

async function openOfferSheet() {
  const parcel = await createPublishedParcel();
  const driver = await createUser();
  // A link, unlike a push, reaches the app as its initial URL.
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValueOnce(`hayon://parcels/${parcel.parcelId}`);
  const phone = launchApp(driver);
  await pressControl('Offer to deliver');
  return { ...parcel, driver, phone };
}

it('offers the suggested price for the first day in two taps', async () => {
  const parcel = await openOfferSheet();

  await pressControl('Send offer');

  await screen.findByText('Offer sent');
  expect(await getOwnOffer(parcel.driver, parcel)).toMatchObject({
    priceCents: 6000,
    pickupDate: parcel.form.windowStart,
  });
});

it('explains a price under the minimum', async () => {
  await openOfferSheet();
  await typeText('Your price', '4,50');

  await pressControl('Send offer');

  expect(await screen.findByText(/^At least 5\s€\.$/)).toBeOnTheScreen();
});

it('keeps the typed price when offline', async () => {
  const { phone } = await openOfferSheet();
  await typeText('Your price', '72,50');
  phone.setAirplaneMode(true);

  await pressControl('Send offer');

  await screen.findByRole('button', { name: "You're offline" });
  expect(screen.getByLabelText('Your price')).toHaveDisplayValue('72,50');
});

it('withdraws an offer after a confirmation', async () => {
  const parcel = await createOfferedParcel();
  launchApp(parcel.driver);
  await openDelivery();

  await pressControl('Withdraw offer');
  await pressControl('Withdraw');

  await screen.findByRole('button', { name: 'Offer to deliver' });
  expect((await getOwnOffer(parcel.driver, parcel))?.status).toBe('withdrawn');
});

it('does not offer to block a sender who is already blocked', async () => {
  const { sender, parcelId } = await createPublishedParcel();
  const driver = await createUser();
  await blockUser({ client: driver.client, path: { userId: sender.id } });
  launchAppAt(driver, `hayon://parcels/${parcelId}`);

  await pressControl('More actions');

  await screen.findByText('Report this parcel');
  expect(screen.queryByText('Block Camille R.')).not.toBeOnTheScreen();
});
