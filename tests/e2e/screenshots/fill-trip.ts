import { expect } from '@playwright/test';

import { acceptOffer } from '@api/sdk.gen';
import { addCalendarDays, getToday } from '@/lib/calendar';
import { createAlert } from '../../support/alerts';
import {
  createOfferedParcel,
  createPublishedParcel,
  createUser,
  type TestUser,
} from '../../support/api';
import { buildItemOptions, createVanDriver } from '../support/driver-data';
import { type Preview, test } from '../support/preview';

/** A plan draws on every open parcel, so each project travels on a day of its own. */
const DAY_OFFSETS: Record<string, number> = { light: 61, dark: 62, french: 63 };

async function openFillTrip(app: Preview, driver: TestUser, towns: [string, string]) {
  await createAlert(driver, towns);
  await app.openApp(driver);
  await app.pressControl('common.tabs.Alerts');
  await app.pressControl('alerts.actions', { route: towns.join(' → ') });
  await app.pressControl('search.fillTrip');
}

test('fill my trip @main', async ({ app, page }, { project }) => {
  const date = addCalendarDays(getToday(), DAY_OFFSETS[project.name]!);
  const form = { windowStart: date, windowEnd: date };
  await createPublishedParcel(await buildItemOptions(page, 'sofa', { form }));
  await createPublishedParcel(await buildItemOptions(page, 'bike', { form }));
  const guitar = await createOfferedParcel(await buildItemOptions(page, 'guitar', { form }));
  await openFillTrip(app, await createVanDriver(), ['Lyon', 'Paris']);
  await app.pickDate('trips.form.date', date);
  await app.captureScreen('fill-trip-form');

  await app.pressControl('trips.form.submit');
  await expect(app.getText(app.t('trips.plan.send', { count: 3 }))).toBeVisible();
  await app.captureScreen('fill-trip-plan');

  await acceptOffer({ client: guitar.sender.client, path: { offerId: guitar.offerId } });
  await app.pressControl('trips.plan.send', { count: 3 });
  await expect(app.getText(app.t('trips.outcomes.title', { count: 2 }))).toBeVisible();
  await app.captureScreen('fill-trip-offers-sent');
});

test('fill my trip when nothing fits', async ({ app }) => {
  await openFillTrip(app, await createVanDriver(), ['Brest', 'Quimper']);
  await app.pressControl('trips.form.submit');
  await expect(app.getText(app.t('trips.nothingFits.title'))).toBeVisible();
  await app.captureScreen('fill-trip-nothing-fits');
});

test('fill my trip with no vehicle', async ({ app }) => {
  await openFillTrip(app, await createUser(), ['Lyon', 'Paris']);
  await app.captureScreen('fill-trip-no-vehicle');
});
