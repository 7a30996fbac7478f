import { type CanActivate, type ExecutionContext, Injectable } from '@nestjs/common';
import type { Request } from 'express';

import { isOlderVersion } from '../../common/app-version.js';
import { ApiError } from '../../common/errors/api-error.js';
import { ServerConfig } from '../../config/server-config.js';

/** Refuses an app below the minimum version. A request without the header is served. */
@Injectable()
export class AppVersionGuard implements CanActivate {
  constructor(private readonly config: ServerConfig) {}

  canActivate(context: ExecutionContext): boolean {
    const { minimumAppVersion } = this.config;
    const version =
      context.getType() === 'http' &&
      context.switchToHttp().getRequest<Request>().get('X-App-Version');
    if (version && isOlderVersion(version, minimumAppVersion)) {
      throw new ApiError('update_required', `X-App-Version is below ${minimumAppVersion}.`);
    }
    return true;
  }
}
