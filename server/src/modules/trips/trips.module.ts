import { Module } from '@nestjs/common';

import { OffersModule } from '../offers/offers.module.js';
import { RoutingModule } from '../routing/routing.module.js';
import { SearchModule } from '../search/search.module.js';
import { DeliveryDaysService } from './delivery-days.service.js';
import { TripOffersService } from './trip-offers.service.js';
import { TripPlansService } from './trip-plans.service.js';
import { TripsController } from './trips.controller.js';
import { TripsRepository } from './trips.repository.js';

@Module({
  imports: [OffersModule, RoutingModule, SearchModule],
  controllers: [TripsController],
  providers: [DeliveryDaysService, TripOffersService, TripPlansService, TripsRepository],
})
export class TripsModule {}
