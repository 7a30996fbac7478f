import type { ParcelStatus } from '@api/types.gen';
import { getDeliveryStep } from './delivery-step';

jest.useFakeTimers({ now: new Date('2027-03-08T09:00:00+01:00') });

function buildBooking(status: ParcelStatus) {
  return {
    offer: { status: 'accepted' },
    parcel: { status },
    schedule: { pickupDate: '2027-03-08' },
    hasProposalToAnswer: false,
    isBooked: true,
    canReview: false,
  } as const;
}

it.each([
  ['booked', 'toPickUp'],
  ['picked_up', 'toDeliver'],
  ['delivered', 'awaitingConfirmation'],
  ['disputed', 'disputed'],
  ['completed', 'completed'],
  ['paid_out', 'completed'],
  ['cancelled', 'cancelled'],
] as const)('puts a %s booking at %s', (status, expectedStep) => {
  expect(getDeliveryStep(buildBooking(status), {})).toBe(expectedStep);
});

it('asks for a review of a completed delivery', () => {
  expect(getDeliveryStep({ ...buildBooking('paid_out'), canReview: true }, {})).toBe('toReview');
});

it('does not follow a parcel that another driver carries', () => {
  const delivery = {
    ...buildBooking('picked_up'),
    offer: { status: 'declined' },
    isBooked: false,
  } as const;

  expect(getDeliveryStep(delivery, {})).toBe('declined');
});

it('puts a refused code before an unsent one', () => {
  const pickup = { refusal: { code: 'wrong_handover_code', message: '' } } as const;

  expect(getDeliveryStep(buildBooking('booked'), { pickup, delivery: {} })).toBe('codeRefused');
});

it('reports a pickup whose day has passed', () => {
  const delivery = { ...buildBooking('booked'), schedule: { pickupDate: '2027-03-07' } };

  expect(getDeliveryStep(delivery, {})).toBe('missedPickup');
});

it("asks for an answer to the sender's proposal", () => {
  expect(getDeliveryStep({ ...buildBooking('booked'), hasProposalToAnswer: true }, {})).toBe(
    'toAnswer',
  );
});
