import { z } from 'zod';

import { errorBodySchema } from '../../common/errors/api-error.js';
import { calendarDateSchema, idSchema } from '../../common/field-schemas.js';
import { createPageSchema } from '../../common/pagination.js';
import { handoverActionSchema } from '../handover/handover.schemas.js';
import { offerFormSchema } from '../offers/offers.schemas.js';
import { parcelSummarySchema } from '../parcels/parcels.schemas.js';
import { coordinatesSchema } from '../routing/routing.schemas.js';
import { MAX_TRIP_PARCEL_COUNT } from './trip-planner.js';

export const tripFormSchema = z
  .object({
    origin: coordinatesSchema,
    destination: coordinatesSchema,
    date: calendarDateSchema,
    maxDetourKm: z.int().min(1).max(200),
    excludedParcelIds: z.array(idSchema).max(400).default([]),
  })
  .meta({ id: 'TripForm' });
export type TripForm = z.output<typeof tripFormSchema>;

const tripStopSchema = z
  .object({ action: handoverActionSchema, townName: z.string(), parcel: parcelSummarySchema })
  .meta({ id: 'TripStop' });

export const tripPlanSchema = z
  .object({
    stops: z.array(tripStopSchema),
    earningsCents: z.int(),
    detourKm: z.number(),
    peakVolumeM3: z.number(),
    peakWeightKg: z.number(),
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
    earningsCents: z.int(),
    distanceKm: z.int(),
    stops: z.array(
      tripStopSchema
        .extend({ addressLine: z.string(), isDone: z.boolean() })
        .meta({ id: 'DeliveryStop' }),
    ),
  })
  .meta({ id: 'DeliveryDay' });
export type DeliveryDay = z.input<typeof deliveryDaySchema>;

export const deliveryDayPageSchema = createPageSchema(deliveryDaySchema).meta({
  id: 'DeliveryDayPage',
});
