import { createBookedParcel, createPickedUpParcel, type ParcelOptions } from './parcels.js';
import { cancelParcel } from './payments.js';
import { advanceClock, runJobs, server } from './test-server.js';
import { createAgent } from './tickets.js';
import type { TestUser } from './users.js';
import { createPayableParcel } from './wallets.js';

export const ACTION_REASON = 'Agreed with both by phone.';

/** Reads `/agent/<path>` as a new agent. */
export async function getAsAgent(path: string, query: object = {}) {
  const agent = await createAgent();
  return (await agent.get(`/agent/${path}`).query(query).expect(200)).body;
}

export async function listIdsAsAgent(path: string, query: object): Promise<string[]> {
  return (await getAsAgent(path, query)).items.map(({ id }: { id: string }) => id);
}

/** Posts to `/agent/<path>` with a reason, as `agent` or else as a new agent. */
export async function postAsAgent(path: string, changes: object = {}, agent?: TestUser) {
  const caller = agent ?? (await createAgent());
  return caller.post(`/agent/${path}`, { reason: ACTION_REASON, ...changes });
}

/** Returns the path, under `/agent`, of the refused operation that matches `filter`. */
export async function getRefusalPath(filter: { parcelId: string } | { userId: string }) {
  const [operationId] = await listIdsAsAgent('refused-operations', filter);
  return `refused-operations/${operationId}`;
}

/** The refusal arrives after the pickup, so it does not cancel the parcel. */
export async function createRefusedCapture() {
  server.paymentGateway.injectFault('capture', 'timeout_before_effect');
  server.paymentGateway.injectFault('capture', 'refuse');
  const parcel = await createPickedUpParcel();
  await advanceClock({ minutes: 10 });
  return parcel;
}

export async function createRefusedRefund(options?: ParcelOptions) {
  const parcel = await createBookedParcel(options);
  server.paymentGateway.injectFault('refund', 'refuse');
  await cancelParcel(parcel.sender, parcel.parcelId);
  await runJobs();
  return parcel;
}

export async function createRefusedPayout() {
  const parcel = await createPayableParcel();
  await runJobs();
  server.paymentGateway.injectFault('payout', 'refuse');
  const { body } = await parcel.driver.post('/wallet/payouts').expect(200);
  await runJobs();
  return { ...parcel, payoutId: body.id as string };
}
