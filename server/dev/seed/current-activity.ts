import { minutesInDay } from 'date-fns/constants';

import { CancellationService } from '../../src/modules/cancellation/cancellation.service.js';
import { ParcelCopiesService } from '../../src/modules/drafts/parcel-copies.service.js';
import { seedChat } from './chats.js';
import type { SeedUsers } from './seed-users.js';
import type { Seeder } from './seeder.js';

/** Gives the test sender and driver a parcel in each status, with chats. */
export async function seedCurrentActivity(
  seeder: Seeder,
  { sender, driver, otherDriver }: SeedUsers,
): Promise<void> {
  const { app } = seeder.server;

  seeder.setMinutesAgo(600);
  const cancelled = await seeder.publishParcel(sender, {
    title: 'Washing machine',
    towns: ['Sens', 'Mâcon'],
    euros: 70,
    dayOffsets: [6, 9],
  });
  await seeder.advanceParcel(driver, cancelled, 'booked');
  await app.get(CancellationService).cancelWithFullRefund(cancelled.id, {
    actorRole: 'sender',
    actorId: sender.id,
    reason: 'My move was postponed.',
  });
  await app.get(ParcelCopiesService).copyParcelToDraft(sender.id, cancelled.id);

  seeder.setMinutesAgo(minutesInDay + 180);
  const delivered = await seeder.publishParcel(sender, {
    title: 'Walnut coffee table',
    towns: ['Lyon', 'Mâcon'],
    euros: 28,
  });
  await seeder.advanceParcel(driver, delivered, 'delivered');

  seeder.setMinutesAgo(140);
  const pickedUp = await seeder.publishParcel(sender, {
    title: 'Three moving boxes',
    towns: ['Mâcon', 'Fontainebleau'],
    euros: 48,
  });
  await seeder.advanceParcel(driver, pickedUp, 'picked_up');
  await seedChat(seeder, pickedUp, driver, [
    'All loaded. I should be there in about four hours.',
    'Great, my sister will be home.',
  ]);

  const booked = await seeder.publishParcel(sender, {
    title: 'Painted chest of drawers',
    towns: ['Beaune', 'Paris'],
    euros: 65,
    coverLevelCents: 50_000,
    dayOffsets: [3, 5],
  });
  await seedChat(seeder, booked, driver, [
    'Hello! Do the drawers come out?',
    'They do, so one person can lift it.',
  ]);
  await seeder.advanceParcel(driver, booked, 'booked');
  await seedChat(seeder, booked, driver, ['Would 10:00 work for you?']);

  await seeder.publishParcel(sender, {
    title: 'Tripod lamp',
    towns: ['Dijon', 'Auxerre'],
    euros: 22,
    dayOffsets: [8, 14],
  });
  const offered = await seeder.publishParcel(sender, {
    title: 'Two-seat sofa',
    towns: ['Mâcon', 'Auxerre'],
    euros: 60,
    coverLevelCents: 100_000,
    dayOffsets: [4, 7],
  });
  await seeder.sendOffer(driver, offered);
  await seeder.sendOffer(otherDriver, offered, 7000);
}
