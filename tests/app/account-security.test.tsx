import { screen, waitFor } from '@testing-library/react-native';

import { deleteAccount, getAccount } from '@api/sdk.gen';
import { listUserKeys } from '@/offline/user-storage';
import { launchAccountRow } from '../support/account-interactions';
import {
  createEmail,
  createUser,
  createUserWithOldSession,
  readSignInCode,
  signInUser,
  type TestUser,
} from '../support/api';
import { openTab, pressControl, typeText } from '../support/interactions';
import { dropNextReply } from '../support/phone-network';
import { launchApp } from '../support/test-phone';

describe('a deletion whose reply is lost', () => {
  async function deleteWithLostReply() {
    await launchAccountRow(await createUser(), 'Delete account');
    dropNextReply(/^DELETE \/me$/);
    await pressControl('Delete my account');
    await pressControl('Delete for good');
    await screen.findByText('Get my code');
  }

  it('reports its success', async () => {
    await deleteWithLostReply();

    expect(screen.getByText('Your account has been deleted')).toBeOnTheScreen();
  });

  it("erases the user's data from the phone", async () => {
    await deleteWithLostReply();

    expect(await listUserKeys()).toEqual([]);
  });
});

it('tells a phone that its account was deleted on another one', async () => {
  const user = await createUser();
  launchApp(user);
  await openTab('Account');

  await deleteAccount({ client: (await signInUser(user.email)).client });

  expect(await screen.findByText('Your account has been deleted')).toBeOnTheScreen();
});

it('signs out another device', async () => {
  const otherDevice = await createUser();
  await launchAccountRow(await signInUser(otherDevice.email), 'Devices');

  await pressControl('Sign out other devices');
  await pressControl('Yes, sign out');
  await screen.findByText("You aren't signed in anywhere else.");

  await expect(getAccount({ client: otherDevice.client })).rejects.toMatchObject({ status: 401 });
});

it("shares the archive of the user's data", async () => {
  const phone = await launchAccountRow(await createUser(), 'My data');

  await pressControl('Download my data');

  await waitFor(() => expect(phone.sharedFiles).toMatchObject([{ fileName: 'hayon-data.zip' }]));
});

describe('changing the e-mail', () => {
  async function requestChange(user: TestUser) {
    const email = createEmail();
    await launchAccountRow(user, 'Profile');
    await pressControl('Change e-mail');
    await typeText('New e-mail', email);
    await pressControl('Send me a code');
    return email;
  }

  it('takes effect with the code sent to the new address', async () => {
    const email = await requestChange(await createUser());

    await screen.findByText('Check your e-mail');
    await typeText('Confirmation code', await readSignInCode(email));

    expect(await screen.findByText(email)).toBeOnTheScreen();
  });

  it('continues on an old session after the code sent to the current address', async () => {
    const user = await createUserWithOldSession();
    await requestChange(user);

    await screen.findByLabelText('Confirmation code');
    await typeText('Confirmation code', await readSignInCode(user.email));

    expect(await screen.findByText('Check your e-mail')).toBeOnTheScreen();
  });
});
