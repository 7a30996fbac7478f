import { expect } from '@playwright/test';

import { createParcelBetween, findTown } from '../support/alerts';
import { createUser } from '../support/api';
import { test } from './support/preview';

test.use({ locale: 'fr-FR', permissions: ['geolocation'] });

test('shows the whole label of a 2 000 € marker', async ({ app, page, context }) => {
  await createParcelBetween(['Mende', 'Paris'], { title: 'Piano', suggestedPriceCents: 200_000 });
  const driver = await createUser();
  const { latitude, longitude } = await findTown(driver, 'Mende');
  await context.setGeolocation({ latitude, longitude });
  await app.openApp(driver);
  await expect(app.getText(app.t('search.withinRadius', { km: 50 }))).toBeVisible();

  const label = page.getByRole('button', { name: /^Piano, / }).getByText(/^2\s000\s€$/);
  const { textWidth, lineCount, pillWidth } = await label.evaluate((element) => {
    const range = document.createRange();
    range.selectNodeContents(element);
    return {
      textWidth: range.getBoundingClientRect().width,
      lineCount: range.getClientRects().length,
      pillWidth: element.parentElement!.clientWidth,
    };
  });
  expect(lineCount).toBe(1);
  expect(textWidth).toBeLessThan(pillWidth);
});
