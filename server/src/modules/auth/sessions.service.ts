import { Injectable } from '@nestjs/common';
import { differenceInDays } from 'date-fns';

import { Clock } from '../../common/clock.js';
import { ApiError } from '../../common/errors/api-error.js';
import type { Locale } from '../../common/locale.js';
import type { Session } from '../../common/route.decorators.js';
import { generateToken, hashToken } from '../../common/secrets.js';
import { UsersService } from '../users/users.service.js';
import { toAccount } from '../users/users.views.js';
import type { SignInResult } from './auth.schemas.js';
import { SessionsRepository } from './sessions.repository.js';

export const MAX_SESSION_IDLE_DAYS = 180;

@Injectable()
export class SessionsService {
  constructor(
    private readonly repository: SessionsRepository,
    private readonly users: UsersService,
    private readonly clock: Clock,
  ) {}

  /** Opens a session for the proven owner of `email`, creating the account on first use. */
  async startSession(email: string, locale: Locale): Promise<SignInResult> {
    const user = await this.users.findOrCreateUser(email, locale);
    const token = generateToken();
    await this.repository.insertSession({
      userId: user.id,
      tokenHash: hashToken(token),
      lastUsedAt: this.clock.now(),
    });
    return { token, user: toAccount(user) };
  }

  async authenticateToken(token: string): Promise<Session> {
    const session = await this.repository.findSession(hashToken(token));
    const idleDays = session ? differenceInDays(this.clock.now(), session.lastUsedAt) : 0;
    if (!session || idleDays >= MAX_SESSION_IDLE_DAYS) {
      throw new ApiError('unauthenticated', 'The session token is missing, unknown or expired.');
    }
    if (idleDays >= 1) {
      await this.repository.setLastUsedAt(session.id, this.clock.now());
    }
    return session;
  }

  endSession(sessionId: string): Promise<void> {
    return this.repository.deleteSession(sessionId);
  }

  endUserSessions(userId: string): Promise<void> {
    return this.repository.deleteUserSessions(userId);
  }
}
