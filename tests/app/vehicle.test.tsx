import { screen } from '@testing-library/react-native';

import { getAccount, updateVehicle } from '@api/sdk.gen';
import { launchAccountRow } from '../support/account-interactions';
import { createUser, LARGE_VAN } from '../support/api';
import { openTab, pressControl, typeText } from '../support/interactions';
import { waitForStorageKey } from '../support/phone-storage';
import { launchApp } from '../support/test-phone';

it('shows the cached vehicle offline', async () => {
  const phone = launchApp(await createUser({ vehicle: LARGE_VAN }));
  await waitForStorageKey('getAccount');
  phone.restartOffline();

  await openTab('Account');
  await pressControl(/^My vehicle/);

  expect(await screen.findByDisplayValue('1000')).toBeOnTheScreen();
});

it("keeps a typed plate when the vehicle's type changes", async () => {
  const user = await createUser({ vehicle: LARGE_VAN });
  await launchAccountRow(user, /^My vehicle/);

  await typeText('Number plate', 'ab 123 cd');
  await pressControl(/Small van/, 'radio');
  await pressControl('Save');

  await screen.findByText('Vehicle saved');
  expect((await getAccount({ client: user.client })).data.vehicle).toMatchObject({
    type: 'small_van',
    plate: 'AB-123-CD',
  });
});

describe('a vehicle that another device changes while its form is open', () => {
  async function saveStaleVehicle() {
    const user = await createUser({ vehicle: LARGE_VAN });
    await launchAccountRow(user, /^My vehicle/);
    await typeText('Number plate', 'AB-123-CD');
    await updateVehicle({
      client: user.client,
      body: { vehicle: { ...LARGE_VAN, maxLoadKg: 800 } },
    });
    await pressControl('Save');
    await screen.findByText(/^Your vehicle was changed on another device/);
    return user;
  }

  it('shows the change', async () => {
    await saveStaleVehicle();
    expect(screen.getByLabelText(/^Load.*1,000\skg.*800\skg/)).toBeOnTheScreen();
  });

  it('keeps both changes at the next save', async () => {
    const { client } = await saveStaleVehicle();
    await pressControl('Save');
    await screen.findByText('Vehicle saved');
    expect((await getAccount({ client })).data.vehicle).toMatchObject({
      maxLoadKg: 800,
      plate: 'AB-123-CD',
    });
  });
});
