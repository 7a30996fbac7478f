import Feather from '@expo/vector-icons/Feather';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { CheckingBanner } from './components/CheckingBanner';
import { ConfirmationSheet } from './components/ConfirmationSheet';
import { OverlayHost } from './components/Overlay';
import { ToastProvider } from './components/ToastProvider';
import { ConfirmationProvider } from './contexts/ConfirmationContext';
import { PreferencesProvider } from './contexts/PreferencesContext';
import { SessionProvider } from './contexts/SessionContext';
import { NavigationRoot } from './navigation/NavigationRoot';
import { RootNavigator } from './navigation/RootNavigator';
import { type DeviceServices, DeviceServicesContext } from './platform/device-services';
import { CrashBoundary } from './screens/app/CrashBoundary';
import { VersionBoundary } from './screens/app/VersionBoundary';

// NavigationRoot hides it, once the fonts, the preferences and the session have loaded.
void SplashScreen.preventAutoHideAsync();

const FONTS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  ...Feather.font,
};

interface AppProps {
  apiUrl: string;
  deviceServices: DeviceServices;
  /** Rendered over every screen, inside the app's providers. */
  children?: ReactNode;
}

export function App({ apiUrl, deviceServices, children }: AppProps): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  if (!areFontsLoaded && !fontError) {
    return null;
  }
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <DeviceServicesContext value={deviceServices}>
            <PreferencesProvider>
              <CrashBoundary>
                <VersionBoundary>
                  <ToastProvider>
                    <SessionProvider apiUrl={apiUrl}>
                      <NavigationRoot>
                        <ConfirmationProvider>
                          <OverlayHost>
                            <RootNavigator />
                            <ConfirmationSheet />
                            {children}
                          </OverlayHost>
                        </ConfirmationProvider>
                      </NavigationRoot>
                      <CheckingBanner />
                    </SessionProvider>
                  </ToastProvider>
                </VersionBoundary>
              </CrashBoundary>
            </PreferencesProvider>
          </DeviceServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
