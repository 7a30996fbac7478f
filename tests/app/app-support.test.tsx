import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { client } from '@api/client.gen';
import { createUser } from '../support/api';
import { pressControl } from '../support/interactions';
import { launchApp, TestPhone } from '../support/test-phone';

let acceptedReports: string[] = [];

client.instance.interceptors.response.use((response) => {
  if (response.config.url?.endsWith('/crash-reports')) {
    acceptedReports.push(response.config.data);
  }
  return response;
});

beforeEach(() => {
  acceptedReports = [];
});

describe('an app below the minimum version', () => {
  async function launchOldApp() {
    const phone = new TestPhone(await createUser());
    phone.appVersion = '0.9.0';
    phone.launchApp();
    await screen.findByText('Time to update Hayon');
    return phone;
  }

  it('leads to the store', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await launchOldApp();
    await pressControl('Update Hayon');
    expect(openUrl).toHaveBeenCalledWith('https://store.example/hayon');
  });

  it('is still signed in after the update', async () => {
    const phone = await launchOldApp();
    phone.appVersion = '2.0.0';
    phone.restartApp();
    expect(await screen.findByLabelText('Parcels')).toBeOnTheScreen();
  });
});

describe('a fatal error with no network', () => {
  async function crashAndRestart() {
    const phone = launchApp();
    await screen.findByLabelText('E-mail');
    phone.setAirplaneMode(true);
    await phone.errorListener!(new TypeError('Cannot parse 14 rue Carnot'), true);
    phone.setAirplaneMode(false);
    phone.restartApp();
    await waitFor(() => expect(acceptedReports).not.toEqual([]));
    return acceptedReports[0]!;
  }

  it('is reported with its stack at the next launch', async () => {
    expect(JSON.parse(await crashAndRestart())).toMatchObject({
      errorName: 'TypeError',
      frames: expect.arrayContaining([expect.stringMatching(/:\d+:\d+$/)]),
    });
  });

  it('is reported without its message', async () => {
    expect(await crashAndRestart()).not.toContain('Carnot');
  });
});
