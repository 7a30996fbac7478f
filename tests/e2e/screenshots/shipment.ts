import { expect } from '@playwright/test';
import { subDays } from 'date-fns/subDays';

import { createReview, reportProblem } from '@api/sdk.gen';
import { addCalendarDays, getToday } from '@/lib/calendar';
import { createParcelBetween } from '../../support/alerts';
import {
  API_URL,
  createBookedParcel,
  createCompletedParcel,
  createDeliveredParcel,
  createOfferedParcel,
  createPublishedParcel,
  createUser,
  type ParcelOptions,
  resetServerClock,
  sendOffer,
  setServerClock,
  submitHandover,
  type TestUser,
} from '../../support/api';
import { captureWithText } from '../support/account';
import { type Preview, test } from '../support/preview';

function openShipment(app: Preview, { sender, parcelId }: { sender: TestUser; parcelId: string }) {
  return app.openApp(sender, `shipments/${parcelId}`);
}

/** Creates a parcel whose dates ended two days ago. */
async function createPastParcel<Parcel>(createParcel: (options: ParcelOptions) => Promise<Parcel>) {
  const date = addCalendarDays(getToday(), -2);
  await setServerClock(subDays(new Date(), 4));
  try {
    return await createParcel({ form: { windowStart: date, windowEnd: date } });
  } finally {
    await resetServerClock();
  }
}

test('shipment with offers @main', async ({ app }) => {
  const { driver, sender, path } = await createCompletedParcel();
  await createReview({ client: sender.client, path, body: { stars: 5 } });
  const parcel = await createOfferedParcel({ driver });
  await sendOffer(
    await createUser({
      displayName: 'Julie M.',
      accountType: 'professional',
      companyId: '123456782',
    }),
    parcel,
    {
      priceCents: 7000,
      pickupDate: parcel.form.windowEnd,
    },
  );
  await openShipment(app, parcel);
  await captureWithText(app, 'shipment.offers.order', 'shipment-offers');

  await app.pressControl('shipment.offers.acceptFrom', { name: 'Karim B.' });
  await captureWithText(app, 'shipment.offers.acceptAndPay', 'shipment-offers-accept');

  await app.pressControl('shipment.offers.acceptAndPay');
  await expect(app.getText(app.t('checkout.card.number'))).toBeVisible();
  await app.pressControl('common.back');
  await captureWithText(app, 'shipment.offers.ended', 'shipment-awaiting-payment');
});

test('shipment without offers', async ({ app }) => {
  // No alert covers this route, on any weekday, so there is no driver to invite.
  await openShipment(app, await createParcelBetween(['Aurillac', 'Rodez']));
  await captureWithText(app, 'shipment.offers.emptyTitle', 'shipment-no-offers');
});

test('shipment whose dates have passed', async ({ app }) => {
  await openShipment(app, await createPastParcel(createOfferedParcel));
  await captureWithText(app, 'shipment.offers.windowEndedTitle', 'shipment-window-ended');
});

test('shipment from booking to completion @main', async ({ app }) => {
  const parcel = await createBookedParcel();
  await openShipment(app, parcel);
  await captureWithText(app, 'shipment.codes.pickupHint', 'shipment-booked');

  await app.getText(app.t('shipment.freeCancellation', { deadline: '' })).scrollIntoViewIfNeeded();
  await app.captureScreen('shipment-booked-schedule');

  await submitHandover(parcel, 'pickup');
  await openShipment(app, parcel);
  await captureWithText(app, 'shipment.codes.deliveryHint', 'shipment-picked-up');

  await submitHandover(parcel, 'delivery');
  await openShipment(app, parcel);
  await captureWithText(app, 'shipment.headline.delivered', 'shipment-delivered');

  await app.pressControl('shipment.confirm.action');
  await captureWithText(app, 'shipment.confirm.title', 'shipment-confirm');

  await app.pressControl('shipment.confirm.submit');
  await expect(app.getText(app.t('shipment.co2.message'))).toBeVisible();
  await expect(app.getText(app.t('shipment.confirm.done'))).toBeHidden();
  await app.captureScreen('shipment-completed');
});

test('shipment menu and offline codes', async ({ app, context }) => {
  await openShipment(app, await createBookedParcel());
  await app.pressControl('common.moreActions');
  await captureWithText(app, 'shipment.menu.cancel', 'shipment-menu');

  await app.pressControl('shipment.menu.cancel');
  await captureWithText(app, 'cancellation.policies.early.title', 'cancellation-free');

  await app.pressControl('common.back');
  await context.setOffline(true);
  await captureWithText(app, 'shipment.offlineCodes', 'shipment-offline');
});

test('shipment that is loading, then fails to load', async ({ app, page }) => {
  const parcel = await createPublishedParcel();
  const isShipmentUrl = ({ port, pathname }: URL) =>
    port === new URL(API_URL).port && pathname.endsWith(`/shipments/${parcel.parcelId}`);
  await page.route(isShipmentUrl, () => undefined);
  await openShipment(app, parcel);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await app.captureScreen('shipment-loading', { isLoading: true });

  await page.route(isShipmentUrl, (route) =>
    route.fulfill({ status: 503, json: { code: 'service_unavailable' } }),
  );
  await page.reload();
  await captureWithText(app, 'common.loadFailed', 'shipment-load-failed');
});

test('disputed shipment', async ({ app }) => {
  const parcel = await createDeliveredParcel();
  const body = { reason: 'damaged', description: 'One of the back legs is broken.' } as const;
  await reportProblem({ client: parcel.sender.client, path: parcel.path, body });
  await openShipment(app, parcel);
  await captureWithText(app, 'common.statuses.disputed', 'shipment-disputed');
});

test('late cancellation and its receipt @main', async ({ app }) => {
  await openShipment(
    app,
    await createBookedParcel({ form: { windowStart: addCalendarDays(getToday(), 1) } }),
  );
  await app.pressControl('common.moreActions');
  await app.pressControl('shipment.menu.cancel');
  await captureWithText(app, 'cancellation.policies.late.title', 'cancellation-late');

  await app.pressControl('cancellation.reasons.plans_changed');
  await app.pressControl('cancellation.submit.sender');
  await captureWithText(app, 'cancellation.done.sender', 'cancellation-done');

  await app.pressControl('common.done');
  await captureWithText(app, 'shipment.postAgain', 'shipment-cancelled');

  await app.getText(app.t('shipment.menu.receipt')).click();
  await captureWithText(app, 'shipment.receipt.history', 'shipment-receipt');
});

test('cancellation after a no-show', async ({ app }) => {
  await openShipment(app, await createPastParcel(createBookedParcel));
  await captureWithText(app, 'shipment.noShow.title', 'shipment-no-show');

  await app.getText(app.t('shipment.menu.cancel')).click();
  await app.pressControl('cancellation.submit.sender');
  await captureWithText(app, 'cancellation.reasonMissing', 'cancellation-no-show');
});

test('cancellation by the driver', async ({ app }) => {
  const parcel = await createBookedParcel();
  await app.openApp(parcel.driver, `route-sheets/${parcel.parcelId}`);
  await app.pressControl('common.moreActions');
  await app.pressControl('handover.sheet.cancel');
  await app.pressControl('cancellation.reasons.other');
  await app.typeText('cancellation.otherReason', 'My van broke down this morning. Sorry!');
  await app.captureScreen('cancellation-by-driver');

  await app.pressControl('cancellation.submit.driver');
  await captureWithText(app, 'cancellation.done.driver', 'cancellation-by-driver-done');

  await openShipment(app, parcel);
  await captureWithText(app, 'shipment.republish.action', 'shipment-cancelled-by-driver');
});
