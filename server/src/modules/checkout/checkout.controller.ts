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
  type Receipt,
  receiptSchema,
} from './checkout.schemas.js';
import { CheckoutService } from './checkout.service.js';
import { ReceiptsService } from './receipts.service.js';

@Controller('parcels/:parcelId')
export class CheckoutController {
  constructor(
    private readonly checkout: CheckoutService,
    private readonly receipts: ReceiptsService,
  ) {}

  @Get('checkout')
  @Returns(checkoutSchema)
  getCheckout(
    @CurrentUser() user: UserRow,
    @IdParam('parcelId') parcelId: string,
  ): Promise<Checkout> {
    return this.checkout.getCheckout(user.id, parcelId);
  }

  @Post('checkout')
  @Returns(paymentResultSchema)
  payForParcel(
    @CurrentUser() user: UserRow,
    @IdParam('parcelId') parcelId: string,
    @Body({ schema: paymentFormSchema }) form: PaymentForm,
  ): Promise<PaymentResult> {
    return this.checkout.payForParcel(user.id, parcelId, form);
  }

  @Get('receipt')
  @Returns(receiptSchema)
  getReceipt(
    @CurrentUser() user: UserRow,
    @IdParam('parcelId') parcelId: string,
  ): Promise<Receipt> {
    return this.receipts.getReceipt(user.id, parcelId);
  }
}
