import { describe, expect, it } from 'vitest';

import {
  createBookedParcel,
  createPickedUpParcel,
  createPublishedParcel,
  PLACE_IDS,
  sendOffer,
} from '../support/parcels.js';
import { proposeSchedule } from '../support/proposals.js';
import { server, useTestServer } from '../support/test-server.js';
import { createUser, type TestUser } from '../support/users.js';

useTestServer();

const FRIDAY_EVENING_FORM = {
  pickup: {
    placeId: PLACE_IDS.macon,
    addressLine: '14 rue Carnot',
    hours: [{ weekday: 5, slots: ['evening'] }],
  },
};
const FRIDAY_EVENING = {
  pickupDate: '2027-03-12',
  pickupSlot: 'evening',
  deliveryDate: '2027-03-12',
  deliverySlot: 'evening',
};

async function getOptions(user: TestUser, parcelId: string, query = '') {
  return (await user.get(`/parcels/${parcelId}/schedule-options${query}`).expect(200)).body;
}

it("marks the slots outside the door's hours", async () => {
  const { parcelId } = await createPublishedParcel({ form: FRIDAY_EVENING_FORM });

  const { pickupDays } = await getOptions(await createUser(), parcelId);

  expect(pickupDays[0].slots).toEqual([
    { slot: 'morning', availability: 'door_closed', earliestSchedule: null },
    { slot: 'afternoon', availability: 'door_closed', earliestSchedule: null },
    { slot: 'evening', availability: 'available', earliestSchedule: FRIDAY_EVENING },
  ]);
});

it("lists only the window's days for a published parcel", async () => {
  const { parcelId } = await createPublishedParcel();

  expect((await getOptions(await createUser(), parcelId)).pickupDays).toHaveLength(4);
});

it("includes a distant day of a booking's options on request", async () => {
  const { driver, parcelId } = await createBookedParcel();

  expect((await getOptions(driver, parcelId, '?date=2027-04-02')).pickupDays[0].date).toBe(
    '2027-04-02',
  );
});

it('lists no pickup day after the pickup', async () => {
  const { driver, parcelId } = await createPickedUpParcel();

  expect((await getOptions(driver, parcelId)).pickupDays).toEqual([]);
});

describe('after a pickup at 11:00, two hours from the drop-off', () => {
  const MORNING_DELIVERY = { deliveryDate: '2027-03-13', deliverySlot: 'morning' };

  function createLatePickup() {
    server.clock.setTime(new Date('2027-03-13T11:00:00+01:00'));
    return createPickedUpParcel({ form: { windowStart: '2027-03-13', windowEnd: '2027-03-15' } });
  }

  it("marks that morning's delivery slot as too early", async () => {
    const { driver, parcelId } = await createLatePickup();

    const { deliveryDays } = await getOptions(driver, parcelId);

    expect(deliveryDays[0].slots[0]).toEqual({ slot: 'morning', availability: 'too_early' });
  });

  it('refuses a proposal for that slot', async () => {
    const { sender, parcelId } = await createLatePickup();

    const { body } = await proposeSchedule(sender, parcelId, MORNING_DELIVERY);

    expect(body.fieldErrors).toEqual([{ field: 'deliverySlot', code: 'delivery_too_early' }]);
  });

  it('does not count the drive again from the time of the proposal', async () => {
    const { sender, parcelId } = await createLatePickup();
    server.clock.setTime(new Date('2027-03-13T20:00:00+01:00'));

    const { body } = await proposeSchedule(sender, parcelId, { deliverySlot: 'evening' });

    expect(body.schedule.deliveryDate).toBe('2027-03-13');
  });
});

it("refuses an offer outside the door's hours", async () => {
  const parcel = await createPublishedParcel({ form: FRIDAY_EVENING_FORM });

  const { body } = await sendOffer(await createUser(), parcel, { pickupSlot: 'morning' });

  expect(body.fieldErrors).toEqual([{ field: 'pickupSlot', code: 'outside_door_hours' }]);
});

it("puts the offer's default schedule on the route sheet", async () => {
  const { driver, parcelId } = await createBookedParcel({ form: FRIDAY_EVENING_FORM });

  expect((await driver.get(`/parcels/${parcelId}/route-sheet`)).body).toMatchObject(FRIDAY_EVENING);
});
