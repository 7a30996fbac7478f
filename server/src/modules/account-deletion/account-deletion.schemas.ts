import { z } from 'zod';

import { timestampSchema } from '../../common/field-schemas.js';
import { parcelSummarySchema, partyRoleSchema } from '../parcels/parcels.schemas.js';

export const deletionPreviewSchema = z
  .object({
    blockingParcels: z
      .array(z.object({ parcel: parcelSummarySchema, role: partyRoleSchema }))
      .describe('Undelivered bookings. Deletion is refused while there is one.'),
    openParcelCount: z.int().describe('Published parcels that deletion cancels.'),
    openOfferCount: z.int().describe('Offers that deletion withdraws.'),
    owedCents: z.int().describe('The balance, pending payouts and earnings to come.'),
    claimedCents: z.int().describe("The user's cover claims that await a decision."),
    payoutAccountLast4: z.string().nullable().describe('Null without a working payout account.'),
    isHeldBySuspension: z.boolean().describe('Nothing is paid until an agent releases it.'),
    holdEndsAt: timestampSchema
      .nullable()
      .describe('After a change of payout account, deletion is refused until then.'),
    forfeitedCents: z.int().describe('What the user gives up for lack of a payout account.'),
  })
  .meta({ id: 'DeletionPreview' });
export type DeletionPreview = z.input<typeof deletionPreviewSchema>;

export const deletionQuerySchema = z.object({
  forfeitedCents: z.coerce
    .number()
    .int()
    .min(0)
    .default(0)
    .describe("The preview's forfeitedCents, which the user has agreed to give up."),
});
export type DeletionQuery = z.output<typeof deletionQuerySchema>;
