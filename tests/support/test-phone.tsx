import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { render, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { TextInput } from 'react-native';

import { App } from '@/App';
import type { DeviceServices, SharedFile } from '@/platform/device-services';
import { registerPositionReporter } from '@/session/position-reporter';
import { FakePushService } from '../../dev/stand-ins/fake-push-service';
import { API_URL, devApi } from './api';
import { FakeCamera } from './fake-camera';
import { FakeLocation } from './fake-location';
import { setPhoneClock } from './phone-clock';
import { phoneNetwork } from './phone-network';
import { TestMapView } from './TestMapView';

/** Monday 8 March 2027, 09:00 in Paris: the time at which each test starts. */
const START_TIME = '2027-03-08T09:00:00+01:00';

beforeEach(async () => {
  // The app renders when the real server answers, as on a phone, and not inside act().
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  phoneNetwork.isConnected = true;
  onlineManager.setOnline(true);
  setPhoneClock(START_TIME);
  await devApi.post('/reset', { now: START_TIME });
  await AsyncStorage.clear();
});

/** A phone that runs the whole app against the real server. Its storage outlives a restart. */
export class TestPhone {
  apiUrl = API_URL;
  readonly push = new FakePushService('granted');
  readonly camera = new FakeCamera();
  readonly location = new FakeLocation();
  readonly files = new Map<string, string>();
  readonly sharedFiles: SharedFile[] = [];
  readonly secrets = new Map<string, string>();
  appVersion = '2.0.0';
  /** Receives what the phone would report as an uncaught error. */
  errorListener?: (error: unknown, isFatal: boolean) => Promise<void>;
  private backListeners: (() => void)[] = [];

  /** `user` is already signed in when given. */
  constructor(user?: { token: string }) {
    if (user) {
      this.secrets.set('session-token', user.token);
    }
  }

  launchApp(overlay?: ReactNode) {
    const deviceServices = this.createServices();
    registerPositionReporter(this.apiUrl, deviceServices);
    render(
      <App apiUrl={this.apiUrl} deviceServices={deviceServices}>
        {overlay}
      </App>,
    );
    return this;
  }

  restartApp() {
    screen.unmount();
    this.launchApp();
  }

  restartOffline() {
    this.setAirplaneMode(true);
    this.restartApp();
  }

  setAirplaneMode(isOn: boolean) {
    phoneNetwork.isConnected = !isOn;
    phoneNetwork.sockets.forEach((socket) => socket.terminate());
    this.reportReachability(!isOn);
  }

  /** Reports what NetInfo would, without changing the connection. */
  reportReachability(isReachable: boolean | null) {
    phoneNetwork.reachabilityListener?.(isReachable);
  }

  pressBackButton() {
    this.backListeners.at(-1)?.();
  }

  private createServices(): DeviceServices {
    return {
      application: {
        version: this.appVersion,
        storeUrl: 'https://store.example/hayon',
        addErrorListener: (listener) => {
          this.errorListener = listener;
          return () => (this.errorListener = undefined);
        },
      },
      MapView: TestMapView,
      DatePicker: ({ onSelect }) => <TextInput aria-label="Date picker" onChangeText={onSelect} />,
      camera: this.camera,
      location: this.location,
      push: this.push,
      secureStorage: {
        readSecret: async (key) => this.secrets.get(key) ?? null,
        writeSecret: async (key, secret) => void this.secrets.set(key, secret),
        deleteSecret: async (key) => void this.secrets.delete(key),
      },
      fileStorage: {
        saveFile: async (fileName, sourceUri) => void this.files.set(fileName, sourceUri),
        getFileUri: (fileName) => this.files.get(fileName) ?? '',
        deleteFile: async (fileName) => void this.files.delete(fileName),
        deleteAllFiles: async () => this.files.clear(),
      },
      shareFile: async (file) => void this.sharedFiles.push(file),
      addReachabilityListener: (listener) => {
        phoneNetwork.reachabilityListener = listener;
        return () => (phoneNetwork.reachabilityListener = undefined);
      },
      addBackListener: (listener) => {
        this.backListeners.push(listener);
        return () =>
          void (this.backListeners = this.backListeners.filter((other) => other !== listener));
      },
      moveScreenReaderFocus: jest.fn(),
      setSystemAppearance: jest.fn(),
    };
  }
}

export function launchApp(user?: { token: string }) {
  return new TestPhone(user).launchApp();
}

/** Starts the closed app by a tap on a push that links to `url`. */
export function launchAppAt(user: { token: string }, url: string) {
  const phone = new TestPhone(user);
  phone.push.tapPush(url);
  return phone.launchApp();
}

/** Closes the app and erases its storage, so that the next launch is on another user's phone. */
export async function uninstallApp() {
  screen.unmount();
  await AsyncStorage.clear();
}
