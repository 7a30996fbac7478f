import { z } from 'zod';

import { errorBodySchema } from '../../common/errors/api-error.js';
import { calendarDateSchema, idSchema } from '../../common/field-schemas.js';
import { createPageSchema } from '../../common/pagination.js';
import { handoverActionSchema } from '../handover/handover.schemas.js';
import { offerFormSchema } from '../offers/offers.schemas.js';
import {
  parcelListingSchema,
  parcelSummarySchema,
  publicStopSchema,
} from '../parcels/parcels.schemas.js';
import { timeSlotSchema } from '../parcels/rules/door-hours.js';
import { coordinatesSchema, MAX_ROUTE_STOP_COUNT } from '../routing/routing.schemas.js';
import { DEFAULT_DEPARTURE_TIME } from './rules/time-of-day.js';
import { MAX_TRIP_PARCEL_COUNT } from './rules/trip-planner.js';

export const MAX_DETOUR_MINUTES = 240;

const timeOfDaySchema = z
  .string()
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/)
  .describe('`HH:mm` in Europe/Paris.');

export const tripFormSchema = z
  .object({
    origin: coordinatesSchema,
    stops: z.array(coordinatesSchema).max(MAX_ROUTE_STOP_COUNT).default([]),
    destination: coordinatesSchema,
    date: calendarDateSchema,
    departureTime: timeOfDaySchema.default(DEFAULT_DEPARTURE_TIME),
    maxDetourMinutes: z.int().min(1).max(MAX_DETOUR_MINUTES).optional(),
    maxDetourKm: z.int().min(1).max(200).optional(),
    excludedParcelIds: z.array(idSchema).max(400).default([]),
  })
  .refine((form) => (form.maxDetourMinutes ?? form.maxDetourKm) !== undefined, {
    path: ['maxDetourMinutes'],
    error: 'required',
  })
  .meta({ id: 'TripForm', description: 'It needs at least one of the two detour limits.' });
export type TripForm = z.output<typeof tripFormSchema>;

const tripStopSchema = z
  .object({
    action: handoverActionSchema,
    townName: z.string(),
    position: coordinatesSchema,
    parcel: parcelSummarySchema,
    time: timeOfDaySchema
      .nullable()
      .describe('An estimate, unless done. Null if done on an earlier day.'),
    slot: timeSlotSchema.nullable().describe('The agreed slot of a booking, or the one to offer.'),
    isLate: z.boolean().describe('`time` is after the agreed slot or the hours of the door.'),
  })
  .meta({ id: 'TripStop' });
export type TripStopView = z.input<typeof tripStopSchema>;

const plannedParcelSchema = parcelListingSchema
  .extend({ pickup: publicStopSchema, drop: publicStopSchema })
  .meta({ id: 'PlannedParcel' });

const plannedStopSchema = tripStopSchema
  .extend({
    date: calendarDateSchema,
    isBooked: z.boolean(),
    isAfterArrival: z.boolean().describe('A drop-off after a night at the destination.'),
  })
  .meta({ id: 'PlannedStop' });

export const tripPlanSchema = z
  .object({
    stops: z.array(plannedStopSchema),
    parcels: z.array(plannedParcelSchema).describe('The parcels to make an offer for.'),
    path: z.array(coordinatesSchema),
    departureTime: timeOfDaySchema.describe('Later than requested when that time has passed.'),
    arrivalDate: calendarDateSchema,
    arrivalTime: timeOfDaySchema,
    earningsCents: z.int().describe('For `parcels`, at their suggested prices.'),
    detourMinutes: z.int().describe('The driving and waiting that `parcels` add.'),
    detourKm: z.number(),
    peakVolumeM3: z.number().describe('Bookings included.'),
    peakWeightKg: z.number().describe('Bookings included.'),
    booked: z
      .object({ parcelCount: z.int(), earningsCents: z.int(), detourMinutes: z.int() })
      .describe('The bookings that have stops in this plan.'),
    otherBookingCount: z.int().describe('Bookings of that day that only take capacity.'),
    pendingOfferCount: z.int().describe('Offers for that day that the plan does not count.'),
  })
  .meta({ id: 'TripPlan' });
export type TripPlan = z.input<typeof tripPlanSchema>;

export const tripOffersFormSchema = z
  .object({
    offers: z
      .array(offerFormSchema.extend({ parcelId: idSchema }))
      .min(1)
      .max(MAX_TRIP_PARCEL_COUNT),
  })
  .meta({ id: 'TripOffersForm' });
export type TripOffersForm = z.output<typeof tripOffersFormSchema>;

const offerOutcomeSchema = z
  .object({
    parcelId: z.string(),
    refusal: errorBodySchema.nullable().describe('Null when the offer was sent.'),
  })
  .meta({ id: 'OfferOutcome' });
export type OfferOutcome = z.input<typeof offerOutcomeSchema>;

export const offerOutcomesSchema = z
  .object({ outcomes: z.array(offerOutcomeSchema) })
  .meta({ id: 'OfferOutcomes' });

const deliveryDaySchema = z
  .object({
    date: calendarDateSchema,
    earningsCents: z.int().describe('For the parcels that are, or were, delivered that day.'),
    distanceKm: z.int().describe('By road, from the first stop to the last.'),
    path: z.array(coordinatesSchema),
    stops: z.array(
      tripStopSchema
        .extend({ addressLine: z.string(), isDone: z.boolean() })
        .meta({ id: 'DeliveryStop' }),
    ),
  })
  .meta({ id: 'DeliveryDay' });
export type DeliveryDay = z.input<typeof deliveryDaySchema>;

export const deliveryDayPageSchema = createPageSchema(deliveryDaySchema)
  .extend({ isTruncated: z.boolean().describe('The days hold only the first 100 bookings.') })
  .meta({ id: 'DeliveryDayPage' });
export type DeliveryDayPage = z.input<typeof deliveryDayPageSchema>;
