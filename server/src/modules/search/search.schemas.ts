import { z } from 'zod';

import { calendarDateSchema } from '../../common/field-schemas.js';
import { createPageSchema } from '../../common/pagination.js';
import { toArray, toBoolean, toNumber } from '../../common/query-values.js';
import { parcelSummarySchema, sizeClassSchema } from '../parcels/parcels.schemas.js';
import {
  coordinatesSchema,
  latitudeSchema,
  longitudeSchema,
  routeSchema,
  waypointsQuerySchema,
} from '../routing/routing.schemas.js';

export const MAX_CORRIDOR_KM = 50;
export const corridorKmSchema = z.int().min(1).max(MAX_CORRIDOR_KM);
export const weekdaySchema = z.int().min(1).max(7).describe('ISO weekday: 1 is Monday.');

const searchSortSchema = z.enum(['detour', 'price']).meta({
  id: 'SearchSort',
  description:
    'Shortest detour in minutes (nearest pickup in a radius search) or highest price first.',
});
export type SearchSort = z.output<typeof searchSortSchema>;

const filtersSchema = z.object({
  sizeClasses: z.preprocess(toArray, z.array(sizeClassSchema).max(4)).optional(),
  date: calendarDateSchema.optional(),
  fitsVehicle: z
    .preprocess(toBoolean, z.boolean())
    .optional()
    .describe("Keeps the parcels that fit the user's vehicle, if they have one."),
  sort: searchSortSchema.default('detour'),
});

export const corridorQuerySchema = waypointsQuerySchema.extend({
  corridorKm: z.preprocess(toNumber, corridorKmSchema),
});
export type CorridorQuery = z.output<typeof corridorQuerySchema>;

export const corridorSchema = z
  .object({
    outline: z
      .array(coordinatesSchema)
      .describe('Encloses the positions within corridorKm of the road.'),
  })
  .meta({ id: 'Corridor' });
export type CorridorOutline = z.input<typeof corridorSchema>;

export const routeQuerySchema = filtersSchema.extend({
  ...corridorQuerySchema.shape,
  weekdays: z
    .preprocess((value) => toArray(value).map(toNumber), z.array(weekdaySchema).max(7))
    .optional()
    .describe('Keeps the parcels that can be picked up on one of these days.'),
});
export type RouteQuery = z.output<typeof routeQuerySchema>;

export const nearbyQuerySchema = filtersSchema.extend({
  latitude: z.preprocess(toNumber, latitudeSchema),
  longitude: z.preprocess(toNumber, longitudeSchema),
  radiusKm: z.preprocess(toNumber, z.number().min(1).max(1000)),
});
export type NearbyQuery = z.output<typeof nearbyQuerySchema>;

const searchResultSchema = parcelSummarySchema
  .extend({
    pickupPosition: coordinatesSchema,
    dropPosition: coordinatesSchema,
    isReserved: z.boolean().describe('Held for a driver whose offer the sender is paying for.'),
    detourMinutes: z.int().nullable().describe('Null in a radius search.'),
    detourKm: z.number().nullable().describe('Null in a radius search.'),
    pickupDistanceKm: z.number().nullable().describe('Null in a route search.'),
  })
  .meta({ id: 'SearchResult' });
export type SearchResult = z.input<typeof searchResultSchema>;

export const searchResultsSchema = createPageSchema(searchResultSchema)
  .extend({
    isTruncated: z.boolean().describe('More parcels match than the 200 returned.'),
    effectiveCorridorKm: z.number().nullable().describe('Equals corridorKm.'),
    route: routeSchema.nullable().describe('Null in a radius search.'),
  })
  .meta({ id: 'SearchResults' });
export type SearchResults = z.input<typeof searchResultsSchema>;
