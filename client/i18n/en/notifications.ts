export const notifications = {
  title: 'Notifications',
  intro: 'Choose what Hayon tells you about.',
  mailNote: 'We always e-mail you about bookings, deliveries, cancellations and our decisions.',
  permission: {
    request: 'Allow notifications',
    denied: 'Notifications are off.',
    reasons: {
      alerts: 'Get notified as soon as a parcel matches your trip.',
      offers: 'Get notified of each offer and each answer.',
      messages: 'Get notified when someone writes to you.',
      settings: 'Get notified even while the app is closed.',
    },
  },
  groups: {
    alerts: { label: 'Alert matches', hint: 'New parcels on your saved trips' },
    offers: { label: 'Offers', hint: 'New offers, and answers to yours' },
    deliveries: { label: 'Deliveries', hint: 'Each step, from booking to delivery' },
    messages: { label: 'Messages', hint: 'From senders and drivers' },
    payouts: { label: 'Payouts', hint: 'Transfers to your bank account' },
    support: { label: 'Support', hint: 'Replies from our team' },
  },
};
