import { screen, within } from '@testing-library/react-native';

import { createUser } from '../support/api';
import { addGalleryPhoto, pressControl, typeText } from '../support/interactions';
import { launchWizard, pickAddresses } from '../support/posting-interactions';
import { launchApp, uninstallApp } from '../support/test-phone';

async function postSofa() {
  await launchWizard();
  await addGalleryPhoto();
  await typeText('Title', 'Corduroy sofa');
  await typeText('Length', '120');
  await typeText('Width', '80');
  await typeText('Height', '75');
  await typeText('Weight', '38');
  await pressControl('Next');

  await pickAddresses();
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
  await postSofa();

  expect(await screen.findByText('Published · 1')).toBeOnTheScreen();
  const card = screen.getByRole('button', { name: /Corduroy sofa/ });
  expect(within(card).getByLabelText('Size L')).toBeOnTheScreen();
});

it("shows a posted parcel on another user's map", async () => {
  await postSofa();

  await uninstallApp();
  launchApp(await createUser());

  expect(await screen.findByRole('button', { name: /^Corduroy sofa, 60/ })).toBeOnTheScreen();
});
