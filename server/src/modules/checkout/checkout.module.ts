import { Module } from '@nestjs/common';

import { NotificationsModule } from '../notifications/notifications.module.js';
import { OffersModule } from '../offers/offers.module.js';
import { ParcelsModule } from '../parcels/parcels.module.js';
import { PaymentsModule } from '../payments/payments.module.js';
import { UsersModule } from '../users/users.module.js';
import { BookingService } from './booking.service.js';
import { CheckoutController } from './checkout.controller.js';
import { CheckoutService } from './checkout.service.js';
import { ReceiptsService } from './receipts.service.js';

@Module({
  imports: [NotificationsModule, OffersModule, ParcelsModule, PaymentsModule, UsersModule],
  controllers: [CheckoutController],
  providers: [CheckoutService, BookingService, ReceiptsService],
})
export class CheckoutModule {}
