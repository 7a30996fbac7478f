import { describe, expect, it } from 'vitest';

import type { UserRow } from '../../src/database/schema/users.js';
import { PhotosService } from '../../src/modules/photos/photos.service.js';
import { UsersRepository } from '../../src/modules/users/users.repository.js';
import {
  connectToChat,
  createConversation,
  listMessages,
  openConversation,
} from '../support/chat.js';
import {
  createBookedParcel,
  createCompletedParcel,
  createPublishedParcel,
} from '../support/parcels.js';
import { server, useTestServer } from '../support/test-server.js';
import { blockUser, createUser, type TestUser, uploadPhoto } from '../support/users.js';

useTestServer();

function updateUser(user: TestUser, changes: Partial<UserRow>) {
  return server.app.get(UsersRepository).updateUser(user.id, changes);
}

async function sendDriverMessage(
  { driver, parcelId }: { driver: TestUser; parcelId: string },
  photoId?: string,
) {
  const chat = await connectToChat(driver, await openConversation(driver, parcelId));
  return chat.sendMessage('Hello', { photoId });
}

async function createConversationWithPhoto() {
  const conversation = await createConversation();
  const photoId = await uploadPhoto(conversation.driver, 'chat');
  await sendDriverMessage(conversation, photoId);
  return { ...conversation, photoId };
}

describe('a third user', () => {
  it('cannot write in it', async () => {
    const { conversationId } = await createConversation();
    const chat = await connectToChat(await createUser(), conversationId);
    expect((await chat.sendMessage('Hello')).error.code).toBe('not_found');
  });

  it('cannot mark it read', async () => {
    const { conversationId } = await createConversation();
    const chat = await connectToChat(await createUser(), conversationId);
    chat.sendFrame('message.read', { conversationId, sequence: 1 });
    expect((await chat.waitForPayload('error')).code).toBe('not_found');
  });

  it('cannot read its photos', async () => {
    const { photoId } = await createConversationWithPhoto();
    expect((await (await createUser()).get(`/photos/${photoId}`)).status).toBe(404);
  });
});

describe('a photo', () => {
  it('is readable by the other party', async () => {
    const { sender, photoId } = await createConversationWithPhoto();
    expect((await sender.get(`/photos/${photoId}`)).status).toBe(200);
  });

  it("is refused when it is another user's upload", async () => {
    const photoId = await uploadPhoto(await createUser(), 'chat');
    const { error } = await sendDriverMessage(await createConversation(), photoId);
    expect(error.code).toBe('photo_not_found');
  });

  it('leaves the text of its message when it is erased', async () => {
    const { sender, conversationId, photoId } = await createConversationWithPhoto();
    await server.app.get(PhotosService).deletePhotos([photoId]);
    expect(await listMessages(sender, conversationId)).toMatchObject([
      { body: 'Hello', photoId: null },
    ]);
  });
});

describe('a block', () => {
  it("refuses the blocked user's messages", async () => {
    const conversation = await createConversation();
    await blockUser(conversation.sender, conversation.driver);
    expect((await sendDriverMessage(conversation)).error.code).toBe('user_blocked');
  });

  it("refuses the blocker's messages", async () => {
    const conversation = await createConversation();
    await blockUser(conversation.driver, conversation.sender);
    expect((await sendDriverMessage(conversation)).error.code).toBe('user_blocked');
  });

  it('refuses a new conversation', async () => {
    const { sender, parcelId } = await createPublishedParcel();
    const driver = await createUser();
    await blockUser(sender, driver);
    expect((await driver.post('/conversations', { parcelId })).body.code).toBe('user_blocked');
  });

  it('does not apply to an active booking', async () => {
    const parcel = await createBookedParcel();
    await blockUser(parcel.sender, parcel.driver);
    expect((await sendDriverMessage(parcel)).body).toBe('Hello');
  });

  it('applies again once the delivery is completed', async () => {
    const parcel = await createCompletedParcel();
    await blockUser(parcel.sender, parcel.driver);
    expect((await sendDriverMessage(parcel)).error.code).toBe('user_blocked');
  });
});

describe('a suspended user', () => {
  it('cannot start a conversation', async () => {
    const { parcelId } = await createPublishedParcel();
    const driver = await createUser({ suspendedAt: server.clock.now() });
    expect((await driver.post('/conversations', { parcelId })).body.code).toBe('account_suspended');
  });

  it('cannot write about a parcel that is not booked', async () => {
    const conversation = await createConversation();
    await updateUser(conversation.driver, { suspendedAt: server.clock.now() });
    expect((await sendDriverMessage(conversation)).error.code).toBe('account_suspended');
  });

  it('can write about an active booking', async () => {
    const parcel = await createBookedParcel();
    await updateUser(parcel.driver, { suspendedAt: server.clock.now() });
    expect((await sendDriverMessage(parcel)).body).toBe('Hello');
  });
});

describe('a deleted user', () => {
  it('receives no message', async () => {
    const conversation = await createConversation();
    await updateUser(conversation.sender, { deletedAt: server.clock.now() });
    expect((await sendDriverMessage(conversation)).error.code).toBe('user_deleted');
  });

  it('is given as the restriction of the conversation', async () => {
    const { sender, driver, conversationId } = await createConversation();
    await updateUser(sender, { deletedAt: server.clock.now() });
    expect((await driver.get(`/conversations/${conversationId}`)).body.restriction).toBe(
      'user_deleted',
    );
  });
});
