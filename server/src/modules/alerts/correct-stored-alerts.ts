import type { Database } from '../../database/database.js';
import { alerts } from '../../database/schema/alerts.js';
import {
  buildCorrectionClauses,
  type TownCorrection,
} from '../places/gazetteer/town-corrections.js';

/** Moves each end of an alert that is at the previous point of a corrected town. */
export async function correctStoredAlerts(
  database: Database,
  corrections: TownCorrection[],
): Promise<void> {
  for (const endName of ['origin', 'destination'] as const) {
    const clauses = buildCorrectionClauses(corrections, alerts[endName], 'label');
    await database.executor
      .update(alerts)
      .set({ [endName]: clauses.value, networkVersion: null })
      .from(clauses.source)
      .where(clauses.condition);
  }
}
