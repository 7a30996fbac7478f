import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';

import { LINKING } from '@/constants/linking';
import type { StackRoutes } from '@/constants/routes';
import { usePreferences } from '@/contexts/PreferencesContext';
import { useTheme } from '@/hooks/useTheme';
import { useDeviceServices } from '@/platform/device-services';

/** The navigation container, and the parts of the system's interface that follow the theme. */
export function NavigationRoot({ children }: PropsWithChildren): ReactNode {
  const { isDark, page, card, text, border, accent, tones } = useTheme();
  const { appearance } = usePreferences().preferences;
  const { setSystemAppearance } = useDeviceServices();

  useEffect(() => SplashScreen.hide(), []);
  useEffect(() => setSystemAppearance(appearance), [appearance, setSystemAppearance]);
  useEffect(() => void SystemUI.setBackgroundColorAsync(page), [page]);

  const colors = {
    background: page,
    card,
    text,
    border,
    primary: accent.text,
    notification: tones.error.solid,
  };
  return (
    <NavigationContainer<StackRoutes>
      linking={LINKING}
      theme={{ ...DefaultTheme, dark: isDark, colors }}
    >
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </NavigationContainer>
  );
}
