import { addMinutes, max } from 'date-fns';

import { addCalendarDays, type CalendarDate, toCalendarDate } from '../../common/calendar.js';
import { ApiError } from '../../common/errors/api-error.js';
import { createValidationError } from '../../common/errors/validation-error.js';
import type { ParcelRow, ParcelStatus } from '../../database/schema/parcels.js';
import type { ScheduleProposalRow } from '../../database/schema/proposals.js';
import type { BookedParcel } from '../parcels/parcel-access.js';
import {
  getSchedule,
  matchesSchedule,
  resolveDelivery,
  resolveSchedule,
} from '../parcels/rules/schedule.js';
import { getFreeCancellationEnd, MAX_DAYS_AHEAD } from '../parcels/rules/window.js';
import type { ScheduleProposalForm } from './scheduling.schemas.js';

export const RESCHEDULABLE_STATUSES: ParcelStatus[] = ['booked', 'picked_up'];

type ProposedSchedule = Pick<ScheduleProposalRow, 'schedule' | 'lastAnswerDate'>;

/** A parcel with its status changes. */
export type WithEvents<Parcel> = Parcel & {
  events: { status: ParcelStatus; occurredAt: Date }[];
};

/** Completes and checks `form`: a whole schedule before the pickup, and a delivery after it. */
export function resolveProposal(
  parcel: WithEvents<BookedParcel>,
  form: ScheduleProposalForm,
  now: Date,
): ProposedSchedule {
  return parcel.status === 'picked_up'
    ? resolveNewDelivery(parcel, form, now)
    : resolveNewPickup(parcel, form, now);
}

export function getRecipientId({ proposerId }: ScheduleProposalRow, parcel: BookedParcel): string {
  return proposerId === parcel.senderId ? parcel.driverId : parcel.senderId;
}

/** Returns `now`, or the end of the drive from a recorded pickup when that is later. */
export function getEarliestArrival(
  { events, durationMinutes }: WithEvents<ParcelRow>,
  now: Date,
): Date {
  const pickup = events.find(({ status }) => status === 'picked_up');
  return pickup ? max([addMinutes(pickup.occurredAt, durationMinutes), now]) : now;
}

/** A new pickup may lie outside the listed window, as far ahead as a window can. */
export function getLastProposalDate(today: CalendarDate): CalendarDate {
  return addCalendarDays(today, MAX_DAYS_AHEAD);
}

/** Returns null when cancelling a pickup on `pickupDate` is no longer free. */
export function findFreeCancellationEnd(pickupDate: CalendarDate, now: Date): Date | null {
  const end = getFreeCancellationEnd(pickupDate);
  return now < end ? end : null;
}

function resolveNewPickup(
  parcel: BookedParcel,
  form: ScheduleProposalForm,
  now: Date,
): ProposedSchedule {
  const { pickupDate } = form;
  if (!pickupDate) {
    throw createValidationError([{ field: 'pickupDate', code: 'required' }]);
  }
  if (pickupDate > getLastProposalDate(toCalendarDate(now))) {
    throw createValidationError([
      { field: 'pickupDate', code: 'date_too_far', limit: MAX_DAYS_AHEAD },
    ]);
  }
  if (matchesSchedule(form, parcel)) {
    throw createValidationError([{ field: 'pickupDate', code: 'schedule_unchanged' }]);
  }
  return {
    schedule: resolveSchedule(parcel, { ...form, pickupDate }, now),
    lastAnswerDate: pickupDate,
  };
}

function resolveNewDelivery(
  parcel: WithEvents<BookedParcel>,
  form: ScheduleProposalForm,
  now: Date,
): ProposedSchedule {
  if (form.pickupDate || form.pickupSlot) {
    throw new ApiError(
      'already_picked_up',
      `Parcel ${parcel.id} takes no pickupDate or pickupSlot.`,
    );
  }
  if (matchesSchedule(form, parcel)) {
    throw createValidationError([{ field: 'deliveryDate', code: 'schedule_unchanged' }]);
  }
  const delivery = resolveDelivery(parcel.drop.hours, form, getEarliestArrival(parcel, now));
  return {
    schedule: { ...getSchedule(parcel), ...delivery },
    lastAnswerDate: delivery.deliveryDate,
  };
}
