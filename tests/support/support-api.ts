import * as api from '@api/sdk.gen';
import type { TicketForm } from '@api/types.gen';
import {
  createDeliveredParcel,
  createPickedUpParcel,
  createUser,
  devApi,
  type ParcelOptions,
  type TestUser,
  uploadPhoto,
} from './api';

export const DECISION_REASON = 'The armrest is intact at pickup and torn at delivery.';

export async function createAgent() {
  const agent = await createUser({ displayName: 'Inès L.' });
  await devApi.post('/sessions', { email: agent.email, isAgent: true });
  return agent;
}

export async function createTicket({ client }: TestUser, changes: Partial<TicketForm> = {}) {
  const body: TicketForm = { topic: 'payment', body: 'When is my card charged?', ...changes };
  return (await api.createTicket({ client, body })).data;
}

export async function answerTicket({ client }: TestUser, ticketId: string, body: string) {
  await api.answerTicket({ client, path: { ticketId }, body: { body } });
}

/** A delivered sofa whose sender reports damage, with a photo, and claims 300 €. */
export async function createDisputedParcel(options?: ParcelOptions) {
  const parcel = await createDeliveredParcel(options);
  await api.reportProblem({
    client: parcel.sender.client,
    path: parcel.path,
    body: {
      reason: 'damaged',
      description: 'The left armrest has a 10 cm tear. I saw it when I removed the blanket.',
      photoIds: [await uploadPhoto(parcel.sender, 'claim')],
      claimCents: 30_000,
    },
  });
  return parcel;
}

/** A picked-up parcel that an agent has disputed as lost, so that it has no claim. */
export async function createLostParcel() {
  const parcel = await createPickedUpParcel();
  await api.openDispute({
    client: (await createAgent()).client,
    path: parcel.path,
    body: { disputeReason: 'lost', reason: 'We have had no news of this parcel for a week.' },
  });
  return parcel;
}

/** A new agent refunds 20 € of the price and approves a cover claim, of 300 € by default. */
export async function settleWithSplit(parcelId: string, coverClaimCents = 30_000) {
  await api.settleDispute({
    client: (await createAgent()).client,
    path: { parcelId },
    body: { outcome: 'split', refundCents: 2000, coverClaimCents, reason: DECISION_REASON },
  });
}
