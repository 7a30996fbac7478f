import { expect } from '@playwright/test';

import type { HandoverAction } from '@api/types.gen';
import { createEmail, readSignInCode } from '../support/api';
import { Preview, test } from './support/preview';

const TITLE = 'Grandmother’s sofa';
const VIDEO_HAS_ENOUGH_DATA = 4;

async function createAccount(app: Preview, displayName: string) {
  const email = createEmail();
  await app.openApp();
  await app.typeText('signIn.email', email);
  await app.pressControl('signIn.requestCode');
  await expect(app.getText('Check your e-mail')).toBeVisible();
  await app.typeText('signIn.code', await readSignInCode(email));
  await app.typeText('account.profile.displayName', displayName);
  await app.typeText('account.profile.phone', '06.39.98.12.34');
  await app.pressControl('common.continue');
}

async function postSofa(app: Preview) {
  await app.pressControl('common.tabs.Parcels');
  await app.pressControl('common.sendParcel');
  await app.pressControl('posting.presets.sofa');
  await app.typeText('posting.item.title', TITLE);
  await app.pressControl('common.photos.add');
  await app.chooseGalleryPhoto();
  await app.pressControl('posting.next');
  await app.pickPlace('posting.addresses.pickup', '14 Rue Carnot, Mâcon');
  await app.pickPlace('posting.addresses.drop', '7 Rue de Paris, Auxerre');
  await app.pressControl('posting.next');
  await expect(app.getText(app.t('posting.headings.dates'))).toBeVisible();
  await app.pressControl('posting.next');
  await app.typeText('posting.price.label', '60');
  await app.page.getByRole('radio', { name: '+17' }).click();
  await app.pressControl('posting.publish');
  await app.pressControl('posting.published.openShipments');
  await app.getText(TITLE).click();
}

async function findAndOffer(app: Preview) {
  await app.pressControl('common.tabs.Parcels');
  await app.page.getByRole('button', { name: 'Where are you driving?' }).click();
  await app.pickPlace('search.form.origin', 'Mâcon');
  await app.pickPlace('search.form.destination', 'Auxerre');
  await app.pressControl('search.form.submit');
  await app.page.getByRole('button', { name: TITLE }).click();
  await app.pressControl('parcelDetail.offer.open');
  await app.pressControl('parcelDetail.offer.send');
}

async function acceptAndPay(app: Preview) {
  await app.pressControl('shipment.offers.acceptFrom', { name: 'Marc D.' });
  await app.typeText('checkout.card.number', '4242424242424242');
  await app.typeText('checkout.card.expiry', '0840');
  await app.typeText('checkout.card.securityCode', '123');
  await app.page.getByRole('button', { name: 'Pay 86.00' }).click();
  await app.pressControl('checkout.viewShipment');
}

async function readCode(app: Preview, name: string) {
  const label = await app.page.getByLabel(name).first().getAttribute('aria-label');
  return label!.replace(/\D/g, '');
}

async function enterCode(app: Preview, action: HandoverAction, code: string) {
  await app.pressControl(`handover.${action}.submit`);
  await app.typeText(`handover.${action}.code`, code);
  await expect(app.page.locator('video')).toHaveJSProperty('readyState', VIDEO_HAS_ENOUGH_DATA);
  await app.pressControl('common.photos.take');
  await expect(app.getText('Retake')).toBeVisible();
  await app.pressControl(`handover.${action}.submit`);
  await app.pressControl('common.done');
}

test('two new users take a sofa from posting to the wallet', async ({ app: driver, browser }) => {
  const sender = new Preview(await browser.newPage(), driver.t);
  await driver.page.context().grantPermissions(['camera']);

  await createAccount(sender, 'Nora F.');
  await postSofa(sender);
  await createAccount(driver, 'Marc D.');
  await findAndOffer(driver);
  await acceptAndPay(sender);

  await driver.pressControl('parcelDetail.booked.action');
  await enterCode(driver, 'pickup', await readCode(sender, 'Pickup code'));
  await enterCode(driver, 'delivery', await readCode(sender, 'Delivery code'));
  await sender.pressControl('shipment.confirm.action');
  await sender.pressControl('shipment.confirm.submit');
  await expect(sender.getText(/25\skg/)).toBeVisible();
  await sender.page.close();

  await driver.page.goto('/wallet');
  await expect(driver.getText(/^60.00\s€$/)).toBeVisible();
  await expect(driver.getText(/^25\skg$/)).toBeVisible();
});
