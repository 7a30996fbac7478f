import { z } from 'zod';

import { textSchema, timestampSchema } from '../../common/field-schemas.js';
import { createPageSchema } from '../../common/pagination.js';
import { parcelSummarySchema, partyRoleSchema } from '../parcels/parcels.schemas.js';
import { publicUserSchema } from '../users/users.schemas.js';

export const reviewFormSchema = z
  .object({ stars: z.int().min(1).max(5), text: textSchema.max(500).default('') })
  .meta({ id: 'ReviewForm' });
export type ReviewForm = z.output<typeof reviewFormSchema>;

/** Names neither the parcel nor its towns: any signed-in user can read a review. */
const reviewSchema = z
  .object({
    id: z.string(),
    stars: z.int(),
    text: z.string().nullable(),
    author: publicUserSchema,
    authorRole: partyRoleSchema,
    createdAt: timestampSchema,
  })
  .meta({ id: 'Review' });
export type Review = z.input<typeof reviewSchema>;

export const reviewPageSchema = createPageSchema(reviewSchema).meta({ id: 'ReviewPage' });

export const ratingDistributionSchema = z
  .object({
    buckets: z
      .array(z.object({ stars: z.int(), reviewCount: z.int() }))
      .describe('From 5 stars to 1.'),
  })
  .meta({ id: 'RatingDistribution' });
export type RatingDistribution = z.input<typeof ratingDistributionSchema>;

/** Whom the caller reviews for a completed parcel. */
export const reviewSubjectSchema = z
  .object({
    parcel: parcelSummarySchema,
    target: publicUserSchema,
    targetRole: partyRoleSchema,
    givenStars: z.int().nullable().describe('Null until the caller has reviewed this parcel.'),
  })
  .meta({ id: 'ReviewSubject' });
export type ReviewSubject = z.input<typeof reviewSubjectSchema>;
