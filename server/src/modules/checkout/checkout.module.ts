import { Module } from '@nestjs/common';

import { GatewayModule } from '../gateway/gateway.module.js';
import { OffersModule } from '../offers/offers.module.js';
import { ParcelsModule } from '../parcels/parcels.module.js';
import { PaymentsModule } from '../payments/payments.module.js';
import { UsersModule } from '../users/users.module.js';
import { CheckoutController } from './checkout.controller.js';
import { CheckoutService } from './checkout.service.js';
import { ReceiptsService } from './receipts.service.js';

@Module({
  imports: [GatewayModule, OffersModule, ParcelsModule, PaymentsModule, UsersModule],
  controllers: [CheckoutController],
  providers: [CheckoutService, ReceiptsService],
})
export class CheckoutModule {}
