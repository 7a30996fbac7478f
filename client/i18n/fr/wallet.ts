import type { wallet as english } from '../en/wallet';

export const wallet: typeof english = {
  balance: 'Solde',
  totalEarned: 'Total gagné',
  transferNow: 'Virer maintenant',
  transferStarted: 'Virement de %{amount} demandé',
  setUpAccount: 'Ajouter mon IBAN',
  upcoming: {
    one: 'à venir pour %{count} livraison en cours',
    other: 'à venir pour %{count} livraisons en cours',
  },
  captions: {
    today: 'Viré aujourd’hui sur votre compte ••••\u00A0%{last4}',
    tomorrow: 'Viré demain sur votre compte ••••\u00A0%{last4}',
    empty: 'Vos gains sont virés sur votre compte ••••\u00A0%{last4}',
    noAccount: 'Dites-nous où virer vos gains',
    held: 'Mis de côté jusqu’à l’ajout d’un compte bancaire',
    accountChanged: 'Votre compte a changé : par sécurité, les virements reprendront le %{date}',
    paused: 'Les virements automatiques sont en pause',
    notCaptured: '%{amount} en attente de l’encaissement du paiement d’un expéditeur',
  },
  refusal: {
    title: 'Votre dernier virement a été refusé.',
    message:
      'La somme est revenue dans votre solde. Relancez le virement ou utilisez un autre compte.',
    changeAccount: 'Changer de compte',
  },
  history: {
    kinds: {
      earning: 'Livraison',
      cancellation_share: 'Annulation tardive',
      cover_claim: 'Indemnisation',
      payout_requested: 'Virement',
    },
    payoutStatuses: { pending: 'En cours', paid: 'Effectué', failed: 'Refusé et recrédité' },
    empty: 'Pas encore de gains',
    emptyHint: 'Emportez un colis sur un trajet déjà prévu. Le prix vous revient en entier.',
    findParcel: 'Trouver un colis',
  },
  account: {
    title: 'Mon IBAN',
    maskedNumber: '••••\u00A0%{last4}',
    heading: 'Où virer vos gains ?',
    replaces: 'Ce compte remplacera le ••••\u00A0%{last4}.',
    replacementHint:
      'Par sécurité, nous vous prévenons par e-mail et suspendons les virements pendant 48 heures.',
    holderName: 'Titulaire du compte',
    holderNameHint: 'Le nom complet, comme sur votre RIB.',
    iban: 'IBAN',
    ibanHint: 'Il figure sur votre RIB.',
    ibanPlaceholder: 'FR76 …',
    ibanErrors: {
      invalid: 'Cet IBAN n’est pas valide. Vérifiez chaque caractère.',
      outsideSepa: 'Seuls les comptes européens (SEPA) sont acceptés.',
    },
    privacy:
      'Votre IBAN est transmis directement à notre prestataire de paiement. Hayon n’en garde que les quatre derniers caractères.',
    save: 'Enregistrer le compte',
    saved: 'Compte bancaire enregistré',
  },
};
