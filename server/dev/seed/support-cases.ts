import assert from 'node:assert';
import { randomUUID } from 'node:crypto';

import { minutesInDay } from 'date-fns/constants';

import { DisputeOpeningService } from '../../src/modules/disputes/dispute-opening.service.js';
import { PaymentsService } from '../../src/modules/payments/payments.service.js';
import { TicketCreationService } from '../../src/modules/tickets/ticket-creation.service.js';
import { DueWorkService } from '../due-work.service.js';
import type { SeedUsers } from './seed-users.js';
import { pickCyclically, type Seeder } from './seeder.js';

const QUESTIONS = [
  {
    topic: 'payment',
    body: 'Hello, could I have an invoice in the name of my company for my last shipment?',
  },
  { topic: 'other', body: 'Can a driver carry a scooter if its tank is empty?' },
  { topic: 'account', body: "I'm about to change my e-mail address. Can I keep my reviews?" },
] as const;

/** Open tickets and a dispute, for the back office. */
export async function seedSupportCases(
  seeder: Seeder,
  { sender, driver, otherSenders }: SeedUsers,
): Promise<void> {
  const { app } = seeder.server;
  seeder.setMinutesAgo(2 * minutesInDay);
  const parcel = await seeder.publishParcel(sender, {
    title: 'Reading chair',
    towns: ['Chalon-sur-Saône', 'Auxerre'],
    euros: 40,
    coverLevelCents: 50_000,
  });
  await seeder.advanceParcel(driver, parcel, 'delivered');
  seeder.advanceMinutes(31);
  await app.get(DisputeOpeningService).reportProblem(sender.id, parcel.id, {
    reason: 'damaged',
    description: 'The left armrest is torn. It was intact when the chair was loaded.',
    photoIds: [await seeder.uploadPhoto(sender.id, 'claim', parcel.title)],
    claimCents: 12_000,
  });

  seeder.setMinutesAgo(400);
  for (const [index, question] of QUESTIONS.entries()) {
    seeder.advanceMinutes(95);
    const { id } = pickCyclically(otherSenders, index);
    await app
      .get(TicketCreationService)
      .createQuestionTicket(id, { ...question, clientId: randomUUID(), parcelId: null });
  }
}

/** A chargeback that holds a driver's earning. */
export async function seedChargeback(
  seeder: Seeder,
  { otherDriver, otherSenders }: SeedUsers,
): Promise<void> {
  const { app, paymentGateway } = seeder.server;
  seeder.setMinutesAgo(800);
  const parcel = await seeder.publishParcel(pickCyclically(otherSenders, 5), {
    title: 'Folk guitar',
    towns: ['Lyon', 'Dijon'],
    euros: 28,
  });
  await seeder.advanceParcel(otherDriver, parcel, 'completed');
  // Only a captured payment can be charged back.
  await app.get(DueWorkService).finishJobs();
  const { providerRef } = await app.get(PaymentsService).getActivePayment(parcel.id);
  assert(providerRef, `Parcel ${parcel.id} has no authorization.`);
  paymentGateway.chargeBack(providerRef);
}
