import { expect, it } from 'vitest';

import { connectDriver } from '../support/chat.js';
import { payForParcel, sendOffer } from '../support/parcels.js';
import { cancelParcel } from '../support/payments.js';
import { useTestServer } from '../support/test-server.js';
import { createUser } from '../support/users.js';

useTestServer();

type Conversation = Awaited<ReturnType<typeof connectDriver>>;

function pollChanges({ chat }: Conversation) {
  return expect.poll(() => chat.listPayloads('resource.changed'), { timeout: 5000 });
}

async function bookAnotherDriver(parcel: Conversation) {
  const { body: offer } = await sendOffer(await createUser(), parcel).expect(200);
  await parcel.sender.post(`/offers/${offer.id}/accept`).expect(200);
  await payForParcel(parcel).expect(200);
}

it.each([
  ['booked', bookAnotherDriver],
  ['cancelled', ({ sender, parcelId }: Conversation) => cancelParcel(sender, parcelId)],
  [
    'edited',
    ({ sender, parcelId, form }: Conversation) =>
      sender.put(`/parcels/${parcelId}`, { ...form, weightKg: 60 }),
  ],
])('tells a driver who has only chatted that the parcel is %s', async (_, changeParcel) => {
  const conversation = await connectDriver();

  await changeParcel(conversation);

  await pollChanges(conversation).toContainEqual({ resource: 'parcel', id: conversation.parcelId });
});

it('tells a driver that the sender is deleted', async () => {
  const conversation = await connectDriver();

  await conversation.sender.delete('/me').expect(204);

  await pollChanges(conversation).toContainEqual({
    resource: 'counterpart',
    id: conversation.sender.id,
  });
});

it('tells the other party about a block and about its removal', async () => {
  const { sender, driver, chat } = await connectDriver();

  await sender.put(`/me/blocked-users/${driver.id}`).expect(204);
  await sender.delete(`/me/blocked-users/${driver.id}`).expect(204);

  await expect
    .poll(() => chat.listPayloads('resource.changed').filter(({ id }) => id === sender.id), {
      timeout: 5000,
    })
    .toHaveLength(2);
});
