import { computeBackoffMs } from '@/lib/backoff';

/** Runs `operation` one call at a time, and again with backoff for as long as it rejects. */
export class RetryingTask {
  private isRunning = false;
  private isStopped = false;
  private failureCount = 0;
  private retryTimer?: ReturnType<typeof setTimeout>;

  constructor(private readonly operation: () => Promise<void>) {}

  /** Skips the rest of the backoff. */
  runNow(): void {
    this.failureCount = 0;
    void this.runOperation();
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
  }

  private async runOperation(): Promise<void> {
    if (this.isRunning) {
      return;
    }
    this.isRunning = true;
    clearTimeout(this.retryTimer);
    try {
      await this.operation();
    } catch {
      if (!this.isStopped) {
        this.retryTimer = setTimeout(
          () => void this.runOperation(),
          computeBackoffMs(this.failureCount),
        );
        this.failureCount += 1;
      }
    }
    this.isRunning = false;
  }
}
