import * as api from '@api/sdk.gen';
import type { DoorHours, ScheduleProposalForm } from '@api/types.gen';
import { addCalendarDays, getToday } from '@/lib/calendar';
import { PLACE_IDS, type TestUser } from './api';

const EVERY_EVENING: DoorHours = [1, 2, 3, 4, 5, 6, 7].map((weekday) => ({
  weekday,
  slots: ['evening'],
}));

/** A second-hand purchase: its seller, Paul, is at the pickup door only in the evening. */
export const PURCHASE_FORM = {
  pickup: {
    placeId: PLACE_IDS.macon,
    addressLine: '14 rue Carnot',
    contactName: 'Paul',
    hours: EVERY_EVENING,
  },
};

/** Resolves with the path of the proposal's answer. */
export async function proposePrice(
  { sender, offerId }: { sender: TestUser; offerId: string },
  priceCents = 5000,
) {
  const { data } = await api.proposePrice({
    client: sender.client,
    path: { offerId },
    body: { priceCents },
  });
  return { offerId, proposalId: data.priceProposal!.id };
}

/** By default, proposes a pickup two days later than a test booking's. */
export async function proposeSchedule(
  { client }: TestUser,
  parcelId: string,
  changes: ScheduleProposalForm = {},
) {
  const body = { pickupDate: addCalendarDays(getToday(), 6), ...changes };
  return (await api.proposeSchedule({ client, path: { parcelId }, body })).data;
}
