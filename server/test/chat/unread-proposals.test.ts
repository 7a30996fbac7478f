import { expect, it } from 'vitest';

import { createBookedParcel, createOfferedParcel } from '../support/parcels.js';
import {
  createPriceProposal,
  createScheduleProposal,
  rescheduleBooking,
} from '../support/proposals.js';
import { useTestServer } from '../support/test-server.js';
import type { TestUser } from '../support/users.js';

useTestServer();

async function getUnreadCounts({ sender, driver }: { sender: TestUser; driver: TestUser }) {
  return {
    sender: (await sender.get('/conversations')).body.unreadCount,
    driver: (await driver.get('/conversations')).body.unreadCount,
  };
}

it('counts a price proposal as unread by the driver', async () => {
  const parcel = await createOfferedParcel();

  await createPriceProposal(parcel);

  expect(await getUnreadCounts(parcel)).toEqual({ sender: 0, driver: 1 });
});

it.each([
  ['sender', 'driver'],
  ['driver', 'sender'],
] as const)("counts the %s's date proposal as unread by the %s", async (proposer, recipient) => {
  const booking = await createBookedParcel();

  await createScheduleProposal(booking[proposer], booking.parcelId);

  expect(await getUnreadCounts(booking)).toEqual({ [proposer]: 0, [recipient]: 1 });
});

it('counts only the latest of two price proposals', async () => {
  const parcel = await createOfferedParcel();
  await createPriceProposal(parcel, 4000);

  await createPriceProposal(parcel, 5000);

  expect((await getUnreadCounts(parcel)).driver).toBe(1);
});

it('stops counting a proposal that is answered outside the chat', async () => {
  const booking = await createBookedParcel();

  await rescheduleBooking(booking);

  expect(await getUnreadCounts(booking)).toEqual({ sender: 0, driver: 0 });
});
