import { Body, Controller, Get, Post, Put, Query, UseGuards } from '@nestjs/common';
import { ApiBody } from '@nestjs/swagger';

import { type Page, type PageQuery, pageQuerySchema } from '../../common/pagination.js';
import { CurrentUser, Returns, ReturnsNothing } from '../../common/route.decorators.js';
import type { UserRow } from '../../database/schema/users.js';
import { FreshSessionGuard } from '../auth/fresh-session.guard.js';
import { PayoutAccountsService } from './payout-accounts.service.js';
import { PayoutsService } from './payouts.service.js';
import { VerificationService } from './verification.service.js';
import {
  type Payout,
  type PayoutAccountForm,
  payoutAccountFormSchema,
  type PayoutForm,
  payoutFormSchema,
  payoutSchema,
  type VerificationState,
  verificationStateSchema,
  type Wallet,
  type WalletEntry,
  walletEntryPageSchema,
  walletSchema,
} from './wallet.schemas.js';
import { WalletService } from './wallet.service.js';

@Controller('wallet')
export class WalletController {
  constructor(
    private readonly wallet: WalletService,
    private readonly payouts: PayoutsService,
    private readonly accounts: PayoutAccountsService,
    private readonly verification: VerificationService,
  ) {}

  @Get()
  @Returns(walletSchema)
  getWallet(@CurrentUser() user: UserRow): Promise<Wallet> {
    return this.wallet.getWallet(user);
  }

  @Get('entries')
  @Returns(walletEntryPageSchema)
  listWalletEntries(
    @CurrentUser() user: UserRow,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<WalletEntry>> {
    return this.wallet.listEntries(user.id, query);
  }

  @Put('payout-account')
  @UseGuards(FreshSessionGuard)
  @ReturnsNothing()
  setPayoutAccount(
    @CurrentUser() user: UserRow,
    @Body({ schema: payoutAccountFormSchema }) form: PayoutAccountForm,
  ): Promise<void> {
    return this.accounts.setAccount(user.id, form);
  }

  @Post('payouts')
  @ApiBody({ required: false })
  @Returns(payoutSchema)
  createPayout(
    @CurrentUser() user: UserRow,
    @Body({ schema: payoutFormSchema }) form: PayoutForm,
  ): Promise<Payout> {
    return this.payouts.transferBalance(user.id, form?.clientId);
  }

  @Post('verification')
  @Returns(verificationStateSchema)
  checkVerification(@CurrentUser() user: UserRow): Promise<VerificationState> {
    return this.verification.checkVerification(user.id);
  }
}
