import { randomUUID } from 'node:crypto';

import type { EventPage, GatewayEvent } from '../../src/integrations/payment/payment-gateway.js';

const PAGE_SIZE = 50;
const REPEATED_EVENT_COUNT = 5;

export class FakeEventFeed {
  /** A cursor from before a restart has another prefix, and reads from the start. */
  private readonly cursorPrefix = `${randomUUID()}_`;
  private readonly events: GatewayEvent[] = [];
  private readCount = 0;

  addEvent(event: GatewayEvent): void {
    this.events.push(event);
  }

  repeatLatestEvents(): void {
    this.events.push(...this.events.slice(-REPEATED_EVENT_COUNT));
  }

  reverseUnreadEvents(): void {
    this.events.push(...this.events.splice(this.readCount).reverse());
  }

  listEvents(cursor: string | null): EventPage {
    const { cursorPrefix } = this;
    const startIndex = cursor?.startsWith(cursorPrefix)
      ? Number(cursor.slice(cursorPrefix.length))
      : 0;
    const events = this.events.slice(startIndex, startIndex + PAGE_SIZE);
    const endIndex = startIndex + events.length;
    this.readCount = Math.max(this.readCount, endIndex);
    return { events, nextCursor: `${cursorPrefix}${endIndex}` };
  }
}
