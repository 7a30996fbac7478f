import { expect } from '@playwright/test';

import { acceptOffer, editParcel } from '@api/sdk.gen';
import { addCalendarDays, getToday } from '@/lib/calendar';
import { createAlert } from '../../support/alerts';
import {
  createBookedParcel,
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
  // The alert is off, so that no match banner covers the screen.
  await createAlert(driver, towns, { active: false });
  await app.openApp(driver);
  await app.pressControl('common.tabs.Alerts');
  await app.pressControl('alerts.actions', { route: towns.join(' → ') });
  await app.pressControl('search.fillTrip');
}

test('fill my trip @main', async ({ app, page }, { project }) => {
  const date = addCalendarDays(getToday(), DAY_OFFSETS[project.name]!);
  const form = { windowStart: date, windowEnd: date };
  const driver = await createVanDriver();
  await createBookedParcel(await buildItemOptions(page, 'bike', { driver, form }));
  const sofa = await createPublishedParcel(await buildItemOptions(page, 'sofa', { form }));
  const guitar = await createOfferedParcel(await buildItemOptions(page, 'guitar', { form }));
  await openFillTrip(app, driver, ['Lyon', 'Paris']);
  await app.pickDate('trips.form.date', date);
  await app.captureScreen('fill-trip-form');

  await page.getByRole('button', { name: app.t('trips.form.departure') }).click();
  await app.captureScreen('fill-trip-departure');
  await page.getByRole('radio', { name: '08:00' }).click();

  await app.pressControl('trips.form.submit');
  await expect(app.getText(app.t('trips.plan.send', { count: 2 }))).toBeVisible();
  await app.captureScreen('fill-trip-plan');

  await page.getByRole('button', { name: /Two-seat sofa, 60/ }).click();
  await app.captureScreen('fill-trip-price');
  await app.pressControl('trips.price.save');

  const { pickup, drop } = sofa.form;
  await createOfferedParcel({ driver, form: { ...form, pickup: drop, drop: pickup } });
  await editParcel({
    client: sofa.sender.client,
    path: sofa.path,
    body: { ...sofa.form, weightKg: 95 },
  });
  await app.pressControl('trips.plan.send', { count: 2 });
  await expect(
    app.getText(app.t('trips.notices.parcelChanged', { title: sofa.form.title })),
  ).toBeVisible();
  await app.captureScreen('fill-trip-parcel-changed');

  await acceptOffer({ client: guitar.sender.client, path: { offerId: guitar.offerId } });
  await app.pressControl('trips.plan.send', { count: 2 });
  await expect(app.getText(app.t('trips.outcomes.title', { count: 1 }))).toBeVisible();
  await app.captureScreen('fill-trip-offers-sent');
});

test('fill my trip with a night at the destination @main', async ({ app, page }, { project }) => {
  const date = addCalendarDays(getToday(), DAY_OFFSETS[project.name]! + 10);
  const form = { windowStart: date, windowEnd: date };
  await createPublishedParcel(await buildItemOptions(page, 'bike', { form }));
  await createPublishedParcel(await buildItemOptions(page, 'guitar', { form }));
  await openFillTrip(app, await createVanDriver(), ['Lyon', 'Paris']);
  await app.pickDate('trips.form.date', date);
  await page.getByRole('button', { name: app.t('trips.form.departure') }).click();
  await page.getByRole('radio', { name: '17:00' }).click();
  await app.pressControl('trips.form.submit');
  await expect(app.getText(app.t('trips.plan.send', { count: 2 }))).toBeVisible();
  await app.captureScreen('fill-trip-overnight');
  await app.getText(app.t('trips.plan.note')).scrollIntoViewIfNeeded();
  await app.captureScreen('fill-trip-overnight-stops');
});

test('the next stop after a handover @main', async ({ app, page }) => {
  const driver = await createVanDriver();
  const options = { driver, form: { windowStart: getToday() } };
  const bike = await createBookedParcel(await buildItemOptions(page, 'bike', options));
  await createBookedParcel(await buildItemOptions(page, 'sofa', options));
  await app.openApp(driver, `route-sheets/${bike.parcelId}`);
  await app.pressControl('handover.pickup.submit');
  await app.chooseGalleryPhoto();
  await expect(app.getText(app.t('handover.photo.retake'))).toBeVisible();
  await app.typeText('handover.pickup.code', bike.codes.pickup);
  await app.pressControl('handover.pickup.submit');
  await expect(app.getText(app.t('deliveries.day.nextStop'))).toBeVisible();
  await app.captureScreen('code-entry-next-stop');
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
