import { subMinutes } from 'date-fns/subMinutes';

import type { Timestamp } from '@api/types.gen';

/** The deadline is usually midnight, and "until Thursday, 00:00" is misread as Thursday night. */
export function getLastFreeMinute(freeCancellationEndsAt: Timestamp): Timestamp {
  return subMinutes(freeCancellationEndsAt, 1).toISOString();
}
