import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { getCancellationPreview } from '@api/sdk.gen';
import { createBookedParcel, devApi, getShipment, submitHandover } from '../support/api';
import { openParcelsView, pressControl } from '../support/interactions';
import { openShipment } from '../support/shipment-interactions';

afterEach(() => devApi.post('/clock', { now: new Date() }));

async function openCancellation() {
  const parcel = await createBookedParcel();
  await openShipment(parcel);
  await pressControl('More actions');
  await pressControl(/Cancel shipment/);
  await screen.findByLabelText('Your refund: 86.00 €');
  return parcel;
}

it('refuses a cancellation on stale terms and shows the new refund', async () => {
  const parcel = await openCancellation();
  const { data } = await getCancellationPreview({
    client: parcel.sender.client,
    path: parcel.path,
  });
  await devApi.post('/clock', { now: data.freeCancellationEndsAt });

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

it('shows both codes after a restart with no network', async () => {
  const { codes, ...parcel } = await createBookedParcel();
  const phone = await openShipment(parcel);
  await waitFor(async () => {
    const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(String(storedEntries)).toContain('deliveryCode');
  });
  phone.setAirplaneMode(true);
  phone.restartApp();
  await openParcelsView('My shipments');
  await pressControl(/Two-seat sofa/);

  expect(await screen.findByLabelText(/^Pickup code/)).toHaveTextContent(codes.pickup);
  expect(screen.getByLabelText(/^Delivery code/)).toHaveTextContent(codes.delivery);
});
