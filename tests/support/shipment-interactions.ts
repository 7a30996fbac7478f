import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { openParcelsView, openTab, pressControl, typeText } from './interactions';
import { launchApp } from './test-phone';

type SignedInUser = { token: string };

/** Launches the sender's app and opens their only shipment. */
export async function openShipment({ sender }: { sender: SignedInUser }) {
  const phone = launchApp(sender);
  await openParcelsView('My shipments');
  await pressControl(/Two-seat sofa/);
  await screen.findByText('Your shipment');
  return phone;
}

export async function openCheckout(reservedParcel: { sender: SignedInUser }) {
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
  screen.unmount();
  await AsyncStorage.clear();
  launchApp(driver);
  await openTab('Account');
  await pressControl(/Wallet/);
}
