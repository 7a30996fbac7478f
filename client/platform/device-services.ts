import type { ComponentType, ReactNode } from 'react';
import type { HostInstance } from 'react-native';

import type { CalendarDate, Locale } from '@api/types.gen';
import { createRequiredContext } from '@/lib/create-required-context';
import type { CameraService } from './camera-service';
import type { LocationService } from './location-service';
import type { MapViewProps } from './map-view';
import type { PushService } from './push-service';

type RemoveListener = () => void;

/** Shown for as long as it is mounted. */
export interface DatePickerProps {
  initialDate: CalendarDate;
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
  locale: Locale;
  colorScheme: 'light' | 'dark';
  accentColor: string;
  /** Wraps a bare `calendar` in the app's sheet. Done is disabled without `date`. */
  renderSheet: (calendar: ReactNode, date?: CalendarDate) => ReactNode;
  onSelect: (date: CalendarDate) => void;
  onDismiss: () => void;
}

export interface SecureStorage {
  readSecret: (key: string) => Promise<string | null>;
  writeSecret: (key: string, secret: string) => Promise<void>;
  deleteSecret: (key: string) => Promise<void>;
}

/** Files that outlive a restart. Store the name: the URI changes when iOS updates the app. */
export interface FileStorage {
  saveFile: (fileName: string, sourceUri: string) => Promise<void>;
  getFileUri: (fileName: string) => string;
  deleteFile: (fileName: string) => Promise<void>;
  /** Also empties the caches of taken, picked and downloaded photos, and of shared files. */
  deleteAllFiles: () => Promise<void>;
}

export interface ApplicationService {
  version: string;
  /** The app's page in the store from which it was installed. */
  storeUrl: string;
  /** Receives each uncaught JavaScript error. A fatal one ends the app once `listener` settles. */
  addErrorListener: (
    listener: (error: unknown, isFatal: boolean) => Promise<void>,
  ) => RemoveListener;
}

export interface SharedFile {
  fileName: string;
  mimeType: string;
  bytes: Uint8Array<ArrayBuffer>;
}

/** What only a phone can do. Each entry point hands an implementation to `App`. */
export interface DeviceServices {
  application: ApplicationService;
  MapView: ComponentType<MapViewProps>;
  DatePicker: ComponentType<DatePickerProps>;
  secureStorage: SecureStorage;
  fileStorage: FileStorage;
  /** Opens the system's share sheet, from which the user can view, save or send the file. */
  shareFile: (file: SharedFile) => Promise<void>;
  camera: CameraService;
  location: LocationService;
  push: PushService;
  /** `null` means that the phone does not know yet. */
  addReachabilityListener: (listener: (isReachable: boolean | null) => void) => RemoveListener;
  /** While it is registered, `listener` takes over Android's back button. */
  addBackListener: (listener: () => void) => RemoveListener;
  moveScreenReaderFocus: (view: HostInstance) => void;
  /** Makes the keyboard, the pickers and the system bars follow the user's choice. */
  setSystemAppearance: (appearance: 'light' | 'dark' | 'system') => void;
}

export const [DeviceServicesContext, useDeviceServices] =
  createRequiredContext<DeviceServices>('DeviceServices');
