import { Injectable } from '@nestjs/common';
import { secondsInDay, secondsInMinute } from 'date-fns/constants';

import { Clock } from '../../common/clock.js';
import { ApiError } from '../../common/errors/api-error.js';
import { type RateLimit, RateLimiter } from '../../common/rate-limiter.js';
import type { Session } from '../../common/route.decorators.js';
import { ServerConfig } from '../../config/server-config.js';
import { Database } from '../../database/database.js';
import { AuditService } from '../audit/audit.service.js';
import { SessionsService } from '../auth/sessions.service.js';
import { UsersRepository } from '../users/users.repository.js';
import { getUserEmail } from '../users/users.views.js';
import type { SecondFactor } from './second-factor.schemas.js';
import { SecondFactorsRepository } from './second-factors.repository.js';
import { deriveTotp, findTimeStep } from './totp.js';

const FAILURE_LIMITS: RateLimit[] = [
  { name: 'second_factor_failures', maxCount: 5, periodSeconds: 15 * secondsInMinute },
  { name: 'second_factor_failures_per_day', maxCount: 20, periodSeconds: secondsInDay },
];

/**
 * An agent enrols with their first correct code. Until then the seed is the session's id, so a key
 * that one session has shown is useless to any other.
 */
@Injectable()
export class SecondFactorService {
  constructor(
    private readonly repository: SecondFactorsRepository,
    private readonly sessions: SessionsService,
    private readonly users: UsersRepository,
    private readonly audit: AuditService,
    private readonly rateLimiter: RateLimiter,
    private readonly database: Database,
    private readonly config: ServerConfig,
    private readonly clock: Clock,
  ) {}

  async getSecondFactor({ id, user, hasSecondFactor }: Session): Promise<SecondFactor> {
    if (hasSecondFactor || (await this.repository.findFactor(user.id))) {
      return { isVerified: hasSecondFactor, enrolment: null };
    }
    const totp = deriveTotp(this.config.hmacSecret, id, getUserEmail(user));
    return { isVerified: false, enrolment: { key: totp.secret.base32, uri: totp.toString() } };
  }

  async verifyCode(session: Session, code: string): Promise<void> {
    if (session.hasSecondFactor) {
      return;
    }
    for (const limit of FAILURE_LIMITS) {
      await this.rateLimiter.consumePoint(limit, session.user.id);
    }
    await this.database.runInTransaction(() => this.consumeCode(session, code));
    for (const limit of FAILURE_LIMITS) {
      await this.rateLimiter.refundPoint(limit, session.user.id);
    }
  }

  private async consumeCode(session: Session, code: string): Promise<void> {
    const { id: userId } = await this.users.lockUser(session.user.id);
    const factor = await this.repository.findFactor(userId);
    const { seed, lastTimeStep } = factor ?? { seed: session.id, lastTimeStep: 0 };
    const timeStep = findTimeStep(deriveTotp(this.config.hmacSecret, seed), code, this.clock.now());
    if (timeStep === null || timeStep <= lastTimeStep) {
      throw new ApiError('wrong_second_factor', 'The code is wrong, expired or already used.');
    }
    await this.repository.upsertFactor({ userId, seed, lastTimeStep: timeStep });
    await this.sessions.recordSecondFactor(session.id);
    if (!factor) {
      const action = 'enrol_second_factor';
      await this.audit.recordAction({ agentId: userId, action, reason: null, userId });
    }
  }
}
