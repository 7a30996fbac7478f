import type { ParcelStatus } from '@api/types.gen';
import { getDeliveryStep } from './delivery-step';

function buildBooking(status: ParcelStatus) {
  return {
    offer: { status: 'accepted' },
    parcel: { status },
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
