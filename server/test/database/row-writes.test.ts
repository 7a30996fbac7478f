import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';

import { selectJsonRow } from '../../src/database/json-rows.js';
import { insertRow, updateRow } from '../../src/database/row-writes.js';
import { parcels } from '../../src/database/schema/parcels.js';
import { users } from '../../src/database/schema/users.js';
import { createPublishedParcel } from '../support/parcels.js';
import { server, useTestServer } from '../support/test-server.js';
import { createUser } from '../support/users.js';

useTestServer();

it('decodes a JSON row to the same values as its columns', async () => {
  const { parcelId } = await createPublishedParcel();

  const [row] = await server.database.executor
    .select({ fromJson: selectJsonRow(parcels), fromColumns: parcels })
    .from(parcels)
    .where(eq(parcels.id, parcelId));

  expect(row!.fromJson).toStrictEqual(row!.fromColumns);
});

it('inserts the default of a column whose value is undefined', async () => {
  const values = { locale: 'en', createdAt: server.clock.now(), accountType: undefined } as const;

  const user = await insertRow(server.database.executor, users, values);

  expect(user.accountType).toBe('individual');
});

it('does not update a column whose value is undefined', async () => {
  const { id } = await createUser({ displayName: 'Alex P.' });

  const user = await updateRow(server.database.executor, users, id, {
    locale: 'fr',
    displayName: undefined,
  });

  expect(user.displayName).toBe('Alex P.');
});

it('stores a null in a JSON column as an SQL null', async () => {
  const { id } = await createUser({ verification: { status: 'pending', revision: 1 } });

  await updateRow(server.database.executor, users, id, { verification: null });

  const { rowCount } = await server.database.pool.query(
    'select from users where id = $1 and verification is null',
    [id],
  );
  expect(rowCount).toBe(1);
});
