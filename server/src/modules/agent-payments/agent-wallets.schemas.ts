import type { z } from 'zod';

import { textSchema } from '../../common/field-schemas.js';
import { reasonFormSchema } from '../audit/audit.schemas.js';

export const accountRemovalFormSchema = reasonFormSchema
  .extend({ expectedLast4: textSchema.length(4).optional() })
  .meta({ id: 'AccountRemovalForm' });
export type AccountRemovalForm = z.output<typeof accountRemovalFormSchema>;
