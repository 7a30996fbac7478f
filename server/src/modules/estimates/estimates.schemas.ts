import { z } from 'zod';

import { calendarDateSchema } from '../../common/field-schemas.js';
import { createPageSchema } from '../../common/pagination.js';
import {
  dimensionCmSchema,
  placeIdSchema,
  priceCentsSchema,
  weightKgSchema,
} from '../parcels/parcel-form.schemas.js';
import { quoteSchema, sizeClassSchema } from '../parcels/parcels.schemas.js';
import { publicUserSchema } from '../users/users.schemas.js';

const dimensionsQuerySchema = z.object({
  lengthCm: z.coerce.number().pipe(dimensionCmSchema),
  widthCm: z.coerce.number().pipe(dimensionCmSchema),
  heightCm: z.coerce.number().pipe(dimensionCmSchema),
  volumeM3: z.coerce
    .number()
    .pipe(z.number().positive().max(10_000))
    .optional()
    .describe('The total of several items. The dimensions are then those of the longest.'),
});

export const sizeQuerySchema = dimensionsQuerySchema.extend({
  weightKg: z.coerce.number().pipe(weightKgSchema).optional(),
});
export type SizeQuery = z.output<typeof sizeQuerySchema>;

export const sizeEstimateSchema = z
  .object({ sizeClass: sizeClassSchema, smallestVehicleType: publicUserSchema.shape.vehicleType })
  .meta({ id: 'SizeEstimate' });
export type SizeEstimate = z.input<typeof sizeEstimateSchema>;

export const priceQuerySchema = dimensionsQuerySchema.extend({
  pickupPlaceId: placeIdSchema,
  dropPlaceId: placeIdSchema,
  windowStart: calendarDateSchema,
  urgency: z.enum(['standard', 'urgent']),
});
export type PriceQuery = z.output<typeof priceQuerySchema>;

export const priceEstimateSchema = z
  .object({
    distanceKm: z.int(),
    lowPriceCents: z.int(),
    typicalPriceCents: z.int(),
    highPriceCents: z.int(),
    alertedDriverCount: z.int().describe('Counted up to 200.'),
  })
  .meta({ id: 'PriceEstimate' });
export type PriceEstimate = z.input<typeof priceEstimateSchema>;

export const quoteQuerySchema = z.object({ priceCents: z.coerce.number().pipe(priceCentsSchema) });
export type QuoteQuery = z.output<typeof quoteQuerySchema>;

export const quotePageSchema = createPageSchema(quoteSchema).meta({ id: 'QuotePage' });
