import { beforeAll, describe, expect, it } from 'vitest';

import { server, useTestServer } from '../support/test-server.js';
import { ACCESS_TABLE, getAccessRule, type Role, ROLES } from './access-table.js';
import { callOperation, type Operation, OPERATIONS } from './operations.js';
import { findValues, listForbiddenValues } from './private-values.js';
import { createScenarioProvider, type ScenarioName } from './scenarios.js';
import { buildValidInput } from './valid-inputs.js';

useTestServer();

const getScenario = createScenarioProvider();

async function callAsRoles(
  operation: Operation,
  scenarioName: ScenarioName,
  roles: readonly Role[],
) {
  const scenario = await getScenario(scenarioName, operation.method);
  const statusesByRole: Partial<Record<Role, number>> = {};
  const leaks: string[] = [];
  const recordLeaks = (recipient: string, text: string, role: Role) => {
    const values = findValues(text, listForbiddenValues(role, scenarioName, scenario));
    leaks.push(...values.map((value) => `${operation.operationId} gave ${value} to ${recipient}`));
  };
  for (const role of roles) {
    const input = await buildValidInput(operation.operationId, scenario);
    const { status, text = '' } = await callOperation(scenario[role], operation, input);
    statusesByRole[role] = status;
    recordLeaks(role, text, role);
  }
  recordLeaks('the log', server.logLines.join(''), 'anonymous');
  return { statusesByRole, leaks };
}

describe('the access table', () => {
  it('has a row for each operation of openapi.json, and no other', () => {
    const operationIds = OPERATIONS.map(({ operationId }) => operationId);
    expect(Object.keys(ACCESS_TABLE).sort()).toEqual(operationIds.sort());
  });

  it('allows only agents under /agent', () => {
    const roles = OPERATIONS.filter(({ pathTemplate }) =>
      pathTemplate.startsWith('/agent/'),
    ).flatMap(({ operationId }) => getAccessRule(operationId).allowedRoles);
    expect(new Set(roles)).toEqual(new Set(['agent']));
  });
});

describe.each(OPERATIONS)('$operationId', (operation) => {
  let result: Awaited<ReturnType<typeof callAsRoles>>;

  beforeAll(async () => {
    const { scenarioName, refusedRoles, allowedRoles } = getAccessRule(operation.operationId);
    // Refused roles call first, while the action is still possible.
    result = await callAsRoles(operation, scenarioName, [...refusedRoles, ...allowedRoles]);
  });

  it('answers each role as the access table says', () => {
    expect(result.statusesByRole).toEqual(getAccessRule(operation.operationId).statusesByRole);
  });

  it('gives no private value to the wrong role or to the log', () => {
    expect(result.leaks).toEqual([]);
  });
});

it.each(['reserved', 'onTheWay', 'completed', 'cancelled'] as const)(
  'gives no private value of a %s parcel to the wrong role in any read',
  async (scenarioName) => {
    const parcelReads = OPERATIONS.filter(
      ({ method, pathTemplate }) =>
        method === 'get' && /^\/(parcels|shipments|deliver|conversations)/.test(pathTemplate),
    );
    const results = await Promise.all(
      parcelReads.map((read) => callAsRoles(read, scenarioName, ROLES)),
    );
    expect(results.flatMap(({ leaks }) => leaks)).toEqual([]);
  },
);

it('detects the private values that a response does contain', async () => {
  const scenario = await getScenario('booked', 'get');
  const { text } = await scenario.driver.get(`/parcels/${scenario.parcelId}/route-sheet`);
  expect(findValues(text, listForbiddenValues('stranger', 'booked', scenario))).toEqual(
    expect.arrayContaining(['+33639981111', '3 impasse Verte', '46.314159', '4821']),
  );
});
