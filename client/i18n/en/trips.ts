export const trips = {
  title: 'Fill my trip',
  stops: {
    pickup: 'Pick up · %{title}',
    delivery: 'Drop off · %{title}',
    expected: 'Expected %{startHour}:00–%{endHour}:00',
    late: 'Late · expected by %{endHour}:00',
  },
  noVehicle: {
    title: 'What do you drive?',
    message: "Tell us, and we'll work out which parcels fit in it together.",
  },
  form: {
    title: 'Make the trip pay',
    pitch: 'We pick the parcels that earn you the most and fit in your vehicle together.',
    reverse: 'Reverse the trip',
    date: 'Day of the trip',
    departure: 'Leaving at',
    detour: 'Longest detour',
    detourHint: 'For all the new parcels together.',
    vehicle: 'Vehicle',
    submit: 'Plan my trip',
  },
  plan: {
    summary: { one: '%{count} parcel · +%{detour}', other: '%{count} parcels · +%{detour}' },
    peakLoad: '%{vehicle} at its fullest: %{load} of %{limit}',
    peakLoadWithBookings: {
      one: '%{vehicle} at its fullest: %{load} of %{limit}, with your booking',
      other: '%{vehicle} at its fullest: %{load} of %{limit}, with your bookings',
    },
    leave: 'Leave',
    arrive: 'Arrive',
    booked: 'Booked',
    remove: 'Remove %{title}',
    restore: { one: 'Put back the removed parcel', other: 'Put back %{count} removed parcels' },
    note: 'Estimates include handovers, but no traffic or breaks.',
    send: { one: 'Send %{count} offer', other: 'Send %{count} offers' },
  },
  price: {
    edit: 'Change your price for %{title}, %{price}',
    label: 'Your price',
    hint: 'The sender suggests %{price}.',
    save: 'Use this price',
  },
  notices: {
    late: 'You would reach %{town} after the agreed time.',
    changeDeparture: 'Change my departure',
    pendingOffers: {
      one: 'You have an offer pending for that day. If it is booked, it may not fit with this plan.',
      other:
        'You have %{count} offers pending for that day. If they are booked, they may not fit with this plan.',
    },
    otherBookings: {
      one: 'One of your bookings has no stop on this route. We kept room for it.',
      other: '%{count} of your bookings have no stop on this route. We kept room for them.',
    },
    nextDay: {
      one: 'This plan has a drop-off on the next day.',
      other: 'This plan has %{count} drop-offs on the next day.',
    },
    parcelChanged: '“%{title}” has changed, so no offer was sent. We planned your trip again.',
  },
  nothingFits: {
    title: 'Nothing fits this trip yet',
    titleWithBookings: 'Nothing else fits with your bookings',
    message: 'Try another day, another time or a longer detour.',
    action: 'Change my trip',
  },
  outcomes: {
    title: { one: '%{count} offer sent', other: '%{count} offers sent' },
    message: "We'll tell you when a sender answers.",
    noneTitle: 'No offer was sent',
    noneMessage: 'Things changed while you were planning.',
    sent: 'Sent',
    notSent: 'Not sent',
    dateUnavailable: 'No longer available at that time.',
    openDeliveries: 'See my deliveries',
  },
};
