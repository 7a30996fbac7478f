import { expect, type Route } from '@playwright/test';

import { editParcel } from '@api/sdk.gen';
import { createOfferedParcel, createPublishedParcel, createUser } from '../../support/api';
import { type Preview, test } from '../support/preview';

async function openWizard(app: Preview) {
  await app.openApp(await createUser());
  await app.pressControl('common.tabs.Parcels');
  await app.pressControl('common.sendParcel');
}

async function openEditForm(app: Preview) {
  await app.pressControl('common.moreActions');
  await app.pressControl('shipment.menu.edit');
}

async function addPhoto(app: Preview) {
  await app.pressControl('common.photos.add');
  await app.chooseGalleryPhoto();
}

test('post a parcel @main', async ({ app, page }) => {
  await openWizard(app);
  await app.pressControl('posting.presets.sofa');
  await expect(app.getText(app.t('posting.item.fits.estate'))).toBeVisible();
  await app.captureScreen('post-1-item');

  const upload = page.waitForResponse(/\/photos\?/);
  await addPhoto(app);
  await upload;
  await app.captureScreen('post-1-photo');

  await app.pressControl('posting.next');
  await app.pickPlace('posting.addresses.pickup', '14 Rue Carnot, Mâcon');
  await app.pickPlace('posting.addresses.drop', '7 Rue de Paris, Auxerre');
  await app.captureScreen('post-2-addresses');

  await app.typeText('posting.addresses.floor', '2');
  await app.pressControl('posting.addresses.addContact');
  await app.typeText('posting.addresses.contactName', 'Odile Martin');
  await app.typeText('posting.addresses.contactPhone', '06 39 98 44 55');
  await app.captureScreen('post-2-contact');

  await app.pressControl('posting.next');
  await expect(app.getText(app.t('posting.headings.dates'))).toBeVisible();
  await page.getByRole('button', { name: app.t('doorHours.labels.pickup') }).click();
  await app.pressControl('doorHours.presets.evenings');
  await page.getByRole('checkbox').nth(15).click();
  await page.getByRole('checkbox').nth(17).click();
  await page.getByRole('checkbox').nth(20).click();
  await app.captureScreen('post-3-hours');
  await app.pressControl('common.done');
  await app.captureScreen('post-3-dates');

  await app.pressControl('posting.next');
  await app.typeText('posting.price.label', '60');
  await page.getByRole('radio', { name: '+17' }).click();
  await expect(app.getText(/^86/)).toBeVisible();
  await app.captureScreen('post-4-price');

  await app.pressControl('posting.publish');
  await expect(app.getText(app.t('posting.published.title'))).toBeVisible();
  await app.captureScreen('post-published');
});

test('posting errors', async ({ app }) => {
  await openWizard(app);
  await app.typeText('posting.item.lengthCm', '320');
  await app.pressControl('posting.next');
  await expect(app.getText(app.t('fieldErrors.required'))).toBeVisible();
  await app.captureScreen('post-errors');
});

test('photo uploading and failed', async ({ app, page, context }) => {
  await openWizard(app);
  const heldUpload = new Promise<Route>((resolve) => void page.route(/\/photos\?/, resolve));
  await addPhoto(app);
  const upload = await heldUpload;
  await app.captureScreen('post-photo-uploading', { isLoading: true });

  await context.setOffline(true);
  await upload.abort();
  await expect(app.getText(app.t('common.photos.retry'))).toBeVisible();
  await app.captureScreen('post-photo-failed');
});

test('leave and resume a draft', async ({ app }) => {
  await openWizard(app);
  await app.pressControl('posting.presets.bike');
  await app.pressControl('common.close');
  await app.captureScreen('post-leave');

  await app.pressControl('posting.leave.save');
  await app.getText(app.t('shipments.draft.noRoute')).click();
  await expect(app.getText(app.t('posting.draftSaved'))).toBeHidden();
  await app.captureScreen('post-resumed-draft');
});

test('edit a parcel that has an offer', async ({ app }) => {
  const { sender, parcelId } = await createOfferedParcel();
  await app.openApp(sender, `shipments/${parcelId}`);
  await openEditForm(app);
  await app.typeText('posting.item.lengthCm', '210');
  await app.captureScreen('post-edit');

  await app.pressControl('common.save');
  await expect(app.getText(app.t('posting.edit.confirm'))).toBeVisible();
  await app.captureScreen('post-edit-confirmation');
});

test('place search', async ({ app, page }) => {
  await openWizard(app);
  await app.pressControl('posting.presets.bike');
  await app.pressControl('posting.next');
  await app.pickPlace('posting.addresses.pickup', '14 Rue Carnot, Mâcon');
  await page.getByRole('button', { name: `${app.t('posting.addresses.drop')}:` }).click();
  await expect(app.getText(app.t('common.places.recent'))).toBeVisible();
  await app.captureScreen('place-search-recent');

  await app.typeText('common.places.searchAddress', '12 rue de la republique');
  await expect(app.getText(/République/)).toBeVisible();
  await app.captureScreen('place-search-results');

  await app.typeText('common.places.searchAddress', 'zzyzx');
  await expect(app.getText(app.t('common.places.noResult'))).toBeVisible();
  await app.captureScreen('place-search-no-result');
});

test('restored form', async ({ app, page }) => {
  await openWizard(app);
  await app.pressControl('posting.presets.bike');
  await page.goto('/');
  await app.pressControl('common.tabs.Parcels');
  await app.pressControl('common.parcelViews.shipments');
  await expect(app.getText(app.t('shipments.draft.onPhone'))).toBeVisible();
  await app.captureScreen('shipments-local-draft');

  await app.pressControl('common.sendParcel');
  await expect(app.getText(app.t('posting.restored'))).toBeVisible();
  await app.captureScreen('post-restored');
});

test('restored edit', async ({ app, page }) => {
  const { sender, parcelId } = await createPublishedParcel();
  await app.openApp(sender, `shipments/${parcelId}`);
  await openEditForm(app);
  await app.typeText('posting.item.weight', '45');
  await expect(app.getText(/45\skg/)).toBeVisible();
  await page.goto(`/shipments/${parcelId}`);
  await openEditForm(app);
  await expect(app.getText(app.t('posting.restored'))).toBeVisible();
  await app.captureScreen('post-edit-restored');
});

test('edit a parcel that another device has changed', async ({ app }) => {
  const { sender, parcelId, path, form } = await createPublishedParcel();
  await app.openApp(sender, `shipments/${parcelId}`);
  await openEditForm(app);
  await app.typeText('posting.item.weight', '45');
  const body = { ...form, title: 'Green velvet sofa', suggestedPriceCents: 7500 };
  await editParcel({ client: sender.client, path, body });
  await app.pressControl('common.save');
  await expect(app.getText(app.t('posting.conflicts.parcelChanged'))).toBeVisible();
  await app.captureScreen('post-edit-conflict');
});
