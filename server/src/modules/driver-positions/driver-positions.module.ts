import { Module } from '@nestjs/common';

import { AuthModule } from '../auth/auth.module.js';
import { JobsModule } from '../jobs/jobs.module.js';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { ParcelsModule } from '../parcels/parcels.module.js';
import { RealtimeModule } from '../realtime/realtime.module.js';
import { RoutingModule } from '../routing/routing.module.js';
import { ArrivalNoticesRepository } from './arrival-notices.repository.js';
import { ArrivalNoticesService } from './arrival-notices.service.js';
import { ArrivalsService } from './arrivals.service.js';
import { DriverPositionsController } from './driver-positions.controller.js';
import { DriverPositionsRepository } from './driver-positions.repository.js';
import { PositionReportsService } from './position-reports.service.js';
import { SharingService } from './sharing.service.js';

@Module({
  imports: [
    AuthModule,
    JobsModule,
    NotificationsModule,
    ParcelsModule,
    RealtimeModule,
    RoutingModule,
  ],
  controllers: [DriverPositionsController],
  providers: [
    ArrivalNoticesRepository,
    ArrivalNoticesService,
    ArrivalsService,
    DriverPositionsRepository,
    PositionReportsService,
    SharingService,
  ],
  exports: [ArrivalsService],
})
export class DriverPositionsModule {}
