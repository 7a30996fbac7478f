import { z } from 'zod';

import { centsSchema, idSchema, timestampSchema } from '../../common/field-schemas.js';
import { createPageSchema } from '../../common/pagination.js';
import { queueQuerySchema } from '../../database/list-conditions.js';
import { ledgerEntryKindEnum } from '../../database/schema/ledger.js';
import { paymentStatusEnum } from '../../database/schema/payments.js';
import { reasonFormSchema, userReferenceSchema } from '../audit/audit.schemas.js';
import {
  parcelEventSchema,
  parcelListingSchema,
  parcelSummarySchema,
  quoteSchema,
} from '../parcels/parcels.schemas.js';
import { expectedMessageIdSchema } from '../tickets/agent-tickets.schemas.js';
import { accountSchema } from '../users/users.schemas.js';
import {
  disputeReasonSchema,
  disputeStatusSchema,
  disputeSummarySchema,
  settlementAmountsSchema,
  settlementOutcomeSchema,
} from './disputes.schemas.js';

export const agentDisputeQuerySchema = queueQuerySchema.extend({
  status: disputeStatusSchema.optional(),
  userId: idSchema.optional().describe('The sender or the driver.'),
});
export type AgentDisputeQuery = z.output<typeof agentDisputeQuerySchema>;

export const agentDisputeFormSchema = reasonFormSchema
  .extend({ disputeReason: disputeReasonSchema.default('other') })
  .meta({ id: 'AgentDisputeForm', description: 'Both parties read `reason`.' });
export type AgentDisputeForm = z.output<typeof agentDisputeFormSchema>;

export const settlementFormSchema = reasonFormSchema
  .extend({
    outcome: settlementOutcomeSchema,
    refundCents: centsSchema.optional().describe('Required for a split, and otherwise ignored.'),
    coverClaimCents: centsSchema.default(0),
    expectedClaimCents: centsSchema.optional().describe("The sender's claim, as the agent saw it."),
    expectedSenderMessageId: expectedMessageIdSchema,
    expectedDriverMessageId: expectedMessageIdSchema,
  })
  .meta({ id: 'SettlementForm', description: 'Both parties read `reason`.' });
export type SettlementForm = z.output<typeof settlementFormSchema>;

const queryCentsSchema = z.coerce.number().int().min(0);

export const settlementQuerySchema = z.object({
  outcome: settlementOutcomeSchema,
  refundCents: queryCentsSchema.optional(),
  coverClaimCents: queryCentsSchema.default(0),
});
export type SettlementQuery = z.output<typeof settlementQuerySchema>;

export const settlementPreviewSchema = settlementAmountsSchema
  .extend({ senderCents: z.int().describe('The refund plus the cover claim.') })
  .meta({ id: 'SettlementPreview' });
export type SettlementPreview = z.input<typeof settlementPreviewSchema>;

const agentDisputeSummarySchema = disputeSummarySchema
  .extend({ parcel: parcelSummarySchema, sender: userReferenceSchema, driver: userReferenceSchema })
  .meta({ id: 'AgentDisputeSummary' });
export type AgentDisputeSummary = z.input<typeof agentDisputeSummarySchema>;

export const agentDisputePageSchema = createPageSchema(agentDisputeSummarySchema).meta({
  id: 'AgentDisputePage',
});

const disputePartySchema = accountSchema
  .extend({
    earlierDisputeCount: z.int(),
    ticketId: z.string().describe("This party's thread with support."),
    lastMessageId: z
      .string()
      .nullable()
      .describe('The newest message of kind text in that thread.'),
  })
  .meta({ id: 'DisputeParty' });
export type DisputeParty = z.input<typeof disputePartySchema>;

const evidencePhotoSchema = z
  .object({
    photoId: z.string(),
    kind: z
      .enum(['listing', 'pickup', 'delivery', 'claim', 'sender_thread', 'driver_thread'])
      .meta({ id: 'EvidenceKind' }),
    uploadedAt: timestampSchema,
  })
  .meta({ id: 'EvidencePhoto' });
export type EvidencePhoto = z.input<typeof evidencePhotoSchema>;

const historyEventSchema = parcelEventSchema
  .omit({ occurredAt: true })
  .extend({
    actorName: z.string().nullable(),
    deviceTime: timestampSchema.nullable().describe("The time on the driver's phone."),
    amountCents: z.int().nullable().describe('Paid for booked; claimed for disputed.'),
  })
  .meta({ id: 'HistoryEvent' });

/** What an agent needs to judge a parcel, disputed or not. */
export const parcelRecordSchema = z.object({
  evidence: z.array(evidencePhotoSchema),
  history: z.array(historyEventSchema).describe('Newest first.'),
  money: z
    .object({
      quote: quoteSchema.describe('At the suggested price until the parcel is booked.'),
      paymentStatus: z.enum(paymentStatusEnum.enumValues).nullable(),
      escrowCents: z.int(),
      movements: z.array(
        z.object({
          kind: z.enum(ledgerEntryKindEnum.enumValues),
          amountCents: z.int(),
          createdAt: timestampSchema,
        }),
      ),
    })
    .meta({ id: 'ParcelMoney' }),
});
export type ParcelRecord = z.input<typeof parcelRecordSchema>;

export const agentDisputeSchema = disputeSummarySchema
  .extend({
    ...parcelRecordSchema.shape,
    parcel: parcelListingSchema,
    sender: disputePartySchema,
    driver: disputePartySchema,
    settledBy: userReferenceSchema.nullable(),
    isCallerParty: z.boolean().describe('If true, the calling agent cannot settle this dispute.'),
  })
  .meta({ id: 'AgentDispute' });
export type AgentDispute = z.input<typeof agentDisputeSchema>;
