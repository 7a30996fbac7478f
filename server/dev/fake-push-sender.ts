import { setTimeout } from 'node:timers/promises';

import type { PushData, PushSender } from '../src/integrations/push/push-sender.js';

export interface RecordedPush {
  userId: string;
  title: string;
  body: string;
  data: PushData;
}

export class FakePushSender implements PushSender {
  /** How many of the next sends fail. */
  remainingFailureCount = 0;
  delayMs = 0;
  private readonly pushes: RecordedPush[] = [];

  async send(userId: string, title: string, body: string, data: PushData): Promise<void> {
    if (this.delayMs > 0) {
      await setTimeout(this.delayMs);
    }
    if (this.remainingFailureCount > 0) {
      this.remainingFailureCount -= 1;
      throw new Error(`Injected failure of a push to user ${userId}.`);
    }
    this.pushes.push({ userId, title, body, data });
  }

  /** Newest first. */
  listPushes(userId?: string): RecordedPush[] {
    return this.pushes.filter((push) => userId === undefined || push.userId === userId).reverse();
  }
}
