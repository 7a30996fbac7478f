import type {
  AgentTicketSummary,
  ReportOutcome,
  TicketKind,
  TicketReason,
  TicketTopic,
} from '@api/types.gen';

export const TICKET_TOPIC_LABELS: Record<TicketTopic, string> = {
  payment: 'Payment',
  damage: 'Damage',
  account: 'Account',
  other: 'Other',
};

export const TICKET_KIND_LABELS: Record<TicketKind, string> = {
  question: 'Question',
  driver_help: 'Driver needs help',
  listing_report: 'Listing reported',
  user_report: 'User reported',
  code_after_cancellation: 'Code after cancellation',
  dispute: 'Dispute thread',
  agent_message: 'Started by support',
  suspension: 'Suspension',
};

export const REPORT_OUTCOME_LABELS: Record<NonNullable<ReportOutcome>, string> = {
  action_taken: 'It broke our rules, and we acted',
  no_breach: 'Nothing broke our rules',
};

const TICKET_REASON_LABELS: Record<NonNullable<TicketReason>, string> = {
  nobody_there: 'nobody there',
  item_not_as_described: 'item not as described',
  no_code: 'no code',
  prohibited_item: 'prohibited item',
  scam: 'scam',
  outside_payment: 'payment outside Hayon',
  abuse: 'abuse',
  other: 'other reason',
};

export function getTicketTitle({ kind, topic, reason }: AgentTicketSummary): string {
  if (kind === 'question') {
    return `${TICKET_TOPIC_LABELS[topic]} question`;
  }
  return reason
    ? `${TICKET_KIND_LABELS[kind]}: ${TICKET_REASON_LABELS[reason]}`
    : TICKET_KIND_LABELS[kind];
}
