import { screen } from '@testing-library/react-native';

import { openParcelsView, pickPlace, pressControl } from './interactions';

export async function openWizard() {
  await openParcelsView('My shipments');
  await pressControl('Send a parcel');
}

export async function fillItemStep() {
  await pressControl('Sofa');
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
