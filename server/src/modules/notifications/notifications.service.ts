import { randomUUID } from 'node:crypto';

import { Injectable } from '@nestjs/common';

import { Clock } from '../../common/clock.js';
import type { GeneratedFile } from '../../common/generated-file.js';
import type { Locale } from '../../common/locale.js';
import type { NotificationRow } from '../../database/schema/notifications.js';
import { Mailer } from '../../integrations/mail/mailer.js';
import { renderMail } from '../../integrations/mail/render-mail.js';
import { type JobQueue, JobsService } from '../jobs/jobs.service.js';
import { RealtimeService, type SocketEvent } from '../realtime/realtime.service.js';
import type { AttachmentReference, Notification } from './notification.js';
import { NotificationsRepository } from './notifications.repository.js';
import { bannerSchema } from './notifications.schemas.js';
import { PushesService } from './pushes.service.js';

interface NotificationReference {
  notificationId: string;
}

interface MailJob extends NotificationReference {
  attachment?: AttachmentReference;
  parcelReference?: string;
}

type AttachmentSource = (
  user: { id: string; locale: Locale },
  fileId: string,
) => Promise<GeneratedFile>;

interface RenderedNotification extends NotificationRow {
  hasBanner: boolean;
  isPushed: boolean;
  isEmailed: boolean;
  parcelReference?: string;
  attachment?: AttachmentReference;
}

@Injectable()
export class NotificationsService {
  private readonly bannerEvent: SocketEvent<NotificationReference>;
  private readonly mailQueue: JobQueue<MailJob>;
  private readonly attachmentSources = new Map<string, AttachmentSource>();

  constructor(
    private readonly repository: NotificationsRepository,
    private readonly pushes: PushesService,
    private readonly mailer: Mailer,
    private readonly clock: Clock,
    realtime: RealtimeService,
    jobs: JobsService,
  ) {
    this.bannerEvent = realtime.createEvent('notification.new', (reference) =>
      this.loadBanner(reference),
    );
    this.mailQueue = jobs.createQueue({
      name: 'send_mail',
      runner: 'background',
      handleJob: (reference) => this.sendMail(reference),
    });
  }

  /** Registers a kind of attachment, and returns the function that refers to one file of that kind. */
  createAttachmentSource(
    sourceName: string,
    generateFile: AttachmentSource,
  ): (fileId: string) => AttachmentReference {
    this.attachmentSources.set(sourceName, generateFile);
    return (fileId) => ({ sourceName, fileId });
  }

  /** Sends each notification as a banner, a push and an optional e-mail, after the caller commits. */
  async sendNotifications(notifications: Notification[]): Promise<void> {
    const rows = notifications.length > 0 ? await this.renderNotifications(notifications) : [];
    if (rows.length === 0) {
      return;
    }
    const toReference = (row: NotificationRow): NotificationReference => ({
      notificationId: row.id,
    });

    await this.repository.insertNotifications(rows);
    await this.bannerEvent.publishTo(
      rows
        .filter((row) => row.hasBanner)
        .map((row) => ({ userId: row.userId, reference: toReference(row) })),
    );
    await this.pushes.enqueuePushes(rows.filter((row) => row.isPushed).map((row) => row.id));
    await this.mailQueue.enqueueJobs(
      rows
        .filter((row) => row.isEmailed)
        .map((row) => ({
          ...toReference(row),
          attachment: row.attachment,
          parcelReference: row.parcelReference,
        })),
    );
  }

  private async renderNotifications(
    notifications: Notification[],
  ): Promise<RenderedNotification[]> {
    const recipients = await this.repository.findRecipients(
      notifications.map(({ userId }) => userId),
    );
    const recipientsById = new Map(recipients.map((recipient) => [recipient.id, recipient]));
    return notifications.flatMap((notification) => {
      const { userId, group, path, texts, isEmailed = false, isEmailOnly = false } = notification;
      const recipient = recipientsById.get(userId);
      if (!recipient) {
        return [];
      }
      const isPushed = !isEmailOnly && !recipient.mutedGroups.includes(group);
      return {
        id: randomUUID(),
        userId,
        group,
        ...texts[recipient.locale],
        url: `hayon://${path}`,
        createdAt: this.clock.now(),
        parcelReference: notification.parcelReference,
        hasBanner: isPushed && !notification.isPushOnly,
        isPushed,
        isEmailed: isEmailed || isEmailOnly,
        attachment: notification.attachment,
      };
    });
  }

  private async loadBanner({ notificationId }: NotificationReference): Promise<object | undefined> {
    const row = await this.repository.findNotification(notificationId);
    return row && bannerSchema.parse(row.notification);
  }

  private async sendMail({ notificationId, attachment, parcelReference }: MailJob): Promise<void> {
    const row = await this.repository.findNotification(notificationId);
    if (!row?.email) {
      return;
    }
    const {
      locale,
      notification: { userId, title, body },
    } = row;
    const generateFile = attachment && this.attachmentSources.get(attachment.sourceName);
    await this.mailer.sendMail({
      ...renderMail({
        to: row.email,
        locale,
        subject: title,
        heading: title,
        body,
        parcelReference,
      }),
      attachments: generateFile && [await generateFile({ id: userId, locale }, attachment.fileId)],
    });
  }
}
