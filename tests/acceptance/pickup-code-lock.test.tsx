import { screen } from '@testing-library/react-native';

import { createBookedParcel, getShipment } from '../support/api';
import { enterHandover, openDelivery, submitCode } from '../support/handover-interactions';
import { launchApp } from '../support/test-phone';

async function enterFiveWrongCodes() {
  const parcel = await createBookedParcel();
  const wrongCode = parcel.codes.delivery;
  launchApp(parcel.driver);
  await openDelivery();

  await enterHandover('pickup', wrongCode);
  for (const warning of [/4 tries left/, /3 tries left/, /2 tries left/, /1 try left/]) {
    await screen.findByText(warning);
    await submitCode('pickup', wrongCode);
  }
  await screen.findByText('Too many wrong codes');
  return parcel;
}

it('locks pickup for 15 minutes after 5 wrong codes', async () => {
  await enterFiveWrongCodes();
  expect(screen.getByText(/^(15:00|14:\d\d)$/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Pickup code')).toBeNull();
});

it('keeps the parcel booked after 5 wrong codes', async () => {
  const parcel = await enterFiveWrongCodes();
  expect((await getShipment(parcel)).status).toBe('booked');
});
