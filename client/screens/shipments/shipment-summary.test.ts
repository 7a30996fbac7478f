import { TRANSLATORS } from '@/i18n/translate';
import { createFormatters } from '@/lib/formatters';
import { describeNextAction, type ShipmentState } from './shipment-summary';

jest.useFakeTimers({ now: new Date('2027-03-08T09:00:00+01:00') });

const PUBLISHED_SHIPMENT: ShipmentState = {
  status: 'published',
  allowedActions: [],
  pendingOfferCount: 0,
  hasProposalToAnswer: false,
  pickupDate: null,
  completionDeadlineAt: null,
};

function describeShipment(changes: Partial<ShipmentState>) {
  const shipment = { ...PUBLISHED_SHIPMENT, ...changes };
  return describeNextAction(shipment, TRANSLATORS.en, createFormatters('en'));
}

it.each<[string, Partial<ShipmentState>]>([
  ['No offers yet', {}],
  ['2 offers', { pendingOfferCount: 2 }],
  ['Pay to book', { allowedActions: ['pay'] }],
  ['Choose new dates', { allowedActions: ['choose_new_dates'] }],
  ['Get it ready', { status: 'booked' }],
  ['Pickup missed', { status: 'booked', pickupDate: '2027-03-07' }],
  ['New date proposed', { status: 'booked', hasProposalToAnswer: true }],
  ['Have your code ready', { status: 'picked_up' }],
  ['New date proposed', { status: 'picked_up', hasProposalToAnswer: true }],
  ['Confirm delivery', { status: 'delivered' }],
  ['Support is on it', { status: 'disputed' }],
  ['Rate your driver', { status: 'completed', allowedActions: ['review'] }],
  ['Completed', { status: 'paid_out' }],
  ['Cancelled', { status: 'cancelled' }],
])('shows "%s" for %j', (expectedLabel, changes) => {
  expect(describeShipment(changes).badge.label).toBe(expectedLabel);
});

it("names a booked shipment's pickup day", () => {
  const { detail } = describeShipment({ status: 'booked', pickupDate: '2027-03-12' });
  expect(detail).toBe('Pickup: Fri 12 March');
});

it("names a delivered shipment's deadline", () => {
  const { detail } = describeShipment({
    status: 'delivered',
    completionDeadlineAt: '2027-03-14T16:20:00',
  });
  expect(detail).toBe('Confirm by Sun 14, 16:20');
});
