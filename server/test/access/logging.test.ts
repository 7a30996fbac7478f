import { sql } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';

import { PlacesService } from '../../src/modules/places/places.service.js';
import { buildParcelForm, createBookedParcel } from '../support/parcels.js';
import { server, useTestServer } from '../support/test-server.js';
import { createTrackingLink } from '../support/tracking.js';
import { createClient, createUser, readEmailedCode } from '../support/users.js';
import { findValues } from './private-values.js';

useTestServer();

const findLoggedValues = (values: string[]) => findValues(server.logLines.join(''), values);

it('logs the route pattern of a tracking link, not its token', async () => {
  const pathname = await createTrackingLink(await createBookedParcel());
  await createClient().get(pathname).expect(200);
  expect(findLoggedValues(['/track/:token', pathname])).toEqual(['/track/:token']);
});

it('logs the route of a place search, not the address', async () => {
  const user = await createUser();
  await user.get('/places').query({ q: '14 rue Carnot' }).expect(200);
  expect(findLoggedValues(['/places', 'Carnot'])).toEqual(['/places']);
});

it('logs neither the e-mail, the code nor the token of a sign-in', async () => {
  const email = 'camille@example.com';
  await createClient().post('/auth/code', { email });
  const code = readEmailedCode(email);
  const { body } = await createClient().post('/auth/verify', { email, code }).expect(200);
  expect(findLoggedValues([email, code, body.token])).toEqual([]);
});

describe('a failed query', () => {
  async function publishWithFailingQuery() {
    vi.spyOn(server.app.get(PlacesService), 'findPlace').mockImplementation(async () => {
      await server.database.executor.execute(sql`select ${'14 rue Carnot'} from missing_table`);
      return undefined;
    });
    const user = await createUser();
    return user.post('/parcels', buildParcelForm()).expect(500);
  }

  it('is logged with the id of its request', async () => {
    const { headers } = await publishWithFailingQuery();
    expect(server.logLines.map((line) => JSON.parse(line))).toContainEqual(
      expect.objectContaining({ level: 50, requestId: headers['x-request-id'] }),
    );
  });

  it('is logged without its parameters', async () => {
    await publishWithFailingQuery();
    expect(findLoggedValues(['missing_table', 'Carnot'])).toEqual(['missing_table']);
  });

  it('is not described to the caller', async () => {
    const { body } = await publishWithFailingQuery();
    expect(body).toEqual({ code: 'internal_error', message: 'The request failed unexpectedly.' });
  });
});
