import { screen, waitFor } from '@testing-library/react-native';

import { endSession, getAccount } from '@api/sdk.gen';
import { launchAccountRow } from '../support/account-interactions';
import { createEmail, createUser, readSignInCode, signInUser } from '../support/api';
import { createConversation } from '../support/chat';
import { launchChat, submitMessage } from '../support/chat-interactions';
import { openTab, pressControl, typeText } from '../support/interactions';
import { dropNextReply } from '../support/phone-network';
import { launchApp } from '../support/test-phone';

async function requestCode(email: string) {
  await typeText('E-mail', email);
  await pressControl('Get my code');
}

async function receiveCode(email: string) {
  await requestCode(email);
  await screen.findByText('Check your e-mail');
  return readSignInCode(email);
}

it('opens Home for a returning user who pastes the e-mailed code', async () => {
  const { email } = await createUser();
  launchApp();
  const code = await receiveCode(email);
  await typeText('Sign-in code', `${code.slice(0, 3)} ${code.slice(3)}`);
  expect(await screen.findByLabelText('Parcels')).toBeOnTheScreen();
});

it('explains an invalid e-mail under the field', async () => {
  launchApp();
  await requestCode('camille@');
  expect(await screen.findByText(/Enter an e-mail address/)).toBeOnTheScreen();
});

it('counts the remaining tries after a wrong code', async () => {
  launchApp();
  const code = await receiveCode(createEmail());
  await typeText('Sign-in code', code === '000000' ? '000001' : '000000');
  expect(await screen.findByText("That code wasn't right. 4 tries left.")).toBeOnTheScreen();
});

it('gives the wait time for a repeated request', async () => {
  launchApp();
  await receiveCode(createEmail());
  await pressControl('Back');
  await pressControl('Get my code');
  expect(
    await screen.findByText(/Too many tries. Please wait \d+ (seconds|minute)/),
  ).toBeOnTheScreen();
});

it('offers the code screen only for the e-mail that was refused', async () => {
  launchApp();
  await receiveCode(createEmail());
  await pressControl('Back');
  await pressControl('Get my code');
  await screen.findByText('I already have a code');
  await typeText('E-mail', createEmail());
  await waitFor(() => expect(screen.queryByText('I already have a code')).toBeNull());
});

it('opens the code screen when the reply to the request is lost', async () => {
  launchApp();
  dropNextReply(/^POST \/auth\/code$/);
  await requestCode(createEmail());
  expect(await screen.findByText('Check your e-mail')).toBeOnTheScreen();
});

it('keeps the typed e-mail when offline', async () => {
  const phone = launchApp();
  await screen.findByLabelText('E-mail');
  phone.setAirplaneMode(true);
  await requestCode('camille@example.com');
  await screen.findByText("You're offline");
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('camille@example.com');
});

it('stays signed in when it restarts with no network', async () => {
  const phone = launchApp(await createUser());
  await openTab('Parcels');
  phone.restartOffline();
  expect(await screen.findByLabelText('Parcels')).toBeOnTheScreen();
});

it('returns to sign-in when the server ends the session', async () => {
  const user = await createUser();
  const phone = launchApp(user);
  await openTab('Parcels');
  await endSession({ client: user.client });
  await screen.findByText(/Your session has ended/);
  await waitFor(() => expect(phone.secrets.size).toBe(0));
});

describe('signing out', () => {
  async function signOutWithUnsentMessage() {
    const { driver, url } = await createConversation();
    (await launchChat(driver, url)).setAirplaneMode(true);
    await submitMessage('See you at 10:00');
    await screen.findByText('Pending');
    await pressControl('Back');
    await openTab('Account');
    await pressControl('Sign out');
  }

  it('ends the session on the server', async () => {
    const user = await createUser();

    await launchAccountRow(user, 'Sign out');

    await waitFor(() =>
      expect(getAccount({ client: user.client })).rejects.toMatchObject({ status: 401 }),
    );
  });

  it('is possible from Profile setup', async () => {
    launchApp(await signInUser(createEmail()));

    await pressControl('Sign out');

    expect(await screen.findByText('Get my code')).toBeOnTheScreen();
  });

  it('warns that it erases an unsent message', async () => {
    await signOutWithUnsentMessage();

    expect(await screen.findByText(/^1 message hasn't been sent/)).toBeOnTheScreen();
  });

  it('completes offline once the warning is accepted', async () => {
    await signOutWithUnsentMessage();

    await pressControl('Sign out anyway');

    expect(await screen.findByText('Get my code')).toBeOnTheScreen();
  });
});
