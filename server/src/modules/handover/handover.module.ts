import { Module } from '@nestjs/common';

import { NotificationsModule } from '../notifications/notifications.module.js';
import { ParcelsModule } from '../parcels/parcels.module.js';
import { PhotosModule } from '../photos/photos.module.js';
import { HandoverController } from './handover.controller.js';
import { HandoverRepository } from './handover.repository.js';
import { HandoverService } from './handover.service.js';
import { RouteSheetsService } from './route-sheets.service.js';

@Module({
  imports: [NotificationsModule, ParcelsModule, PhotosModule],
  controllers: [HandoverController],
  providers: [HandoverService, HandoverRepository, RouteSheetsService],
  exports: [HandoverService, HandoverRepository],
})
export class HandoverModule {}
