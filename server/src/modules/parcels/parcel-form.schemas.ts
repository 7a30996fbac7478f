import { z } from 'zod';

import {
  calendarDateSchema,
  idSchema,
  phoneSchema,
  textSchema,
} from '../../common/field-schemas.js';
import { COVER_LEVELS_CENTS, MAX_PRICE_CENTS, MIN_PRICE_CENTS } from './rules/pricing.js';
import { MAX_URGENT_WINDOW_DAYS } from './rules/window.js';

export const priceCentsSchema = z.int().min(MIN_PRICE_CENTS).max(MAX_PRICE_CENTS);
export const dimensionCmSchema = z.int().min(1).max(300);
export const weightKgSchema = z.number().min(0.1).max(500);
export const placeIdSchema = textSchema.min(1).max(200);
export const photoIdsSchema = z.array(idSchema).max(5);

export const stopFormSchema = z
  .object({
    placeId: placeIdSchema,
    addressLine: textSchema.min(2).max(120),
    floor: z.int().min(0).max(50).default(0),
    hasLift: z.boolean().default(false),
    hasCarryingHelp: z.boolean().default(false),
    contactName: textSchema.max(60).nullable().default(null),
    contactPhone: phoneSchema.nullable().default(null),
    instructions: textSchema.max(300).nullable().default(null),
  })
  .meta({ id: 'StopForm' });
export type StopForm = z.output<typeof stopFormSchema>;

export const parcelFormSchema = z
  .object({
    title: textSchema.min(3).max(80),
    description: textSchema.max(1000).nullable().default(null),
    photoIds: photoIdsSchema.default([]),
    lengthCm: dimensionCmSchema,
    widthCm: dimensionCmSchema,
    heightCm: dimensionCmSchema,
    weightKg: weightKgSchema,
    fragile: z.boolean().default(false),
    pickup: stopFormSchema,
    drop: stopFormSchema,
    windowStart: calendarDateSchema,
    windowEnd: calendarDateSchema,
    urgent: z.boolean().default(false).meta({ 'x-max-window-days': MAX_URGENT_WINDOW_DAYS }),
    suggestedPriceCents: priceCentsSchema,
    coverLevelCents: z.literal(COVER_LEVELS_CENTS),
  })
  .meta({ id: 'ParcelForm' });
export type ParcelForm = z.output<typeof parcelFormSchema>;

export const newParcelSchema = parcelFormSchema
  .extend({
    id: idSchema
      .optional()
      .describe(
        "Chosen by the app, so that a repeated request publishes once. A draft's id publishes that draft.",
      ),
  })
  .meta({ id: 'NewParcel' });
export type NewParcel = z.output<typeof newParcelSchema>;
