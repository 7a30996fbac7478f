import { expect } from '@playwright/test';

import { createCompletedParcel, createOfferedParcel, createUser } from '../../support/api';
import { createReviewedParcel } from '../../support/wallets';
import { captureWithText, openAccountTab, pressRow } from '../support/account';
import { test } from '../support/preview';

const REVIEWS = [
  { displayName: 'Hugo D.', stars: 5 },
  { displayName: 'Léa M.', stars: 4, text: 'A little late, but he called ahead.' },
  {
    displayName: 'Camille R.',
    stars: 5,
    text: 'Brought blankets and straps, and helped carry it up two floors.',
  },
];

test('review @main', async ({ app }) => {
  const { sender, parcelId } = await createCompletedParcel();
  await app.openApp(sender, `shipments/${parcelId}`);
  await app.pressControl('shipment.review');
  await captureWithText(app, 'reviews.form.starsHint', 'review-empty');

  await app.pressControl('reviews.starCount', { count: 5 });
  await app.typeText('reviews.form.text', 'On time, and very careful with the sofa.');
  await app.captureScreen('review');

  await app.pressControl('reviews.form.submit');
  await captureWithText(app, 'reviews.form.published', 'review-published');
});

test('public profile @main', async ({ app }) => {
  const { sender, driver, parcelId } = await createOfferedParcel();
  for (const { displayName, ...review } of REVIEWS) {
    await createReviewedParcel(review, { driver, sender: await createUser({ displayName }) });
  }
  await app.openApp(sender, `shipments/${parcelId}`);
  await app.getText('Karim B.').click();
  await app.captureScreen('public-profile');

  await app.pressControl('common.moreActions');
  await app.pressControl('account.blocks.block');
  await captureWithText(app, 'account.blocks.consequence', 'public-profile-block');

  await app.pressControl('account.blocks.block');
  await expect(app.getText(app.t('account.blocks.unblock'))).toBeVisible();
  await expect(app.page.getByRole('alert')).toBeHidden();
  await app.captureScreen('public-profile-blocked');

  await openAccountTab(app, sender);
  await pressRow(app, 'account.menu.blockedUsers');
  await captureWithText(app, 'account.blocks.introduction', 'account-blocked-users');
});

test('own ratings, empty', async ({ app }) => {
  await openAccountTab(app, await createUser());
  await pressRow(app, 'account.menu.ratings');
  await captureWithText(app, 'reviews.profile.ownEmpty', 'account-ratings-empty');
});
