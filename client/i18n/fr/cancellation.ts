import type { cancellation as english } from '../en/cancellation';

export const cancellation: typeof english = {
  title: 'Annulation',
  policies: {
    unbooked: {
      title: 'L’annulation est gratuite.',
      message: 'Votre colis est retiré de la carte et les offres sont annulées.',
    },
    early: {
      title: 'Remboursement intégral.',
      message: 'L’annulation est gratuite jusqu’au %{deadline}.',
    },
    late: {
      title: 'Annulation tardive.',
      message: 'Elle était gratuite jusqu’au %{deadline}. Le conducteur conserve donc 20\u00A0%.',
    },
    no_show: {
      title: 'Remboursement intégral.',
      message: 'La date convenue est passée sans enlèvement.',
    },
    by_driver: {
      title: 'Cette livraison ne vous sera pas payée.',
      message: 'L’expéditeur est aussitôt prévenu et remboursé en totalité.',
    },
  },
  paid: 'Vous avez payé',
  driverShare: 'Part du conducteur',
  refund: 'Remboursement',
  reasonTitle: 'Pourquoi annulez-vous ?',
  reasons: {
    date_unsuitable: 'La date ne convient plus',
    plans_changed: 'Mes projets ont changé',
    other_transport: 'J’ai trouvé une autre solution',
    no_suitable_offer: 'Aucune offre ne me convient',
    driver_unreachable: 'Le conducteur est injoignable',
    driver_absent: 'Le conducteur n’est pas venu',
    trip_cancelled: 'Mon trajet est annulé',
    item_too_large: 'L’objet ne rentre pas',
    sender_unreachable: 'L’expéditeur est injoignable',
    other: 'Autre motif',
  },
  reasonMissing: 'Choisissez d’abord un motif.',
  otherReason: 'Votre motif',
  submit: { sender: 'Annuler cet envoi', driver: 'Annuler cette livraison' },
  unavailable: {
    title: 'L’annulation n’est plus possible',
    message: 'Le colis vient d’être enlevé, ou l’envoi est déjà annulé.',
  },
  done: {
    sender: 'Votre envoi est annulé',
    driver: 'La livraison est annulée',
    unbooked: 'Les conducteurs ne le voient plus. Vous pouvez le republier à tout moment.',
    refunded: 'Nous remboursons %{refund} sur votre carte. Cela peut prendre quelques jours.',
    senderTold: 'L’expéditeur est prévenu et remboursé. Merci de l’avoir signalé.',
  },
};
