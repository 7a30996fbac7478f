import { z } from 'zod';

import { calendarDateSchema } from '../../common/field-schemas.js';
import { proposalStatusEnum } from '../../database/schema/proposals.js';
import { timeSlotSchema } from './rules/door-hours.js';

export const scheduleSchema = z
  .object({
    pickupDate: calendarDateSchema,
    pickupSlot: timeSlotSchema.nullable(),
    deliveryDate: calendarDateSchema.nullable(),
    deliverySlot: timeSlotSchema.nullable(),
  })
  .meta({ id: 'Schedule', description: 'A null field was not agreed on.' });

/** An omitted field takes the earliest value that suits both doors and the driving time. */
export const scheduleRequestSchema = z.object({
  pickupDate: calendarDateSchema,
  pickupSlot: timeSlotSchema.optional(),
  deliveryDate: calendarDateSchema.optional(),
  deliverySlot: timeSlotSchema.optional(),
});

export const proposalStatusSchema = z
  .enum(proposalStatusEnum.enumValues)
  .meta({ id: 'ProposalStatus' });

export const proposalAnswerSchema = z
  .object({ status: z.enum(['accepted', 'declined']) })
  .meta({ id: 'ProposalAnswer' });
export type ProposalAnswer = z.output<typeof proposalAnswerSchema>;
