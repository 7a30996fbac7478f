import { Module } from '@nestjs/common';

import { LedgerModule } from '../ledger/ledger.module.js';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { ParcelsModule } from '../parcels/parcels.module.js';
import { PaymentsModule } from '../payments/payments.module.js';
import { RealtimeModule } from '../realtime/realtime.module.js';
import { UsersModule } from '../users/users.module.js';
import { WalletModule } from '../wallet/wallet.module.js';
import { ChargebacksRepository } from './chargebacks.repository.js';
import { ChargebacksService } from './chargebacks.service.js';
import { HeldEarningsService } from './held-earnings.service.js';
import { RefundOffsetsService } from './refund-offsets.service.js';

@Module({
  imports: [
    LedgerModule,
    NotificationsModule,
    ParcelsModule,
    PaymentsModule,
    RealtimeModule,
    UsersModule,
    WalletModule,
  ],
  providers: [ChargebacksService, ChargebacksRepository, HeldEarningsService, RefundOffsetsService],
  exports: [ChargebacksService, ChargebacksRepository],
})
export class ChargebacksModule {}
