import type { ReactNode } from 'react';

import { listConversationsInfiniteOptions } from '@api/@tanstack/react-query.gen';
import type { Conversation, Ticket, Timestamp } from '@api/types.gen';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { PushPermissionNotice } from '@/components/notifications/PushPermissionNotice';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/ScreenHeader';
import { useAnsweredTickets } from '@/hooks/useAnsweredTickets';
import { useOpenParcelsView } from '@/hooks/useOpenParcelsView';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { usePushPermission } from '@/hooks/usePushPermission';
import { useTranslation } from '@/hooks/useTranslation';
import { ConversationCard } from './ConversationCard';
import { SupportThreadCard } from './SupportThreadCard';

type Thread = Conversation | Ticket;

function isConversation(thread: Thread): thread is Conversation {
  return 'counterpart' in thread;
}

function getLastMessageTime(thread: Thread): Timestamp {
  return isConversation(thread) ? (thread.lastMessage?.sentAt ?? '') : thread.lastMessageAt;
}

export function MessagesScreen(): ReactNode {
  const t = useTranslation();
  const openResultList = useOpenParcelsView('find');
  const { permission } = usePushPermission();
  const { query, items: conversations } = usePagedQuery(listConversationsInfiniteOptions());
  const { tickets, refetch: refetchTickets } = useAnsweredTickets();
  const threads =
    conversations &&
    [...conversations, ...tickets].sort((first, second) =>
      getLastMessageTime(second).localeCompare(getLastMessageTime(first)),
    );
  const shouldAskPermission = permission === 'undetermined' && Boolean(threads?.length);

  return (
    <Screen
      header={<TabHeader title={t('common.tabs.Messages')} />}
      offlineHint={t('common.offline.cached')}
    >
      <PagedList
        query={{ ...query, refetch: () => Promise.all([query.refetch(), refetchTickets()]) }}
        items={threads}
        getItemKey={(thread) => thread.id}
        getItemType={(thread) => (isConversation(thread) ? 'conversation' : 'ticket')}
        renderItem={(thread) =>
          isConversation(thread) ? (
            <ConversationCard conversation={thread} />
          ) : (
            <SupportThreadCard ticket={thread} />
          )
        }
        header={shouldAskPermission && <PushPermissionNotice reason="messages" />}
        emptyState={
          <EmptyState
            illustration="messages"
            title={t('chat.empty.title')}
            message={t('chat.empty.message')}
          >
            <Button label={t('chat.empty.action')} icon="search" onPress={openResultList} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
