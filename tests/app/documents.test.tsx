import { screen, waitFor } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';

import { exportAccountData, getBillingDetails } from '@api/sdk.gen';
import { launchAccountRow } from '../support/account-interactions';
import { API_URL, createBookedParcel, createCompletedParcel, createUser } from '../support/api';
import { pressControl, typeText } from '../support/interactions';
import { launchApp, launchAppAt, type TestPhone } from '../support/test-phone';

const MAX_EXPORTS_PER_HOUR = 5;

async function waitForSharedText(phone: TestPhone) {
  await waitFor(() => expect(phone.sharedFiles).toHaveLength(1));
  return Buffer.from(phone.sharedFiles[0]!.bytes).toString();
}

async function openStatements() {
  const phone = launchAppAt((await createCompletedParcel()).driver, 'hayon://wallet');
  await pressControl('Statements');
  await screen.findByText(/^Earned in/);
  return phone;
}

it("shares a booking's invoice from Account", async () => {
  const phone = await launchAccountRow((await createBookedParcel()).sender, 'Invoices');

  await pressControl(/Invoice F-/);

  expect(await waitForSharedText(phone)).toMatch(/^%PDF/);
});

it("saves a professional's billing details", async () => {
  const user = await createUser({ accountType: 'professional' });
  await launchAccountRow(user, 'Invoices');
  await pressControl('Billing details');
  await typeText('Company name', 'Atelier Roux');
  await typeText('Number and street', '2 quai Lamartine');
  await typeText('Postcode', '71000');
  await typeText('Town', 'Mâcon');

  await pressControl('Save');

  await screen.findByText('Billing details saved');
  const { data } = await getBillingDetails({ client: user.client });
  expect(data.details).toMatchObject({ name: 'Atelier Roux', vatNumber: null });
});

it("shares the year's statement as CSV", async () => {
  const phone = await openStatements();

  await pressControl('Year as CSV');

  expect(await waitForSharedText(phone)).toContain('Two-seat sofa;Mâcon;Auxerre;60,00');
});

it('says why a statement cannot be shared offline', async () => {
  const phone = await openStatements();
  phone.setAirplaneMode(true);

  await pressControl('Year as PDF');

  // One is the strip at the top of the screen, and the other the answer to the tap.
  await waitFor(() => expect(screen.getAllByText(/^You're offline/)).toHaveLength(2));
});

it('says why the server refused a download', async () => {
  const user = await createUser();
  for (let index = 0; index < MAX_EXPORTS_PER_HOUR; index += 1) {
    await exportAccountData({ client: user.client });
  }
  await launchAccountRow(user, 'My data');

  await pressControl('Download my data');

  expect(await screen.findByText(/^Too many tries/)).toBeOnTheScreen();
});

it('opens the terms from Welcome', async () => {
  launchApp();

  await pressControl('Terms of use', 'link');

  expect(openBrowserAsync).toHaveBeenLastCalledWith(`${API_URL}/legal/terms?lang=en`);
});

it('answers a common question in Support', async () => {
  await launchAccountRow(await createUser(), /^(Help|Support)/);

  await pressControl('When do I pay?');

  expect(await screen.findByText(/^When you accept an offer/)).toBeOnTheScreen();
});
