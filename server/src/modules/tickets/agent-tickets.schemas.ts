import { z } from 'zod';

import { idSchema, timestampSchema } from '../../common/field-schemas.js';
import { createPageSchema } from '../../common/pagination.js';
import { queueQuerySchema } from '../../database/list-conditions.js';
import { reasonFormSchema, userReferenceSchema } from '../audit/audit.schemas.js';
import { accountSchema } from '../users/users.schemas.js';
import {
  clientIdSchema,
  messageBodySchema,
  reportOutcomeSchema,
  ticketKindSchema,
  ticketStatusSchema,
  ticketSummarySchema,
  ticketTopicSchema,
} from './tickets.schemas.js';

export const agentTicketQuerySchema = queueQuerySchema.extend({
  status: ticketStatusSchema.optional(),
  topic: ticketTopicSchema.optional(),
  kind: ticketKindSchema.optional(),
  assignee: z.enum(['me', 'none']).optional(),
  userId: idSchema.optional(),
  reportedUserId: idSchema.optional(),
  parcelId: idSchema.optional(),
});
export type AgentTicketQuery = z.output<typeof agentTicketQuerySchema>;

export const expectedMessageIdSchema = idSchema
  .nullable()
  .optional()
  .describe("The thread's newest message of kind text that the agent has read; null for none.");

export const ticketAnswerFormSchema = z
  .object({
    clientId: clientIdSchema,
    body: messageBodySchema.min(1),
    expectedLastMessageId: expectedMessageIdSchema,
  })
  .meta({ id: 'TicketAnswerForm' });
export type TicketAnswerForm = z.output<typeof ticketAnswerFormSchema>;

export const assignmentQuerySchema = z.object({
  expectedAssignee: z
    .union([idSchema, z.literal('none')])
    .optional()
    .describe('The id of the assignee that the agent saw, or none.'),
});
export type AssignmentQuery = z.output<typeof assignmentQuerySchema>;

export const ticketClosingFormSchema = reasonFormSchema
  .extend({
    expectedLastMessageId: expectedMessageIdSchema,
    reportOutcome: reportOutcomeSchema
      .optional()
      .describe("What a report's author is told. Defaults to the ticket's suggestedOutcome."),
  })
  .meta({ id: 'TicketClosingForm' });
export type TicketClosingForm = z.output<typeof ticketClosingFormSchema>;

export const agentTicketFormSchema = z
  .object({
    clientId: clientIdSchema,
    userId: idSchema,
    topic: ticketTopicSchema,
    body: messageBodySchema.min(1),
  })
  .meta({ id: 'AgentTicketForm' });
export type AgentTicketForm = z.output<typeof agentTicketFormSchema>;

const agentTicketSummarySchema = ticketSummarySchema
  .extend({
    user: userReferenceSchema,
    assignee: userReferenceSchema.nullable(),
    statusChangedAt: timestampSchema,
  })
  .meta({ id: 'AgentTicketSummary' });
export type AgentTicketSummary = z.input<typeof agentTicketSummarySchema>;

export const agentTicketPageSchema = createPageSchema(agentTicketSummarySchema).meta({
  id: 'AgentTicketPage',
});

export const agentTicketSchema = agentTicketSummarySchema
  .extend({
    user: accountSchema,
    reportedUser: accountSchema.nullable(),
    reportedChat: z
      .object({ parcelId: z.string(), senderId: z.string(), driverId: z.string() })
      .meta({ id: 'ReportedChat' })
      .nullable(),
    suggestedOutcome: reportOutcomeSchema
      .nullable()
      .describe('Null unless the ticket is a report.'),
    isCallerParty: z.boolean().describe('If true, the calling agent cannot act on this ticket.'),
  })
  .meta({ id: 'AgentTicket' });
export type AgentTicket = z.input<typeof agentTicketSchema>;
