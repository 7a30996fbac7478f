import type { DeviceServices, FileStorage } from '@/platform/device-services';
import { nativeCameraService } from '@/platform/native/native-camera-service';
import packageJson from '../../package.json';
import { BrowserDatePicker } from './BrowserDatePicker';
import { FakePushService } from './fake-push-service';
import { PreviewMapView } from './map/PreviewMapView';
import { simulatedDrive } from './simulated-drive';

const FILE_KEY_PREFIX = 'file/';

async function readAsDataUrl(uri: string): Promise<string> {
  const blob = await (await fetch(uri)).blob();
  return new Promise((resolve) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.readAsDataURL(blob);
  });
}

const fileStorage: FileStorage = {
  saveFile: async (fileName, sourceUri) =>
    localStorage.setItem(FILE_KEY_PREFIX + fileName, await readAsDataUrl(sourceUri)),
  getFileUri: (fileName) => localStorage.getItem(FILE_KEY_PREFIX + fileName) ?? '',
  deleteFile: async (fileName) => localStorage.removeItem(FILE_KEY_PREFIX + fileName),
  deleteAllFiles: async () =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith(FILE_KEY_PREFIX))
      .forEach((key) => localStorage.removeItem(key)),
};

export const browserServices: DeviceServices = {
  application: {
    version: packageJson.version,
    storeUrl: location.origin,
    addErrorListener: (listener) => {
      const subscription = new AbortController();
      addEventListener('error', ({ error }) => listener(error, false), {
        signal: subscription.signal,
      });
      return () => subscription.abort();
    },
  },
  MapView: PreviewMapView,
  DatePicker: BrowserDatePicker,
  fileStorage,
  shareFile: async ({ fileName, mimeType, bytes }) => {
    const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
  },
  camera: nativeCameraService,
  location: simulatedDrive,
  push: new FakePushService(
    localStorage.getItem('push-permission') === 'denied' ? 'denied' : 'granted',
  ),
  secureStorage: {
    readSecret: async (key) => localStorage.getItem(key),
    writeSecret: async (key, secret) => localStorage.setItem(key, secret),
    deleteSecret: async (key) => localStorage.removeItem(key),
  },
  addReachabilityListener: (listener) => {
    const subscription = new AbortController();
    addEventListener('online', () => listener(true), { signal: subscription.signal });
    addEventListener('offline', () => listener(false), { signal: subscription.signal });
    return () => subscription.abort();
  },
  addBackListener: (listener) => {
    const subscription = new AbortController();
    addEventListener('keyup', ({ key }) => key === 'Escape' && listener(), {
      signal: subscription.signal,
    });
    return () => subscription.abort();
  },
  // A page cannot move a screen reader's cursor to a text.
  moveScreenReaderFocus: () => undefined,
  setSystemAppearance: (appearance) => {
    document.documentElement.style.colorScheme =
      appearance === 'system' ? 'light dark' : appearance;
  },
};
