import type { RouteSheet } from '@api/types.gen';
import { getNextHandoverAction } from './handover-progress';

type Sheet = Pick<RouteSheet, 'allowedActions'>;

const BOOKED: Sheet = { allowedActions: ['pick_up'] };
const PICKED_UP: Sheet = { allowedActions: ['deliver'] };
const UNSENT = {};
const REFUSED = { refusal: { code: 'wrong_handover_code', message: '' } } as const;

it('starts with the pickup', () => {
  expect(getNextHandoverAction(BOOKED, {})).toBe('pickup');
});

it('goes on to the delivery behind an unsent pickup', () => {
  expect(getNextHandoverAction(BOOKED, { pickup: UNSENT })).toBe('delivery');
});

it('returns to a refused pickup although the delivery is entered', () => {
  expect(getNextHandoverAction(BOOKED, { pickup: REFUSED, delivery: UNSENT })).toBe('pickup');
});

it('asks for nothing while the delivery is unsent', () => {
  expect(getNextHandoverAction(PICKED_UP, { delivery: UNSENT })).toBeUndefined();
});

it('does not ask for a refused code that the server no longer takes', () => {
  expect(getNextHandoverAction({ allowedActions: [] }, { pickup: REFUSED })).toBeUndefined();
});
