export const reviews = {
  starCount: { one: '%{count} star', other: '%{count} stars' },
  ratings: {
    veryPoor: 'Very poor',
    poor: 'Disappointing',
    fair: 'All right',
    good: 'Good',
    excellent: 'Excellent',
  },
  roles: { sender: 'Sender', driver: 'Driver' },
  form: {
    title: 'Your review',
    question: 'How did it go with %{name}?',
    starsHint: 'Tap a star',
    starsRequired: 'Choose from 1 to 5 stars.',
    text: 'Comment',
    textHint: 'It appears on their profile, with your name.',
    placeholders: {
      driver: 'On time? Careful with your item?',
      sender: 'Was the item as described? Easy to reach?',
    },
    submit: 'Publish review',
    published: 'Thank you for your review',
    publishedHint: 'It helps the next person choose with confidence.',
    nobodyToReview: 'No review needed',
  },
  profile: {
    memberSince: 'Since %{month}',
    shipmentCount: { one: '%{count} parcel sent', other: '%{count} parcels sent' },
    empty: 'Not reviewed yet',
    ownEmpty: 'Your reviews go here',
    emptyHint: 'Sender and driver rate each other after each completed delivery.',
  },
};
