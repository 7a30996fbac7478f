import type { invoices as english } from '../en/invoices';

export const invoices: typeof english = {
  title: 'Factures',
  kinds: { invoice: 'Facture %{number}', credit_note: 'Avoir %{number}' },
  empty: 'Pas encore de facture',
  emptyHint: 'À chaque livraison réservée, la facture des frais de service apparaît ici.',
  loadFailed: 'Impossible de charger votre facture.',
  billing: {
    title: 'Infos de facturation',
    introduction:
      'Elles figureront sur vos prochaines factures. Celles déjà émises ne changent pas.',
    companyName: 'Raison sociale',
    fullName: 'Prénom et nom',
    addressLine: 'Numéro et rue',
    postcode: 'Code postal',
    town: 'Ville',
    vatNumber: 'Numéro de TVA',
    vatNumberHint: 'Le numéro d’entreprise de votre profil y figure aussi.',
    saved: 'Coordonnées enregistrées',
  },
};
