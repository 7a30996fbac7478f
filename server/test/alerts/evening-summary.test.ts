import { beforeEach, describe, expect, it } from 'vitest';

import {
  createOfferedParcel,
  createPublishedParcel,
  createReservedParcel,
} from '../support/parcels.js';
import { listPushes, listPushTitles } from '../support/pushes.js';
import {
  buildStop,
  CAR,
  clearParcelsAndAlerts,
  createAlert,
  publishParcelBetween,
} from '../support/routes.js';
import { advanceClockTo, runJobs, server, useTestServer } from '../support/test-server.js';
import { blockUser, createUser, type TestUser } from '../support/users.js';

useTestServer();
beforeEach(clearParcelsAndAlerts);

const MONDAY_TO_SUNDAY = { windowStart: '2027-03-08', windowEnd: '2027-03-14' };
const TWO_WEEKS = { windowStart: '2027-03-08', windowEnd: '2027-03-21' };
const THURSDAY_EVENING = '2027-03-11T18:00:00+01:00';
const NEXT_THURSDAY_EVENING = '2027-03-18T18:00:00+01:00';
const ONE_PARCEL_TITLE = 'A parcel for your trip tomorrow';

async function createFridayDriver(changes: object = {}) {
  const driver = await createUser({ vehicle: CAR });
  await createAlert({ weekdays: [5], ...changes }, driver);
  return driver;
}

describe('a Friday driver', () => {
  it('is notified on Thursday evening of a parcel whose window runs from Monday to Sunday', async () => {
    const driver = await createFridayDriver();
    const { parcelId } = await createPublishedParcel({ form: MONDAY_TO_SUNDAY });

    await advanceClockTo(THURSDAY_EVENING);

    expect(await listPushes(driver)).toMatchObject([
      {
        title: ONE_PARCEL_TITLE,
        body: expect.stringMatching(/^Two-seat sofa · Mâcon → Auxerre · 60.€ · .*detour/),
        data: { url: `hayon://parcels/${parcelId}` },
      },
    ]);
  });

  it('gets no summary before 18:00', async () => {
    const driver = await createFridayDriver();
    await createPublishedParcel({ form: MONDAY_TO_SUNDAY });

    await advanceClockTo('2027-03-11T17:59:00+01:00');

    expect(await listPushes(driver)).toEqual([]);
  });

  it('gets one push for two parcels that match two alerts', async () => {
    const driver = await createFridayDriver();
    await createAlert({ weekdays: [5], corridorKm: 30 }, driver);
    await createPublishedParcel({ form: MONDAY_TO_SUNDAY });
    await createPublishedParcel({ form: { ...MONDAY_TO_SUNDAY, suggestedPriceCents: 9000 } });

    await advanceClockTo(THURSDAY_EVENING);

    expect(await listPushes(driver)).toMatchObject([
      {
        title: '2 parcels for your trip tomorrow',
        body: 'They are along your route, and pay up to 90\u00A0€.',
        data: { url: 'hayon://alerts' },
      },
    ]);
  });

  it('is not notified again of a parcel that was pushed when it was published', async () => {
    const driver = await createFridayDriver();
    await createPublishedParcel({ form: { windowStart: '2027-03-12' } });
    await runJobs();

    await advanceClockTo(THURSDAY_EVENING);

    expect(await listPushTitles(driver)).toEqual(['New parcel on your route']);
  });

  it('is notified a week later only of what is new', async () => {
    const driver = await createFridayDriver();
    await createPublishedParcel({ form: TWO_WEEKS });
    await advanceClockTo(THURSDAY_EVENING);
    await createPublishedParcel({ form: { ...TWO_WEEKS, windowStart: '2027-03-11' } });

    await advanceClockTo(NEXT_THURSDAY_EVENING);

    expect(await listPushTitles(driver)).toEqual([ONE_PARCEL_TITLE, ONE_PARCEL_TITLE]);
  });

  it('is notified of a parcel that an edit has moved onto the route since the last summary', async () => {
    const driver = await createFridayDriver();
    await createPublishedParcel({ form: TWO_WEEKS });
    const { sender, parcelId, form } = await publishParcelBetween('bordeaux', 'paris', TWO_WEEKS);
    await advanceClockTo(THURSDAY_EVENING);
    await sender.put(`/parcels/${parcelId}`, { ...form, pickup: buildStop('macon') }).expect(200);

    await advanceClockTo(NEXT_THURSDAY_EVENING);

    expect((await listPushes(driver))[0]?.data).toEqual({ url: `hayon://parcels/${parcelId}` });
  });

  it('is notified of a parcel that was held for another driver during the last summary', async () => {
    const driver = await createFridayDriver();
    await createPublishedParcel({ form: TWO_WEEKS });
    server.clock.setTime(new Date('2027-03-11T17:50:00+01:00'));
    const { parcelId } = await createReservedParcel({
      form: { ...TWO_WEEKS, windowStart: '2027-03-11' },
    });
    await advanceClockTo(THURSDAY_EVENING);

    await advanceClockTo(NEXT_THURSDAY_EVENING);

    expect((await listPushes(driver))[0]?.data).toEqual({ url: `hayon://parcels/${parcelId}` });
  });

  it('is not notified again by the summary of a Saturday alert', async () => {
    const driver = await createFridayDriver();
    await createAlert({ weekdays: [6] }, driver);
    await createPublishedParcel({ form: MONDAY_TO_SUNDAY });
    await advanceClockTo(THURSDAY_EVENING);

    await advanceClockTo('2027-03-12T18:00:00+01:00');

    expect(await listPushes(driver)).toHaveLength(1);
  });

  it('gets no summary after 10 alert pushes that day', async () => {
    const driver = await createFridayDriver();
    server.clock.setTime(new Date('2027-03-11T09:00:00+01:00'));
    const form = { windowStart: '2027-03-12' };
    await Promise.all(Array.from({ length: 11 }, () => createPublishedParcel({ form })));
    await runJobs();

    await advanceClockTo(THURSDAY_EVENING);

    expect(await listPushes(driver)).toHaveLength(10);
  });

  it.each([[[5]], [[5, 6]]])(
    'gets no summary of weekdays %j once Friday has begun',
    async (weekdays) => {
      const driver = await createFridayDriver({ weekdays });
      await createPublishedParcel({ form: MONDAY_TO_SUNDAY });

      await advanceClockTo('2027-03-12T00:30:00+01:00');

      expect(await listPushes(driver)).toEqual([]);
    },
  );

  it('gets no summary of a paused alert', async () => {
    const driver = await createFridayDriver({ active: false });
    await createPublishedParcel({ form: MONDAY_TO_SUNDAY });

    await advanceClockTo(THURSDAY_EVENING);

    expect(await listPushes(driver)).toEqual([]);
  });
});

const EXCLUDED_PARCEL_FACTORIES: Record<string, (driver: TestUser) => Promise<unknown>> = {
  'is not available on Friday': () =>
    createPublishedParcel({ form: { ...MONDAY_TO_SUNDAY, windowEnd: '2027-03-11' } }),
  'goes the other way': () => publishParcelBetween('paris', 'lyon', MONDAY_TO_SUNDAY),
  'does not fit the vehicle': () =>
    createPublishedParcel({ form: { ...MONDAY_TO_SUNDAY, lengthCm: 220 } }),
  "is the driver's own": (sender) => createPublishedParcel({ sender, form: MONDAY_TO_SUNDAY }),
  "has the driver's offer": (driver) =>
    createOfferedParcel({ driver, form: { ...MONDAY_TO_SUNDAY, windowStart: '2027-03-11' } }),
  'is held for another driver': () => {
    server.clock.setTime(new Date('2027-03-11T17:50:00+01:00'));
    return createReservedParcel({ form: { ...MONDAY_TO_SUNDAY, windowStart: '2027-03-11' } });
  },
  'is from a sender who has blocked the driver': async (driver) => {
    const { sender } = await createPublishedParcel({ form: MONDAY_TO_SUNDAY });
    await blockUser(sender, driver);
  },
};

it.each(Object.entries(EXCLUDED_PARCEL_FACTORIES))(
  'a summary does not count a parcel that %s',
  async (_, createExcludedParcel) => {
    const driver = await createFridayDriver({ fitsVehicle: true });
    await createPublishedParcel({ form: MONDAY_TO_SUNDAY });
    await createExcludedParcel(driver);

    await advanceClockTo(THURSDAY_EVENING);

    expect(await listPushTitles(driver)).toContain(ONE_PARCEL_TITLE);
  },
);
