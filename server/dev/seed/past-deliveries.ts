import { minutesInDay } from 'date-fns/constants';

import { ReviewsService } from '../../src/modules/reviews/reviews.service.js';
import { PayoutAccountsService } from '../../src/modules/wallet/payout-accounts.service.js';
import { createGatewayToken } from '../../test/support/fake-payment-gateway.js';
import { DueWorkService } from '../due-work.service.js';
import type { SeedUsers } from './seed-users.js';
import { type Listing, pickCyclically, type Seeder } from './seeder.js';

// prettier-ignore
const PAST_DELIVERIES: (Listing & { daysAgo: number; stars: number; text: string })[] = [
  { daysAgo: 34, title: 'Gravel bike', towns: ['Lyon', 'Melun'], euros: 45, stars: 5, text: 'On time, and the bike was strapped in like his own.' },
  { daysAgo: 27, title: 'Folk guitar', towns: ['Dijon', 'Lyon'], euros: 24, stars: 5, text: 'Friendly and careful. I would book again.' },
  { daysAgo: 20, title: 'Oak dresser', towns: ['Paris', 'Lyon'], euros: 75, stars: 5, text: 'Helped me carry it up two floors. Thank you!' },
  { daysAgo: 15, title: 'Tumble dryer', towns: ['Mâcon', 'Sens'], euros: 58, stars: 4, text: 'Half an hour late, but he told me well ahead.' },
  { daysAgo: 11, title: 'Reading chair', towns: ['Annecy', 'Lyon'], euros: 32, stars: 4, text: 'Easy to arrange and arrived spotless.' },
  { daysAgo: 6, title: 'Dining table', towns: ['Lyon', 'Auxerre'], euros: 62, stars: 5, text: 'A third of what a carrier quoted me.' },
  // These two complete within `PAYOUT_DELAY_HOURS` of now, so their earnings are still in the wallet.
  { daysAgo: 1.2, title: 'Road bike', towns: ['Paris', 'Mâcon'], euros: 45, stars: 5, text: 'Perfect from start to finish.' },
  { daysAgo: 1.1, title: 'Velvet armchair', towns: ['Mâcon', 'Auxerre'], euros: 60, stars: 5, text: 'Kept me posted all the way.' },
];

const SENDER_REVIEW_TEXTS = [
  'Everything was packed and ready.',
  'Clear directions and a warm welcome.',
  '',
];

/** Completed deliveries, which give the users their ratings and the driver a wallet history. */
export async function seedPastDeliveries(seeder: Seeder, users: SeedUsers): Promise<void> {
  const { app } = seeder.server;
  const reviews = app.get(ReviewsService);
  await app
    .get(PayoutAccountsService)
    .setAccount(users.driver.id, { accountToken: createGatewayToken(), last4: '0189' });

  for (const [index, { daysAgo, stars, text, ...listing }] of PAST_DELIVERIES.entries()) {
    const sender = pickCyclically([users.sender, ...users.otherSenders], index);
    const driver = index === 1 || index === 4 ? users.otherDriver : users.driver;
    seeder.setMinutesAgo(daysAgo * minutesInDay);
    await app.get(DueWorkService).processDueWork();
    const parcel = await seeder.publishParcel(sender, listing);
    await seeder.advanceParcel(driver, parcel, 'completed');
    await reviews.createReview(sender.id, parcel.id, { stars, text });
    await reviews.createReview(driver.id, parcel.id, {
      stars: 5,
      text: pickCyclically(SENDER_REVIEW_TEXTS, index),
    });
  }
}
