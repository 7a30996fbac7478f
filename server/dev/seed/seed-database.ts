import { users } from '../../src/database/schema/users.js';
import type { LocalServer } from '../start-local-server.js';
import { seedOpenParcels } from './open-parcels.js';
import { Seeder } from './seeder.js';

const SENDER_NAMES = [
  'Léa M.',
  'Hugo D.',
  'Manon T.',
  'Yanis K.',
  'Chloé V.',
  'Antoine G.',
  'Sofia N.',
];

/** Fills a database that has no user yet. */
export async function seedEmptyDatabase(server: LocalServer): Promise<void> {
  if ((await server.database.executor.$count(users)) > 0) {
    return;
  }
  const seeder = new Seeder(server);
  const senders = await Promise.all(SENDER_NAMES.map((name) => seeder.createUser(name)));
  await seedOpenParcels(seeder, senders);
}
