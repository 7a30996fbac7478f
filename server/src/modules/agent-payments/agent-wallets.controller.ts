import { Body, Controller, Get, Post } from '@nestjs/common';

import {
  AgentOnly,
  CurrentUser,
  IdParam,
  Returns,
  ReturnsNothing,
} from '../../common/route.decorators.js';
import type { UserRow } from '../../database/schema/users.js';
import { type ReasonForm, reasonFormSchema } from '../audit/audit.schemas.js';
import { type Wallet, walletSchema } from '../wallet/wallet.schemas.js';
import { type AccountRemovalForm, accountRemovalFormSchema } from './agent-wallets.schemas.js';
import { AgentWalletsService } from './agent-wallets.service.js';

@AgentOnly()
@Controller('agent/users/:userId/wallet')
export class AgentWalletsController {
  constructor(private readonly wallets: AgentWalletsService) {}

  @Get()
  @Returns(walletSchema)
  getAgentWallet(@IdParam('userId') userId: string): Promise<Wallet> {
    return this.wallets.getWallet(userId);
  }

  @Post('release')
  @ReturnsNothing()
  releasePayouts(
    @CurrentUser() agent: UserRow,
    @IdParam('userId') userId: string,
    @Body({ schema: reasonFormSchema }) { reason }: ReasonForm,
  ): Promise<void> {
    return this.wallets.releasePayouts(agent.id, userId, reason);
  }

  @Post('remove-account')
  @ReturnsNothing()
  removePayoutAccount(
    @CurrentUser() agent: UserRow,
    @IdParam('userId') userId: string,
    @Body({ schema: accountRemovalFormSchema }) form: AccountRemovalForm,
  ): Promise<void> {
    return this.wallets.removeAccount(agent.id, userId, form);
  }
}
