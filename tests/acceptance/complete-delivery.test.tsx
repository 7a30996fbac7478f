import { screen } from '@testing-library/react-native';

import { createDeliveredParcel, getShipment } from '../support/api';
import { openTab, pressControl } from '../support/interactions';
import { openDriverWallet, openShipment } from '../support/shipment-interactions';

async function confirmDeliveredParcel() {
  const parcel = await createDeliveredParcel();
  await openShipment(parcel);
  await pressControl('Confirm delivery');
  await pressControl('Yes, pay the driver');
  await screen.findByRole('heading', { name: 'Delivery complete' });
  return parcel;
}

it('completes the parcel when the sender confirms delivery', async () => {
  expect((await getShipment(await confirmDeliveredParcel())).status).toBe('completed');
});

it("adds the agreed price and 25 kg of CO2 to the driver's Wallet", async () => {
  await openDriverWallet(await confirmDeliveredParcel());
  expect(await screen.findByLabelText('Balance: 60.00 €')).toBeOnTheScreen();
  expect(screen.getByText('25 kg')).toBeOnTheScreen();
});

it("adds 25 kg of CO2 to the sender's total", async () => {
  await confirmDeliveredParcel();
  await pressControl('Back');
  await openTab('Account');
  expect(await screen.findByText('25 kg')).toBeOnTheScreen();
});
