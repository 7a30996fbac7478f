import { expect } from '@playwright/test';

import { createBookedParcel } from '../support/api';
import { test } from './support/back-office';

test('lists a booked parcel as due on its agreed pickup day', async ({ office, page }) => {
  const { parcelId, form } = await createBookedParcel();
  const pickupDayOfMonth = Number(form.windowStart.slice(-2));

  await office.openPage(`parcels?q=${parcelId}`);

  await expect(page.getByRole('cell', { name: new RegExp(`^${pickupDayOfMonth} `) })).toBeVisible();
});
