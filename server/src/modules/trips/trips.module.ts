import { Module } from '@nestjs/common';

import { OffersModule } from '../offers/offers.module.js';
import { SearchModule } from '../search/search.module.js';
import { TripsController } from './trips.controller.js';
import { TripsRepository } from './trips.repository.js';
import { TripsService } from './trips.service.js';

@Module({
  imports: [OffersModule, SearchModule],
  controllers: [TripsController],
  providers: [TripsService, TripsRepository],
})
export class TripsModule {}
