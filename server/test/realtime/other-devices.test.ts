import { expect, it } from 'vitest';

import { getAccessRule } from '../access/access-table.js';
import { callOperation, OPERATIONS } from '../access/operations.js';
import { SCENARIO_FACTORIES } from '../access/scenarios.js';
import { buildValidInput } from '../access/valid-inputs.js';
import { connectUser } from '../support/sockets.js';
import { useTestServer } from '../support/test-server.js';
import type { TestUser } from '../support/users.js';

useTestServer();

it.each([
  ['createAlert', 'alert'],
  ['updateAlert', 'alert'],
  ['deleteAlert', 'alert'],
  ['removeSavedCard', 'card'],
  ['updateBillingDetails', 'settings'],
  ['updateNotificationSettings', 'settings'],
  ['createReview', 'parcel'],
  ['createTrackingLink', 'parcel'],
  ['revokeTrackingLink', 'parcel'],
  ['dismissInvitation', 'parcel'],
])("%s tells the caller's devices to refetch the %s", async (operationId, resource) => {
  const operation = OPERATIONS.find((candidate) => candidate.operationId === operationId)!;
  const { scenarioName, allowedRoles } = getAccessRule(operationId);
  const scenario = await SCENARIO_FACTORIES[scenarioName]();
  const role = allowedRoles.find((allowedRole) => allowedRole === 'sender') ?? allowedRoles[0]!;
  const caller = scenario[role] as TestUser;
  const input = await buildValidInput(operationId, scenario);
  const connection = await connectUser(caller);

  await callOperation(caller, operation, input);

  expect(await connection.waitForPayload('resource.changed')).toMatchObject({ resource });
});
