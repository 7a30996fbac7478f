import { createBookedParcel, submitHandover } from '../../support/api';
import { createTrackingUrl } from '../../support/tracking';
import { test } from '../support/preview';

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
