import { z } from 'zod';

import { idSchema, timestampSchema } from '../../common/field-schemas.js';
import { createPageSchema } from '../../common/pagination.js';
import { queueQuerySchema } from '../../database/list-conditions.js';
import { userReferenceSchema } from '../audit/audit.schemas.js';
import { accountSchema } from '../users/users.schemas.js';
import {
  clientIdSchema,
  messageBodySchema,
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

export const ticketAnswerFormSchema = z
  .object({ clientId: clientIdSchema, body: messageBodySchema.min(1) })
  .meta({ id: 'TicketAnswerForm' });
export type TicketAnswerForm = z.output<typeof ticketAnswerFormSchema>;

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
    isCallerParty: z.boolean().describe('If true, the calling agent cannot act on this ticket.'),
  })
  .meta({ id: 'AgentTicket' });
export type AgentTicket = z.input<typeof agentTicketSchema>;
