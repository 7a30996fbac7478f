import { useConfirmation } from '@/contexts/ConfirmationContext';
import { useSession, useSessionContext } from '@/contexts/SessionContext';
import { useTranslation } from '@/hooks/useTranslation';

/** Signing out erases the offline queues, so it asks first when they hold anything. */
export function useSignOut(): () => Promise<void> {
  const t = useTranslation();
  const askConfirmation = useConfirmation();
  const { store } = useSessionContext();
  const { messageQueue, handoverQueue } = useSession();

  return async () => {
    const messageCount = messageQueue.getItems().length;
    const codeCount = handoverQueue.getItems().length;
    const warnings = [
      messageCount > 0 && t('account.signOut.unsentMessages', { count: messageCount }),
      codeCount > 0 && t('account.signOut.unsentCodes', { count: codeCount }),
    ].filter(Boolean);

    const canSignOut =
      warnings.length === 0 ||
      (await askConfirmation({
        title: t('account.signOut.title'),
        message: [...warnings, t('account.signOut.consequence')].join(' '),
        confirmLabel: t('account.signOut.confirm'),
        cancelLabel: t('account.signOut.cancel'),
        isDestructive: true,
      }));
    if (canSignOut) {
      await store.signOut();
    }
  };
}
