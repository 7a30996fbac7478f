import type { ReactNode } from 'react';

import type { Message, UserReference } from '@api/types.gen';
import { formatUserName } from '@/lib/format';
import { ChatEvent } from './ChatEvent';
import { MessageBubble } from './MessageBubble';
import { MessageList } from './MessageList';
import { type MessageSource, useMessagePages } from './useMessagePages';

/** Each reading is audited, so the chat is fetched when its tab opens and at no other time. */
const FETCH_ON_MOUNT = { gcTime: 0, refetchInterval: false, staleTime: 'static' } as const;

interface PartiesChatProps extends MessageSource<Message> {
  parties: Record<'sender' | 'driver', UserReference>;
}

export function PartiesChat({ parties, ...source }: PartiesChatProps): ReactNode {
  const query = useMessagePages(source, FETCH_ON_MOUNT);

  function renderMessage(message: Message): ReactNode {
    if (message.event) {
      return <ChatEvent event={message.event} message={message} senderId={parties.sender.id} />;
    }
    const role = message.authorId === parties.sender.id ? 'sender' : 'driver';
    return (
      <MessageBubble
        message={message}
        authorRole={role}
        authorName={formatUserName(parties[role])}
      />
    );
  }

  return (
    <>
      <p className="border-b px-4 py-2 text-xs text-muted">
        This chat is private. Your reading is kept in the audit log.
      </p>
      <MessageList
        query={query}
        emptyMessage="The sender and the driver have not written to each other."
        renderMessage={renderMessage}
      />
    </>
  );
}
