import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useConfirmation } from '@/contexts/ConfirmationContext';
import { useTranslation } from './useTranslation';

/**
 * Asks before the back button or a swipe discards a form. Call the returned function after a
 * successful save, before navigating away. `onLeave` runs when a form with changes is left.
 */
export function useUnsavedChangesGuard(
  hasUnsavedChanges: boolean,
  onLeave?: () => Promise<void>,
): () => void {
  const t = useTranslation();
  const navigation = useNavigation();
  const askConfirmation = useConfirmation();
  const isSaved = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const canLeave =
      isSaved.current ||
      (await askConfirmation({
        title: t('common.unsaved.title'),
        message: t('common.unsaved.message'),
        confirmLabel: t('common.unsaved.leave'),
        cancelLabel: t('common.unsaved.stay'),
        isDestructive: true,
      }));
    if (canLeave) {
      void onLeave?.();
      navigation.dispatch(data.action);
    }
  });

  return () => {
    isSaved.current = true;
  };
}
