import { MessageSquare } from 'lucide-react';
import type { ReactNode } from 'react';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ErrorNotice } from '../ui/Notice';
import { QueryView } from '../ui/QueryView';
import type { MessagesQuery } from './useMessagePages';

interface MessageListProps<Message> {
  query: MessagesQuery<Message>;
  emptyMessage: string;
  renderMessage: (message: Message) => ReactNode;
}

export function MessageList<Message extends { id: string }>({
  query,
  emptyMessage,
  renderMessage,
}: MessageListProps<Message>): ReactNode {
  return (
    <QueryView query={query}>
      {({ pages }) => {
        const messages = pages.flatMap((page) => page.items).reverse();
        if (messages.length === 0) {
          return <EmptyState icon={MessageSquare} title="No messages" message={emptyMessage} />;
        }
        return (
          // The reversed column starts the scroll position at the newest message.
          <div
            role="log"
            aria-label="Messages"
            tabIndex={0}
            className="flex max-h-[55dvh] flex-col-reverse overflow-y-auto -outline-offset-2"
          >
            <div className="flex min-h-48 shrink-0 flex-col gap-3 p-4">
              {query.isFetchNextPageError && <ErrorNotice error={query.error} />}
              {query.hasNextPage && (
                <Button
                  className="self-center"
                  isBusy={query.isFetchingNextPage}
                  onClick={() => query.fetchNextPage()}
                >
                  Show earlier messages
                </Button>
              )}
              {messages.map((message) => (
                <div key={message.id}>{renderMessage(message)}</div>
              ))}
            </div>
          </div>
        );
      }}
    </QueryView>
  );
}
