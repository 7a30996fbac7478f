import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { getAccount } from '@api/sdk.gen';
import { launchAccountRow } from '../support/account-interactions';
import { createCompletedParcel, createPickedUpParcel, createUser } from '../support/api';
import { pressControl } from '../support/interactions';

async function confirmDeletion(buttonName: string | RegExp = 'Delete my account') {
  await pressControl(buttonName);
  await pressControl('Delete for good');
  await screen.findByText('Your account has been deleted');
}

it.each(['sender', 'driver'] as const)(
  'explains to the %s of a picked up parcel why deletion is blocked',
  async (role) => {
    const parcel = await createPickedUpParcel({ form: { title: 'Walnut sideboard' } });

    await launchAccountRow(parcel[role], 'Delete account');

    expect(await screen.findByText("You can't delete your account yet")).toBeOnTheScreen();
    expect(screen.getByText('Walnut sideboard')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Delete my account' })).toBeNull();
  },
);

it('deletes an account with no active booking', async () => {
  const user = await createUser();
  await launchAccountRow(user, 'Delete account');

  await confirmDeletion();

  await expect(getAccount({ client: user.client })).rejects.toMatchObject({ status: 401 });
});

it("erases the deleted user's data from the phone", async () => {
  const phone = await launchAccountRow(await createUser(), 'Delete account');

  await confirmDeletion();

  expect(await AsyncStorage.getAllKeys()).toEqual(['storage-version']);
  expect(phone.secrets.has('session-token')).toBe(false);
});

it('lets a driver without a payout account give the balance up', async () => {
  const { driver } = await createCompletedParcel();
  await launchAccountRow(driver, 'Delete account');

  await confirmDeletion(/^Give up 60\s€ and delete$/);

  await expect(getAccount({ client: driver.client })).rejects.toMatchObject({ status: 401 });
});
