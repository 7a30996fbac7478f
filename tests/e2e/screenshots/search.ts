import { expect } from '@playwright/test';

import { cancelParcel, publishParcel } from '@api/sdk.gen';
import { addCalendarDays, getToday } from '@/lib/calendar';
import { createParcelBetween } from '../../support/alerts';
import { createUser } from '../../support/api';
import { type Preview, test } from '../support/preview';

const LYON = { latitude: 45.76, longitude: 4.84 };

async function openMap(app: Preview) {
  await app.openApp(await createUser());
  await expect(app.page.locator('[aria-busy="false"] > canvas')).toBeVisible();
}

async function openSearchSheet(app: Preview) {
  await app.page.getByRole('button', { name: app.t('search.change') }).click();
}

async function searchRoute(app: Preview, origin: string, destination: string) {
  await openSearchSheet(app);
  await app.pickPlace('search.form.origin', origin);
  await app.pickPlace('search.form.destination', destination);
  await app.pressControl('search.form.submit');
}

test('map and list along a route @main', async ({ app, page }) => {
  await openMap(app);
  await app.captureScreen('map-france');

  await searchRoute(app, 'Toulouse', 'Lyon');
  await app.captureScreen('map-route');

  await page.getByRole('button', { name: /€$/ }).first().click();
  await app.captureScreen('map-selected-parcel');

  await app.pressControl('common.tabs.Parcels');
  await app.captureScreen('find-by-detour');

  await app.getText(/^Carcassonne/).click();
  await app.captureScreen('parcel-detail-along-route');
  await app.pressControl('common.back');

  await openSearchSheet(app);
  await app.pressControl('search.form.addStop');
  await app.typeText('common.places.searchTown', 'Clermont-Ferrand');
  await page.getByRole('button', { name: 'Clermont-Ferrand' }).first().click();
  await app.captureScreen('search-route');

  await app.pressControl('search.form.submit');
  await app.pressControl('common.tabs.Map');
  await app.captureScreen('map-route-with-stop');
});

test('a ferry and a large detour @main', async ({ app }) => {
  await openMap(app);
  await searchRoute(app, 'Lyon', 'Bastia');
  await app.captureScreen('map-ferry');

  await app.pressControl('common.tabs.Parcels');
  await searchRoute(app, 'Lyon', 'Nice');
  await app.getText(/^Barcelonnette/).evaluate((element) => element.scrollIntoView());
  await app.captureScreen('find-large-detour');
});

test('long town names, and a search that fails', async ({ app, page }) => {
  const towns = ['Saint-Remy-en-Bouzemont', 'Châlons-en-Champagne'] satisfies [string, string];
  await createParcelBetween(towns);
  await openMap(app);
  await searchRoute(app, ...towns);
  await expect(app.getText(app.t('search.map.list'))).toBeVisible();
  await page.route('**/search/route*', (route) =>
    route.fulfill({ status: 500, json: { code: 'internal_error' } }),
  );
  await page.clock.setSystemTime(Date.now() + 60_000);
  await app.pressControl('common.tabs.Parcels');
  await expect(app.getText(app.t('search.outdated.message'))).toBeVisible();
  await app.captureScreen('find-outdated-long-names');
});

test('map near me', async ({ app, page, context }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation(LYON);
  await openMap(app);
  await expect(app.getText(app.t('search.withinRadius', { km: 50 }))).toBeVisible();
  await app.captureScreen('map-near-me');

  await expect(async () => {
    await page.getByRole('button', { name: /^Group of \d+ parcels near Lyon$/ }).click();
    expect(await page.getByLabel(app.t('search.map.nextParcel')).count()).toBe(1);
  }).toPass({ timeout: 30_000 });
  await app.captureScreen('map-cluster');

  await page.mouse.click(10, 200);
  await page.mouse.down();
  await page.mouse.move(60, 260, { steps: 3 });
  await page.mouse.up();
  await expect(app.getText(app.t('search.map.searchArea'))).toBeVisible();
  await app.captureScreen('map-search-this-area');
});

test('location denied and place search', async ({ app, page, context }) => {
  await context.grantPermissions([]);
  await openMap(app);
  await app.pressControl('search.nearMe');
  await expect(app.getText(app.t('search.locationFailures.denied'))).toBeVisible();
  await app.captureScreen('map-location-denied');

  await app.pickPlace('search.form.town', 'Nantes');
  await page.getByRole('button', { name: `${app.t('search.form.town')}:` }).click();
  await expect(app.getText(app.t('common.places.recent'))).toBeVisible();
  await app.captureScreen('search-place-recent');

  await app.typeText('common.places.searchTown', 'saint den');
  await expect(app.getText('Saint-Denis')).toBeVisible();
  await app.captureScreen('search-place-results');

  await app.typeText('common.places.searchTown', 'xqzw');
  await expect(app.getText(app.t('common.places.noResult'))).toBeVisible();
  await app.captureScreen('search-place-no-result');
});

test('filters and sort', async ({ app }) => {
  await openMap(app);
  await searchRoute(app, 'Lyon', 'Paris');
  await app.pressControl('search.size.any');
  await app.page.getByRole('switch', { name: 'Size L' }).click();
  await app.captureScreen('search-size');

  await app.pressControl('search.size.apply');
  await app.pressControl('search.map.list');
  await app.pressControl('search.sort.detour.label');
  await app.captureScreen('search-sort');

  await app.pressControl('search.sort.price.label');
  await app.captureScreen('find-by-price');

  await app.pressControl('search.date.any');
  await app.captureScreen('search-date');

  await app.pickDate('search.date.other', addCalendarDays(getToday(), 200));
  await expect(app.getText(app.t('search.filteredOut.title'))).toBeVisible();
  await app.captureScreen('find-filtered-to-nothing');
});

test('no parcels', async ({ app }) => {
  await openMap(app);
  await searchRoute(app, 'Brest', 'Quimper');
  await app.captureScreen('map-empty');

  await app.pressControl('common.tabs.Parcels');
  await app.captureScreen('find-empty');
});

test('a route to an island', async ({ app }) => {
  await openMap(app);
  await searchRoute(app, 'Nantes', 'Groix');
  await expect(app.getText(app.t('search.refusedRoute.change'))).toBeVisible();
  await app.captureScreen('map-no-road');
});

test('map offline', async ({ app, context }) => {
  await openMap(app);
  await expect(app.getText(app.t('search.map.list'))).toBeVisible();
  await context.setOffline(true);
  await expect(app.getText(app.t('common.offline.title'))).toBeVisible();
  await app.captureScreen('map-offline');
});

test('a search that is loading, then fails', async ({ app, page }) => {
  await page.route('**/search/nearby*', () => undefined);
  await openMap(app);
  await app.captureScreen('map-searching', { isLoading: true });
  await app.pressControl('common.tabs.Parcels');
  await expect(app.getText(app.t('common.parcelViews.find'))).toBeVisible();
  await app.captureScreen('find-loading', { isLoading: true });

  await page.route('**/search/nearby*', (route) =>
    route.fulfill({ status: 500, json: { code: 'internal_error' } }),
  );
  await openMap(app);
  await expect(app.getText(app.t('common.loadFailed'))).toBeVisible();
  await app.captureScreen('map-search-failed');
});

test('map failed', async ({ app, page }) => {
  await page.route('**/dev/towns', (route) => route.abort());
  await app.openApp(await createUser());
  await expect(app.getText(app.t('search.map.failedTitle'))).toBeVisible();
  await app.captureScreen('map-failed');
});

/** Few enough for one sender to publish and cancel within the write rate limit. */
async function publishParcelBatch() {
  const { sender, form, path } = await createParcelBetween(['Paris', 'Lille'], {
    photoIds: [],
    suggestedPriceCents: 1000,
  });
  const { client } = sender;
  const parcels = [{ client, path }];
  while (parcels.length < 51) {
    const { data } = await publishParcel({ client, body: form });
    parcels.push({ client, path: { parcelId: data.id } });
  }
  return parcels;
}

test('over 200 results', async ({ app }) => {
  const batches = await Promise.all(Array.from({ length: 4 }, publishParcelBatch));
  await openMap(app);
  await expect(app.getText(app.t('search.truncated.message'))).toBeVisible();
  await app.captureScreen('map-over-200-results');

  // Later screenshots use the same database.
  for (const parcel of batches.flat()) {
    await cancelParcel({ ...parcel, body: { expectedRefundCents: 0, reason: 'Sold locally' } });
  }
});

test('place search with more matches than it lists', async ({ app, page }) => {
  await app.openApp(await createUser());
  await openSearchSheet(app);
  await page.getByRole('button', { name: `${app.t('search.form.origin')}:` }).click();
  await page.getByRole('textbox').fill('Sainte-Colombe');
  await app.getText(app.t('common.places.moreMatches')).waitFor();
  await app.captureScreen('place-search-more-matches');
});
