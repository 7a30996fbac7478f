import { SuspensionsService } from '../../src/modules/back-office/suspensions.service.js';
import { TicketCreationService } from '../../src/modules/tickets/ticket-creation.service.js';
import { seedChat } from './chats.js';
import type { SeedUsers } from './seed-users.js';
import { pickCyclically, type Seeder } from './seeder.js';

/** An open report with its chat, and a suspended user, for the back office. */
export async function seedModerationCases(
  seeder: Seeder,
  { agent, otherSenders }: SeedUsers,
): Promise<void> {
  const { app } = seeder.server;
  seeder.setMinutesAgo(180);

  const suspendedUser = await seeder.createUser('Rémi S.');
  await app.get(SuspensionsService).setSuspension(agent.id, suspendedUser.id, {
    isSuspended: true,
    reason: 'You asked several senders for their card number.',
  });

  const reporter = pickCyclically(otherSenders, 3);
  const reportedUser = await seeder.createUser('Victor P.');
  const parcel = await seeder.publishParcel(reporter, {
    title: 'Gravel bike',
    towns: ['Quimper', 'Vannes'],
    euros: 35,
    dayOffsets: [2, 6],
  });
  await seedChat(seeder, parcel, reportedUser, [
    'Hello, I can take it. Pay me 25 € in cash and we both skip the fee.',
    'I would rather book it here, for the cover.',
    'Cash or nothing.',
  ]);
  await app.get(TicketCreationService).reportUser(reporter.id, reportedUser.id, {
    reason: 'outside_payment',
    body: 'He will only take cash.',
  });
}
