export const cancellation = {
  title: 'Cancellation',
  policies: {
    unbooked: {
      title: 'Cancelling is free.',
      message: 'Your parcel comes off the map, and any offers are closed.',
    },
    early: { title: 'Full refund.', message: 'Cancelling is free until %{deadline}.' },
    late: {
      title: 'Late cancellation.',
      message: 'It was free until %{deadline}, so the driver keeps 20\u00A0%.',
    },
    no_show: { title: 'Full refund.', message: 'The agreed date has passed with no pickup.' },
    by_driver: {
      title: "You won't be paid for this delivery.",
      message: 'The sender is told at once and refunded in full.',
    },
  },
  paid: 'You paid',
  driverShare: 'The driver keeps',
  refund: 'Your refund',
  reasonTitle: 'Why are you cancelling?',
  reasons: {
    date_unsuitable: 'The date no longer works',
    plans_changed: 'My plans changed',
    other_transport: 'I found another way to send it',
    no_suitable_offer: 'No offer suited me',
    driver_unreachable: "I can't reach the driver",
    driver_absent: "The driver didn't come",
    trip_cancelled: 'My trip is cancelled',
    item_too_large: "The item doesn't fit",
    sender_unreachable: "I can't reach the sender",
    other: 'Something else',
  },
  reasonMissing: 'Choose a reason first.',
  otherReason: 'Your reason',
  submit: { sender: 'Cancel this shipment', driver: 'Cancel this delivery' },
  unavailable: {
    title: 'This can no longer be cancelled',
    message: 'The parcel has just been picked up, or is already cancelled.',
  },
  done: {
    sender: 'Your shipment is cancelled',
    driver: 'The delivery is cancelled',
    unbooked: 'Drivers no longer see it. You can post it again at any time.',
    refunded: '%{refund} is on its way back to your card. It can take a few days to appear.',
    senderTold: "We've told the sender and refunded them. Thanks for letting us know.",
  },
};
