import { applyMigrations } from './database/apply-migrations.js';
import { Database } from './database/database.js';
import { GazetteerService } from './modules/places/gazetteer/gazetteer.service.js';

/** Makes the database at `databaseUrl` ready for this release. A second run changes nothing. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  const database = new Database(databaseUrl);
  try {
    await applyMigrations(database);
    await new GazetteerService(database).loadBundledGazetteer();
  } finally {
    await database.close();
  }
}
