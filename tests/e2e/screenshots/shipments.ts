import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { getParcelContent, saveDraft } from '@api/sdk.gen';
import type { ItemPreset } from '@api/types.gen';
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
  function buildOptions(
    preset: ItemPreset,
    title: string,
    suggestedPriceCents: number,
    dropPlaceId: string,
  ) {
    const items = [{ name: title, preset, lengthCm: 120, widthCm: 60, heightCm: 80, weightKg: 20 }];
    const drop = { placeId: dropPlaceId, addressLine: '3 place de la Gare' };
    return { sender, form: { title, suggestedPriceCents, items, drop, photoIds: [] } };
  }
  await createDeliveredParcel(buildOptions('armchair', 'Velvet armchair', 4800, PLACE_IDS.auxerre));
  await createBookedParcel(buildOptions('bike', 'Road bike', 4500, PLACE_IDS.paris));
  await createReservedParcel(buildOptions('dresser', 'Chest of drawers', 3500, PLACE_IDS.lyon));
  await createCompletedParcel(buildOptions('table', 'Oak table', 7000, PLACE_IDS.paris));
  await createCompletedParcel(buildOptions('bookcase', 'Oak bookcase', 4000, PLACE_IDS.lyon));

  const { client } = sender;
  const { data: content } = await getParcelContent({ client, path });
  const items = [{ ...content.items![0]!, preset: 'washing_machine' as const }];
  await saveDraft({
    client,
    path: { draftId: randomUUID() },
    body: { ...content, title: 'Washing machine', items, photoIds: [], step: 'dates' },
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
  await app.getText('Washing machine').scrollIntoViewIfNeeded();
  await app.captureScreen('shipments-drafts');

  await app.typeText('shipments.search.label', 'oak');
  await expect(app.getText(/^HY-/)).toBeVisible();
  await app.captureScreen('shipments-search');

  await app.typeText('shipments.search.label', 'piano');
  await expect(app.getText(app.t('shipments.search.noResult'))).toBeVisible();
  await app.captureScreen('shipments-search-empty');
});

test('no shipments', async ({ app }) => {
  await openShipments(app, await createUser());
  await app.captureScreen('shipments-empty');
});
