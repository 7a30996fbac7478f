import { screen, waitFor } from '@testing-library/react-native';

import { client } from '@api/client.gen';
import { getNotificationSettings } from '@api/sdk.gen';
import { launchAccountRow } from '../support/account-interactions';
import {
  createPublishedParcel,
  createUser,
  readSignInCode,
  sendOffer,
  type TestUser,
} from '../support/api';
import { createConversation, sendMessage } from '../support/chat';
import { launchChat } from '../support/chat-interactions';
import { openTab, pressControl, setSwitch, typeText } from '../support/interactions';
import { waitForSocket } from '../support/phone-network';
import { readStoredText, waitForStorageKey } from '../support/phone-storage';
import { launchApp, launchAppAt } from '../support/test-phone';

afterEach(() => jest.restoreAllMocks());

/** Starts a closed app by a tap on a push about a parcel with `title`. */
async function launchByPush(title: string) {
  const { parcelId } = await createPublishedParcel({ form: { title } });
  const phone = launchAppAt(await createUser(), `hayon://parcels/${parcelId}`);
  await screen.findByText(title);
  return phone;
}

async function switchUser({ email }: TestUser) {
  await openTab('Account');
  await pressControl('Sign out');
  await typeText('E-mail', email);
  await pressControl('Get my code');
  await screen.findByText('Check your e-mail');
  await typeText('Sign-in code', await readSignInCode(email));
  await screen.findByLabelText('Parcels');
}

describe('a tap on a push', () => {
  it('opens Parcel detail once when it starts the app', async () => {
    await launchByPush('Walnut bookcase');
    await pressControl('Back');
    expect(await screen.findByLabelText('Parcels')).toBeOnTheScreen();
  });

  it('is not repeated at the next launch', async () => {
    const phone = await launchByPush('Pine wardrobe');
    phone.restartApp();
    await screen.findByLabelText('Parcels');
    expect(screen.queryByText('Pine wardrobe')).toBeNull();
  });

  it('opens its subject in an app that is already open', async () => {
    const phone = await launchByPush('Oak bench');
    const { parcelId } = await createPublishedParcel({ form: { title: 'Rattan chair' } });
    phone.push.tapPush(`hayon://parcels/${parcelId}`);
    expect(await screen.findByText('Rattan chair')).toBeOnTheScreen();
  });
});

describe('the banner', () => {
  async function receiveOffer() {
    const parcel = await createPublishedParcel();
    launchApp(parcel.sender);
    await openTab('Account');
    await waitForSocket();
    await sendOffer(await createUser(), parcel);
  }

  it('opens the conversation of a new message', async () => {
    const { driver, sender, conversationId } = await createConversation();
    launchApp(driver);
    await waitForSocket();
    await sendMessage(sender, conversationId, 'Friday works');
    await pressControl(/Camille R\. · Two-seat sofa/);
    expect(await screen.findByLabelText('Your message')).toBeOnTheScreen();
  });

  it('announces an offer', async () => {
    await receiveOffer();
    expect(await screen.findByRole('button', { name: /New offer/ })).toBeOnTheScreen();
  });

  it('is removed at sign-out', async () => {
    await receiveOffer();
    await screen.findByText(/^New offer/);
    await pressControl('Sign out');
    await screen.findByLabelText('E-mail');
    expect(screen.queryByText(/^New offer/)).toBeNull();
  });

  it('does not appear for the conversation on screen', async () => {
    const { driver, sender, conversationId, url } = await createConversation();
    await launchChat(driver, url);
    await waitForSocket();
    await sendMessage(sender, conversationId, 'Friday works');
    await screen.findAllByText('Friday works');
    expect(screen.queryByText('Camille R. · Two-seat sofa')).toBeNull();
  });
});

describe('after another user signs in on the phone', () => {
  it('stores nothing of the previous user', async () => {
    const { driver, conversationId, url } = await createConversation();
    await launchChat(driver, url);
    await typeText('Your message', 'A draft');
    await waitForStorageKey('message-draft');
    await pressControl('Back');

    await switchUser(await createUser());

    expect(await readStoredText()).not.toMatch(new RegExp(`${driver.id}|${conversationId}`));
  });

  it("registers the phone's token for each of the two sessions", async () => {
    const sendPut = jest.spyOn(client, 'put');
    const phone = launchApp(await createUser());
    const body = await phone.push.getDeviceToken();

    await switchUser(await createUser());

    await waitFor(() =>
      expect(
        sendPut.mock.calls.flat().filter(({ url }) => url === '/me/device-token'),
      ).toMatchObject([{ body }, { body }]),
    );
  });
});

it('saves a group that is switched off in the settings', async () => {
  const user = await createUser();
  await launchAccountRow(user, /^Notification/);

  await setSwitch('Offers', false);

  await waitFor(async () =>
    expect((await getNotificationSettings({ client: user.client })).data.mutedGroups).toEqual([
      'offers',
    ]),
  );
});
