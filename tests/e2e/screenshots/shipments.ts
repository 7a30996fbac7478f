import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { expect, type Page } from '@playwright/test';

import { getParcelContent, saveDraft, uploadPhoto } from '@api/sdk.gen';
import {
  createBookedParcel,
  createCompletedParcel,
  createDeliveredParcel,
  createOfferedParcel,
  createReservedParcel,
  createUser,
  type TestUser,
} from '../../support/api';
import { type Preview, test } from '../support/preview';

async function openShipments(app: Preview, sender: TestUser) {
  await app.openApp(sender);
  await app.pressControl('common.tabs.Parcels');
  await app.pressControl('common.parcelViews.shipments');
}

async function createSenderWithShipments(page: Page) {
  const { sender, path } = await createOfferedParcel();
  const buildOptions = async (item: string, title: string, suggestedPriceCents: number) => {
    await page.setContent(await readFile(`server/dev/seed/art/${item}.svg`, 'utf8'));
    const body = (await page.locator('svg').first().screenshot()) as unknown as Blob;
    const { data } = await uploadPhoto({
      client: sender.client,
      query: { purpose: 'parcel' },
      body,
    });
    return { sender, form: { title, suggestedPriceCents, photoIds: [data.id] } };
  };
  await createDeliveredParcel(await buildOptions('armchair', 'Velvet armchair', 4800));
  await createBookedParcel(await buildOptions('bike', 'Road bike', 4500));
  await createReservedParcel(await buildOptions('dresser', 'Chest of drawers', 5500));
  await createCompletedParcel(await buildOptions('table', 'Oak table', 7000));
  await createCompletedParcel(await buildOptions('dresser', 'Oak sideboard', 6500));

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
  await openShipments(app, await createSenderWithShipments(page));
  await expect(app.getText('Velvet armchair')).toBeVisible();
  await app.captureScreen('shipments');

  await app.getText('Velvet armchair').hover();
  await page.mouse.wheel(0, 3000);
  await expect(app.getText('Oak table')).toBeVisible();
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
