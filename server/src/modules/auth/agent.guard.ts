import { type CanActivate, type ExecutionContext, Injectable } from '@nestjs/common';
import { Reflector } from '@nestjs/core';

import { ApiError } from '../../common/errors/api-error.js';
import { getSession } from '../../common/route.decorators.js';
import { getRouteAudience } from './route-audience.js';

/** Enforces `@AgentOnly()`. */
@Injectable()
export class AgentGuard implements CanActivate {
  constructor(private readonly reflector: Reflector) {}

  canActivate(context: ExecutionContext): boolean {
    if (getRouteAudience(this.reflector, context) !== 'agent') {
      return true;
    }
    const { user } = getSession(context);
    if (!user.isAgent) {
      throw new ApiError('agent_only', `User ${user.id} is not an agent.`);
    }
    return true;
  }
}
