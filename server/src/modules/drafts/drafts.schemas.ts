import { z } from 'zod';

import { calendarDateSchema, textSchema, timestampSchema } from '../../common/field-schemas.js';
import { createPageSchema } from '../../common/pagination.js';
import { parcelFormSchema, photoIdsSchema } from '../parcels/parcel-form.schemas.js';

/** A field as typed: it may be empty or invalid, since only publishing validates it. */
const typedTextSchema = textSchema.max(2000);

const draftStopSchema = z
  .object({
    placeId: typedTextSchema,
    placeLabel: typedTextSchema,
    townName: typedTextSchema,
    addressLine: typedTextSchema,
    floor: typedTextSchema,
    hasLift: z.boolean(),
    hasCarryingHelp: z.boolean(),
    contactName: typedTextSchema,
    contactPhone: typedTextSchema,
    instructions: typedTextSchema,
  })
  .meta({ id: 'DraftStop' });
export type DraftStop = z.output<typeof draftStopSchema>;

export const draftContentSchema = z
  .object({
    step: z.enum(['item', 'addresses', 'dates', 'price']).meta({ id: 'PostingStep' }),
    title: typedTextSchema,
    description: typedTextSchema,
    photoIds: photoIdsSchema,
    lengthCm: typedTextSchema,
    widthCm: typedTextSchema,
    heightCm: typedTextSchema,
    weightKg: typedTextSchema,
    fragile: z.boolean(),
    pickup: draftStopSchema,
    drop: draftStopSchema,
    windowStart: calendarDateSchema.nullable(),
    windowEnd: calendarDateSchema.nullable(),
    urgent: z.boolean(),
    suggestedPrice: typedTextSchema.describe('In euros.'),
    coverLevelCents: parcelFormSchema.shape.coverLevelCents,
  })
  .meta({ id: 'DraftContent', description: 'The parcel form as typed, and its current step.' });
export type DraftContent = z.output<typeof draftContentSchema>;

export const draftSchema = z
  .object({ id: z.string(), content: draftContentSchema, updatedAt: timestampSchema })
  .meta({ id: 'Draft' });
export type Draft = z.input<typeof draftSchema>;

export const draftPageSchema = createPageSchema(draftSchema).meta({ id: 'DraftPage' });
