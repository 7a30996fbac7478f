import type { ReactNode } from 'react';

import type { Account } from '@api/types.gen';
import { formatUserName } from '@/lib/format';
import { MessageBubble } from '../messages/MessageBubble';
import { MessageList } from '../messages/MessageList';
import { Notice } from '../ui/Notice';
import { ReplyForm } from './ReplyForm';
import { useTicketMessages } from './useTicketMessages';

interface TicketThreadProps {
  ticketId: string;
  user: Account;
  canReply: boolean;
}

export function TicketThread({ ticketId, user, canReply }: TicketThreadProps): ReactNode {
  const query = useTicketMessages(ticketId);
  const isUserDeleted = user.email === null;
  return (
    <>
      <MessageList
        query={query}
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
      {isUserDeleted && (
        <div className="border-t p-4">
          <Notice tone="neutral">
            This user has deleted their account, so no reply can reach them.
          </Notice>
        </div>
      )}
      {canReply && !isUserDeleted && query.data && <ReplyForm ticketId={ticketId} user={user} />}
    </>
  );
}
