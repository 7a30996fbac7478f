import { randomUUID } from 'node:crypto';

import type { ParcelRow } from '../../src/database/schema/parcels.js';
import type { UserRow } from '../../src/database/schema/users.js';
import { ConversationsService } from '../../src/modules/chat/conversations.service.js';
import { MessagesService } from '../../src/modules/chat/messages.service.js';
import type { Seeder } from './seeder.js';

/** The driver writes first, and the two parties then alternate. */
export async function seedChat(
  seeder: Seeder,
  parcel: ParcelRow,
  driver: UserRow,
  bodies: string[],
): Promise<void> {
  const { app } = seeder.server;
  const conversation = await app
    .get(ConversationsService)
    .openConversation(driver.id, { parcelId: parcel.id });
  const messages = app.get(MessagesService);
  for (const [index, body] of bodies.entries()) {
    seeder.advanceMinutes(3);
    const authorId = index % 2 === 0 ? driver.id : parcel.senderId;
    const { conversationId, sequence } = await messages.sendMessage(authorId, {
      clientId: randomUUID(),
      conversationId: conversation.id,
      body,
    });
    await messages.markMessagesRead(authorId, { conversationId, sequence });
  }
}
