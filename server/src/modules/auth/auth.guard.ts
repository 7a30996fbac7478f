import { type CanActivate, type ExecutionContext, Injectable } from '@nestjs/common';
import { Reflector } from '@nestjs/core';

import { KeyedLimit } from '../../common/keyed-limit.js';
import type { AuthenticatedRequest } from '../../common/route.decorators.js';
import { getRouteAudience } from './route-audience.js';
import { SessionsService } from './sessions.service.js';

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
      const allowsDeletedUser = audience === 'user_or_deleted_user';
      request.session = await this.lookupLimit.runOperation(token, () =>
        this.sessions.authenticateToken(token, { allowsDeletedUser }),
      );
    }
    return true;
  }
}
