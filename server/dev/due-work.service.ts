import { setTimeout } from 'node:timers/promises';

import { Injectable } from '@nestjs/common';

import { Database } from '../src/database/database.js';
import { GatewayEventsService } from '../src/modules/gateway/gateway-events.service.js';
import { DeadlinesService } from '../src/modules/jobs/deadlines.service.js';
import { JobRunner } from '../src/modules/jobs/job-runner.js';

const POLL_INTERVAL_MS = 20;

@Injectable()
export class DueWorkService {
  constructor(
    private readonly deadlines: DeadlinesService,
    private readonly gatewayEvents: GatewayEventsService,
    private readonly jobRunner: JobRunner,
    private readonly database: Database,
  ) {}

  /** Does at once what the worker would do within a minute, and waits until it is done. */
  async processDueWork(): Promise<void> {
    await this.finishJobs();
    await this.gatewayEvents.processEvents();
    await this.deadlines.processDeadlines();
    await this.finishJobs();
  }

  /** Also waits for the worker to record each result, which it does after a job returns. */
  async finishJobs(): Promise<void> {
    await this.jobRunner.runReadyJobs();
    while (await this.isWorkerBusy()) {
      await setTimeout(POLL_INTERVAL_MS);
      await this.jobRunner.runReadyJobs();
    }
  }

  /** Ignores old locks, which a process that was killed has left behind. */
  private async isWorkerBusy(): Promise<boolean> {
    const { rows } = await this.database.pool.query(
      "select from graphile_worker.jobs where locked_at > now() - interval '10 seconds'",
    );
    return rows.length > 0;
  }
}
