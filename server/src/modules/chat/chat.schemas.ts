import { z } from 'zod';

import { errorBodySchema } from '../../common/errors/api-error.js';
import { idSchema, textSchema, timestampSchema } from '../../common/field-schemas.js';
import { createPageSchema } from '../../common/pagination.js';
import { conversationEventEnum } from '../../database/schema/chat.js';
import { priceProposalSchema } from '../offers/offers.schemas.js';
import { parcelSummarySchema, partyRoleSchema } from '../parcels/parcels.schemas.js';
import { scheduleSchema } from '../parcels/schedule.schemas.js';
import { scheduleProposalSchema } from '../scheduling/scheduling.schemas.js';
import { publicUserSchema } from '../users/users.schemas.js';
import { CHAT_RESTRICTIONS } from './chat-restriction.js';

const eventDetailsSchema = z
  .object({
    schedule: scheduleSchema.optional(),
    priceProposal: priceProposalSchema.optional(),
    scheduleProposal: scheduleProposalSchema.optional(),
    occurredAt: z.string().optional().describe('When the driver entered a handover.'),
  })
  .meta({
    id: 'EventDetails',
    description: "As they were at the event. A proposal's latest event holds its current status.",
  });

/** Also the payload of `message.ack` and `message.new`. */
export const messageSchema = z
  .object({
    id: z.string(),
    sequence: z.int().describe('Increases with each message of a conversation.'),
    conversationId: z.string(),
    authorId: z.string().nullable().describe('Null for an event.'),
    recipientId: z.string().nullable().describe('Null for an event other than a new proposal.'),
    clientId: z.string().nullable(),
    body: z.string(),
    photoId: z.string().nullable(),
    event: z.enum(conversationEventEnum.enumValues).meta({ id: 'ConversationEvent' }).nullable(),
    priceCents: z.int().nullable().describe('The offered, proposed or agreed price, for an event.'),
    details: eventDetailsSchema,
    sentAt: timestampSchema,
    readAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Message' });
export type Message = z.input<typeof messageSchema>;

export const messagePageSchema = createPageSchema(messageSchema).meta({ id: 'MessagePage' });

export const conversationFormSchema = z
  .object({
    parcelId: idSchema,
    driverId: idSchema.optional().describe('Omitted when the caller is the driver.'),
  })
  .meta({ id: 'ConversationForm' });
export type ConversationForm = z.output<typeof conversationFormSchema>;

export const conversationSchema = z
  .object({
    id: z.string(),
    parcel: parcelSummarySchema,
    viewerRole: partyRoleSchema,
    counterpart: publicUserSchema,
    agreedPriceCents: z
      .int()
      .nullable()
      .describe("Null unless this conversation's driver was booked."),
    lastMessage: messageSchema.nullable(),
    unreadCount: z.int(),
    restriction: z
      .enum(CHAT_RESTRICTIONS)
      .meta({ id: 'ChatRestriction', description: 'Why the caller cannot send a message.' })
      .nullable(),
    isCounterpartBlocked: z.boolean(),
  })
  .meta({ id: 'Conversation' });
export type Conversation = z.input<typeof conversationSchema>;

export const conversationPageSchema = createPageSchema(conversationSchema)
  .extend({ unreadCount: z.int().describe('Across all pages.') })
  .meta({ id: 'ConversationPage' });
export type ConversationPage = z.input<typeof conversationPageSchema>;

/** The payload of `message.send`. The server answers `message.ack` or `message.refused`. */
export const messageFormSchema = z
  .object({
    clientId: idSchema,
    conversationId: idSchema,
    body: textSchema.max(2000),
    photoId: idSchema.optional(),
  })
  .refine(({ body, photoId }) => body !== '' || photoId !== undefined, {
    path: ['body'],
    message: 'required',
  })
  .meta({ id: 'MessageForm' });
export type MessageForm = z.output<typeof messageFormSchema>;

/** The part of a `message.send` payload that `message.refused` must echo. */
export const identifiedPayloadSchema = z.looseObject({ clientId: idSchema });
export type IdentifiedPayload = z.output<typeof identifiedPayloadSchema>;

/** The payload of `message.refused`. */
export const messageRefusalSchema = z
  .object({ clientId: z.string(), error: errorBodySchema })
  .meta({ id: 'MessageRefusal' });

/** The payload of the app's `message.read`: the user has seen each message up to `sequence`. */
export const readPositionSchema = z
  .object({ conversationId: idSchema, sequence: z.int().min(0) })
  .meta({ id: 'ReadPosition' });
export type ReadPosition = z.output<typeof readPositionSchema>;

/** The payload of the server's `message.read`, which both parties receive. */
export const readReceiptSchema = readPositionSchema
  .extend({ readerId: z.string(), readAt: timestampSchema })
  .meta({ id: 'ReadReceipt' });
export type ReadReceipt = z.output<typeof readReceiptSchema>;
