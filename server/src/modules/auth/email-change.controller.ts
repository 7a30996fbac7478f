import { Body, Controller, Post, Put, UseGuards } from '@nestjs/common';

import { ClientNetwork } from '../../common/client-network.js';
import {
  CurrentSession,
  Returns,
  ReturnsNothing,
  type Session,
} from '../../common/route.decorators.js';
import { type Account, accountSchema } from '../users/users.schemas.js';
import { toAccount } from '../users/users.views.js';
import {
  type EmailChange,
  emailChangeSchema,
  type EmailForm,
  emailFormSchema,
} from './auth.schemas.js';
import { EmailChangeService } from './email-change.service.js';
import { FreshSessionGuard } from './fresh-session.guard.js';

@Controller('me/email')
export class EmailChangeController {
  constructor(private readonly emailChange: EmailChangeService) {}

  @Post('code')
  @UseGuards(FreshSessionGuard)
  @ReturnsNothing()
  requestEmailChange(
    @CurrentSession() session: Session,
    @Body({ schema: emailFormSchema }) { email }: EmailForm,
    @ClientNetwork() ipAddress: string,
  ): Promise<void> {
    return this.emailChange.sendCode(session, email, ipAddress);
  }

  /** Needs no guard: the code is bound to the session, which was fresh when it asked for it. */
  @Put()
  @Returns(accountSchema)
  async changeEmail(
    @CurrentSession() session: Session,
    @Body({ schema: emailChangeSchema }) change: EmailChange,
    @ClientNetwork() ipAddress: string,
  ): Promise<Account> {
    return toAccount(await this.emailChange.changeEmail(session, change, ipAddress));
  }
}
