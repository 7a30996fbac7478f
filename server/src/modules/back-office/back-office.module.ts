import { Module } from '@nestjs/common';

import { AuditModule } from '../audit/audit.module.js';
import { AuthModule } from '../auth/auth.module.js';
import { CancellationModule } from '../cancellation/cancellation.module.js';
import { DisputesModule } from '../disputes/disputes.module.js';
import { HandoverModule } from '../handover/handover.module.js';
import { LedgerModule } from '../ledger/ledger.module.js';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { ParcelsModule } from '../parcels/parcels.module.js';
import { PaymentsModule } from '../payments/payments.module.js';
import { RealtimeModule } from '../realtime/realtime.module.js';
import { TicketsModule } from '../tickets/tickets.module.js';
import { UsersModule } from '../users/users.module.js';
import { WalletModule } from '../wallet/wallet.module.js';
import { AgentParcelsController } from './agent-parcels.controller.js';
import { AgentParcelsRepository } from './agent-parcels.repository.js';
import { AgentParcelsService } from './agent-parcels.service.js';
import { AgentRolesService } from './agent-roles.service.js';
import { AgentUsersController } from './agent-users.controller.js';
import { AgentUsersRepository } from './agent-users.repository.js';
import { AgentUsersService } from './agent-users.service.js';
import { AgreementEventsRepository } from './agreement-events.repository.js';
import { OverviewController } from './overview.controller.js';
import { OverviewRepository } from './overview.repository.js';
import { ParcelActionsService } from './parcel-actions.service.js';
import { RefusedOperationsController } from './refused-operations.controller.js';
import { RefusedOperationsRepository } from './refused-operations.repository.js';
import { RefusedOperationsService } from './refused-operations.service.js';
import { SecondFactorController } from './second-factor.controller.js';
import { SecondFactorService } from './second-factor.service.js';
import { SecondFactorsRepository } from './second-factors.repository.js';
import { SuspensionsService } from './suspensions.service.js';

@Module({
  imports: [
    AuditModule,
    AuthModule,
    CancellationModule,
    DisputesModule,
    HandoverModule,
    LedgerModule,
    NotificationsModule,
    ParcelsModule,
    PaymentsModule,
    RealtimeModule,
    TicketsModule,
    UsersModule,
    WalletModule,
  ],
  controllers: [
    AgentParcelsController,
    AgentUsersController,
    OverviewController,
    RefusedOperationsController,
    SecondFactorController,
  ],
  providers: [
    AgentParcelsRepository,
    AgentParcelsService,
    AgentRolesService,
    AgentUsersRepository,
    AgentUsersService,
    AgreementEventsRepository,
    OverviewRepository,
    ParcelActionsService,
    RefusedOperationsRepository,
    RefusedOperationsService,
    SecondFactorService,
    SecondFactorsRepository,
    SuspensionsService,
  ],
})
export class BackOfficeModule {}
