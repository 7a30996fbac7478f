import { Injectable, Logger } from '@nestjs/common';

import { Clock } from '../../common/clock.js';
import { describeError } from '../../common/errors/describe-error.js';

interface Deadline {
  name: string;
  findOverdueIds: (now: Date) => Promise<string[]>;
  /** Must lock its row and check again: a user or another process may have acted meanwhile. */
  processOverdue: (id: string) => Promise<unknown>;
}

/** Deadlines are timestamps on rows, so none is lost while no server is running. */
@Injectable()
export class DeadlinesService {
  private readonly logger = new Logger(DeadlinesService.name);
  private readonly deadlines: Deadline[] = [];

  constructor(private readonly clock: Clock) {}

  registerDeadline(deadline: Deadline): void {
    this.deadlines.push(deadline);
  }

  /** A failing query or row does not hold back the deadlines and rows after it. */
  async processDeadlines(): Promise<void> {
    for (const deadline of this.deadlines) {
      const ids = await deadline.findOverdueIds(this.clock.now()).catch((error: unknown) => {
        this.logger.error(`Deadline ${deadline.name} failed: ${describeError(error)}`);
        return [];
      });
      for (const id of ids) {
        await deadline.processOverdue(id).catch((error: unknown) => {
          this.logger.error(`Deadline ${deadline.name} failed for ${id}: ${describeError(error)}`);
        });
      }
    }
  }
}
