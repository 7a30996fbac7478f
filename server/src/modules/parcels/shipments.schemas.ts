import { z } from 'zod';

import { calendarDateSchema, lineSchema, timestampSchema } from '../../common/field-schemas.js';
import { createPageSchema } from '../../common/pagination.js';
import { publicUserSchema, vehicleIdentitySchema } from '../users/users.schemas.js';
import {
  allowedActionsSchema,
  parcelEventSchema,
  parcelListingSchema,
  parcelSummarySchema,
  privateStopSchema,
  quoteSchema,
  stageQuerySchema,
} from './parcels.schemas.js';
import { scheduleSchema } from './schedule.schemas.js';

export const shipmentQuerySchema = stageQuerySchema.extend({
  q: lineSchema.max(200).optional().describe('A title, town or reference. Searches both stages.'),
});
export type ShipmentQuery = z.output<typeof shipmentQuerySchema>;

const shipmentSummarySchema = parcelSummarySchema
  .extend({
    pendingOfferCount: z.int(),
    agreedPriceCents: z.int().nullable(),
    ...scheduleSchema.shape,
    pickupDate: calendarDateSchema.nullable(),
    hasProposalToAnswer: z.boolean().describe('The driver has proposed a new date.'),
    completionDeadlineAt: timestampSchema.nullable(),
    allowedActions: allowedActionsSchema,
  })
  .meta({ id: 'ShipmentSummary' });
export type ShipmentSummary = z.input<typeof shipmentSummarySchema>;

export const shipmentPageSchema = createPageSchema(shipmentSummarySchema).meta({
  id: 'ShipmentPage',
});

const bookingSchema = z
  .object({
    driver: publicUserSchema,
    driverPhone: z.string().nullable().describe('Null once the parcel is finished.'),
    vehicle: vehicleIdentitySchema.nullable(),
    quote: quoteSchema,
    pickupCode: z.string(),
    deliveryCode: z.string(),
  })
  .meta({ id: 'Booking' });

/** A parcel as its sender sees it: the only response that holds the delivery code. */
export const shipmentSchema = parcelListingSchema
  .extend({
    ...shipmentSummarySchema.shape,
    pickup: privateStopSchema,
    drop: privateStopSchema,
    coverLevelCents: z.int(),
    copyParcelId: z.string().nullable().describe('The parcel as which it was published again.'),
    booking: bookingSchema.nullable(),
    events: z.array(parcelEventSchema),
  })
  .meta({ id: 'Shipment' });
export type Shipment = z.input<typeof shipmentSchema>;
