import { Module } from '@nestjs/common';

import { JobsModule } from '../jobs/jobs.module.js';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { ParcelsModule } from '../parcels/parcels.module.js';
import { SearchModule } from '../search/search.module.js';
import { UsersModule } from '../users/users.module.js';
import { AlertMatchingRepository } from './alert-matching.repository.js';
import { AlertMatchingService } from './alert-matching.service.js';
import { AlertsController } from './alerts.controller.js';
import { AlertsRepository } from './alerts.repository.js';
import { AlertsService } from './alerts.service.js';

@Module({
  imports: [JobsModule, NotificationsModule, ParcelsModule, SearchModule, UsersModule],
  controllers: [AlertsController],
  providers: [AlertsRepository, AlertsService, AlertMatchingRepository, AlertMatchingService],
  exports: [AlertMatchingService],
})
export class AlertsModule {}
