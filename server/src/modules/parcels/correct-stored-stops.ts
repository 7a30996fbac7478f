import { and, inArray } from 'drizzle-orm';

import type { Database } from '../../database/database.js';
import { parcels } from '../../database/schema/parcels.js';
import {
  buildCorrectionClauses,
  type TownCorrection,
} from '../places/gazetteer/town-corrections.js';

/** Moves each stop of an undelivered parcel that is at the previous point of a corrected town. */
export async function correctStoredStops(
  database: Database,
  corrections: TownCorrection[],
): Promise<void> {
  for (const stopName of ['pickup', 'drop'] as const) {
    const clauses = buildCorrectionClauses(corrections, parcels[stopName], 'townName');
    await database.executor
      .update(parcels)
      .set({ [stopName]: clauses.value, isRouted: false })
      .from(clauses.source)
      .where(and(inArray(parcels.status, ['published', 'booked', 'picked_up']), clauses.condition));
  }
}
