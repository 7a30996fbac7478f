import { expect } from '@playwright/test';

import { addCalendarDays, getToday } from '@/lib/calendar';
import {
  createBookedParcel,
  createCompletedParcel,
  createOfferedParcel,
  createPickedUpParcel,
  resetServerClock,
  setServerClock,
} from '../../support/api';
import { proposeSchedule } from '../../support/proposals';
import { buildItemOptions, createVanDriver } from '../support/driver-data';
import { type Preview, test } from '../support/preview';

async function openDeliveries(app: Preview) {
  await app.pressControl('common.tabs.Parcels');
  await app.pressControl('common.parcelViews.deliveries');
}

test('my deliveries @main', async ({ app, page }) => {
  const driver = await createVanDriver();
  const windowStart = addCalendarDays(getToday(), -2);
  await setServerClock(`${windowStart}T08:00:00Z`);
  await createCompletedParcel(
    await buildItemOptions(page, 'armchair', { driver, form: { windowStart } }),
  ).finally(resetServerClock);
  await createOfferedParcel(await buildItemOptions(page, 'guitar', { driver }));
  await createBookedParcel(await buildItemOptions(page, 'sofa', { driver }));
  const bike = await createBookedParcel(await buildItemOptions(page, 'bike', { driver }));
  await proposeSchedule(bike.sender, bike.parcelId);
  await app.openApp(driver);
  await openDeliveries(app);
  await app.captureScreen('deliveries');
  // The list renders a row only once it is near the viewport.
  await app.getText(app.t('deliveries.groups.agenda')).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1000);
    await expect(app.getText(app.t('deliveries.steps.toReview'))).toBeInViewport({ timeout: 500 });
  }).toPass();
  await app.captureScreen('deliveries-groups');
});

test("today's stops, then offline", async ({ app, page, context }) => {
  const options = { driver: await createVanDriver(), form: { windowStart: getToday() } };
  await createPickedUpParcel(await buildItemOptions(page, 'bike', options));
  await createBookedParcel(await buildItemOptions(page, 'sofa', options));
  await app.openApp(options.driver);
  await openDeliveries(app);
  await expect(app.getText(app.t('deliveries.day.done'))).toBeVisible();
  await app.captureScreen('deliveries-today');

  await context.setOffline(true);
  await expect(app.getText(app.t('common.offline.cached'))).toBeVisible();
  await app.captureScreen('deliveries-offline');
});

test('no deliveries', async ({ app }) => {
  await app.openApp(await createVanDriver());
  await openDeliveries(app);
  await app.captureScreen('deliveries-empty');
});
