import { Module } from '@nestjs/common';

import { AuditModule } from '../audit/audit.module.js';
import { CancellationModule } from '../cancellation/cancellation.module.js';
import { ChatModule } from '../chat/chat.module.js';
import { CompletionModule } from '../completion/completion.module.js';
import { LedgerModule } from '../ledger/ledger.module.js';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { ParcelsModule } from '../parcels/parcels.module.js';
import { PaymentsModule } from '../payments/payments.module.js';
import { PhotosModule } from '../photos/photos.module.js';
import { RealtimeModule } from '../realtime/realtime.module.js';
import { TicketsModule } from '../tickets/tickets.module.js';
import { UsersModule } from '../users/users.module.js';
import { AgentDisputesController } from './agent-disputes.controller.js';
import { AgentDisputesService } from './agent-disputes.service.js';
import { DisputeOpeningService } from './dispute-opening.service.js';
import { DisputesController } from './disputes.controller.js';
import { DisputesRepository } from './disputes.repository.js';
import { DisputesService } from './disputes.service.js';
import { ParcelRecordsRepository } from './parcel-records.repository.js';
import { ParcelRecordsService } from './parcel-records.service.js';
import { SettlementsService } from './settlements.service.js';

@Module({
  imports: [
    AuditModule,
    CancellationModule,
    ChatModule,
    CompletionModule,
    LedgerModule,
    NotificationsModule,
    ParcelsModule,
    PaymentsModule,
    PhotosModule,
    RealtimeModule,
    TicketsModule,
    UsersModule,
  ],
  controllers: [DisputesController, AgentDisputesController],
  providers: [
    AgentDisputesService,
    DisputesRepository,
    DisputeOpeningService,
    DisputesService,
    ParcelRecordsRepository,
    ParcelRecordsService,
    SettlementsService,
  ],
  exports: [ParcelRecordsService],
})
export class DisputesModule {}
