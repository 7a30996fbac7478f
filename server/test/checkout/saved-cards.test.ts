import { randomUUID } from 'node:crypto';

import { describe, expect, it, vi } from 'vitest';

import { createGatewayToken, type TokenBehavior } from '../support/fake-payment-gateway.js';
import { createBookedParcel, createReservedParcel } from '../support/parcels.js';
import { answerChallenge, cancelParcel } from '../support/payments.js';
import { runJobs, server, useTestServer } from '../support/test-server.js';
import { createUser, type TestUser } from '../support/users.js';

useTestServer();

async function listCards(user: TestUser) {
  return (await user.get('/me/cards').expect(200)).body.items;
}

/** Pays for a parcel with a Visa card that expires in March 2027, and asks to save it. */
async function payAndSaveCard(behavior?: TokenBehavior, existingSender?: TestUser) {
  const { sender, parcelId } = await createReservedParcel({ sender: existingSender });
  const form = { cardToken: createGatewayToken(behavior, 'Visa-4242-3-2027'), saveCard: true };
  const { body } = await sender.post(`/parcels/${parcelId}/checkout`, form).expect(200);
  if (body.actionUrl) {
    answerChallenge(body.actionUrl);
    await sender.post(`/parcels/${parcelId}/checkout`, form).expect(200);
  }
  return { sender, parcelId, cardId: (await listCards(sender))[0]?.id as string };
}

/** Reserves another parcel, and returns the function that pays for it with the saved card. */
async function prepareSavedCardPayment({ sender, cardId }: { sender: TestUser; cardId: string }) {
  const { parcelId } = await createReservedParcel({ sender });
  return async (changes: object = {}) => {
    const form = { savedCardId: cardId, clientId: randomUUID(), ...changes };
    return (await sender.post(`/parcels/${parcelId}/checkout`, form)).body;
  };
}

describe('saving', () => {
  it('lists the card without its token', async () => {
    const { sender, cardId } = await payAndSaveCard();
    expect(await listCards(sender)).toEqual([
      {
        id: cardId,
        brand: 'Visa',
        last4: '4242',
        expiryMonth: 3,
        expiryYear: 2027,
        isExpired: false,
      },
    ]);
  });

  it('happens only on request', async () => {
    expect(await listCards((await createBookedParcel()).sender)).toEqual([]);
  });

  it('skips a declined card', async () => {
    expect(await listCards((await payAndSaveCard('decline')).sender)).toEqual([]);
  });

  it('keeps one copy of a card that is saved twice', async () => {
    const { sender } = await payAndSaveCard();
    await payAndSaveCard('approve', sender);
    expect(await listCards(sender)).toHaveLength(1);
  });
});

describe('paying with a saved card', () => {
  it('books the parcel', async () => {
    const payWithCard = await prepareSavedCardPayment(await payAndSaveCard());
    expect(await payWithCard()).toEqual({ status: 'authorized' });
  });

  it('goes through 3-D Secure when the bank asks', async () => {
    const payWithCard = await prepareSavedCardPayment(await payAndSaveCard('challenge'));
    const clientId = randomUUID();
    answerChallenge((await payWithCard({ clientId })).actionUrl);
    expect(await payWithCard({ clientId })).toEqual({ status: 'authorized' });
  });

  it('is a new attempt under a new clientId', async () => {
    const payWithCard = await prepareSavedCardPayment(await payAndSaveCard());
    server.paymentGateway.injectFault('authorize', 'refuse');
    await payWithCard();
    expect(await payWithCard()).toEqual({ status: 'authorized' });
  });

  it('is the same attempt under the same clientId', async () => {
    const payWithCard = await prepareSavedCardPayment(await payAndSaveCard());
    const clientId = randomUUID();
    server.paymentGateway.injectFault('authorize', 'refuse');
    await payWithCard({ clientId });
    expect(await payWithCard({ clientId })).toEqual({ status: 'failed', reason: 'refused' });
  });

  it('needs a clientId', async () => {
    const payWithCard = await prepareSavedCardPayment(await payAndSaveCard());
    const { fieldErrors } = await payWithCard({ clientId: undefined });
    expect(fieldErrors).toEqual([{ field: 'clientId', code: 'required' }]);
  });

  it("is refused for another user's card", async () => {
    const { cardId } = await payAndSaveCard();
    const payWithCard = await prepareSavedCardPayment({ sender: await createUser(), cardId });
    expect((await payWithCard()).code).toBe('not_found');
  });

  it.each([
    ['2027-03-31T23:00:00+02:00', { status: 'authorized' }],
    ['2027-04-01T00:00:00+02:00', { code: 'card_expired' }],
  ])('that expires in March 2027 answers, at %s, %o', async (now, expectedBody) => {
    const card = await payAndSaveCard();
    server.clock.setTime(new Date(now));
    const payWithCard = await prepareSavedCardPayment(card);
    expect(await payWithCard()).toMatchObject(expectedBody);
  });
});

describe('removing', () => {
  it('takes the card off the list', async () => {
    const { sender, cardId } = await payAndSaveCard();
    await sender.delete(`/me/cards/${cardId}`).expect(204);
    expect(await listCards(sender)).toEqual([]);
  });

  it("leaves another user's card", async () => {
    const { sender, cardId } = await payAndSaveCard();
    await (await createUser()).delete(`/me/cards/${cardId}`);
    expect(await listCards(sender)).toHaveLength(1);
  });

  it.each([
    ['the card', (cardId: string) => `/me/cards/${cardId}`],
    ['the account', () => '/me'],
  ])('%s removes the card at the gateway', async (_subject, buildPath) => {
    const { sender, parcelId, cardId } = await payAndSaveCard();
    await cancelParcel(sender, parcelId);
    await runJobs();
    const removeSpy = vi.spyOn(server.paymentGateway, 'removeCard');

    await sender.delete(buildPath(cardId)).expect(204);
    await runJobs();

    expect(removeSpy.mock.calls).toMatchObject([[{ payerRef: sender.id }]]);
  });
});
