export const checkout = {
  title: 'Checkout',
  offlineHint: 'Reconnect to pay.',
  timeLeft: '%{countdown} left to pay.',
  offerHeld: 'The offer is held.',
  quote: {
    price: 'Delivery',
    serviceFee: 'Service fee',
    cover: 'Cover up to %{level}',
    total: 'Total',
  },
  card: {
    number: 'Card number',
    expiry: 'Expiry',
    expiryPlaceholder: 'MM / YY',
    securityCode: 'Security code',
    invalidNumber: 'Check the card number.',
    invalidExpiry: 'Check the expiry date.',
    invalidSecurityCode: 'Enter the %{digitCount} digits.',
  },
  cards: {
    title: 'Saved cards',
    payWith: 'Pay with',
    selected: 'With your %{name}',
    another: 'Another card',
    save: 'Save this card for next time',
    expires: 'Expires %{expiry}',
    expired: 'Expired %{expiry}',
    hasExpired: 'Your %{name} has expired.',
    noLongerSaved: 'That card is no longer saved. Nothing was charged.',
    privacy: 'Our payment provider keeps your cards. Hayon never stores their full numbers.',
    empty: 'No saved cards',
    emptyHint: 'Save a card at checkout, and your next delivery is paid in one tap.',
    remove: 'Remove',
    removal: {
      title: 'Remove %{name}?',
      message: "It won't be offered at checkout any more. Refunds still go back to it.",
      confirm: 'Remove card',
    },
    removed: 'Card removed',
  },
  terms: {
    cover: 'What is covered?',
    escrow: '%{name} is paid only after delivery.',
    freeCancellation: 'Free cancellation until %{deadline}; after that 80\u00A0% is refunded.',
    lateCancellation: 'The pickup is close, so 80\u00A0% is refunded if you cancel.',
  },
  pay: 'Pay %{total}',
  declined: { title: 'Your card was declined.', message: 'Nothing was charged. Try another card.' },
  failed: {
    title: "The payment didn't go through.",
    message: 'Nothing was charged. Please try again.',
  },
  rejected: { title: "This card wasn't accepted.", message: 'Check its details, or try another.' },
  unavailable: {
    title: "Our payment provider isn't answering.",
    message: 'Nothing was charged. Try again in a moment.',
  },
  bank: {
    title: 'Confirm with your bank',
    message: 'Your bank asks you to approve this payment of %{total}.',
    open: "Open my bank's page",
    changeCard: 'Use another card',
  },
  checking: {
    title: 'Checking your payment',
    message: "This is taking longer than usual. There's no need to pay again.",
  },
  expired: {
    title: 'This offer is no longer held',
    message:
      "The time to pay ran out, or the driver is no longer available. You won't be charged, and drivers can offer again.",
  },
  expiredWhilePending: {
    title: 'This offer is no longer held',
    message:
      "If your bank approved at the last moment, we'll e-mail you whether it's booked. Without a booking, you won't be charged.",
  },
  cancelled: {
    title: 'This shipment was cancelled',
    message: 'Anything that you paid goes back to your card.',
  },
  booked: {
    title: "It's booked!",
    message: '%{name} now has the route sheet. Your pickup and delivery codes are ready.',
    paid: 'Paid',
  },
  viewShipment: 'View my shipment',
};
