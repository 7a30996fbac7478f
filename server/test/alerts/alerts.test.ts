import { beforeEach, describe, expect, it } from 'vitest';

import {
  buildAlertForm,
  clearParcelsAndAlerts,
  createAlert,
  getTown,
  insertParcelCopies,
  listItemIds,
  publishParcelBetween,
} from '../support/routes.js';
import { advanceClockTo, useTestServer } from '../support/test-server.js';
import { createUser, type TestUser } from '../support/users.js';

useTestServer();
beforeEach(clearParcelsAndAlerts);

async function listAlerts(driver: TestUser) {
  return (await driver.get('/alerts').expect(200)).body;
}

describe('alerts', () => {
  it("lists only the caller's alerts, newest first", async () => {
    await createAlert();
    const { driver, alert: first } = await createAlert({ corridorKm: 10 });
    const { alert: second } = await createAlert({ corridorKm: 20 }, driver);

    expect(listItemIds(await listAlerts(driver))).toEqual([second.id, first.id]);
  });

  it('counts the open parcels that match each alert', async () => {
    await publishParcelBetween('dijon', 'auxerre');
    const { driver } = await createAlert({ corridorKm: 5 });
    await createAlert({ corridorKm: 50 }, driver);

    expect((await listAlerts(driver)).items).toMatchObject([{ matchCount: 1 }, { matchCount: 0 }]);
  });

  it("counts only the parcels that are available on an alert's weekdays", async () => {
    const monday = '2027-03-15';
    await publishParcelBetween('macon', 'auxerre', { windowStart: monday, windowEnd: monday });
    const { driver } = await createAlert({ weekdays: [2] });
    await createAlert({ weekdays: [1] }, driver);

    expect((await listAlerts(driver)).items).toMatchObject([{ matchCount: 1 }, { matchCount: 0 }]);
  });

  it.each([
    { direction: 'its way', towns: ['macon', 'auxerre'], expectedCount: 200 },
    { direction: 'the other way', towns: ['macon', 'lyon'], expectedCount: 1 },
  ] as const)(
    'counts $expectedCount when 900 more parcels go $direction',
    async ({ towns: [pickup, drop], expectedCount }) => {
      await publishParcelBetween('auxerre', 'paris');
      const { parcelId } = await publishParcelBetween(pickup, drop);
      await insertParcelCopies(parcelId, Array(899).fill({}));

      expect((await createAlert()).alert.matchCount).toBe(expectedCount);
    },
  );

  it('saves an edit', async () => {
    const { driver, alert } = await createAlert();

    await driver.put(`/alerts/${alert.id}`, { ...alert, corridorKm: 10, weekdays: [5] });

    expect((await listAlerts(driver)).items).toMatchObject([{ corridorKm: 10, weekdays: [5] }]);
  });

  it('deletes an alert', async () => {
    const { driver, alert } = await createAlert();

    await driver.delete(`/alerts/${alert.id}`);

    expect((await listAlerts(driver)).items).toEqual([]);
  });

  it('keeps an alert that another user deletes', async () => {
    const { driver, alert } = await createAlert();

    await (await createUser()).delete(`/alerts/${alert.id}`);

    expect(listItemIds(await listAlerts(driver))).toEqual([alert.id]);
  });

  it('refuses an edit that would duplicate another alert', async () => {
    const { driver } = await createAlert({ weekdays: [1] });
    const { alert } = await createAlert({ weekdays: [5] }, driver);

    const { body } = await driver.put(`/alerts/${alert.id}`, { ...alert, weekdays: [1] });

    expect(body.code).toBe('alert_exists');
  });

  it('keeps the settings that an edit omits', async () => {
    const settings = {
      stops: [await getTown('dijon')],
      fitsVehicle: true,
      isVisibleToSenders: true,
    };
    const { driver, alert } = await createAlert(settings);

    const form = await buildAlertForm({ stops: undefined, active: false });
    const { body } = await driver.put(`/alerts/${alert.id}`, form);

    expect(body).toMatchObject(settings);
  });

  it('refuses a date that has passed', async () => {
    const driver = await createUser();

    const { body } = await driver.post('/alerts', await buildAlertForm({ date: '2027-03-07' }));

    expect(body.fieldErrors).toEqual([{ field: 'date', code: 'date_in_past' }]);
  });

  it.each([
    ['2027-03-12T23:59:00+01:00', 1],
    ['2027-03-13T00:00:00+01:00', 0],
  ])('at %s lists %i alert for 12 March', async (instant, expectedCount) => {
    const { driver } = await createAlert({ date: '2027-03-12' });

    await advanceClockTo(instant);

    expect((await listAlerts(driver)).items).toHaveLength(expectedCount);
  });

  it('refuses a route that leaves France', async () => {
    const driver = await createUser();
    const destination = { label: 'Berlin', latitude: 52.52, longitude: 13.4 };

    const { body } = await driver.post('/alerts', await buildAlertForm({ destination }));

    expect(body.code).toBe('outside_france');
  });

  it('returns the existing alert when the same trip is saved again', async () => {
    const { driver, alert: first } = await createAlert({ weekdays: [1, 5] });

    const { alert: second } = await createAlert({ weekdays: [5, 1] }, driver);

    expect(second.id).toBe(first.id);
  });

  it('resumes a paused alert when its trip is saved again', async () => {
    const { driver } = await createAlert({ active: false });

    await createAlert({ active: true }, driver);

    expect((await listAlerts(driver)).items).toMatchObject([{ active: true }]);
  });

  it('refuses one of 21 alerts that are saved at once', async () => {
    const driver = await createUser();
    const form = await buildAlertForm();

    const responses = await Promise.all(
      Array.from({ length: 21 }, (_, index) =>
        driver.post('/alerts', { ...form, corridorKm: index + 1 }),
      ),
    );

    expect(responses.flatMap(({ body }) => body.code ?? [])).toEqual(['alert_limit_reached']);
  });

  it.each([{ corridorKm: 0 }, { corridorKm: 51 }, { weekdays: [0] }, { weekdays: [8] }])(
    'refuses %j',
    async (changes) => {
      const driver = await createUser();

      const { body } = await driver.post('/alerts', await buildAlertForm(changes));

      expect(body.code).toBe('validation_failed');
    },
  );

  it('refuses a route that ends where it starts', async () => {
    const driver = await createUser();

    const { body } = await driver.post(
      '/alerts',
      await buildAlertForm({ destination: await getTown('lyon') }),
    );

    expect(body.code).toBe('route_too_short');
  });
});
