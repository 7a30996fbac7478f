import { beforeEach, describe, expect, it } from 'vitest';

import { PLACE_IDS } from '../support/parcels.js';
import { clearParcelsAndAlerts, createAlert } from '../support/routes.js';
import { useTestServer } from '../support/test-server.js';
import { createUser } from '../support/users.js';

useTestServer();

const SOFA = { lengthCm: 120, widthCm: 80, heightCm: 75 };
const SOFA_DELIVERY = {
  ...SOFA,
  pickupPlaceId: PLACE_IDS.macon,
  dropPlaceId: PLACE_IDS.auxerre,
  windowStart: '2027-03-12',
  urgency: 'standard',
};

async function getEstimate(name: 'size' | 'price' | 'quotes', query: object) {
  const sender = await createUser();
  return (await sender.get(`/estimates/${name}`).query(query)).body;
}

describe('the size estimate', () => {
  it.each([
    [{ lengthCm: 40, widthCm: 30, heightCm: 30 }, 'S', 'car'],
    [{ lengthCm: 170, widthCm: 45, heightCm: 100 }, 'L', 'estate'],
    [{ ...SOFA, weightKg: 400 }, 'L', 'small_van'],
    [{ lengthCm: 60, widthCm: 60, heightCm: 210 }, 'XL', 'large_van'],
    [{ lengthCm: 300, widthCm: 300, heightCm: 300 }, 'XL', null],
  ])('gives %o size %s and vehicle %s', async (item, sizeClass, smallestVehicleType) => {
    expect(await getEstimate('size', item)).toEqual({ sizeClass, smallestVehicleType });
  });
});

describe('the price estimate', () => {
  beforeEach(clearParcelsAndAlerts);

  it('is 55 to 80 € for a sofa from Mâcon to Auxerre by road', async () => {
    expect(await getEstimate('price', SOFA_DELIVERY)).toMatchObject({
      lowPriceCents: 5500,
      highPriceCents: 8000,
    });
  });

  it('is a quarter higher for an urgent parcel', async () => {
    const estimate = await getEstimate('price', { ...SOFA_DELIVERY, urgency: 'urgent' });
    expect(estimate.typicalPriceCents).toBe(8000);
  });

  it('counts only the drivers whose alert matches', async () => {
    await createAlert({ weekdays: [5] });
    await createAlert({ weekdays: [1] });
    expect((await getEstimate('price', SOFA_DELIVERY)).alertedDriverCount).toBe(1);
  });

  it("does not count the sender's own alert", async () => {
    const { driver: sender } = await createAlert();
    const { body } = await sender.get('/estimates/price').query(SOFA_DELIVERY);
    expect(body.alertedDriverCount).toBe(0);
  });

  it('names a place that is not in the gazetteer', async () => {
    const body = await getEstimate('price', { ...SOFA_DELIVERY, dropPlaceId: '00000' });
    expect(body.fieldErrors).toEqual([{ field: 'dropPlaceId', code: 'unknown_place' }]);
  });
});

it('quotes the surcharge and the total of each cover level', async () => {
  expect((await getEstimate('quotes', { priceCents: 6000 })).items).toMatchObject([
    { coverLevelCents: 15_000, coverFeeCents: 0, totalCents: 6900 },
    { coverLevelCents: 50_000, coverFeeCents: 700, totalCents: 7600 },
    { coverLevelCents: 100_000, coverFeeCents: 1700, totalCents: 8600 },
    { coverLevelCents: 250_000, coverFeeCents: 4700, totalCents: 11_600 },
    { coverLevelCents: 500_000, coverFeeCents: 9700, totalCents: 16_600 },
  ]);
});
