import { type CanActivate, type ExecutionContext, Injectable } from '@nestjs/common';

import { Clock } from '../../common/clock.js';
import { ApiError } from '../../common/errors/api-error.js';
import { getSession } from '../../common/route.decorators.js';
import { isSessionFresh } from './session-freshness.js';

/** For a change with which a stolen session could take an account or its money. */
@Injectable()
export class FreshSessionGuard implements CanActivate {
  constructor(private readonly clock: Clock) {}

  canActivate(context: ExecutionContext): boolean {
    if (!isSessionFresh(getSession(context), this.clock.now())) {
      throw new ApiError('fresh_code_required', 'Call verifyFreshCode, then repeat this request.');
    }
    return true;
  }
}
