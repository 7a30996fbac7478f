import { applyMigrations } from './database/apply-migrations.js';
import { Database } from './database/database.js';
import { routeStoredAlerts } from './modules/alerts/alert-routes.js';
import { correctStoredAlerts } from './modules/alerts/correct-stored-alerts.js';
import { correctStoredStops } from './modules/parcels/correct-stored-stops.js';
import { routeStoredParcels } from './modules/parcels/route-stored-parcels.js';
import { GazetteerService } from './modules/places/gazetteer/gazetteer.service.js';
import { RoutingRepository } from './modules/routing/routing.repository.js';
import { RoutingService } from './modules/routing/routing.service.js';

/** Makes the database at `databaseUrl` ready for this release. A second run changes nothing. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  const database = new Database(databaseUrl);
  try {
    await applyMigrations(database);
    await database.runInTransaction(async () => {
      const townCorrections = await new GazetteerService(database).loadBundledGazetteer();
      await correctStoredStops(database, townCorrections);
      await correctStoredAlerts(database, townCorrections);
    });
    const routing = new RoutingService(new RoutingRepository(database));
    await routing.onModuleInit();
    await routeStoredParcels(database, routing);
    await routeStoredAlerts(database, routing);
  } finally {
    await database.close();
  }
}
