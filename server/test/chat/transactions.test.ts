import { expect, it } from 'vitest';

import { ConversationsRepository } from '../../src/modules/chat/conversations.repository.js';
import { ConversationsService } from '../../src/modules/chat/conversations.service.js';
import { MessagesService } from '../../src/modules/chat/messages.service.js';
import { connectDriver } from '../support/chat.js';
import { createPublishedParcel } from '../support/parcels.js';
import { server, useTestServer } from '../support/test-server.js';
import { createUser } from '../support/users.js';

useTestServer();

it('reads a conversation in the transaction that creates it', async () => {
  const [{ parcelId }, driver] = [await createPublishedParcel(), await createUser()];

  const conversation = await server.database.runInTransaction(() =>
    server.app.get(ConversationsService).openConversation(driver.id, { parcelId }),
  );

  expect(conversation.parcel.id).toBe(parcelId);
});

it('publishes no message from a transaction that rolls back', async () => {
  const { chat, conversationId, driver } = await connectDriver();
  const { conversation } = await server.app
    .get(ConversationsRepository)
    .getContext(conversationId, driver.id);
  const transaction = server.database.runInTransaction(async () => {
    await server.app.get(MessagesService).appendMessage(conversation, { body: 'Rolled back' });
    throw new Error('Rollback');
  });
  await expect(transaction).rejects.toThrow('Rollback');

  await chat.sendMessage('Committed');

  expect((await chat.waitForPayload('message.new')).body).toBe('Committed');
});
