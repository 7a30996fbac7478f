import { z } from 'zod';

import { textSchema } from '../../common/field-schemas.js';
import { createPageSchema } from '../../common/pagination.js';
import { toBoolean } from '../../common/query-values.js';

export const placeQuerySchema = z.object({
  q: textSchema.max(200).describe('A town, a postcode, a street or a whole address.'),
  townsOnly: z.preprocess(toBoolean, z.boolean()).optional(),
});
export type PlaceQuery = z.output<typeof placeQuerySchema>;

const placeSchema = z
  .object({
    id: z.string().describe('Stable across imports. For a town, its INSEE code.'),
    label: z.string(),
    houseNumber: z
      .string()
      .nullable()
      .describe('The number typed in the query, kept for a town too.'),
    streetName: z.string().nullable().describe('Null for a town.'),
    localityName: z.string().nullable().describe('A part of the town, such as La Défense.'),
    townName: z.string(),
    townLabel: z.string().describe('With the department if the name is shared: `Valence (82)`.'),
    areaCode: z.string().describe('The typed postcode, else the main one, else the department.'),
    postcodes: z.array(z.string()).describe("A town's main postcode comes first."),
    latitude: z.number(),
    longitude: z.number(),
    isApproximate: z.boolean(),
  })
  .meta({ id: 'Place' });
export type Place = z.input<typeof placeSchema>;

export const placePageSchema = createPageSchema(placeSchema)
  .extend({
    hasMoreMatches: z.boolean().describe('Whether places that match as well were left out.'),
  })
  .meta({ id: 'PlacePage' });
export type PlacePage = z.input<typeof placePageSchema>;
