import { describe, expect, it } from 'vitest';

import { type ActionContext, listAllowedActions } from './allowed-actions.js';

const today = '2027-03-08';
const parcel = {
  status: 'published',
  senderId: 'sender',
  driverId: null,
  windowEnd: today,
  isSenderSuspended: false,
  copyParcelId: null,
} as const;

function listActions(viewerId: string, changes: Partial<ActionContext> = {}) {
  const context = {
    parcel,
    viewerId,
    hasAcceptedOffer: false,
    hasOwnOffer: false,
    isReviewClosed: false,
    restriction: null,
  };
  return listAllowedActions({ ...context, ...changes }, today);
}

describe('a published parcel', () => {
  it('lets its sender edit or cancel', () => {
    expect(listActions('sender')).toEqual(['edit', 'cancel']);
  });

  it('lets a visitor offer or message', () => {
    expect(listActions('visitor')).toEqual(['offer', 'message']);
  });

  it('allows a blocked visitor nothing', () => {
    expect(listActions('visitor', { restriction: 'user_blocked' })).toEqual([]);
  });

  it('replaces offering with withdrawing once the visitor has offered', () => {
    expect(listActions('visitor', { hasOwnOffer: true })).toEqual(['withdraw_offer', 'message']);
  });

  it('replaces editing with paying once an offer is accepted', () => {
    expect(listActions('sender', { hasAcceptedOffer: true })).toEqual(['pay', 'cancel']);
  });

  it('offers new dates once its window has ended', () => {
    expect(listActions('sender', { parcel: { ...parcel, windowEnd: '2027-03-07' } })).toEqual([
      'choose_new_dates',
      'cancel',
    ]);
  });
});

describe.each([
  ['booked', ['message', 'share_tracking', 'cancel'], ['message', 'pick_up', 'cancel']],
  ['picked_up', ['message', 'share_tracking', 'report_problem'], ['message', 'deliver']],
  ['delivered', ['message', 'confirm', 'report_problem'], ['message']],
  ['disputed', ['message'], ['message']],
  ['completed', ['message', 'review'], ['message', 'review']],
  ['paid_out', ['message', 'review'], ['message', 'review']],
  ['cancelled', ['message', 'post_again'], ['message']],
] as const)('a %s parcel', (status, senderActions, driverActions) => {
  const changes = { parcel: { ...parcel, status, driverId: 'driver' }, hasAcceptedOffer: true };

  it.each([
    ['sender', senderActions],
    ['driver', driverActions],
    ['visitor', []],
  ])('allows the %s %j', (viewerId, actions) => {
    expect(listActions(viewerId, changes)).toEqual(actions);
  });
});
