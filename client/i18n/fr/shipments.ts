import type { shipments as english } from '../en/shipments';

export const shipments: typeof english = {
  drafts: 'Brouillons',
  finished: 'Historique',
  reference: 'Référence %{reference}',
  sendSimilar: 'Envoyer un colis similaire',
  postedAgain: 'Vous avez republié ce colis.',
  openCopy: 'Voir le nouvel envoi',
  empty: {
    title: 'Aucun envoi pour le moment',
    message:
      'Un canapé, un vélo ou un carton : publiez-le en une minute et recevez les offres de ceux qui font le trajet.',
    action: 'Envoyer mon premier colis',
  },
  draft: {
    onPhone: 'Sur ce téléphone',
    untitled: 'Colis sans titre',
    from: 'Depuis %{town}',
    to: 'Vers %{town}',
    noRoute: 'Pas encore d’adresse',
    delete: 'Supprimer le brouillon : %{title}',
    deleteTitle: 'Supprimer ce brouillon ?',
    deleteMessage: 'Votre saisie pour « %{title} » sera perdue.',
    deleted: 'Brouillon supprimé',
  },
  nextActions: {
    noOffer: 'Pas encore d’offre',
    offers: { one: '%{count} offre', other: '%{count} offres' },
    pay: 'Payer pour réserver',
    chooseDates: 'Changer les dates',
    prepare: 'Préparer le colis',
    answerProposal: 'Autre date proposée',
    missedPickup: 'Enlèvement manqué',
    keepCode: 'Préparer votre code',
    confirm: 'À confirmer',
    awaitDecision: 'Dossier à l’étude',
    review: 'Noter le conducteur',
  },
  details: {
    datesPassed: 'Les dates sont passées',
    pickup: 'Enlèvement : %{day}',
    inTransit: 'En cours de livraison',
    confirmBy: 'Avant %{day}, %{time}',
    missedPickup: 'Était prévu le %{day}',
    paymentHeld: 'Le paiement est suspendu',
    postAgain: 'Vous pouvez le republier',
  },
};
