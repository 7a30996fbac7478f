import { describe, expect, it } from 'vitest';

import { UsersRepository } from '../../src/modules/users/users.repository.js';
import {
  createBookedParcel,
  createOfferedParcel,
  createReservedParcel,
  getOwnOffer,
  type ParcelOptions,
  sendOffer,
} from '../support/parcels.js';
import { cancelParcel } from '../support/payments.js';
import { listPushTitles } from '../support/pushes.js';
import { advanceClock, advanceClockTo, server, useTestServer } from '../support/test-server.js';
import { blockUser, createUser } from '../support/users.js';

useTestServer();

async function createParcelWithTwoOffers(options?: ParcelOptions) {
  const first = await createOfferedParcel(options);
  const driver = await createUser();
  const offerId: string = (await sendOffer(driver, first).expect(200)).body.id;
  return { sender: first.sender, first, second: { ...first, driver, offerId } };
}

describe('accepting', () => {
  it('declines the other pending offers', async () => {
    const { sender, first, second } = await createParcelWithTwoOffers();

    await sender.post(`/offers/${first.offerId}/accept`);

    expect((await getOwnOffer(second)).status).toBe('declined');
  });

  it('is refused once the pickup date has passed', async () => {
    const { sender, offerId } = await createOfferedParcel();
    await advanceClockTo('2027-03-13T00:00:00+01:00');

    expect((await sender.post(`/offers/${offerId}/accept`)).body.code).toBe('offer_date_passed');
  });

  it('is refused once the driver is suspended', async () => {
    const { sender, driver, offerId } = await createOfferedParcel();
    await server.app
      .get(UsersRepository)
      .updateUser(driver.id, { suspendedAt: server.clock.now() });

    expect((await sender.post(`/offers/${offerId}/accept`)).body.code).toBe('offer_unavailable');
  });

  it('is refused once the driver has blocked the sender', async () => {
    const { sender, driver, offerId } = await createOfferedParcel();
    await blockUser(driver, sender);

    expect((await sender.post(`/offers/${offerId}/accept`)).body.code).toBe('user_blocked');
  });
});

describe('declining', () => {
  it('tells the driver', async () => {
    const { sender, driver, offerId } = await createOfferedParcel();

    await sender.post(`/offers/${offerId}/decline`);

    expect(await listPushTitles(driver)).toEqual(['Offer declined']);
  });

  it('is refused once the sender has paid', async () => {
    const { sender, offerId } = await createBookedParcel();

    expect((await sender.post(`/offers/${offerId}/decline`)).body.code).toBe('offer_unavailable');
  });
});

it('shows the sender the total that each offer would cost', async () => {
  const { sender, parcelId } = await createOfferedParcel();

  expect((await sender.get(`/parcels/${parcelId}/offers`)).body.items).toMatchObject([
    { quote: { totalCents: 8600 } },
  ]);
});

describe('expiry', () => {
  it.each([
    ['2027-03-15T23:59:00+01:00', 'pending'],
    ['2027-03-16T00:00:00+01:00', 'expired'],
  ])('at %s leaves an offer for the last day, 15 March, %s', async (instant, expectedStatus) => {
    const parcel = await createOfferedParcel({ form: { windowStart: '2027-03-15' } });

    await advanceClockTo(instant);

    expect((await getOwnOffer(parcel)).status).toBe(expectedStatus);
  });

  it.each([
    [29, 'accepted'],
    [30, 'expired'],
  ])('after %i minutes leaves an unpaid offer %s', async (minutes, expectedStatus) => {
    const parcel = await createReservedParcel();

    await advanceClock({ minutes });

    expect((await getOwnOffer(parcel)).status).toBe(expectedStatus);
  });

  it('does not apply to an offer that is paid for', async () => {
    const parcel = await createBookedParcel();

    await advanceClock({ hours: 1 });

    expect((await getOwnOffer(parcel)).status).toBe('accepted');
  });

  it('after an edit tells the driver why', async () => {
    const { sender, driver, parcelId, form } = await createOfferedParcel();

    await sender.put(`/parcels/${parcelId}`, { ...form, weightKg: 60 });

    expect(await listPushTitles(driver)).toEqual(['A parcel has changed']);
  });

  it.each([
    ['a pending', createOfferedParcel],
    ['an unpaid', createReservedParcel],
  ])('ends %s offer when the parcel is cancelled', async (_, createParcel) => {
    const parcel = await createParcel();

    await cancelParcel(parcel.sender, parcel.parcelId);

    expect((await getOwnOffer(parcel)).status).toBe('expired');
  });
});

describe('a driver who was declined for another offer', () => {
  async function acceptFirstOffer(options?: ParcelOptions) {
    const offers = await createParcelWithTwoOffers(options);
    await offers.sender.post(`/offers/${offers.first.offerId}/accept`).expect(200);
    return offers;
  }

  it('is told when that offer goes unpaid', async () => {
    const { second } = await acceptFirstOffer();

    await advanceClock({ minutes: 30 });

    expect(await listPushTitles(second.driver)).toContain('Available again');
  });

  it('is told when that offer is withdrawn', async () => {
    const { first, second } = await acceptFirstOffer();

    await first.driver.post(`/offers/${first.offerId}/withdraw`);

    expect(await listPushTitles(second.driver)).toContain('Available again');
  });

  it('can offer again once the parcel has reopened', async () => {
    const { second } = await acceptFirstOffer();
    await advanceClock({ minutes: 30 });

    expect((await sendOffer(second.driver, second)).body.status).toBe('pending');
  });

  it('is not notified when the window ended during the reservation', async () => {
    await advanceClockTo('2027-03-08T23:45:00+01:00');
    const { second } = await acceptFirstOffer({
      form: { windowStart: '2027-03-08', windowEnd: '2027-03-08' },
    });

    await advanceClock({ minutes: 30 });

    expect(await listPushTitles(second.driver)).toEqual(['Offer declined']);
  });
});
