import type { notifications as english } from '../en/notifications';

export const notifications: typeof english = {
  title: 'Notifications',
  intro: 'Choisissez les notifications que vous souhaitez recevoir.',
  mailNote:
    'Les réservations, livraisons, annulations et décisions sur un litige vous sont toujours confirmées par e-mail.',
  permission: {
    request: 'Autoriser les notifications',
    denied: 'Les notifications sont désactivées.',
    reasons: {
      alerts: 'Recevez une notification dès qu’un colis correspond à votre trajet.',
      offers: 'Recevez une notification à chaque offre et à chaque réponse.',
      messages: 'Recevez une notification à chaque nouveau message.',
      settings: 'Recevez vos notifications même quand l’application est fermée.',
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
