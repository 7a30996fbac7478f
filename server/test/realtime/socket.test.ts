import { expect, it, onTestFinished } from 'vitest';

import { RealtimeService } from '../../src/modules/realtime/realtime.service.js';
import { CLOSE_CODES } from '../../src/modules/realtime/socket-protocol.js';
import { connectUser, openSocket } from '../support/sockets.js';
import { server, startSecondServer, useTestServer } from '../support/test-server.js';
import { createUser } from '../support/users.js';

useTestServer();

function publishChange(id: string, userId: string) {
  return server.app.get(RealtimeService).publishChange({ resource: 'parcel', id }, [userId]);
}

it('closes a socket whose token is unknown', async () => {
  const connection = await openSocket();
  connection.sendFrame('session.start', { token: 'unknown' });
  expect(await connection.closeCode).toBe(CLOSE_CODES.unauthenticated);
});

it('answers a malformed payload with an error frame', async () => {
  const connection = await openSocket();
  connection.sendFrame('session.start', { token: 42 });
  expect((await connection.waitForPayload('error')).code).toBe('validation_failed');
});

it('closes the socket at sign-out', async () => {
  const user = await createUser();
  const connection = await connectUser(user);
  await user.delete('/auth/session');
  expect(await connection.closeCode).toBe(CLOSE_CODES.unauthenticated);
});

it('closes the older socket of a session', async () => {
  const user = await createUser();
  const olderConnection = await connectUser(user);
  await connectUser(user);
  expect(await olderConnection.closeCode).toBe(CLOSE_CODES.replaced);
});

it('delivers an event to a socket on another server', async () => {
  const secondServer = await startSecondServer();
  onTestFinished(secondServer.close);
  const user = await createUser();
  const connection = await connectUser(user, secondServer.url);
  await publishChange('sofa', user.id);
  expect(await connection.waitForPayload('resource.changed')).toEqual({
    resource: 'parcel',
    id: 'sofa',
  });
});

it('refuses a second session.start on one socket', async () => {
  const user = await createUser();
  const connection = await connectUser(user);
  connection.sendFrame('session.start', { token: user.token });
  expect((await connection.waitForPayload('error')).code).toBe('action_not_allowed');
});

it('closes a socket that sends a frame over 16 kB', async () => {
  const connection = await openSocket();
  connection.sendFrame('session.ping', { padding: 'a'.repeat(16_000) });
  expect(await connection.closeCode).toBe(1009);
});

it('drops the events of a transaction that rolls back', async () => {
  const user = await createUser();
  const connection = await connectUser(user);
  const transaction = server.database.runInTransaction(async () => {
    await publishChange('rolled back', user.id);
    throw new Error('Rollback');
  });
  await expect(transaction).rejects.toThrow();
  await publishChange('committed', user.id);
  expect((await connection.waitForPayload('resource.changed')).id).toBe('committed');
});

it('keeps the quotes and backslashes of an event that a transaction sends', async () => {
  const user = await createUser();
  const connection = await connectUser(user);
  const id = String.raw`l'\\'); rollback; --`;

  await server.database.runInTransaction(() => publishChange(id, user.id));

  expect((await connection.waitForPayload('resource.changed')).id).toBe(id);
});

it('asks sockets to resynchronize after the listening connection drops', async () => {
  const connection = await connectUser(await createUser());
  await server.database.pool.query(
    "select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and query like 'listen%'",
  );
  expect(await connection.closeCode).toBe(CLOSE_CODES.resynchronize);
});
