import { randomUUID } from 'node:crypto';

import { vi } from 'vitest';

import { createPublishedParcel, type ParcelOptions } from './parcels.js';
import { connectUser } from './sockets.js';
import { createUser, type TestUser } from './users.js';

export async function openConversation(driver: TestUser, parcelId: string): Promise<string> {
  return (await driver.post('/conversations', { parcelId }).expect(200)).body.id;
}

/** An empty conversation on a published parcel. */
export async function createConversation(options: ParcelOptions = {}) {
  const parcel = await createPublishedParcel(options);
  const driver = options.driver ?? (await createUser({ displayName: 'Karim B.' }));
  return { ...parcel, driver, conversationId: await openConversation(driver, parcel.parcelId) };
}

/** A socket of `user` whose `sendMessage` resolves with the acknowledgement or the refusal. */
export async function connectToChat(user: TestUser, conversationId: string, serverUrl?: string) {
  const connection = await connectUser(user, serverUrl);
  const listAnswers = (clientId: string) =>
    [
      ...connection.listPayloads('message.ack'),
      ...connection.listPayloads('message.refused'),
    ].filter((answer) => answer.clientId === clientId);

  function sendMessage(body: string, changes: { clientId?: string; photoId?: string } = {}) {
    const form = { clientId: randomUUID(), conversationId, body, ...changes };
    const answerCount = listAnswers(form.clientId).length;
    connection.sendFrame('message.send', form);
    return vi.waitUntil(() => listAnswers(form.clientId)[answerCount], {
      timeout: 20_000,
      interval: 5,
    });
  }

  return { ...connection, sendMessage };
}

/** An empty conversation whose driver has a socket. */
export async function connectDriver() {
  const conversation = await createConversation();
  return {
    ...conversation,
    chat: await connectToChat(conversation.driver, conversation.conversationId),
  };
}

/** Oldest first. */
export async function listMessages(user: TestUser, conversationId: string) {
  const { body } = await user.get(`/conversations/${conversationId}/messages`).expect(200);
  return body.items.toReversed();
}
