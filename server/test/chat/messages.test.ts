import { randomUUID } from 'node:crypto';

import { describe, expect, it, onTestFinished } from 'vitest';

import { MESSAGES_PER_USER, MessagesService } from '../../src/modules/chat/messages.service.js';
import { CLOSE_CODES } from '../../src/modules/realtime/socket-protocol.js';
import { connectDriver, connectToChat, createConversation, listMessages } from '../support/chat.js';
import { setUseCount } from '../support/rate-limits.js';
import { connectUser, openSocket } from '../support/sockets.js';
import { server, startSecondServer, useTestServer } from '../support/test-server.js';
import { blockUser } from '../support/users.js';

useTestServer();

describe('sending', () => {
  it('acknowledges with the stored message', async () => {
    const { chat, sender, conversationId } = await connectDriver();
    const acknowledgement = await chat.sendMessage('Hello');
    expect(await listMessages(sender, conversationId)).toEqual([acknowledgement]);
  });

  it('sends the message to the other party', async () => {
    const { chat, sender, driver } = await connectDriver();
    const senderConnection = await connectUser(sender);
    await chat.sendMessage('Hello');
    expect(await senderConnection.waitForPayload('message.new')).toMatchObject({
      authorId: driver.id,
      body: 'Hello',
    });
  });

  it('reaches a party on another server', async () => {
    const secondServer = await startSecondServer();
    onTestFinished(secondServer.close);
    const { chat, sender } = await connectDriver();
    const senderConnection = await connectUser(sender, secondServer.url);
    await chat.sendMessage('Hello');
    expect((await senderConnection.waitForPayload('message.new')).body).toBe('Hello');
  });

  it('delivers a burst of messages in the order sent', async () => {
    const { chat, sender } = await connectDriver();
    const senderConnection = await connectUser(sender);
    const bodies = Array.from({ length: 20 }, (_, index) => `Message ${index}`);
    await Promise.all(bodies.map((body) => chat.sendMessage(body)));
    await senderConnection.waitForPayload('message.new', bodies.length - 1);
    expect(senderConnection.listPayloads('message.new').map(({ body }) => body)).toEqual(bodies);
  });

  it('delivers in the stored order when both parties write at once', async () => {
    const { chat, sender, conversationId } = await connectDriver();
    const chats = [chat, await connectToChat(sender, conversationId)];
    await Promise.all(
      chats.flatMap(({ sendMessage }) => Array.from({ length: 15 }, () => sendMessage('Hello'))),
    );
    await chat.waitForPayload('message.new', 29);
    expect(chat.listPayloads('message.new')).toEqual(await listMessages(sender, conversationId));
  });

  it('keeps markup, SQL and emoji as text, and drops a NUL', async () => {
    const { chat } = await connectDriver();
    expect((await chat.sendMessage("<b>'; -- % =1+1 🛋️\0")).body).toBe("<b>'; -- % =1+1 🛋️");
  });
});

describe('a repeated clientId', () => {
  it('is acknowledged with the first message', async () => {
    const { chat } = await connectDriver();
    const firstMessage = await chat.sendMessage('Hello');
    expect(await chat.sendMessage('Hello', { clientId: firstMessage.clientId })).toEqual(
      firstMessage,
    );
  });

  it('does not reach the other party again', async () => {
    const { chat, sender } = await connectDriver();
    const senderConnection = await connectUser(sender);
    const { clientId } = await chat.sendMessage('First');
    await chat.sendMessage('First', { clientId });
    await chat.sendMessage('Second');
    expect((await senderConnection.waitForPayload('message.new', 1)).body).toBe('Second');
  });

  it('is stored once when its copies arrive together', async () => {
    const { driver, conversationId } = await createConversation();
    const form = { clientId: randomUUID(), conversationId, body: 'Hello' };
    const sendCopy = () => server.app.get(MessagesService).sendMessage(driver.id, form);
    await Promise.all([sendCopy(), sendCopy(), sendCopy()]);
    expect(await listMessages(driver, conversationId)).toHaveLength(1);
  });

  it('is acknowledged even after a block', async () => {
    const { chat, sender, driver } = await connectDriver();
    const { id, clientId } = await chat.sendMessage('Hello');
    await blockUser(sender, driver);
    expect((await chat.sendMessage('Hello', { clientId })).id).toBe(id);
  });

  it('is a new message when it comes from the other party', async () => {
    const { chat, sender, conversationId } = await connectDriver();
    const { clientId } = await chat.sendMessage('Question');
    const senderChat = await connectToChat(sender, conversationId);
    expect((await senderChat.sendMessage('Answer', { clientId })).body).toBe('Answer');
  });
});

describe('refusals', () => {
  it('names the clientId and the limit of a message over 2,000 characters', async () => {
    const { chat } = await connectDriver();
    const clientId = randomUUID();
    expect(await chat.sendMessage('a'.repeat(2001), { clientId })).toMatchObject({
      clientId,
      error: { fieldErrors: [{ field: 'body', code: 'too_long', limit: 2000 }] },
    });
  });

  it('refuses a message with neither text nor photo', async () => {
    const { chat } = await connectDriver();
    expect((await chat.sendMessage('  ')).error.fieldErrors).toEqual([
      { field: 'body', code: 'required' },
    ]);
  });

  it('answers a payload without a clientId with an error frame', async () => {
    const { chat } = await connectDriver();
    chat.sendFrame('message.send', { body: 'Hello' });
    expect((await chat.waitForPayload('error')).code).toBe('validation_failed');
  });

  it('gives a wait time past the rate limit', async () => {
    const { chat } = await connectDriver();
    await chat.sendMessage('Hello');
    await setUseCount(MESSAGES_PER_USER.name, MESSAGES_PER_USER.maxCount);
    expect((await chat.sendMessage('Hello')).error).toMatchObject({
      code: 'rate_limited',
      retryAfterSeconds: expect.any(Number),
    });
  });

  it('closes a socket that sends a message before session.start', async () => {
    const connection = await openSocket();
    connection.sendFrame('message.send', { clientId: randomUUID() });
    expect(await connection.closeCode).toBe(CLOSE_CODES.unauthenticated);
  });
});

describe('reading', () => {
  it('tells the author how far the other party has read', async () => {
    const { chat, sender, conversationId } = await connectDriver();
    const { sequence } = await chat.sendMessage('Hello');
    (await connectUser(sender)).sendFrame('message.read', { conversationId, sequence });
    expect(await chat.waitForPayload('message.read')).toEqual({
      conversationId,
      sequence,
      readerId: sender.id,
      readAt: server.clock.now().toISOString(),
    });
  });

  it('leaves later messages unread', async () => {
    const { chat, sender, conversationId } = await connectDriver();
    const { sequence } = await chat.sendMessage('First');
    await chat.sendMessage('Second');
    (await connectUser(sender)).sendFrame('message.read', { conversationId, sequence });
    await chat.waitForPayload('message.read');
    expect(await listMessages(sender, conversationId)).toMatchObject([
      { readAt: expect.any(String) },
      { readAt: null },
    ]);
  });

  it("leaves the reader's own messages unread", async () => {
    const { chat, sender, conversationId } = await connectDriver();
    await chat.sendMessage('Question');
    const { sequence } = await (await connectToChat(sender, conversationId)).sendMessage('Answer');
    chat.sendFrame('message.read', { conversationId, sequence });
    await chat.waitForPayload('message.read');
    expect((await listMessages(sender, conversationId))[0].readAt).toBeNull();
  });
});

it('publishes no message from a transaction that rolls back', async () => {
  const { chat, conversationId, driver } = await connectDriver();
  const form = { conversationId, clientId: randomUUID(), body: 'Rolled back' };
  const transaction = server.database.runInTransaction(async () => {
    await server.app.get(MessagesService).sendMessage(driver.id, form);
    throw new Error('Rollback');
  });
  await expect(transaction).rejects.toThrow('Rollback');

  await chat.sendMessage('Committed');

  expect((await chat.waitForPayload('message.new')).body).toBe('Committed');
});
