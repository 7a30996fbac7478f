import { screen } from '@testing-library/react-native';

import { getShipment, listShipments } from '@api/sdk.gen';
import { createUser, type TestUser } from './api';
import { openParcelsView, pickPlace, pressControl } from './interactions';
import { launchApp } from './test-phone';

export async function openWizard() {
  await openParcelsView('My shipments');
  await pressControl('Send a parcel');
}

/** Launches the app on the wizard, as a new sender unless `existingSender` is given. */
export async function launchWizard(existingSender?: TestUser) {
  const sender = existingSender ?? (await createUser());
  const phone = launchApp(sender);
  await openWizard();
  return { sender, phone };
}

export async function fillItemStep() {
  await pressControl('Sofa');
  await screen.findByDisplayValue('Sofa');
  await pressControl('Next');
}

export async function pickAddresses() {
  await pickPlace('Pickup', '14 Rue Carnot, Mâcon');
  await pickPlace('Drop-off', '7 Rue de Paris, Auxerre');
}

/** From the addresses step, keeps the default dates and the estimated price. */
export async function advanceToPriceStep() {
  await pressControl('Next');
  await screen.findByText('When can it travel?');
  await pressControl('Next');
  await screen.findByText('You would pay');
}

export async function getPublishedShipment({ client }: TestUser) {
  await screen.findByText('Your parcel is published');
  const [summary] = (await listShipments({ client })).data.items;
  return (await getShipment({ client, path: { parcelId: summary!.id } })).data;
}
