import { clsx } from 'clsx';
import type { ReactNode } from 'react';

import type { TicketMessage } from '@api/types.gen';
import { formatDateTime } from '@/lib/format';
import { PhotoViewer } from '../photos/PhotoViewer';

const AUTHOR_CLASSES = {
  user: { alignment: 'items-start', bubble: 'rounded-bl-md bg-subtle' },
  agent: { alignment: 'items-end', bubble: 'rounded-br-md bg-primary-button text-on-button' },
  sender: { alignment: 'items-start', bubble: 'rounded-bl-md bg-success-tint' },
  driver: { alignment: 'items-end', bubble: 'rounded-br-md bg-primary-tint' },
};

interface MessageBubbleProps {
  message: Pick<TicketMessage, 'body' | 'photoId' | 'sentAt' | 'readAt'>;
  authorRole: keyof typeof AUTHOR_CLASSES;
  authorName: string;
}

export function MessageBubble({ message, authorRole, authorName }: MessageBubbleProps): ReactNode {
  const { body, photoId, sentAt, readAt } = message;
  const classes = AUTHOR_CLASSES[authorRole];
  return (
    <div className={clsx('flex flex-col gap-1', classes.alignment)}>
      {photoId && (
        <div className="w-48">
          <PhotoViewer photoId={photoId} title={`Photo from ${authorName}`} uploadedAt={sentAt} />
        </div>
      )}
      {body && (
        <p className={clsx('user-text max-w-3/4 rounded-2xl px-3.5 py-2.5', classes.bubble)}>
          {body}
        </p>
      )}
      <p className="text-xs text-muted">
        {authorName} · {formatDateTime(sentAt)}
        {readAt && ' · Read'}
      </p>
    </div>
  );
}
