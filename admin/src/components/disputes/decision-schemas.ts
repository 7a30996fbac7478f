import { z } from 'zod';

import { SettlementOutcomeSchema } from '@api/schemas.gen';
import { amountSchema, reasonFormSchema } from '@/lib/field-schemas';

export const termsSchema = z
  .object({
    outcome: z.enum(SettlementOutcomeSchema.enum, 'Choose an outcome.'),
    refundCents: amountSchema,
    coverClaimCents: amountSchema,
  })
  .refine(({ outcome, refundCents }) => outcome !== 'split' || refundCents > 0, {
    path: ['refundCents'],
    error: 'Enter the refund.',
  });

export const decisionSchema = termsSchema.and(reasonFormSchema);
