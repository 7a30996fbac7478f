import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import {
  cancelParcel,
  createBookedParcel,
  createPickedUpParcel,
  getShipment,
  submitHandover,
  type TestBooking,
} from '../support/api';
import { enterHandover, launchRouteSheet, submitCode } from '../support/handover-interactions';
import { pressControl } from '../support/interactions';

it('records a delivery with its photo', async () => {
  const parcel = await createPickedUpParcel();
  launchRouteSheet(parcel);

  await enterHandover('delivery', parcel.codes.delivery);

  await screen.findByText(/^Well done!/);
  expect((await getShipment(parcel)).events.at(-1)).toMatchObject({
    status: 'delivered',
    photoId: expect.any(String),
  });
});

it('takes the photo from the gallery when the camera is denied', async () => {
  const parcel = await createBookedParcel();
  launchRouteSheet(parcel).camera.permission = 'blocked';
  await pressControl('Picked up');

  await pressControl('Choose from gallery');
  await submitCode('pickup', parcel.codes.pickup);

  expect(await screen.findByText('Parcel picked up')).toBeOnTheScreen();
});

it.each<[string, (booking: TestBooking) => Promise<void>]>([
  ['the pickup is recorded on another device', (booking) => submitHandover(booking, 'pickup')],
  ['the driver has cancelled the delivery', (booking) => cancelParcel(booking.driver, booking)],
])('deletes the photo of a refused code once %s', async (_, changeStatus) => {
  const booking = await createBookedParcel();
  const phone = launchRouteSheet(booking);
  await enterHandover('pickup', booking.codes.delivery);
  await screen.findByText(/4 tries left/);
  expect(phone.files.size).toBe(1);

  await changeStatus(booking);

  await waitFor(() => expect(phone.files.size).toBe(0));
});

it('hands the next stop to the maps app', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  launchRouteSheet(await createPickedUpParcel());

  await pressControl('Open in maps');

  expect(openUrl).toHaveBeenCalledWith(expect.stringContaining('7%20rue%20de%20Paris'));
});
