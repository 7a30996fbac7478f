import { expect, it } from 'vitest';

import { server, useTestServer } from '../support/test-server.js';
import { createClient, createUser } from '../support/users.js';

useTestServer();

function closeNextConnection() {
  server.database.pool.once('acquire', (client) => void client.end());
}

it('answers service_unavailable when the connection is lost', async () => {
  const user = await createUser();
  closeNextConnection();
  expect((await user.get('/me')).body.code).toBe('service_unavailable');
});

it('is not ready when the connection is lost', async () => {
  closeNextConnection();
  expect((await createClient().get('/health/ready')).status).toBe(503);
});

it('releases a connection that is lost before its transaction begins', async () => {
  const { database } = server;
  closeNextConnection();
  await expect(database.runInTransaction(() => Promise.resolve())).rejects.toThrow('not queryable');
  expect(database.pool.idleCount).toBe(database.pool.totalCount);
});
