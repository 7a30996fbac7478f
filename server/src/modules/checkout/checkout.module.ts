import { Module } from '@nestjs/common';

import { BookingModule } from '../booking/booking.module.js';
import { CardsModule } from '../cards/cards.module.js';
import { ChargebacksModule } from '../chargebacks/chargebacks.module.js';
import { GatewayModule } from '../gateway/gateway.module.js';
import { OffersModule } from '../offers/offers.module.js';
import { ParcelsModule } from '../parcels/parcels.module.js';
import { PaymentsModule } from '../payments/payments.module.js';
import { UsersModule } from '../users/users.module.js';
import { CheckoutController } from './checkout.controller.js';
import { CheckoutService } from './checkout.service.js';
import { PaymentAttemptsService } from './payment-attempts.service.js';
import { ReceiptsService } from './receipts.service.js';

@Module({
  imports: [
    BookingModule,
    CardsModule,
    ChargebacksModule,
    GatewayModule,
    OffersModule,
    ParcelsModule,
    PaymentsModule,
    UsersModule,
  ],
  controllers: [CheckoutController],
  providers: [CheckoutService, PaymentAttemptsService, ReceiptsService],
})
export class CheckoutModule {}
