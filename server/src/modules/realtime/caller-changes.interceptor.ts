import {
  type CallHandler,
  type ExecutionContext,
  Injectable,
  type NestInterceptor,
} from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { delayWhen, type Observable } from 'rxjs';

import { type AuthenticatedRequest, PublishesToCaller } from '../../common/route.decorators.js';
import { RealtimeService } from './realtime.service.js';

/** Publishes the change of each route marked `@PublishesToCaller()`, once it has succeeded. */
@Injectable()
export class CallerChangesInterceptor implements NestInterceptor {
  constructor(
    private readonly reflector: Reflector,
    private readonly realtime: RealtimeService,
  ) {}

  intercept(context: ExecutionContext, next: CallHandler): Observable<unknown> {
    const resource = this.reflector.get(PublishesToCaller, context.getHandler());
    if (!resource) {
      return next.handle();
    }
    const { session, params } = context.switchToHttp().getRequest<AuthenticatedRequest>();
    const userId = session.user.id;
    const change = { resource, id: String(params[`${resource}Id`] ?? userId) };
    return next.handle().pipe(delayWhen(() => this.realtime.publishChange(change, [userId])));
  }
}
