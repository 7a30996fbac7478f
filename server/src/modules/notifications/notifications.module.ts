import { Module } from '@nestjs/common';

import { JobsModule } from '../jobs/jobs.module.js';
import { RealtimeModule } from '../realtime/realtime.module.js';
import { DeviceTokensRepository } from './device-tokens.repository.js';
import { NotificationsController } from './notifications.controller.js';
import { NotificationsRepository } from './notifications.repository.js';
import { NotificationsService } from './notifications.service.js';
import { PushesService } from './pushes.service.js';

@Module({
  imports: [JobsModule, RealtimeModule],
  controllers: [NotificationsController],
  providers: [NotificationsService, NotificationsRepository, DeviceTokensRepository, PushesService],
  exports: [NotificationsService],
})
export class NotificationsModule {}
