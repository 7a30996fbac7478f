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
    const audience = getRouteAudience(this.reflector, context);
    if (audience !== 'agent' && audience !== 'unverified_agent') {
      return true;
    }
    const { user, hasSecondFactor } = getSession(context);
    if (!user.isAgent) {
      throw new ApiError('agent_only', `User ${user.id} is not an agent.`);
    }
    if (audience === 'agent' && !hasSecondFactor) {
      throw new ApiError('second_factor_required', 'The session has not passed the second factor.');
    }
    return true;
  }
}
