import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './App';
import { createNativeServices } from './platform/native/create-native-services';
import { registerPositionReporter } from './session/position-reporter';

const apiUrl = process.env.EXPO_PUBLIC_API_URL?.replace(/\/$/, '');
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built.');
}
const deviceServices = createNativeServices(apiUrl);
registerPositionReporter(apiUrl, deviceServices);

registerRootComponent(() => createElement(App, { apiUrl, deviceServices }));
