import { readdir } from 'node:fs/promises';

import { getTableName, is, Table } from 'drizzle-orm';

import * as gazetteerSchema from '../../src/database/schema/places.js';
import { server } from './test-server.js';

/** The gazetteer is public data, and too large to read in a test. */
const GAZETTEER_TABLES = Object.values(gazetteerSchema)
  .filter((value) => is(value, Table))
  .map(getTableName);

/** Returns each row and queued job as its table's name followed by its JSON. */
export async function listStoredRows() {
  const { pool } = server.database;
  const { rows: tables } = await pool.query<{ name: string }>(
    `select format('%I.%I', schemaname, tablename) as name from pg_tables
     where schemaname in ('public', 'graphile_worker') and tablename <> all($1)`,
    [GAZETTEER_TABLES],
  );
  const { rows } = await pool.query<{ content: string }>(
    tables
      .map(({ name }) => `select '${name} ' || to_jsonb(t)::text as content from ${name} t`)
      .join(' union all '),
  );
  return rows.map((row) => row.content);
}

/** Returns those of `values` that occur in any table but `exceptTable`, queued job or photo file name. */
export async function findStoredValues(values: string[], { exceptTable = '' } = {}) {
  const fileNames = await readdir(server.photoDirectory, { recursive: true });
  const rows = (await listStoredRows()).filter((row) => !row.startsWith(`public.${exceptTable} `));
  const dump = [...rows, ...fileNames].join('\n');
  return values.filter((value) => dump.includes(value));
}
