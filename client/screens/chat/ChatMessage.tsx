import type { ReactNode } from 'react';

import type { ErrorBody } from '@api/types.gen';
import { describeErrorBody } from '@/api/errors';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { MessageBubble } from '@/components/chat/MessageBubble';
import { Column, Row } from '@/components/Stack';
import { useSession } from '@/contexts/SessionContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useTranslation } from '@/hooks/useTranslation';
import type { QueuedMessage } from '@/offline/message-queue';
import { useDeviceServices } from '@/platform/device-services';
import type { BubbleItem } from './thread-items';

interface ChatMessageProps {
  item: BubbleItem;
  /** The thread then states the reason for a refusal itself, and a retry would fail. */
  isRestricted: boolean;
}

export function ChatMessage({ item, isRestricted }: ChatMessageProps): ReactNode {
  const { fileStorage } = useDeviceServices();
  const isOnline = useIsOnline();
  const { queueItem, isContinued } = item;
  const photoFileName = queueItem?.payload.photoFileName;
  // Online, a text is acknowledged too quickly for a button to be of use.
  const isDelayed = item.status === 'pending' && (!isOnline || photoFileName !== undefined);
  const hasDeleteButtonOnly = isDelayed || (item.status === 'failed' && isRestricted);
  return (
    <Column>
      <MessageBubble
        isOwn={item.isOwn}
        body={item.body}
        photoId={item.photoId}
        photoUri={photoFileName && fileStorage.getFileUri(photoFileName)}
        sentAt={isContinued || queueItem ? undefined : item.sentAt}
        status={isContinued ? undefined : item.status}
      />
      {hasDeleteButtonOnly && (
        <Row justify="flex-end">
          <DeleteButton clientId={item.id} />
        </Row>
      )}
      {queueItem?.refusal && !isRestricted && (
        <RefusalDetails message={queueItem.payload} refusal={queueItem.refusal} />
      )}
    </Column>
  );
}

function RefusalDetails({
  message,
  refusal,
}: {
  message: QueuedMessage;
  refusal: ErrorBody;
}): ReactNode {
  const t = useTranslation();
  const { messageQueue } = useSession();
  const { clientId } = message.form;
  const reason = describeErrorBody(refusal, t);
  useAnnouncement(reason);

  /** Uploads the photo again, since the server removes uploads that stay unattached. */
  function retryMessage(): Promise<void> {
    return messageQueue.retryItem(clientId, {
      ...message,
      form: { ...message.form, photoId: undefined },
    });
  }

  return (
    <Column align="flex-end">
      <AppText variant="small" color="error" align="right">
        {reason}
      </AppText>
      <Row wrap justify="flex-end">
        <DeleteButton clientId={clientId} />
        <Button label={t('common.retry')} variant="text" isCompact onPress={retryMessage} />
      </Row>
    </Column>
  );
}

function DeleteButton({ clientId }: { clientId: string }): ReactNode {
  const t = useTranslation();
  const { messageQueue } = useSession();
  return (
    <Button
      label={t('common.delete')}
      variant="text"
      isCompact
      onPress={() => messageQueue.removeItem(clientId)}
    />
  );
}
