interface RecordedTimes {
  createdAt: Date;
  deviceTime: Date | null;
}

/**
 * A handover happened when the driver entered it, which can be hours before it was received. The
 * phone's time counts only when it lies between the previous event and the receipt.
 */
export function addOccurrenceTimes<Event extends RecordedTimes>(
  events: Event[],
): (Event & { occurredAt: Date })[] {
  let previousTime = new Date(0);
  return events.map((event) => {
    const { createdAt, deviceTime } = event;
    const occurredAt =
      deviceTime && deviceTime >= previousTime && deviceTime <= createdAt ? deviceTime : createdAt;
    previousTime = occurredAt;
    return { ...event, occurredAt };
  });
}
