import { Injectable, Logger } from '@nestjs/common';

import { splitIntoBatches } from '../../common/arrays.js';
import { Clock } from '../../common/clock.js';
import { describeError } from '../../common/errors/describe-error.js';
import { Database } from '../../database/database.js';

interface DeadlineQuery {
  name: string;
  findOverdueIds: (now: Date) => Promise<string[]>;
}

interface Deadline extends DeadlineQuery {
  /** Must lock its row and check again: a user or another process may have acted meanwhile. */
  processOverdue: (id: string) => Promise<unknown>;
}

/** For large batches of rows with the same deadline, such as midnight. */
interface BatchDeadline extends DeadlineQuery {
  batchSize: number;
  /** Must lock its rows and check again. */
  processBatch: (ids: string[]) => Promise<unknown>;
}

/** Deadlines are timestamps on rows, so none is lost while no server is running. */
@Injectable()
export class DeadlinesService {
  private readonly logger = new Logger(DeadlinesService.name);
  private readonly deadlines: BatchDeadline[] = [];
  private isStopped = false;

  constructor(
    private readonly clock: Clock,
    private readonly database: Database,
  ) {}

  registerDeadline({ processOverdue, ...query }: Deadline): void {
    this.registerBatchDeadline({
      ...query,
      batchSize: 1,
      processBatch: (ids) => Promise.all(ids.map((id) => processOverdue(id))),
    });
  }

  registerBatchDeadline(deadline: BatchDeadline): void {
    this.deadlines.push(deadline);
  }

  /** A failing query or batch does not delay the deadlines and batches after it. */
  async processDeadlines(): Promise<void> {
    for (const deadline of this.deadlines) {
      await this.processDeadline(deadline).catch((error: unknown) => {
        this.logger.error(`Deadline ${deadline.name} failed: ${describeError(error)}`);
      });
    }
  }

  /** Ends processing after the current batch. The remaining rows stay due. */
  stopProcessing(): void {
    this.isStopped = true;
  }

  /** Skips a deadline that an earlier run, on any process, is still processing. */
  private async processDeadline(deadline: BatchDeadline): Promise<void> {
    const ids = this.isStopped ? [] : await deadline.findOverdueIds(this.clock.now());
    if (ids.length > 0) {
      await this.database.runUnlessLocked(deadline.name, () => this.processBatches(deadline, ids));
    }
  }

  private async processBatches(deadline: BatchDeadline, ids: string[]): Promise<void> {
    for (const batch of splitIntoBatches(ids, deadline.batchSize)) {
      if (this.isStopped) {
        return;
      }
      await deadline.processBatch(batch).catch((error: unknown) => {
        this.logger.error(
          `Deadline ${deadline.name} failed for ${batch.join(', ')}: ${describeError(error)}`,
        );
      });
    }
  }
}
