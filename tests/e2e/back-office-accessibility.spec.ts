import { expect } from '@playwright/test';

import { createUser } from '../support/api';
import { createDisputedParcel, createTicket } from '../support/support-api';
import { listAxeViolations } from './support/axe';
import { type BackOffice, test } from './support/back-office';
import { createLockedParcel, createRefusedPayout } from './support/back-office-data';

/** For each page, creates what it needs and returns its path. */
const PAGE_FACTORIES: Record<string, () => string | Promise<string>> = {
  overview: () => '',
  tickets: () => 'tickets',
  ticket: async () => `tickets/${(await createTicket(await createUser())).id}`,
  disputes: () => 'disputes',
  dispute: async () => `disputes/${(await createDisputedParcel()).parcelId}`,
  parcels: () => 'parcels',
  parcel: async () => `parcels/${(await createLockedParcel()).parcelId}`,
  payments: () => createRefusedPayout().then(() => 'payments'),
  users: () => 'users',
  user: async () => `users/${(await createUser()).id}`,
  marketplace: () => 'marketplace?period=custom',
  'audit log': () => 'audit-log',
};

async function listViolationsOnceLoaded(office: BackOffice) {
  await office.waitUntilLoaded();
  return listAxeViolations(office.page);
}

for (const [pageName, createPage] of Object.entries(PAGE_FACTORIES)) {
  test(`the ${pageName} page has no axe violation`, async ({ office }) => {
    await office.openPage(await createPage());

    expect(await listViolationsOnceLoaded(office)).toEqual([]);
  });
}

test('the sign-in page has no axe violation', async ({ office, page }) => {
  await page.goto('./');

  expect(await listViolationsOnceLoaded(office)).toEqual([]);
});

test('the dark theme has no axe violation', async ({ office, page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await office.openPage(`disputes/${(await createDisputedParcel()).parcelId}`);

  expect(await listViolationsOnceLoaded(office)).toEqual([]);
});

test('opens the first row of a list by keyboard alone', async ({ office, page }) => {
  const { id } = await createUser();
  await office.openPage(`users?q=${id}`);
  await office.waitUntilLoaded();

  // From the heading: the group filter, the search field, then the row.
  for (const key of ['Tab', 'Tab', 'Tab', 'Enter']) {
    await page.keyboard.press(key);
  }

  await expect(page.getByRole('heading', { name: 'Alex P.' })).toBeFocused();
});
