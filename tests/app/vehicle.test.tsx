import { screen } from '@testing-library/react-native';

import { createUser, LARGE_VAN } from '../support/api';
import { openTab, pressControl } from '../support/interactions';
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
