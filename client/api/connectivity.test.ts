import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { watchConnectivity } from './connectivity';

it('regains the focus when Android recreates the Activity, which emits no change event', () => {
  focusManager.setFocused(false);
  AppState.currentState = 'active';
  const stopWatching = watchConnectivity(() => jest.fn());
  stopWatching();
  expect(focusManager.isFocused()).toBe(true);
});
