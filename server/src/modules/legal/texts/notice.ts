import type { LegalPage } from '../legal-page.js';

export const NOTICE_PAGE: LegalPage = {
  en: (operator) => ({
    title: 'Legal notice',
    introduction: `Hayon is published by ${operator.name}, ${operator.legalForm}.`,
    sections: [
      {
        heading: 'Publisher',
        items: [
          operator.address,
          operator.registration,
          `VAT number: ${operator.vatNumber}`,
          `Director of publication: ${operator.director}`,
        ],
      },
      {
        heading: 'Contact',
        paragraphs: [
          `${operator.email}, ${operator.phone}`,
          'Use this address to report illegal content, or report the listing or the user in the app.',
        ],
      },
      { heading: 'Host', paragraphs: [operator.host] },
      {
        heading: 'Payments and cover',
        items: [`Payments: ${operator.paymentProvider}`, `Insurer: ${operator.insurer}`],
      },
      {
        heading: 'Consumer mediator',
        paragraphs: [
          operator.mediator,
          'Mediation is free, and open to you once a written complaint to us has not settled the matter.',
        ],
      },
    ],
  }),
  fr: (operator) => ({
    title: 'Mentions légales',
    introduction: `Hayon est édité par ${operator.name}, ${operator.legalForm}.`,
    sections: [
      {
        heading: 'Éditeur',
        items: [
          operator.address,
          operator.registration,
          `Numéro de TVA : ${operator.vatNumber}`,
          `Direction de la publication : ${operator.director}`,
        ],
      },
      {
        heading: 'Contact',
        paragraphs: [
          `${operator.email}, ${operator.phone}`,
          'Pour signaler un contenu illicite, écrivez à cette adresse, ou signalez l’annonce ou l’utilisateur dans l’application.',
        ],
      },
      { heading: 'Hébergeur', paragraphs: [operator.host] },
      {
        heading: 'Paiements et garantie',
        items: [`Paiements : ${operator.paymentProvider}`, `Assureur : ${operator.insurer}`],
      },
      {
        heading: 'Médiateur de la consommation',
        paragraphs: [
          operator.mediator,
          'La médiation est gratuite. Vous pouvez y recourir si une réclamation écrite auprès de nous n’a pas abouti.',
        ],
      },
    ],
  }),
};
