import type { checkout as english } from '../en/checkout';

export const checkout: typeof english = {
  title: 'Paiement',
  offlineHint: 'Reconnectez-vous pour payer.',
  timeLeft: 'Encore %{countdown} pour payer.',
  offerHeld: 'L’offre vous est réservée.',
  quote: {
    price: 'Livraison',
    serviceFee: 'Frais de service',
    cover: 'Garantie %{level}',
    total: 'Total',
  },
  card: {
    number: 'Numéro de carte',
    expiry: 'Expiration',
    expiryPlaceholder: 'MM / AA',
    securityCode: 'Cryptogramme',
    invalidNumber: 'Vérifiez le numéro de carte.',
    invalidExpiry: 'Vérifiez la date d’expiration.',
    invalidSecurityCode: 'Saisissez les %{digitCount} chiffres.',
  },
  cards: {
    title: 'Mes cartes',
    payWith: 'Payer avec',
    selected: 'Avec votre carte %{name}',
    another: 'Une autre carte',
    save: 'Enregistrer cette carte',
    expires: 'Expire en %{expiry}',
    expired: 'Expirée en %{expiry}',
    hasExpired: 'Votre carte %{name} a expiré.',
    noLongerSaved: 'Cette carte n’est plus enregistrée. Rien n’a été débité.',
    privacy:
      'Vos cartes sont conservées par notre prestataire de paiement. Hayon n’en garde jamais le numéro complet.',
    empty: 'Aucune carte enregistrée',
    emptyHint:
      'Enregistrez votre carte au moment de payer, et réglez le prochain envoi en un geste.',
    remove: 'Supprimer',
    removal: {
      title: 'Supprimer la carte %{name} ?',
      message:
        'Elle ne vous sera plus proposée au paiement. Les remboursements y seront toujours versés.',
      confirm: 'Supprimer la carte',
    },
    removed: 'Carte supprimée',
  },
  terms: {
    cover: 'Que couvre la garantie ?',
    escrow: '%{name} ne reçoit l’argent qu’après la livraison.',
    freeCancellation: 'Annulation gratuite jusqu’au %{deadline}, puis remboursement à 80\u00A0%.',
    lateCancellation: 'L’enlèvement est proche : une annulation est remboursée à 80\u00A0%.',
  },
  pay: 'Payer %{total}',
  declined: {
    title: 'Votre carte a été refusée.',
    message: 'Rien n’a été débité. Essayez-en une autre.',
  },
  failed: {
    title: 'Le paiement n’a pas abouti.',
    message: 'Rien n’a été débité. Veuillez réessayer.',
  },
  rejected: {
    title: 'Cette carte n’est pas acceptée.',
    message: 'Vérifiez-la ou essayez-en une autre.',
  },
  unavailable: {
    title: 'Notre prestataire de paiement ne répond pas.',
    message: 'Rien n’a été débité. Réessayez dans un instant.',
  },
  bank: {
    title: 'Confirmez auprès de votre banque',
    message: 'Votre banque vous demande de valider ce paiement de %{total}.',
    open: 'Continuer vers ma banque',
    changeCard: 'Utiliser une autre carte',
  },
  checking: {
    title: 'Vérification du paiement',
    message: 'La réponse tarde un peu. Inutile de repayer : il n’y aura qu’un seul débit.',
  },
  expired: {
    title: 'Cette offre n’est plus réservée',
    message:
      'Le délai est écoulé ou le conducteur n’est plus disponible. Rien ne sera débité et les offres sont rouvertes.',
  },
  expiredWhilePending: {
    title: 'Cette offre n’est plus réservée',
    message:
      'Si votre banque a validé au dernier moment, un e-mail vous dira si l’envoi est réservé. Sans réservation, rien ne sera débité.',
  },
  cancelled: {
    title: 'Cet envoi a été annulé',
    message: 'Toute somme réglée est remboursée sur votre carte.',
  },
  booked: {
    title: 'C’est réservé !',
    message: '%{name} a reçu sa feuille de route. Vos deux codes vous attendent dans votre envoi.',
    paid: 'Payé',
  },
  viewShipment: 'Voir mon envoi',
};
