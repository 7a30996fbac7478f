import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { createCompletedParcel, createDeliveredParcel, getShipment } from '../support/parcels.js';
import { advanceClock, useTestServer } from '../support/test-server.js';
import { createUser, type TestUser } from '../support/users.js';
import { createPayableParcel } from '../support/wallets.js';

useTestServer();

function sendReview(author: TestUser, parcelId: string, form: object = { stars: 5 }) {
  return author.post(`/parcels/${parcelId}/review`, form);
}

async function createRatedDriver(ratings: number[]) {
  const driver = await createUser();
  for (const stars of ratings) {
    const { sender, parcelId } = await createCompletedParcel({ driver });
    await sendReview(sender, parcelId, { stars }).expect(204);
  }
  return driver;
}

it.each([
  ['sender', 'driver'],
  ['driver', 'sender'],
] as const)("publishes the %s's review on the %s's profile", async (authorRole, targetRole) => {
  const parcel = await createCompletedParcel();
  const visitor = await createUser();

  await sendReview(parcel[authorRole], parcel.parcelId, { stars: 4, text: 'On time.' });

  expect((await visitor.get(`/users/${parcel[targetRole].id}/reviews`)).body.items).toMatchObject([
    { stars: 4, text: 'On time.', authorRole, author: { id: parcel[authorRole].id } },
  ]);
});

it('counts one review when a side sends two at once', async () => {
  const { sender, driver, parcelId } = await createCompletedParcel();

  await Promise.all([sendReview(sender, parcelId), sendReview(sender, parcelId)]);

  expect((await driver.get('/me')).body.ratingCount).toBe(1);
});

it('lets the driver review after the sender', async () => {
  const { sender, driver, parcelId } = await createCompletedParcel();
  await sendReview(sender, parcelId).expect(204);

  expect((await sendReview(driver, parcelId)).status).toBe(204);
});

it('accepts a review of a paid out parcel', async () => {
  const { sender, parcelId } = await createPayableParcel();
  await advanceClock({ hours: 24 });

  expect((await sendReview(sender, parcelId)).status).toBe(204);
});

it('refuses a review before completion', async () => {
  const { sender, parcelId } = await createDeliveredParcel();

  expect((await sendReview(sender, parcelId)).body.code).toBe('action_not_allowed');
});

it.each([0, 6, 4.5])('refuses %d stars', async (stars) => {
  const { body } = await sendReview(await createUser(), randomUUID(), { stars });

  expect(body.fieldErrors).toMatchObject([{ field: 'stars' }]);
});

it('rounds the average rating to one decimal', async () => {
  const driver = await createRatedDriver([5, 5, 4]);

  expect((await driver.get('/me')).body).toMatchObject({ ratingAvg: 4.7, ratingCount: 3 });
});

it('counts the reviews of each rating', async () => {
  const driver = await createRatedDriver([5, 2, 5]);

  const { body } = await driver.get(`/users/${driver.id}/rating-distribution`);

  expect(body.buckets).toMatchObject([2, 0, 0, 1, 0].map((reviewCount) => ({ reviewCount })));
});

it('tells the author whom they have reviewed', async () => {
  const { sender, driver, parcelId } = await createCompletedParcel();
  await sendReview(sender, parcelId, { stars: 3 });

  expect((await sender.get(`/parcels/${parcelId}/review`)).body).toMatchObject({
    target: { id: driver.id },
    targetRole: 'driver',
    givenStars: 3,
  });
});

it('does not ask the sender to review a deleted driver', async () => {
  const parcel = await createPayableParcel();
  await parcel.driver.delete('/me').expect(204);
  expect((await getShipment(parcel)).allowedActions).not.toContain('review');
});

it('does not ask the driver to review a deleted sender', async () => {
  const { sender, driver } = await createCompletedParcel();
  await sender.delete('/me').expect(204);
  const { body } = await driver.get('/deliveries').query({ stage: 'finished' });
  expect(body.items).toMatchObject([{ canReview: false }]);
});
