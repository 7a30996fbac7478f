import type { DeliveryStop } from '@api/types.gen';
import { findParcelEntries, type HandoverEntry } from './handover-progress';

/** Whether the stop's code is saved on the phone, and waits for a network. */
export function isStopQueued({ parcel, action }: DeliveryStop, entries: HandoverEntry[]): boolean {
  const entry = findParcelEntries(entries, parcel.id)[action];
  return entry !== undefined && !entry.refusal;
}

export function listRemainingStops(
  stops: DeliveryStop[],
  entries: HandoverEntry[],
): DeliveryStop[] {
  return stops.filter((stop) => !stop.isDone && !isStopQueued(stop, entries));
}
