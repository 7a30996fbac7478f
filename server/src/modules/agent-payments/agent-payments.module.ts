import { Module } from '@nestjs/common';

import { AuditModule } from '../audit/audit.module.js';
import { ChargebacksModule } from '../chargebacks/chargebacks.module.js';
import { ParcelsModule } from '../parcels/parcels.module.js';
import { RealtimeModule } from '../realtime/realtime.module.js';
import { UsersModule } from '../users/users.module.js';
import { WalletModule } from '../wallet/wallet.module.js';
import { AgentChargebacksController } from './agent-chargebacks.controller.js';
import { AgentChargebacksRepository } from './agent-chargebacks.repository.js';
import { AgentChargebacksService } from './agent-chargebacks.service.js';
import { AgentWalletsController } from './agent-wallets.controller.js';
import { AgentWalletsService } from './agent-wallets.service.js';

@Module({
  imports: [
    AuditModule,
    ChargebacksModule,
    ParcelsModule,
    RealtimeModule,
    UsersModule,
    WalletModule,
  ],
  controllers: [AgentChargebacksController, AgentWalletsController],
  providers: [AgentChargebacksRepository, AgentChargebacksService, AgentWalletsService],
})
export class AgentPaymentsModule {}
