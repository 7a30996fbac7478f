import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { uploadPhoto } from '@api/sdk.gen';
import type { ParcelForm } from '@api/types.gen';
import { createUser, type ParcelOptions, PLACE_IDS } from '../../support/api';

const ITEMS = {
  sofa: {},
  bike: {
    title: 'Road bike',
    lengthCm: 170,
    widthCm: 20,
    heightCm: 95,
    weightKg: 9,
    suggestedPriceCents: 4500,
    pickup: { placeId: PLACE_IDS.lyon, addressLine: '22 rue de la République' },
    drop: { placeId: PLACE_IDS.paris, addressLine: '48 rue de Charonne' },
  },
  guitar: {
    title: 'Classical guitar',
    lengthCm: 100,
    widthCm: 40,
    heightCm: 15,
    weightKg: 4,
    fragile: true,
    suggestedPriceCents: 2800,
    pickup: { placeId: PLACE_IDS.auxerre, addressLine: '3 rue du Temple' },
    drop: { placeId: PLACE_IDS.paris, addressLine: '9 rue de Rome' },
  },
  armchair: { title: 'Velvet armchair', lengthCm: 90, weightKg: 18, suggestedPriceCents: 4800 },
} satisfies Record<string, Partial<ParcelForm>>;

export function createVanDriver() {
  return createUser({
    displayName: 'Karim B.',
    vehicle: { type: 'small_van', maxLengthCm: 200, maxVolumeM3: 2.5, maxLoadKg: 500 },
  });
}

/** Describes a parcel with the seed's picture of `item`. Call it before the app opens in `page`. */
export async function buildItemOptions(
  page: Page,
  item: keyof typeof ITEMS,
  { driver, form }: ParcelOptions,
): Promise<ParcelOptions> {
  const sender = await createUser({ displayName: 'Camille R.', phone: '06 39 98 12 34' });
  await page.setContent(await readFile(`server/dev/seed/art/${item}.svg`, 'utf8'));
  const bytes = new Uint8Array(await page.locator('svg').screenshot());
  const { data } = await uploadPhoto({
    client: sender.client,
    query: { purpose: 'parcel' },
    body: bytes.buffer as unknown as Blob,
  });
  return { sender, driver, form: { ...ITEMS[item], photoIds: [data.id], ...form } };
}
