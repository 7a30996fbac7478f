import { Module } from '@nestjs/common';

import { JobsModule } from '../jobs/jobs.module.js';
import { LedgerModule } from '../ledger/ledger.module.js';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { ParcelsModule } from '../parcels/parcels.module.js';
import { PaymentsModule } from '../payments/payments.module.js';
import { RealtimeModule } from '../realtime/realtime.module.js';
import { UsersModule } from '../users/users.module.js';
import { CreditsRepository } from './credits.repository.js';
import { PayoutAccountsRepository } from './payout-accounts.repository.js';
import { PayoutAccountsService } from './payout-accounts.service.js';
import { PayoutOutcomesService } from './payout-outcomes.service.js';
import { PayoutsRepository } from './payouts.repository.js';
import { PayoutsService } from './payouts.service.js';
import { VerificationService } from './verification.service.js';
import { WalletController } from './wallet.controller.js';
import { WalletRepository } from './wallet.repository.js';
import { WalletService } from './wallet.service.js';
import { WalletClosureService } from './wallet-closure.service.js';
import { WalletUpdatesService } from './wallet-updates.service.js';

@Module({
  imports: [
    JobsModule,
    LedgerModule,
    NotificationsModule,
    ParcelsModule,
    PaymentsModule,
    RealtimeModule,
    UsersModule,
  ],
  controllers: [WalletController],
  providers: [
    WalletService,
    WalletRepository,
    WalletClosureService,
    WalletUpdatesService,
    CreditsRepository,
    VerificationService,
    PayoutsService,
    PayoutsRepository,
    PayoutOutcomesService,
    PayoutAccountsService,
    PayoutAccountsRepository,
  ],
  exports: [
    PayoutAccountsService,
    VerificationService,
    WalletService,
    WalletClosureService,
    PayoutsService,
    PayoutOutcomesService,
    PayoutAccountsRepository,
  ],
})
export class WalletModule {}
