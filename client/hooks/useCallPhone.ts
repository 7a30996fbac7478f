import { openURL } from 'expo-linking';

import { formatPhone } from '@shared/format-phone';
import { useToast } from '@/contexts/ToastContext';
import { useTranslation } from './useTranslation';

/** Returns a function that dials `phone`, or shows the number on a device that cannot call. */
export function useCallPhone(): (phone: string) => void {
  const t = useTranslation();
  const showToast = useToast();

  return (phone) => {
    openURL(`tel:${phone}`).catch(() =>
      showToast({ tone: 'error', title: t('common.callFailed', { phone: formatPhone(phone) }) }),
    );
  };
}
