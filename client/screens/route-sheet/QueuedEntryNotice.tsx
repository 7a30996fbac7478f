import type { ReactNode } from 'react';

import { Notice } from '@/components/Notice';
import { useConfirmation } from '@/contexts/ConfirmationContext';
import { useSession } from '@/contexts/SessionContext';
import { useTranslation } from '@/hooks/useTranslation';

export function QueuedEntryNotice({ entryId }: { entryId: string }): ReactNode {
  const t = useTranslation();
  const askConfirmation = useConfirmation();
  const { handoverQueue } = useSession();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('handover.closed.discardTitle'),
      message: t('handover.queued.discardMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await handoverQueue.removeItem(entryId);
    }
  }

  return (
    <Notice
      icon="upload-cloud"
      title={`${t('handover.queued.title')}.`}
      message={t('handover.queued.notice')}
      action={{ label: t('handover.closed.discard'), onPress: confirmDeletion }}
    />
  );
}
