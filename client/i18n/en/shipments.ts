export const shipments = {
  drafts: 'Drafts',
  finished: 'Finished',
  empty: {
    title: 'Nothing sent yet',
    message:
      'A sofa, a bike or a box: post it in a minute, and drivers going that way make offers.',
    action: 'Send my first parcel',
  },
  draft: {
    untitled: 'Untitled parcel',
    from: 'From %{town}',
    to: 'To %{town}',
    noRoute: 'No address yet',
    delete: 'Delete draft: %{title}',
    deleteTitle: 'Delete this draft?',
    deleteMessage: 'What you entered for “%{title}” will be lost.',
    deleted: 'Draft deleted',
  },
  nextActions: {
    noOffer: 'No offers yet',
    offers: { one: '%{count} offer', other: '%{count} offers' },
    pay: 'Pay to book',
    chooseDates: 'Choose new dates',
    prepare: 'Get it ready',
    keepCode: 'Have your code ready',
    confirm: 'Confirm delivery',
    awaitDecision: 'Support is on it',
    review: 'Rate your driver',
  },
  details: {
    datesPassed: 'The dates have passed',
    pickup: 'Pickup: %{day}',
    inTransit: 'On its way',
    confirmBy: 'Confirm by %{day}, %{time}',
    paymentHeld: 'The payment is on hold',
    postAgain: 'You can post it again',
  },
};
