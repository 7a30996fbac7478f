import { date, pgEnum } from 'drizzle-orm/pg-core';

import { TIME_SLOTS, type TimeSlot } from './door-hours.js';

export const timeSlotEnum = pgEnum('time_slot', TIME_SLOTS);

/** When an item is picked up and delivered. A null field was not agreed on. */
export interface Schedule {
  pickupDate: string;
  pickupSlot: TimeSlot | null;
  deliveryDate: string | null;
  deliverySlot: TimeSlot | null;
}

/** The columns of a `Schedule`, other than `pickupDate`. */
export const createScheduleColumns = () => ({
  pickupSlot: timeSlotEnum(),
  deliveryDate: date(),
  deliverySlot: timeSlotEnum(),
});
