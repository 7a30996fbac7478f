import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { test } from './support/back-office';

test('the earnings file keeps its byte order mark through the browser', async ({
  office,
  page,
}) => {
  await office.openPage('marketplace');

  const downloadPromise = page.waitForEvent('download');
  await office.pressButton('Download CSV');

  const text = await readFile(await (await downloadPromise).path(), 'utf8');
  expect(text).toMatch(/^\uFEFFUser ID;Name;/);
});

test('reversed dates get an error under the last day', async ({ office, page }) => {
  await office.openPage('marketplace?period=custom');

  await page.getByLabel('Last day').fill('2020-01-01');
  await office.pressButton('Show');

  await expect(page.getByLabel('Last day')).toHaveAccessibleDescription(
    'This is before the first day.',
  );
});
