import { Injectable, Logger, type OnModuleDestroy } from '@nestjs/common';
import {
  Logger as WorkerLogger,
  run,
  type Runner,
  type RunnerOptions,
  runOnce,
} from 'graphile-worker';

import { Database } from '../../database/database.js';
import { DeadlinesService } from './deadlines.service.js';
import { JobsService } from './jobs.service.js';

/** Jobs mostly wait on the network, so many run at once and a slow one delays no other. */
const JOB_CONCURRENCY = 20;
const DEADLINES_JOB_NAME = 'process_deadlines';

@Injectable()
export class JobRunner implements OnModuleDestroy {
  private readonly logger = new Logger(JobRunner.name);
  private runner?: Runner;

  constructor(
    private readonly database: Database,
    private readonly jobs: JobsService,
    deadlines: DeadlinesService,
  ) {
    jobs.createQueue({ name: DEADLINES_JOB_NAME, handleJob: () => deadlines.processDeadlines() });
  }

  /** Runs jobs as they arrive, and processes deadlines each minute, until shutdown. */
  async startWorker(): Promise<void> {
    this.runner = await run({
      ...this.createRunnerOptions(),
      concurrency: JOB_CONCURRENCY,
      crontab: `* * * * * ${DEADLINES_JOB_NAME} ?max=1`,
    });
  }

  /** Runs each job that is ready, and the jobs that those enqueue, then returns. */
  async runReadyJobs(): Promise<void> {
    await runOnce(this.createRunnerOptions());
  }

  async onModuleDestroy(): Promise<void> {
    await this.runner?.stop();
  }

  private createRunnerOptions(): RunnerOptions {
    return {
      pgPool: this.database.pool,
      taskList: this.jobs.taskList,
      noHandleSignals: true,
      logger: new WorkerLogger(() => (level: string, message) => {
        if (level === 'error') {
          this.logger.warn(message);
        }
      }),
    };
  }
}
