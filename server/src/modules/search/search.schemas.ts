import { z } from 'zod';

import { calendarDateSchema } from '../../common/field-schemas.js';
import { createPageSchema } from '../../common/pagination.js';
import { parcelSummarySchema, sizeClassSchema } from '../parcels/parcels.schemas.js';
import {
  coordinatesSchema,
  latitudeSchema,
  longitudeSchema,
  toArray,
  toNumber,
} from '../routing/routing.schemas.js';

export const MAX_CORRIDOR_KM = 50;
export const corridorKmSchema = z.int().min(1).max(MAX_CORRIDOR_KM);
export const weekdaySchema = z.int().min(1).max(7).describe('ISO weekday: 1 is Monday.');

const searchSortSchema = z.enum(['detour', 'price']).meta({
  id: 'SearchSort',
  description: 'Shortest detour (nearest pickup in a radius search) or highest price first.',
});
export type SearchSort = z.output<typeof searchSortSchema>;

const filtersSchema = z.object({
  sizeClasses: z.preprocess(toArray, z.array(sizeClassSchema).max(4)).optional(),
  date: calendarDateSchema.optional(),
  sort: searchSortSchema.default('detour'),
});

export const routeQuerySchema = filtersSchema.extend({
  originLatitude: z.preprocess(toNumber, latitudeSchema),
  originLongitude: z.preprocess(toNumber, longitudeSchema),
  destinationLatitude: z.preprocess(toNumber, latitudeSchema),
  destinationLongitude: z.preprocess(toNumber, longitudeSchema),
  corridorKm: z.preprocess(toNumber, corridorKmSchema),
  weekdays: z
    .preprocess((value) => toArray(value).map(toNumber), z.array(weekdaySchema).max(7))
    .optional(),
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
    detourKm: z.number().nullable().describe('Null in a radius search.'),
    pickupDistanceKm: z.number().nullable().describe('Null in a route search.'),
  })
  .meta({ id: 'SearchResult' });

export const searchResultsSchema = createPageSchema(searchResultSchema)
  .extend({
    isTruncated: z.boolean().describe('More parcels match than the 200 returned.'),
    effectiveCorridorKm: z.number().nullable().describe('corridorKm plus the allowance for bends.'),
  })
  .meta({ id: 'SearchResults' });
export type SearchResults = z.input<typeof searchResultsSchema>;
