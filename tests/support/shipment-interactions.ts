import { screen } from '@testing-library/react-native';

import { launchAccountRow } from './account-interactions';
import { pressControl, typeText } from './interactions';
import { launchAppAt, uninstallApp } from './test-phone';

type SignedInUser = { token: string };

type SentParcel = { sender: SignedInUser; parcelId: string };

export async function openShipment({ sender, parcelId }: SentParcel) {
  const phone = launchAppAt(sender, `hayon://shipments/${parcelId}`);
  await screen.findByText('Your shipment');
  return phone;
}

export async function openCheckout(reservedParcel: SentParcel) {
  const phone = await openShipment(reservedParcel);
  await pressControl('Pay now');
  await screen.findByLabelText('Card number');
  return phone;
}

export async function payWithCard(cardNumber: string) {
  await typeText('Card number', cardNumber);
  await typeText('Expiry', '0840');
  await typeText('Security code', '123');
  await pressControl(/^Pay \d/);
}

/** Closes the running app, then opens the Wallet on the driver's own phone. */
export async function openDriverWallet({ driver }: { driver: SignedInUser }) {
  await uninstallApp();
  await launchAccountRow(driver, /^Wallet/);
}
