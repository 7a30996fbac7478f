import type { ReactNode } from 'react';

import { listReportedChatMessagesQueryKey } from '@api/@tanstack/react-query.gen';
import { listReportedChatMessages } from '@api/sdk.gen';
import type { AgentTicket } from '@api/types.gen';
import { PartiesChat } from '../messages/PartiesChat';

export function ReportedChat({ ticket }: { ticket: AgentTicket }): ReactNode {
  const { user, reportedUser, reportedChat } = ticket;
  if (!reportedUser || !reportedChat) {
    return null;
  }
  const path = { ticketId: ticket.id };
  return (
    <PartiesChat
      parties={
        user.id === reportedChat.senderId
          ? { sender: user, driver: reportedUser }
          : { sender: reportedUser, driver: user }
      }
      queryKey={listReportedChatMessagesQueryKey({ path })}
      fetchPage={(cursor) => listReportedChatMessages({ path, query: { cursor } })}
    />
  );
}
