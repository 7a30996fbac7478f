import { type CanActivate, type ExecutionContext, Injectable } from '@nestjs/common';
import { Reflector } from '@nestjs/core';

import type { AuthenticatedRequest } from '../../common/route.decorators.js';
import { getRouteAudience } from './route-audience.js';
import { SessionsService } from './sessions.service.js';

/** Denies every route to callers without a session, unless it is marked `@Public()`. */
@Injectable()
export class AuthGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly sessions: SessionsService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const audience = getRouteAudience(this.reflector, context);
    if (audience !== 'anyone') {
      const request = context.switchToHttp().getRequest<AuthenticatedRequest>();
      const token = request.headers.authorization?.replace(/^Bearer /i, '') ?? '';
      request.session = await this.sessions.authenticateToken(token, {
        allowsDeletedUser: audience === 'user_or_deleted_user',
      });
    }
    return true;
  }
}
