import { expect, test } from '@playwright/test';

import { API_URL, createBookedParcel, createPickedUpParcel, submitHandover } from '../support/api';
import { startSharing } from '../support/on-the-way';
import { createTrackingUrl } from '../support/tracking';
import { listAxeViolations } from './support/axe';

test('shows the delivery code to a contact with no account', async ({ page }) => {
  const parcel = await createBookedParcel();
  await page.goto(await createTrackingUrl(parcel));
  await expect(page.getByRole('region', { name: 'Delivery code' })).toContainText(
    parcel.codes.delivery,
  );
});

test("loads the item's photo", async ({ page }) => {
  await page.goto(await createTrackingUrl(await createBookedParcel()));
  await expect(page.locator('img')).not.toHaveJSProperty('naturalWidth', 0);
});

test('shows markup in a title as text', async ({ page }) => {
  const title = '<b>Sofa</b><script>alert(1)</script> {{code}}';
  await page.goto(await createTrackingUrl(await createBookedParcel({ form: { title } })));
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
});

test('fits the longest title on a 320 px screen', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto(
    await createTrackingUrl(await createBookedParcel({ form: { title: 'W'.repeat(80) } })),
  );
  await expect(page.locator('html')).toHaveJSProperty('scrollWidth', 320);
});

test('switches to French', async ({ page }) => {
  await page.goto(await createTrackingUrl(await createBookedParcel()));
  await page.getByRole('link', { name: 'Français' }).click();
  await expect(page.getByRole('heading', { name: 'Code de livraison' })).toBeVisible();
});

test('ends once the parcel is delivered', async ({ page }) => {
  const parcel = await createPickedUpParcel();
  await page.goto(await createTrackingUrl(parcel));
  await submitHandover(parcel, 'delivery');
  await page.getByRole('link', { name: 'Refresh' }).click();
  await expect(page.getByRole('heading', { name: 'This link has ended' })).toBeVisible();
});

test('shows the arrival time by itself', async ({ page }) => {
  const parcel = await createBookedParcel();
  await page.clock.install();
  await page.goto(await createTrackingUrl(parcel, 'pickup'));
  await startSharing(parcel);
  await page.clock.runFor(30_000);
  await expect(page.getByRole('heading', { name: /^Arriving around/ })).toBeVisible();
});

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(`in the ${colorScheme} theme`, () => {
    test.use({ colorScheme });

    test('the delivery page has no axe violation', async ({ page }) => {
      await page.goto(await createTrackingUrl(await createPickedUpParcel()));
      expect(await listAxeViolations(page)).toEqual([]);
    });

    test('the ended page has no axe violation', async ({ page }) => {
      await page.goto(`${API_URL}/track/unknown`);
      expect(await listAxeViolations(page)).toEqual([]);
    });
  });
}
