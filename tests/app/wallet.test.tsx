import { screen } from '@testing-library/react-native';
import axios from 'axios';
import { openAuthSessionAsync } from 'expo-web-browser';

import { client } from '@api/client.gen';
import {
  createCompletedParcel,
  createUser,
  createUserWithOldSession,
  readSignInCode,
  signInUser,
  type TestUser,
} from '../support/api';
import { pressControl, typeText } from '../support/interactions';
import { dropNextReply } from '../support/phone-network';
import { readStoredText } from '../support/phone-storage';
import { launchAppAt } from '../support/test-phone';
import { setClockOffset, setPayoutAccount, TEST_IBANS } from '../support/wallets';

function launchWallet(user: TestUser) {
  launchAppAt(user, 'hayon://wallet');
}

async function submitPayoutAccount(iban: string) {
  await pressControl('Set up a payout account');
  await typeText('Account holder', 'Karim Benali');
  await typeText('IBAN', iban);
  await pressControl('Save account');
}

it('pays out held earnings once a payout account is set up', async () => {
  const { driver } = await createCompletedParcel();
  await setClockOffset(25);
  launchWallet(await signInUser(driver.email));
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
  launchWallet(await createUser());

  await submitPayoutAccount(TEST_IBANS.approved);
  await screen.findByText(/^What you earn goes to/);

  client.instance.interceptors.request.eject(interceptorId);
  const storedText = await readStoredText();
  expect(JSON.stringify(requestBodies)).toContain('accountToken');
  expect(JSON.stringify([requestBodies, storedText])).not.toContain('FR76');
});

it('saves a payout account on an old session after the code sent to the user', async () => {
  const user = await createUserWithOldSession();
  launchWallet(user);
  await submitPayoutAccount(TEST_IBANS.approved);

  await screen.findByLabelText('Confirmation code');
  await typeText('Confirmation code', await readSignInCode(user.email));

  expect(await screen.findByText(/^What you earn goes to/)).toBeOnTheScreen();
});

it('shows a refused transfer with the money back in the balance', async () => {
  const { driver } = await createCompletedParcel();
  await setPayoutAccount(driver, TEST_IBANS.refused);
  launchWallet(driver);

  await pressControl('Transfer now');

  expect(await screen.findByText('Your last payout was refused.')).toBeOnTheScreen();
  expect(await screen.findByLabelText(/^Balance: 60\.00/)).toBeOnTheScreen();
});

it('can use a first account at once when the reply to saving it is lost', async () => {
  launchWallet(await createUser());
  dropNextReply(/^PUT .*payout-account$/);

  await submitPayoutAccount(TEST_IBANS.approved);

  await screen.findByText('Payout account saved');
  expect(await screen.findByText(/^What you earn goes to/)).toBeOnTheScreen();
});

it('reports a transfer whose reply is lost', async () => {
  const { driver } = await createCompletedParcel();
  await setPayoutAccount(driver);
  launchWallet(driver);
  dropNextReply(/^POST .*payouts$/);

  await pressControl('Transfer now');

  expect(await screen.findByText(/^Transfer of 60\.00\s€ requested/)).toBeOnTheScreen();
});

it('accepts an IBAN from Serbia, which ibantools does not list in SEPA', async () => {
  launchWallet(await createUser());
  await submitPayoutAccount('RS35260005601001611379');
  expect(await screen.findByText('Payout account saved')).toBeOnTheScreen();
});

it.each([
  ['FR7630006000011234567890198', /^This IBAN isn't valid/],
  [TEST_IBANS.unsupported, /can't pay into this account/],
])('explains why the IBAN %s is refused', async (iban, expectedMessage) => {
  launchWallet(await createUser());
  await submitPayoutAccount(iban);
  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it("offers the transfer once the driver has passed the provider's identity check", async () => {
  jest.mocked(openAuthSessionAsync).mockImplementation(async (actionUrl, returnUrl) => {
    await axios.get(actionUrl, { params: { answer: 'verified' } });
    return { type: 'success', url: returnUrl! };
  });
  const { driver } = await createCompletedParcel();
  await setPayoutAccount(driver, TEST_IBANS.unverified);
  launchWallet(driver);

  await pressControl('Verify my identity');

  expect(await screen.findByRole('button', { name: 'Transfer now' })).toBeOnTheScreen();
});
