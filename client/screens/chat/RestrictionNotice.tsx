import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { ChatRestriction, Conversation } from '@api/types.gen';
import { Notice } from '@/components/Notice';
import { BlockNotice } from '@/components/user/BlockNotice';
import { useTranslation } from '@/hooks/useTranslation';

interface RestrictionNoticeProps {
  conversation: Conversation;
  restriction: ChatRestriction;
}

/** Replaces the composer: why the viewer cannot write, and what they can do about it. */
export function RestrictionNotice({
  conversation,
  restriction,
}: RestrictionNoticeProps): ReactNode {
  const t = useTranslation();
  const navigation = useNavigation();

  if (restriction === 'user_blocked' && conversation.isCounterpartBlocked) {
    return <BlockNotice user={conversation.counterpart} message={t('chat.blocked')} />;
  }
  if (restriction === 'account_suspended') {
    const action = {
      label: t('common.contactSupport'),
      onPress: () => navigation.navigate('Support'),
    };
    return (
      <Notice
        icon="alert-triangle"
        tone="warning"
        message={t('errors.account_suspended')}
        action={action}
      />
    );
  }
  return <Notice icon="user-x" tone="neutral" message={t(`errors.${restriction}`)} />;
}
