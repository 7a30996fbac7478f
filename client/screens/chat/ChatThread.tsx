import { type ReactNode, useRef, useState } from 'react';
import { type FlatList, StyleSheet } from 'react-native';

import { listMessagesInfiniteOptions } from '@api/@tanstack/react-query.gen';
import { MessageFormSchema } from '@api/schemas.gen';
import type { Conversation } from '@api/types.gen';
import { type ComposedMessage, MessageComposer } from '@/components/chat/MessageComposer';
import { MessageList } from '@/components/chat/MessageList';
import { ThreadBody } from '@/components/chat/ThreadBody';
import { Column } from '@/components/Stack';
import { BlockNotice } from '@/components/user/BlockNotice';
import { SPACING } from '@/constants/layout';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useTranslation } from '@/hooks/useTranslation';
import { ChatMessage } from './ChatMessage';
import { EmptyThread } from './EmptyThread';
import { NewMessageButton } from './NewMessageButton';
import { QuickReplies } from './QuickReplies';
import { RestrictionNotice } from './RestrictionNotice';
import { buildThreadItems, type ThreadItem } from './thread-items';
import { ThreadEvent } from './ThreadEvent';
import { ThreadStart } from './ThreadStart';
import { useAgreement } from './useAgreement';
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
  const agreement = useAgreement(conversation);
  const [isEndVisible, setIsEndVisible] = useState(true);
  const unseenCount = useReadReceipts(conversationId, messages, isEndVisible);

  function scrollToEnd(): void {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    setIsEndVisible(true);
  }

  function handleSend(message: ComposedMessage): Promise<void> {
    scrollToEnd();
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
    <>
      <QuickReplies conversation={conversation} agreement={agreement} onSend={handleSend} />
      <MessageComposer
        threadId={conversationId}
        maxLength={MessageFormSchema.properties.body.maxLength}
        onSend={handleSend}
      />
    </>
  );

  return (
    <ThreadBody footer={footer}>
      <Column grow>
        {items.length === 0 ? (
          <EmptyThread query={query} counterpart={counterpart} />
        ) : (
          <MessageList
            ref={listRef}
            messages={items}
            renderMessage={(item) =>
              item.kind === 'event' ? (
                <ThreadEvent item={item} conversation={conversation} agreement={agreement} />
              ) : (
                <ChatMessage item={item} isRestricted={restriction !== null} />
              )
            }
            onFollowChange={setIsEndVisible}
            onLoadOlder={loadOlderMessages}
            header={
              <Column style={styles.header}>
                <ThreadStart query={query} />
              </Column>
            }
          />
        )}
        {unseenCount > 0 && !isEndVisible && (
          <NewMessageButton count={unseenCount} onPress={scrollToEnd} />
        )}
      </Column>
      {!restriction && conversation.isCounterpartBlocked && (
        <Column style={styles.notice}>
          <BlockNotice user={counterpart} message={t('chat.blockedDuringBooking')} />
        </Column>
      )}
    </ThreadBody>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: SPACING.sm },
  notice: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
