import { expect } from '@playwright/test';

import { createAlert, createMaximumAlerts } from '../../support/alerts';
import { createUser } from '../../support/api';
import { test } from '../support/preview';

test('alerts @main', async ({ app }) => {
  const driver = await createUser();
  await createAlert(driver, ['Lyon', 'Grenoble'], {
    corridorKm: 10,
    weekdays: [6, 7],
    active: false,
  });
  await createAlert(driver, ['Dijon', 'Paris'], { weekdays: [2, 5] });
  await createAlert(driver, ['Lyon', 'Paris']);
  await app.openApp(driver);
  await app.pressControl('common.tabs.Alerts');
  await app.captureScreen('alerts');

  await app.pressControl('alerts.actions', { route: 'Lyon → Paris' });
  await app.captureScreen('alerts-actions');

  await app.pressControl('alerts.edit');
  await app.page.getByRole('checkbox', { name: app.t('alerts.weekdays.saturday') }).click();
  await expect(app.getText(/30\skm/)).toBeVisible();
  await app.captureScreen('alerts-form');
});

test('no alerts', async ({ app }) => {
  await app.openApp(await createUser());
  await app.pressControl('common.tabs.Alerts');
  await app.captureScreen('alerts-empty');

  await app.pressControl('alerts.create');
  await app.pressControl('alerts.save');
  await expect(app.getText(app.t('search.form.townRequired'))).toBeVisible();
  await app.captureScreen('alerts-form-errors');
});

test('alert limit, with notifications denied', async ({ app, page }) => {
  const driver = await createUser();
  await createMaximumAlerts(driver);
  await page.addInitScript(() => localStorage.setItem('push-permission', 'denied'));
  await app.openApp(driver);
  await app.pressControl('common.tabs.Alerts');
  await expect(app.getText(app.t('notifications.permission.denied'))).toBeVisible();
  await app.captureScreen('alerts-limit-notifications-denied');
});
