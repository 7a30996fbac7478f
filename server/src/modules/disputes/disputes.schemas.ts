import { z } from 'zod';

import { centsSchema, idSchema, timestampSchema } from '../../common/field-schemas.js';
import {
  disputeReasonEnum,
  disputeStatusEnum,
  settlementOutcomeEnum,
} from '../../database/schema/disputes.js';
import { parcelEventSchema, parcelSummarySchema } from '../parcels/parcels.schemas.js';
import { messageBodySchema } from '../tickets/tickets.schemas.js';

export const disputeReasonSchema = z
  .enum(disputeReasonEnum.enumValues)
  .meta({ id: 'DisputeReason' });
export const disputeStatusSchema = z
  .enum(disputeStatusEnum.enumValues)
  .meta({ id: 'DisputeStatus' });
export const settlementOutcomeSchema = z
  .enum(settlementOutcomeEnum.enumValues)
  .meta({ id: 'SettlementOutcome' });

export const disputeTermsSchema = z
  .object({
    parcel: parcelSummarySchema,
    reasons: z.array(disputeReasonSchema).describe('Empty when no problem can be reported now.'),
    maxClaimCents: z.int(),
  })
  .meta({ id: 'DisputeTerms' });
export type DisputeTerms = z.input<typeof disputeTermsSchema>;

export const problemFormSchema = z
  .object({
    reason: disputeReasonSchema,
    description: messageBodySchema.min(1),
    photoIds: z
      .array(idSchema)
      .max(5)
      .overwrite((photoIds) => [...new Set(photoIds)])
      .default([]),
    claimCents: centsSchema.default(0),
  })
  .meta({ id: 'ProblemForm' });
export type ProblemForm = z.output<typeof problemFormSchema>;

export const claimFormSchema = z
  .object({ claimCents: centsSchema.min(1) })
  .meta({ id: 'ClaimForm' });
export type ClaimForm = z.output<typeof claimFormSchema>;

export const settlementAmountsSchema = z.object({
  refundCents: z.int().describe("To the sender's card."),
  coverClaimCents: z.int().describe("To the sender's wallet."),
  driverCents: z.int().describe("To the driver's wallet."),
});

export const settlementSchema = settlementAmountsSchema
  .extend({ outcome: settlementOutcomeSchema, reason: z.string(), createdAt: timestampSchema })
  .meta({ id: 'Settlement' });
export type Settlement = z.input<typeof settlementSchema>;

/** The fields that the parties and the agents all see. */
export const disputeSummarySchema = z.object({
  parcelId: z.string(),
  status: disputeStatusSchema,
  openerRole: parcelEventSchema.shape.actorRole,
  reason: disputeReasonSchema,
  description: z.string(),
  claimCents: z.int().describe('What the sender asks of the cover; 0 for no claim.'),
  settlement: settlementSchema.nullable(),
  createdAt: timestampSchema,
});

export const disputeSchema = disputeSummarySchema
  .extend({
    photoIds: z.array(z.string()),
    viewerRole: z.enum(['sender', 'driver']),
    claimableCents: z.int().describe('The most that the caller can still claim; 0 if they cannot.'),
    ticketId: z.string().describe("The caller's own thread with support."),
  })
  .meta({ id: 'Dispute', description: 'For the driver, claimCents and coverClaimCents are 0.' });
export type Dispute = z.input<typeof disputeSchema>;
