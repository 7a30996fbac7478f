import { randomUUID } from 'node:crypto';

import { beforeAll, describe, expect, it } from 'vitest';

import { getAccessRule } from '../access/access-table.js';
import { callOperation, type Operation, OPERATIONS } from '../access/operations.js';
import { SCENARIO_FACTORIES } from '../access/scenarios.js';
import { buildValidInput } from '../access/valid-inputs.js';
import { listStoredRows } from '../support/stored-data.js';
import { finishJobs, server, useTestServer } from '../support/test-server.js';
import { REPEAT_TABLE } from './repeat-table.js';

useTestServer();

const WRITES = OPERATIONS.filter(({ method }) => method !== 'get');
const REPEATABLE_WRITES = WRITES.filter(
  ({ operationId }) => typeof REPEAT_TABLE[operationId] === 'string',
);
/** Any request is counted, and a job that is enqueued again shows in what it sends or stores. */
const BOOKKEEPING_ROW = /^(public\.rate_limits|graphile_worker\.)/;

/** Everything stored or sent so far, once the jobs have run. */
async function listEffects() {
  await finishJobs();
  const rows = await listStoredRows();
  return [
    ...rows.filter((row) => !BOOKKEEPING_ROW.test(row)),
    `${server.inbox.listMails().length} e-mails`,
    `${server.pushSender.listPushes().length} pushes`,
  ];
}

async function sendTwice(operation: Operation) {
  const { scenarioName, allowedRoles } = getAccessRule(operation.operationId);
  const scenario = await SCENARIO_FACTORIES[scenarioName]();
  const caller = scenario[allowedRoles.find((role) => role === 'sender') ?? allowedRoles[0]!];
  const input = await buildValidInput(operation.operationId, scenario);
  if (REPEAT_TABLE[operation.operationId] === 'clientId') {
    input.body = { ...(input.body as object), clientId: randomUUID() };
  }

  const firstResponse = await callOperation(caller, operation, input);
  const firstEffects = new Set(await listEffects());
  // A timestamp that the repeat rewrote would otherwise be equal.
  server.clock.setTime(new Date(server.clock.now().getTime() + 1000));
  const repeatResponse = await callOperation(caller, operation, input);
  const repeatEffects = new Set(await listEffects());

  return {
    statuses: { first: firstResponse.status, repeat: repeatResponse.status },
    added: [...repeatEffects].filter((effect) => !firstEffects.has(effect)),
    removed: [...firstEffects].filter((effect) => !repeatEffects.has(effect)),
  };
}

it('has a row in the repeat table for each write of openapi.json, and no other', () => {
  const operationIds = WRITES.map(({ operationId }) => operationId);
  expect(Object.keys(REPEAT_TABLE).sort()).toEqual(operationIds.sort());
});

describe.each(REPEATABLE_WRITES)('$operationId, sent twice', (operation) => {
  let result: Awaited<ReturnType<typeof sendTwice>>;

  beforeAll(async () => {
    result = await sendTwice(operation);
  });

  it('succeeds both times', () => {
    const success = expect.toBeOneOf([200, 204]);
    expect(result.statuses).toEqual({ first: success, repeat: success });
  });

  it('takes effect once', () => {
    expect(result).toMatchObject({ added: [], removed: [] });
  });
});
