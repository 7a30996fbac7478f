import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { findExportedValues } from '../support/account-export.js';
import { connectToChat, createConversation } from '../support/chat.js';
import { reportProblem, settleDispute } from '../support/disputes.js';
import {
  createCompletedParcel,
  createDeliveredParcel,
  createPublishedParcel,
  getShipment,
  PLACE_IDS,
  type TestBooking,
} from '../support/parcels.js';
import { cancelParcel } from '../support/payments.js';
import { createAlert } from '../support/routes.js';
import { findStoredValues } from '../support/stored-data.js';
import { advanceClock, finishJobs, useTestServer } from '../support/test-server.js';
import { createAgent, createTicket } from '../support/tickets.js';
import { createUser, uploadPhoto } from '../support/users.js';
import { setPayoutAccount } from '../support/wallets.js';

useTestServer();

const PROFILE = { displayName: 'Ysaline Q.', phone: '+33639987001', companyId: '35600000049837' };
const BILLING_DETAILS = { name: 'Quillard et Filles', addressLine: '41 cour des Comptables' };
const PICKUP = {
  addressLine: '91 impasse des Grillons',
  contactName: 'Barnabé Voisin',
  contactPhone: '+33639987002',
  instructions: 'Door code 77B41',
};
const DROP = {
  addressLine: '92 allée des Cigales',
  contactName: 'Philomène Tante',
  contactPhone: '+33639987003',
  instructions: 'Key under the blue pot',
};
const TEXTS = {
  description: 'From my late grandfather',
  alertLabel: 'My office in Lyon',
  givenReview: 'He came to my house on time',
  receivedReview: 'Ysaline was very kind',
  deviceToken: 'push-token-of-ysaline',
  savedAddressLine: '93 chemin des Lucioles',
  plate: 'YQ-701-ZZ',
};

/** Gives one user a row in each table that can hold personal data, and returns that data. */
async function createUserWithHistory() {
  const user = await createUser();
  const photoIds = {
    avatar: await uploadPhoto(user, 'avatar'),
    parcel: await uploadPhoto(user, 'parcel'),
    chat: await uploadPhoto(user, 'chat'),
    ticket: await uploadPhoto(user, 'claim'),
  };
  await user
    .put('/me/profile', { ...PROFILE, accountType: 'professional', photoId: photoIds.avatar })
    .expect(200);
  await user
    .put('/me/billing-details', { ...BILLING_DETAILS, postcode: '71000', town: 'Mâcon' })
    .expect(204);
  await user.put('/me/device-token', { token: TEXTS.deviceToken, platform: 'ios' }).expect(204);
  const vehicle = { type: 'car', maxLengthCm: 150, maxVolumeM3: 1, maxLoadKg: 200 };
  await user.put('/me/vehicle', { vehicle: { ...vehicle, plate: TEXTS.plate } }).expect(200);
  const stop = { placeId: PLACE_IDS.macon, addressLine: TEXTS.savedAddressLine };
  await user.put(`/saved-addresses/${randomUUID()}`, { stop }).expect(200);
  await createAlert(
    { origin: { label: TEXTS.alertLabel, latitude: 45.75, longitude: 4.85 } },
    user,
  );

  const form = {
    description: TEXTS.description,
    photoIds: [photoIds.parcel],
    pickup: { ...PICKUP, placeId: PLACE_IDS.macon },
    drop: { ...DROP, placeId: PLACE_IDS.auxerre },
  };
  const { parcelId, driver } = await createCompletedParcel({ sender: user, form });
  await user.post(`/parcels/${parcelId}/review`, { stars: 5, text: TEXTS.givenReview });
  await driver.post(`/parcels/${parcelId}/review`, { stars: 5, text: TEXTS.receivedReview });

  const cancelledParcel = await createPublishedParcel({ sender: user, form });
  await cancelParcel(user, cancelledParcel.parcelId);
  await user.post(`/parcels/${cancelledParcel.parcelId}/copy`).expect(200);

  const { conversationId } = await createConversation({ sender: user, form });
  await (
    await connectToChat(user, conversationId)
  ).sendMessage('Here it is', { photoId: photoIds.chat });

  const { ticketId } = await createTicket({}, user);
  await user.post(`/tickets/${ticketId}/messages`, { photoId: photoIds.ticket });

  const handoverPhotoIds = await listHandoverPhotoIds(
    await createCompletedParcel({ driver: user }),
  );
  const accountToken = await setPayoutAccount(user);
  await user.post('/wallet/payouts').expect(200);
  await finishJobs();

  const values = [PROFILE, BILLING_DETAILS, PICKUP, DROP, TEXTS, photoIds].flatMap((group) =>
    Object.values(group),
  );
  return {
    user,
    accountToken,
    personalData: [...values, ...handoverPhotoIds, user.email, accountToken],
  };
}

async function listHandoverPhotoIds(parcel: TestBooking) {
  const events: { photoId: string | null }[] = (await getShipment(parcel)).events;
  return events.flatMap((event) => event.photoId ?? []);
}

it('leaves no personal data in any photo file, or in any table but the invoices', async () => {
  const { user, personalData } = await createUserWithHistory();
  expect(await findStoredValues(personalData)).toEqual(personalData);

  await user.delete('/me').expect(204);
  await finishJobs();

  expect(await findStoredValues(personalData, { exceptTable: 'invoices' })).toEqual([]);
});

it('exports all that it would erase, except credentials', async () => {
  const { user, accountToken, personalData } = await createUserWithHistory();

  const exportedValues = await findExportedValues(user, personalData);

  expect(personalData.filter((value) => !exportedValues.includes(value))).toEqual([
    TEXTS.deviceToken,
    accountToken,
  ]);
});

it("keeps the other party's data", async () => {
  const addressLine = '93 quai des Hérons';
  const { sender, driver } = await createCompletedParcel({
    form: { pickup: { placeId: PLACE_IDS.macon, addressLine } },
  });

  await driver.delete('/me?forfeitedCents=6000').expect(204);

  expect(await findStoredValues([sender.email, addressLine])).toEqual([sender.email, addressLine]);
});

describe('dispute evidence', () => {
  /** Both parties delete their accounts during a dispute with four photos. */
  async function createDisputeOfDeletedUsers() {
    const sender = await createUser();
    const parcelPhotoId = await uploadPhoto(sender, 'parcel');
    const claimPhotoId = await uploadPhoto(sender, 'claim');
    const parcel = await createDeliveredParcel({ sender, form: { photoIds: [parcelPhotoId] } });
    const photoIds = [parcelPhotoId, claimPhotoId, ...(await listHandoverPhotoIds(parcel))];
    await reportProblem(parcel, { photoIds: [claimPhotoId], claimCents: 0 }).expect(200);

    await sender.delete('/me').expect(204);
    await parcel.driver.delete('/me?forfeitedCents=6000').expect(204);
    await advanceClock({ hours: 1 });
    return { ...parcel, photoIds, agent: await createAgent() };
  }

  it('stays while the dispute is open', async () => {
    const { photoIds, agent } = await createDisputeOfDeletedUsers();

    const responses = await Promise.all(photoIds.map((photoId) => agent.get(`/photos/${photoId}`)));

    expect(responses.map(({ status }) => status)).toEqual([200, 200, 200, 200]);
  });

  it.each(['pay', 'refund'])('is erased by a settlement with the outcome %s', async (outcome) => {
    const dispute = await createDisputeOfDeletedUsers();

    await settleDispute(dispute, { outcome });
    await finishJobs();

    expect(await findStoredValues(dispute.photoIds)).toEqual([]);
  });

  it("keeps a deleted driver's photos while the sender can still report a problem", async () => {
    const parcel = await createDeliveredParcel();

    await parcel.driver.delete('/me?forfeitedCents=6000').expect(204);

    expect(await listHandoverPhotoIds(parcel)).toHaveLength(2);
  });
});
