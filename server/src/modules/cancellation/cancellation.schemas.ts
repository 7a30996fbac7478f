import { z } from 'zod';

import { centsSchema, textSchema, timestampSchema } from '../../common/field-schemas.js';
import {
  cancellationReasonSchema,
  parcelSummarySchema,
  partyRoleSchema,
} from '../parcels/parcels.schemas.js';
import { CANCELLATION_POLICIES } from './cancellation-terms.js';

export const cancellationPreviewSchema = z
  .object({
    parcel: parcelSummarySchema,
    role: partyRoleSchema,
    policy: z.enum(CANCELLATION_POLICIES).meta({ id: 'CancellationPolicy' }),
    paidCents: z.int(),
    refundCents: z.int(),
    driverShareCents: z.int(),
    freeCancellationEndsAt: timestampSchema,
  })
  .meta({ id: 'CancellationPreview' });
export type CancellationPreview = z.input<typeof cancellationPreviewSchema>;

export const cancellationFormSchema = z
  .object({
    expectedRefundCents: centsSchema.describe('The refund of the preview that the user saw.'),
    reasonCode: cancellationReasonSchema.optional(),
    reason: textSchema.min(1).max(300).optional().describe('In place of reasonCode.'),
  })
  .refine((form) => form.reasonCode !== undefined || form.reason !== undefined, {
    path: ['reason'],
    message: 'required',
  })
  .meta({ id: 'CancellationForm' });
export type CancellationForm = z.output<typeof cancellationFormSchema>;
