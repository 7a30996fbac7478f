import type { ParcelEvent } from '@api/types.gen';

/** True for an open dispute and for a settled one. */
export function hasDispute({ events }: { events: ParcelEvent[] }): boolean {
  return events.some(({ status }) => status === 'disputed');
}
