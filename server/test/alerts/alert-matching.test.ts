import { sql } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';

import { projectCoordinates } from '../../src/common/coordinates.js';
import { AlertMatchingService } from '../../src/modules/alerts/alert-matching.service.js';
import { createPublishedParcel } from '../support/parcels.js';
import { cancelParcel } from '../support/payments.js';
import { listPushes } from '../support/pushes.js';
import {
  buildStop,
  CAR,
  clearParcelsAndAlerts,
  createAlert,
  getTown,
  insertAlertCopies,
  publishParcelBetween,
  toRouteQuery,
} from '../support/routes.js';
import { advanceClock, runJobs, server, useTestServer } from '../support/test-server.js';
import { blockUser, createUser, type TestUser } from '../support/users.js';

useTestServer();
beforeEach(clearParcelsAndAlerts);

const FRIDAY = { date: '2027-03-12', weekday: 5 };

function setAlertsEnabled(driver: TestUser, isEnabled: boolean) {
  const mutedGroups = isEnabled ? [] : ['alerts'];
  return driver.put('/me/notification-settings', { mutedGroups }).expect(200);
}

function publishParcels(parcelCount: number) {
  return Promise.all(Array.from({ length: parcelCount }, () => createPublishedParcel()));
}

describe('an alert from Lyon to Paris', () => {
  it('pushes a parcel from Mâcon to Auxerre, with a link to its detail', async () => {
    const { driver } = await createAlert({ corridorKm: 20 });

    const { parcelId } = await publishParcelBetween('macon', 'auxerre');

    expect(await listPushes(driver)).toMatchObject([
      {
        title: 'New parcel on your route',
        body: expect.stringContaining('Two-seat sofa · Mâcon → Auxerre · 60\u00A0€'),
        data: { url: `hayon://parcels/${parcelId}` },
      },
    ]);
  });

  it('states the same detour as a search', async () => {
    const { driver, alert } = await createAlert({ corridorKm: 50 });
    await publishParcelBetween('dijon', 'paris');

    const { body: results } = await driver.get('/search/route').query(toRouteQuery(alert));

    const [{ detourMinutes, detourKm }] = results.items;
    const [push] = await listPushes(driver);
    const [, minutes, km] = /detour \+(\d+) min, (\d+) km$/.exec(push!.body)!.map(Number);
    expect([minutes, km]).toEqual([detourMinutes, expect.closeTo(detourKm, -0.1)]);
  });

  it.each([
    ['2027-03-14', 1],
    ['2027-03-16', 0],
  ])('for %s sends %i push for a window from 12 to 15 March', async (date, expectedCount) => {
    const { driver } = await createAlert({ date });

    await createPublishedParcel({ form: { windowStart: '2027-03-12', windowEnd: '2027-03-15' } });

    expect(await listPushes(driver)).toHaveLength(expectedCount);
  });

  it.each([
    [false, 1],
    [true, 0],
  ])(
    'with fitsVehicle %s sends %i push for a parcel too long for the car',
    async (fitsVehicle, expectedCount) => {
      const { driver } = await createAlert({ fitsVehicle }, await createUser({ vehicle: CAR }));

      await createPublishedParcel({ form: { lengthCm: 220 } });

      expect(await listPushes(driver)).toHaveLength(expectedCount);
    },
  );

  it('ignores the parcel of a sender who has blocked its owner', async () => {
    const { driver } = await createAlert();
    const sender = await createUser();
    await blockUser(sender, driver);

    await createPublishedParcel({ sender });

    expect(await listPushes(driver)).toEqual([]);
  });

  it('ignores a parcel from Paris to Lyon', async () => {
    const { driver } = await createAlert();

    await publishParcelBetween('paris', 'lyon');

    expect(await listPushes(driver)).toEqual([]);
  });

  it.each([
    [[FRIDAY.weekday], 1],
    [[FRIDAY.weekday + 1], 0],
  ])(
    'on weekdays %j sends %i push for a window that starts on a Friday',
    async (weekdays, expectedCount) => {
      const { driver } = await createAlert({ weekdays });

      await createPublishedParcel({ form: { windowStart: FRIDAY.date } });

      expect(await listPushes(driver)).toHaveLength(expectedCount);
    },
  );

  it('sends nothing while paused', async () => {
    const { driver } = await createAlert({ active: false });

    await createPublishedParcel();

    expect(await listPushes(driver)).toEqual([]);
  });

  it("ignores its owner's parcel", async () => {
    const { driver } = await createAlert();

    await createPublishedParcel({ sender: driver });

    expect(await listPushes(driver)).toEqual([]);
  });

  it('ignores the parcel of a sender whom its owner has blocked', async () => {
    const { driver } = await createAlert();
    const sender = await createUser();
    await blockUser(driver, sender);

    await createPublishedParcel({ sender });

    expect(await listPushes(driver)).toEqual([]);
  });

  it('ignores a parcel that is cancelled before the job runs', async () => {
    const { driver } = await createAlert();
    const { sender, parcelId } = await createPublishedParcel();

    await cancelParcel(sender, parcelId);

    expect(await listPushes(driver)).toEqual([]);
  });

  it('sends one push when a second alert matches too', async () => {
    const { driver } = await createAlert({ corridorKm: 20 });
    await createAlert({ corridorKm: 30 }, driver);

    await createPublishedParcel();

    expect(await listPushes(driver)).toHaveLength(1);
  });

  it('pushes a parcel that an edit moves into the corridor', async () => {
    const { driver } = await createAlert();
    const { sender, parcelId, form } = await publishParcelBetween('dijon', 'paris');
    await runJobs();

    await sender.put(`/parcels/${parcelId}`, { ...form, pickup: buildStop('macon') }).expect(200);

    expect(await listPushes(driver)).toHaveLength(1);
  });

  it('does not push a parcel again after an edit', async () => {
    const { driver } = await createAlert();
    const { sender, parcelId, form } = await createPublishedParcel();
    await runJobs();

    await sender.put(`/parcels/${parcelId}`, { ...form, title: 'Blue sofa' }).expect(200);

    expect(await listPushes(driver)).toHaveLength(1);
  });

  it('still pushes a parcel whose matching job is lost', async () => {
    const { driver } = await createAlert();
    await createPublishedParcel();
    await server.database.executor.execute(
      sql`select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))`,
    );

    await advanceClock({ minutes: 1 });

    expect(await listPushes(driver)).toHaveLength(1);
  });
});

describe('the daily limit of alert pushes', () => {
  it('is not consumed while alerts are muted', async () => {
    const { driver } = await createAlert();
    await setAlertsEnabled(driver, false);
    await publishParcels(10);
    await runJobs();

    await setAlertsEnabled(driver, true);
    await createPublishedParcel();

    expect(await listPushes(driver)).toHaveLength(1);
  });

  it('sends 10 pushes when 12 parcels are matched concurrently', async () => {
    const { driver } = await createAlert();
    await publishParcels(12);

    await Promise.all([runJobs(), runJobs(), runJobs(), runJobs()]);

    expect(await listPushes(driver)).toHaveLength(10);
  });

  it.each([
    ['2027-03-08T23:59:00+01:00', 10],
    ['2027-03-09T00:00:00+01:00', 11],
  ])(
    'restarts at midnight in Paris: an 11th parcel at %s makes %i pushes',
    async (instant, expectedCount) => {
      const { driver } = await createAlert();
      await publishParcels(10);
      await runJobs();

      server.clock.setTime(new Date(instant));
      await createPublishedParcel();

      expect(await listPushes(driver)).toHaveLength(expectedCount);
    },
  );
});

describe('countAlertedDrivers', () => {
  async function countAlertedDrivers(sender: TestUser) {
    return server.app.get(AlertMatchingService).countAlertedDrivers({
      pickup: projectCoordinates(await getTown('macon')),
      drop: projectCoordinates(await getTown('auxerre')),
      windowStart: FRIDAY.date,
      windowEnd: FRIDAY.date,
      senderId: sender.id,
      ...{ lengthCm: 50, widthCm: 40, heightCm: 30, weightKg: 5, volumeM3: 0.06 },
    });
  }

  it('counts each matching driver once, without the sender', async () => {
    const { driver: sender } = await createAlert();
    const { driver } = await createAlert({ corridorKm: 20 });
    await createAlert({ corridorKm: 30 }, driver);

    expect(await countAlertedDrivers(sender)).toBe(1);
  });

  it('stops at 200', async () => {
    await insertAlertCopies((await createAlert()).driver, 250);

    expect(await countAlertedDrivers(await createUser())).toBe(200);
  });
});
