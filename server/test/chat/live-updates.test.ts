import { expect, it } from 'vitest';

import { connectDriver } from '../support/chat.js';
import { bookOffer, editParcel, sendOffer } from '../support/parcels.js';
import { cancelParcel } from '../support/payments.js';
import { pollChanges } from '../support/sockets.js';
import { useTestServer } from '../support/test-server.js';
import { blockUser, createUser } from '../support/users.js';

useTestServer();

type Conversation = Awaited<ReturnType<typeof connectDriver>>;

async function bookAnotherDriver(parcel: Conversation) {
  const { body: offer } = await sendOffer(await createUser(), parcel).expect(200);
  await bookOffer(parcel, offer.id);
}

it.each([
  ['booked', bookAnotherDriver],
  ['cancelled', ({ sender, parcelId }: Conversation) => cancelParcel(sender, parcelId)],
  ['edited', (parcel: Conversation) => editParcel(parcel, { weightKg: 60 })],
])('tells a driver who has only chatted that the parcel is %s', async (_, changeParcel) => {
  const conversation = await connectDriver();

  await changeParcel(conversation);

  await pollChanges(conversation.chat).toContainEqual({
    resource: 'parcel',
    id: conversation.parcelId,
  });
});

it('tells a driver that the sender is deleted', async () => {
  const conversation = await connectDriver();

  await conversation.sender.delete('/me').expect(204);

  await pollChanges(conversation.chat).toContainEqual({
    resource: 'counterpart',
    id: conversation.sender.id,
  });
});

it('tells the other party about a block and about its removal', async () => {
  const { sender, driver, chat } = await connectDriver();

  await blockUser(sender, driver);
  await sender.delete(`/me/blocked-users/${driver.id}`).expect(204);

  await expect
    .poll(() => chat.listPayloads('resource.changed').filter(({ id }) => id === sender.id), {
      timeout: 20_000,
    })
    .toHaveLength(2);
});
