import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

import type { PrivateStop } from '@api/types.gen';
import { useToast } from '@/contexts/ToastContext';
import { useTranslation } from '@/hooks/useTranslation';
import { createMapsUrl } from './maps-url';

interface ExternalApps {
  openMaps: (stop: PrivateStop) => void;
  callPhone: (phone: string) => void;
}

export function useExternalApps(): ExternalApps {
  const t = useTranslation();
  const showToast = useToast();

  function openLink(url: string): void {
    openURL(url).catch(() => showToast({ tone: 'error', title: t('handover.sheet.noApp') }));
  }

  return {
    openMaps: (stop) => openLink(createMapsUrl(stop, Platform.OS)),
    callPhone: (phone) => openLink(`tel:${phone}`),
  };
}
