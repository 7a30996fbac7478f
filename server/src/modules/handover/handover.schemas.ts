import { z } from 'zod';

import {
  createCodeSchema,
  idSchema,
  timestampInputSchema,
  timestampSchema,
} from '../../common/field-schemas.js';
import { handoverActionEnum } from '../../database/schema/handovers.js';
import {
  allowedActionsSchema,
  parcelEventSchema,
  parcelListingSchema,
  privateStopSchema,
} from '../parcels/parcels.schemas.js';
import { HANDOVER_CODE_LENGTH } from '../parcels/rules/handover-codes.js';
import { scheduleSchema } from '../parcels/schedule.schemas.js';
import { publicUserSchema } from '../users/users.schemas.js';

export const handoverActionSchema = z
  .enum(handoverActionEnum.enumValues)
  .meta({ id: 'HandoverAction' });

export const handoverFormSchema = z
  .object({
    clientId: idSchema,
    action: handoverActionSchema,
    code: createCodeSchema(HANDOVER_CODE_LENGTH),
    photoId: idSchema,
    deviceTime: timestampInputSchema,
  })
  .meta({ id: 'HandoverForm' });
export type HandoverForm = z.output<typeof handoverFormSchema>;

/** A parcel as its booked driver sees it. It never holds the delivery code. */
export const routeSheetSchema = parcelListingSchema
  .extend({
    sender: publicUserSchema,
    agreedPriceCents: z.int(),
    ...scheduleSchema.shape,
    access: z
      .object({
        pickup: privateStopSchema,
        drop: privateStopSchema,
        senderPhone: z.string().nullable(),
        pickupCode: z.string(),
      })
      .meta({ id: 'RouteAccess', description: 'Withdrawn at completion or cancellation.' })
      .nullable(),
    codeLockedUntil: timestampSchema.nullable(),
    isCodeBlocked: z.boolean(),
    completionDeadlineAt: timestampSchema.nullable(),
    events: z.array(parcelEventSchema),
    allowedActions: allowedActionsSchema,
  })
  .meta({ id: 'RouteSheet' });
export type RouteSheet = z.input<typeof routeSheetSchema>;
