import { expect } from '@playwright/test';

import type { TextKey } from '@/i18n/translate';
import type { Preview } from './preview';

export async function openAccountTab(app: Preview, user: { token: string }) {
  await app.openApp(user);
  await app.page.getByLabel(app.t('common.tabs.Account'), { exact: true }).click();
}

/** A row's name can end with a detail, such as the balance. */
export async function pressRow(app: Preview, labelKey: TextKey) {
  await app.page
    .getByRole('button', { name: app.t(labelKey) })
    .last()
    .click();
}

export async function captureWithText(app: Preview, textKey: TextKey, screenshotName: string) {
  await expect(app.getText(app.t(textKey))).toBeVisible();
  await app.captureScreen(screenshotName);
}
