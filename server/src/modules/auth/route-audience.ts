import type { ExecutionContext } from '@nestjs/common';
import type { Reflector } from '@nestjs/core';

import { ROUTE_AUDIENCE, type RouteAudience } from '../../common/route.decorators.js';

export function getRouteAudience(reflector: Reflector, context: ExecutionContext): RouteAudience {
  // A socket authenticates once, with its first frame: see SocketRegistry.
  if (context.getType() === 'ws') {
    return 'anyone';
  }
  const targets = [context.getHandler(), context.getClass()];
  return reflector.getAllAndOverride<RouteAudience | undefined>(ROUTE_AUDIENCE, targets) ?? 'user';
}
