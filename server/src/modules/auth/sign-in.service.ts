import { Injectable } from '@nestjs/common';

import { Clock } from '../../common/clock.js';
import type { Session } from '../../common/route.decorators.js';
import { getUserEmail } from '../users/users.views.js';
import type { CodeRequest, CodeVerification, SignInResult } from './auth.schemas.js';
import { type CodeContext, EmailCodesService } from './email-codes.service.js';
import { isSessionFresh } from './session-freshness.js';
import { SessionsService } from './sessions.service.js';

/** Never looks the e-mail up before the code is proven, so no answer reveals who has an account. */
@Injectable()
export class SignInService {
  constructor(
    private readonly codes: EmailCodesService,
    private readonly sessions: SessionsService,
    private readonly clock: Clock,
  ) {}

  sendCode({ email, locale, clientId }: CodeRequest, ipAddress: string): Promise<void> {
    return this.codes.sendCode({ purpose: 'sign_in', email, locale, ipAddress }, clientId);
  }

  async verifyCode(
    { email, code, locale, deviceName }: CodeVerification,
    ipAddress: string,
  ): Promise<SignInResult> {
    await this.codes.consumeCode({ purpose: 'sign_in', email, locale, ipAddress }, code);
    return this.sessions.startSession(email, locale, { deviceName: deviceName || null });
  }

  sendFreshCode(session: Session, ipAddress: string): Promise<void> {
    return this.codes.sendCode(buildFreshCodeContext(session, ipAddress));
  }

  async verifyFreshCode(session: Session, code: string, ipAddress: string): Promise<void> {
    if (!isSessionFresh(session, this.clock.now())) {
      await this.codes.consumeCode(buildFreshCodeContext(session, ipAddress), code);
      await this.sessions.recordFreshCode(session.id);
    }
  }
}

function buildFreshCodeContext({ id: sessionId, user }: Session, ipAddress: string): CodeContext {
  const email = getUserEmail(user);
  return { purpose: 'fresh_code', email, locale: user.locale, sessionId, ipAddress };
}
