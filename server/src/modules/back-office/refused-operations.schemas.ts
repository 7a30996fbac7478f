import { z } from 'zod';

import { idSchema, timestampSchema } from '../../common/field-schemas.js';
import { createPageSchema, pageQuerySchema } from '../../common/pagination.js';
import { userReferenceSchema } from '../audit/audit.schemas.js';
import { PAYOUT_HOLDS } from '../wallet/payout-hold.js';

/** A refused authorization needs no agent: the sender pays again. */
export const refusedOperationKindSchema = z
  .enum(['capture', 'refund', 'payout'])
  .meta({ id: 'RefusedOperationKind' });

export type RefusedOperationKind = z.output<typeof refusedOperationKindSchema>;

export const refusedOperationQuerySchema = pageQuerySchema.extend({
  kind: refusedOperationKindSchema.optional(),
  parcelId: idSchema.optional(),
  userId: idSchema.optional(),
});

export type RefusedOperationQuery = z.output<typeof refusedOperationQuerySchema>;

const refusedOperationSchema = z
  .object({
    id: z.string(),
    kind: refusedOperationKindSchema,
    amountCents: z.int(),
    failureReason: z.string().nullable().describe("In the payment gateway's words."),
    user: userReferenceSchema.describe('The cardholder, or the recipient of the payout.'),
    parcel: z.object({ id: z.string(), title: z.string() }).nullable(),
    createdAt: timestampSchema,
    payoutHold: z
      .enum(PAYOUT_HOLDS)
      .meta({ id: 'PayoutHold' })
      .nullable()
      .describe('What stops a payout from being retried now.'),
    accountUsableFrom: timestampSchema.nullable(),
    canWriteOff: z.boolean().describe('True for a payout to a deleted user.'),
  })
  .meta({ id: 'RefusedOperation' });

export type RefusedOperation = z.input<typeof refusedOperationSchema>;

export const refusedOperationPageSchema = createPageSchema(refusedOperationSchema).meta({
  id: 'RefusedOperationPage',
});
