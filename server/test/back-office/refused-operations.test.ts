import { expect, it } from 'vitest';

import {
  ACTION_REASON,
  createRefusedCapture,
  createRefusedPayout,
  createRefusedRefund,
  getAsAgent,
  getRefusalPath,
  listIdsAsAgent,
  postAsAgent,
} from '../support/back-office.js';
import { listGatewayAuthorizations } from '../support/payments.js';
import { runJobs, useTestServer } from '../support/test-server.js';
import { createAgent } from '../support/tickets.js';
import { listGatewayPayouts } from '../support/wallets.js';

useTestServer();

async function getRetryPath(filter: Parameters<typeof getRefusalPath>[0]) {
  return `${await getRefusalPath(filter)}/retry`;
}

it('lists a refused refund with its cardholder', async () => {
  const { parcelId, sender } = await createRefusedRefund();

  expect((await getAsAgent('refused-operations', { parcelId })).items).toMatchObject([
    { kind: 'refund', amountCents: 8600, user: { id: sender.id }, parcel: { id: parcelId } },
  ]);
});

it.each([
  { kind: 'capture', createRefusal: createRefusedCapture, refundedCents: 0 },
  { kind: 'refund', createRefusal: createRefusedRefund, refundedCents: 8600 },
])('retries a refused $kind', async ({ createRefusal, refundedCents }) => {
  const { parcelId } = await createRefusal();

  await postAsAgent(await getRetryPath({ parcelId }));
  await runJobs();

  expect(await listGatewayAuthorizations(parcelId)).toMatchObject([
    { status: 'captured', refundedCents },
  ]);
});

it('pays once when two agents retry a payout together', async () => {
  const { driver, accountToken } = await createRefusedPayout();
  const retryPath = await getRetryPath({ userId: driver.id });

  await Promise.all([postAsAgent(retryPath), postAsAgent(retryPath)]);
  await runJobs();

  expect(listGatewayPayouts(accountToken)).toEqual([6000]);
});

it('removes a retried operation from the list', async () => {
  const { parcelId } = await createRefusedRefund();

  await postAsAgent(await getRetryPath({ parcelId }));

  expect(await listIdsAsAgent('refused-operations', { parcelId })).toEqual([]);
});

it('writes a retry to the audit log', async () => {
  const { parcelId } = await createRefusedRefund();

  await postAsAgent(await getRetryPath({ parcelId }));

  expect((await getAsAgent('audit-entries', { parcelId })).items).toMatchObject([
    { action: 'retry_operation', reason: ACTION_REASON, details: { kind: 'refund' } },
  ]);
});

it.each(['sender', 'driver'])('refuses a retry by the agent who is the %s', async (role) => {
  const agent = await createAgent();
  const { parcelId } = await createRefusedRefund({ [role]: agent });

  const response = await postAsAgent(await getRetryPath({ parcelId }), {}, agent);

  expect(response.body.code).toBe('agent_is_party');
});
