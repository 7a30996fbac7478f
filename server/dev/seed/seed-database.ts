import { minutesInDay } from 'date-fns/constants';

import { marketplaceDays } from '../../src/database/schema/marketplace.js';
import { DueWorkService } from '../due-work.service.js';
import type { LocalServer } from '../start-local-server.js';
import { seedAgreements } from './agreements.js';
import { seedAlerts } from './alerts.js';
import { seedCurrentActivity } from './current-activity.js';
import { seedDriversOnTheWay } from './drivers-on-the-way.js';
import { seedModerationCases } from './moderation-cases.js';
import { seedOpenParcels } from './open-parcels.js';
import { seedPastDeliveries } from './past-deliveries.js';
import { seedReturningSender } from './returning-sender.js';
import { seedUsers } from './seed-users.js';
import { Seeder } from './seeder.js';
import { seedChargeback, seedSupportCases } from './support-cases.js';

/** Fills a database that has no user yet, with dates relative to today. */
export async function seedEmptyDatabase(server: LocalServer): Promise<void> {
  const seeder = new Seeder(server);
  seeder.setMinutesAgo(90 * minutesInDay);
  const seededUsers = await seedUsers(seeder);
  await seedPastDeliveries(seeder, seededUsers);
  await seedOpenParcels(seeder, seededUsers.otherSenders);
  await seedChargeback(seeder, seededUsers);
  await seedSupportCases(seeder, seededUsers);
  await seedAgreements(seeder, seededUsers);
  await seedReturningSender(seeder, seededUsers.sender);
  await seedCurrentActivity(seeder, seededUsers);
  await seedModerationCases(seeder, seededUsers);
  await seedAlerts(seeder, seededUsers);
  await seedDriversOnTheWay(seeder, seededUsers);
  seeder.setMinutesAgo(0);
  // The seed moves the clock back and forth, so the days that it stored are incomplete.
  await server.database.executor.delete(marketplaceDays);
  await server.app.get(DueWorkService).processDueWork();
}
