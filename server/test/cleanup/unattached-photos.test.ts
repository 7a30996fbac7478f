import { randomUUID } from 'node:crypto';

import { addDays } from 'date-fns';
import { getTableName } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { expect, it } from 'vitest';

import { PHOTO_REFERENCES } from '../../src/database/photo-references.js';
import { CleanupService } from '../../src/modules/cleanup/cleanup.service.js';
import { createDisputedParcel } from '../support/disputes.js';
import { PARTIAL_CONTENT } from '../support/drafts.js';
import { findStoredValues } from '../support/stored-data.js';
import { runJobs, server, useTestServer } from '../support/test-server.js';
import { createTicket } from '../support/tickets.js';
import { createUser, uploadPhoto } from '../support/users.js';

useTestServer();

async function cleanUpAfterDays(dayCount: number) {
  server.clock.setTime(addDays(server.clock.now(), dayCount));
  await server.app.get(CleanupService).deleteUnattachedPhotos();
  await runJobs();
}

it('deletes the row and the files of a photo unattached for 31 days', async () => {
  const photoId = await uploadPhoto(await createUser(), 'parcel');
  await cleanUpAfterDays(31);
  await expect.poll(() => findStoredValues([photoId]), { timeout: 20_000 }).toEqual([]);
});

it('keeps a photo unattached for 29 days', async () => {
  const user = await createUser();
  const photoId = await uploadPhoto(user, 'handover');
  await cleanUpAfterDays(29);
  expect((await user.get(`/photos/${photoId}`)).status).toBe(200);
});

it('keeps a photo that only a draft refers to', async () => {
  const user = await createUser();
  const photoId = await uploadPhoto(user, 'parcel');
  await user.put(`/drafts/${randomUUID()}`, { ...PARTIAL_CONTENT, photoIds: [photoId] });
  await cleanUpAfterDays(31);
  expect((await user.get(`/photos/${photoId}`)).status).toBe(200);
});

// The columns come from the catalog, so a new one fails this test until the cleanup reads it.
it('keeps a photo that any one photo column refers to', async () => {
  const { pool } = server.database;
  const { sender } = await createDisputedParcel();
  await createTicket();
  const { rows: columns } = await pool.query(`
    select table_name as "table", column_name as name, data_type = 'ARRAY' as "isArray"
    from information_schema.columns where table_schema = 'public' and column_name like '%photo%'`);
  const photoIdsByColumn = new Map<string, string>();
  for (const { table, name, isArray } of columns) {
    const photoId = await uploadPhoto(sender, 'parcel');
    await pool.query(`update ${table} set ${name} = $1`, [isArray ? [photoId] : photoId]);
    photoIdsByColumn.set(`${table}.${name}`, photoId);
  }

  await cleanUpAfterDays(31);

  expect.hasAssertions();
  for (const [column, photoId] of photoIdsByColumn) {
    expect((await sender.get(`/photos/${photoId}`)).status, column).toBe(200);
  }
});

it('lists each photo column of the database in PHOTO_REFERENCES', async () => {
  const { rows } = await server.database.pool.query<{ name: string }>(`
    select table_name || '.' || column_name as name from information_schema.columns
    where table_schema = 'public' and column_name like '%photo%'`);
  const listedNames = PHOTO_REFERENCES.filter(({ column }) => column.dataType !== 'json').map(
    ({ column }) => `${getTableName(column.table)}.${toSnakeCase(column.name)}`,
  );

  expect(listedNames.sort()).toEqual(rows.map(({ name }) => name).sort());
});
