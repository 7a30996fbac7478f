import type { AgentDispute } from '@api/types.gen';
import { useTicketMessages } from '../tickets/useTicketMessages';

/** Lists the parties whose thread has a message that the agent has not read. */
export function useUnreadRoles(dispute: AgentDispute): ('sender' | 'driver')[] {
  const readPages = {
    sender: useTicketMessages(dispute.sender.ticketId, { enabled: false }).data?.pages[0],
    driver: useTicketMessages(dispute.driver.ticketId, { enabled: false }).data?.pages[0],
  };
  return (['sender', 'driver'] as const).filter((role) => {
    const { lastMessageId } = dispute[role];
    return lastMessageId !== null && !readPages[role]?.items.some(({ id }) => id === lastMessageId);
  });
}
