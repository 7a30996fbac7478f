import { describe, expect, it } from 'vitest';

import { SessionsService } from '../../src/modules/auth/sessions.service.js';
import { CheckoutService } from '../../src/modules/checkout/checkout.service.js';
import { OffersRepository } from '../../src/modules/offers/offers.repository.js';
import { ParcelsRepository } from '../../src/modules/parcels/parcels.repository.js';
import { UsersRepository } from '../../src/modules/users/users.repository.js';
import { runOverlapping } from '../money/overlap.js';
import { connectDriver, createConversation, listMessages } from '../support/chat.js';
import { reportProblem } from '../support/disputes.js';
import { createGatewayToken } from '../support/fake-payment-gateway.js';
import {
  createBookedParcel,
  createCompletedParcel,
  createOfferedParcel,
  createPickedUpParcel,
  createReservedParcel,
  payForParcel,
} from '../support/parcels.js';
import { listGatewayAuthorizations } from '../support/payments.js';
import { advanceClock, server, useTestServer } from '../support/test-server.js';
import { createClient, createUser } from '../support/users.js';

useTestServer();

const ROLES = ['sender', 'driver'] as const;

async function createParcelDisputedInTransit() {
  const parcel = await createPickedUpParcel();
  await reportProblem(parcel, { reason: 'lost' }).expect(200);
  return parcel;
}

describe.each(ROLES)('the %s', (role) => {
  it.each([
    ['booked', createBookedParcel],
    ['picked up', createPickedUpParcel],
    ['disputed in transit', createParcelDisputedInTransit],
  ])('cannot delete their account while a parcel is %s', async (_, createParcel) => {
    const parcel = await createParcel();

    expect((await parcel[role].delete('/me')).body.code).toBe('deletion_blocked');
  });

  it('sees the blocking parcel in the preview', async () => {
    const parcel = await createBookedParcel();

    expect((await parcel[role].get('/me/deletion')).body.blockingParcels).toMatchObject([
      { role, parcel: { id: parcel.parcelId } },
    ]);
  });

  it('voids an authorization that is approved after the deletion', async () => {
    const parcel = await createReservedParcel();
    await payForParcel(parcel, 'timeout');

    await parcel[role].delete('/me').expect(204);
    await advanceClock({ minutes: 1 });

    expect(await listGatewayAuthorizations(parcel.parcelId)).toMatchObject([{ status: 'voided' }]);
  });

  it('waits for a concurrent booking, which then blocks the deletion', async () => {
    const parcel = await createReservedParcel();
    const form = { cardToken: createGatewayToken() };

    const [, deletion] = await runOverlapping(
      () =>
        server.database.runInTransaction(() =>
          server.app.get(CheckoutService).payForParcel(parcel.sender.id, parcel.parcelId, form),
        ),
      () => parcel[role].delete('/me'),
    );

    expect(deletion.body.code).toBe('deletion_blocked');
  });
});

it('cancels published parcels', async () => {
  const { sender, parcelId } = await createOfferedParcel();

  await sender.delete('/me').expect(204);

  expect((await server.app.get(ParcelsRepository).getParcel(parcelId)).status).toBe('cancelled');
});

it('withdraws open offers', async () => {
  const { driver, offerId } = await createOfferedParcel();

  await driver.delete('/me').expect(204);

  expect((await server.app.get(OffersRepository).getOffer(offerId)).status).toBe('withdrawn');
});

it('ends the session', async () => {
  const user = await createUser();

  await user.delete('/me').expect(204);

  expect((await user.get('/me')).status).toBe(401);
});

it('keeps the texts of messages', async () => {
  const { sender, driver, conversationId, chat } = await connectDriver();
  await chat.sendMessage('Do the legs come off?');

  await driver.delete('/me').expect(204);

  expect(await listMessages(sender, conversationId)).toMatchObject([
    { body: 'Do the legs come off?' },
  ]);
});

it("removes the user's name from conversations", async () => {
  const { sender, driver, conversationId } = await createConversation();

  await driver.delete('/me').expect(204);

  const { body } = await sender.get(`/conversations/${conversationId}`);
  expect(body.counterpart.displayName).toBeNull();
});

it("keeps the stars that the user gave in the other party's rating", async () => {
  const { sender, driver, parcelId } = await createCompletedParcel();
  await sender.post(`/parcels/${parcelId}/review`, { stars: 4, text: 'On time.' }).expect(204);

  await sender.delete('/me').expect(204);

  expect((await driver.get(`/users/${driver.id}/reviews`)).body.items).toMatchObject([
    { stars: 4, text: null, author: { displayName: null } },
  ]);
});

it('refuses a review of a deleted user', async () => {
  const { sender, driver, parcelId } = await createCompletedParcel();
  await sender.delete('/me').expect(204);

  const { body } = await driver.post(`/parcels/${parcelId}/review`, { stars: 4 });

  expect(body.code).toBe('user_deleted');
});

describe('signing up again', () => {
  async function recreateAccount({ token, email }: { token: string; email: string }) {
    await createClient(token).delete('/me').expect(204);
    return server.app.get(SessionsService).startSession(email, 'en');
  }

  it('opens a new account', async () => {
    const deletedUser = await createUser();

    const { user } = await recreateAccount(deletedUser);

    expect(user.id).not.toBe(deletedUser.id);
    expect(user).toMatchObject({ isProfileComplete: false, isSuspended: false });
  });

  it('keeps a suspension', async () => {
    const { user } = await recreateAccount(await createUser({ suspendedAt: new Date(0) }));

    expect(user.isSuspended).toBe(true);
  });

  it('does not restore a suspension that was lifted', async () => {
    const suspendedUser = await createUser({ suspendedAt: new Date(0) });
    const second = await recreateAccount(suspendedUser);
    await server.app.get(UsersRepository).updateUser(second.user.id, { suspendedAt: null });

    const third = await recreateAccount({ token: second.token, email: suspendedUser.email });

    expect(third.user.isSuspended).toBe(false);
  });
});
