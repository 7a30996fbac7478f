import { toParcelSummary, toReadableSummary } from '../parcels/parcels.views.js';
import { getViewerRole } from '../parcels/rules/allowed-actions.js';
import type { AgentTicketSummary } from './agent-tickets.schemas.js';
import type { JoinedTicket } from './tickets.repository.js';
import type { Ticket, TicketSummary } from './tickets.schemas.js';

function toTicketSummary(row: JoinedTicket): TicketSummary {
  const { ticket, parcel } = row;
  return {
    id: ticket.id,
    number: ticket.sequence,
    kind: ticket.kind,
    topic: ticket.topic,
    reason: ticket.reason,
    status: ticket.status,
    reportOutcome: ticket.reportOutcome,
    parcel: parcel && toParcelSummary(parcel),
    userRole: parcel && getViewerRole(parcel, ticket.userId),
    body: row.firstMessageBody,
    lastMessageBody: row.lastMessageBody,
    lastMessageAt: row.lastMessageAt,
    createdAt: ticket.createdAt,
  };
}

export function toTicket(row: JoinedTicket): Ticket {
  return {
    ...toTicketSummary(row),
    parcel: row.parcel && toReadableSummary(row.parcel, row.ticket.userId),
    hasAgentReply: row.hasAgentReply,
    unreadCount: row.unreadCount,
  };
}

export function toAgentTicketSummary(row: JoinedTicket): AgentTicketSummary {
  return {
    ...toTicketSummary(row),
    user: row.user,
    assignee: row.assignee,
    statusChangedAt: row.ticket.statusChangedAt,
  };
}
