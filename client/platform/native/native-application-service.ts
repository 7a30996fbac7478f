import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { ApplicationService } from '../device-services';

const { expoConfig } = Constants;

export const nativeApplicationService: ApplicationService = {
  version: expoConfig?.version ?? '',
  storeUrl:
    (Platform.OS === 'ios' ? expoConfig?.ios?.appStoreUrl : expoConfig?.android?.playStoreUrl) ??
    '',
  addErrorListener: (listener) => {
    const defaultHandler = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal = false) => {
      void listener(error, isFatal).finally(() => defaultHandler(error, isFatal));
    });
    return () => ErrorUtils.setGlobalHandler(defaultHandler);
  },
};
