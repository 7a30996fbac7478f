import { screen } from '@testing-library/react-native';

import { getAccount, updateProfile, updateVehicle } from '@api/sdk.gen';
import { launchAccountRow } from '../support/account-interactions';
import { createEmail, createUser, LARGE_VAN, signInUser, type TestUser } from '../support/api';
import { addGalleryPhoto, openTab, pressControl, typeText } from '../support/interactions';
import { waitForStorageKey } from '../support/phone-storage';
import { launchApp } from '../support/test-phone';

async function startSetup(phone = '06.39.98.12.34') {
  const user = await signInUser(createEmail());
  launchApp(user);
  await typeText('Display name', 'Camille R.');
  await typeText('Phone number', phone);
  return user;
}

async function finishSetup() {
  await pressControl('Continue');
  await screen.findByLabelText('Parcels');
}

async function getStoredAccount({ client }: TestUser) {
  return (await getAccount({ client })).data;
}

it('sets up a professional profile with a photo', async () => {
  const user = await startSetup();
  await pressControl('Professional', 'radio');
  await typeText('Company ID', '123 456 782');
  await addGalleryPhoto();
  await screen.findByText('Change photo');

  await finishSetup();

  expect(await getStoredAccount(user)).toMatchObject({
    displayName: 'Camille R.',
    phone: '+33639981234',
    companyId: '123456782',
    photoId: expect.any(String),
    vehicle: null,
  });
});

it("saves a vehicle's default limits together with an edited one", async () => {
  const user = await startSetup();
  await pressControl('Large van', 'radio');
  await typeText('Volume', '8,5');

  await finishSetup();

  expect((await getStoredAccount(user)).vehicle).toEqual({ ...LARGE_VAN, maxVolumeM3: 8.5 });
});

it('explains an invalid phone number under its field', async () => {
  await startSetup('06 39');

  await pressControl('Continue');

  expect(await screen.findByText(/^Enter a phone number/)).toBeOnTheScreen();
});

it('changes only the name when only the name is edited', async () => {
  const user = await createUser({ vehicle: LARGE_VAN });
  const accountBefore = await getStoredAccount(user);
  await launchAccountRow(user, 'Profile');

  await typeText('Display name', 'Alexandra P.');
  await pressControl('Save');
  await screen.findByText('Alexandra P.');

  expect(await getStoredAccount(user)).toEqual({
    ...accountBefore,
    displayName: 'Alexandra P.',
    profileVersion: accountBefore.profileVersion + 1,
  });
});

describe('saving a profile that another device has changed', () => {
  async function saveAfterOtherDevice() {
    const user = await createUser();
    await launchAccountRow(user, 'Profile');
    await typeText('Display name', 'Alexandra P.');
    await updateProfile({
      client: user.client,
      body: { displayName: 'Alex P.', accountType: 'individual', phone: '06 39 98 77 77' },
    });
    await screen.findByDisplayValue(/77.77$/);
    await pressControl('Save');
    await screen.findByText(/^Your profile was changed on another device/);
    return user;
  }

  it('shows the change', async () => {
    await saveAfterOtherDevice();

    expect(screen.getByLabelText(/^Phone number.*00.00.*77.77/)).toBeOnTheScreen();
  });

  it('keeps both changes after a second save', async () => {
    const user = await saveAfterOtherDevice();

    await pressControl('Save');
    await screen.findByText('Alexandra P.');

    expect(await getStoredAccount(user)).toMatchObject({
      displayName: 'Alexandra P.',
      phone: '+33639987777',
    });
  });
});

it('asks before discarding a change of vehicle', async () => {
  await launchAccountRow(await createUser(), 'My vehicle');
  await pressControl('Estate car', 'radio');

  await pressControl('Back');

  expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
});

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
  expect((await getStoredAccount(user)).vehicle).toMatchObject({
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
    const user = await saveStaleVehicle();
    await pressControl('Save');
    await screen.findByText('Vehicle saved');
    expect((await getStoredAccount(user)).vehicle).toMatchObject({
      maxLoadKg: 800,
      plate: 'AB-123-CD',
    });
  });
});
