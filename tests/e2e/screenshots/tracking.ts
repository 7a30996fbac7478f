import { createBookedParcel, PLACE_IDS, submitHandover } from '../../support/api';
import { createTrackingUrl } from '../../support/tracking';
import { test } from '../support/preview';

test('tracking links @main', async ({ app }) => {
  const drop = { placeId: PLACE_IDS.auxerre, addressLine: '7 rue de Paris', contactName: 'Odile' };
  const parcel = await createBookedParcel({ form: { drop } });
  await createTrackingUrl(parcel, 'drop');
  await app.openApp(parcel.sender, `shipments/${parcel.parcelId}`);
  await app.pressControl('common.moreActions');
  await app.pressControl('shipment.menu.shareTracking');
  await app.captureScreen('tracking-links');
});

test('tracking page @main', async ({ app, page }) => {
  const parcel = await createBookedParcel();
  await page.goto(await createTrackingUrl(parcel, 'pickup'));
  await app.captureScreen('tracking-page-pickup');

  await submitHandover(parcel, 'pickup');
  await page.goto(await createTrackingUrl(parcel, 'drop'));
  await app.captureScreen('tracking-page-under-way');

  await submitHandover(parcel, 'delivery');
  await page.reload();
  await app.captureScreen('tracking-page-ended');
});
