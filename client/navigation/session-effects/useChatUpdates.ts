import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDebouncedCallback } from 'use-debounce';

import {
  getConversationOptions,
  getNotificationSettingsOptions,
  listConversationsInfiniteOptions,
  listConversationsInfiniteQueryKey,
} from '@api/@tanstack/react-query.gen';
import type { Conversation, Message } from '@api/types.gen';
import { refreshQueries } from '@/api/refresh-queries';
import { URL_PREFIX } from '@/constants/linking';
import { useSession } from '@/contexts/SessionContext';
import { getUserName } from '@/domain/user-name';
import { useAccount } from '@/hooks/useAccount';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useSocketEvent } from '@/hooks/useSocketEvent';
import { useTranslation } from '@/hooks/useTranslation';
import { cacheMessage, cacheReadReceipt, prefetchNewMessages } from '@/offline/chat-cache';
import { confirmReadPosition, resendReadPositions } from '@/offline/read-positions';
import { useBanner } from './useBanner';

/** A message and its read receipt then cost one request for the list, and not two. */
const LIST_REFRESH_DELAY_MS = 300;
const MAX_LIST_REFRESH_DELAY_MS = 2000;
const OFFLINE_CONVERSATION_COUNT = 15;

/** Keeps conversations current, and the latest ones readable offline without having been opened. */
export function useChatUpdates(): void {
  useCacheUpdates();
  useReadPositionDelivery();
  useMessagePrefetch();
  useMessageBanners();
}

function useCacheUpdates(): void {
  const queryClient = useQueryClient();
  const refreshList = useDebouncedCallback(
    () => refreshQueries(queryClient, { queryKey: listConversationsInfiniteQueryKey() }),
    LIST_REFRESH_DELAY_MS,
    { maxWait: MAX_LIST_REFRESH_DELAY_MS },
  );
  useSocketEvent('message.new', (message) => {
    cacheMessage(queryClient, message);
    void refreshList();
  });
  useSocketEvent('message.read', (receipt) => {
    cacheReadReceipt(queryClient, receipt);
    void refreshList();
  });
}

function useReadPositionDelivery(): void {
  const { socket } = useSession();
  const account = useAccount();
  useSocketEvent('session.ready', () => void resendReadPositions(socket));
  useSocketEvent('message.read', (receipt) => {
    if (receipt.readerId === account.id) {
      void confirmReadPosition(receipt);
    }
  });
}

function useMessagePrefetch(): void {
  const queryClient = useQueryClient();
  const { query } = usePagedQuery(listConversationsInfiniteOptions());
  const latestConversations = query.data?.pages[0]?.items;
  useEffect(() => {
    latestConversations
      ?.slice(0, OFFLINE_CONVERSATION_COUNT)
      .forEach((conversation) => prefetchNewMessages(queryClient, conversation));
  }, [latestConversations, queryClient]);
}

function useMessageBanners(): void {
  const t = useTranslation();
  const account = useAccount();
  const queryClient = useQueryClient();
  const showBanner = useBanner();
  const { data: settings } = useQuery(getNotificationSettingsOptions());

  function showMessageBanner(message: Message, { id, counterpart, parcel }: Conversation): void {
    showBanner({
      group: 'messages',
      title: `${getUserName(counterpart, t)} · ${parcel.title}`,
      body: message.body || t('chat.photo'),
      url: `${URL_PREFIX}conversations/${id}`,
    });
  }

  useSocketEvent('message.new', (message) => {
    const isFromCounterpart = !message.event && message.authorId !== account.id;
    if (isFromCounterpart && !settings?.mutedGroups.includes('messages')) {
      const path = { conversationId: message.conversationId };
      queryClient
        .query({ ...getConversationOptions({ path }), staleTime: Infinity })
        .then((conversation) => showMessageBanner(message, conversation))
        // The unread count still shows the message.
        .catch(() => undefined);
    }
  });
}
