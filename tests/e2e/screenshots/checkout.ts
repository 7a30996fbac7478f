import { expect } from '@playwright/test';

import { withdrawOffer } from '@api/sdk.gen';
import type { TextKey } from '@/i18n/translate';
import { createReservedParcel, createUser } from '../../support/api';
import { bookAndSaveCard, TEST_CARDS } from '../../support/cards';
import { captureWithText, openAccountTab, pressRow } from '../support/account';
import { type Preview, test } from '../support/preview';

async function openCheckout(app: Preview) {
  const parcel = await createReservedParcel();
  await app.openApp(parcel.sender, `shipments/${parcel.parcelId}`);
  await app.pressControl('shipment.offers.pay');
  await app.typeText('checkout.card.expiry', '0840');
  await app.typeText('checkout.card.securityCode', '123');
  return parcel;
}

async function payWithCard(app: Preview, cardNumber: string, expectedTextKey: TextKey) {
  await app.typeText('checkout.card.number', cardNumber);
  await app.page.getByRole('button', { name: app.t('checkout.pay', { total: 86 }) }).click();
  await expect(app.getText(app.t(expectedTextKey))).toBeVisible();
}

test('checkout @main', async ({ app }) => {
  await openCheckout(app);
  await app.typeText('checkout.card.number', '4242424242424242');
  await app.captureScreen('checkout');

  await payWithCard(app, '4000000000000002', 'checkout.declined.title');
  await app.captureScreen('checkout-declined');

  await payWithCard(app, '4242424242424242', 'checkout.booked.title');
  await app.captureScreen('checkout-booked');
});

test('checkout that fails', async ({ app }) => {
  const { driver, offerId } = await openCheckout(app);
  await payWithCard(app, '4242424242424241', 'checkout.card.invalidNumber');
  await app.captureScreen('checkout-invalid-card');

  await payWithCard(app, '4000000000000119', 'checkout.failed.title');
  await app.captureScreen('checkout-failed');

  await withdrawOffer({ client: driver.client, path: { offerId } });
  await expect(app.getText(app.t('checkout.expired.title'))).toBeVisible();
  await app.captureScreen('checkout-expired');
});

test('checkout while offline', async ({ app, context }) => {
  await openCheckout(app);
  await context.setOffline(true);
  await captureWithText(app, 'checkout.offlineHint', 'checkout-offline');
});

test('checkout that waits for the bank', async ({ app, page }) => {
  await openCheckout(app);
  const bankPage = page.waitForEvent('popup');
  await payWithCard(app, '4000000000003220', 'checkout.bank.title');
  await (await bankPage).close();
  await expect(page.getByRole('button', { name: app.t('checkout.bank.changeCard') })).toBeEnabled();
  await app.captureScreen('checkout-bank-confirmation');

  await app.pressControl('checkout.bank.changeCard');
  await payWithCard(app, '4000000000000259', 'checkout.checking.title');
  await app.captureScreen('checkout-checking', { isLoading: true });
});

test('checkout with a saved card @main', async ({ app }) => {
  const { sender } = await bookAndSaveCard();
  const { parcelId } = await createReservedParcel({ sender });
  await app.openApp(sender, `shipments/${parcelId}`);
  await app.pressControl('shipment.offers.pay');
  await captureWithText(app, 'checkout.cards.another', 'checkout-saved-card');
});

test('checkout with an expired card', async ({ app }) => {
  const { sender } = await bookAndSaveCard({ expiryYear: 2025 });
  const { parcelId } = await createReservedParcel({ sender });
  await app.openApp(sender, `shipments/${parcelId}`);
  await app.pressControl('shipment.offers.pay');
  await captureWithText(app, 'checkout.card.number', 'checkout-expired-card');
});

test('saved cards @main', async ({ app }) => {
  const { sender } = await bookAndSaveCard({ number: TEST_CARDS.mastercard, expiryYear: 2025 });
  await bookAndSaveCard({}, { sender });
  await openAccountTab(app, sender);
  await pressRow(app, 'checkout.cards.title');
  await captureWithText(app, 'checkout.cards.privacy', 'saved-cards');

  await pressRow(app, 'checkout.cards.remove');
  await captureWithText(app, 'checkout.cards.removal.message', 'saved-cards-removal');
});

test('no saved cards', async ({ app }) => {
  await openAccountTab(app, await createUser());
  await pressRow(app, 'checkout.cards.title');
  await captureWithText(app, 'checkout.cards.empty', 'saved-cards-empty');
});
