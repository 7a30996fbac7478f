import { screen } from '@testing-library/react-native';

import { createEmail, signInUser } from '../support/api';
import { createConversation } from '../support/chat';
import { launchChat, submitMessage } from '../support/chat-interactions';
import { openTab, pressControl } from '../support/interactions';
import { launchApp } from '../support/test-phone';

async function signOutWithUnsentMessage() {
  const { driver, url } = await createConversation();
  (await launchChat(driver, url)).setAirplaneMode(true);
  await submitMessage('See you at 10:00');
  await screen.findByText('Pending');
  await pressControl('Back');
  await openTab('Account');
  await pressControl('Sign out');
}

it('signs out of Profile setup', async () => {
  launchApp(await signInUser(createEmail()));

  await pressControl('Sign out');

  expect(await screen.findByText('Get my code')).toBeOnTheScreen();
});

it('warns that signing out erases an unsent message', async () => {
  await signOutWithUnsentMessage();

  expect(await screen.findByText(/^1 message hasn't been sent/)).toBeOnTheScreen();
});

it('signs out offline once the warning is accepted', async () => {
  await signOutWithUnsentMessage();

  await pressControl('Sign out anyway');

  expect(await screen.findByText('Get my code')).toBeOnTheScreen();
});
