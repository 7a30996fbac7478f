import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { blockUser, unblockUser } from '@api/sdk.gen';
import { createBookedParcel } from '../support/api';
import {
  createConversation,
  listStoredMessages,
  openConversation,
  sendMessage,
} from '../support/chat';
import { launchChat, submitMessage } from '../support/chat-interactions';
import { openTab, pressControl } from '../support/interactions';
import { waitForStorageKey } from '../support/phone-storage';
import { launchApp, launchAppAt } from '../support/test-phone';

type Conversation = Awaited<ReturnType<typeof createConversation>>;

async function getLastReadTime({ sender, conversationId }: Conversation) {
  return (await listStoredMessages(sender, conversationId)).at(-1)?.readAt;
}

async function openCachedChat({ driver }: Conversation) {
  const phone = launchApp(driver);
  await waitForStorageKey('listMessages');
  phone.restartOffline();
  await openTab('Messages');
  await pressControl(/Camille R\./);
  await screen.findByLabelText('Your message');
  return phone;
}

describe('a message that arrives while the reader is scrolled up', () => {
  async function receiveMessageWhileScrolled() {
    const conversation = await createConversation();
    const { sender, driver, conversationId, url } = conversation;
    await sendMessage(driver, conversationId, 'Earlier');
    await launchChat(driver, url);
    const size = { width: 390, height: 600 };
    fireEvent.scroll(await screen.findByText('Earlier'), {
      nativeEvent: { contentOffset: { x: 0, y: 400 }, contentSize: size, layoutMeasurement: size },
    });
    await sendMessage(sender, conversationId, 'Later');
    await screen.findByRole('button', { name: 'New message' });
    return conversation;
  }

  it('stays unread', async () => {
    expect(await getLastReadTime(await receiveMessageWhileScrolled())).toBeNull();
  });

  it('is read after a tap on "New message"', async () => {
    const conversation = await receiveMessageWhileScrolled();

    await pressControl('New message');

    await waitFor(async () => expect(await getLastReadTime(conversation)).not.toBeNull());
  });
});

it('marks a message that was read offline once the phone reconnects', async () => {
  const conversation = await createConversation();
  await sendMessage(conversation.sender, conversation.conversationId, 'Hello');
  const phone = await openCachedChat(conversation);
  await pressControl('Back');

  phone.setAirplaneMode(false);

  await waitFor(async () => expect(await getLastReadTime(conversation)).not.toBeNull());
});

it('says offline that earlier messages are not on the phone', async () => {
  const conversation = await createConversation();
  for (let index = 0; index <= 30; index += 1) {
    await sendMessage(conversation.sender, conversation.conversationId, `Message ${index}`);
  }

  await openCachedChat(conversation);

  expect(await screen.findByText(/^Earlier messages will load/)).toBeOnTheScreen();
});

it('sends a double-tapped quick reply once', async () => {
  const { sender, driver, conversationId, url } = await createConversation();
  await launchChat(driver, url);
  const reply = await screen.findByRole('button', { name: 'Is it still available?' });

  fireEvent.press(reply);
  fireEvent.press(reply);
  await submitMessage('Last');

  await waitFor(async () =>
    expect(await listStoredMessages(sender, conversationId)).toMatchObject([
      { body: 'Is it still available?' },
      { body: 'Last' },
    ]),
  );
});

it('does not send a pending message that was deleted', async () => {
  const { sender, driver, conversationId, url } = await createConversation();
  const phone = await launchChat(driver, url);
  phone.setAirplaneMode(true);
  await submitMessage('Deleted');

  await pressControl('Delete');
  await submitMessage('Kept');
  phone.setAirplaneMode(false);

  await waitFor(async () =>
    expect(await listStoredMessages(sender, conversationId)).toMatchObject([{ body: 'Kept' }]),
  );
});

it('dials a phone number in a message', async () => {
  const { sender, driver, conversationId, url } = await createConversation();
  await sendMessage(sender, conversationId, 'Call Paul on 06 39 98 12 34.');
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await launchChat(driver, url);

  await pressControl('06 39 98 12 34', 'link');

  expect(openUrl).toHaveBeenCalledWith('tel:0639981234');
});

describe('a block', () => {
  it("removes the other party's composer until it is lifted", async () => {
    const { sender, driver, url } = await createConversation();
    const request = { client: sender.client, path: { userId: driver.id } };
    await launchChat(driver, url);

    await blockUser(request);
    await screen.findByText("You and this person can't contact each other.");
    await unblockUser(request);

    expect(await screen.findByLabelText('Your message')).toBeOnTheScreen();
  });

  it("explains why a booking's chat stays open", async () => {
    const parcel = await createBookedParcel();
    await blockUser({ client: parcel.sender.client, path: { userId: parcel.driver.id } });

    await launchChat(parcel.sender, `hayon://conversations/${await openConversation(parcel)}`);

    expect(
      await screen.findByText(/The chat stays open until the delivery is over/),
    ).toBeOnTheScreen();
  });

  it("can be lifted from the sender's parcel", async () => {
    const { sender, driver, parcelId } = await createConversation();
    await blockUser({ client: driver.client, path: { userId: sender.id } });
    launchAppAt(driver, `hayon://parcels/${parcelId}`);

    await pressControl('Unblock');

    expect(await screen.findByRole('button', { name: 'Offer to deliver' })).toBeOnTheScreen();
  });
});
