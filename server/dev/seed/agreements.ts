import { minutesInDay } from 'date-fns/constants';

import { addCalendarDays } from '../../src/common/calendar.js';
import type { DoorHours } from '../../src/database/schema/door-hours.js';
import { CancellationService } from '../../src/modules/cancellation/cancellation.service.js';
import { NegotiationService } from '../../src/modules/offers/negotiation.service.js';
import { ScheduleProposalsService } from '../../src/modules/scheduling/schedule-proposals.service.js';
import type { SeedUsers } from './seed-users.js';
import type { Seeder } from './seeder.js';

const EVERY_EVENING: DoorHours = [1, 2, 3, 4, 5, 6, 7].map((weekday) => ({
  weekday,
  slots: ['evening'],
}));

/** Gives the test sender and driver each state of a negotiation and of a booking's date. */
export async function seedAgreements(seeder: Seeder, users: SeedUsers): Promise<void> {
  await seedMissedPickup(seeder, users);
  seeder.setMinutesAgo(240);
  await seedDriverCancellation(seeder, users);
  await seedDateProposals(seeder, users);
  await seedPriceProposals(seeder, users);
}

/** The driver's proposal for the next day gets no answer, and lapses. */
async function seedMissedPickup(seeder: Seeder, { sender, driver }: SeedUsers): Promise<void> {
  seeder.setMinutesAgo(4 * minutesInDay);
  const parcel = await seeder.publishParcel(sender, {
    title: 'Bedside lamp',
    towns: ['Tournus', 'Beaune'],
    euros: 18,
    dayOffsets: [2, 5],
  });
  await seeder.advanceParcel(driver, parcel, 'booked');
  await seeder.server.app
    .get(ScheduleProposalsService)
    .proposeSchedule(driver.id, parcel.id, { pickupDate: addCalendarDays(parcel.windowStart, 1) });
}

/** Publishing it again notifies the test driver, who had offered too. */
async function seedDriverCancellation(
  seeder: Seeder,
  { sender, driver, otherDriver }: SeedUsers,
): Promise<void> {
  const parcel = await seeder.publishParcel(sender, {
    title: 'Folk guitar',
    towns: ['Lyon', 'Avallon'],
    euros: 35,
    dayOffsets: [3, 9],
  });
  await seeder.sendOffer(driver, parcel, 4000);
  await seeder.advanceParcel(otherDriver, parcel, 'booked');
  await seeder.server.app.get(CancellationService).cancelWithFullRefund(parcel.id, {
    actorRole: 'driver',
    actorId: otherDriver.id,
    reason: 'My car is at the garage.',
  });
}

/** One proposal is declined, one accepted and one open. */
async function seedDateProposals(seeder: Seeder, { sender, driver }: SeedUsers): Promise<void> {
  const proposals = seeder.server.app.get(ScheduleProposalsService);
  const parcel = await seeder.publishParcel(sender, {
    title: 'Oak dresser',
    towns: ['Chalon-sur-Saône', 'Auxerre'],
    euros: 70,
    dayOffsets: [4, 8],
  });
  await seeder.advanceParcel(driver, parcel, 'booked');

  for (const [dayOffset, status] of [
    [-1, 'declined'],
    [1, 'accepted'],
  ] as const) {
    seeder.advanceMinutes(10);
    const pickupDate = addCalendarDays(parcel.windowStart, dayOffset);
    const { id } = await proposals.proposeSchedule(sender.id, parcel.id, {
      pickupDate,
      pickupSlot: 'evening',
      deliveryDate: addCalendarDays(pickupDate, 1),
    });
    await proposals.answerProposal(driver.id, id, { status });
  }
  seeder.advanceMinutes(30);
  await proposals.proposeSchedule(driver.id, parcel.id, {
    pickupDate: addCalendarDays(parcel.windowStart, 2),
    note: 'My meeting moved, sorry. Same price.',
  });
}

/** The seller is home only in the evening. One proposal is declined and one open. */
async function seedPriceProposals(seeder: Seeder, { sender, driver }: SeedUsers): Promise<void> {
  const negotiation = seeder.server.app.get(NegotiationService);
  const parcel = await seeder.publishParcel(sender, {
    title: 'Velvet armchair',
    towns: ['Beaune', 'Melun'],
    euros: 60,
    dayOffsets: [2, 8],
    pickup: { contactName: 'Paul', hours: EVERY_EVENING },
  });
  const { id, pickupDate } = await seeder.sendOffer(driver, parcel, 8000);
  seeder.advanceMinutes(8);
  await negotiation.proposePrice(sender.id, id, { priceCents: 6000 });
  seeder.advanceMinutes(5);
  await negotiation.updateOffer(driver.id, id, { priceCents: 7500, pickupDate });
  seeder.advanceMinutes(4);
  await negotiation.proposePrice(sender.id, id, { priceCents: 6800 });
}
