import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import {
  createBookedParcel,
  createPickedUpParcel,
  getShipment,
  submitHandover,
} from '../support/api';
import { enterHandover, openDelivery, submitCode } from '../support/handover-interactions';
import { pressControl } from '../support/interactions';
import { launchApp } from '../support/test-phone';

it('records a delivery with its photo', async () => {
  const parcel = await createPickedUpParcel();
  launchApp(parcel.driver);
  await openDelivery();

  await enterHandover('delivery', parcel.codes.delivery);

  await screen.findByText(/^Well done!/);
  expect((await getShipment(parcel)).events.at(-1)).toMatchObject({
    status: 'delivered',
    photoId: expect.any(String),
  });
});

it('takes the photo from the gallery when the camera is denied', async () => {
  const parcel = await createBookedParcel();
  launchApp(parcel.driver).camera.permission = 'blocked';
  await openDelivery();
  await pressControl('Picked up');

  await pressControl('Choose from gallery');
  await submitCode('pickup', parcel.codes.pickup);

  expect(await screen.findByText('Parcel picked up')).toBeOnTheScreen();
});

it('discards a refused code once the delivery is recorded another way', async () => {
  const parcel = await createPickedUpParcel();
  const phone = launchApp(parcel.driver);
  await openDelivery();
  await enterHandover('delivery', parcel.codes.pickup);
  await screen.findByText(/4 tries left/);
  expect(phone.files.size).toBe(1);

  await submitHandover(parcel, 'delivery');

  await waitFor(() => expect(phone.files.size).toBe(0));
});

it('hands the next stop to the maps app', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  launchApp((await createPickedUpParcel()).driver);
  await openDelivery();

  await pressControl('Open in maps');

  expect(openUrl).toHaveBeenCalledWith(expect.stringContaining('7%20rue%20de%20Paris'));
});
