import NetInfo from '@react-native-community/netinfo';
import { AccessibilityInfo, Appearance, BackHandler } from 'react-native';

import type { DeviceServices } from '../device-services';
import { nativeApplicationService } from './native-application-service';
import { nativeCameraService } from './native-camera-service';
import { nativeFileStorage, shareFile } from './native-file-storage';
import { nativeLocationService } from './native-location-service';
import { nativePushService } from './native-push-service';
import { nativeSecureStorage } from './native-secure-storage';
import { NativeDatePicker } from './NativeDatePicker';
import { NativeMapView } from './NativeMapView';

export function createNativeServices(apiUrl: string): DeviceServices {
  // By default NetInfo polls a Google server.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async (response) => response.ok,
  });

  return {
    application: nativeApplicationService,
    MapView: NativeMapView,
    DatePicker: NativeDatePicker,
    fileStorage: nativeFileStorage,
    shareFile,
    camera: nativeCameraService,
    location: nativeLocationService,
    push: nativePushService,
    secureStorage: nativeSecureStorage,
    addReachabilityListener: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isInternetReachable)),
    addBackListener: (listener) => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        listener();
        return true;
      });
      return () => subscription.remove();
    },
    moveScreenReaderFocus: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
    setSystemAppearance: (appearance) =>
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
  };
}
