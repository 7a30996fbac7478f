import type { ActorRole, ParcelStatus } from '@api/types.gen';
import { TRANSLATORS } from '@/i18n/translate';
import { createFormatters } from '@/lib/formatters';
import { getShipmentHeadline } from './shipment-headline';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-03-08T09:00:00+01:00') }));

function getHeadline(
  status: ParcelStatus,
  actorRole: ActorRole = 'sender',
  previousStatus: ParcelStatus = 'booked',
) {
  const shipment = {
    status,
    pickupTown: 'Mâcon',
    dropTown: 'Auxerre',
    pickupDate: '2027-03-12',
    completionDeadlineAt: '2027-03-14T16:20:00',
    events: [previousStatus, status].map((eventStatus) => ({
      status: eventStatus,
      actorRole,
      reason: null,
      reasonCode: null,
      photoId: null,
      createdAt: '2027-03-12T16:20:00',
      occurredAt: '2027-03-12T16:20:00',
    })),
  };
  return getShipmentHeadline(shipment, 'Karim B.', TRANSLATORS.en, createFormatters('en'));
}

it.each([
  ['booked', 'Pickup in Mâcon · Fri 12 March'],
  ['picked_up', 'On its way to Auxerre'],
  ['delivered', 'by Sun 14 March, 16:20'],
] as const)('tells the sender of a %s parcel "%s"', (status, expectedText) => {
  expect(getHeadline(status).message).toContain(expectedText);
});

it("does not reveal the driver's payout", () => {
  expect(getHeadline('paid_out')).toEqual(getHeadline('completed'));
});

it('explains a cancellation that a refused capture caused', () => {
  expect(getHeadline('cancelled', 'system').message).toContain("bank didn't complete the payment");
});

it.each(['completed', 'cancelled'] as const)('names a dispute that ended as %s', (status) => {
  expect(getHeadline(status, 'agent', 'disputed').title).toBe('Problem settled');
});

it('says that no pickup is recorded once its day has passed', () => {
  jest.setSystemTime(new Date('2027-03-13T00:00:00+01:00'));

  expect(getHeadline('booked').title).toBe('No pickup recorded');
});
