import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect } from 'react';

import type { OutcomeTone } from '@/constants/colors';

const HAPTICS_BY_TONE = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  error: NotificationFeedbackType.Error,
};

/** Plays the haptic of `tone` when it appears or changes. */
export function useHaptic(tone: OutcomeTone | undefined): void {
  useEffect(() => {
    if (tone) {
      void notificationAsync(HAPTICS_BY_TONE[tone]);
    }
  }, [tone]);
}
