import { type CanActivate, type ExecutionContext, Injectable } from '@nestjs/common';
import { Reflector } from '@nestjs/core';

import { ApiError } from '../../common/errors/api-error.js';
import { type RateLimit, RateLimiter } from '../../common/rate-limiter.js';
import {
  type AuthenticatedRequest,
  ROUTE_AUDIENCE,
  type RouteAudience,
} from '../../common/route.decorators.js';
import { SessionsService } from './sessions.service.js';

const WRITES_PER_USER: RateLimit = {
  name: 'writes_per_user',
  maxCount: 120,
  periodSeconds: 60,
};

/** Denies every route to callers without a session, unless it is marked `@Public()`. */
@Injectable()
export class AuthGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly sessions: SessionsService,
    private readonly rateLimiter: RateLimiter,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const audience = this.reflector.getAllAndOverride<RouteAudience | undefined>(ROUTE_AUDIENCE, [
      context.getHandler(),
      context.getClass(),
    ]);
    // A socket authenticates once, with its first frame: see SocketRegistry.
    if (audience === 'anyone' || context.getType() === 'ws') {
      return true;
    }
    const request = context.switchToHttp().getRequest<AuthenticatedRequest>();
    const token = request.headers.authorization?.replace(/^Bearer /i, '') ?? '';
    request.session = await this.sessions.authenticateToken(token);
    const { user } = request.session;
    if (audience === 'agent' && !user.isAgent) {
      throw new ApiError('agent_only', `User ${user.id} is not an agent.`);
    }
    if (request.method !== 'GET') {
      await this.rateLimiter.consumePoint(WRITES_PER_USER, user.id);
    }
    return true;
  }
}
