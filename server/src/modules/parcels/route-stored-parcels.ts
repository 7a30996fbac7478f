import { not, sql } from 'drizzle-orm';

import type { Database } from '../../database/database.js';
import { parcels } from '../../database/schema/parcels.js';
import type { RoutingService } from '../routing/routing.service.js';
import { computeRoadColumns } from './road-columns.js';

const BATCH_SIZE = 10_000;

/** Computes the road columns of each parcel whose `isRouted` is false. */
export async function routeStoredParcels(
  database: Database,
  routing: RoutingService,
): Promise<void> {
  for (;;) {
    // Consecutive parcels with the same pickup reuse one search of the graph.
    const batch = await database.executor
      .select({ id: parcels.id, pickup: parcels.pickup, drop: parcels.drop })
      .from(parcels)
      .where(not(parcels.isRouted))
      .orderBy(parcels.pickupXKm)
      .limit(BATCH_SIZE);
    if (batch.length === 0) {
      return;
    }
    const rows = batch.map((parcel) => ({ id: parcel.id, ...computeRoadColumns(parcel, routing) }));
    await database.executor.execute(sql`
      update ${parcels}
      set pickup_x_km = road."pickupXKm", pickup_y_km = road."pickupYKm",
        drop_x_km = road."dropXKm", drop_y_km = road."dropYKm",
        distance_km = road."distanceKm", duration_minutes = road."durationMinutes", is_routed = true
      from jsonb_to_recordset(${JSON.stringify(rows)}) as road (
        id uuid, "pickupXKm" float8, "pickupYKm" float8, "dropXKm" float8, "dropYKm" float8,
        "distanceKm" float8, "durationMinutes" float8)
      where ${parcels.id} = road.id`);
  }
}
