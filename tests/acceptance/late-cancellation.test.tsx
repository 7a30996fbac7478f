import { screen } from '@testing-library/react-native';
import { addHours } from 'date-fns/addHours';

import { getCancellationPreview } from '@api/sdk.gen';
import { createBookedParcel, setServerClock } from '../support/api';
import { chooseMenuAction, pressControl } from '../support/interactions';
import { openDriverWallet, openShipment } from '../support/shipment-interactions';

async function cancelTenHoursBeforeWindow() {
  const parcel = await createBookedParcel();
  const { data } = await getCancellationPreview({
    client: parcel.sender.client,
    path: parcel.path,
  });
  // Free cancellation ends 24 hours before the window starts.
  await setServerClock(addHours(data.freeCancellationEndsAt, 24 - 10));

  await openShipment(parcel);
  await chooseMenuAction('Cancel shipment');
  await pressControl('My plans changed', 'radio');
  await pressControl('Cancel this shipment');
  await screen.findByText('Your shipment is cancelled');
  return parcel;
}

it('refunds 80 % of the 86 € to the sender', async () => {
  await cancelTenHoursBeforeWindow();
  await pressControl('Done');
  await pressControl(/View receipt/);
  expect(await screen.findByText('-68.80 €')).toBeOnTheScreen();
});

it("credits 20 % of the 86 € to the driver's Wallet", async () => {
  await openDriverWallet(await cancelTenHoursBeforeWindow());
  expect(await screen.findByLabelText('Balance: 17.20 €')).toBeOnTheScreen();
});
