import { Injectable, Logger, type OnModuleDestroy } from '@nestjs/common';
import {
  Logger as WorkerLogger,
  parseCrontab,
  run,
  type Runner,
  type RunnerOptions,
  runOnce,
  type TaskList,
} from 'graphile-worker';

import { describeError } from '../../common/errors/describe-error.js';
import { isConnectionError } from '../../database/connection-error.js';
import { Database } from '../../database/database.js';
import { DeadlinesService } from './deadlines.service.js';
import { CONCURRENCY_BY_RUNNER, JobsService, type RunnerName } from './jobs.service.js';

@Injectable()
export class JobRunner implements OnModuleDestroy {
  private readonly logger = new Logger(JobRunner.name);
  private runners: Runner[] = [];

  constructor(
    private readonly database: Database,
    private readonly jobs: JobsService,
    private readonly deadlines: DeadlinesService,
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
    this.runners = [
      await this.startRunner('interactive', this.jobs.crontabLines),
      await this.startRunner('payments'),
      await this.startRunner('background'),
    ];
  }

  /** Runs each job that is ready, and the jobs that those enqueue, then returns. */
  async runReadyJobs(): Promise<void> {
    const { interactive, payments, background } = this.jobs.taskLists;
    await runOnce(this.createRunnerOptions({ ...interactive, ...payments, ...background }));
  }

  async onModuleDestroy(): Promise<void> {
    this.deadlines.stopProcessing();
    await Promise.all(this.runners.map((runner) => runner.stop()));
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

  /** No `localQueue`: it saves queries, but graphile-worker 0.17 leaves its jobs locked at shutdown. */
  private startRunner(name: RunnerName, crontabLines: string[] = []): Promise<Runner> {
    return run({
      ...this.createRunnerOptions(this.jobs.taskLists[name]),
      concurrency: CONCURRENCY_BY_RUNNER[name],
      parsedCronItems: parseCrontab(crontabLines.join('\n')),
    });
  }

  private createRunnerOptions(taskList: TaskList): RunnerOptions {
    return {
      pgPool: this.database.pool,
      taskList,
      noHandleSignals: true,
      logger: new WorkerLogger(() => (level: string, message) => {
        if (level === 'error') {
          this.logger.warn(message);
        }
      }),
    };
  }
}
