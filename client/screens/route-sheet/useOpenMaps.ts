import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

import type { PrivateStop } from '@api/types.gen';
import { useToast } from '@/contexts/ToastContext';
import { useTranslation } from '@/hooks/useTranslation';
import { createMapsUrl } from './maps-url';

export function useOpenMaps(): (stop: PrivateStop) => void {
  const t = useTranslation();
  const showToast = useToast();

  return (stop) => {
    openURL(createMapsUrl(stop, Platform.OS)).catch(() =>
      showToast({ tone: 'error', title: t('handover.sheet.noApp') }),
    );
  };
}
