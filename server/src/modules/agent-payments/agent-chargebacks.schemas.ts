import { z } from 'zod';

import { centsSchema, timestampSchema } from '../../common/field-schemas.js';
import { createPageSchema, pageQuerySchema } from '../../common/pagination.js';
import { chargebackDecisionEnum } from '../../database/schema/chargebacks.js';
import { reasonFormSchema, userReferenceSchema } from '../audit/audit.schemas.js';

const decisionSchema = z.enum(chargebackDecisionEnum.enumValues).meta({ id: 'ChargebackDecision' });

export const chargebackQuerySchema = pageQuerySchema.extend({
  status: z.enum(['open', 'resolved']).default('open'),
});
export type ChargebackQuery = z.output<typeof chargebackQuerySchema>;

const chargebackSchema = z
  .object({
    id: z.string(),
    amountCents: z.int(),
    reason: z.string().describe("In the payment gateway's words."),
    providerRef: z.string().nullable().describe("The payment's reference at the provider."),
    parcel: z.object({ id: z.string(), title: z.string() }),
    sender: userReferenceSchema,
    driver: userReferenceSchema,
    unpaidCents: z.int().describe("The parcel's earning, while it is in the driver's wallet."),
    lossCents: z.int().describe("What the payment's chargebacks cost the platform now."),
    isParcelInProgress: z.boolean().describe('The earning is still to come.'),
    decision: decisionSchema.nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Chargeback' });
export type Chargeback = z.input<typeof chargebackSchema>;

export const chargebackPageSchema = createPageSchema(chargebackSchema).meta({
  id: 'ChargebackPage',
});

export const chargebackFormSchema = reasonFormSchema
  .extend({
    decision: z.enum(chargebackDecisionEnum.enumValues).exclude(['won']),
    expectedUnpaidCents: centsSchema.optional(),
  })
  .meta({ id: 'ChargebackForm' });
export type ChargebackForm = z.output<typeof chargebackFormSchema>;
