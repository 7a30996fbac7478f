import type { notifications as english } from '../en/notifications';

export const notifications: typeof english = {
  title: 'Notifications',
  intro: 'Choisissez ce qui vous intéresse.',
  mailNote:
    'Les réservations, livraisons, annulations et décisions sur un litige vous sont toujours confirmées par e-mail.',
  permission: {
    request: 'Autoriser les notifications',
    denied: 'Notifications désactivées.',
    reasons: {
      alerts: 'Ne manquez aucun colis sur vos trajets.',
      offers: 'Ne manquez aucune offre ni aucune réponse.',
      messages: 'Ne manquez aucun message.',
      settings: 'Ne manquez rien, même quand l’application est fermée.',
    },
  },
  groups: {
    alerts: { label: 'Alertes', hint: 'Nouveaux colis sur vos trajets enregistrés' },
    offers: { label: 'Offres', hint: 'Nouvelles offres et réponses aux vôtres' },
    deliveries: { label: 'Livraisons', hint: 'Chaque étape, de la réservation à la livraison' },
    messages: { label: 'Messages', hint: 'Des expéditeurs et des conducteurs' },
    payouts: { label: 'Virements', hint: 'Versements sur votre compte bancaire' },
    support: { label: 'Assistance', hint: 'Réponses de notre équipe' },
  },
};
