import { randomUUID } from 'node:crypto';
import { on, once } from 'node:events';

import { WebSocket } from 'ws';

import * as api from '@api/sdk.gen';
import type { Message, MessageForm, ParcelForm } from '@api/types.gen';
import { API_URL, createPublishedParcel, createUser, type TestUser } from './api';

export async function openConversation({
  driver,
  parcelId,
}: {
  driver: TestUser;
  parcelId: string;
}) {
  return (await api.openConversation({ client: driver.client, body: { parcelId } })).data.id;
}

/** An empty conversation between Karim B., a driver, and Camille R., the sender of a sofa. */
export async function createConversation(form: Partial<ParcelForm> = { photoIds: [] }) {
  const { sender, parcelId } = await createPublishedParcel({ form });
  const driver = await createUser({ displayName: 'Karim B.' });
  const conversationId = await openConversation({ driver, parcelId });
  return {
    sender,
    driver,
    parcelId,
    conversationId,
    url: `hayon://conversations/${conversationId}`,
  };
}

/** Sends one frame on a new socket of `user`, and returns the payload of the expected answer. */
async function exchangeFrames(
  { token }: TestUser,
  frame: { event: string; data: object },
  answerEvent: string,
) {
  const socket = new WebSocket(`${API_URL}/socket`);
  await once(socket, 'open');
  socket.send(JSON.stringify({ event: 'session.start', data: { token } }));
  for await (const [bytes] of on(socket, 'message')) {
    const { event, data } = JSON.parse(String(bytes));
    if (event === 'session.ready') {
      socket.send(JSON.stringify(frame));
    } else if (event === answerEvent) {
      socket.close();
      return data;
    }
  }
}

export function sendMessage(
  author: TestUser,
  conversationId: string,
  body: string,
  photoId?: string,
): Promise<Message> {
  const data: MessageForm = { clientId: randomUUID(), conversationId, body, photoId };
  return exchangeFrames(author, { event: 'message.send', data }, 'message.ack');
}

export async function markMessageRead(reader: TestUser, { conversationId, sequence }: Message) {
  await exchangeFrames(
    reader,
    { event: 'message.read', data: { conversationId, sequence } },
    'message.read',
  );
}

/** Oldest first. */
export async function listStoredMessages({ client }: TestUser, conversationId: string) {
  const { data } = await api.listMessages({
    client,
    path: { conversationId },
    query: { limit: 100 },
  });
  return data.items.reverse();
}
