import { describe, expect, it } from 'vitest';

import { runOverlapping } from '../money/overlap.js';
import { listMessages, openConversation } from '../support/chat.js';
import {
  createBookedParcel,
  createDeliveredParcel,
  createPickedUpParcel,
  getShipment,
  submitHandover,
  type TestBooking,
} from '../support/parcels.js';
import { cancelParcel } from '../support/payments.js';
import {
  answerScheduleProposal,
  createScheduleProposal,
  proposeSchedule,
  rescheduleBooking,
} from '../support/proposals.js';
import { listPushTitles } from '../support/pushes.js';
import { advanceClockTo, runJobs, server, useTestServer } from '../support/test-server.js';
import { blockUser } from '../support/users.js';

useTestServer();

async function createBookingWithProposal(form?: object) {
  const booking = await createBookedParcel();
  return {
    ...booking,
    proposalId: await createScheduleProposal(booking.driver, booking.parcelId, form),
  };
}

async function getBookingSchedule({ sender, parcelId }: TestBooking) {
  return (await sender.get(`/parcels/${parcelId}/schedule`).expect(200)).body;
}

describe('an open proposal', () => {
  it('leaves the booking as it is', async () => {
    expect((await getShipment(await createBookingWithProposal())).pickupDate).toBe('2027-03-12');
  });

  it('is pushed to the other party', async () => {
    const { sender } = await createBookingWithProposal();

    expect(await listPushTitles(sender)).toContain('Your driver asks for another date');
  });

  it('states what acceptance does to free cancellation', async () => {
    expect(await getBookingSchedule(await createBookingWithProposal())).toMatchObject({
      freeCancellationEndsAt: '2027-03-10T23:00:00.000Z',
      proposedFreeCancellationEndsAt: '2027-03-18T23:00:00.000Z',
    });
  });

  it('is an event of the conversation', async () => {
    const { driver, parcelId } = await createBookingWithProposal({
      pickupDate: '2027-03-13',
      note: 'My meeting moved.',
    });

    const messages = await listMessages(driver, await openConversation(driver, parcelId));

    expect(messages.at(-1)).toMatchObject({
      event: 'schedule_proposal_open',
      details: {
        scheduleProposal: { schedule: { pickupDate: '2027-03-13' }, note: 'My meeting moved.' },
      },
    });
  });

  it('cannot be accepted by its proposer', async () => {
    const { driver, proposalId } = await createBookingWithProposal();

    expect((await answerScheduleProposal(driver, proposalId, 'accepted')).body.code).toBe(
      'forbidden',
    );
  });

  it('lapses when its day has passed', async () => {
    const booking = await createBookingWithProposal({ pickupDate: '2027-03-09' });

    await advanceClockTo('2027-03-10T00:00:00+01:00');

    expect(await getBookingSchedule(booking)).toMatchObject({
      openProposal: null,
      canPropose: true,
    });
  });

  it('cannot be accepted after its day, even before deadlines are processed', async () => {
    const { sender, proposalId } = await createBookingWithProposal({ pickupDate: '2027-03-09' });
    server.clock.setTime(new Date('2027-03-10T00:00:10+01:00'));

    expect((await answerScheduleProposal(sender, proposalId, 'accepted')).body.code).toBe(
      'proposal_closed',
    );
  });

  it('cannot be accepted once withdrawn', async () => {
    const { sender, driver, proposalId } = await createBookingWithProposal();
    await driver.post(`/schedule-proposals/${proposalId}/withdraw`).expect(200);

    expect((await answerScheduleProposal(sender, proposalId, 'accepted')).body.code).toBe(
      'proposal_closed',
    );
  });

  it('leaves the booking as it is when declined', async () => {
    const booking = await createBookingWithProposal();

    await answerScheduleProposal(booking.sender, booking.proposalId, 'declined').expect(200);

    expect((await getShipment(booking)).pickupDate).toBe('2027-03-12');
  });
});

describe('an accepted proposal', () => {
  it("moves the driver's delivery past the listed window", async () => {
    const booking = await createBookedParcel();

    await rescheduleBooking(booking);

    expect((await booking.driver.get('/deliveries')).body.items).toMatchObject([
      { schedule: { pickupDate: '2027-03-20', deliveryDate: '2027-03-20' } },
    ]);
  });

  it.each([
    ['2027-03-20', '2027-03-12T10:00:00+01:00', 'early'],
    ['2027-03-09', '2027-03-08T10:00:00+01:00', 'late'],
    ['2027-03-09', '2027-03-10T10:00:00+01:00', 'no_show'],
  ])('for %s makes a cancellation at %s %s', async (pickupDate, instant, expectedPolicy) => {
    const booking = await createBookedParcel();
    await rescheduleBooking(booking, { pickupDate });
    server.clock.setTime(new Date(instant));

    const { body } = await booking.sender.get(`/parcels/${booking.parcelId}/cancellation`);

    expect(body.policy).toBe(expectedPolicy);
  });

  it.each(['sender', 'driver'] as const)('is e-mailed to the %s', async (role) => {
    const booking = await createBookedParcel();

    await rescheduleBooking(booking);
    await runJobs();

    expect(server.inbox.listMails(booking[role].email)[0]?.text).toContain(
      'Saturday 20 March, 8:00–12:00',
    );
  });

  it('is possible across a block', async () => {
    const booking = await createBookedParcel();
    await blockUser(booking.sender, booking.driver);

    await rescheduleBooking(booking);

    expect((await getShipment(booking)).pickupDate).toBe('2027-03-20');
  });

  it('moves only the delivery after the pickup', async () => {
    const booking = await createPickedUpParcel();

    await rescheduleBooking(booking, { deliveryDate: '2027-03-14', deliverySlot: 'evening' });

    expect(await getShipment(booking)).toMatchObject({
      pickupDate: '2027-03-12',
      deliveryDate: '2027-03-14',
      deliverySlot: 'evening',
    });
  });
});

it.each([
  [{}, 'required'],
  [{ pickupDate: '2027-03-07' }, 'date_in_past'],
  [{ pickupDate: '2027-03-12' }, 'schedule_unchanged'],
  [{ pickupDate: '2028-03-20' }, 'date_too_far'],
])('refuses the proposal %j as %s', async (form, code) => {
  const { sender, parcelId } = await createBookedParcel();

  expect((await proposeSchedule(sender, parcelId, form)).body.fieldErrors).toMatchObject([
    { field: 'pickupDate', code },
  ]);
});

it('refuses a proposal after the delivery', async () => {
  const { sender, parcelId } = await createDeliveredParcel();

  expect((await proposeSchedule(sender, parcelId)).body.code).toBe('booking_ended');
});

describe('races', () => {
  it('refuses the second of two proposals', async () => {
    const { sender, driver, parcelId } = await createBookedParcel();

    const [, second] = await runOverlapping(
      () => proposeSchedule(driver, parcelId).expect(200),
      () => proposeSchedule(sender, parcelId, { pickupDate: '2027-03-14' }),
    );

    expect(second.body.code).toBe('proposal_already_open');
  });

  const submitPickup = (booking: TestBooking) => submitHandover(booking, 'pickup');
  const cancelBooking = ({ driver, parcelId }: TestBooking) => cancelParcel(driver, parcelId);

  describe.each([
    ['pickup', submitPickup, 'already_picked_up'],
    ['cancellation', cancelBooking, 'booking_ended'],
  ])('with a %s', (_, changeStatus: (booking: TestBooking) => Promise<unknown>, expectedCode) => {
    it('refuses a proposal that commits second', async () => {
      const booking = await createBookedParcel();

      const [, proposal] = await runOverlapping(
        () => changeStatus(booking),
        () => proposeSchedule(booking.sender, booking.parcelId),
      );

      expect(proposal.body.code).toBe(expectedCode);
    });

    it('lapses a proposal that commits first', async () => {
      const booking = await createBookedParcel();

      await runOverlapping(
        () => proposeSchedule(booking.sender, booking.parcelId).expect(200),
        () => changeStatus(booking),
      );

      expect((await getBookingSchedule(booking)).openProposal).toBeNull();
    });
  });
});
