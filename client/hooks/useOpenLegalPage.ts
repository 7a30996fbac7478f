import { onlineManager } from '@tanstack/react-query';
import { openBrowserAsync } from 'expo-web-browser';

import { resolveApiUrl } from '@/api/http';
import type { LegalPage } from '@/constants/legal-pages';
import { usePreferences } from '@/contexts/PreferencesContext';
import { useToast } from '@/contexts/ToastContext';
import { useTranslation } from './useTranslation';

/** Opens the page over the app, so that a form in progress stays as it is. */
export function useOpenLegalPage(): (page: LegalPage, sectionId?: string) => void {
  const t = useTranslation();
  const showToast = useToast();
  const { locale } = usePreferences();

  return (page, sectionId) => {
    if (!onlineManager.isOnline()) {
      return showToast({ tone: 'error', title: t('common.offline.title') });
    }
    const url = resolveApiUrl(`/legal/${page}?lang=${locale}${sectionId ? `#${sectionId}` : ''}`);
    openBrowserAsync(url).catch(() => showToast({ tone: 'error', title: t('legal.noBrowser') }));
  };
}
