import { type ReactNode, useEffect } from 'react';

import { updateLocale } from '@api/sdk.gen';
import { usePreferences } from '@/contexts/PreferencesContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useTranslation } from '@/hooks/useTranslation';
import { useChatUpdates } from './useChatUpdates';
import { useHandoverUpdates } from './useHandoverUpdates';
import { useNotifications } from './useNotifications';
import { usePositionReporting } from './usePositionReporting';

/** Work that goes on for the whole session, whichever screen is in front. */
export function SessionEffects(): ReactNode {
  useLocaleUpload();
  useOfflineAnnouncement();
  useChatUpdates();
  useHandoverUpdates();
  useNotifications();
  usePositionReporting();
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

/** Announced here and not by `OfflineStrip`, because each mounted screen has a strip. */
function useOfflineAnnouncement(): void {
  const t = useTranslation();
  const isOnline = useIsOnline();
  useAnnouncement(isOnline ? undefined : t('common.offline.title'));
}
