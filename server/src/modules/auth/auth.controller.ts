import { Body, Controller, Delete, Post } from '@nestjs/common';

import { ClientNetwork } from '../../common/client-network.js';
import {
  CurrentSession,
  Public,
  Returns,
  ReturnsNothing,
  type Session,
} from '../../common/route.decorators.js';
import {
  type CodeRequest,
  codeRequestSchema,
  type CodeVerification,
  codeVerificationSchema,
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

  @Delete('session')
  @ReturnsNothing()
  endSession(@CurrentSession() session: Session): Promise<void> {
    return this.sessions.endSession(session.id);
  }
}
