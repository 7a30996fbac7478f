import { Module } from '@nestjs/common';

import { JobsModule } from '../jobs/jobs.module.js';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { OffersModule } from '../offers/offers.module.js';
import { ParcelsModule } from '../parcels/parcels.module.js';
import { PhotosModule } from '../photos/photos.module.js';
import { RealtimeModule } from '../realtime/realtime.module.js';
import { SchedulingModule } from '../scheduling/scheduling.module.js';
import { UsersModule } from '../users/users.module.js';
import { ChatGateway } from './chat.gateway.js';
import { ConversationEventsRepository } from './conversation-events.repository.js';
import { ConversationEventsService } from './conversation-events.service.js';
import { ConversationUpdatesService } from './conversation-updates.service.js';
import { ConversationsController } from './conversations.controller.js';
import { ConversationsRepository } from './conversations.repository.js';
import { ConversationsService } from './conversations.service.js';
import { MessagePushesRepository } from './message-pushes.repository.js';
import { MessagePushesService } from './message-pushes.service.js';
import { MessagesRepository } from './messages.repository.js';
import { MessagesService } from './messages.service.js';

@Module({
  imports: [
    JobsModule,
    NotificationsModule,
    OffersModule,
    ParcelsModule,
    PhotosModule,
    RealtimeModule,
    SchedulingModule,
    UsersModule,
  ],
  controllers: [ConversationsController],
  providers: [
    ChatGateway,
    ConversationEventsRepository,
    ConversationEventsService,
    ConversationUpdatesService,
    ConversationsRepository,
    ConversationsService,
    MessagePushesRepository,
    MessagePushesService,
    MessagesRepository,
    MessagesService,
  ],
  exports: [ConversationsService],
})
export class ChatModule {}
