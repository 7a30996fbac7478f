import { expect } from '@playwright/test';

import { updateNotificationSettings } from '@api/sdk.gen';
import { addCalendarDays, getToday } from '@/lib/calendar';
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
  await createAlert(driver, ['Dijon', 'Paris'], {
    date: addCalendarDays(getToday(), 5),
    stops: [{ label: 'Troyes', latitude: 48.3, longitude: 4.08 }],
    fitsVehicle: true,
    isVisibleToSenders: true,
  });
  await createAlert(driver, ['Lyon', 'Paris']);
  await app.openApp(driver);
  await app.pressControl('common.tabs.Alerts');
  await app.captureScreen('alerts');

  await app.pressControl('alerts.actions', { route: 'Lyon → Paris' });
  await app.captureScreen('alerts-actions');

  await app.pressControl('alerts.edit');
  await expect(app.getText(/^A6 · /)).toBeVisible();
  await app.captureScreen('alerts-form');

  await app.page.getByRole('checkbox', { name: app.t('alerts.weekdays.saturday') }).click();
  await app.page.getByRole('switch', { name: app.t('alerts.form.visible') }).click();
  await app.getText(app.t('alerts.form.vehicleMissing')).scrollIntoViewIfNeeded();
  await app.captureScreen('alerts-form-options');

  await app.pressControl('alerts.form.once');
  await app.captureScreen('alerts-form-one-date');
});

test('an alert with a stop and a ferry', async ({ app }) => {
  const driver = await createUser();
  const stops = [{ label: 'Avignon', latitude: 43.95, longitude: 4.81 }];
  await createAlert(driver, ['Lyon', 'Bastia'], { stops });
  await app.openApp(driver, 'alerts');
  await app.pressControl('alerts.actions', { route: 'Lyon → Bastia' });
  await app.pressControl('alerts.edit');
  await expect(app.getText(app.t('search.ferry.message'))).toBeVisible();
  await app.captureScreen('alerts-form-ferry');
});

test('muted alerts', async ({ app }) => {
  const driver = await createUser();
  await createAlert(driver, ['Lyon', 'Paris']);
  await updateNotificationSettings({ client: driver.client, body: { mutedGroups: ['alerts'] } });
  await app.openApp(driver, 'alerts');
  await expect(app.getText(app.t('alerts.muted.action'))).toBeVisible();
  await app.captureScreen('alerts-muted');
});

test('no alerts', async ({ app }) => {
  await app.openApp(await createUser());
  await app.pressControl('common.tabs.Alerts');
  await app.captureScreen('alerts-empty');

  await app.pressControl('alerts.create');
  await app.getText(app.t('alerts.form.visibleHint')).scrollIntoViewIfNeeded();
  await app.pressControl('alerts.save');
  await expect(app.getText(app.t('search.form.townRequired'))).toBeInViewport();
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
