import { Module } from '@nestjs/common';

import { JobsModule } from '../jobs/jobs.module.js';
import { LedgerModule } from '../ledger/ledger.module.js';
import { OperationsRepository } from './operations.repository.js';
import { OperationsService } from './operations.service.js';
import { PaymentsRepository } from './payments.repository.js';
import { PaymentsService } from './payments.service.js';

@Module({
  imports: [JobsModule, LedgerModule],
  providers: [PaymentsService, PaymentsRepository, OperationsService, OperationsRepository],
  exports: [PaymentsService, OperationsService],
})
export class PaymentsModule {}
