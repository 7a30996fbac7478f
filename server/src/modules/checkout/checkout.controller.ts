import { Body, Controller, Get, Post } from '@nestjs/common';

import { CurrentUser, IdParam, Returns } from '../../common/route.decorators.js';
import type { UserRow } from '../../database/schema/users.js';
import {
  type Checkout,
  checkoutSchema,
  type PaymentForm,
  paymentFormSchema,
  type PaymentResult,
  paymentResultSchema,
} from './checkout.schemas.js';
import { CheckoutService } from './checkout.service.js';

@Controller('parcels/:parcelId/checkout')
export class CheckoutController {
  constructor(private readonly checkout: CheckoutService) {}

  @Get()
  @Returns(checkoutSchema)
  getCheckout(
    @CurrentUser() user: UserRow,
    @IdParam('parcelId') parcelId: string,
  ): Promise<Checkout> {
    return this.checkout.getCheckout(user.id, parcelId);
  }

  @Post()
  @Returns(paymentResultSchema)
  payForParcel(
    @CurrentUser() user: UserRow,
    @IdParam('parcelId') parcelId: string,
    @Body({ schema: paymentFormSchema }) form: PaymentForm,
  ): Promise<PaymentResult> {
    return this.checkout.payForParcel(user.id, parcelId, form.cardToken);
  }
}
