import { screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { createConversation } from '../support/chat';
import { launchChat, submitMessage } from '../support/chat-interactions';

function changeAppState(state: AppStateStatus) {
  jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener(state));
}

beforeEach(() => jest.mocked(AppState.addEventListener).mockClear());

it('sends while the phone reports an unknown reachability', async () => {
  const { driver, url } = await createConversation();
  const phone = await launchChat(driver, url);
  phone.reportReachability(null);
  await submitMessage('Hello');
  expect(await screen.findByText('Sent')).toBeOnTheScreen();
});

it('sends when reachability stays false after a return to the foreground', async () => {
  const { driver, url } = await createConversation();
  const phone = await launchChat(driver, url);
  changeAppState('background');
  phone.reportReachability(false);
  await screen.findByText(/Messages will be sent later/);

  changeAppState('active');

  await submitMessage('Hello');
  expect(await screen.findByText('Sent')).toBeOnTheScreen();
});
