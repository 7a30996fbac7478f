import { Injectable, Logger } from '@nestjs/common';

import { splitIntoBatches } from '../../common/arrays.js';
import { describeError } from '../../common/errors/describe-error.js';
import type { NotificationRow } from '../../database/schema/notifications.js';
import { PushSender } from '../../integrations/push/push-sender.js';
import { type JobQueue, JobsService } from '../jobs/jobs.service.js';
import { NotificationsRepository } from './notifications.repository.js';

/** One parcel can match thousands of alerts, and a job for each push would take seconds. */
const BATCH_SIZE = 100;
/** From this many recipients, pushes wait behind those that answer one person's action. */
const MIN_BULK_COUNT = 10;
/** A push that still fails after this many retries is discarded. */
const MAX_RETRY_COUNT = 2;

@Injectable()
export class PushesService {
  private readonly logger = new Logger(PushesService.name);
  private readonly batchQueue: JobQueue<{ notificationIds: string[] }>;
  private readonly retryQueue: JobQueue<{ notificationId: string }>;

  constructor(
    private readonly repository: NotificationsRepository,
    private readonly pushSender: PushSender,
    jobs: JobsService,
  ) {
    this.batchQueue = jobs.createQueue({
      name: 'send_pushes',
      handleJob: ({ notificationIds }) => this.sendBatch(notificationIds),
    });
    this.retryQueue = jobs.createQueue({
      name: 'retry_push',
      handleJob: ({ notificationId }) => this.retryPush(notificationId),
      maxAttempts: MAX_RETRY_COUNT,
    });
  }

  enqueuePushes(notificationIds: string[]): Promise<void> {
    const batches = splitIntoBatches(notificationIds, BATCH_SIZE);
    return this.batchQueue.enqueueJobs(
      batches.map((batch) => ({ notificationIds: batch })),
      { priority: notificationIds.length >= MIN_BULK_COUNT ? 'low' : 'normal' },
    );
  }

  /** Sends the pushes concurrently, so that a slow or failing one delays no other. */
  private async sendBatch(notificationIds: string[]): Promise<void> {
    const notifications = await this.repository.listNotifications(notificationIds);
    await Promise.all(
      notifications.map((notification) =>
        this.sendPush(notification).catch((error: unknown) => {
          this.logger.warn(`Push ${notification.id} failed: ${describeError(error)}`);
          return this.retryQueue.enqueueJobs([{ notificationId: notification.id }]);
        }),
      ),
    );
  }

  private async retryPush(notificationId: string): Promise<void> {
    const [notification] = await this.repository.listNotifications([notificationId]);
    if (notification) {
      await this.sendPush(notification);
    }
  }

  private sendPush({ userId, title, body, url }: NotificationRow): Promise<void> {
    return this.pushSender.send(userId, title, body, { url });
  }
}
