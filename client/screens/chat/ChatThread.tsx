import { type ReactNode, useRef } from 'react';
import { type FlatList, StyleSheet } from 'react-native';

import { listMessagesInfiniteOptions } from '@api/@tanstack/react-query.gen';
import { MessageFormSchema } from '@api/schemas.gen';
import type { Conversation } from '@api/types.gen';
import { type ComposedMessage, MessageComposer } from '@/components/chat/MessageComposer';
import { MessageList } from '@/components/chat/MessageList';
import { ThreadBody } from '@/components/chat/ThreadBody';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { QueryFallback } from '@/components/QueryView';
import { ScreenBody } from '@/components/ScreenBody';
import { Spinner } from '@/components/Spinner';
import { Column } from '@/components/Stack';
import { SPACING } from '@/constants/layout';
import { getUserName } from '@/domain/user-name';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useTranslation } from '@/hooks/useTranslation';
import { ChatMessage } from './ChatMessage';
import { EventBadge } from './EventBadge';
import { QuickReplies } from './QuickReplies';
import { RestrictionNotice } from './RestrictionNotice';
import { buildThreadItems, type ThreadItem } from './thread-items';
import { useQueuedMessages } from './useQueuedMessages';
import { useReadReceipts } from './useReadReceipts';
import { useSendMessage } from './useSendMessage';

export function ChatThread({ conversation }: { conversation: Conversation }): ReactNode {
  const t = useTranslation();
  const { id: conversationId, counterpart, restriction } = conversation;
  const listRef = useRef<FlatList<ThreadItem>>(null);
  const { query, items: messages = [] } = usePagedQuery(
    listMessagesInfiniteOptions({ path: { conversationId } }),
  );
  const queuedMessages = useQueuedMessages(conversationId);
  const items = buildThreadItems(messages, queuedMessages, counterpart.id);
  const sendMessage = useSendMessage(conversationId);
  useReadReceipts(conversation, messages);

  function handleSend(message: ComposedMessage): Promise<void> {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    return sendMessage(message);
  }

  function loadOlderMessages(): void {
    if (query.hasNextPage) {
      // A refetch in flight may be bringing missed messages, so it must finish.
      void query.fetchNextPage({ cancelRefetch: false });
    }
  }

  const footer = restriction ? (
    <RestrictionNotice conversation={conversation} restriction={restriction} />
  ) : (
    <MessageComposer
      threadId={conversationId}
      maxLength={MessageFormSchema.properties.body.maxLength}
      onSend={handleSend}
    />
  );
  const emptyState = (
    <EmptyState
      illustration="messages"
      title={t('chat.start.title', { name: getUserName(counterpart, t) })}
      message={t('chat.start.message')}
    />
  );

  return (
    <ThreadBody footer={footer}>
      {items.length === 0 ? (
        <ScreenBody>{query.data ? emptyState : <QueryFallback query={query} />}</ScreenBody>
      ) : (
        <MessageList
          ref={listRef}
          messages={items}
          renderMessage={(item) =>
            item.kind === 'event' ? <EventBadge item={item} /> : <ChatMessage item={item} />
          }
          onLoadOlder={loadOlderMessages}
          header={
            <Column style={styles.header}>
              {query.isFetchingNextPage && <Spinner />}
              {!query.hasNextPage && (
                <Notice icon="shield" tone="neutral" message={t('chat.safetyNote')} />
              )}
            </Column>
          }
        />
      )}
      {!restriction && <QuickReplies conversation={conversation} onSend={handleSend} />}
    </ThreadBody>
  );
}

const styles = StyleSheet.create({ header: { paddingVertical: SPACING.sm } });
