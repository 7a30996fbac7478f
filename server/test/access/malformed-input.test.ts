import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, it, vi } from 'vitest';

import { RateLimiter } from '../../src/common/rate-limiter.js';
import { createConversation } from '../support/chat.js';
import { listLoggedErrors } from '../support/logs.js';
import { connectUser, openSocket } from '../support/sockets.js';
import { server, useTestServer } from '../support/test-server.js';
import { createClient, createImage, createUser } from '../support/users.js';
import { getAccessRule } from './access-table.js';
import { applyMutation, sampleMutations } from './mutations.js';
import {
  callOperation,
  getComponent,
  listFields,
  listInputFields,
  OPERATIONS,
} from './operations.js';
import { createScenarioProvider } from './scenarios.js';
import { buildValidInput } from './valid-inputs.js';

useTestServer();

const getScenario = createScenarioProvider();

beforeEach(() => {
  // A rate limit would stop the input before it reaches the handler.
  vi.spyOn(server.app.get(RateLimiter), 'consumePoint').mockResolvedValue();
});

describe('a malformed field', () => {
  const operationsWithInput = OPERATIONS.filter(
    (operation) => listInputFields(operation).length > 0,
  );

  it.each(operationsWithInput)('causes no server error in $operationId', async (operation) => {
    const { scenarioName, allowedRoles } = getAccessRule(operation.operationId);
    let scenario = await getScenario(scenarioName, operation.method);
    for (const mutation of sampleMutations(listInputFields(operation))) {
      const input = await buildValidInput(operation.operationId, scenario);
      applyMutation(input, mutation);

      const { status } = await callOperation(scenario[allowedRoles[0]!], operation, input);

      expect.soft(status, JSON.stringify(mutation).slice(0, 200)).toBeLessThan(500);
      // An earlier mutation was valid and has used up the action.
      if (status === 409) {
        scenario = await getScenario(scenarioName, operation.method);
      }
    }
  });
});

describe('a request that cannot be parsed', () => {
  it.each([
    { fault: 'truncated JSON', body: '{"email":', headers: {} },
    { fault: 'a false gzip encoding', body: '{}', headers: { 'Content-Encoding': 'gzip' } },
    { fault: 'an unknown encoding', body: '{}', headers: { 'Content-Encoding': 'other' } },
    {
      fault: 'an unknown charset',
      body: '{}',
      headers: { 'Content-Type': 'application/json; charset=other' },
    },
    { fault: 'another media type', body: 'email', headers: { 'Content-Type': 'text/plain' } },
  ])('gets 400 for $fault', async ({ body, headers }) => {
    const request = createClient().post('/auth/code').type('json').set(headers);
    expect((await request.send(body)).status).toBe(400);
  });

  it.each(['/parcels/%E0%A4%A', '/track/%FF'])('gets 400 for the path %s', async (path) => {
    expect((await createClient().get(path)).body.code).toBe('malformed_request');
  });

  it('gets 400 for a truncated photo', async () => {
    const user = await createUser();
    const image = await createImage(400, 300).toBuffer();
    const request = user.post('/photos?purpose=parcel').type('image/jpeg');
    expect((await request.send(image.subarray(0, 200))).body.code).toBe('photo_unreadable');
  });
});

describe('a malformed frame', () => {
  /** A socket's frames are handled in order, so the pong follows the answers to earlier frames. */
  async function waitForAnswers(connection: Awaited<ReturnType<typeof openSocket>>) {
    connection.sendFrame('session.ping', {});
    await connection.waitForPayload('session.pong');
  }

  it.each([
    { event: 'message.send', component: 'MessageForm' },
    { event: 'message.read', component: 'ReadPosition' },
  ])('causes no server error in $event', async ({ event, component }) => {
    const { driver, conversationId } = await createConversation();
    const connection = await connectUser(driver);
    const mutations = sampleMutations(listFields(getComponent(component), ['data']));
    for (const [index, mutation] of mutations.entries()) {
      const frame = {
        data: { clientId: randomUUID(), conversationId, body: 'Hello', sequence: 1 },
      };
      applyMutation(frame, mutation);
      connection.sendFrame(event, frame.data);
      connection.sendFrame('session.ping', frame.data);
      await connection.waitForPayload('session.pong', index);
    }
    expect(listLoggedErrors()).toEqual([]);
  });

  it('causes no server error in session.start', async () => {
    for (const mutation of sampleMutations(listFields(getComponent('SessionStart'), ['data']))) {
      const connection = await openSocket();
      const frame = { data: {} };
      applyMutation(frame, mutation);
      connection.sendFrame('session.start', frame.data);
      await connection.waitForPayload('error');
    }
    expect(listLoggedErrors()).toEqual([]);
  });

  it.each([
    '',
    '{',
    'null',
    '[]',
    '{"event":7}',
    '{"event":"constructor"}',
    Buffer.from([0xff, 0]),
  ])('causes no server error when it is %j', async (frame) => {
    const connection = await connectUser(await createUser());
    connection.socket.send(frame);
    await waitForAnswers(connection);
    expect(listLoggedErrors()).toEqual([]);
  });
});
