import type { UserRow } from '../../src/database/schema/users.js';
import { UsersRepository } from '../../src/modules/users/users.repository.js';
import { DEFAULT_VEHICLES } from '../../src/modules/users/vehicles.js';
import type { Seeder } from './seeder.js';

const OTHER_SENDER_NAMES = [
  'Léa M.',
  'Hugo D.',
  'Manon T.',
  'Yanis K.',
  'Chloé V.',
  'Antoine G.',
  'Sofia N.',
];

/** The first three are the test logins. */
export interface SeedUsers {
  sender: UserRow;
  driver: UserRow;
  agent: UserRow;
  otherDriver: UserRow;
  otherSenders: UserRow[];
}

export async function seedUsers(seeder: Seeder): Promise<SeedUsers> {
  const [, estate, smallVan] = DEFAULT_VEHICLES;
  const agent = await seeder.createUser('Inès L.');

  return {
    sender: await seeder.createUser('Camille R.'),
    driver: await seeder.createUser('Karim B.', {
      accountType: 'professional',
      companyId: '12345678200010',
      vehicle: smallVan,
    }),
    agent: await seeder.server.app.get(UsersRepository).updateUser(agent.id, { isAgent: true }),
    otherDriver: await seeder.createUser('Julie M.', { vehicle: estate }),
    otherSenders: await Promise.all(OTHER_SENDER_NAMES.map((name) => seeder.createUser(name))),
  };
}
