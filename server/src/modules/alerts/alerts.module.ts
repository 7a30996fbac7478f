import { Module } from '@nestjs/common';

import { JobsModule } from '../jobs/jobs.module.js';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { ParcelsModule } from '../parcels/parcels.module.js';
import { RoutingModule } from '../routing/routing.module.js';
import { SearchModule } from '../search/search.module.js';
import { UsersModule } from '../users/users.module.js';
import { AlertMatchingRepository } from './alert-matching.repository.js';
import { AlertMatchingService } from './alert-matching.service.js';
import { AlertPushQuotaRepository } from './alert-push-quota.repository.js';
import { AlertsController } from './alerts.controller.js';
import { AlertsRepository } from './alerts.repository.js';
import { AlertsService } from './alerts.service.js';
import { SummariesRepository } from './summaries/summaries.repository.js';
import { SummariesService } from './summaries/summaries.service.js';

@Module({
  imports: [
    JobsModule,
    NotificationsModule,
    ParcelsModule,
    RoutingModule,
    SearchModule,
    UsersModule,
  ],
  controllers: [AlertsController],
  providers: [
    AlertsRepository,
    AlertsService,
    AlertMatchingRepository,
    AlertMatchingService,
    AlertPushQuotaRepository,
    SummariesRepository,
    SummariesService,
  ],
  exports: [AlertMatchingService],
})
export class AlertsModule {}
