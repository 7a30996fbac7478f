import { z } from 'zod';

import { calendarDateSchema, textSchema } from '../../common/field-schemas.js';
import { createPageSchema } from '../../common/pagination.js';
import { coordinatesSchema, MAX_ROUTE_STOP_COUNT } from '../routing/routing.schemas.js';
import { corridorKmSchema, weekdaySchema } from '../search/search.schemas.js';

const routeEndSchema = coordinatesSchema
  .extend({ label: textSchema.min(1).max(200) })
  .meta({ id: 'RouteEnd' });

const weekdaysSchema = z
  .array(weekdaySchema)
  .max(7)
  .overwrite((weekdays) => [...new Set(weekdays)].sort())
  .describe('The driving days. Empty means every day.');

const alertSettingsSchema = z.object({
  origin: routeEndSchema,
  stops: z.array(routeEndSchema).max(MAX_ROUTE_STOP_COUNT),
  destination: routeEndSchema,
  corridorKm: corridorKmSchema,
  weekdays: weekdaysSchema,
  date: calendarDateSchema
    .nullable()
    .describe('The only driving day, in place of weekdays. The alert ends after it.'),
  fitsVehicle: z.boolean().describe("Matches only the parcels that fit the user's vehicle."),
  isVisibleToSenders: z
    .boolean()
    .describe('Senders can see the public profile, the vehicle type, the end towns and the days.'),
  active: z.boolean(),
});
export type AlertSettings = z.output<typeof alertSettingsSchema>;

export const alertFormSchema = alertSettingsSchema
  .partial({ stops: true, date: true, fitsVehicle: true, isVisibleToSenders: true })
  .meta({ id: 'AlertForm', description: 'An omitted field keeps its value, and is off at first.' });
export type AlertForm = z.output<typeof alertFormSchema>;

export const alertSchema = alertSettingsSchema
  .extend({
    id: z.string(),
    effectiveCorridorKm: z.number().describe('Equals corridorKm.'),
    matchCount: z.int().describe('The open parcels available on a driving day, counted up to 200.'),
  })
  .meta({ id: 'Alert' });
export type Alert = z.input<typeof alertSchema>;

export const alertPageSchema = createPageSchema(alertSchema).meta({ id: 'AlertPage' });
