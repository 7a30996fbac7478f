import type { statements as english } from '../en/statements';

export const statements: typeof english = {
  title: 'Relevés',
  earnedIn: 'Gagné en %{year}',
  changeYear: 'Année : %{year}',
  average: 'En moyenne',
  download: { year: 'Année en %{format}', month: 'Mois en %{format}' },
  monthSummary:
    'Vous avez gagné %{amount}. Le relevé détaille chaque livraison et chaque virement.',
  taxNotice: 'Ces gains sont peut-être à déclarer.',
  learnMore: 'En savoir plus',
  empty: 'Pas encore de relevé',
  emptyHint:
    'Dès votre première livraison, vous en trouverez un ici pour chaque mois et chaque année.',
};
