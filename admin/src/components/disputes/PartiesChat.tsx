import type { ReactNode } from 'react';

import { listDisputeChatMessagesQueryKey } from '@api/@tanstack/react-query.gen';
import { listDisputeChatMessages } from '@api/sdk.gen';
import type { AgentDispute, Message } from '@api/types.gen';
import { formatUserName } from '@/lib/format';
import { ChatEvent } from '../messages/ChatEvent';
import { MessageBubble } from '../messages/MessageBubble';
import { MessageList } from '../messages/MessageList';

export function PartiesChat({ dispute }: { dispute: AgentDispute }): ReactNode {
  const path = { parcelId: dispute.parcelId };

  function renderMessage(message: Message): ReactNode {
    if (message.event) {
      return <ChatEvent event={message.event} message={message} senderId={dispute.sender.id} />;
    }
    const role = message.authorId === dispute.sender.id ? 'sender' : 'driver';
    return (
      <MessageBubble
        message={message}
        authorRole={role}
        authorName={formatUserName(dispute[role])}
      />
    );
  }

  return (
    <MessageList
      queryKey={listDisputeChatMessagesQueryKey({ path })}
      fetchPage={(cursor) => listDisputeChatMessages({ path, query: { cursor } })}
      emptyMessage="The sender and the driver have not written to each other."
      renderMessage={renderMessage}
    />
  );
}
