import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { ChatRestriction, Conversation } from '@api/types.gen';
import { Notice } from '@/components/Notice';
import { useTranslation } from '@/hooks/useTranslation';
import { useUnblockUser } from '@/hooks/useUnblockUser';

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
  const unblockMutation = useUnblockUser(conversation.counterpart);

  if (restriction === 'user_blocked' && conversation.isCounterpartBlocked) {
    const action = { label: t('account.blocks.unblock'), onPress: unblockMutation.mutate };
    return <Notice icon="slash" tone="neutral" message={t('chat.blocked')} action={action} />;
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
