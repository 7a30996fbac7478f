import { expect } from '@playwright/test';

import {
  createBookedParcel,
  createPickedUpParcel,
  createPublishedParcel,
  createUser,
  LARGE_VAN,
  PLACE_IDS,
  resetServerClock,
  setServerClock,
} from '../../support/api';
import { getArrival, POSITIONS, startSharing } from '../../support/on-the-way';
import { createTrackingUrl } from '../../support/tracking';
import { test } from '../support/preview';

const MINUTE_MS = 60_000;

test.afterEach(() => resetServerClock());

async function createApproachingParcel() {
  const vehicle = { ...LARGE_VAN, model: 'Renault Trafic', color: 'White', plate: 'AB-123-CD' };
  const driver = await createUser({ displayName: 'Karim B.', vehicle });
  const parcel = await createPickedUpParcel({ driver });
  await startSharing(parcel, { stopName: 'drop', position: POSITIONS.avallon });
  return parcel;
}

test('the driver is on the way @main', async ({ app }) => {
  const parcel = await createApproachingParcel();
  await app.openApp(parcel.sender, `shipments/${parcel.parcelId}`);
  await expect(app.getText(app.t('onTheWay.justNow'))).toBeVisible();
  await app.captureScreen('shipment-on-the-way');

  await setServerClock(new Date(Date.now() + 14 * MINUTE_MS));
  await app.page.reload();
  await expect(
    app.getText(app.t('onTheWay.arrival.position.stale.title', { age: '' })),
  ).toBeVisible();
  await app.captureScreen('shipment-on-the-way-stale');

  const arrivalAt = new Date(Date.now() + 60 * MINUTE_MS).toISOString();
  await startSharing(parcel, { stopName: 'drop', arrivalAt });
  await expect(app.getText(app.t('onTheWay.justNow'))).toBeVisible();
  await app.captureScreen('shipment-on-the-way-time-only');
});

test("I'm on my way @main", async ({ app, page }) => {
  const parcel = await createBookedParcel();
  await app.openApp(parcel.driver, `route-sheets/${parcel.parcelId}`);
  await app.pressControl('onTheWay.start');
  await app.captureScreen('route-sheet-on-my-way');

  await app.pressControl('onTheWay.sharePosition');
  await page.getByRole('radio').nth(2).click();
  await app.captureScreen('route-sheet-location-denied');
  await app.pressControl('onTheWay.sendTime');
  await expect(page.getByRole('dialog')).toBeHidden();
  await app.captureScreen('route-sheet-time-shared');

  await page.getByRole('button', { name: 'Drive', exact: true }).click();
  await app.getText('Start from Lyon').click();
  await app.pressControl('onTheWay.changeTime');
  await app.pressControl('onTheWay.sharePosition');
  await expect(app.getText(app.t('onTheWay.sharingPosition'))).toBeVisible();
  await app.captureScreen('route-sheet-sharing');
  // The stand-in drives north, to Mâcon.
  await expect
    .poll(async () => (await getArrival(parcel))?.approach?.position.latitude)
    .toBeGreaterThan(POSITIONS.lyon.latitude);
});

test('the sharing strip on screens with no header @main', async ({ app }) => {
  const { driver } = await createApproachingParcel();
  await app.openApp(driver, `parcels/${(await createPublishedParcel()).parcelId}`);
  await expect(app.getText(app.t('onTheWay.sharingPosition'))).toBeVisible();
  await app.captureScreen('parcel-detail-sharing');
  await app.pressControl('common.back');
  await app.captureScreen('map-sharing');
});

test("the prompt to share a door's link @main", async ({ app }) => {
  const drop = {
    placeId: PLACE_IDS.auxerre,
    addressLine: '7 rue de Paris',
    contactName: 'Inès M.',
  };
  const { sender, parcelId } = await createBookedParcel({ form: { drop } });
  await app.openApp(sender, `shipments/${parcelId}`);
  await app
    .getText(app.t('tracking.prompt.action', { name: drop.contactName }))
    .scrollIntoViewIfNeeded();
  await app.captureScreen('shipment-share-prompt');
});

test('a tracking page with an arrival time', async ({ app, page }) => {
  await page.goto(await createTrackingUrl(await createApproachingParcel(), 'drop'));
  await app.captureScreen('tracking-page-on-the-way', { isLoading: true });
});
