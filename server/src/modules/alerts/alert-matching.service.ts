import { Injectable, type OnModuleInit } from '@nestjs/common';
import { addSeconds } from 'date-fns';

import { type CalendarDate, toCalendarDate } from '../../common/calendar.js';
import { Clock } from '../../common/clock.js';
import type { PlanePoint } from '../../common/coordinates.js';
import { Database } from '../../database/database.js';
import { DeadlinesService } from '../jobs/deadlines.service.js';
import { type JobQueue, JobsService } from '../jobs/jobs.service.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import { ParcelStatusService } from '../parcels/parcel-status.service.js';
import { ParcelsRepository } from '../parcels/parcels.repository.js';
import { PostingService } from '../parcels/posting.service.js';
import { AlertMatchingRepository } from './alert-matching.repository.js';
import { createAlertMatchNotification } from './alerts.notifications.js';

interface PlannedParcel {
  pickup: PlanePoint;
  drop: PlanePoint;
  windowStart: CalendarDate;
  excludedUserId: string;
}

const DAILY_PUSH_LIMIT = 10;
const MATCHING_TIMEOUT_SECONDS = 30;

@Injectable()
export class AlertMatchingService implements OnModuleInit {
  private readonly matchings: JobQueue<{ parcelId: string }>;

  constructor(
    private readonly repository: AlertMatchingRepository,
    private readonly parcels: ParcelsRepository,
    private readonly notifications: NotificationsService,
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly parcelStatus: ParcelStatusService,
    private readonly posting: PostingService,
    jobs: JobsService,
    deadlines: DeadlinesService,
  ) {
    this.matchings = jobs.createQueue({
      name: 'match_alerts',
      handleJob: ({ parcelId }) => this.matchParcel(parcelId),
    });
    deadlines.registerDeadline({
      name: 'alert_matching',
      findOverdueIds: (now) => repository.findOverdueParcelIds(now),
      processOverdue: (parcelId) => this.matchParcel(parcelId),
    });
  }

  onModuleInit(): void {
    this.posting.termsChangeListeners.addListener((parcel) => this.enqueueMatching(parcel.id));
    this.parcelStatus.transitionListeners.addListener(async ({ event }) => {
      if (event.status === 'published') {
        await this.enqueueMatching(event.parcelId);
      } else if (event.previousStatus === 'published') {
        await this.repository.deleteMatches(event.parcelId);
      }
    });
  }

  /** Counts the drivers whose alerts a parcel would match if it were published. */
  countAlertedDrivers({
    pickup,
    drop,
    windowStart,
    excludedUserId,
  }: PlannedParcel): Promise<number> {
    return this.repository.countMatchingUsers({
      pickupXKm: pickup.xKm,
      pickupYKm: pickup.yKm,
      dropXKm: drop.xKm,
      dropYKm: drop.yKm,
      windowStart,
      senderId: excludedUserId,
    });
  }

  private async enqueueMatching(parcelId: string): Promise<void> {
    await this.repository.savePendingMatching(
      parcelId,
      addSeconds(this.clock.now(), MATCHING_TIMEOUT_SECONDS),
    );
    await this.matchings.enqueueJobs([{ parcelId }]);
  }

  /** One transaction reserves the daily quota and enqueues the pushes, so a repeat sends nothing. */
  private matchParcel(parcelId: string): Promise<void> {
    return this.database.runInTransaction(async () => {
      if (!(await this.repository.claimPendingMatching(parcelId))) {
        return;
      }
      const parcel = await this.parcels.getParcel(parcelId);
      const today = toCalendarDate(this.clock.now());
      if (parcel.status !== 'published' || parcel.isSenderSuspended || parcel.windowEnd < today) {
        return;
      }
      const matchedUserIds = await this.repository.insertNewMatches(parcel);
      const userIds = await this.repository.reservePushes(matchedUserIds, today, DAILY_PUSH_LIMIT);
      const notification = createAlertMatchNotification(parcel);
      await this.notifications.sendNotifications(
        userIds.map((userId) => ({ ...notification, userId })),
      );
    });
  }
}
