import { z } from 'zod';

import { calendarDateSchema, timestampSchema } from '../../common/field-schemas.js';
import { pageQuerySchema } from '../../common/pagination.js';
import {
  actorRoleEnum,
  cancellationReasonEnum,
  parcelStatusEnum,
  sizeClassEnum,
} from '../../database/schema/parcels.js';
import { coordinatesSchema } from '../routing/routing.schemas.js';
import { publicUserSchema } from '../users/users.schemas.js';
import { itemPresetSchema } from './parcel-form.schemas.js';
import { PARCEL_ACTIONS, PARTY_ROLES, VIEWER_ROLES } from './rules/allowed-actions.js';
import { doorHoursSchema } from './rules/door-hours.js';

export const parcelStatusSchema = z.enum(parcelStatusEnum.enumValues).meta({ id: 'ParcelStatus' });
export const sizeClassSchema = z.enum(sizeClassEnum.enumValues).meta({ id: 'SizeClass' });
export const partyRoleSchema = z.enum(PARTY_ROLES);
export const allowedActionsSchema = z.array(z.enum(PARCEL_ACTIONS).meta({ id: 'ParcelAction' }));

export const stageQuerySchema = pageQuerySchema.extend({
  stage: z.enum(['active', 'finished']).default('active'),
});
export type StageQuery = z.output<typeof stageQuerySchema>;

export const quoteSchema = z
  .object({
    priceCents: z.int(),
    serviceFeeCents: z.int(),
    coverFeeCents: z.int(),
    coverLevelCents: z.int(),
    totalCents: z.int(),
  })
  .meta({ id: 'Quote' });

/** What a parcel card shows, to anyone. */
export const parcelSummarySchema = z
  .object({
    id: z.string(),
    reference: z.string().describe('The short name that users, e-mails and agents share.'),
    version: z.int().describe('Incremented when the sender changes the items, stops or dates.'),
    status: parcelStatusSchema,
    title: z.string(),
    photoId: z.string().nullable(),
    preset: itemPresetSchema.nullable().describe('The picture to show when there is no photo.'),
    itemCount: z.int(),
    sizeClass: sizeClassSchema,
    weightKg: z.number(),
    fragile: z.boolean(),
    urgent: z.boolean(),
    pickupTown: z.string(),
    dropTown: z.string(),
    distanceKm: z.number().describe('By road.'),
    durationMinutes: z.int().describe('The driving time from pickup to drop-off.'),
    windowStart: calendarDateSchema,
    windowEnd: calendarDateSchema,
    suggestedPriceCents: z.int(),
  })
  .meta({ id: 'ParcelSummary' });
export type ParcelSummary = z.input<typeof parcelSummarySchema>;

export const publicStopSchema = z
  .object({
    townName: z.string(),
    floor: z.int(),
    hasLift: z.boolean(),
    hasCarryingHelp: z.boolean(),
    hours: doorHoursSchema,
  })
  .meta({ id: 'PublicStop' });

/** Only for the sender, the booked driver and agents. */
export const privateStopSchema = publicStopSchema
  .extend({
    placeId: z.string(),
    postcode: z.string().nullable(),
    addressLine: z.string(),
    latitude: z.number(),
    longitude: z.number(),
    isApproximate: z.boolean(),
    contactName: z.string().nullable(),
    contactPhone: z.string().nullable(),
    instructions: z.string().nullable(),
  })
  .meta({ id: 'PrivateStop' });

const parcelItemSchema = z
  .object({
    name: z.string(),
    preset: itemPresetSchema.nullable(),
    lengthCm: z.int(),
    widthCm: z.int(),
    heightCm: z.int(),
    weightKg: z.number(),
    quantity: z.int(),
  })
  .meta({ id: 'ParcelItem' });

/** The public fields that every single-parcel response starts from. */
export const parcelListingSchema = parcelSummarySchema.extend({
  description: z.string().nullable(),
  photoIds: z.array(z.string()),
  lengthCm: z.int(),
  widthCm: z.int(),
  heightCm: z.int(),
  volumeM3: z.number(),
  items: z.array(parcelItemSchema),
  co2SavedKg: z.int(),
});
export type ParcelListing = z.input<typeof parcelListingSchema>;

export const parcelDetailSchema = parcelListingSchema
  .extend({
    pickup: publicStopSchema,
    drop: publicStopSchema,
    pickupPosition: coordinatesSchema,
    dropPosition: coordinatesSchema,
    sender: publicUserSchema,
    viewerRole: z.enum(VIEWER_ROLES).meta({ id: 'ViewerRole' }),
    isSenderBlocked: z.boolean().describe('The viewer has blocked the sender.'),
    fitsVehicle: z.boolean().nullable().describe('Null when the viewer has no vehicle.'),
    allowedActions: allowedActionsSchema,
  })
  .meta({ id: 'ParcelDetail' });
export type ParcelDetail = z.input<typeof parcelDetailSchema>;

export const cancellationReasonSchema = z
  .enum(cancellationReasonEnum.enumValues)
  .meta({ id: 'CancellationReason' });

export const parcelEventSchema = z
  .object({
    status: parcelStatusSchema,
    actorRole: z.enum(actorRoleEnum.enumValues).meta({ id: 'ActorRole' }),
    reason: z.string().nullable(),
    reasonCode: cancellationReasonSchema.nullable(),
    photoId: z.string().nullable(),
    createdAt: timestampSchema,
    occurredAt: timestampSchema,
  })
  .meta({
    id: 'ParcelEvent',
    description: 'A handover entered offline has an occurredAt before its createdAt.',
  });
