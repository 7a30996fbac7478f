import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';

import { getConversationQueryKey } from '@api/@tanstack/react-query.gen';
import { openConversation } from '@api/sdk.gen';
import type { ConversationForm } from '@api/types.gen';
import { listCachedConversations } from '@/offline/chat-cache';
import { useApiMutation } from './useApiMutation';

/** `driverId` is omitted when the caller is the driver. A known conversation opens offline too. */
export function useOpenChat(): (thread: ConversationForm) => void {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const openChatMutation = useApiMutation({
    changes: [],
    mutationFn: (body: ConversationForm) => openConversation({ body }),
    onSuccess: ({ data: conversation }) => {
      const path = { conversationId: conversation.id };
      queryClient.setQueryData(getConversationQueryKey({ path }), conversation);
    },
    navigateOnSuccess: ({ data }) => navigation.navigate('Chat', { conversationId: data.id }),
  });

  return ({ parcelId, driverId }) => {
    const conversation = listCachedConversations(queryClient).find(
      ({ parcel, viewerRole, counterpart }) =>
        parcel.id === parcelId && (viewerRole === 'driver' || counterpart.id === driverId),
    );
    if (conversation) {
      navigation.navigate('Chat', { conversationId: conversation.id });
    } else if (!openChatMutation.isPending) {
      openChatMutation.mutate({ parcelId, driverId });
    }
  };
}
