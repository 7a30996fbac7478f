import { z } from 'zod';

import { idSchema, timestampSchema } from '../../common/field-schemas.js';
import { createPageSchema } from '../../common/pagination.js';
import { offerStatusEnum } from '../../database/schema/offers.js';
import { priceCentsSchema } from '../parcels/parcel-form.schemas.js';
import { parcelSummarySchema, quoteSchema } from '../parcels/parcels.schemas.js';
import {
  proposalStatusSchema,
  scheduleRequestSchema,
  scheduleSchema,
} from '../parcels/schedule.schemas.js';
import { publicUserSchema } from '../users/users.schemas.js';

const offerVersionSchema = z
  .int()
  .optional()
  .describe('The version of the offer that the user saw.');

export const offerFormSchema = scheduleRequestSchema
  .extend({
    priceCents: priceCentsSchema,
    expectedVersion: z.int().optional().describe('The version of the parcel that the driver saw.'),
  })
  .meta({ id: 'OfferForm' });
export type OfferForm = z.output<typeof offerFormSchema>;

export const offerUpdateSchema = scheduleRequestSchema
  .extend({ priceCents: priceCentsSchema, expectedVersion: offerVersionSchema })
  .meta({ id: 'OfferUpdate' });
export type OfferUpdate = z.output<typeof offerUpdateSchema>;

export const offerAcceptanceSchema = z
  .object({ expectedVersion: offerVersionSchema })
  .meta({ id: 'OfferAcceptance' });
export type OfferAcceptance = z.output<typeof offerAcceptanceSchema>;

export const priceProposalFormSchema = z
  .object({
    priceCents: priceCentsSchema,
    clientId: idSchema.optional(),
    expectedVersion: offerVersionSchema,
  })
  .meta({ id: 'PriceProposalForm' });
export type PriceProposalForm = z.output<typeof priceProposalFormSchema>;

export const priceProposalSchema = z
  .object({
    id: z.string(),
    offerId: z.string(),
    status: proposalStatusSchema,
    priceCents: z.int(),
    previousPriceCents: z.int(),
  })
  .meta({ id: 'PriceProposal' });

export const offerSchema = z
  .object({
    id: z.string(),
    parcelId: z.string(),
    status: z.enum(offerStatusEnum.enumValues).meta({ id: 'OfferStatus' }),
    version: z.int(),
    priceCents: z.int(),
    ...scheduleSchema.shape,
    priceProposal: priceProposalSchema.nullable().describe("The sender's latest."),
    remainingProposalCount: z.int().describe('How many more prices the sender can propose.'),
    paymentDeadlineAt: timestampSchema.nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Offer' });
export type Offer = z.input<typeof offerSchema>;

/** An offer as the parcel's sender sees it. */
const receivedOfferSchema = offerSchema
  .extend({ driver: publicUserSchema, quote: quoteSchema })
  .meta({ id: 'ReceivedOffer' });
export type ReceivedOffer = z.input<typeof receivedOfferSchema>;
export const receivedOfferPageSchema = createPageSchema(receivedOfferSchema).meta({
  id: 'ReceivedOfferPage',
});

export const ownOfferSchema = z.object({ offer: offerSchema.nullable() }).meta({ id: 'OwnOffer' });
export type OwnOffer = z.input<typeof ownOfferSchema>;

/** A driver's offer, and the booking that it becomes. */
const deliverySchema = z
  .object({
    offer: offerSchema,
    parcel: parcelSummarySchema,
    schedule: scheduleSchema.describe("The booking's, which can move, or else the offer's."),
    hasProposalToAnswer: z.boolean().describe('The sender has proposed a price or a date.'),
    earningCents: z
      .int()
      .describe("The offer's price, or the driver's share of a settled dispute."),
    isBooked: z.boolean(),
    canReview: z.boolean(),
  })
  .meta({ id: 'Delivery' });
export type Delivery = z.input<typeof deliverySchema>;
export const deliveryPageSchema = createPageSchema(deliverySchema).meta({ id: 'DeliveryPage' });
