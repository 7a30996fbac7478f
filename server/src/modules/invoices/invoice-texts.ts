import type { Locale } from '../../common/locale.js';

const ENGLISH_TEXTS = {
  titles: { invoice: 'Invoice', credit_note: 'Credit note' },
  seller: 'Issued by',
  customer: 'Billed to',
  issueDate: 'Date of issue',
  serviceDate: 'Date of the service',
  reference: 'Booking',
  description: 'Description',
  quantity: 'Quantity',
  unitPrice: 'Unit price excl. VAT',
  vatRate: 'VAT',
  serviceFee: 'Service fee for arranging a delivery',
  netTotal: 'Total excl. VAT',
  grossTotal: 'Total incl. VAT',
  collectedSums: 'Collected for others, and not invoiced by us',
  amount: 'Amount',
  price: 'Price of the delivery, for the driver',
  cover: 'Extended cover, for the insurer',
  paidTotal: 'Total paid by card',
  category: 'Type of transaction: supply of services.',
  describePayment: (date: string): string =>
    `Due and paid by card on ${date}. No discount for early payment.`,
  latePayment:
    'Late payment bears interest at three times the legal rate, and a fixed recovery charge of 40\u00A0€ (French Commercial Code, article L441-10).',
  describeCancellation: (number: string, date: string): string =>
    `Cancels invoice ${number} of ${date}, as the booking was cancelled. The receipt in the app shows what returns to your card.`,
};
type InvoiceTexts = typeof ENGLISH_TEXTS;

const FRENCH_TEXTS: InvoiceTexts = {
  titles: { invoice: 'Facture', credit_note: 'Avoir' },
  seller: 'Émetteur',
  customer: 'Client',
  issueDate: 'Date d’émission',
  serviceDate: 'Date de la prestation',
  reference: 'Réservation',
  description: 'Désignation',
  quantity: 'Quantité',
  unitPrice: 'Prix unitaire HT',
  vatRate: 'TVA',
  serviceFee: 'Frais de service pour la mise en relation',
  netTotal: 'Total HT',
  grossTotal: 'Total TTC',
  collectedSums: 'Sommes encaissées pour le compte de tiers, hors facture',
  amount: 'Montant',
  price: 'Prix de la livraison, pour le conducteur',
  cover: 'Garantie étendue, pour l’assureur',
  paidTotal: 'Total payé par carte',
  category: 'Nature de l’opération\u00A0: prestation de services.',
  describePayment: (date) =>
    `Échue et acquittée par carte le ${date}. Pas d’escompte pour paiement anticipé.`,
  latePayment:
    'Tout retard de paiement entraîne des pénalités de trois fois le taux d’intérêt légal et une indemnité forfaitaire de 40\u00A0€ pour frais de recouvrement (article L441-10 du Code de commerce).',
  describeCancellation: (number, date) =>
    `Annule la facture ${number} du ${date}, la réservation ayant été annulée. Le reçu, dans l’application, indique la somme remboursée sur votre carte.`,
};

export const INVOICE_TEXTS: Record<Locale, InvoiceTexts> = { en: ENGLISH_TEXTS, fr: FRENCH_TEXTS };
