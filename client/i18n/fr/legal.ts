import type { legal as english } from '../en/legal';

export const legal: typeof english = {
  title: 'Informations légales',
  pages: {
    terms: 'Conditions d’utilisation',
    privacy: 'Confidentialité',
    cover: 'Ce que couvre la garantie',
    'prohibited-items': 'Objets interdits',
    'delete-account': 'Supprimer votre compte',
    notice: 'Mentions légales',
  },
  acceptance: 'En continuant, vous acceptez nos conditions.',
  termsLink: 'Conditions',
  noBrowser: 'Impossible d’ouvrir cette page',
};
