import { expect } from '@playwright/test';

import { deleteAlert, listAlerts } from '@api/sdk.gen';
import { addCalendarDays, getToday } from '@/lib/calendar';
import { createParcelBetween, createVisibleDriver } from '../../support/alerts';
import type { TestUser } from '../../support/api';
import { createReviewedParcel } from '../../support/wallets';
import { test } from '../support/preview';

async function deleteAlerts({ client }: TestUser) {
  for (const alert of (await listAlerts({ client })).data.items) {
    await deleteAlert({ client, path: { alertId: alert.id } });
  }
}

test('drivers to invite, and an invitation @main', async ({ app }) => {
  const { sender, parcelId } = await createParcelBetween(['Angers', 'Nantes'], {
    windowEnd: addCalendarDays(getToday(), 11),
  });
  const driver = await createVisibleDriver('Karim B.', ['Paris', 'Nantes'], { weekdays: [5] });
  await createReviewedParcel({ stars: 5 }, { sender, driver });
  const otherDrivers = [
    await createVisibleDriver('Bruno T.', ['Le Mans', 'Saint-Nazaire'], {
      date: addCalendarDays(getToday(), 6),
      corridorKm: 30,
    }),
    await createVisibleDriver('Julie M.', ['Tours', 'Nantes'], { weekdays: [1, 2, 3, 4, 5] }),
  ];

  await app.openApp(sender, `shipments/${parcelId}`);
  await app.pressControl('invitations.drivers.inviteNamed', { name: 'Karim B.' });
  await expect(app.getText(app.t('invitations.drivers.invited'))).toBeVisible();
  await app.captureScreen('shipment-drivers-to-invite');

  await app.openApp(driver);
  await app.pressControl('common.tabs.Parcels');
  await app.pressControl('common.parcelViews.deliveries');
  await app.getText(app.t('invitations.list.dismiss')).scrollIntoViewIfNeeded();
  await app.captureScreen('deliveries-invitation');

  await app.pressControl('invitations.list.open');
  await expect(app.getText(app.t('invitations.notice.message'))).toBeVisible();
  await app.captureScreen('parcel-detail-invited');

  // The next project uses the same server, and would list these drivers beside its own.
  await Promise.all([driver, ...otherDrivers].map(deleteAlerts));
});
