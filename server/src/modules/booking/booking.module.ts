import { Module } from '@nestjs/common';

import { CardsModule } from '../cards/cards.module.js';
import { InvoicesModule } from '../invoices/invoices.module.js';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { OffersModule } from '../offers/offers.module.js';
import { ParcelsModule } from '../parcels/parcels.module.js';
import { PaymentsModule } from '../payments/payments.module.js';
import { UsersModule } from '../users/users.module.js';
import { BookingService } from './booking.service.js';

@Module({
  imports: [
    CardsModule,
    InvoicesModule,
    NotificationsModule,
    OffersModule,
    ParcelsModule,
    PaymentsModule,
    UsersModule,
  ],
  providers: [BookingService],
  exports: [BookingService],
})
export class BookingModule {}
