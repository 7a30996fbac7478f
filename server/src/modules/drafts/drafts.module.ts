import { Module } from '@nestjs/common';

import { ParcelsModule } from '../parcels/parcels.module.js';
import { PhotosModule } from '../photos/photos.module.js';
import { PlacesModule } from '../places/places.module.js';
import { RealtimeModule } from '../realtime/realtime.module.js';
import { UsersModule } from '../users/users.module.js';
import { DraftsController } from './drafts.controller.js';
import { DraftsRepository } from './drafts.repository.js';
import { DraftsService } from './drafts.service.js';
import { ParcelCopiesService } from './parcel-copies.service.js';
import { RepublishingController } from './republishing.controller.js';
import { RepublishingService } from './republishing.service.js';

@Module({
  imports: [ParcelsModule, PhotosModule, PlacesModule, RealtimeModule, UsersModule],
  controllers: [DraftsController, RepublishingController],
  providers: [DraftsRepository, DraftsService, ParcelCopiesService, RepublishingService],
})
export class DraftsModule {}
