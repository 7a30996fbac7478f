import { z } from 'zod';

import { idSchema, textSchema, timestampSchema } from '../../common/field-schemas.js';
import { createPageSchema } from '../../common/pagination.js';
import { CREDIT_KINDS } from '../../database/schema/ledger.js';
import { payoutStatusEnum } from '../../database/schema/payouts.js';
import { VERIFICATION_STATUSES } from '../../integrations/payment/payment-gateway.js';
import { parcelSummarySchema } from '../parcels/parcels.schemas.js';
import { WITHHOLDING_REASONS } from './payout-plan.js';

export const WALLET_ENTRY_KINDS = [...CREDIT_KINDS, 'payout_requested', 'credit_reversed'] as const;

const payoutStatusSchema = z.enum(payoutStatusEnum.enumValues).meta({ id: 'PayoutStatus' });

export const payoutSchema = z
  .object({ id: z.string(), amountCents: z.int(), status: payoutStatusSchema })
  .meta({ id: 'Payout' });
export type Payout = z.input<typeof payoutSchema>;

export const payoutFormSchema = z
  .object({ clientId: idSchema.optional().describe('A repeat returns the payout that it made.') })
  .meta({ id: 'PayoutForm' })
  .optional();
export type PayoutForm = z.output<typeof payoutFormSchema>;

const verificationStatusSchema = z.enum(VERIFICATION_STATUSES).meta({ id: 'VerificationStatus' });

export const verificationStateSchema = z
  .object({
    status: verificationStatusSchema,
    actionUrl: z.string().nullable().describe("The provider's page, if the user must visit it."),
  })
  .meta({ id: 'VerificationState' });
export type VerificationState = z.input<typeof verificationStateSchema>;

export const payoutAccountFormSchema = z
  .object({
    accountToken: textSchema.min(1).max(200).describe("From the gateway's token endpoint."),
    last4: z.string().regex(/^[A-Z\d]{4}$/),
  })
  .meta({ id: 'PayoutAccountForm' });
export type PayoutAccountForm = z.output<typeof payoutAccountFormSchema>;

export const walletSchema = z
  .object({
    balanceCents: z.int(),
    transferableCents: z.int().describe('The part of the balance that createPayout would pay.'),
    withholdingReason: z.enum(WITHHOLDING_REASONS).meta({ id: 'WithholdingReason' }).nullable(),
    nextPayoutAt: timestampSchema.nullable(),
    pendingPayoutCents: z.int().describe('Sent to the gateway and not yet confirmed.'),
    upcomingCents: z.int().describe('The agreed prices of the deliveries in progress.'),
    upcomingDeliveryCount: z.int(),
    totalEarnedCents: z.int(),
    deliveryCount: z.int(),
    co2SavedKg: z.int(),
    payoutAccount: z
      .object({
        last4: z.string(),
        usableFrom: timestampSchema,
        isWorking: z
          .boolean()
          .describe('False after a failed payout, and until a required identity check is passed.'),
      })
      .nullable(),
    verificationStatus: verificationStatusSchema.nullable(),
    isPayoutReturned: z.boolean().describe('With payout_refused: the bank returned a paid payout.'),
    paymentTokenUrl: z.string(),
  })
  .meta({ id: 'Wallet' });
export type Wallet = z.input<typeof walletSchema>;

const walletEntrySchema = z
  .object({
    id: z.string(),
    kind: z.enum(WALLET_ENTRY_KINDS).meta({ id: 'WalletEntryKind' }),
    amountCents: z.int(),
    parcel: parcelSummarySchema.nullable().describe('Null for a payout.'),
    payoutStatus: payoutStatusSchema.nullable().describe('Null for a credit.'),
    isReturned: z.boolean().describe('The bank returned this payout after it was paid.'),
    createdAt: timestampSchema,
  })
  .meta({ id: 'WalletEntry' });
export type WalletEntry = z.input<typeof walletEntrySchema>;

export const walletEntryPageSchema = createPageSchema(walletEntrySchema).meta({
  id: 'WalletEntryPage',
});
