type Listener<Event> = (event: Event) => Promise<void>;

/**
 * Lets a higher module react to a lower one. Listeners run in order inside the emitter's
 * transaction, so their writes commit or roll back with the event.
 */
export class Listeners<Event> {
  private readonly listeners: Listener<Event[]>[] = [];

  addListener(listener: Listener<Event>): void {
    this.addBatchListener(async (events) => {
      for (const event of events) {
        await listener(event);
      }
    });
  }

  /** For a listener that handles any number of events with the same statements. */
  addBatchListener(listener: Listener<Event[]>): void {
    this.listeners.push(listener);
  }

  emitEvent(event: Event): Promise<void> {
    return this.emitEvents([event]);
  }

  async emitEvents(events: Event[]): Promise<void> {
    for (const listener of this.listeners) {
      await listener(events);
    }
  }
}
