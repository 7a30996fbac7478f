import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Conversation } from '@api/types.gen';
import type { MenuAction } from '@/components/ActionMenu';
import { ScreenHeader } from '@/components/ScreenHeader';
import { UserMenu } from '@/components/user/UserMenu';
import { getUserName } from '@/domain/user-name';
import { useTranslation } from '@/hooks/useTranslation';
import { ParcelBanner } from './ParcelBanner';

export function ChatHeader({ conversation }: { conversation: Conversation }): ReactNode {
  const t = useTranslation();
  const navigation = useNavigation();
  const { counterpart, isCounterpartBlocked, restriction } = conversation;
  const profileAction: MenuAction = {
    icon: 'user',
    label: t('chat.viewProfile'),
    onPress: () => navigation.navigate('PublicProfile', { userId: counterpart.id }),
  };

  return (
    <>
      <ScreenHeader
        title={getUserName(counterpart, t)}
        action={
          restriction !== 'user_deleted' && (
            <UserMenu
              user={counterpart}
              isBlocked={isCounterpartBlocked}
              conversationId={conversation.id}
              leadingActions={[profileAction]}
            />
          )
        }
      />
      <ParcelBanner conversation={conversation} />
    </>
  );
}
