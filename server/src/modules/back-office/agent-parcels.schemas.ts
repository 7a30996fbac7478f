import { z } from 'zod';

import { calendarDateSchema, idSchema, textSchema } from '../../common/field-schemas.js';
import { createPageSchema, pageQuerySchema } from '../../common/pagination.js';
import { reasonFormSchema, userReferenceSchema } from '../audit/audit.schemas.js';
import { parcelRecordSchema } from '../disputes/agent-disputes.schemas.js';
import { disputeReasonSchema } from '../disputes/disputes.schemas.js';
import { handoverActionSchema } from '../handover/handover.schemas.js';
import {
  parcelListingSchema,
  parcelStatusSchema,
  parcelSummarySchema,
  privateStopSchema,
} from '../parcels/parcels.schemas.js';
import { scheduleSchema } from '../parcels/schedule.schemas.js';
import { accountSchema } from '../users/users.schemas.js';
import { AGENT_PARCEL_ACTIONS } from './agent-rules.js';
import { agreementEventSchema } from './agreement-events.js';

export const agentParcelQuerySchema = pageQuerySchema.extend({
  q: textSchema
    .max(200)
    .optional()
    .describe("A parcel's id, or part of its title or of a party's name, e-mail or phone."),
  status: z.enum([...parcelStatusSchema.options, 'overdue']).optional(),
  userId: idSchema.optional().describe('The sender or the driver.'),
});

export type AgentParcelQuery = z.output<typeof agentParcelQuerySchema>;

export const agentCancellationFormSchema = reasonFormSchema
  .extend({ expectedStatus: parcelStatusSchema.optional() })
  .meta({ id: 'AgentCancellationForm' });

export type AgentCancellationForm = z.output<typeof agentCancellationFormSchema>;

export const agentHandoverFormSchema = reasonFormSchema
  .extend({ action: handoverActionSchema })
  .meta({ id: 'AgentHandoverForm' });

export type AgentHandoverForm = z.output<typeof agentHandoverFormSchema>;

const agentParcelSummarySchema = parcelSummarySchema
  .extend({
    sender: userReferenceSchema,
    driver: userReferenceSchema.nullable(),
    agreedPriceCents: z.int().nullable(),
    ...scheduleSchema.shape,
    pickupDate: calendarDateSchema.nullable(),
    isOverdue: z.boolean(),
  })
  .meta({ id: 'AgentParcelSummary' });

export type AgentParcelSummary = z.input<typeof agentParcelSummarySchema>;

export const agentParcelPageSchema = createPageSchema(agentParcelSummarySchema).meta({
  id: 'AgentParcelPage',
});

const nextHandoverSchema = z
  .object({ action: handoverActionSchema, wrongEntryCount: z.int(), isLocked: z.boolean() })
  .meta({ id: 'AgentNextHandover' });

export type NextHandover = z.input<typeof nextHandoverSchema>;

/** Holds neither handover code, so that an agent cannot be persuaded to disclose one. */
export const agentParcelSchema = agentParcelSummarySchema
  .extend({
    ...parcelListingSchema.shape,
    ...parcelRecordSchema.shape,
    sender: accountSchema,
    driver: accountSchema.nullable(),
    pickup: privateStopSchema,
    drop: privateStopSchema,
    agreementEvents: z
      .array(agreementEventSchema)
      .describe("The booked driver's offers and both parties' proposals, oldest first."),
    nextHandover: nextHandoverSchema.nullable(),
    allowedActions: z.array(z.enum(AGENT_PARCEL_ACTIONS).meta({ id: 'AgentParcelAction' })),
    disputeReasons: z.array(disputeReasonSchema).describe('The choices for open_dispute.'),
    isCallerParty: z.boolean().describe('If true, the calling agent cannot act on this parcel.'),
  })
  .meta({ id: 'AgentParcel' });

export type AgentParcel = z.input<typeof agentParcelSchema>;
