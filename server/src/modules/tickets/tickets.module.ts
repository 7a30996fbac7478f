import { Module } from '@nestjs/common';

import { AuditModule } from '../audit/audit.module.js';
import { ChatModule } from '../chat/chat.module.js';
import { HandoverModule } from '../handover/handover.module.js';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { ParcelsModule } from '../parcels/parcels.module.js';
import { PhotosModule } from '../photos/photos.module.js';
import { RealtimeModule } from '../realtime/realtime.module.js';
import { UsersModule } from '../users/users.module.js';
import { AgentTicketsController } from './agent-tickets.controller.js';
import { AgentTicketsService } from './agent-tickets.service.js';
import { ReportedChatsRepository } from './reported-chats.repository.js';
import { ReportsService } from './reports.service.js';
import { TicketCreationService } from './ticket-creation.service.js';
import { TicketMessagesRepository } from './ticket-messages.repository.js';
import { TicketThreadsService } from './ticket-threads.service.js';
import { TicketsController } from './tickets.controller.js';
import { TicketsRepository } from './tickets.repository.js';
import { TicketsService } from './tickets.service.js';

@Module({
  imports: [
    AuditModule,
    ChatModule,
    HandoverModule,
    NotificationsModule,
    ParcelsModule,
    PhotosModule,
    RealtimeModule,
    UsersModule,
  ],
  controllers: [TicketsController, AgentTicketsController],
  providers: [
    AgentTicketsService,
    ReportedChatsRepository,
    ReportsService,
    TicketCreationService,
    TicketMessagesRepository,
    TicketsRepository,
    TicketsService,
    TicketThreadsService,
  ],
  exports: [TicketsRepository, TicketThreadsService],
})
export class TicketsModule {}
