import { cp, readFile } from 'node:fs/promises';

import pg from 'pg';

/** The working directory must be `server/`. */
const FIXTURE_DIRECTORY = 'test/upgrade/release-1.0';

/** Fills an empty database and photo directory with what release 1.0 stored. It migrates nothing. */
export async function restoreRecordedRelease(
  databaseUrl: string,
  photoDirectory: string,
  setupSql = '',
) {
  await cp(`${FIXTURE_DIRECTORY}/photos`, photoDirectory, { recursive: true });
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    await client.query(await readFile(`${FIXTURE_DIRECTORY}/database.sql`, 'utf8'));
    // The queue reads PostgreSQL's clock, which a test cannot set to the time of the recording.
    await client.query(
      'select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), now())',
    );
    await client.query(setupSql);
  } finally {
    await client.end();
  }
}
