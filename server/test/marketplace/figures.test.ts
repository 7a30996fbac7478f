import { beforeEach, describe, expect, it } from 'vitest';

import { getAsAgent } from '../support/back-office.js';
import { createDisputedParcel } from '../support/disputes.js';
import {
  createBookedParcel,
  createCompletedParcel,
  createOfferedParcel,
  createPublishedParcel,
  sendOffer,
} from '../support/parcels.js';
import { cancelParcel } from '../support/payments.js';
import { publishParcelBetween } from '../support/routes.js';
import { advanceClock, advanceClockTo, server, useTestServer } from '../support/test-server.js';
import { createAgent } from '../support/tickets.js';
import { createUser } from '../support/users.js';

useTestServer();

const TODAY = '2027-03-08';

// The figures cover the whole database, so each test starts with no parcel and no ledger row.
beforeEach(async () => {
  await server.database.pool.query(`
    alter table ledger_entries disable trigger user;
    alter table invoices disable trigger user;
    truncate parcels, marketplace_days cascade`);
});

function getMarketplace(startDate = TODAY, endDate = startDate) {
  return getAsAgent('marketplace', { startDate, endDate });
}

describe('the totals', () => {
  it('count the parcels published, booked and disputed', async () => {
    await createPublishedParcel();
    await createBookedParcel();
    await createDisputedParcel();

    expect((await getMarketplace()).totals).toMatchObject({
      publishedCount: 3,
      bookedCount: 2,
      disputeCount: 1,
    });
  });

  it('split the money paid into fees, escrow and sums owed', async () => {
    await createBookedParcel();
    await createCompletedParcel();

    expect((await getMarketplace()).totals).toMatchObject({
      feeCents: 2600,
      escrowCents: 8600,
      owedCents: 6000,
    });
  });

  it('carry a balance, but no count, into a later period', async () => {
    await createBookedParcel();
    await advanceClockTo('2027-03-09T09:00:00+01:00');

    expect((await getMarketplace('2027-03-09')).totals).toMatchObject({
      bookedCount: 0,
      escrowCents: 8600,
    });
  });

  it('use days in Paris', async () => {
    server.clock.setTime(new Date('2027-03-09T00:30:00+01:00'));
    await createPublishedParcel();

    expect((await getMarketplace(TODAY, '2027-03-09')).series).toMatchObject([
      { publishedCount: 0 },
      { publishedCount: 1 },
    ]);
  });
});

it('gives the same figures once a day is stored', async () => {
  await createCompletedParcel();
  const computedFigures = await getMarketplace();

  await advanceClockTo('2027-03-09T09:00:00+01:00');

  expect((await server.database.pool.query('select from marketplace_days')).rowCount).toBe(1);
  expect(await getMarketplace()).toEqual(computedFigures);
});

it('times the first offer of a parcel, and no later one', async () => {
  const parcel = await createPublishedParcel();
  await advanceClock({ minutes: 30 });
  await sendOffer(await createUser(), parcel).expect(200);
  await advanceClock({ hours: 1 });
  await sendOffer(await createUser(), parcel).expect(200);

  expect((await getMarketplace()).firstOffers.slice(0, 3)).toEqual([
    { maxMinutes: 15, parcelCount: 0 },
    { maxMinutes: 60, parcelCount: 1 },
    { maxMinutes: 180, parcelCount: 0 },
  ]);
});

describe('the routes without offers', () => {
  it.each(['2027-03-10', '2027-03-11'])('are ranked by their parcels, on %s', async (date) => {
    await publishParcelBetween('lyon', 'paris');
    await createPublishedParcel();
    await createPublishedParcel();
    await advanceClockTo(`${date}T10:00:00+01:00`);

    expect((await getMarketplace(TODAY, date)).noOfferRoutes).toEqual([
      { pickupDepartment: 'Saône-et-Loire (71)', dropDepartment: 'Yonne (89)', parcelCount: 2 },
      { pickupDepartment: 'Rhône (69)', dropDepartment: 'Paris (75)', parcelCount: 1 },
    ]);
  });

  it('leave out a parcel that had an offer or was cancelled', async () => {
    await createOfferedParcel();
    const { sender, parcelId } = await createPublishedParcel();
    await cancelParcel(sender, parcelId);
    await advanceClock({ hours: 49 });

    expect((await getMarketplace(TODAY, '2027-03-10')).noOfferCount).toBe(0);
  });

  it('leave out a parcel until its 48 hours are over', async () => {
    await createPublishedParcel();
    await advanceClock({ hours: 47 });

    expect((await getMarketplace(TODAY, '2027-03-10')).noOfferCount).toBe(0);
  });
});

describe('the period', () => {
  it.each([
    ['2027-03-01', { startDate: '2027-03-01', endDate: '2027-03-01' }],
    ['2027-01-01', { startDate: '2027-01-01', endDate: '2027-01-03' }],
    ['2026-03-09', { startDate: '2026-03-09', endDate: '2026-03-31' }],
  ])('from %s is split into days, weeks or months', async (startDate, expectedFirstPart) => {
    expect((await getMarketplace(startDate, TODAY)).series[0]).toMatchObject(expectedFirstPart);
  });

  it.each([
    ['2027-03-07', '2027-03-06', 'window_reversed'],
    ['2007-03-08', TODAY, 'date_too_far'],
    ['9999-12-30', '9999-12-31', 'date_too_far'],
  ])('from %s to %s is refused as %s', async (startDate, endDate, code) => {
    const agent = await createAgent();
    const { body } = await agent.get('/agent/marketplace').query({ startDate, endDate });

    expect(body.fieldErrors).toEqual([{ field: 'endDate', code }]);
  });
});
