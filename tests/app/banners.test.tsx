import { screen, waitFor } from '@testing-library/react-native';

import { createAlert, createParcelBetween } from '../support/alerts';
import { createUser } from '../support/api';
import { openTab, pressControl } from '../support/interactions';
import { phoneNetwork } from '../support/phone-network';
import { launchApp } from '../support/test-phone';

/** Each test has a route of its own, on which no other test publishes. */
async function launchWithAlert(towns: [string, string]) {
  const driver = await createUser();
  await createAlert(driver, towns);
  launchApp(driver);
  await waitFor(() => expect(phoneNetwork.hasSocketAnswered).toBe(true));
}

it("refreshes an alert's count when its banner arrives", async () => {
  await launchWithAlert(['Calais', 'Arras']);
  await openTab('Alerts');
  await screen.findByText('20 km corridor');

  await createParcelBetween(['Calais', 'Arras']);

  expect(await screen.findByText('1 parcel on this route')).toBeOnTheScreen();
});

it('removes a banner at sign-out', async () => {
  await launchWithAlert(['Metz', 'Colmar']);
  await openTab('Account');
  await createParcelBetween(['Metz', 'Colmar'], { title: 'Glass cabinet' });
  await screen.findByText(/^Glass cabinet/);

  await pressControl('Sign out');

  await screen.findByLabelText('E-mail');
  expect(screen.queryByText(/^Glass cabinet/)).toBeNull();
});
