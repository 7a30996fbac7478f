import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { saveAddress } from '@api/sdk.gen';
import type { ParcelForm, SavedAddressForm } from '@api/types.gen';
import {
  createBookedParcel,
  createPublishedParcel,
  createUser,
  PLACE_IDS,
} from '../../support/api';
import { type Preview, test } from '../support/preview';

const SHOP: SavedAddressForm = {
  name: 'Shop',
  stop: {
    placeId: PLACE_IDS.macon,
    addressLine: '3 rue Sigorgne',
    hasCarryingHelp: true,
    hours: [1, 2, 3, 4, 5].map((weekday) => ({ weekday, slots: ['afternoon'] })),
  },
};
const HOME: SavedAddressForm = {
  stop: { placeId: PLACE_IDS.lyon, addressLine: '18 rue Mercière', floor: 3, contactName: 'Odile' },
};
const DINING_SET: Partial<ParcelForm> = {
  title: 'Table and 4 chairs',
  photoIds: [],
  items: [
    { name: 'Table', preset: 'table', lengthCm: 160, widthCm: 90, heightCm: 75, weightKg: 30 },
    {
      name: 'Chair',
      preset: 'chair',
      lengthCm: 45,
      widthCm: 50,
      heightCm: 90,
      weightKg: 5,
      quantity: 4,
    },
  ],
};

async function openAppWithAddresses(app: Preview, addresses: SavedAddressForm[]) {
  const sender = await createUser();
  for (const body of addresses) {
    await saveAddress({ client: sender.client, path: { addressId: randomUUID() }, body });
  }
  await app.openApp(sender);
}

async function chooseTable(app: Preview) {
  await app.pressControl('common.tabs.Parcels');
  await app.pressControl('common.sendParcel');
  await app.pressControl('posting.presets.table');
}

test('several items @main', async ({ app }) => {
  await openAppWithAddresses(app, []);
  await chooseTable(app);
  await app.pressControl('posting.presets.chair');
  for (let quantity = 1; quantity < 4; quantity += 1) {
    await app.pressControl('posting.item.increase', { name: app.t('posting.presets.chair') });
  }
  await expect(app.getText(app.t('posting.item.fits.small_van'))).toBeVisible();
  await app.captureScreen('post-1-several-items');

  await app.pressControl('posting.item.more');
  await app.captureScreen('post-1-catalogue');

  await app.pressControl('common.done');
  await app.pressControl('posting.item.add');
  await app.typeText('posting.item.name', 'Extension leaves for the table');
  await app.captureScreen('post-1-long-name');
});

test('several items, as a driver sees them', async ({ app }) => {
  const { parcelId } = await createPublishedParcel({ form: DINING_SET });
  await app.openApp(await createUser(), `parcels/${parcelId}`);
  await expect(app.getText('Table and 4 chairs')).toBeVisible();
  await app.captureScreen('parcel-detail-several-items');

  const booking = await createBookedParcel({ form: DINING_SET });
  await app.openApp(booking.driver, `route-sheets/${booking.parcelId}`);
  await app.getText('× 4').scrollIntoViewIfNeeded();
  await app.captureScreen('route-sheet-several-items');
});

test('several items, as their sender sees them', async ({ app }) => {
  const { sender, parcelId } = await createBookedParcel({ form: DINING_SET });
  await app.openApp(sender, `shipments/${parcelId}`);
  await app.getText('× 4').scrollIntoViewIfNeeded();
  await app.captureScreen('shipment-several-items');
});

test('saved address and pin @main', async ({ app, page }) => {
  await openAppWithAddresses(app, [HOME, SHOP]);
  await chooseTable(app);
  await app.pressControl('posting.next');
  await expect(app.getText('Shop')).toBeVisible();
  await app.captureScreen('post-2-saved-addresses');

  await app.pressControl('posting.addresses.useSaved.pickup', { name: 'Shop' });
  await app.pressControl('posting.pin.place');
  await expect(app.getText(app.t('posting.pin.hint'))).toBeVisible();
  await page.mouse.move(200, 300);
  await page.mouse.down();
  await page.mouse.move(140, 360, { steps: 5 });
  await page.mouse.up();
  await app.captureScreen('post-2-pin');

  await app.pressControl('posting.pin.confirm');
  await app.captureScreen('post-2-pin-set');
});

test('manage saved addresses', async ({ app }) => {
  await openAppWithAddresses(app, [HOME, SHOP]);
  await app.pressControl('common.tabs.Account');
  await app.getText(app.t('savedAddresses.title')).click();
  await expect(app.getText('Shop')).toBeVisible();
  await app.captureScreen('saved-addresses');

  await app.getText('Shop').click();
  await app.captureScreen('saved-address');
});

test('no saved address', async ({ app }) => {
  await openAppWithAddresses(app, []);
  await app.pressControl('common.tabs.Account');
  await app.getText(app.t('savedAddresses.title')).click();
  await expect(app.getText(app.t('savedAddresses.empty'))).toBeVisible();
  await app.captureScreen('saved-addresses-empty');
});
