import { screen, waitForElementToBeRemoved } from '@testing-library/react-native';

import { cancelParcel } from '@api/sdk.gen';
import { TRANSLATORS } from '@/i18n/translate';
import { createBookedParcel, createCompletedParcel, createDeliveredParcel } from '../support/api';
import { chooseMenuAction, pressControl } from '../support/interactions';
import { dropNextReply } from '../support/phone-network';
import { openShipment } from '../support/shipment-interactions';

const CHECKING_TEXT = 'Checking whether that went through…';

it('reports a cancellation whose reply is lost', async () => {
  await openShipment(await createBookedParcel());
  await chooseMenuAction('Cancel shipment');
  await pressControl('My plans changed', 'radio');
  dropNextReply(/^POST .*cancel$/);

  await pressControl('Cancel this shipment');

  expect(await screen.findByText('Your shipment is cancelled')).toBeOnTheScreen();
});

it('shows no error for a confirmation whose reply is lost', async () => {
  await openShipment(await createDeliveredParcel());
  await pressControl('Confirm delivery');
  dropNextReply(/^POST .*confirm$/);

  await pressControl('Yes, pay the driver');
  await screen.findByText(CHECKING_TEXT);
  await waitForElementToBeRemoved(() => screen.queryByText(CHECKING_TEXT));

  expect(screen.getByRole('heading', { name: 'Delivery complete' })).toBeOnTheScreen();
  expect(screen.queryByText(TRANSLATORS.en('errors.action_not_allowed'))).not.toBeOnTheScreen();
});

it("shows a driver's preset reason in the sender's language", async () => {
  const parcel = await createBookedParcel();
  const body = { expectedRefundCents: 8600, reasonCode: 'trip_cancelled' } as const;
  await cancelParcel({ client: parcel.driver.client, path: parcel.path, body });

  await openShipment(parcel);

  expect(await screen.findByText(/My trip is cancelled/)).toBeOnTheScreen();
});

it("calls a completed delivery's CO₂ saving an estimate", async () => {
  await openShipment(await createCompletedParcel());
  expect(await screen.findByText('Estimated CO₂ saved')).toBeOnTheScreen();
});
