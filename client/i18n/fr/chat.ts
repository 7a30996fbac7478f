import type { chat as english } from '../en/chat';

export const chat: typeof english = {
  photo: 'Photo',
  photoRemoved: 'Cette photo a été supprimée.',
  ownPreview: 'Vous : %{text}',
  offlineHint: 'Vos messages partiront plus tard.',
  parcelTaken: 'Déjà pris',
  storageFailed:
    'Votre message n’a pas pu être enregistré. Libérez de l’espace sur votre téléphone, puis réessayez.',
  empty: {
    title: 'Pas encore de message',
    message:
      'Posez une question sur un colis ou faites une offre : la conversation apparaîtra ici.',
    action: 'Trouver un colis',
  },
  start: {
    title: 'Dites bonjour à %{name}',
    message: 'Échangez sur l’objet, l’horaire ou les étages.',
  },
  safetyNote: 'Le paiement se fait dans Hayon. Seules les livraisons réservées ici sont garanties.',
  composer: { label: 'Votre message', placeholder: 'Message', send: 'Envoyer' },
  statuses: { pending: 'En attente', sent: 'Envoyé', read: 'Lu', failed: 'Non envoyé' },
  events: {
    offer_pending: 'Offre de %{price}',
    offer_accepted: 'Offre de %{price} acceptée',
    offer_declined: 'Offre de %{price} refusée',
    offer_withdrawn: 'Offre de %{price} retirée',
    offer_expired: 'Offre de %{price} expirée',
    booked: 'Réservé pour %{price}',
    picked_up: 'Colis enlevé',
    delivered: 'Colis livré',
    completed: 'Livraison terminée',
    cancelled: 'Livraison annulée',
    disputed: 'Problème signalé',
  },
  quickReplies: {
    stillAvailable: 'Toujours disponible ?',
    flexibleDates: 'Les dates sont-elles flexibles ?',
    loadingHelp: 'Quelqu’un peut m’aider à charger ?',
    whichDay: 'Quel jour vous arrange ?',
    willItFit: 'Ça rentre dans votre véhicule ?',
    onMyWay: 'Je suis en route',
    runningLate: 'J’ai du retard',
    arrived: 'Je suis sur place',
    ready: 'Le colis est prêt',
    arrivalTime: 'À quelle heure arrivez-vous ?',
    thanks: 'Merci !',
  },
  viewProfile: 'Voir le profil',
  blocked: 'Vous avez bloqué cette personne.',
};
