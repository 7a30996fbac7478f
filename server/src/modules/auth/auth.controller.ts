import { Body, Controller, Delete, Get, Post } from '@nestjs/common';

import { ClientNetwork } from '../../common/client-network.js';
import type { Page } from '../../common/pagination.js';
import {
  CurrentSession,
  Public,
  Returns,
  ReturnsNothing,
  type Session,
} from '../../common/route.decorators.js';
import {
  type CodeForm,
  codeFormSchema,
  type CodeRequest,
  codeRequestSchema,
  type CodeVerification,
  codeVerificationSchema,
  type DeviceSession,
  deviceSessionPageSchema,
  type SignInResult,
  signInResultSchema,
} from './auth.schemas.js';
import { SessionsService } from './sessions.service.js';
import { SignInService } from './sign-in.service.js';

@Controller('auth')
export class AuthController {
  constructor(
    private readonly signIn: SignInService,
    private readonly sessions: SessionsService,
  ) {}

  @Post('code')
  @Public()
  @ReturnsNothing()
  requestSignInCode(
    @Body({ schema: codeRequestSchema }) request: CodeRequest,
    @ClientNetwork() ipAddress: string,
  ): Promise<void> {
    return this.signIn.sendCode(request, ipAddress);
  }

  @Post('verify')
  @Public()
  @Returns(signInResultSchema)
  verifySignInCode(
    @Body({ schema: codeVerificationSchema }) verification: CodeVerification,
    @ClientNetwork() ipAddress: string,
  ): Promise<SignInResult> {
    return this.signIn.verifyCode(verification, ipAddress);
  }

  @Post('fresh-code')
  @ReturnsNothing()
  requestFreshCode(
    @CurrentSession() session: Session,
    @ClientNetwork() ipAddress: string,
  ): Promise<void> {
    return this.signIn.sendFreshCode(session, ipAddress);
  }

  @Post('fresh-code/verify')
  @ReturnsNothing()
  verifyFreshCode(
    @CurrentSession() session: Session,
    @Body({ schema: codeFormSchema }) { code }: CodeForm,
    @ClientNetwork() ipAddress: string,
  ): Promise<void> {
    return this.signIn.verifyFreshCode(session, code, ipAddress);
  }

  @Get('sessions')
  @Returns(deviceSessionPageSchema)
  async listSessions(@CurrentSession() session: Session): Promise<Page<DeviceSession>> {
    return { items: await this.sessions.listSessions(session), nextCursor: null };
  }

  @Delete('other-sessions')
  @ReturnsNothing()
  endOtherSessions(@CurrentSession() session: Session): Promise<void> {
    return this.sessions.endOtherSessions(session);
  }

  @Delete('session')
  @ReturnsNothing()
  endSession(@CurrentSession() session: Session): Promise<void> {
    return this.sessions.endSession(session.id);
  }
}
