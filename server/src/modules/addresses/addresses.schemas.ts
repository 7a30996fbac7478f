import { z } from 'zod';

import { lineSchema } from '../../common/field-schemas.js';
import { createPageSchema } from '../../common/pagination.js';
import { pinSchema, stopFormSchema } from '../parcels/parcel-form.schemas.js';
import { privateStopSchema } from '../parcels/parcels.schemas.js';

export const savedAddressFormSchema = z
  .object({
    name: lineSchema.max(40).nullable().default(null),
    stop: stopFormSchema,
    expectedVersion: z.int().optional(),
  })
  .meta({ id: 'SavedAddressForm' });
export type SavedAddressForm = z.output<typeof savedAddressFormSchema>;

export const savedAddressSchema = z
  .object({
    id: z.string(),
    version: z.int(),
    name: z.string().nullable(),
    stop: privateStopSchema.extend({
      pin: pinSchema.nullable(),
      approximatePosition: z.object(pinSchema.shape).nullable(),
    }),
  })
  .meta({ id: 'SavedAddress' });
export type SavedAddress = z.input<typeof savedAddressSchema>;

export const savedAddressPageSchema = createPageSchema(savedAddressSchema).meta({
  id: 'SavedAddressPage',
});
