export const tracking = {
  title: 'Someone else at the door?',
  subtitle: 'Send them a link with the driver, the date and their own code. They need no app.',
  stops: { pickup: 'Pickup · %{town}', drop: 'Drop-off · %{town}' },
  recipients: { pickup: 'For whoever hands it over', drop: 'For whoever receives it' },
  namedRecipient: 'For %{name}',
  prompt: {
    titles: { pickup: '%{name} hands it over', drop: '%{name} receives it' },
    messages: {
      pickup: 'Send them a link with the time and the pickup code. They need no account.',
      drop: 'Send them a link with the time and the delivery code. They need no account.',
    },
    action: 'Share with %{name}',
  },
  active: 'Link on',
  share: 'Share link',
  shareMessages: {
    pickup: 'A Hayon driver is collecting “%{title}”. The date and your code are here: %{url}',
    drop: 'A Hayon driver is bringing you “%{title}”. The date and your code are here: %{url}',
  },
  copied: 'Link copied',
  revoke: 'Turn off',
  revokeTitle: 'Turn this link off?',
  revokeMessage:
    "It stops opening at once. The code doesn't change, so anyone who has seen it still knows it.",
  revokeConfirm: 'Turn the link off',
  revoked: 'Link turned off',
  warning: 'Never send a link to the driver: the delivery code proves that the parcel arrived.',
};
