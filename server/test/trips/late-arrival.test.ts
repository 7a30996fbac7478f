import { beforeEach, expect, it } from 'vitest';

import {
  buildStop,
  clearParcelsAndAlerts,
  getTown,
  insertParcelCopies,
  publishParcelBetween,
  SMALL_VAN,
} from '../support/routes.js';
import { useTestServer } from '../support/test-server.js';
import { createUser } from '../support/users.js';

useTestServer();

const FRIDAY = '2027-03-12';
const SATURDAY = '2027-03-13';
const SATURDAY_MORNING_DROP = {
  ...buildStop('paris'),
  hours: [{ weekday: 6, slots: ['morning'] }],
};

beforeEach(clearParcelsAndAlerts);

/** Lyon to Paris takes nearly 5 hours. */
async function requestPlan(departureTime: string) {
  const driver = await createUser({ vehicle: SMALL_VAN });
  const route = { origin: await getTown('lyon'), destination: await getTown('paris') };
  const form = { ...route, date: FRIDAY, departureTime, maxDetourMinutes: 60 };
  return (await driver.post('/trips/plan', form)).body;
}

it('delivers at the destination the next morning after an arrival past 21:00', async () => {
  await publishParcelBetween('lyon', 'paris');

  expect(await requestPlan('18:00')).toMatchObject({
    arrivalDate: FRIDAY,
    stops: [
      { date: FRIDAY, slot: 'evening', isAfterArrival: false },
      { date: SATURDAY, slot: 'morning', isAfterArrival: true },
    ],
  });
});

it('does not count the night as a detour', async () => {
  await publishParcelBetween('lyon', 'paris');

  const plan = await requestPlan('18:00');

  expect(plan.parcels).toHaveLength(1);
  expect(plan.detourMinutes).toBeLessThan(10);
});

it('delivers the same evening when the door is still open', async () => {
  await publishParcelBetween('lyon', 'paris');

  expect((await requestPlan('15:00')).stops[1]).toMatchObject({ date: FRIDAY, slot: 'evening' });
});

it("postpones an evening's drop-off to make time for other parcels", async () => {
  const { parcelId } = await publishParcelBetween('lyon', 'paris', { lengthCm: 40 });
  await insertParcelCopies(parcelId, [{}, {}, {}]);

  expect((await requestPlan('15:50')).parcels).toHaveLength(4);
});

it.each([
  ['08:00', 0],
  ['15:00', 1],
])(
  'leaving at %s, takes %i parcel whose drop-off is open only the next morning',
  async (departureTime, expectedCount) => {
    await publishParcelBetween('lyon', 'paris', { drop: SATURDAY_MORNING_DROP });

    expect((await requestPlan(departureTime)).parcels).toHaveLength(expectedCount);
  },
);

it('plans no pickup after the last slot', async () => {
  await publishParcelBetween('auxerre', 'paris');

  expect((await requestPlan('19:00')).parcels).toEqual([]);
});

it('dates an arrival after midnight on the next day', async () => {
  expect(await requestPlan('22:00')).toMatchObject({
    arrivalDate: SATURDAY,
    arrivalTime: expect.stringMatching(/^02:/),
  });
});
