import { Module } from '@nestjs/common';

import { JobsModule } from '../jobs/jobs.module.js';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { ParcelsModule } from '../parcels/parcels.module.js';
import { PaymentsModule } from '../payments/payments.module.js';
import { UsersModule } from '../users/users.module.js';
import { CompletionController } from './completion.controller.js';
import { CompletionRepository } from './completion.repository.js';
import { CompletionService } from './completion.service.js';

@Module({
  imports: [JobsModule, NotificationsModule, ParcelsModule, PaymentsModule, UsersModule],
  controllers: [CompletionController],
  providers: [CompletionService, CompletionRepository],
  exports: [CompletionService],
})
export class CompletionModule {}
