import { expect, it } from 'vitest';

import { connectDriver } from '../support/chat.js';
import { listPushes } from '../support/pushes.js';
import { connectUser } from '../support/sockets.js';
import { advanceClock, server, useTestServer } from '../support/test-server.js';
import { uploadPhoto } from '../support/users.js';

useTestServer();

it('pushes a message to a party who is not connected', async () => {
  const { chat, sender, conversationId } = await connectDriver();
  await chat.sendMessage('Hello');
  expect(await listPushes(sender)).toMatchObject([
    {
      title: 'Karim B. · Two-seat sofa',
      body: 'Hello',
      data: { url: `hayon://conversations/${conversationId}` },
    },
  ]);
});

it('describes a photo that has no text', async () => {
  const { chat, sender, driver } = await connectDriver();
  await chat.sendMessage('', { photoId: await uploadPhoto(driver, 'chat') });
  expect(await listPushes(sender)).toMatchObject([{ body: 'Sent you a photo' }]);
});

it('sends no immediate push to a connected party', async () => {
  const { chat, sender } = await connectDriver();
  await connectUser(sender);
  await chat.sendMessage('Hello');
  expect(await listPushes(sender)).toEqual([]);
});

it('pushes the last message that a connected party leaves unread for a minute', async () => {
  const { chat, sender } = await connectDriver();
  await connectUser(sender);
  await chat.sendMessage('Hello');
  await chat.sendMessage('I am outside');
  await advanceClock({ minutes: 1 });
  expect(server.pushSender.listPushes(sender.id)).toMatchObject([{ body: 'I am outside' }]);
});

it('pushes an unread message only once', async () => {
  const { chat, sender } = await connectDriver();
  await connectUser(sender);
  await chat.sendMessage('Hello');
  await advanceClock({ minutes: 1 });
  await advanceClock({ minutes: 1 });
  expect(server.pushSender.listPushes(sender.id)).toHaveLength(1);
});

it('never pushes a message that a connected party reads in time', async () => {
  const { chat, sender, conversationId } = await connectDriver();
  const connection = await connectUser(sender);
  const { sequence } = await chat.sendMessage('Hello');
  connection.sendFrame('message.read', { conversationId, sequence });
  await connection.waitForPayload('message.read');
  await advanceClock({ minutes: 1 });
  expect(server.pushSender.listPushes(sender.id)).toEqual([]);
});
