import { z } from 'zod';

import type { Coordinates } from '../../common/coordinates.js';
import { toArray, toNumber } from '../../common/query-values.js';

export const MAX_ROUTE_STOP_COUNT = 3;

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

export const coordinatesSchema = z
  .object({ latitude: latitudeSchema, longitude: longitudeSchema })
  .meta({ id: 'Coordinates' });

const stopParameterSchema = z
  .string()
  .regex(/^[^,]+,[^,]+$/)
  .transform((text): unknown => {
    const [latitude, longitude] = text.split(',').map(toNumber);
    return { latitude, longitude };
  })
  .pipe(coordinatesSchema);

export const waypointsQuerySchema = z.object({
  originLatitude: z.preprocess(toNumber, latitudeSchema),
  originLongitude: z.preprocess(toNumber, longitudeSchema),
  destinationLatitude: z.preprocess(toNumber, latitudeSchema),
  destinationLongitude: z.preprocess(toNumber, longitudeSchema),
  stops: z
    .preprocess(toArray, z.array(stopParameterSchema).max(MAX_ROUTE_STOP_COUNT))
    .optional()
    .describe('In driving order, each as `latitude,longitude`.'),
});
export type WaypointsQuery = z.output<typeof waypointsQuerySchema>;

export const routeSchema = z
  .object({
    path: z.array(coordinatesSchema),
    roadNames: z.array(z.string()).describe('The main roads, in driving order.'),
    ferryNames: z.array(z.string()).describe('The crossings taken, such as `Nice – Bastia`.'),
    distanceKm: z.number(),
    durationMinutes: z.number(),
  })
  .meta({ id: 'Route' });
export type Route = z.input<typeof routeSchema>;

export function toWaypoints(query: WaypointsQuery): Coordinates[] {
  return [
    { latitude: query.originLatitude, longitude: query.originLongitude },
    ...(query.stops ?? []),
    { latitude: query.destinationLatitude, longitude: query.destinationLongitude },
  ];
}
