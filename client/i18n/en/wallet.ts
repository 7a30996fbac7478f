export const wallet = {
  balance: 'Balance',
  totalEarned: 'Total earned',
  transferNow: 'Transfer now',
  transferStarted: 'Transfer of %{amount} requested',
  setUpAccount: 'Set up a payout account',
  upcoming: {
    one: 'to come from %{count} delivery under way',
    other: 'to come from %{count} deliveries under way',
  },
  captions: {
    today: 'Goes to your account ••••\u00A0%{last4} today',
    tomorrow: 'Goes to your account ••••\u00A0%{last4} tomorrow',
    empty: 'What you earn goes to your account ••••\u00A0%{last4}',
    noAccount: 'Tell us where to send what you earn',
    held: 'Held for you until you add a payout account',
    accountChanged: 'Your account changed, so for your safety payouts resume on %{date}',
    paused: 'Automatic payouts are paused',
    notCaptured: "%{amount} is waiting for a sender's payment to clear",
    chargeback: '%{amount} is on hold',
    unverified: 'Paid out once your identity is verified',
    onHold: 'Payouts are on hold',
  },
  paid: {
    title: '%{amount} sent to your bank',
    message: 'It can take a working day or two to appear.',
  },
  changeAccount: 'Change account',
  verification: { start: 'Verify my identity', badge: 'Identity verified' },
  notices: {
    payout_refused: {
      title: 'Your last payout was refused.',
      message: 'The money is back in your balance. Transfer it again, or use another account.',
    },
    payout_returned: {
      title: 'Your bank returned a payout.',
      message: 'The money is back in your balance. Check that your account is still open.',
    },
    verification_required: {
      title: 'One check before we can pay you.',
      message: 'Our payment provider asks for an ID, on its own page. Hayon never sees it.',
    },
    verification_pending: {
      title: 'Your identity is being checked.',
      message: "There's nothing more to do. We'll tell you as soon as it's done.",
    },
    verification_refused: {
      title: "Your identity couldn't be verified.",
      message: 'Your earnings stay in your wallet, and we can help.',
    },
    account_suspended: {
      title: 'Your account is suspended.',
      message: 'Your earnings stay in your wallet until our team releases them.',
    },
    chargeback_open: {
      title: "A sender's bank has taken a payment back.",
      message: "That earning waits while our team looks into it. We'll e-mail you.",
    },
  },
  history: {
    kinds: {
      earning: 'Delivery',
      cancellation_share: 'Late cancellation',
      cover_claim: 'Cover claim',
      credit_reversed: 'Withdrawn after a chargeback',
      credit_restored: 'Given back after a chargeback',
      payout_requested: 'Payout',
    },
    payoutStatuses: {
      pending: 'On its way',
      paid: 'Paid',
      failed: 'Refused and returned',
      returned: 'Returned by your bank',
    },
    empty: 'No earnings yet',
    emptyHint: "Carry a parcel on a trip you're already making. The whole price is yours.",
    findParcel: 'Find a parcel',
  },
  account: {
    title: 'Payout account',
    maskedNumber: '••••\u00A0%{last4}',
    heading: 'Where should we pay you?',
    replaces: 'This replaces account ••••\u00A0%{last4}.',
    replacementHint: 'For your safety, we e-mail you and pause payouts for 48 hours.',
    holderName: 'Account holder',
    holderNameHint: 'The full name, as your bank has it.',
    iban: 'IBAN',
    ibanHint: "You'll find it in your banking app.",
    ibanPlaceholder: 'FR76 …',
    ibanErrors: {
      invalid: "This IBAN isn't valid. Check each character.",
    },
    privacy:
      'Your IBAN goes straight to our payment provider. Hayon keeps only its last four characters.',
    save: 'Save account',
    saved: 'Payout account saved',
  },
};
