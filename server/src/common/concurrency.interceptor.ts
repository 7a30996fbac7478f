import { setTimeout } from 'node:timers/promises';

import {
  type CallHandler,
  type ExecutionContext,
  Injectable,
  type NestInterceptor,
} from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { from, lastValueFrom, type Observable } from 'rxjs';

import { ApiError } from './errors/api-error.js';
import { KeyedLimit } from './keyed-limit.js';
import type { AuthenticatedRequest } from './route.decorators.js';

/** How many requests of one user a process runs at once, and how many more may wait. */
const CONCURRENCY_LIMITS = {
  /** The queue holds the app's launch, which fetches every route sheet and shipment ahead. */
  standard: { runningCount: 4, queuedCount: 200 },
  /** Searches, plans and documents, which keep the process busy. */
  computation: { runningCount: 1, queuedCount: 20 },
  /** Counted apart, so that a slow upload does not delay its user's other requests. */
  upload: { runningCount: 2, queuedCount: 20 },
};
type RequestKind = keyof typeof CONCURRENCY_LIMITS;

/** No screen has more computations in progress. Each further one delays the next to run. */
const MAX_UNDELAYED_COMPUTATION_COUNT = 5;
const DELAY_PER_COMPUTATION_MS = 30;

/** Counts a route against another limit than `standard`. */
export const LimitedAs = Reflector.createDecorator<RequestKind>();

/** Stops one account from occupying the process or its database connections. */
@Injectable()
export class ConcurrencyInterceptor implements NestInterceptor {
  private readonly limitsByKind = new Map<RequestKind, KeyedLimit>();

  constructor(private readonly reflector: Reflector) {}

  intercept(context: ExecutionContext, next: CallHandler): Observable<unknown> {
    const { session } = context.switchToHttp().getRequest<Partial<AuthenticatedRequest>>();
    if (!session) {
      return next.handle();
    }
    const kind: RequestKind =
      this.reflector.getAllAndOverride(LimitedAs, [context.getHandler(), context.getClass()]) ??
      'standard';
    return from(this.runWithinLimit(kind, session.user.id, () => lastValueFrom(next.handle())));
  }

  private async runWithinLimit(
    kind: RequestKind,
    userId: string,
    handleRequest: () => Promise<unknown>,
  ): Promise<unknown> {
    const { runningCount, queuedCount } = CONCURRENCY_LIMITS[kind];
    const limit = this.limitsByKind.get(kind) ?? new KeyedLimit(runningCount);
    this.limitsByKind.set(kind, limit);
    if (limit.countOperations(userId) >= runningCount + queuedCount) {
      throw new ApiError(
        'rate_limited',
        `A user can have ${runningCount + queuedCount} ${kind} requests in progress.`,
        { retryAfterSeconds: 1 },
      );
    }
    return limit.runOperation(userId, async () => {
      // Even one at a time, computations with no pause between them would keep the process busy.
      const excessCount = limit.countOperations(userId) - MAX_UNDELAYED_COMPUTATION_COUNT;
      if (kind === 'computation' && excessCount > 0) {
        await setTimeout(excessCount * DELAY_PER_COMPUTATION_MS);
      }
      return handleRequest();
    });
  }
}
