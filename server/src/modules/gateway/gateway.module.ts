import { Module } from '@nestjs/common';

import { BookingModule } from '../booking/booking.module.js';
import { CancellationModule } from '../cancellation/cancellation.module.js';
import { ChargebacksModule } from '../chargebacks/chargebacks.module.js';
import { JobsModule } from '../jobs/jobs.module.js';
import { PaymentsModule } from '../payments/payments.module.js';
import { WalletModule } from '../wallet/wallet.module.js';
import { GatewayEventsRepository } from './gateway-events.repository.js';
import { GatewayEventsService } from './gateway-events.service.js';
import { OperationRunner } from './operation-runner.js';

@Module({
  imports: [
    BookingModule,
    CancellationModule,
    ChargebacksModule,
    JobsModule,
    PaymentsModule,
    WalletModule,
  ],
  providers: [OperationRunner, GatewayEventsService, GatewayEventsRepository],
  exports: [OperationRunner, GatewayEventsService],
})
export class GatewayModule {}
