import { Module } from '@nestjs/common';

import { DriverPositionsModule } from '../driver-positions/driver-positions.module.js';
import { ParcelsModule } from '../parcels/parcels.module.js';
import { PhotosModule } from '../photos/photos.module.js';
import { UsersModule } from '../users/users.module.js';
import { TrackingLinksController } from './tracking-links.controller.js';
import { TrackingLinksRepository } from './tracking-links.repository.js';
import { TrackingLinksService } from './tracking-links.service.js';
import { TrackingPageController } from './tracking-page.controller.js';

@Module({
  imports: [DriverPositionsModule, ParcelsModule, PhotosModule, UsersModule],
  controllers: [TrackingLinksController, TrackingPageController],
  providers: [TrackingLinksRepository, TrackingLinksService],
})
export class TrackingModule {}
