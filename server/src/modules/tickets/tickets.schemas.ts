import { z } from 'zod';

import { idSchema, textSchema, timestampSchema } from '../../common/field-schemas.js';
import { createPageSchema } from '../../common/pagination.js';
import {
  reportOutcomeEnum,
  ticketKindEnum,
  ticketMessageKindEnum,
  ticketReasonEnum,
  ticketStatusEnum,
  ticketTopicEnum,
} from '../../database/schema/tickets.js';
import { parcelDetailSchema, parcelSummarySchema } from '../parcels/parcels.schemas.js';

export const ticketTopicSchema = z.enum(ticketTopicEnum.enumValues).meta({ id: 'TicketTopic' });
export const ticketStatusSchema = z.enum(ticketStatusEnum.enumValues).meta({ id: 'TicketStatus' });
export const ticketKindSchema = z.enum(ticketKindEnum.enumValues).meta({ id: 'TicketKind' });
export const reportOutcomeSchema = z
  .enum(reportOutcomeEnum.enumValues)
  .meta({ id: 'ReportOutcome' });
const ticketReasonSchema = z.enum(ticketReasonEnum.enumValues).meta({ id: 'TicketReason' });

export const messageBodySchema = textSchema.max(2000);
export const clientIdSchema = idSchema
  .optional()
  .describe('Chosen by the caller, so that a resend stores nothing new.');

export const ticketFormSchema = z
  .object({
    clientId: clientIdSchema,
    topic: ticketTopicSchema,
    parcelId: idSchema.nullable().default(null),
    body: messageBodySchema.min(1),
  })
  .meta({ id: 'TicketForm' });
export type TicketForm = z.output<typeof ticketFormSchema>;

export const helpRequestFormSchema = z
  .object({
    clientId: clientIdSchema,
    reason: ticketReasonSchema
      .extract(['nobody_there', 'item_not_as_described', 'no_code', 'other'])
      .meta({ id: 'HelpReason' }),
    body: messageBodySchema.default(''),
  })
  .meta({ id: 'HelpRequestForm' });
export type HelpRequestForm = z.output<typeof helpRequestFormSchema>;

export const reportFormSchema = z
  .object({
    clientId: clientIdSchema,
    conversationId: idSchema
      .optional()
      .describe(
        'The chat that agents may read. Defaults to the latest one with the reported user.',
      ),
    reason: ticketReasonSchema
      .extract(['prohibited_item', 'scam', 'outside_payment', 'abuse', 'other'])
      .meta({ id: 'ReportReason' }),
    body: messageBodySchema.default(''),
  })
  .meta({ id: 'ReportForm' });
export type ReportForm = z.output<typeof reportFormSchema>;

export const ticketReplyFormSchema = z
  .object({
    clientId: clientIdSchema,
    body: messageBodySchema.default(''),
    photoId: idSchema.nullable().default(null).describe('An upload with the purpose claim.'),
  })
  .refine(({ body, photoId }) => body !== '' || photoId !== null, {
    path: ['body'],
    error: 'required',
  })
  .meta({ id: 'TicketReplyForm' });
export type TicketReplyForm = z.output<typeof ticketReplyFormSchema>;

/** The fields that a ticket's user and the agents both see. */
export const ticketSummarySchema = z.object({
  id: z.string(),
  number: z.int(),
  kind: ticketKindSchema,
  topic: ticketTopicSchema,
  reason: ticketReasonSchema.nullable(),
  status: ticketStatusSchema,
  reportOutcome: reportOutcomeSchema.nullable(),
  parcel: parcelSummarySchema.nullable(),
  userRole: parcelDetailSchema.shape.viewerRole
    .nullable()
    .describe("The user's role in the parcel. Null without a parcel."),
  body: z.string().nullable().describe('The first message. Null while the thread is empty.'),
  lastMessageBody: z.string().nullable().describe('Empty for a photo sent alone.'),
  lastMessageAt: timestampSchema,
  createdAt: timestampSchema,
});
export type TicketSummary = z.input<typeof ticketSummarySchema>;

export const ticketSchema = ticketSummarySchema
  .extend({ hasAgentReply: z.boolean(), unreadCount: z.int() })
  .meta({ id: 'Ticket' });
export type Ticket = z.input<typeof ticketSchema>;

export const ticketPageSchema = createPageSchema(ticketSchema).meta({ id: 'TicketPage' });

export const ticketMessageSchema = z
  .object({
    id: z.string(),
    kind: z.enum(ticketMessageKindEnum.enumValues).meta({ id: 'TicketMessageKind' }),
    isFromAgent: z.boolean(),
    authorName: z.string().nullable(),
    body: z.string(),
    photoId: z.string().nullable(),
    sentAt: timestampSchema,
    readAt: timestampSchema.nullable().describe("When the user read an agent's message."),
  })
  .meta({ id: 'TicketMessage' });
export type TicketMessage = z.input<typeof ticketMessageSchema>;

export const ticketMessagePageSchema = createPageSchema(ticketMessageSchema).meta({
  id: 'TicketMessagePage',
  description: 'Newest first.',
});
