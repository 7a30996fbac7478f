import type { invitations as english } from '../en/invitations';

export const invitations: typeof english = {
  drivers: {
    onRouteCount: {
      one: '%{count} conducteur fait ce trajet',
      other: '%{count} conducteurs font ce trajet',
    },
    count: { one: '%{count} conducteur à inviter', other: '%{count} conducteurs à inviter' },
    hint: {
      one: 'Invitez-le à vous faire une offre.',
      other: 'Invitez-les à vous faire une offre.',
    },
    loadFailed: 'Impossible de chercher des conducteurs à inviter.',
    deliveredBefore: 'A déjà livré pour vous',
    newcomer: 'Nouveau membre',
    noDetour: 'Sur sa route',
    invite: 'Inviter',
    inviteNamed: 'Inviter %{name}',
    invited: 'Invitation envoyée',
  },
  list: {
    title: 'Invitations · %{total}',
    detail: '%{name} vous invite · %{dates}',
    open: 'Voir le colis',
    dismiss: 'Pas pour moi',
  },
  notice: {
    title: '%{name} vous invite à faire une offre.',
    message: 'Vous choisissez le prix et le jour.',
  },
};
