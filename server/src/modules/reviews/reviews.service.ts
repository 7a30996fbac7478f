import { Injectable } from '@nestjs/common';

import { Clock } from '../../common/clock.js';
import { ApiError } from '../../common/errors/api-error.js';
import { type Page, type PageQuery, toPage } from '../../common/pagination.js';
import { Database } from '../../database/database.js';
import type { ParcelRow } from '../../database/schema/parcels.js';
import { assertBooking, assertStatus, getPartyRole } from '../parcels/parcel-access.js';
import { ParcelsRepository } from '../parcels/parcels.repository.js';
import { toParcelSummary } from '../parcels/parcels.views.js';
import { COMPLETED_STATUSES } from '../parcels/rules/transitions.js';
import { RealtimeService } from '../realtime/realtime.service.js';
import { assertNotDeleted } from '../users/deleted-user.js';
import { UsersRepository } from '../users/users.repository.js';
import { toPublicUser } from '../users/users.views.js';
import { ReviewsRepository } from './reviews.repository.js';
import type { RatingDistribution, Review, ReviewForm, ReviewSubject } from './reviews.schemas.js';

@Injectable()
export class ReviewsService {
  constructor(
    private readonly repository: ReviewsRepository,
    private readonly parcels: ParcelsRepository,
    private readonly users: UsersRepository,
    private readonly realtime: RealtimeService,
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async getReviewSubject(authorId: string, parcelId: string): Promise<ReviewSubject> {
    const parcel = await this.parcels.getParcel(parcelId);
    const targetId = getTargetId(parcel, authorId);
    return {
      parcel: toParcelSummary(parcel),
      target: toPublicUser(await this.users.getUser(targetId)),
      targetRole: targetId === parcel.senderId ? 'sender' : 'driver',
      givenStars: (await this.repository.findGivenReview(parcelId, authorId))?.stars ?? null,
    };
  }

  createReview(authorId: string, parcelId: string, form: ReviewForm): Promise<void> {
    const { stars } = form;
    const text = form.text || null;
    return this.database.runInTransaction(async () => {
      const targetId = getTargetId(await this.parcels.lockParcel(parcelId), authorId);
      const givenReview = await this.repository.findGivenReview(parcelId, authorId);
      if (givenReview?.stars === stars && givenReview.text === text) {
        return;
      }
      if (givenReview) {
        throw new ApiError(
          'action_not_allowed',
          `User ${authorId} has already reviewed parcel ${parcelId}.`,
        );
      }
      assertNotDeleted(await this.users.lockUser(targetId));

      const createdAt = this.clock.now();
      await this.repository.insertReview({ parcelId, authorId, targetId, stars, text, createdAt });
      await this.users.addRating(targetId, stars);
      await this.realtime.publishChange({ resource: 'account', id: targetId }, [targetId]);
    });
  }

  async listReviews(targetId: string, query: PageQuery): Promise<Page<Review>> {
    const rows = await this.repository.listReceivedReviews(targetId, query);
    return toPage(rows, query, ({ review, author, senderId }) => ({
      ...review,
      author: toPublicUser(author),
      authorRole: author.id === senderId ? 'sender' : 'driver',
    }));
  }

  async getRatingDistribution(targetId: string): Promise<RatingDistribution> {
    const rows = await this.repository.countReviewsByStars(targetId);
    return {
      buckets: [5, 4, 3, 2, 1].map(
        (stars) => rows.find((row) => row.stars === stars) ?? { stars, reviewCount: 0 },
      ),
    };
  }
}

/** Returns the other party of `parcel`, and throws unless `authorId` may review them. */
function getTargetId(parcel: ParcelRow, authorId: string): string {
  const role = getPartyRole(parcel, authorId);
  assertStatus(parcel, COMPLETED_STATUSES);
  assertBooking(parcel);
  return role === 'sender' ? parcel.driverId : parcel.senderId;
}
