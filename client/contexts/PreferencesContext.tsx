import AsyncStorage from '@react-native-async-storage/async-storage';
import { useLocales } from 'expo-localization';
import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { useColorScheme } from 'react-native';

import type { Locale } from '@api/types.gen';
import { createRequiredContext } from '@/lib/create-required-context';

const STORAGE_KEY = 'preferences';

interface Preferences {
  language: Locale | 'system';
  appearance: 'light' | 'dark' | 'system';
}

interface PreferencesContextValue {
  preferences: Preferences;
  updatePreferences: (changes: Partial<Preferences>) => void;
  locale: Locale;
  colorScheme: 'light' | 'dark';
}

const DEFAULT_PREFERENCES: Preferences = { language: 'system', appearance: 'system' };

const [PreferencesContext, usePreferences] =
  createRequiredContext<PreferencesContextValue>('Preferences');
export { usePreferences };

/** Language and appearance belong to the phone, so they outlive a session. */
export function PreferencesProvider({ children }: PropsWithChildren): ReactNode {
  const [preferences, setPreferences] = useState<Preferences>();
  const systemLocale = useLocales()[0].languageCode === 'fr' ? 'fr' : 'en';
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  useEffect(() => {
    void AsyncStorage.getItem(STORAGE_KEY).then((json) =>
      setPreferences(json ? JSON.parse(json) : DEFAULT_PREFERENCES),
    );
  }, []);

  if (!preferences) {
    return null;
  }
  const value: PreferencesContextValue = {
    preferences,
    updatePreferences: (changes) => {
      const nextPreferences = { ...preferences, ...changes };
      setPreferences(nextPreferences);
      void AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(nextPreferences));
    },
    locale: preferences.language === 'system' ? systemLocale : preferences.language,
    colorScheme: preferences.appearance === 'system' ? systemColorScheme : preferences.appearance,
  };
  return <PreferencesContext value={value}>{children}</PreferencesContext>;
}
