import { screen, waitFor } from '@testing-library/react-native';
import { AppState, type AppStateStatus, FlatList } from 'react-native';

import { blockUser } from '@api/sdk.gen';
import {
  createConversation,
  listStoredMessages,
  markMessageRead,
  sendMessage,
} from '../support/chat';
import { launchChat, submitMessage } from '../support/chat-interactions';
import { addGalleryPhoto, openTab, pressControl, typeText } from '../support/interactions';
import { waitForStorageKey } from '../support/phone-storage';
import { launchApp } from '../support/test-phone';

it('shows the messages that it missed, in order, after reconnecting', async () => {
  const { driver, sender, conversationId, url } = await createConversation();
  const phone = await launchChat(driver, url);
  phone.setAirplaneMode(true);
  await sendMessage(sender, conversationId, 'Missed 1');
  await sendMessage(sender, conversationId, 'Missed 2');

  phone.setAirplaneMode(false);

  const bubblesFromBottom = await screen.findAllByText(/^Missed/);
  expect(bubblesFromBottom).toHaveLength(2);
  expect(bubblesFromBottom[0]).toHaveTextContent('Missed 2');
});

it('opens a conversation offline that was never opened before', async () => {
  const { driver, sender, conversationId } = await createConversation();
  await sendMessage(driver, conversationId, 'Do the legs come off?');
  await sendMessage(driver, conversationId, 'I can come on Friday.');
  const phone = launchApp(sender);
  await waitForStorageKey('listMessages');

  phone.restartOffline();
  await openTab('Messages');
  await pressControl(/Karim B\./);

  expect(await screen.findByText('Do the legs come off?')).toBeOnTheScreen();
});

it('sends a photo that was queued before a restart', async () => {
  const { driver, sender, conversationId, url } = await createConversation();
  const phone = await launchChat(driver, url);
  phone.setAirplaneMode(true);
  await addGalleryPhoto();
  await pressControl('Send');
  await screen.findByText('Pending');

  phone.restartApp();
  phone.setAirplaneMode(false);

  await waitFor(async () =>
    expect(await listStoredMessages(sender, conversationId)).toMatchObject([
      { photoId: expect.any(String) },
    ]),
  );
});

it('keeps the text of a refused message and says why', async () => {
  const { driver, sender, url } = await createConversation();
  const phone = await launchChat(driver, url);
  phone.setAirplaneMode(true);
  await submitMessage('Are you there?');
  await blockUser({ client: sender.client, path: { userId: driver.id } });

  phone.setAirplaneMode(false);

  await screen.findByText('Not sent');
  expect(screen.getByText('Are you there?')).toBeOnTheScreen();
  expect(screen.getByText("You and this person can't contact each other.")).toBeOnTheScreen();
});

it('shows that the other party has read a message', async () => {
  const { driver, sender, conversationId, url } = await createConversation();
  const message = await sendMessage(driver, conversationId, 'Hello');
  await launchChat(driver, url);
  await markMessageRead(sender, message);
  expect(await screen.findByText('Read')).toBeOnTheScreen();
});

it("clears the tab's unread count once the conversation has been opened", async () => {
  const { driver, sender, conversationId } = await createConversation();
  await sendMessage(driver, conversationId, 'Hello');
  launchApp(sender);
  await screen.findByLabelText('Messages, 1 unread');

  await openTab('Messages');
  await pressControl(/Karim B\./);

  expect(await screen.findByLabelText('Messages', { includeHiddenElements: true })).toBeTruthy();
});

it('keeps unsent text across a restart', async () => {
  const { driver, url } = await createConversation();
  const phone = await launchChat(driver, url);
  await typeText('Your message', 'Half a sentence');
  await waitForStorageKey('message-draft');

  phone.restartApp();
  phone.push.tapPush(url);

  expect(await screen.findByDisplayValue('Half a sentence')).toBeOnTheScreen();
});

it('does not render the list again while the user types', async () => {
  const { driver, conversationId, url } = await createConversation();
  await sendMessage(driver, conversationId, 'Hello');
  const phone = await launchChat(driver, url);
  phone.setAirplaneMode(true);
  await screen.findByText(/Messages will be sent later/);
  const listProps = screen.UNSAFE_getByType(FlatList).props;

  await typeText('Your message', 'Typing');

  await screen.findByDisplayValue('Typing');
  expect(screen.UNSAFE_getByType(FlatList).props === listProps).toBe(true);
});

describe('reachability', () => {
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
});
