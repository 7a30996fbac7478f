import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { getConversationOptions } from '@api/@tanstack/react-query.gen';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { ScreenProps } from '@/constants/routes';
import { RoleContext } from '@/contexts/role-context';
import { useTranslation } from '@/hooks/useTranslation';
import { listCachedConversations } from '@/offline/chat-cache';
import { ChatHeader } from './ChatHeader';
import { ChatThread } from './ChatThread';

export function ChatScreen({ route }: ScreenProps<'Chat'>): ReactNode {
  const t = useTranslation();
  const queryClient = useQueryClient();
  const { conversationId } = route.params;
  const query = useQuery({
    ...getConversationOptions({ path: { conversationId } }),
    // Lets a conversation that was never opened show at once, and offline.
    initialData: () => listCachedConversations(queryClient).find(({ id }) => id === conversationId),
    staleTime: 0,
  });

  return (
    <RoleContext value={query.data?.viewerRole ?? 'driver'}>
      <Screen
        isForm
        header={
          query.data ? (
            <ChatHeader conversation={query.data} />
          ) : (
            <ScreenHeader title={t('common.tabs.Messages')} />
          )
        }
        offlineHint={t('chat.offlineHint')}
      >
        <QueryView query={query}>
          {(conversation) => <ChatThread key={conversation.id} conversation={conversation} />}
        </QueryView>
      </Screen>
    </RoleContext>
  );
}
