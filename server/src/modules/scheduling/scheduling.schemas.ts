import { z } from 'zod';

import {
  calendarDateSchema,
  idSchema,
  textSchema,
  timestampSchema,
} from '../../common/field-schemas.js';
import { timeSlotSchema } from '../parcels/rules/door-hours.js';
import {
  proposalStatusSchema,
  scheduleRequestSchema,
  scheduleSchema,
} from '../parcels/schedule.schemas.js';

const freeCancellationEndSchema = timestampSchema
  .nullable()
  .describe(
    "The end of the sender's free cancellation with this pickup day. Null once it has passed.",
  );

const slotOptionSchema = z
  .object({
    slot: timeSlotSchema,
    availability: z
      .enum(['available', 'door_closed', 'passed', 'too_early'])
      .meta({ id: 'SlotAvailability' }),
  })
  .meta({ id: 'SlotOption' });
export type SlotOption = z.input<typeof slotOptionSchema>;

const pickupDaySchema = z
  .object({
    date: calendarDateSchema,
    slots: z.array(
      slotOptionSchema.extend({
        earliestSchedule: scheduleSchema.nullable().describe('Null unless the slot is available.'),
      }),
    ),
    freeCancellationEndsAt: freeCancellationEndSchema,
  })
  .meta({ id: 'PickupDay' });
export type PickupDay = z.input<typeof pickupDaySchema>;

export const scheduleOptionsQuerySchema = z.object({
  date: calendarDateSchema.optional().describe('A pickup day that the options should include.'),
});
export type ScheduleOptionsQuery = z.output<typeof scheduleOptionsQuerySchema>;

export const scheduleOptionsSchema = z
  .object({
    durationMinutes: z.int(),
    isPickedUp: z.boolean(),
    firstPickupDate: calendarDateSchema,
    lastPickupDate: calendarDateSchema,
    pickupDays: z
      .array(pickupDaySchema)
      .describe('Up to 8 consecutive days. Empty after the pickup.'),
    deliveryDays: z.array(z.object({ date: calendarDateSchema, slots: z.array(slotOptionSchema) })),
  })
  .meta({ id: 'ScheduleOptions' });
export type ScheduleOptions = z.input<typeof scheduleOptionsSchema>;

export const scheduleProposalFormSchema = scheduleRequestSchema
  .extend({
    pickupDate: calendarDateSchema
      .optional()
      .describe('Required before the pickup, and omitted after it.'),
    note: textSchema.max(300).optional(),
    clientId: idSchema.optional(),
  })
  .meta({ id: 'ScheduleProposalForm' });
export type ScheduleProposalForm = z.output<typeof scheduleProposalFormSchema>;

export const scheduleProposalSchema = z
  .object({
    id: z.string(),
    parcelId: z.string(),
    proposerId: z.string(),
    status: proposalStatusSchema,
    schedule: scheduleSchema,
    previousSchedule: scheduleSchema,
    note: z.string().nullable(),
  })
  .meta({ id: 'ScheduleProposal' });

export const bookingScheduleSchema = z
  .object({
    schedule: scheduleSchema,
    isPickedUp: z.boolean(),
    canPropose: z.boolean(),
    openProposal: scheduleProposalSchema.nullable(),
    freeCancellationEndsAt: freeCancellationEndSchema,
    proposedFreeCancellationEndsAt: freeCancellationEndSchema,
  })
  .meta({ id: 'BookingSchedule' });
export type BookingSchedule = z.input<typeof bookingScheduleSchema>;
