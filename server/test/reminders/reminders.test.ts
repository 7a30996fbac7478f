import { describe, expect, it, onTestFinished } from 'vitest';

import { DueWorkService } from '../../dev/due-work.service.js';
import {
  createBookedParcel,
  createOfferedParcel,
  createPickedUpParcel,
  createPublishedParcel,
} from '../support/parcels.js';
import { rescheduleBooking } from '../support/proposals.js';
import { listPushes } from '../support/pushes.js';
import {
  advanceClock,
  advanceClockTo,
  server,
  startSecondServer,
  useTestServer,
} from '../support/test-server.js';

useTestServer();

const EVE_OF_PICKUP = '2027-03-11T18:00:00+01:00';
const MORNING_AFTER_PICKUP = '2027-03-13T08:00:00+01:00';
const MORNING_AFTER_WINDOW = '2027-03-16T08:00:00+01:00';

async function countPushes(user: { id: string }, title: string) {
  return (await listPushes(user)).filter((push) => push.title === title).length;
}

describe('on the eve of a pickup', () => {
  it.each(['sender', 'driver'] as const)('reminds the %s once', async (role) => {
    const booking = await createBookedParcel();

    await advanceClockTo(EVE_OF_PICKUP);
    await advanceClock({ minutes: 1 });

    expect(await countPushes(booking[role], 'Pickup tomorrow')).toBe(1);
  });

  it('reminds once when a process that started later handles the deadline too', async () => {
    const { sender } = await createBookedParcel();
    const secondServer = await startSecondServer();
    onTestFinished(secondServer.close);

    await Promise.all([
      advanceClockTo(EVE_OF_PICKUP),
      secondServer.app.get(DueWorkService).processDueWork(),
    ]);

    expect(await countPushes(sender, 'Pickup tomorrow')).toBe(1);
  });

  it.each([
    [EVE_OF_PICKUP, 0],
    ['2027-03-19T18:00:00+01:00', 1],
  ])('after a move to 20 March has sent, at %s, %i reminders', async (instant, expectedCount) => {
    const booking = await createBookedParcel();
    await rescheduleBooking(booking);

    await advanceClockTo(instant);

    expect(await countPushes(booking.sender, 'Pickup tomorrow')).toBe(expectedCount);
  });

  it('says "today" after an outage that lasted the night', async () => {
    const { sender } = await createBookedParcel();

    await advanceClockTo('2027-03-12T08:00:00+01:00');

    expect(await countPushes(sender, 'Pickup today')).toBe(1);
  });
});

describe('the morning after a pickup day', () => {
  it.each(['sender', 'driver'] as const)('tells the %s that none was recorded', async (role) => {
    const booking = await createBookedParcel();

    await advanceClockTo(MORNING_AFTER_PICKUP);

    expect(await countPushes(booking[role], 'No pickup recorded')).toBe(1);
  });

  it('sends nothing for a parcel that was picked up', async () => {
    const { sender } = await createPickedUpParcel();

    await advanceClockTo(MORNING_AFTER_PICKUP);

    expect(await countPushes(sender, 'No pickup recorded')).toBe(0);
  });
});

describe('48 hours after publishing', () => {
  it('tells a sender without an offer what would help', async () => {
    const { sender } = await createPublishedParcel();

    await advanceClock({ hours: 48 });

    expect(await listPushes(sender)).toMatchObject([
      { body: expect.stringContaining('adding a photo, allowing more days, or raising the price') },
    ]);
  });

  it('sends nothing to a sender who has had an offer', async () => {
    const { sender } = await createOfferedParcel();

    await advanceClock({ hours: 48 });

    expect(await countPushes(sender, 'No offer yet')).toBe(0);
  });

  it.each([
    ['2027-03-10T21:00:00+01:00', 0],
    ['2027-03-11T07:59:00+01:00', 0],
    ['2027-03-11T08:00:00+01:00', 1],
  ])('at 21:00 has sent, at %s, %i reminders', async (instant, expectedCount) => {
    server.clock.setTime(new Date('2027-03-08T21:00:00+01:00'));
    const { sender } = await createPublishedParcel();

    await advanceClockTo(instant);

    expect(await countPushes(sender, 'No offer yet')).toBe(expectedCount);
  });
});

describe('the morning after a window', () => {
  it('tells the sender that the listing has lapsed', async () => {
    const { sender } = await createPublishedParcel();

    await advanceClockTo(MORNING_AFTER_WINDOW);

    expect(await countPushes(sender, 'Your dates have passed')).toBe(1);
  });

  it('sends nothing once the window is extended', async () => {
    const { sender, parcelId, form } = await createPublishedParcel();
    await sender.put(`/parcels/${parcelId}`, { ...form, windowEnd: '2027-03-20' }).expect(200);

    await advanceClockTo(MORNING_AFTER_WINDOW);

    expect(await countPushes(sender, 'Your dates have passed')).toBe(0);
  });
});
