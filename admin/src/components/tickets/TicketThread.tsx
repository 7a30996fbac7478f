import type { ReactNode } from 'react';

import { listAgentTicketMessagesQueryKey } from '@api/@tanstack/react-query.gen';
import { listAgentTicketMessages } from '@api/sdk.gen';
import type { Account } from '@api/types.gen';
import { formatUserName } from '@/lib/format';
import { MessageBubble } from '../messages/MessageBubble';
import { MessageList } from '../messages/MessageList';
import { ReplyForm } from './ReplyForm';

interface TicketThreadProps {
  ticketId: string;
  user: Account;
  canReply: boolean;
}

export function TicketThread({ ticketId, user, canReply }: TicketThreadProps): ReactNode {
  const path = { ticketId };
  return (
    <>
      <MessageList
        queryKey={listAgentTicketMessagesQueryKey({ path })}
        fetchPage={(cursor) => listAgentTicketMessages({ path, query: { cursor } })}
        emptyMessage="Nobody has written in this thread yet."
        renderMessage={(message) =>
          message.isFromAgent ? (
            <MessageBubble
              message={message}
              authorRole="agent"
              authorName={message.authorName ?? 'Support'}
            />
          ) : (
            <MessageBubble message={message} authorRole="user" authorName={formatUserName(user)} />
          )
        }
      />
      {canReply && <ReplyForm ticketId={ticketId} user={user} />}
    </>
  );
}
