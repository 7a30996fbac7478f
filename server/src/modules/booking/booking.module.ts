import { Module } from '@nestjs/common';

import { NotificationsModule } from '../notifications/notifications.module.js';
import { OffersModule } from '../offers/offers.module.js';
import { ParcelsModule } from '../parcels/parcels.module.js';
import { PaymentsModule } from '../payments/payments.module.js';
import { BookingService } from './booking.service.js';

@Module({
  imports: [NotificationsModule, OffersModule, ParcelsModule, PaymentsModule],
  providers: [BookingService],
  exports: [BookingService],
})
export class BookingModule {}
