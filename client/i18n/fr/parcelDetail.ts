import type { parcelDetail as english } from '../en/parcelDetail';

export const parcelDetail: typeof english = {
  title: 'Colis',
  addressesHidden: 'Adresses exactes après réservation',
  saving: 'Environ %{saving} de CO₂ évités',
  shipmentCount: { one: '%{count} envoi', other: '%{count} envois' },
  description: 'Le mot de l’expéditeur',
  suggested: 'Suggéré',
  findOthers: 'Voir d’autres colis',
  report: 'Signaler ce colis',
  vehicle: {
    fits: 'Tient dans votre véhicule',
    exceeds: 'Dépasse la capacité de votre véhicule',
    unknown: 'Est-ce que ça rentre ?',
    add: 'Ajoutez votre véhicule pour le savoir',
  },
  own: {
    title: 'C’est votre colis.',
    message: 'Les conducteurs le voient ainsi.',
    action: 'Voir mon envoi',
  },
  booked: {
    title: 'Ce colis vous est confié.',
    message: 'Tout est sur votre feuille de route.',
    action: 'Voir la feuille de route',
  },
  reserved: {
    title: 'Retenu pour un autre conducteur.',
    message: 'Il redevient disponible si l’expéditeur ne paie pas à temps.',
  },
  offer: {
    open: 'Faire une offre',
    price: 'Votre prix',
    priceHint: 'Vous en recevez la totalité',
    send: 'Envoyer l’offre',
    sent: 'Offre envoyée',
  },
  ownOffer: {
    pending: {
      title: 'Vous avez proposé %{price}',
      message: 'Nous vous prévenons dès que l’expéditeur répond.',
    },
    accepted: {
      title: 'Votre offre de %{price} est acceptée.',
      message: 'La feuille de route arrive dès que l’expéditeur a payé.',
    },
    declined: {
      title: 'Votre offre de %{price} a été refusée.',
      message: 'Vous pouvez en faire une autre.',
    },
    expired: {
      title: 'Votre offre de %{price} a expiré.',
      message: 'Relisez l’annonce avant d’en faire une autre.',
    },
  },
  withdraw: {
    action: 'Retirer mon offre',
    title: 'Retirer votre offre ?',
    message:
      'L’expéditeur sera prévenu. Vous pourrez en refaire une tant que le colis est disponible.',
    confirm: 'Retirer',
    keep: 'Garder mon offre',
    done: 'Offre retirée',
  },
  block: 'Bloquer %{name}',
};
