import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { AccountDeletionRepository } from '../../src/modules/account-deletion/account-deletion.repository.js';
import { ConversationsRepository } from '../../src/modules/chat/conversations.repository.js';
import { ParcelsRepository } from '../../src/modules/parcels/parcels.repository.js';
import { TicketsRepository } from '../../src/modules/tickets/tickets.repository.js';
import { UsersRepository } from '../../src/modules/users/users.repository.js';
import { createPublishedParcel } from '../support/parcels.js';
import { server, useTestServer } from '../support/test-server.js';
import { createUser } from '../support/users.js';

useTestServer();

it.each<[string, (id: string) => Promise<unknown>]>([
  ['a parcel', (id) => server.app.get(ParcelsRepository).lockParcel(id)],
  ['a user', (id) => server.app.get(UsersRepository).lockUser(id)],
  ['a ticket', (id) => server.app.get(TicketsRepository).lockTicket(id)],
  ["a user's parcels", (id) => server.app.get(AccountDeletionRepository).lockUnfinishedParcels(id)],
])('refuses to lock %s outside a transaction', async (_subject, takeLock) => {
  await expect(takeLock(randomUUID())).rejects.toThrow(/runInTransaction/);
});

it("runs a prepared query in the caller's transaction", async () => {
  const { parcelId } = await createPublishedParcel();
  const parcel = await server.app.get(ParcelsRepository).getParcel(parcelId);
  const driver = await createUser();
  const conversations = server.app.get(ConversationsRepository);

  const context = await server.database.runInTransaction(async () => {
    const { id } = await conversations.upsertConversation(parcel, driver.id);
    return conversations.getContext(id, driver.id);
  });

  expect(context.conversation.parcelId).toBe(parcelId);
});
