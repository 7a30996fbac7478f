import { Injectable } from '@nestjs/common';
import { getTableName } from 'drizzle-orm';
import { RateLimiterPostgres } from 'rate-limiter-flexible';

import { ServerConfig } from '../config/server-config.js';
import { Database } from '../database/database.js';
import { rateLimits } from '../database/schema/rate-limits.js';
import { ApiError } from './errors/api-error.js';
import { KeyedLimit } from './keyed-limit.js';
import { computeHmac } from './secrets.js';

export interface RateLimit {
  name: string;
  maxCount: number;
  periodSeconds: number;
}

@Injectable()
export class RateLimiter {
  /** Updates of one counter wait for the same row, and would each hold a connection meanwhile. */
  private readonly updateLimit = new KeyedLimit(1);

  constructor(
    private readonly database: Database,
    private readonly config: ServerConfig,
  ) {}

  /** Counts one use of `limit` by `subject`, and throws `rate_limited` past the limit. */
  async consumePoint(limit: RateLimit, subject: string): Promise<void> {
    const usage = await this.updateLimit.runOperation(`${limit.name} ${subject}`, () =>
      this.createStore(limit).penalty(this.toKey(subject)),
    );
    if (usage.consumedPoints > limit.maxCount) {
      throw new ApiError(
        'rate_limited',
        `Limit ${limit.name} allows ${limit.maxCount} per ${limit.periodSeconds} s.`,
        { retryAfterSeconds: Math.ceil(usage.msBeforeNext / 1000) },
      );
    }
  }

  async refundPoint(limit: RateLimit, subject: string): Promise<void> {
    await this.createStore(limit).reward(this.toKey(subject));
  }

  /** Subjects include e-mails and IP addresses, which are not stored in clear. */
  private toKey(subject: string): string {
    return computeHmac(this.config.hmacSecret, subject);
  }

  private createStore(limit: RateLimit): RateLimiterPostgres {
    return new RateLimiterPostgres({
      storeClient: this.database.pool,
      storeType: 'pool',
      tableName: getTableName(rateLimits),
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: limit.name,
      points: limit.maxCount,
      duration: limit.periodSeconds,
    });
  }
}
