import { z } from 'zod';

import { calendarDateSchema, timestampSchema } from '../../common/field-schemas.js';
import { createPageSchema } from '../../common/pagination.js';
import { offerStatusEnum } from '../../database/schema/offers.js';
import { priceCentsSchema } from '../parcels/parcel-form.schemas.js';
import { parcelSummarySchema, quoteSchema } from '../parcels/parcels.schemas.js';
import { publicUserSchema } from '../users/users.schemas.js';

export const offerFormSchema = z
  .object({ priceCents: priceCentsSchema, pickupDate: calendarDateSchema })
  .meta({ id: 'OfferForm' });
export type OfferForm = z.output<typeof offerFormSchema>;

export const offerSchema = z
  .object({
    id: z.string(),
    parcelId: z.string(),
    status: z.enum(offerStatusEnum.enumValues).meta({ id: 'OfferStatus' }),
    priceCents: z.int(),
    pickupDate: calendarDateSchema,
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
    isBooked: z.boolean(),
    canReview: z.boolean(),
  })
  .meta({ id: 'Delivery' });
export type Delivery = z.input<typeof deliverySchema>;
export const deliveryPageSchema = createPageSchema(deliverySchema).meta({ id: 'DeliveryPage' });
