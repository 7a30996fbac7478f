import { type CanActivate, type ExecutionContext, Injectable } from '@nestjs/common';
import { Reflector } from '@nestjs/core';

import { type RateLimit, RateLimiter } from '../../common/rate-limiter.js';
import type { AuthenticatedRequest } from '../../common/route.decorators.js';
import { getRouteAudience } from './route-audience.js';

const WRITES_PER_USER: RateLimit = { name: 'writes_per_user', maxCount: 120, periodSeconds: 60 };

/** Throttles the writes of each signed-in user. */
@Injectable()
export class WriteLimitGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly rateLimiter: RateLimiter,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    if (getRouteAudience(this.reflector, context) === 'anyone') {
      return true;
    }
    const { method, session } = context.switchToHttp().getRequest<AuthenticatedRequest>();
    if (method !== 'GET') {
      await this.rateLimiter.consumePoint(WRITES_PER_USER, session.user.id);
    }
    return true;
  }
}
