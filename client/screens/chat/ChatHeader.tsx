import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { blockUser, unblockUser } from '@api/sdk.gen';
import type { Conversation } from '@api/types.gen';
import { ActionMenu, type MenuAction } from '@/components/ActionMenu';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ReportSheet } from '@/components/support/ReportSheet';
import { useConfirmation } from '@/contexts/ConfirmationContext';
import { useToast } from '@/contexts/ToastContext';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useTranslation } from '@/hooks/useTranslation';
import { ParcelBanner } from './ParcelBanner';

export function ChatHeader({ conversation }: { conversation: Conversation }): ReactNode {
  const t = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const askConfirmation = useConfirmation();
  const [isReporting, setIsReporting] = useState(false);
  const { id: userId, displayName } = conversation.counterpart;
  const name = displayName ?? t('common.user.deleted');
  const blocking = useApiMutation({
    mutationFn: () => blockUser({ path: { userId } }),
    onSuccess: () => showToast({ tone: 'success', title: t('chat.block.done') }),
  });
  const unblocking = useApiMutation({ mutationFn: () => unblockUser({ path: { userId } }) });

  async function confirmBlock(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('chat.block.title', { name }),
      message: t('chat.block.message'),
      confirmLabel: t('chat.menu.block'),
      isDestructive: true,
    });
    if (isConfirmed) {
      blocking.mutate();
    }
  }

  const actions: MenuAction[] = [
    {
      icon: 'user',
      label: t('chat.menu.profile'),
      onPress: () => navigation.navigate('PublicProfile', { userId }),
    },
    { icon: 'flag', label: t('chat.menu.report'), onPress: () => setIsReporting(true) },
    conversation.isCounterpartBlocked
      ? { icon: 'user-check', label: t('chat.menu.unblock'), onPress: unblocking.mutate }
      : { icon: 'slash', label: t('chat.menu.block'), isDestructive: true, onPress: confirmBlock },
  ];

  return (
    <>
      <ScreenHeader
        title={name}
        action={conversation.restriction !== 'user_deleted' && <ActionMenu actions={actions} />}
      />
      <ParcelBanner conversation={conversation} />
      {isReporting && <ReportSheet subject={{ userId }} onClose={() => setIsReporting(false)} />}
    </>
  );
}
