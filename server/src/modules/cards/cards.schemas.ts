import { z } from 'zod';

import { createPageSchema } from '../../common/pagination.js';

const savedCardSchema = z
  .object({
    id: z.string(),
    brand: z.string().describe('As the gateway names it for people, such as "Visa".'),
    last4: z.string(),
    expiryMonth: z.int(),
    expiryYear: z.int(),
    isExpired: z.boolean(),
  })
  .meta({ id: 'SavedCard' });
export type SavedCard = z.input<typeof savedCardSchema>;

export const savedCardPageSchema = createPageSchema(savedCardSchema).meta({ id: 'SavedCardPage' });
