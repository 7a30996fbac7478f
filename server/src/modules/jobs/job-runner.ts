import { Injectable, Logger, type OnModuleDestroy } from '@nestjs/common';
import {
  Logger as WorkerLogger,
  run,
  type Runner,
  type RunnerOptions,
  runOnce,
} from 'graphile-worker';

import { describeError } from '../../common/errors/describe-error.js';
import { isConnectionError } from '../../database/connection-error.js';
import { Database } from '../../database/database.js';
import { DeadlinesService } from './deadlines.service.js';
import { JobsService } from './jobs.service.js';

/** Jobs mostly wait on the network, so many run at once and a slow one delays no other. */
const JOB_CONCURRENCY = 20;

@Injectable()
export class JobRunner implements OnModuleDestroy {
  private readonly logger = new Logger(JobRunner.name);
  private runner?: Runner;

  constructor(
    private readonly database: Database,
    private readonly jobs: JobsService,
    deadlines: DeadlinesService,
  ) {
    jobs.createSchedule({
      name: 'process_deadlines',
      cronPattern: '* * * * *',
      handleJob: () => deadlines.processDeadlines(),
    });
  }

  /** Runs jobs as they arrive, and processes deadlines each minute, until shutdown. */
  async startWorker(): Promise<void> {
    process.on('unhandledRejection', this.handleRejection);
    this.runner = await run({
      ...this.createRunnerOptions(),
      concurrency: JOB_CONCURRENCY,
      crontab: this.jobs.crontabLines.join('\n'),
    });
  }

  /** Runs each job that is ready, and the jobs that those enqueue, then returns. */
  async runReadyJobs(): Promise<void> {
    await runOnce(this.createRunnerOptions());
  }

  async onModuleDestroy(): Promise<void> {
    await this.runner?.stop();
    process.off('unhandledRejection', this.handleRejection);
  }

  /**
   * graphile-worker does not await the query that records a job's result, so a connection lost at
   * that moment would end the process. `AbandonedJobsService` releases the job later.
   */
  private readonly handleRejection = (reason: unknown): void => {
    if (!isConnectionError(reason)) {
      throw reason;
    }
    this.logger.warn(`Cannot record the result of a job: ${describeError(reason)}`);
  };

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
