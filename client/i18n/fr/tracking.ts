import type { tracking as english } from '../en/tracking';

export const tracking: typeof english = {
  title: 'Quelqu’un d’autre sur place ?',
  subtitle:
    'Envoyez-lui un lien avec le conducteur, la date et son code. Aucune appli à installer.',
  stops: { pickup: 'Enlèvement · %{town}', drop: 'Livraison · %{town}' },
  recipients: { pickup: 'Pour la personne qui le remet', drop: 'Pour la personne qui le reçoit' },
  namedRecipient: 'Pour %{name}',
  prompt: {
    titles: { pickup: '%{name} remet le colis', drop: '%{name} reçoit le colis' },
    messages: {
      pickup: 'Envoyez-lui un lien avec l’heure et le code d’enlèvement. Pas besoin de compte.',
      drop: 'Envoyez-lui un lien avec l’heure et le code de livraison. Pas besoin de compte.',
    },
    action: 'Partager avec %{name}',
  },
  active: 'Lien actif',
  share: 'Partager',
  shareMessages: {
    pickup:
      'Un conducteur Hayon vient chercher « %{title} ». La date et votre code sont ici : %{url}',
    drop: 'Un conducteur Hayon vous apporte « %{title} ». La date et votre code sont ici : %{url}',
  },
  copied: 'Lien copié',
  revoke: 'Désactiver',
  revokeTitle: 'Désactiver ce lien ?',
  revokeMessage:
    'Il cesse aussitôt de fonctionner. Le code ne change pas : toute personne qui l’a vu le connaît encore.',
  revokeConfirm: 'Désactiver le lien',
  revoked: 'Lien désactivé',
  warning:
    'N’envoyez jamais de lien au conducteur : le code de livraison prouve que le colis est arrivé.',
};
