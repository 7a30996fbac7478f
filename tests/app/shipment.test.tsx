import { screen } from '@testing-library/react-native';

import { getCancellationPreview } from '@api/sdk.gen';
import {
  createBookedParcel,
  getShipment,
  submitHandover,
  resetServerClock,
  setServerClock,
} from '../support/api';
import { pressControl, chooseMenuAction } from '../support/interactions';
import { openShipment } from '../support/shipment-interactions';

afterEach(resetServerClock);

async function openCancellation() {
  const parcel = await createBookedParcel();
  await openShipment(parcel);
  await chooseMenuAction('Cancel shipment');
  await screen.findByLabelText('Your refund: 86.00 €');
  return parcel;
}

it('refuses a cancellation on stale terms and shows the new refund', async () => {
  const parcel = await openCancellation();
  const { data } = await getCancellationPreview({
    client: parcel.sender.client,
    path: parcel.path,
  });
  await setServerClock(data.freeCancellationEndsAt);

  await pressControl('My plans changed', 'radio');
  await pressControl('Cancel this shipment');

  await screen.findByText('The refund has just changed. Check the new amount.');
  expect(await screen.findByLabelText('Your refund: 68.80 €')).toBeOnTheScreen();
  expect((await getShipment(parcel)).status).toBe('booked');
});

it('closes the cancellation form when the driver picks up', async () => {
  await submitHandover(await openCancellation(), 'pickup');
  expect(await screen.findByText('This can no longer be cancelled')).toBeOnTheScreen();
});
