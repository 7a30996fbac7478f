import { Module } from '@nestjs/common';

import { JobsModule } from '../jobs/jobs.module.js';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { OffersModule } from '../offers/offers.module.js';
import { ParcelsModule } from '../parcels/parcels.module.js';
import { SchedulingModule } from '../scheduling/scheduling.module.js';
import { ReminderPlanningService } from './reminder-planning.service.js';
import { RemindersRepository } from './reminders.repository.js';
import { RemindersService } from './reminders.service.js';

@Module({
  imports: [JobsModule, NotificationsModule, OffersModule, ParcelsModule, SchedulingModule],
  providers: [ReminderPlanningService, RemindersRepository, RemindersService],
})
export class RemindersModule {}
