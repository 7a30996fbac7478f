import { screen } from '@testing-library/react-native';

import { createBookedParcel, getShipment } from '../support/api';
import { enterHandover, openDelivery, submitCode } from '../support/handover-interactions';
import { launchApp } from '../support/test-phone';

it('locks pickup for 15 minutes after 5 wrong codes, and the parcel stays booked', async () => {
  const parcel = await createBookedParcel();
  const wrongCode = parcel.codes.delivery;
  launchApp(parcel.driver);
  await openDelivery();

  await enterHandover('pickup', wrongCode);
  for (const warning of [/4 tries left/, /3 tries left/, /2 tries left/, /1 try left/]) {
    await screen.findByText(warning);
    await submitCode('pickup', wrongCode);
  }

  expect(await screen.findByText('Too many wrong codes')).toBeOnTheScreen();
  expect(screen.getByText(/^(15:00|14:\d\d)$/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Pickup code')).toBeNull();
  expect((await getShipment(parcel)).status).toBe('booked');
});
