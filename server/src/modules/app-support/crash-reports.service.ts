import { Injectable, Logger } from '@nestjs/common';
import { secondsInHour } from 'date-fns/constants';

import { type RateLimit, RateLimiter } from '../../common/rate-limiter.js';
import type { CrashReport } from './crash-reports.schemas.js';

const REPORTS_PER_ADDRESS: RateLimit = {
  name: 'crash_reports_per_address',
  maxCount: 30,
  periodSeconds: secondsInHour,
};

@Injectable()
export class CrashReportsService {
  private readonly logger = new Logger(CrashReportsService.name);

  constructor(private readonly rateLimiter: RateLimiter) {}

  /** A warning and not an error, since anyone can send a report. */
  async logCrash(report: CrashReport, clientNetwork: string): Promise<void> {
    await this.rateLimiter.consumePoint(REPORTS_PER_ADDRESS, clientNetwork);
    this.logger.warn(`App crash: ${JSON.stringify(report)}`);
  }
}
