import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import type { Conversation } from '@api/types.gen';
import { ActionMenu, type MenuAction } from '@/components/ActionMenu';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ReportSheet } from '@/components/support/ReportSheet';
import { useBlockUser } from '@/hooks/useBlockUser';
import { useTranslation } from '@/hooks/useTranslation';
import { useUnblockUser } from '@/hooks/useUnblockUser';
import { ParcelBanner } from './ParcelBanner';

export function ChatHeader({ conversation }: { conversation: Conversation }): ReactNode {
  const t = useTranslation();
  const navigation = useNavigation();
  const [isReporting, setIsReporting] = useState(false);
  const { counterpart } = conversation;
  const userId = counterpart.id;
  const confirmBlock = useBlockUser(counterpart);
  const unblocking = useUnblockUser(counterpart);

  const actions: MenuAction[] = [
    {
      icon: 'user',
      label: t('chat.menu.profile'),
      onPress: () => navigation.navigate('PublicProfile', { userId }),
    },
    { icon: 'flag', label: t('chat.menu.report'), onPress: () => setIsReporting(true) },
    conversation.isCounterpartBlocked
      ? { icon: 'user-check', label: t('account.blocks.unblock'), onPress: unblocking.mutate }
      : {
          icon: 'slash',
          label: t('account.blocks.block'),
          isDestructive: true,
          onPress: confirmBlock,
        },
  ];

  return (
    <>
      <ScreenHeader
        title={counterpart.displayName ?? t('common.user.deleted')}
        action={conversation.restriction !== 'user_deleted' && <ActionMenu actions={actions} />}
      />
      <ParcelBanner conversation={conversation} />
      {isReporting && <ReportSheet subject={{ userId }} onClose={() => setIsReporting(false)} />}
    </>
  );
}
