export const invitations = {
  drivers: {
    onRouteCount: { one: '%{count} driver goes this way', other: '%{count} drivers go this way' },
    count: { one: '%{count} driver to invite', other: '%{count} drivers to invite' },
    hint: { one: 'Invite them to make you an offer.', other: 'Invite them to make you an offer.' },
    loadFailed: "We couldn't look for drivers to invite.",
    deliveredBefore: 'Delivered for you before',
    newcomer: 'New on Hayon',
    noDetour: 'On the way',
    invite: 'Invite',
    inviteNamed: 'Invite %{name}',
    invited: 'Invited',
  },
  list: {
    title: 'Invitations · %{total}',
    detail: 'Invited by %{name} · %{dates}',
    open: 'See the parcel',
    dismiss: 'Not for me',
  },
  notice: {
    title: '%{name} invites you to make an offer.',
    message: 'You choose the price and the day.',
  },
};
