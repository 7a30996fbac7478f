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
    today: 'Virement aujourd’hui sur votre compte ••••\u00A0%{last4}',
    tomorrow: 'Virement demain sur votre compte ••••\u00A0%{last4}',
    empty: 'Vos gains sont virés sur votre compte ••••\u00A0%{last4}',
    noAccount: 'Dites-nous où virer vos gains',
    held: 'Mis de côté jusqu’à l’ajout d’un compte bancaire',
    accountChanged: 'Votre compte a changé : par sécurité, les virements reprendront le %{date}',
    paused: 'Les virements automatiques sont en pause',
    notCaptured: '%{amount} en cours d’encaissement',
    chargeback: '%{amount} en attente',
    unverified: 'Virement une fois votre identité vérifiée',
    onHold: 'Les virements sont suspendus',
  },
  paid: {
    title: 'Virement de %{amount} envoyé',
    message: 'Il peut mettre un ou deux jours ouvrés à apparaître.',
  },
  changeAccount: 'Changer de compte',
  verification: { start: 'Vérifier mon identité', badge: 'Identité vérifiée' },
  notices: {
    payout_refused: {
      title: 'Votre dernier virement a été refusé.',
      message: 'La somme vous a été recréditée. Relancez le virement ou utilisez un autre compte.',
    },
    payout_returned: {
      title: 'Votre banque a rejeté un virement.',
      message: 'La somme vous a été recréditée. Vérifiez que votre compte est toujours ouvert.',
    },
    verification_required: {
      title: 'Une vérification avant de vous payer.',
      message:
        'Notre prestataire de paiement demande une pièce d’identité, sur sa propre page. Hayon n’y a pas accès.',
    },
    verification_pending: {
      title: 'Votre identité est en cours de vérification.',
      message: 'Vous n’avez plus rien à faire. Nous vous prévenons dès que c’est terminé.',
    },
    verification_refused: {
      title: 'Votre identité n’a pas pu être vérifiée.',
      message: 'Vos gains restent dans votre porte-monnaie, et nous pouvons vous aider.',
    },
    account_suspended: {
      title: 'Votre compte est suspendu.',
      message:
        'Vos gains restent dans votre porte-monnaie jusqu’à ce que notre équipe les débloque.',
    },
    chargeback_open: {
      title: 'La banque d’un expéditeur a repris un paiement.',
      message: 'Ce gain reste en attente le temps que notre équipe l’examine. Nous vous écrirons.',
    },
  },
  history: {
    kinds: {
      earning: 'Livraison',
      cancellation_share: 'Annulation tardive',
      cover_claim: 'Indemnisation',
      credit_reversed: 'Retiré après un paiement contesté',
      credit_restored: 'Recrédité après un paiement contesté',
      payout_requested: 'Virement',
    },
    payoutStatuses: {
      pending: 'En cours',
      paid: 'Effectué',
      failed: 'Refusé et recrédité',
      returned: 'Rejeté par votre banque',
    },
    empty: 'Pas encore de gains',
    emptyHint: 'Transportez un colis sur un trajet déjà prévu. Le prix vous revient en entier.',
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
    ibanInvalid: 'Cet IBAN n’est pas valide. Vérifiez chaque caractère.',
    privacy:
      'Votre IBAN est transmis directement à notre prestataire de paiement. Hayon n’en garde que les quatre derniers caractères.',
    save: 'Enregistrer le compte',
    saved: 'Compte bancaire enregistré',
  },
};
