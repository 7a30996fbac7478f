import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { getParcelContent, saveDraft } from '@api/sdk.gen';
import {
  createBookedParcel,
  createCompletedParcel,
  createDeliveredParcel,
  createOfferedParcel,
  createReservedParcel,
  createUser,
  PLACE_IDS,
  type TestUser,
} from '../../support/api';
import { type Preview, test } from '../support/preview';

async function openShipments(app: Preview, sender: TestUser) {
  await app.openApp(sender);
  await app.pressControl('common.tabs.Parcels');
  await app.pressControl('common.parcelViews.shipments');
}

async function createSenderWithShipments() {
  const { sender, path } = await createOfferedParcel();
  const buildOptions = (title: string, suggestedPriceCents: number, placeId: string) => ({
    sender,
    form: {
      title,
      suggestedPriceCents,
      photoIds: [],
      drop: { placeId, addressLine: '3 rue Pasteur' },
    },
  });
  await createDeliveredParcel(buildOptions('Velvet armchair', 4800, PLACE_IDS.paris));
  await createBookedParcel(buildOptions('Road bike', 4500, PLACE_IDS.lyon));
  await createReservedParcel(buildOptions('Tripod lamp', 2200, PLACE_IDS.auxerre));
  await createCompletedParcel(buildOptions('Oak table', 7000, PLACE_IDS.paris));

  const { client } = sender;
  const { data: content } = await getParcelContent({ client, path });
  await saveDraft({
    client,
    path: { draftId: randomUUID() },
    body: { ...content, title: 'Washing machine', photoIds: [], step: 'dates' },
  });
  return sender;
}

test('my shipments @main', async ({ app, page }) => {
  await openShipments(app, await createSenderWithShipments());
  await expect(app.getText('Velvet armchair')).toBeVisible();
  await app.captureScreen('shipments');

  await app.getText('Velvet armchair').hover();
  await page.mouse.wheel(0, 3000);
  await expect(app.getText('Oak table')).toBeVisible();
  await app.captureScreen('shipments-drafts');
});

test('no shipments', async ({ app }) => {
  await openShipments(app, await createUser());
  await app.captureScreen('shipments-empty');
});
