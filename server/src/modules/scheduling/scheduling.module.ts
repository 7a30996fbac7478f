import { Module } from '@nestjs/common';

import { JobsModule } from '../jobs/jobs.module.js';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { ParcelsModule } from '../parcels/parcels.module.js';
import { RealtimeModule } from '../realtime/realtime.module.js';
import { UsersModule } from '../users/users.module.js';
import { ProposalExpiryService } from './proposal-expiry.service.js';
import { ScheduleEventsService } from './schedule-events.service.js';
import { ScheduleProposalsRepository } from './schedule-proposals.repository.js';
import { ScheduleProposalsService } from './schedule-proposals.service.js';
import { SchedulesService } from './schedules.service.js';
import { SchedulingController } from './scheduling.controller.js';

@Module({
  imports: [JobsModule, NotificationsModule, ParcelsModule, RealtimeModule, UsersModule],
  controllers: [SchedulingController],
  providers: [
    ProposalExpiryService,
    ScheduleEventsService,
    ScheduleProposalsRepository,
    ScheduleProposalsService,
    SchedulesService,
  ],
  exports: [ScheduleEventsService],
})
export class SchedulingModule {}
