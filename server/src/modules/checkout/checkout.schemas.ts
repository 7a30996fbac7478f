import { z } from 'zod';

import { centsSchema, idSchema, textSchema, timestampSchema } from '../../common/field-schemas.js';
import { parcelSummarySchema, quoteSchema } from '../parcels/parcels.schemas.js';
import { scheduleSchema } from '../parcels/schedule.schemas.js';
import { publicUserSchema } from '../users/users.schemas.js';

export const checkoutSchema = z
  .object({
    parcel: parcelSummarySchema,
    driver: publicUserSchema,
    ...scheduleSchema.shape,
    quote: quoteSchema,
    paymentDeadlineAt: timestampSchema,
    freeCancellationEndsAt: timestampSchema,
    paymentTokenUrl: z.string(),
    isPaymentPending: z.boolean().describe('An earlier attempt has no outcome yet.'),
  })
  .meta({ id: 'Checkout' });
export type Checkout = z.input<typeof checkoutSchema>;

export const paymentFormSchema = z
  .object({
    cardToken: textSchema.min(1).max(200).optional().describe("From the gateway's token endpoint."),
    saveCard: z.boolean().optional().describe('Saves the card of cardToken if it is approved.'),
    savedCardId: idSchema.optional().describe('In place of cardToken. Needs clientId.'),
    clientId: idSchema.optional().describe('Identifies the attempt: a repeat gets its outcome.'),
    expectedTotalCents: centsSchema.optional(),
  })
  .meta({
    id: 'PaymentForm',
    description: 'Without a card, asks for the outcome of the latest attempt.',
  });
export type PaymentForm = z.output<typeof paymentFormSchema>;

export const paymentResultSchema = z
  .object({
    status: z.enum(['authorized', 'declined', 'failed']),
    reason: z.enum(['action_required', 'outcome_unknown', 'refused', 'voided']).optional(),
    actionUrl: z.string().optional(),
  })
  .meta({ id: 'PaymentResult' });
export type PaymentResult = z.input<typeof paymentResultSchema>;

const receiptEntrySchema = z
  .object({
    id: z.string(),
    kind: z.enum(['charge', 'refund', 'chargeback']),
    amountCents: z.int(),
    isSettled: z.boolean().describe('False until the gateway has approved the operation.'),
    isVoid: z.boolean().describe('The amount was only reserved on the card, then released.'),
    createdAt: timestampSchema,
  })
  .meta({ id: 'ReceiptEntry' });
export type ReceiptEntry = z.input<typeof receiptEntrySchema>;

export const receiptSchema = z
  .object({
    parcel: parcelSummarySchema,
    driver: publicUserSchema,
    quote: quoteSchema,
    entries: z.array(receiptEntrySchema),
    netPaidCents: z.int().describe('The charges less the other entries, approved or not.'),
  })
  .meta({ id: 'Receipt' });
export type Receipt = z.input<typeof receiptSchema>;
