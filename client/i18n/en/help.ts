export const help = {
  title: 'Common questions',
  topics: {
    payment: {
      question: 'When do I pay?',
      answer:
        'When you accept an offer. The money is held, and the driver gets it only after the delivery. Your invoice is under Account.',
    },
    cancellation: {
      question: 'Can I cancel or change the date?',
      answer:
        'Yes, until the pickup. Open the booking to propose another date or to cancel. You see the exact refund before you confirm.',
    },
    codes: {
      question: 'What are the two codes for?',
      answer:
        'The pickup code shows that the driver at the door is the one you booked. The delivery code proves the delivery, so give it only once the item has arrived.',
    },
    damage: {
      question: 'My item is damaged or missing',
      answer:
        "Don't confirm the delivery. Open the shipment, choose “Report a problem” and add photos. We hold the money while we look into it.",
    },
    payout: {
      question: 'When are drivers paid?',
      answer:
        'Your earnings reach your Wallet when the sender confirms the delivery, or automatically if they forget. They then go to your bank, once your payout account is verified.',
    },
  },
};
