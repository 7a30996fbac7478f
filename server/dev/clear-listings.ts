import { eq } from 'drizzle-orm';

import type { Database } from '../src/database/database.js';
import { alerts } from '../src/database/schema/alerts.js';
import { parcels } from '../src/database/schema/parcels.js';

/** Cancels the published parcels and deletes the alerts, which would match those of a later test. */
export async function clearListings({ executor }: Database): Promise<void> {
  await executor
    .update(parcels)
    .set({ status: 'cancelled' })
    .where(eq(parcels.status, 'published'));
  await executor.delete(alerts);
}
