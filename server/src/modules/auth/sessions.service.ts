import { Injectable } from '@nestjs/common';
import { addHours, addMinutes, differenceInDays, subDays } from 'date-fns';

import { Clock } from '../../common/clock.js';
import { ApiError } from '../../common/errors/api-error.js';
import type { Listeners } from '../../common/listeners.js';
import type { Locale } from '../../common/locale.js';
import type { Session } from '../../common/route.decorators.js';
import { generateToken, hashToken } from '../../common/secrets.js';
import type { SessionRow } from '../../database/schema/auth.js';
import { UsersService } from '../users/users.service.js';
import { toAccount } from '../users/users.views.js';
import type { DeviceSession, SignInResult } from './auth.schemas.js';
import { FRESH_HOURS_AFTER_SIGN_IN, FRESH_MINUTES_AFTER_CODE } from './session-freshness.js';
import { type SessionColumns, SessionsRepository } from './sessions.repository.js';

export const MAX_SESSION_IDLE_DAYS = 180;

@Injectable()
export class SessionsService {
  constructor(
    private readonly repository: SessionsRepository,
    private readonly users: UsersService,
    private readonly clock: Clock,
  ) {}

  /** Emits each session that has just ended, whatever ended it. */
  get endListeners(): Listeners<SessionRow> {
    return this.repository.deletionListeners;
  }

  /** Opens a session for the proven owner of `email`, creating the account on first use. */
  async startSession(
    email: string,
    locale: Locale,
    details: Pick<SessionColumns, 'deviceName' | 'hasSecondFactor'> = {},
  ): Promise<SignInResult> {
    const user = await this.users.findOrCreateUser(email, locale);
    const token = generateToken();
    const now = this.clock.now();
    await this.repository.insertSession({
      ...details,
      userId: user.id,
      tokenHash: hashToken(token),
      createdAt: now,
      lastUsedAt: now,
      freshUntil: addHours(now, FRESH_HOURS_AFTER_SIGN_IN),
    });
    return { token, user: toAccount(user) };
  }

  async authenticateToken(token: string, { allowsDeletedUser = false } = {}): Promise<Session> {
    const session = await this.repository.findSession(hashToken(token));
    const idleDays = session ? differenceInDays(this.clock.now(), session.lastUsedAt) : 0;
    if (!session || idleDays >= MAX_SESSION_IDLE_DAYS) {
      throw new ApiError('unauthenticated', 'The session token is missing, unknown or expired.');
    }
    if (session.user.deletedAt && !allowsDeletedUser) {
      throw new ApiError('unauthenticated', `User ${session.user.id} has been deleted.`, {
        isAccountDeleted: true,
      });
    }
    if (idleDays >= 1) {
      await this.repository.updateSession(session.id, { lastUsedAt: this.clock.now() });
    }
    return session;
  }

  async listSessions(current: Session): Promise<DeviceSession[]> {
    const idleLimit = subDays(this.clock.now(), MAX_SESSION_IDLE_DAYS);
    const rows = await this.repository.listUserSessions(current, idleLimit);
    return rows.map((row) => ({ ...row, isCurrent: row.id === current.id }));
  }

  recordFreshCode(sessionId: string): Promise<void> {
    const freshUntil = addMinutes(this.clock.now(), FRESH_MINUTES_AFTER_CODE);
    return this.repository.updateSession(sessionId, { freshUntil });
  }

  recordSecondFactor(sessionId: string): Promise<void> {
    return this.repository.updateSession(sessionId, { hasSecondFactor: true });
  }

  endSession(sessionId: string): Promise<void> {
    return this.repository.deleteSession(sessionId);
  }

  endOtherSessions(current: Session): Promise<void> {
    return this.repository.deleteOtherSessions(current);
  }

  /** Keeps only each token's hash, so that its device can learn of the deletion and erase its data. */
  async endDeletedUserSessions(userId: string): Promise<void> {
    for (const { tokenHash, lastUsedAt } of await this.repository.deleteUserSessions(userId)) {
      await this.repository.insertSession({ userId, tokenHash, lastUsedAt });
    }
  }
}
