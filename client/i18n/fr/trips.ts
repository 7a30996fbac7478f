import type { trips as english } from '../en/trips';

export const trips: typeof english = {
  title: 'Remplir mon trajet',
  stops: { pickup: 'Récupérer · %{title}', delivery: 'Livrer · %{title}' },
  noVehicle: {
    title: 'Que conduisez-vous ?',
    message: 'Il nous faut votre véhicule pour savoir quels colis y tiennent ensemble.',
    action: 'Ajouter mon véhicule',
  },
  form: {
    title: 'Rentabilisez le trajet',
    pitch:
      'Nous choisissons les colis qui rapportent le plus et tiennent ensemble dans votre véhicule.',
    reverse: 'Inverser le trajet',
    date: 'Jour du trajet',
    detour: 'Détour maximal',
    detourHint: 'Pour l’ensemble des arrêts.',
    vehicle: 'Véhicule',
    submit: 'Préparer mon trajet',
  },
  plan: {
    summary: { one: '%{count} colis · +%{detour}', other: '%{count} colis · +%{detour}' },
    peakLoad:
      '%{vehicle}, au plus chargé : %{volume} sur %{maxVolume} · %{weight} sur %{maxWeight}',
    leave: 'Départ : %{place}',
    arrive: 'Arrivée : %{place}',
    remove: 'Retirer %{title}',
    restore: { one: 'Remettre le colis retiré', other: 'Remettre les %{count} colis retirés' },
    note: 'Les offres partent au prix suggéré par chaque expéditeur. Distances estimées à vol d’oiseau.',
    send: { one: 'Envoyer %{count} offre', other: 'Envoyer %{count} offres' },
  },
  nothingFits: {
    title: 'Aucun colis pour ce trajet',
    message:
      'Essayez un autre jour ou un plus grand détour. De nouveaux colis peuvent arriver à tout moment.',
    action: 'Modifier le trajet',
  },
  outcomes: {
    title: { one: '%{count} offre envoyée', other: '%{count} offres envoyées' },
    message: 'Chaque expéditeur répond de son côté. Nous vous prévenons aussitôt.',
    noneTitle: 'Aucune offre envoyée',
    noneMessage: 'La situation a changé entre-temps.',
    sent: 'Envoyée',
    notSent: 'Échec',
    dateUnavailable: 'Plus disponible ce jour-là.',
    openDeliveries: 'Voir mes livraisons',
  },
};
