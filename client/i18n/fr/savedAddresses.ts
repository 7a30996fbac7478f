import type { savedAddresses as english } from '../en/savedAddresses';

export const savedAddresses: typeof english = {
  title: 'Mes adresses',
  empty: 'Une seule saisie suffit',
  emptyHint:
    'Domicile, boutique… Enregistrez une adresse avec son étage et ses horaires, et réutilisez-la en un geste.',
  add: 'Ajouter une adresse',
  new: 'Nouvelle adresse',
  edit: 'Modifier l’adresse',
  name: 'Nom',
  namePlaceholder: 'Domicile, boutique…',
  address: 'Adresse',
  saved: 'Adresse enregistrée',
  notSaved: 'L’adresse n’a pas été enregistrée',
  conflict:
    'Cette adresse a été modifiée sur un autre appareil. Enregistrer remplace ces changements.',
  delete: 'Supprimer cette adresse',
  deleteTitle: 'Supprimer cette adresse ?',
  deleteMessage: 'Les colis qui l’utilisent déjà ne changent pas.',
  deleted: 'Adresse supprimée',
};
