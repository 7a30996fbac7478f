export const deliveries = {
  empty: {
    title: 'No deliveries yet',
    message:
      'Offer to carry a parcel on a trip you make anyway. Your offers and bookings appear here.',
    action: 'Find a parcel',
  },
  groups: {
    attention: 'Needs attention · %{total}',
    inTransit: 'Under way · %{total}',
    booked: 'Booked · %{total}',
    offers: 'Offers · %{total}',
    delivered: 'Delivered · %{total}',
    history: 'History',
  },
  steps: {
    pending: 'Awaiting an answer',
    accepted: 'Awaiting payment',
    declined: 'Offer declined',
    withdrawn: 'Offer withdrawn',
    expired: 'Offer expired',
    codeRefused: 'Code refused',
    codeQueued: 'Saved, not checked yet',
    toPickUp: 'To pick up',
    toDeliver: 'To deliver',
    awaitingConfirmation: 'Awaiting confirmation',
    disputed: 'Problem reported',
    toReview: 'Rate the sender',
    completed: 'Completed',
    cancelled: 'Cancelled',
  },
  day: {
    summary: '%{stopCount} stops · about %{distance}',
    done: 'Done',
    saved: 'Saved',
    next: 'Next',
  },
};
