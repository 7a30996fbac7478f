import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getDisputeOptions } from '@api/@tanstack/react-query.gen';
import { TicketReplyFormSchema } from '@api/schemas.gen';
import { replyToTicket } from '@api/sdk.gen';
import type { Ticket, TicketMessage } from '@api/types.gen';
import { uploadPhotoFile } from '@/api/photo-upload';
import { Card } from '@/components/Card';
import { MessageBubble } from '@/components/chat/MessageBubble';
import { type ComposedMessage, MessageComposer } from '@/components/chat/MessageComposer';
import { MessageList } from '@/components/chat/MessageList';
import { ThreadBody } from '@/components/chat/ThreadBody';
import { Column } from '@/components/Stack';
import { DisputeDecision } from '@/components/support/DisputeDecision';
import { SPACING } from '@/constants/layout';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useClientId } from '@/hooks/useClientId';
import { useTranslation } from '@/hooks/useTranslation';
import { TicketOrigin } from './TicketOrigin';
import { TicketStatusNotice } from './TicketStatusNotice';
import { useTicketReadMark } from './useTicketReadMark';

interface TicketThreadProps {
  ticket: Ticket;
  /** Newest first. */
  messages: TicketMessage[];
  onLoadOlder: () => void;
}

export function TicketThread({ ticket, messages, onLoadOlder }: TicketThreadProps): ReactNode {
  const t = useTranslation();
  useTicketReadMark(ticket.id, messages);
  const disputedParcelId = ticket.kind === 'dispute' ? ticket.parcel?.id : undefined;
  const { data: dispute } = useQuery({
    ...getDisputeOptions({ path: { parcelId: disputedParcelId ?? '' } }),
    enabled: disputedParcelId !== undefined,
  });

  const { getClientId, resetClientId } = useClientId();
  const replyMutation = useApiMutation({
    changes: [{ resource: 'ticket', id: ticket.id }],
    mutationFn: async ({ clientId, body, photoUri }: ComposedMessage & { clientId: string }) => {
      const photoId = photoUri && (await uploadPhotoFile(photoUri, 'claim'));
      return replyToTicket({ path: { ticketId: ticket.id }, body: { clientId, body, photoId } });
    },
    onSuccess: resetClientId,
  });

  function renderMessage(message: TicketMessage): ReactNode {
    const { isFromAgent, authorName: name, body, photoId, sentAt } = message;
    const agentName = name ? t('support.thread.agentName', { name }) : t('support.teamName');
    const isNewest = message === messages[0];
    return (
      <Column gap="sm" style={isNewest && styles.newestMessage}>
        <MessageBubble
          isOwn={!isFromAgent}
          authorName={isFromAgent ? agentName : undefined}
          body={body}
          photoId={photoId}
          sentAt={sentAt}
        />
        {message.kind === 'dispute_decision' && dispute?.settlement && (
          <Card>
            <DisputeDecision dispute={dispute} settlement={dispute.settlement} />
          </Card>
        )}
        {isNewest && <TicketStatusNotice ticket={ticket} />}
      </Column>
    );
  }

  return (
    <ThreadBody
      footer={
        <MessageComposer
          threadId={ticket.id}
          maxLength={TicketReplyFormSchema.properties.body.maxLength}
          onSend={(message) =>
            replyMutation.mutateAsync({ ...message, clientId: getClientId(message) })
          }
        />
      }
    >
      <MessageList
        messages={messages}
        renderMessage={renderMessage}
        onLoadOlder={onLoadOlder}
        header={
          <Column gap="md" style={styles.origin}>
            <TicketOrigin ticket={ticket} dispute={dispute} />
            {messages.length === 0 && <TicketStatusNotice ticket={ticket} />}
          </Column>
        }
      />
    </ThreadBody>
  );
}

const styles = StyleSheet.create({
  origin: { paddingVertical: SPACING.sm },
  newestMessage: { paddingBottom: SPACING.sm },
});
