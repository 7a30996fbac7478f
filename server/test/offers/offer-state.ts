import type { TestUser } from '../support/users.js';

export async function getOfferStatus({ driver, parcelId }: { driver: TestUser; parcelId: string }) {
  return (await driver.get(`/parcels/${parcelId}/own-offer`).expect(200)).body.offer.status;
}
