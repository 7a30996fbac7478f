import { Module } from '@nestjs/common';

import { JobsModule } from '../jobs/jobs.module.js';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { ParcelsModule } from '../parcels/parcels.module.js';
import { PaymentsModule } from '../payments/payments.module.js';
import { RealtimeModule } from '../realtime/realtime.module.js';
import { UsersModule } from '../users/users.module.js';
import { EarlierBiddersService } from './earlier-bidders.service.js';
import { NegotiationController } from './negotiation.controller.js';
import { NegotiationService } from './negotiation.service.js';
import { OfferEventsService } from './offer-events.service.js';
import { OfferExpiryService } from './offer-expiry.service.js';
import { OfferListsService } from './offer-lists.service.js';
import { OffersController } from './offers.controller.js';
import { OffersRepository } from './offers.repository.js';
import { OffersService } from './offers.service.js';
import { PriceProposalEventsService } from './price-proposal-events.service.js';
import { ReservationsService } from './reservations.service.js';

@Module({
  imports: [
    JobsModule,
    NotificationsModule,
    ParcelsModule,
    PaymentsModule,
    RealtimeModule,
    UsersModule,
  ],
  controllers: [OffersController, NegotiationController],
  providers: [
    OffersService,
    OffersRepository,
    OfferEventsService,
    OfferExpiryService,
    OfferListsService,
    EarlierBiddersService,
    NegotiationService,
    PriceProposalEventsService,
    ReservationsService,
  ],
  exports: [
    OffersService,
    OffersRepository,
    OfferEventsService,
    OfferExpiryService,
    PriceProposalEventsService,
    ReservationsService,
  ],
})
export class OffersModule {}
