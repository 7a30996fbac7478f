import { screen } from '@testing-library/react-native';

import { client } from '@api/client.gen';
import { launchAccountRow } from '../support/account-interactions';
import { createCompletedParcel, createUser, resetServerClock } from '../support/api';
import { pressControl, typeText } from '../support/interactions';
import { readStoredText } from '../support/phone-storage';
import { setClockOffset, setPayoutAccount, TEST_IBANS } from '../support/wallets';

afterEach(resetServerClock);

async function submitPayoutAccount(iban: string) {
  await pressControl('Set up a payout account');
  await typeText('Account holder', 'Karim Benali');
  await typeText('IBAN', iban);
  await pressControl('Save account');
}

it('pays out held earnings once a payout account is set up', async () => {
  const { driver } = await createCompletedParcel();
  await setClockOffset(25);
  await launchAccountRow(driver, /^Wallet/);
  await screen.findByText('Held for you until you add a payout account');

  await submitPayoutAccount(TEST_IBANS.approved);

  expect(await screen.findByText(/^Paid · /)).toBeOnTheScreen();
  expect(await screen.findByLabelText(/^Balance: 0\.00/)).toBeOnTheScreen();
});

it("keeps the IBAN out of our API's requests and the phone's storage", async () => {
  const requestBodies: unknown[] = [];
  const interceptorId = client.instance.interceptors.request.use((request) => {
    requestBodies.push(request.data);
    return request;
  });
  await launchAccountRow(await createUser(), /^Wallet/);

  await submitPayoutAccount(TEST_IBANS.approved);
  await screen.findByText(/^What you earn goes to/);

  client.instance.interceptors.request.eject(interceptorId);
  const storedText = await readStoredText();
  expect(JSON.stringify(requestBodies)).toContain('accountToken');
  expect(JSON.stringify([requestBodies, storedText])).not.toContain('FR76');
});

it('shows a refused transfer with the money back in the balance', async () => {
  const { driver } = await createCompletedParcel();
  await setPayoutAccount(driver, TEST_IBANS.refused);
  await launchAccountRow(driver, /^Wallet/);

  await pressControl('Transfer now');

  expect(await screen.findByText('Your last payout was refused.')).toBeOnTheScreen();
  expect(await screen.findByLabelText(/^Balance: 60\.00/)).toBeOnTheScreen();
});
