import type { alerts as english } from '../en/alerts';

export const alerts: typeof english = {
  new: 'Nouvelle alerte',
  create: 'Créer une alerte',
  edit: 'Modifier l’alerte',
  save: 'Enregistrer l’alerte',
  saved: 'Alerte enregistrée',
  deleted: 'Alerte supprimée',
  toggle: 'Alerte pour %{route}',
  actions: 'Actions pour %{route}',
  paused: 'En pause',
  corridor: 'Écart de %{km} km',
  noMatch: 'Aucun colis pour l’instant',
  matchCount: { one: '%{count} colis sur ce trajet', other: '%{count} colis sur ce trajet' },
  truncatedMatchCount: '%{count}+ colis sur ce trajet',
  addReturnTrip: 'Ajouter le trajet retour',
  delete: 'Supprimer l’alerte',
  deletion: {
    title: 'Supprimer cette alerte ?',
    message: 'Nous ne vous signalerons plus les nouveaux colis sur %{route}.',
  },
  empty: {
    title: 'Enregistrez vos trajets habituels pour être alerté.',
    message: 'Nous vous prévenons dès qu’un colis va dans votre direction.',
  },
  limit: {
    title: 'Vous avez %{count} alertes, le maximum.',
    message: 'Supprimez-en une pour en créer une autre.',
  },
  form: {
    weekdays: 'Vos jours de trajet',
    everyDayHint: 'Sans sélection, l’alerte vaut pour tous les jours.',
    weekdaysHint: 'Seulement les colis disponibles à partir de ces jours-là.',
    previewPrompt: 'Choisissez deux villes pour voir la zone couverte.',
    effectiveCorridor:
      'Les routes font des courbes : nous cherchons jusqu’à %{distance} de chaque côté de la ligne droite.',
  },
  everyDay: 'Tous les jours',
  weekdays: {
    monday: 'Lundi',
    tuesday: 'Mardi',
    wednesday: 'Mercredi',
    thursday: 'Jeudi',
    friday: 'Vendredi',
    saturday: 'Samedi',
    sunday: 'Dimanche',
  },
};
