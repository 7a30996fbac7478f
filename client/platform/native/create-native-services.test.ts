import NetInfo from '@react-native-community/netinfo';
import { Appearance, BackHandler } from 'react-native';

import { createNativeServices } from './create-native-services';

jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-notifications', () => ({}));
jest.mock('expo-task-manager', () => ({}));
jest.mock('react-native-maps', () => ({}));

const services = createNativeServices('https://api.example.com');

it("points NetInfo at the API's health route", () => {
  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: 'https://api.example.com/health' }),
  );
});

it('keeps a back press that a listener handles from reaching the navigator', () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener') as jest.Mock;
  const listener = jest.fn();
  services.addBackListener(listener);
  const isHandled = addEventListener.mock.lastCall[1]();
  expect(listener).toHaveBeenCalledTimes(1);
  expect(isHandled).toBe(true);
});

it('removes the colour scheme override for the system appearance', () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  services.setSystemAppearance('system');
  expect(setColorScheme).toHaveBeenCalledWith('unspecified');
});
