import { screen } from '@testing-library/react-native';

import { createOfferedParcel, createUser, getOwnOffer, sendOffer } from '../support/api';
import { pressControl } from '../support/interactions';
import { openShipment } from '../support/shipment-interactions';

it('declines the other offer and opens Checkout when the sender accepts one', async () => {
  const parcel = await createOfferedParcel();
  const otherDriver = await createUser({ displayName: 'Julie M.' });
  await sendOffer(otherDriver, parcel, { priceCents: 7000 });
  await openShipment(parcel);

  await pressControl('Accept the offer from Karim B.');
  await pressControl('Accept and go to checkout');

  expect(await screen.findByRole('heading', { name: 'Checkout' })).toBeOnTheScreen();
  expect((await getOwnOffer(otherDriver, parcel))?.status).toBe('declined');
});
