import { createDeliveredParcel, type ParcelOptions } from './parcels.js';
import { createAgent } from './tickets.js';
import type { TestUser } from './users.js';

export const DECISION_REASON = 'The armrest is intact at pickup and torn at delivery.';

/** Reports damage and claims 300 €, unless `changes` says otherwise. */
export function reportProblem(
  { sender, parcelId }: { sender: TestUser; parcelId: string },
  changes: object = {},
) {
  return sender.post(`/parcels/${parcelId}/dispute`, {
    reason: 'damaged',
    description: 'The left armrest is torn.',
    claimCents: 30_000,
    ...changes,
  });
}

/** Comes with an agent who can settle it. */
export async function createDisputedParcel(options?: ParcelOptions) {
  const parcel = await createDeliveredParcel(options);
  await reportProblem(parcel).expect(200);
  return { ...parcel, agent: await createAgent() };
}

export function settleDispute(
  { agent, parcelId }: { agent: TestUser; parcelId: string },
  terms: object,
) {
  return agent.post(`/agent/disputes/${parcelId}/settlement`, {
    reason: DECISION_REASON,
    ...terms,
  });
}

export async function getDispute(user: TestUser, parcelId: string) {
  return (await user.get(`/parcels/${parcelId}/dispute`).expect(200)).body;
}

export async function getAgentDispute({ agent, parcelId }: { agent: TestUser; parcelId: string }) {
  return (await agent.get(`/agent/disputes/${parcelId}`).expect(200)).body;
}
