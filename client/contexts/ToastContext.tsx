import type { OutcomeTone } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { createRequiredContext } from '@/lib/create-required-context';

export interface Toast {
  /** Omit it for the banner of a notification, which has no haptic. */
  tone?: OutcomeTone;
  /** A banner replaces an earlier one with the same subject, instead of waiting behind it. */
  subject?: string;
  icon?: IconName;
  title: string;
  message?: string;
  onPress?: () => void;
}

export const [ToastContext, useToast] = createRequiredContext<(toast: Toast) => void>('Toast');

export const [BannerDismissalContext, useBannerDismissal] =
  createRequiredContext<() => void>('BannerDismissal');
