import { z } from 'zod';

import { textSchema } from '../../common/field-schemas.js';
import { createPageSchema } from '../../common/pagination.js';
import { coordinatesSchema } from '../routing/routing.schemas.js';
import { corridorKmSchema, weekdaySchema } from '../search/search.schemas.js';

const routeEndSchema = coordinatesSchema
  .extend({ label: textSchema.min(1).max(200) })
  .meta({ id: 'RouteEnd' });

const weekdaysSchema = z
  .array(weekdaySchema)
  .max(7)
  .overwrite((weekdays) => [...new Set(weekdays)].sort())
  .describe("The days on which a parcel's window may start. Empty means every day.");

export const alertFormSchema = z
  .object({
    origin: routeEndSchema,
    destination: routeEndSchema,
    corridorKm: corridorKmSchema,
    weekdays: weekdaysSchema,
    active: z.boolean(),
  })
  .meta({ id: 'AlertForm' });
export type AlertForm = z.output<typeof alertFormSchema>;

export const alertSchema = alertFormSchema
  .extend({
    id: z.string(),
    effectiveCorridorKm: z.number(),
    matchCount: z.int().describe('The open parcels that match now, counted up to 200.'),
  })
  .meta({ id: 'Alert' });
export type Alert = z.input<typeof alertSchema>;

export const alertPageSchema = createPageSchema(alertSchema).meta({ id: 'AlertPage' });
