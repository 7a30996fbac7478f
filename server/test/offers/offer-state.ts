import { runJobs, server } from '../support/test-server.js';
import type { TestUser } from '../support/users.js';

export async function getOfferStatus({ driver, parcelId }: { driver: TestUser; parcelId: string }) {
  return (await driver.get(`/parcels/${parcelId}/own-offer`).expect(200)).body.offer.status;
}

export async function listPushTitles(user: TestUser) {
  await runJobs();
  return server.pushSender.listPushes(user.id).map((push) => push.title);
}
