import { Module } from '@nestjs/common';

import { LedgerModule } from '../ledger/ledger.module.js';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { ParcelsModule } from '../parcels/parcels.module.js';
import { PaymentsModule } from '../payments/payments.module.js';
import { RealtimeModule } from '../realtime/realtime.module.js';
import { UsersModule } from '../users/users.module.js';
import { ChargebacksRepository } from './chargebacks.repository.js';
import { ChargebacksService } from './chargebacks.service.js';

@Module({
  imports: [
    LedgerModule,
    NotificationsModule,
    ParcelsModule,
    PaymentsModule,
    RealtimeModule,
    UsersModule,
  ],
  providers: [ChargebacksService, ChargebacksRepository],
  exports: [ChargebacksService, ChargebacksRepository],
})
export class ChargebacksModule {}
