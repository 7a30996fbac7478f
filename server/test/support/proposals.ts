import type { TestUser } from './users.js';

/** Resolves with the proposal's id. */
export async function createPriceProposal(
  { sender, offerId }: { sender: TestUser; offerId: string },
  priceCents = 5000,
): Promise<string> {
  const { body } = await sender
    .post(`/offers/${offerId}/price-proposals`, { priceCents })
    .expect(200);
  return body.priceProposal.id;
}

export function answerPriceProposal(
  { driver, offerId }: { driver: TestUser; offerId: string },
  proposalId: string,
  status: 'accepted' | 'declined',
) {
  return driver.post(`/offers/${offerId}/price-proposals/${proposalId}/answer`, { status });
}

/** By default, proposes a pickup on Saturday 20 March, five days after the window. */
export function proposeSchedule(
  user: TestUser,
  parcelId: string,
  form: object = { pickupDate: '2027-03-20' },
) {
  return user.post(`/parcels/${parcelId}/schedule-proposals`, form);
}

/** Resolves with the proposal's id. */
export async function createScheduleProposal(
  user: TestUser,
  parcelId: string,
  form?: object,
): Promise<string> {
  return (await proposeSchedule(user, parcelId, form).expect(200)).body.id;
}

export function answerScheduleProposal(
  user: TestUser,
  proposalId: string,
  status: 'accepted' | 'declined',
) {
  return user.post(`/schedule-proposals/${proposalId}/answer`, { status });
}

/** The driver proposes `form`, and the sender accepts. */
export async function rescheduleBooking(
  { sender, driver, parcelId }: { sender: TestUser; driver: TestUser; parcelId: string },
  form?: object,
) {
  const proposalId = await createScheduleProposal(driver, parcelId, form);
  await answerScheduleProposal(sender, proposalId, 'accepted').expect(200);
}
