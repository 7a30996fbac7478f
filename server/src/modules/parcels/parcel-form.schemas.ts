import { z } from 'zod';

import {
  calendarDateSchema,
  idSchema,
  lineSchema,
  phoneSchema,
  textSchema,
} from '../../common/field-schemas.js';
import { ITEM_PRESETS } from '../../database/schema/parcel-items.js';
import { doorHoursSchema } from './rules/door-hours.js';
import { MAX_WEIGHT_KG } from './rules/item-size.js';
import { COVER_LEVELS_CENTS, MAX_PRICE_CENTS, MIN_PRICE_CENTS } from './rules/pricing.js';
import { MAX_PIN_DISTANCE_KM } from './rules/stops.js';
import { MAX_URGENT_WINDOW_DAYS } from './rules/window.js';

export const MAX_ITEM_LINE_COUNT = 10;

/** Drafts have the same limits. */
export const MAX_TEXT_LENGTHS = {
  title: 80,
  description: 1000,
  addressLine: 120,
  contactName: 60,
  instructions: 300,
};

export const priceCentsSchema = z.int().min(MIN_PRICE_CENTS).max(MAX_PRICE_CENTS);
export const dimensionCmSchema = z.int().min(1).max(300);
export const weightKgSchema = z.number().min(0.1).max(MAX_WEIGHT_KG);
export const placeIdSchema = textSchema.min(1).max(200);
export const photoIdsSchema = z.array(idSchema).max(5);

export const itemPresetSchema = z.enum(ITEM_PRESETS).meta({ id: 'ItemPreset' });
export const quantitySchema = z.int().min(1).max(20);

export const itemFormSchema = z
  .object({
    name: lineSchema.min(1).max(MAX_TEXT_LENGTHS.title),
    preset: itemPresetSchema.nullable().default(null),
    lengthCm: dimensionCmSchema,
    widthCm: dimensionCmSchema,
    heightCm: dimensionCmSchema,
    weightKg: weightKgSchema,
    quantity: quantitySchema.default(1),
  })
  .meta({ id: 'ItemForm', description: 'The dimensions and the weight are those of one unit.' });

export const pinSchema = z
  .object({ latitude: z.number().min(-85).max(85), longitude: z.number().min(-180).max(180) })
  .meta({
    id: 'Pin',
    description: "The door's position, set by the sender near that of its place.",
    'x-max-distance-km': MAX_PIN_DISTANCE_KM,
  });

export const stopFormSchema = z
  .object({
    placeId: placeIdSchema,
    addressLine: lineSchema.min(2).max(MAX_TEXT_LENGTHS.addressLine),
    pin: pinSchema.nullable().default(null),
    floor: z.int().min(0).max(50).default(0),
    hasLift: z.boolean().default(false),
    hasCarryingHelp: z.boolean().default(false),
    contactName: lineSchema.max(MAX_TEXT_LENGTHS.contactName).nullable().default(null),
    contactPhone: phoneSchema.nullable().default(null),
    instructions: textSchema.max(MAX_TEXT_LENGTHS.instructions).nullable().default(null),
    hours: doorHoursSchema.default([]),
  })
  .meta({ id: 'StopForm' });
export type StopForm = z.output<typeof stopFormSchema>;

export const parcelFormSchema = z.object({
  title: lineSchema.min(3).max(MAX_TEXT_LENGTHS.title),
  description: textSchema.max(MAX_TEXT_LENGTHS.description).nullable().default(null),
  photoIds: photoIdsSchema.default([]),
  items: z
    .array(itemFormSchema)
    .min(1)
    .max(MAX_ITEM_LINE_COUNT)
    .optional()
    .describe('When absent, the dimensions and the weight describe a single item.'),
  lengthCm: dimensionCmSchema.optional(),
  widthCm: dimensionCmSchema.optional(),
  heightCm: dimensionCmSchema.optional(),
  weightKg: weightKgSchema.optional(),
  fragile: z.boolean().default(false),
  pickup: stopFormSchema,
  drop: stopFormSchema,
  windowStart: calendarDateSchema,
  windowEnd: calendarDateSchema,
  urgent: z.boolean().default(false).meta({ 'x-max-window-days': MAX_URGENT_WINDOW_DAYS }),
  suggestedPriceCents: priceCentsSchema,
  coverLevelCents: z.literal(COVER_LEVELS_CENTS),
});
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

const stopEditSchema = stopFormSchema
  .extend({ pin: pinSchema.nullable().optional(), hours: doorHoursSchema.optional() })
  .meta({
    id: 'StopEdit',
    description: 'An omitted `pin` or `hours` keeps its value, unless `placeId` changes.',
  });

export const parcelEditSchema = parcelFormSchema
  .extend({
    items: parcelFormSchema.shape.items.describe(
      'When absent, several items stay as long as the dimensions and the weight are unchanged.',
    ),
    pickup: stopEditSchema,
    drop: stopEditSchema,
    expectedFormVersion: z.int().optional(),
  })
  .meta({ id: 'ParcelForm' });
export type ParcelEdit = z.output<typeof parcelEditSchema>;

export const stopsFormSchema = parcelFormSchema
  .pick({ pickup: true, drop: true })
  .meta({ id: 'StopsForm' });
export type StopsForm = z.output<typeof stopsFormSchema>;
