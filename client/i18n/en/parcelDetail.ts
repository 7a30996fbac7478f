export const parcelDetail = {
  title: 'Parcel',
  addressesHidden: 'Exact addresses appear once booked',
  saving: 'Saves an estimated %{saving} of CO₂',
  shipmentCount: { one: '%{count} shipment', other: '%{count} shipments' },
  description: 'From the sender',
  suggested: 'Suggested',
  findOthers: 'Find other parcels',
  report: 'Report this parcel',
  vehicle: {
    fits: 'Fits your vehicle',
    exceeds: "Over your vehicle's limits",
    unknown: 'Will it fit?',
    add: 'Add your vehicle to find out',
  },
  own: {
    title: 'This is your parcel.',
    message: 'Drivers see it like this.',
    action: 'Open my shipment',
  },
  booked: {
    title: "You're the driver.",
    message: 'The details are on your route sheet.',
    action: 'Open route sheet',
  },
  reserved: {
    title: 'Held for another driver.',
    message: "It opens again if the sender doesn't pay in time.",
  },
  offer: {
    open: 'Offer to deliver',
    price: 'Your price',
    priceHint: 'You receive all of it',
    send: 'Send offer',
    sent: 'Offer sent',
  },
  ownOffer: {
    pending: {
      title: 'You offered %{price}',
      message: "We'll tell you as soon as the sender answers.",
    },
    accepted: {
      title: 'Your offer of %{price} is accepted.',
      message: 'You get the route sheet once the sender has paid.',
    },
    declined: { title: 'Your offer of %{price} was declined.', message: 'You can make another.' },
    expired: {
      title: 'Your offer of %{price} has expired.',
      message: 'Check the details before you make another.',
    },
  },
  withdraw: {
    action: 'Withdraw offer',
    title: 'Withdraw your offer?',
    message: 'The sender will be told. You can offer again while the parcel is open.',
    confirm: 'Withdraw',
    keep: 'Keep my offer',
    done: 'Offer withdrawn',
  },
  block: 'Block %{name}',
};
