import type { deliveries as english } from '../en/deliveries';

export const deliveries: typeof english = {
  empty: {
    title: 'Pas encore de livraison',
    message:
      'Proposez de transporter un colis sur un trajet que vous faites déjà. Vos offres et réservations s’afficheront ici.',
  },
  groups: {
    attention: 'À traiter · %{total}',
    agenda: 'Prochains jours',
    inTransit: 'En route · %{total}',
    booked: 'Réservations · %{total}',
    offers: 'Offres · %{total}',
    delivered: 'Colis livrés · %{total}',
    history: 'Historique',
  },
  steps: {
    pending: 'En attente',
    accepted: 'Paiement attendu',
    declined: 'Offre refusée',
    withdrawn: 'Offre retirée',
    expired: 'Offre expirée',
    codeRefused: 'Code refusé',
    codeQueued: 'Enregistré, non vérifié',
    toAnswer: 'Proposition reçue',
    missedPickup: 'Enlèvement manqué',
    toPickUp: 'À récupérer',
    toDeliver: 'À livrer',
    awaitingConfirmation: 'Confirmation attendue',
    disputed: 'Problème signalé',
    toReview: 'Noter l’expéditeur',
    completed: 'Terminée',
    cancelled: 'Annulée',
  },
  day: {
    summary: { one: '%{count} arrêt', other: '%{count} arrêts · environ %{distance}' },
    nextStop: 'Prochain arrêt',
    nextStopOn: 'Prochain arrêt · %{day}',
    truncated:
      'Ces journées couvrent vos 100 premières réservations. Les autres figurent plus bas.',
    done: 'Fait',
    saved: 'Enregistré',
    next: 'Prochain',
  },
};
