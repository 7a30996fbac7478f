import { createBookedParcel, type ParcelOptions, type TestBooking } from './parcels.js';

/** On the way to Mâcon: about 45, 25 and 10 minutes from it. */
export const POSITIONS = {
  lyon: { latitude: 45.76, longitude: 4.84 },
  villefranche: { latitude: 45.99, longitude: 4.72 },
  creches: { latitude: 46.25, longitude: 4.79 },
};

export function startSharing(
  { driver, parcelId }: TestBooking,
  form: object = { position: POSITIONS.lyon },
) {
  return driver.put(`/parcels/${parcelId}/position-sharing`, { stopName: 'pickup', ...form });
}

export function stopSharing({ driver, parcelId }: TestBooking) {
  return driver.delete(`/parcels/${parcelId}/position-sharing`).expect(204);
}

export function reportPosition({ driver, parcelId }: TestBooking, position: object) {
  return driver.put(`/parcels/${parcelId}/driver-position`, position);
}

export async function getArrival({ sender, parcelId }: TestBooking) {
  return (await sender.get(`/parcels/${parcelId}/driver-position`).expect(200)).body.arrival;
}

export async function createSharedBooking(options?: ParcelOptions) {
  const booking = await createBookedParcel(options);
  await startSharing(booking).expect(200);
  return booking;
}
