import { beforeEach, describe, expect, it } from 'vitest';

import {
  createBookedParcel,
  createCompletedParcel,
  createDeliveredParcel,
  createPickedUpParcel,
  createReservedParcel,
} from '../support/parcels.js';
import { buildStop, insertParcelCopies } from '../support/routes.js';
import { advanceClockTo, useTestServer } from '../support/test-server.js';
import { createUser, type TestUser } from '../support/users.js';
import { describeStops } from './describe-stops.js';

useTestServer();

const PICKUP_DATE = '2027-03-12';
const TODAY = { windowStart: '2027-03-08' };
let driver: TestUser;

beforeEach(async () => {
  driver = await createUser();
});

describe('delivery days', () => {
  async function listDays() {
    return (await driver.get('/delivery-days').expect(200)).body.items;
  }

  it("merge a day's parcels into one ordered list of stops", async () => {
    await createBookedParcel({ driver });
    await createBookedParcel({
      driver,
      form: { pickup: buildStop('lyon'), drop: buildStop('paris') },
    });

    expect((await listDays()).map(describeStops)).toEqual([
      ['pickup Lyon', 'pickup Mâcon', 'delivery Auxerre', 'delivery Paris'],
    ]);
  });

  it('come earliest first', async () => {
    await createBookedParcel({ driver, form: { windowStart: '2027-03-14' } });
    await createBookedParcel({ driver });

    expect(await listDays()).toMatchObject([{ date: PICKUP_DATE }, { date: '2027-03-14' }]);
  });

  it('mark a pickup that is done', async () => {
    await createPickedUpParcel({ driver });

    expect((await listDays())[0].stops).toMatchObject([
      { addressLine: '14 rue Carnot', isDone: true },
      { addressLine: '7 rue de Paris', isDone: false },
    ]);
  });

  it('move an overdue parcel to today', async () => {
    await createBookedParcel({ driver });
    await advanceClockTo('2027-03-13T10:00:00+01:00');

    expect(await listDays()).toMatchObject([{ date: '2027-03-13' }]);
  });

  it('start from the last stop done', async () => {
    const versailles = { placeId: '78646', addressLine: '1 rue Royale' };
    await createPickedUpParcel({
      driver,
      form: { ...TODAY, pickup: buildStop('lyon'), drop: buildStop('paris') },
    });
    await createBookedParcel({
      driver,
      form: { ...TODAY, pickup: versailles, drop: buildStop('lyon') },
    });

    const [day] = await listDays();

    expect([day.stops.at(0).townName, describeStops(day).at(-1)]).toEqual([
      'Lyon',
      'delivery Lyon',
    ]);
    expect(day.distanceKm).toBeLessThan(1000);
  });

  it('time the next stop from the last one done', async () => {
    await createPickedUpParcel({ driver, form: TODAY });

    expect((await listDays())[0].stops).toMatchObject([
      { time: '09:00' },
      { time: expect.stringMatching(/^11:/) },
    ]);
  });

  it('flag a stop whose agreed slot has passed', async () => {
    await createPickedUpParcel({ driver, form: TODAY });
    await advanceClockTo('2027-03-08T15:00:00+01:00');

    expect((await listDays())[0].stops[1]).toMatchObject({
      time: '15:00',
      slot: 'morning',
      isLate: true,
    });
  });

  it("keep a delivered parcel in the day's total", async () => {
    await createDeliveredParcel({ driver, form: TODAY });
    await createBookedParcel({ driver, form: TODAY });

    expect(await listDays()).toMatchObject([{ earningsCents: 12_000 }]);
  });

  it('hide the addresses of a parcel that is finished', async () => {
    await createCompletedParcel({ driver, form: TODAY });

    expect((await listDays())[0].stops).toMatchObject([{ addressLine: '' }, { addressLine: '' }]);
  });

  it("leave out yesterday's deliveries", async () => {
    await createDeliveredParcel({ driver, form: TODAY });
    await advanceClockTo('2027-03-09T00:01:00+01:00');

    expect(await listDays()).toEqual([]);
  });

  it('put a drop-off on its own day', async () => {
    const drop = { ...buildStop('auxerre'), hours: [{ weekday: 6, slots: ['afternoon'] }] };
    await createBookedParcel({ driver, form: { drop } });

    expect(await listDays()).toMatchObject([
      { date: PICKUP_DATE, stops: [{ action: 'pickup' }] },
      { date: '2027-03-13', stops: [{ action: 'delivery', slot: 'afternoon', time: '12:00' }] },
    ]);
  });

  it('follow the agreed slots rather than the shortest way', async () => {
    const pickup = { ...buildStop('lyon'), hours: [{ weekday: 5, slots: ['evening'] }] };
    await createBookedParcel({ driver, form: { pickup, drop: buildStop('macon') } });
    await createBookedParcel({ driver });

    expect((await listDays()).map(describeStops)).toEqual([
      ['pickup Mâcon', 'delivery Auxerre', 'pickup Lyon', 'delivery Mâcon'],
    ]);
  });

  it('say when they hold only the first 100 bookings', async () => {
    const { parcelId } = await createBookedParcel({ driver });
    await insertParcelCopies(parcelId, Array(100).fill({}));

    expect((await driver.get('/delivery-days')).body.isTruncated).toBe(true);
  });

  it.each([
    ['a parcel that is not paid for', () => createReservedParcel({ driver })],
    ["another driver's parcel", () => createBookedParcel()],
  ])('leave out %s', async (_, createParcel) => {
    await createParcel();

    expect(await listDays()).toEqual([]);
  });
});
