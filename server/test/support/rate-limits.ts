import { like } from 'drizzle-orm';

import { rateLimits } from '../../src/database/schema/rate-limits.js';
import { server } from './test-server.js';

/** Sets each existing counter of `limitName`, in place of `useCount` requests. */
export function setUseCount(limitName: string, useCount: number) {
  return server.database.executor
    .update(rateLimits)
    .set({ points: useCount })
    .where(like(rateLimits.key, `${limitName}:%`));
}
