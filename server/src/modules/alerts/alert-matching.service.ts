import { Injectable, type OnModuleInit } from '@nestjs/common';
import { addSeconds } from 'date-fns';

import { toCalendarDate } from '../../common/calendar.js';
import { Clock } from '../../common/clock.js';
import { Database } from '../../database/database.js';
import { DeadlinesService } from '../jobs/deadlines.service.js';
import { type JobQueue, JobsService } from '../jobs/jobs.service.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import { ParcelStatusService } from '../parcels/parcel-status.service.js';
import { ParcelsRepository } from '../parcels/parcels.repository.js';
import { PostingService } from '../parcels/posting.service.js';
import type { Leg } from '../routing/network/link-cost.js';
import { getParcelEnds } from '../search/corridor.js';
import type { ParcelEnds } from '../search/corridor-rule.js';
import { DetoursService } from '../search/detours.service.js';
import {
  AlertMatchingRepository,
  type CandidateAlert,
  type MatchedParcel,
} from './alert-matching.repository.js';
import { AlertPushQuotaRepository } from './alert-push-quota.repository.js';
import { matchesAlert } from './alert-rule.js';
import { createAlertMatchNotification } from './alerts.notifications.js';
import { collectMatches, countDrivers } from './collect-matches.js';

const MATCHING_TIMEOUT_SECONDS = 30;
const MAX_ALERTED_DRIVER_COUNT = 200;
const INITIAL_CANDIDATE_LIMIT = 500;

/** Pushes a parcel to the drivers whose alerts match it, when it is published or edited. */
@Injectable()
export class AlertMatchingService implements OnModuleInit {
  private readonly matchingQueue: JobQueue<{ parcelId: string }>;

  constructor(
    private readonly repository: AlertMatchingRepository,
    private readonly pushQuota: AlertPushQuotaRepository,
    private readonly parcels: ParcelsRepository,
    private readonly parcelStatus: ParcelStatusService,
    private readonly posting: PostingService,
    private readonly detours: DetoursService,
    private readonly notifications: NotificationsService,
    private readonly deadlines: DeadlinesService,
    private readonly database: Database,
    private readonly clock: Clock,
    jobs: JobsService,
  ) {
    this.matchingQueue = jobs.createQueue({
      name: 'match_alerts',
      handleJob: ({ parcelId }) => this.matchParcel(parcelId),
    });
  }

  onModuleInit(): void {
    this.deadlines.registerDeadline({
      name: 'alert_matching',
      findOverdueIds: (now) => this.repository.findOverdueParcelIds(now),
      processOverdue: (parcelId) => this.matchParcel(parcelId),
    });
    this.posting.termsChangeListeners.addListener(async (parcel) => {
      await this.repository.saveListingEdit(parcel.id, this.clock.now());
      await this.enqueueMatching(parcel.id);
    });
    this.parcelStatus.transitionListeners.addListener(async ({ event }) => {
      if (event.status === 'published') {
        await this.enqueueMatching(event.parcelId);
      } else if (event.previousStatus === 'published') {
        await this.repository.deleteListingRecords(event.parcelId);
      }
    });
  }

  /** Counts the drivers whose alerts a parcel would match, up to `MAX_ALERTED_DRIVER_COUNT`. */
  async countAlertedDrivers(parcel: MatchedParcel): Promise<number> {
    const today = toCalendarDate(this.clock.now());
    const alerts = await collectMatches({
      minDriverCount: MAX_ALERTED_DRIVER_COUNT,
      initialLimit: INITIAL_CANDIDATE_LIMIT,
      listCandidates: (limit) => this.repository.listCandidateAlerts(parcel, today, limit),
      isMatch: (alert) => matchesAlert(alert, parcel),
    });
    return Math.min(countDrivers(alerts), MAX_ALERTED_DRIVER_COUNT);
  }

  private async enqueueMatching(parcelId: string): Promise<void> {
    await this.repository.savePendingMatching(
      parcelId,
      addSeconds(this.clock.now(), MATCHING_TIMEOUT_SECONDS),
    );
    await this.matchingQueue.enqueueJobs([{ parcelId }]);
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
      const matchedParcel = { ...parcel, ...getParcelEnds(parcel) };
      const candidates = await this.repository.listCandidateAlerts(matchedParcel, today);
      const alerts = candidates.filter((alert) => matchesAlert(alert, matchedParcel));
      if (alerts.length === 0) {
        return;
      }
      const notifiedUserIds = new Set(await this.repository.listNotifiedUserIds(parcelId));
      const recipientIds = await this.pushQuota.reservePushes(
        alerts.map((alert) => alert.userId).filter((userId) => !notifiedUserIds.has(userId)),
        today,
      );
      await this.repository.insertMatches(parcelId, [...recipientIds]);
      const detoursByUserId = this.computeShortestDetours(
        matchedParcel,
        alerts.filter((alert) => recipientIds.has(alert.userId)),
      );
      await this.notifications.sendNotifications(
        [...detoursByUserId].map(([userId, detour]) =>
          createAlertMatchNotification(userId, parcel, detour),
        ),
      );
    });
  }

  private computeShortestDetours(parcel: ParcelEnds, alerts: CandidateAlert[]): Map<string, Leg> {
    const computeDetour = this.detours.createParcelCalculator(parcel);
    const detoursByUserId = new Map<string, Leg>();
    for (const alert of alerts) {
      const detour = computeDetour(alert);
      if (
        detour.durationMinutes < (detoursByUserId.get(alert.userId)?.durationMinutes ?? Infinity)
      ) {
        detoursByUserId.set(alert.userId, detour);
      }
    }
    return detoursByUserId;
  }
}
