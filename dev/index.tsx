import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { type ReactNode, Suspense, use } from 'react';
import { Platform } from 'react-native';

import { App } from '@/App';
import type { DeviceServices } from '@/platform/device-services';
import { registerPositionReporter } from '@/session/position-reporter';
import { DevTools } from './DevTools';

const isBrowser = Platform.OS === 'web';

/** The API runs on the computer that serves this bundle. */
const apiHost = isBrowser ? location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
const apiUrl = `http://${apiHost}:${process.env.EXPO_PUBLIC_API_PORT ?? 3000}`;

/** Loaded on demand, because the native map throws when a browser evaluates it. */
async function loadDeviceServices(): Promise<DeviceServices> {
  const services = isBrowser
    ? (await import('./stand-ins/browser-services')).browserServices
    : (await import('./native-services')).createNativeServices(apiUrl);
  registerPositionReporter(apiUrl, services);
  return services;
}

const deviceServices = loadDeviceServices();

function DevApp(): ReactNode {
  return (
    <App apiUrl={apiUrl} deviceServices={use(deviceServices)}>
      <DevTools />
    </App>
  );
}

registerRootComponent(() => (
  <Suspense>
    <DevApp />
  </Suspense>
));
