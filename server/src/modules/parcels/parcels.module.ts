import { Module } from '@nestjs/common';

import { PaymentsModule } from '../payments/payments.module.js';
import { PhotosModule } from '../photos/photos.module.js';
import { PlacesModule } from '../places/places.module.js';
import { RealtimeModule } from '../realtime/realtime.module.js';
import { RoutingModule } from '../routing/routing.module.js';
import { UsersModule } from '../users/users.module.js';
import { ParcelCommandsService } from './parcel-commands.service.js';
import { ParcelStatusService } from './parcel-status.service.js';
import { ParcelWritesRepository } from './parcel-writes.repository.js';
import { ParcelsController } from './parcels.controller.js';
import { ParcelsRepository } from './parcels.repository.js';
import { PostingService } from './posting.service.js';
import { ShipmentsController } from './shipments.controller.js';
import { ShipmentsService } from './shipments.service.js';
import { StopsService } from './stops.service.js';

@Module({
  imports: [PaymentsModule, PhotosModule, PlacesModule, RealtimeModule, RoutingModule, UsersModule],
  controllers: [ParcelsController, ShipmentsController],
  providers: [
    ParcelsRepository,
    ParcelWritesRepository,
    ParcelCommandsService,
    ParcelStatusService,
    PostingService,
    ShipmentsService,
    StopsService,
  ],
  exports: [
    ParcelsRepository,
    ParcelCommandsService,
    ParcelStatusService,
    PostingService,
    StopsService,
    ShipmentsService,
  ],
})
export class ParcelsModule {}
