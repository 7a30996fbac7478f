import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import {
  listConversationsInfiniteQueryKey,
  listMessagesInfiniteOptions,
  listMessagesInfiniteQueryKey,
} from '@api/@tanstack/react-query.gen';
import type {
  Conversation,
  ConversationPage,
  Message,
  MessagePage,
  ReadReceipt,
} from '@api/types.gen';
import { CURSOR_PAGING } from '@/api/query-client';
import { refreshQueries } from '@/api/refresh-queries';

type MessagePages = InfiniteData<MessagePage>;

export function listCachedConversations(queryClient: QueryClient): Conversation[] {
  const pages =
    queryClient.getQueryData<InfiniteData<ConversationPage>>(listConversationsInfiniteQueryKey())
      ?.pages ?? [];
  return pages.flatMap((page) => page.items);
}

export function cacheMessage(queryClient: QueryClient, message: Message): void {
  updateMessagePages(queryClient, message.conversationId, (items, pageIndex) => {
    const otherItems = items.filter(({ id }) => id !== message.id);
    return pageIndex === 0
      ? [message, ...otherItems].sort((first, second) => second.sequence - first.sequence)
      : otherItems;
  });
}

export function cacheReadReceipt(queryClient: QueryClient, receipt: ReadReceipt): void {
  const { conversationId, readerId, sequence, readAt } = receipt;
  const isNewlyRead = (message: Message): boolean =>
    message.recipientId === readerId && !message.readAt && message.sequence <= sequence;
  updateMessagePages(queryClient, conversationId, (items) =>
    items.map((message) => (isNewlyRead(message) ? { ...message, readAt } : message)),
  );
}

/** Loads a conversation's messages unless the cache already has its last one. */
export function prefetchNewMessages(
  queryClient: QueryClient,
  { id, lastMessage }: Conversation,
): void {
  const queryKey = listMessagesInfiniteQueryKey({ path: { conversationId: id } });
  const cachedSequence =
    queryClient.getQueryData<MessagePages>(queryKey)?.pages[0]?.items[0]?.sequence ?? 0;
  if (lastMessage && lastMessage.sequence > cachedSequence) {
    void prefetchMessages(queryClient, id, 0);
  }
}

/** A failure needs no handling: the Chat screen fetches again when it opens. */
async function prefetchMessages(
  queryClient: QueryClient,
  conversationId: string,
  staleTime: number,
): Promise<void> {
  const path = { conversationId };
  await queryClient
    .infiniteQuery({
      ...listMessagesInfiniteOptions({ path }),
      ...CURSOR_PAGING,
      initialPageParam: { path },
      staleTime,
    })
    .catch(() => undefined);
}

function updateMessagePages(
  queryClient: QueryClient,
  conversationId: string,
  computeItems: (items: Message[], pageIndex: number) => Message[],
): void {
  const queryKey = listMessagesInfiniteQueryKey({ path: { conversationId } });
  const previousState = queryClient.getQueryState(queryKey);
  queryClient.setQueryData<MessagePages>(
    queryKey,
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page, index) => ({
          ...page,
          items: computeItems(page.items, index),
        })),
      },
  );
  // Invalidated pages may lack earlier messages, and a fetch in flight would undo this update.
  if (previousState?.isInvalidated || previousState?.fetchStatus === 'fetching') {
    void refreshQueries(queryClient, { queryKey }).then(() =>
      prefetchMessages(queryClient, conversationId, Infinity),
    );
  }
}
