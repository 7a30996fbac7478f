import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { getAccessRule } from '../access/access-table.js';
import { callOperation, OPERATIONS } from '../access/operations.js';
import { SCENARIO_FACTORIES } from '../access/scenarios.js';
import { buildValidInput } from '../access/valid-inputs.js';
import { PARTIAL_CONTENT } from '../support/drafts.js';
import { buildParcelForm, createPublishedParcel } from '../support/parcels.js';
import { connectUser, pollChanges } from '../support/sockets.js';
import { useTestServer } from '../support/test-server.js';
import { createUser, type TestUser } from '../support/users.js';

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

it("tells the sender's other devices of an edit", async () => {
  const { sender, parcelId: id, form } = await createPublishedParcel();
  const otherDevice = await connectUser(sender);
  await sender.put(`/parcels/${id}`, { ...form, suggestedPriceCents: 7000 }).expect(200);
  await pollChanges(otherDevice).toContainEqual({ resource: 'parcel', id });
});

it("tells the sender's other devices of a saved draft", async () => {
  const [sender, id] = [await createUser(), randomUUID()];
  const otherDevice = await connectUser(sender);
  await sender.put(`/drafts/${id}`, PARTIAL_CONTENT).expect(200);
  await pollChanges(otherDevice).toContainEqual({ resource: 'draft', id });
});

it("tells the sender's other devices of a saved address", async () => {
  const [sender, id] = [await createUser(), randomUUID()];
  const otherDevice = await connectUser(sender);
  await sender.put(`/saved-addresses/${id}`, { stop: buildParcelForm().pickup }).expect(200);
  await pollChanges(otherDevice).toContainEqual({ resource: 'address', id });
});
