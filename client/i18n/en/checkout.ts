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
  terms: {
    escrow: '%{name} is paid only after delivery.',
    freeCancellation: 'Free cancellation until %{deadline}; after that 80\u00A0% is refunded.',
    lateCancellation: 'Your dates are close, so 80\u00A0% is refunded if you cancel.',
  },
  pay: 'Pay %{total}',
  declined: { title: 'Your card was declined.', message: 'Nothing was charged. Try another card.' },
  failed: {
    title: "The payment didn't go through.",
    message: 'Nothing was charged. Please try again.',
  },
  bank: {
    title: 'Confirm with your bank',
    message: 'Your bank asks you to approve this payment of %{total}.',
    open: "Open my bank's page",
    changeCard: 'Use another card',
  },
  checking: {
    title: 'Checking your payment',
    message:
      "Your bank is taking longer than usual. There's no need to pay again: you'll only be charged once.",
  },
  expired: {
    title: 'This offer is no longer held',
    message:
      "The time to pay ran out, or the driver withdrew. You won't be charged, and drivers can offer again.",
  },
  cancelled: {
    title: 'This shipment was cancelled',
    message: 'Anything that you paid goes back to your card.',
  },
  booked: {
    title: "It's booked!",
    message: '%{name} now has the route sheet. Your two codes are on your shipment.',
    paid: 'Paid',
  },
  viewShipment: 'View my shipment',
};
