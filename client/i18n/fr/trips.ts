import type { trips as english } from '../en/trips';

export const trips: typeof english = {
  title: 'Remplir mon trajet',
  stops: {
    pickup: 'Récupérer · %{title}',
    delivery: 'Livrer · %{title}',
    expected: 'Prévu de %{startHour} h à %{endHour} h',
    late: 'En retard · prévu avant %{endHour} h',
  },
  noVehicle: {
    title: 'Que conduisez-vous ?',
    message: 'Indiquez votre véhicule pour savoir quels colis y tiennent ensemble.',
  },
  form: {
    title: 'Rentabilisez votre trajet',
    pitch:
      'Nous choisissons les colis qui rapportent le plus et tiennent ensemble dans votre véhicule.',
    reverse: 'Inverser le trajet',
    date: 'Jour du trajet',
    departure: 'Heure de départ',
    detour: 'Détour maximal',
    detourHint: 'Pour l’ensemble des nouveaux colis.',
    vehicle: 'Véhicule',
    submit: 'Préparer mon trajet',
  },
  plan: {
    summary: { one: '%{count} colis · +%{detour}', other: '%{count} colis · +%{detour}' },
    peakLoad: '%{vehicle} : jusqu’à %{load} sur %{limit}',
    peakLoadWithBookings: {
      one: '%{vehicle} : jusqu’à %{load} sur %{limit}, réservation comprise',
      other: '%{vehicle} : jusqu’à %{load} sur %{limit}, réservations comprises',
    },
    leave: 'Départ',
    arrive: 'Arrivée',
    booked: 'Réservé',
    remove: 'Retirer %{title}',
    restore: { one: 'Remettre le colis retiré', other: 'Remettre les %{count} colis retirés' },
    note: 'Horaires estimés, arrêts compris, hors trafic et pauses.',
    send: { one: 'Envoyer %{count} offre', other: 'Envoyer %{count} offres' },
  },
  price: {
    edit: 'Modifier votre prix pour %{title}, %{price}',
    label: 'Votre prix',
    hint: 'L’expéditeur suggère %{price}.',
    save: 'Valider ce prix',
  },
  notices: {
    late: '%{town} : vous arriveriez après l’heure convenue.',
    changeDeparture: 'Modifier mon départ',
    pendingOffers: {
      one: 'Vous avez une offre en attente ce jour-là. Si elle aboutit, la place ou le temps pourraient manquer.',
      other:
        'Vous avez %{count} offres en attente ce jour-là. Si elles aboutissent, la place ou le temps pourraient manquer.',
    },
    otherBookings: {
      one: 'Une de vos réservations n’a pas d’arrêt sur ce trajet. Sa place est gardée.',
      other: '%{count} de vos réservations n’ont pas d’arrêt sur ce trajet. Leur place est gardée.',
    },
    nextDay: {
      one: 'Ce trajet prévoit une livraison le lendemain.',
      other: 'Ce trajet prévoit %{count} livraisons le lendemain.',
    },
    parcelChanged:
      '« %{title} » a changé : aucune offre n’est partie, et votre trajet a été recalculé.',
  },
  nothingFits: {
    title: 'Aucun colis pour ce trajet',
    titleWithBookings: 'Aucun colis à ajouter à vos réservations',
    message: 'Essayez un autre jour, une autre heure ou un plus grand détour.',
    action: 'Modifier le trajet',
  },
  outcomes: {
    title: { one: '%{count} offre envoyée', other: '%{count} offres envoyées' },
    message: 'Nous vous prévenons dès qu’une réponse arrive.',
    noneTitle: 'Aucune offre envoyée',
    noneMessage: 'La situation a changé entre-temps.',
    sent: 'Envoyée',
    notSent: 'Échec',
    dateUnavailable: 'Plus disponible à ce moment-là.',
    openDeliveries: 'Voir mes livraisons',
  },
};
