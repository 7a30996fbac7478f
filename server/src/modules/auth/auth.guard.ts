import { type CanActivate, type ExecutionContext, Injectable } from '@nestjs/common';
import { Reflector } from '@nestjs/core';

import { ApiError } from '../../common/errors/api-error.js';
import { KeyedLimit } from '../../common/keyed-limit.js';
import type { AuthenticatedRequest, Session } from '../../common/route.decorators.js';
import { getRouteAudience } from './route-audience.js';
import { SessionsService } from './sessions.service.js';

/** Below `query_timeout`, so that the lookups behind one that timed out do not each wait again. */
const LOOKUP_QUEUE_TIMEOUT_MS = 7000;

/** Denies every route to callers without a session, unless it is marked `@Public()`. */
@Injectable()
export class AuthGuard implements CanActivate {
  /** A flood of requests waits here, so that other users do not wait behind it for a connection. */
  private readonly lookupLimit = new KeyedLimit(1);

  constructor(
    private readonly reflector: Reflector,
    private readonly sessions: SessionsService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const audience = getRouteAudience(this.reflector, context);
    if (audience !== 'anyone') {
      const request = context.switchToHttp().getRequest<AuthenticatedRequest>();
      const token = request.headers.authorization?.replace(/^Bearer /i, '') ?? '';
      request.session = await this.authenticateToken(token, audience === 'user_or_deleted_user');
    }
    return true;
  }

  private authenticateToken(token: string, allowsDeletedUser: boolean): Promise<Session> {
    const deadline = performance.now() + LOOKUP_QUEUE_TIMEOUT_MS;
    return this.lookupLimit.runOperation(token, () => {
      if (performance.now() > deadline) {
        throw new ApiError(
          'service_unavailable',
          `The session lookup was queued for over ${LOOKUP_QUEUE_TIMEOUT_MS} ms.`,
        );
      }
      return this.sessions.authenticateToken(token, { allowsDeletedUser });
    });
  }
}
