import type { Locale } from '../../common/locale.js';
import type { StatementLineKind } from './statement.js';

const ENGLISH_TEXTS = {
  title: 'Earnings statement',
  driver: 'Account holder',
  issueDate: 'Date of issue',
  date: 'Date',
  kind: 'Type',
  reference: 'Reference',
  parcel: 'Parcel',
  pickupTown: 'From',
  dropTown: 'To',
  amount: 'Amount',
  earnedAmount: 'Of which earned',
  deliveryCount: 'Deliveries',
  openingBalance: 'Opening balance',
  earnings: 'Earned',
  transfers: 'Transferred to your bank',
  other: 'Other movements',
  closingBalance: 'Closing balance',
  noLines: 'Your wallet did not change in this period.',
  kinds: {
    earning: 'Delivery',
    cancellation_share: 'Late cancellation',
    credit_reversed: 'Earning withdrawn',
    credit_restored: 'Earning given back',
    payout_reversed: 'Returned by the bank',
    cover_claim: 'Cover claim',
    payout_requested: 'Transfer',
    payout_returned: 'Transfer refused',
    forfeit: 'Balance given up',
  } satisfies Record<StatementLineKind, string>,
  taxNotice:
    'You may have to declare these earnings, and to pay tax or social contributions on them: see impots.gouv.fr and urssaf.fr. Hayon deducts no fee and no tax from them.',
  createMailSubject: (year: number): string => `Your ${year} earnings statement`,
  createMailBody: (year: number, amount: string): string =>
    `You earned ${amount} with Hayon in ${year}. Your statement is attached, and is also in the app, under Wallet.`,
};

const FRENCH_TEXTS: typeof ENGLISH_TEXTS = {
  title: 'Relevé de gains',
  driver: 'Titulaire',
  issueDate: 'Date d’émission',
  date: 'Date',
  kind: 'Type',
  reference: 'Référence',
  parcel: 'Colis',
  pickupTown: 'Départ',
  dropTown: 'Arrivée',
  amount: 'Montant',
  earnedAmount: 'Dont gains',
  deliveryCount: 'Livraisons',
  openingBalance: 'Solde initial',
  earnings: 'Gains',
  transfers: 'Virements vers votre banque',
  other: 'Autres mouvements',
  closingBalance: 'Solde final',
  noLines: 'Aucun mouvement sur cette période.',
  kinds: {
    earning: 'Livraison',
    cancellation_share: 'Annulation tardive',
    credit_reversed: 'Gain retiré',
    credit_restored: 'Gain recrédité',
    payout_reversed: 'Renvoyé par la banque',
    cover_claim: 'Indemnisation',
    payout_requested: 'Virement',
    payout_returned: 'Virement refusé',
    forfeit: 'Solde abandonné',
  },
  taxNotice:
    'Vous devez peut-être déclarer ces gains, et payer des impôts ou des cotisations sociales\u00A0: consultez impots.gouv.fr et urssaf.fr. Hayon n’en déduit ni commission ni impôt.',
  createMailSubject: (year) => `Votre relevé de gains ${year}`,
  createMailBody: (year, amount) =>
    `Vous avez gagné ${amount} avec Hayon en ${year}. Votre relevé est en pièce jointe, et reste disponible dans l’application.`,
};

export const STATEMENT_TEXTS: Record<Locale, typeof ENGLISH_TEXTS> = {
  en: ENGLISH_TEXTS,
  fr: FRENCH_TEXTS,
};
