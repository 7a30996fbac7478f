import { z } from 'zod';

import { calendarDateSchema, textSchema, timestampSchema } from '../../common/field-schemas.js';
import { createPageSchema } from '../../common/pagination.js';
import {
  itemPresetSchema,
  MAX_ITEM_LINE_COUNT,
  MAX_TEXT_LENGTHS,
  parcelFormSchema,
  photoIdsSchema,
  pinSchema,
  quantitySchema,
} from '../parcels/parcel-form.schemas.js';
import { doorHoursSchema } from '../parcels/rules/door-hours.js';

/** A field as typed: it may be empty or invalid, since only publishing validates it. */
const typedTextSchema = textSchema.max(2000);

const typedMeasurementsSchema = z.object({
  lengthCm: typedTextSchema,
  widthCm: typedTextSchema,
  heightCm: typedTextSchema,
  weightKg: typedTextSchema,
});

const draftItemSchema = typedMeasurementsSchema
  .extend({
    name: textSchema.max(MAX_TEXT_LENGTHS.title),
    preset: itemPresetSchema.nullable(),
    quantity: quantitySchema,
  })
  .meta({ id: 'DraftItem' });

const draftStopSchema = z
  .object({
    placeId: typedTextSchema,
    placeLabel: typedTextSchema,
    townName: typedTextSchema,
    addressLine: typedTextSchema,
    approximatePosition: z
      .object(pinSchema.shape)
      .nullable()
      .optional()
      .describe("The place's position, when the sender can refine it with a pin."),
    pin: pinSchema.nullable().optional(),
    floor: typedTextSchema,
    hasLift: z.boolean(),
    hasCarryingHelp: z.boolean(),
    contactName: typedTextSchema,
    contactPhone: typedTextSchema,
    instructions: typedTextSchema,
    hours: doorHoursSchema.optional(),
    shouldSaveAddress: z.boolean().optional(),
  })
  .meta({ id: 'DraftStop' });
export type DraftStop = z.output<typeof draftStopSchema>;

export const draftContentSchema = typedMeasurementsSchema
  .extend({
    step: z.enum(['item', 'addresses', 'dates', 'price']).meta({ id: 'PostingStep' }),
    title: typedTextSchema,
    description: typedTextSchema,
    photoIds: photoIdsSchema,
    items: z
      .array(draftItemSchema)
      .min(1)
      .max(MAX_ITEM_LINE_COUNT)
      .optional()
      .describe('When absent, the dimensions and the weight describe a single item.'),
    fragile: z.boolean(),
    pickup: draftStopSchema,
    drop: draftStopSchema,
    windowStart: calendarDateSchema.nullable(),
    windowEnd: calendarDateSchema.nullable(),
    urgent: z.boolean(),
    suggestedPrice: typedTextSchema.describe('In euros.'),
    isPriceEstimated: z.boolean().optional().describe('The sender has not changed the estimate.'),
    coverLevelCents: parcelFormSchema.shape.coverLevelCents,
  })
  .meta({ id: 'DraftContent', description: 'The parcel form as typed, and its current step.' });
export type DraftContent = z.output<typeof draftContentSchema>;

const draftStopFormSchema = draftStopSchema
  .extend({
    addressLine: textSchema.max(MAX_TEXT_LENGTHS.addressLine),
    contactName: textSchema.max(MAX_TEXT_LENGTHS.contactName),
    instructions: textSchema.max(MAX_TEXT_LENGTHS.instructions),
  })
  .meta({ id: 'DraftStopForm' });

/** Has the maximum lengths of publishing. Drafts stored by release 1.0 can hold longer texts. */
export const draftFormSchema = draftContentSchema
  .extend({
    title: textSchema.max(MAX_TEXT_LENGTHS.title),
    description: textSchema.max(MAX_TEXT_LENGTHS.description),
    pickup: draftStopFormSchema,
    drop: draftStopFormSchema,
    expectedVersion: z.int().optional(),
  })
  .meta({ id: 'DraftForm' });
export type DraftForm = z.output<typeof draftFormSchema>;

export const parcelContentSchema = draftContentSchema
  .extend({ formVersion: z.int().describe('Incremented by every edit of the parcel.') })
  .meta({ id: 'ParcelContent' });
export type ParcelContent = z.input<typeof parcelContentSchema>;

export const draftSchema = z
  .object({
    id: z.string(),
    version: z.int(),
    content: draftContentSchema,
    updatedAt: timestampSchema,
  })
  .meta({ id: 'Draft' });
export type Draft = z.input<typeof draftSchema>;

export const draftPageSchema = createPageSchema(draftSchema).meta({ id: 'DraftPage' });
