import { Injectable } from '@nestjs/common';

import { Clock } from '../../common/clock.js';
import { Database } from '../../database/database.js';
import type { MessageRow } from '../../database/schema/chat.js';
import { DeadlinesService } from '../jobs/deadlines.service.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import { createMessageNotification } from './chat.notifications.js';
import { MessagePushesRepository } from './message-pushes.repository.js';

@Injectable()
export class MessagePushesService {
  constructor(
    private readonly repository: MessagePushesRepository,
    private readonly notifications: NotificationsService,
    private readonly database: Database,
    private readonly clock: Clock,
    deadlines: DeadlinesService,
  ) {
    deadlines.registerDeadline({
      name: 'push_unread_messages',
      findOverdueIds: (now) => repository.findConversationIdsWithDuePush(now),
      processOverdue: (conversationId) => this.pushUnreadMessages(conversationId),
    });
  }

  /** Sends each recipient one push, for the last of `messages`, which share a conversation. */
  async pushMessages(messages: MessageRow[]): Promise<void> {
    const latestMessages = await this.repository.listLatestMessages(messages.map(({ id }) => id));
    await this.notifications.sendNotifications(latestMessages.map(createMessageNotification));
  }

  private pushUnreadMessages(conversationId: string): Promise<void> {
    return this.database.runInTransaction(async () => {
      await this.pushMessages(
        await this.repository.claimDuePushes(conversationId, this.clock.now()),
      );
    });
  }
}
