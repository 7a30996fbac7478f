import { type ReactNode, useEffect } from 'react';

import { updateLocale } from '@api/sdk.gen';
import { usePreferences } from '@/contexts/PreferencesContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useChatUpdates } from './useChatUpdates';
import { useHandoverUpdates } from './useHandoverUpdates';
import { useNotifications } from './useNotifications';

/** Work that goes on for the whole session, whichever screen is in front. */
export function SessionEffects(): ReactNode {
  useLocaleUpload();
  useChatUpdates();
  useHandoverUpdates();
  useNotifications();
  return null;
}

/** The server writes pushes and e-mails in the language that the app last used. */
function useLocaleUpload(): void {
  const { locale } = usePreferences();
  const isOnline = useIsOnline();
  useEffect(() => {
    if (isOnline) {
      // A failure needs no message: this runs again at the next launch or reconnection.
      void updateLocale({ body: { locale }, throwOnError: false });
    }
  }, [isOnline, locale]);
}
