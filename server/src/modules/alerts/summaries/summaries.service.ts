import { setImmediate } from 'node:timers/promises';

import { Injectable, type OnModuleInit } from '@nestjs/common';

import { getItem, groupBy } from '../../../common/arrays.js';
import { getDayStart, toCalendarDate } from '../../../common/calendar.js';
import { Clock } from '../../../common/clock.js';
import { Database } from '../../../database/database.js';
import { DeadlinesService } from '../../jobs/deadlines.service.js';
import { type JobQueue, JobsService } from '../../jobs/jobs.service.js';
import type { Notification } from '../../notifications/notification.js';
import { NotificationsService } from '../../notifications/notifications.service.js';
import { ParcelsRepository } from '../../parcels/parcels.repository.js';
import { DetoursService } from '../../search/detours.service.js';
import { AlertPushQuotaRepository } from '../alert-push-quota.repository.js';
import { matchesAlert } from '../alert-rule.js';
import {
  createOneParcelSummaryNotification,
  createSummaryNotification,
} from '../alerts.notifications.js';
import { findNextSummaryTime, getSummarizedDay } from '../driving-days.js';
import {
  type ScheduledAlert,
  SummariesRepository,
  type SummaryRecipient,
} from './summaries.repository.js';
import {
  type AvailableParcel,
  createParcelGrid,
  listMatchingParcels,
  type ParcelGrid,
  removeSummarizedParcels,
} from './summary-rule.js';

const BATCH_ALERT_COUNT = 2000;

/** On the eve of a driving day, one push sums up the parcels of which a driver has not been notified. */
@Injectable()
export class SummariesService implements OnModuleInit {
  private readonly batchQueue: JobQueue<object>;

  constructor(
    private readonly repository: SummariesRepository,
    private readonly pushQuota: AlertPushQuotaRepository,
    private readonly parcels: ParcelsRepository,
    private readonly detours: DetoursService,
    private readonly notifications: NotificationsService,
    private readonly deadlines: DeadlinesService,
    private readonly database: Database,
    private readonly clock: Clock,
    jobs: JobsService,
  ) {
    this.batchQueue = jobs.createQueue({
      name: 'send_alert_summaries',
      runner: 'background',
      handleJob: () => this.database.runInTransaction(() => this.sendBatch()),
    });
  }

  /** The deadline only starts a chain of jobs, so that the other deadlines do not wait for it. */
  onModuleInit(): void {
    this.deadlines.registerDeadline({
      name: 'alert_summaries',
      findOverdueIds: (now) => this.repository.listDueUserIds(now, 1),
      processOverdue: () => this.batchQueue.enqueueJobs([{}]),
    });
  }

  private async sendBatch(): Promise<void> {
    if (!(await this.repository.tryLockSummaries())) {
      return;
    }
    const now = this.clock.now();
    const userIds = await this.repository.listDueUserIds(now, BATCH_ALERT_COUNT);
    if (userIds.length === 0) {
      return;
    }
    const today = toCalendarDate(now);
    const alerts = await this.repository.listAlerts(userIds);
    const dueAlerts = alerts.filter(({ nextSummaryAt }) => nextSummaryAt && nextSummaryAt <= now);
    // After an outage, a summary that was due before today is about a day that has already begun.
    const dayStart = getDayStart(today);
    const drivingAlerts = dueAlerts.filter(
      ({ nextSummaryAt }) => nextSummaryAt && nextSummaryAt >= dayStart,
    );

    const parcels = await this.repository.listParcels(getSummarizedDay(now));
    const grid = createParcelGrid(parcels.filter(({ isHeld }) => !isHeld));
    const notifications = await this.createNotifications(grid, drivingAlerts, alerts);
    const pushedUserIds = await this.pushQuota.reservePushes(
      notifications.map(({ userId }) => userId),
      today,
    );
    const isPushed = ({ userId }: { userId: string }): boolean => pushedUserIds.has(userId);
    await this.notifications.sendNotifications(notifications.filter(isPushed));

    const pushedAlertIds = drivingAlerts.filter(isPushed).map(({ id }) => id);
    await this.repository.updateDueAlerts(pushedAlertIds, now, { lastSummaryAt: now });
    await this.scheduleNextSummaries(dueAlerts, now);
    // This summary left them out, so the next must count those whose hold ends.
    const heldParcelIds = parcels.filter(({ isHeld }) => isHeld).map(({ id }) => id);
    await this.repository.markParcelsChanged(heldParcelIds, now);
    await this.batchQueue.enqueueJobs([{}]);
  }

  private async createNotifications(
    grid: ParcelGrid,
    drivingAlerts: ScheduledAlert[],
    allAlerts: ScheduledAlert[],
  ): Promise<Notification[]> {
    const drivingAlertsByUserId = groupBy(drivingAlerts, (alert) => alert.userId);
    const alertsByUserId = groupBy(allAlerts, (alert) => alert.userId);
    const recipients = await this.repository.listRecipients([...drivingAlertsByUserId.keys()]);
    const notifications: Notification[] = [];
    for (const recipient of recipients.filter(({ isSuspended }) => !isSuspended)) {
      const alerts = drivingAlertsByUserId.get(recipient.id) ?? [];
      const matches = new Set(alerts.flatMap((alert) => listMatchingParcels(grid, alert)));
      let parcels = [...matches].filter(createRecipientFilter(recipient));
      for (const alert of alertsByUserId.get(recipient.id) ?? []) {
        parcels = removeSummarizedParcels(parcels, alert);
      }
      if (parcels.length > 0) {
        notifications.push(await this.createNotification(recipient.id, parcels, alerts));
      }
      // Matching is CPU-bound, so requests and other jobs run between two users.
      await setImmediate();
    }
    return notifications;
  }

  private async createNotification(
    userId: string,
    parcels: AvailableParcel[],
    alerts: ScheduledAlert[],
  ): Promise<Notification> {
    if (parcels.length > 1) {
      const highestPriceCents = parcels.reduce(
        (maxCents, parcel) => Math.max(maxCents, parcel.suggestedPriceCents),
        0,
      );
      return createSummaryNotification(userId, parcels.length, highestPriceCents);
    }
    const parcel = getItem(parcels, 0);
    const detours = alerts
      .filter((alert) => matchesAlert(alert, parcel))
      .map(this.detours.createParcelCalculator(parcel))
      .sort((first, second) => first.durationMinutes - second.durationMinutes);
    const row = await this.parcels.getParcel(parcel.id);
    return createOneParcelSummaryNotification(userId, row, getItem(detours, 0));
  }

  private async scheduleNextSummaries(dueAlerts: ScheduledAlert[], now: Date): Promise<void> {
    const groups = groupBy(dueAlerts, ({ date, weekdays }) => date ?? weekdays.join());
    for (const alerts of groups.values()) {
      const nextSummaryAt = findNextSummaryTime(getItem(alerts, 0), now);
      const alertIds = alerts.map(({ id }) => id);
      await this.repository.updateDueAlerts(alertIds, now, { nextSummaryAt });
    }
  }
}

function createRecipientFilter(recipient: SummaryRecipient): (parcel: AvailableParcel) => boolean {
  const excludedSenderIds = new Set([recipient.id, ...recipient.blockedUserIds]);
  const knownParcelIds = new Set(recipient.knownParcelIds);
  return ({ id, senderId }) => !excludedSenderIds.has(senderId) && !knownParcelIds.has(id);
}
