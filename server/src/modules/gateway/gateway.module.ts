import { Module } from '@nestjs/common';

import { BookingModule } from '../booking/booking.module.js';
import { CancellationModule } from '../cancellation/cancellation.module.js';
import { JobsModule } from '../jobs/jobs.module.js';
import { PaymentsModule } from '../payments/payments.module.js';
import { WalletModule } from '../wallet/wallet.module.js';
import { OperationRunner } from './operation-runner.js';

@Module({
  imports: [BookingModule, CancellationModule, JobsModule, PaymentsModule, WalletModule],
  providers: [OperationRunner],
  exports: [OperationRunner],
})
export class GatewayModule {}
