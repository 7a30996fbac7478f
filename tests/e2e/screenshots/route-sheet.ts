import { expect } from '@playwright/test';

import { cancelParcel, listDeliveries, reportProblem } from '@api/sdk.gen';
import type { HandoverAction } from '@api/types.gen';
import {
  createBookedParcel,
  createCompletedParcel,
  createPickedUpParcel,
  PLACE_IDS,
  signInUser,
} from '../../support/api';
import { proposeSchedule } from '../../support/proposals';
import { type Preview, test } from '../support/preview';

async function choosePhoto(app: Preview) {
  await app.chooseGalleryPhoto();
  await expect(app.getText(app.t('handover.photo.retake'))).toBeVisible();
}

async function submitCode(app: Preview, action: HandoverAction, code: string) {
  await app.typeText(`handover.${action}.code`, code);
  await app.pressControl(`handover.${action}.submit`);
}

async function queueEntry(app: Preview, action: HandoverAction, code: string) {
  await app.pressControl(`handover.${action}.submit`);
  await choosePhoto(app);
  await app.page.context().setOffline(true);
  await submitCode(app, action, code);
  await expect(app.getText(app.t('handover.queued.message'))).toBeVisible();
}

test('route sheet @main', async ({ app }) => {
  const drop = {
    placeId: PLACE_IDS.auxerre,
    addressLine: '7 rue de Paris',
    floor: 2,
    contactName: 'Inès M.',
    contactPhone: '06 39 98 44 10',
    instructions: 'Door code 27B, then the stairs on the left.',
  };
  const { driver, parcelId, codes } = await createBookedParcel({ form: { drop } });
  await app.openApp(driver, `route-sheets/${parcelId}`);
  await app.captureScreen('route-sheet');

  await app.pressControl('handover.pickup.submit');
  await app.captureScreen('code-entry-camera-denied');
  await choosePhoto(app);
  await submitCode(app, 'pickup', codes.pickup);
  await app.pressControl('common.done');
  await app.captureScreen('route-sheet-under-way');

  await app.pressControl('handover.delivery.submit');
  await choosePhoto(app);
  await submitCode(app, 'delivery', codes.pickup);
  await expect(app.getText(app.t('errors.wrong_handover_code'))).toBeVisible();
  await app.typeText('handover.delivery.code', codes.delivery.slice(0, 3));
  await app.captureScreen('code-entry-wrong-code');
  await submitCode(app, 'delivery', codes.delivery);
  await expect(app.getText(app.t('handover.delivery.done'))).toBeVisible();
  await app.captureScreen('code-entry-success');
  await app.pressControl('common.done');
  await app.captureScreen('route-sheet-delivered');
});

test('code entry with the camera, until it locks', async ({ app, context }) => {
  const { driver, parcelId, codes } = await createPickedUpParcel();
  await context.grantPermissions(['camera']);
  await app.openApp(driver, `route-sheets/${parcelId}`);
  await app.pressControl('handover.delivery.submit');
  await expect(app.page.getByRole('button', { name: app.t('common.photos.take') })).toBeEnabled();
  // The preview is a video, so the screen never stops changing.
  await app.captureScreen('code-entry-camera', { isLoading: true });
  await app.pressControl('common.photos.take');
  for (const count of [4, 3, 2, 1]) {
    await submitCode(app, 'delivery', codes.pickup);
    await expect(app.getText(app.t('common.triesLeft', { count }))).toBeVisible();
  }
  await submitCode(app, 'delivery', codes.pickup);
  await expect(app.getText(app.t('handover.lock.message'))).toBeVisible();
  await app.page.clock.setFixedTime(Date.now());
  await app.captureScreen('code-entry-locked');
});

test('a queued entry that is refused', async ({ app, context }) => {
  const { driver, parcelId, codes } = await createBookedParcel();
  await app.openApp(driver, `route-sheets/${parcelId}`);
  await queueEntry(app, 'pickup', codes.delivery);
  await app.captureScreen('code-entry-queued');
  await app.pressControl('common.done');
  await app.captureScreen('route-sheet-entry-queued');

  await context.setOffline(false);
  await expect(app.page.getByRole('dialog')).toBeVisible();
  await app.captureScreen('route-sheet-refusal-alert');
  await app.pressControl('handover.refusal.later');
  await app.captureScreen('route-sheet-entry-refused');
});

test('a queued entry for a parcel that is disputed meanwhile', async ({ app, context }) => {
  const { sender, driver, parcelId, path, codes } = await createPickedUpParcel();
  await app.openApp(driver, `route-sheets/${parcelId}`);
  await queueEntry(app, 'delivery', codes.delivery);
  await reportProblem({
    client: sender.client,
    path,
    body: { reason: 'lost', description: 'It never arrived at my address.' },
  });
  await context.setOffline(false);
  await expect(app.getText(app.t('handover.closed.sendProof'))).toBeVisible();
  await app.captureScreen('code-entry-closed');
  await app.pressControl('common.close');
  await app.captureScreen('route-sheet-disputed');
});

test('route sheet of a completed delivery', async ({ app }) => {
  const { driver, parcelId } = await createCompletedParcel();
  await app.openApp(driver, `route-sheets/${parcelId}`);
  await app.captureScreen('route-sheet-completed');
});

test('route sheet with a proposed date, then cancelled', async ({ app }) => {
  const { sender, driver, parcelId, path } = await createBookedParcel();
  await proposeSchedule(sender, parcelId, { note: "I'm away until then, sorry." });
  await app.openApp(driver, `route-sheets/${parcelId}`);
  await expect(app.getText(app.t('schedule.proposal.proposed'))).toBeVisible();
  await app.captureScreen('route-sheet-date-proposed');

  const body = { expectedRefundCents: 8600, reasonCode: 'plans_changed' } as const;
  await cancelParcel({ client: sender.client, path, body });
  await app.openApp(driver, `route-sheets/${parcelId}`);
  await expect(app.getText(app.t('handover.outcome.cancelled'))).toBeVisible();
  await app.captureScreen('route-sheet-cancelled');
});

test('route sheet of a missed pickup', async ({ app }) => {
  const driver = await signInUser('karim@hayon.test');
  const { data } = await listDeliveries({ client: driver.client, query: { stage: 'active' } });
  const { parcel } = data.items.find((delivery) => delivery.parcel.pickupTown === 'Tournus')!;
  await app.openApp(driver, `route-sheets/${parcel.id}`);
  await expect(app.getText(app.t('schedule.missed.driver'))).toBeVisible();
  await app.captureScreen('route-sheet-missed-pickup');
});
