import { Module } from '@nestjs/common';

import { JobsModule } from '../jobs/jobs.module.js';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { ParcelsModule } from '../parcels/parcels.module.js';
import { RealtimeModule } from '../realtime/realtime.module.js';
import { UsersModule } from '../users/users.module.js';
import { OfferEventsService } from './offer-events.service.js';
import { OfferExpiryService } from './offer-expiry.service.js';
import { OffersController } from './offers.controller.js';
import { OffersRepository } from './offers.repository.js';
import { OffersService } from './offers.service.js';
import { ReservationsService } from './reservations.service.js';

@Module({
  imports: [JobsModule, NotificationsModule, ParcelsModule, RealtimeModule, UsersModule],
  controllers: [OffersController],
  providers: [
    OffersService,
    OffersRepository,
    OfferEventsService,
    OfferExpiryService,
    ReservationsService,
  ],
  exports: [OffersService, OffersRepository, OfferEventsService, ReservationsService],
})
export class OffersModule {}
