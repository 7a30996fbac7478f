import { Injectable } from '@nestjs/common';
import { sql } from 'drizzle-orm';

import { Database } from '../../database/database.js';
import { DeadlinesService } from './deadlines.service.js';

/** Several times the timeout of the SMTP server, the gateway and the push relay. */
const LOCK_TIMEOUT_SECONDS = 45;

/** Releases the e-mails and pushes of a killed process, which the queue keeps locked for 4 hours. */
@Injectable()
export class AbandonedJobsService {
  constructor(
    private readonly database: Database,
    deadlines: DeadlinesService,
  ) {
    deadlines.registerDeadline({
      name: 'release_abandoned_jobs',
      findOverdueIds: () => this.findInactiveWorkerIds(),
      processOverdue: (workerId) => this.releaseJobs(workerId),
    });
  }

  /** Ignores jobs on their last attempt, such as the one that runs this query. */
  private async findInactiveWorkerIds(): Promise<string[]> {
    const { rows } = await this.database.executor.execute<{ id: string }>(sql`
      select locked_by as id from graphile_worker.jobs
      where locked_by is not null and attempts < max_attempts
      group by locked_by
      having max(locked_at) < now() - make_interval(secs => ${LOCK_TIMEOUT_SECONDS})`);
    return rows.map((row) => row.id);
  }

  private async releaseJobs(workerId: string): Promise<void> {
    await this.database.executor.execute(
      sql`select graphile_worker.force_unlock_workers(array[${workerId}])`,
    );
  }
}
