import type { Clock } from '../src/common/clock.js';

/** Runs at real speed from the time that it was last set to. */
export class AdjustableClock implements Clock {
  private offsetMs = 0;

  now(): Date {
    return new Date(this.readSystemTime() + this.offsetMs);
  }

  setTime(instant: Date): void {
    this.offsetMs = instant.getTime() - this.readSystemTime();
  }

  protected readSystemTime(): number {
    return Date.now();
  }
}
