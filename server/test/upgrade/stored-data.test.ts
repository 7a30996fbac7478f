import { beforeAll, describe, expect, it } from 'vitest';

import { server } from '../support/test-server.js';
import { createClient } from '../support/users.js';
import responses from './release-1.0/responses.json' with { type: 'json' };
import { getRecordedUser, manifest, useUpgradedServer } from './upgraded-server.js';

useUpgradedServer();

// Stands in for the agent's enrolment, which would add an entry to the recorded audit log.
beforeAll(() => server.database.pool.query('update sessions set has_second_factor = true'));

/** Fields that today's rules and gazetteer compute, so their values may differ from those of 1.0. */
const COMPUTED_FIELDS = new Set([
  'allowedActions',
  'distanceKm',
  'effectiveCorridorKm',
  'freeCancellationEndsAt',
  'latitude',
  'longitude',
  'matchCount',
]);

function omitComputedFields(body: unknown) {
  return JSON.parse(JSON.stringify(body), (key, value) =>
    COMPUTED_FIELDS.has(key) ? undefined : value,
  );
}

it.each(responses)('gives $userName the same answer to $path', async ({ userName, path, body }) => {
  const response = await getRecordedUser(userName).get(path);
  expect(response.body).toMatchObject(omitComputedFields(body));
});

it('serves each photo to the user who uploaded it', async () => {
  const responses = await Promise.all(
    manifest.photos.map(({ id, userName }) => getRecordedUser(userName).get(`/photos/${id}`)),
  );
  expect(new Set(responses.map(({ type }) => type))).toEqual(new Set(['image/jpeg']));
});

it('keeps the balance of each ledger account to the cent', async () => {
  const { rows } = await server.database.pool.query({
    text: `select account, sum(cents)::integer
           from ledger_entries, lateral (values (target_account, amount_cents), (source_account, -amount_cents)) as side (account, cents)
           group by account`,
    rowMode: 'array',
  });
  expect(Object.fromEntries(rows)).toEqual(manifest.ledgerBalancesCents);
});

it.each([
  ['pickup', manifest.trackingPaths.pickup, manifest.codes.pickup],
  ['drop-off', manifest.trackingPaths.drop, manifest.codes.delivery],
])('shows its code on the %s tracking link', async (_stopName, path, code) => {
  const { text } = await createClient().get(path).expect(200);
  expect(text.replace(/<[^>]*>/g, '')).toContain(code);
});

it('marks the decision in both threads of a settled dispute', async () => {
  const { rowCount } = await server.database.pool.query(
    `select distinct ticket_id from ticket_messages where kind = 'dispute_decision'`,
  );
  expect(rowCount).toBe(2);
});

it('still finds an imported street', async () => {
  const { body } = await getRecordedUser('sender').get('/places?q=rue des tanneurs cluny');
  expect(body.items[0]).toMatchObject({ id: '71137-rue-des-tanneurs', latitude: 46.4312 });
});

it('lists a published parcel in a search', async () => {
  const { body } = await getRecordedUser('driver')
    .get('/search/nearby')
    .query({ latitude: 46.43, longitude: 4.66, radiusKm: 5 });
  expect(body.items).toMatchObject([{ id: manifest.parcelIds.published }]);
});

describe('a town whose position is corrected', () => {
  const PARIS_16 = { latitude: expect.closeTo(48.86), longitude: expect.closeTo(2.28) };

  it('moves the stop of an open parcel', async () => {
    const sender = getRecordedUser('sender');
    const { body } = await sender.get(`/shipments/${manifest.parcelIds.acrossParis}`);
    expect(body.pickup).toMatchObject(PARIS_16);
  });

  it('moves the end of an alert', async () => {
    const { body } = await getRecordedUser('driver').get('/alerts');
    expect(body.items[0].origin).toMatchObject(PARIS_16);
  });

  it('leaves another town that had the same point', async () => {
    const { body } = await getRecordedUser('driver').get('/alerts');
    expect(body.items[1].destination).toMatchObject({ label: 'Paris', longitude: 2.3488 });
  });
});
