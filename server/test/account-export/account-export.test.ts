import { getTableName } from 'drizzle-orm';
import { expect, it } from 'vitest';

import { PERSONAL_TABLES } from '../../src/database/personal-tables.js';
import { downloadExport, findExportedValues } from '../support/account-export.js';
import { getAsAgent } from '../support/back-office.js';
import { createBookedParcel } from '../support/parcels.js';
import { server, useTestServer } from '../support/test-server.js';
import { createUser, uploadPhoto } from '../support/users.js';

useTestServer();

/** Public data, totals, keyed hashes, and the processing state of a parcel or a payment. */
const IMPERSONAL_TABLES = [
  'arrival_notices',
  'chargebacks',
  'code_locks',
  'gateway_cursors',
  'gateway_events',
  'gazetteer_versions',
  'invoice_counters',
  'listing_edits',
  'marketplace_days',
  'marketplace_routes',
  'payout_credits',
  'pending_alert_matchings',
  'place_words',
  'places',
  'rate_limits',
  'reminders',
  'sign_in_codes',
  'statement_mailings',
  'suspended_emails',
];

it('exports and erases each table that is not declared impersonal', async () => {
  const { rows } = await server.database.pool.query<{ name: string }>(
    `select tablename as name from pg_tables where schemaname = 'public'`,
  );
  const personalNames = PERSONAL_TABLES.map(({ table }) => getTableName(table));

  expect([...personalNames, ...IMPERSONAL_TABLES].sort()).toEqual(
    rows.map(({ name }) => name).sort(),
  );
});

it("holds the user's photos at full size", async () => {
  const user = await createUser();
  const photoId = await uploadPhoto(user, 'parcel');

  const files = await downloadExport(user);

  expect(files[`photos/${photoId}.jpg`]).toEqual((await user.get(`/photos/${photoId}`)).body);
});

it("gives a driver none of the sender's private data", async () => {
  const { driver, sender, codes, form } = await createBookedParcel();
  const values = [sender.email, '+33639981234', form.drop.addressLine, `"${codes.delivery}"`];

  expect(await findExportedValues(driver, values)).toEqual([]);
});

it('does not reveal a report about the user', async () => {
  const { driver, sender } = await createBookedParcel();
  const { body: ticket } = await sender.post(`/users/${driver.id}/reports`, { reason: 'abuse' });
  await getAsAgent(`tickets/${ticket.id}/chat-messages`);

  expect(await findExportedValues(driver, [ticket.id, 'read_chat'])).toEqual([]);
});

it('holds no handover code and no session credential', async () => {
  const { sender, codes } = await createBookedParcel();
  const values = [`"${codes.pickup}"`, `"${codes.delivery}"`, 'tokenHash'];

  expect(await findExportedValues(sender, values)).toEqual([]);
});
