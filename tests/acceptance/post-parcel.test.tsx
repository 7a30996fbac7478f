import { screen, within } from '@testing-library/react-native';

import { createUser } from '../support/api';
import { addGalleryPhoto, pickPlace, pressControl, typeText } from '../support/interactions';
import { openWizard } from '../support/posting-interactions';
import { searchRoute } from '../support/search-interactions';
import { launchApp, uninstallApp } from '../support/test-phone';

/** No other test posts from Brittany, so each parcel is alone on its route. */
async function postSofa(title: string, pickupAddress: string) {
  await openWizard();
  await addGalleryPhoto();
  await typeText('Title', title);
  await typeText('Length', '120');
  await typeText('Width', '80');
  await typeText('Height', '75');
  await typeText('Weight', '38');
  await pressControl('Next');

  await pickPlace('Pickup', pickupAddress);
  await pickPlace('Drop-off', '7 Rue de Paris, Auxerre');
  await pressControl('Next');

  await pressControl('14 days');
  await pressControl('Next');

  await screen.findByText('You would pay');
  await typeText('Suggested price', '60');
  await pressControl(/^1,000/, 'radio');
  await pressControl('Publish');
  await pressControl('See my shipments');
}

it('shows a posted 120 cm sofa as published with size L', async () => {
  launchApp(await createUser());
  await postSofa('Corduroy sofa', '14 Rue de Siam, Brest');

  expect(await screen.findByText('Published · 1')).toBeOnTheScreen();
  const card = screen.getByRole('button', { name: /Corduroy sofa/ });
  expect(within(card).getByLabelText('Size L')).toBeOnTheScreen();
});

it("shows a posted parcel on another user's map", async () => {
  launchApp(await createUser());
  await postSofa('Velvet sofa', '3 Rue Le Bastard, Rennes');

  await uninstallApp();
  launchApp(await createUser());
  await searchRoute('Rennes', 'Auxerre');
  expect(await screen.findByRole('button', { name: /^Velvet sofa, 60/ })).toBeOnTheScreen();
});
