import type { IconName } from '@/constants/icons';
import { createRequiredContext } from '@/lib/create-required-context';

export interface Toast {
  /** Omit it for news, such as a notification, which has no haptic. */
  tone?: 'success' | 'warning' | 'error';
  icon?: IconName;
  title: string;
  message?: string;
  onPress?: () => void;
}

export const [ToastContext, useToast] = createRequiredContext<(toast: Toast) => void>('Toast');
