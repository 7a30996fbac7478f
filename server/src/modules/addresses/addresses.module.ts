import { Module } from '@nestjs/common';

import { ParcelsModule } from '../parcels/parcels.module.js';
import { PlacesModule } from '../places/places.module.js';
import { RealtimeModule } from '../realtime/realtime.module.js';
import { UsersModule } from '../users/users.module.js';
import { AddressesController } from './addresses.controller.js';
import { AddressesRepository } from './addresses.repository.js';
import { AddressesService } from './addresses.service.js';

@Module({
  imports: [ParcelsModule, PlacesModule, RealtimeModule, UsersModule],
  controllers: [AddressesController],
  providers: [AddressesRepository, AddressesService],
})
export class AddressesModule {}
