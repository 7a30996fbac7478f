import { expect } from '@playwright/test';

import { addCalendarDays, getToday } from '@/lib/calendar';
import {
  createBookedParcel,
  createOfferedParcel,
  createPublishedParcel,
  createReservedParcel,
  createUser,
  uploadPhoto,
} from '../../support/api';
import { proposePrice, PURCHASE_FORM } from '../../support/proposals';
import { createVanDriver } from '../support/driver-data';
import { test } from '../support/preview';

test('parcel detail @main', async ({ app }) => {
  const sender = await createUser({ displayName: 'Camille R.' });
  const photoIds = [await uploadPhoto(sender, 'parcel'), await uploadPhoto(sender, 'parcel')];
  const description = 'Green velvet, in good condition. The legs come off with four screws.';
  const { parcelId } = await createPublishedParcel({ sender, form: { photoIds, description } });
  await app.openApp(await createVanDriver(), `parcels/${parcelId}`);
  await app.captureScreen('parcel-detail');
  await app.getText(app.t('parcelDetail.addressesHidden')).scrollIntoViewIfNeeded();
  await app.captureScreen('parcel-detail-end');

  await app.page
    .getByRole('button', { name: app.t('common.photos.view') })
    .first()
    .click();
  await app.captureScreen('parcel-detail-photo-viewer');
  await app.pressControl('common.close');

  await app.pressControl('parcelDetail.offer.open');
  await app.captureScreen('parcel-detail-offer-sheet');
  await app.pressControl('parcelDetail.offer.send');
  await app.getText(app.t('parcelDetail.offer.sent')).click();
  await expect(app.getText(app.t('parcelDetail.withdraw.action'))).toBeVisible();
  await app.captureScreen('parcel-detail-pending-offer');
});

test('parcel detail of an own parcel', async ({ app }) => {
  const { sender, parcelId } = await createPublishedParcel();
  await app.openApp(sender, `parcels/${parcelId}`);
  await app.captureScreen('parcel-detail-own');
});

test('parcel detail of an item that is too long and has no photo', async ({ app }) => {
  const form = {
    title: 'Wardrobe with mirrored doors',
    photoIds: [],
    lengthCm: 230,
    fragile: true,
    windowEnd: addCalendarDays(getToday(), 40),
  };
  const { parcelId } = await createPublishedParcel({ form });
  await app.openApp(await createVanDriver(), `parcels/${parcelId}`);
  await app.captureScreen('parcel-detail-too-long');
  await app.pressControl('parcelDetail.offer.open');
  await app.pickDate('schedule.otherDay', addCalendarDays(form.windowEnd, -3));
  await app.typeText('parcelDetail.offer.price', '3');
  await app.pressControl('parcelDetail.offer.send');
  await app.captureScreen('parcel-detail-offer-error');
});

test('parcel detail of a parcel that someone else has', async ({ app }) => {
  const driver = await createUser();
  await app.openApp(driver, `parcels/${(await createReservedParcel()).parcelId}`);
  await app.captureScreen('parcel-detail-reserved');
  await app.openApp(driver, `parcels/${(await createBookedParcel()).parcelId}`);
  await app.captureScreen('parcel-detail-unavailable');
  await app.pressControl('common.moreActions');
  await app.captureScreen('parcel-detail-menu');
});

test('parcel detail when the map has failed', async ({ app, page }) => {
  await page.route('**/dev/towns', (route) => route.abort());
  const { parcelId } = await createPublishedParcel();
  await app.openApp(await createVanDriver(), `parcels/${parcelId}`);
  await expect(page.getByText(app.t('search.map.failedTitle')).last()).toBeVisible();
  await app.captureScreen('parcel-detail-map-failed');
});

test('parcel detail with hours and a proposed price, then offline', async ({ app, context }) => {
  const parcel = await createOfferedParcel({ form: PURCHASE_FORM });
  await proposePrice(parcel);
  await app.openApp(parcel.driver, `parcels/${parcel.parcelId}`);
  await expect(app.getText(app.t('offers.proposal.counter'))).toBeVisible();
  await app.captureScreen('parcel-detail-price-proposed');

  await app.openApp(await createVanDriver(), `parcels/${parcel.parcelId}`);
  await app.captureScreen('parcel-detail-hours');
  await context.setOffline(true);
  await expect(app.getText(app.t('common.offline.cached'))).toBeVisible();
  await app.captureScreen('parcel-detail-offline');
});

test('parcel detail while it loads', async ({ app, page }) => {
  const { parcelId } = await createPublishedParcel();
  await page.route(`**/parcels/${parcelId}/**`, () => undefined);
  await app.openApp(await createUser(), `parcels/${parcelId}`);
  await expect(page.getByRole('progressbar').last()).toBeVisible();
  await app.captureScreen('parcel-detail-loading', { isLoading: true });
});
