import { Body, Controller, Get, Post, Query } from '@nestjs/common';

import { type Page, type PageQuery, pageQuerySchema } from '../../common/pagination.js';
import {
  CurrentUser,
  IdParam,
  PublishesToCaller,
  Returns,
  ReturnsNothing,
} from '../../common/route.decorators.js';
import type { UserRow } from '../../database/schema/users.js';
import {
  type RatingDistribution,
  ratingDistributionSchema,
  type Review,
  type ReviewForm,
  reviewFormSchema,
  reviewPageSchema,
  type ReviewSubject,
  reviewSubjectSchema,
} from './reviews.schemas.js';
import { ReviewsService } from './reviews.service.js';

@Controller()
export class ReviewsController {
  constructor(private readonly reviews: ReviewsService) {}

  @Get('parcels/:parcelId/review')
  @Returns(reviewSubjectSchema)
  getReviewSubject(
    @CurrentUser() user: UserRow,
    @IdParam('parcelId') parcelId: string,
  ): Promise<ReviewSubject> {
    return this.reviews.getReviewSubject(user.id, parcelId);
  }

  @Post('parcels/:parcelId/review')
  @ReturnsNothing()
  @PublishesToCaller('parcel')
  createReview(
    @CurrentUser() user: UserRow,
    @IdParam('parcelId') parcelId: string,
    @Body({ schema: reviewFormSchema }) form: ReviewForm,
  ): Promise<void> {
    return this.reviews.createReview(user.id, parcelId, form);
  }

  @Get('users/:userId/reviews')
  @Returns(reviewPageSchema)
  listReviews(
    @IdParam('userId') userId: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<Review>> {
    return this.reviews.listReviews(userId, query);
  }

  @Get('users/:userId/rating-distribution')
  @Returns(ratingDistributionSchema)
  getRatingDistribution(@IdParam('userId') userId: string): Promise<RatingDistribution> {
    return this.reviews.getRatingDistribution(userId);
  }
}
