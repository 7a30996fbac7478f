import { formatEuros, type Locale } from '../../../common/locale.js';
import { computeQuote, COVER_LEVELS_CENTS, MIN_PRICE_CENTS } from '../../parcels/rules/pricing.js';
import { CONFIRMATION_HOURS } from '../../parcels/rules/transitions.js';
import type { LegalPage } from '../legal-page.js';

const [BASE_LEVEL_CENTS, ...EXTENDED_LEVELS_CENTS] = COVER_LEVELS_CENTS;

function listExtendedLevels(locale: Locale): { level: string; fee: string }[] {
  return EXTENDED_LEVELS_CENTS.map((levelCents) => ({
    level: formatEuros(levelCents, locale),
    fee: formatEuros(computeQuote(MIN_PRICE_CENTS, levelCents).coverFeeCents, locale),
  }));
}

export const COVER_PAGE: LegalPage = {
  en: (operator) => ({
    title: 'What is covered',
    introduction: `Every delivery paid in the app is covered up to ${formatEuros(BASE_LEVEL_CENTS, 'en')} against loss, theft and damage, from the pickup code to the delivery code. The insurer is ${operator.insurer}.`,
    sections: [
      {
        heading: 'More cover',
        items: listExtendedLevels('en').map(({ level, fee }) => `Up to ${level}, for ${fee}`),
        paragraphs: [
          'Choose a level when you post. A claim pays the repair or the item’s second-hand value, and never more than that level.',
        ],
      },
      {
        heading: 'What is not covered',
        items: [
          'Prohibited items, and anything that the listing did not describe',
          'Marks and faults that were there before the pickup',
          'Damage caused by unsuitable packing',
          'An internal failure with no sign of a shock',
          'Delays, indirect losses and sentimental value',
          'A delivery paid outside the app',
        ],
      },
      {
        heading: 'How to claim',
        paragraphs: [
          `Open the shipment and choose “Report a problem”, before you confirm the delivery and within ${CONFIRMATION_HOURS} hours of it. Add photos, and keep a proof of the item’s value.`,
          'An agent compares the pickup and delivery photos and hears both parties. An approved amount goes to your Wallet.',
        ],
      },
    ],
  }),
  fr: (operator) => ({
    title: 'Ce que couvre la garantie',
    introduction: `Toute livraison payée dans l’application est garantie jusqu’à ${formatEuros(BASE_LEVEL_CENTS, 'fr')} contre la perte, le vol et les dommages, du code d’enlèvement au code de livraison. L’assureur est ${operator.insurer}.`,
    sections: [
      {
        heading: 'Étendre la garantie',
        items: listExtendedLevels('fr').map(({ level, fee }) => `Jusqu’à ${level}, pour ${fee}`),
        paragraphs: [
          'Choisissez un niveau en publiant l’annonce. L’indemnisation couvre la réparation ou la valeur d’occasion de l’objet, dans la limite de ce niveau.',
        ],
      },
      {
        heading: 'Exclusions',
        items: [
          'Les objets interdits, et tout ce que l’annonce ne décrivait pas',
          'Les marques et défauts antérieurs à l’enlèvement',
          'Les dommages dus à un emballage inadapté',
          'Une panne interne sans trace de choc',
          'Les retards, les pertes indirectes et la valeur sentimentale',
          'Une livraison payée hors de l’application',
        ],
      },
      {
        heading: 'Demander une indemnisation',
        paragraphs: [
          `Ouvrez l’envoi et choisissez « Signaler un problème », avant de confirmer la livraison et dans les ${CONFIRMATION_HOURS} heures qui la suivent. Ajoutez des photos, et gardez une preuve de la valeur de l’objet.`,
          'Un conseiller compare les photos de l’enlèvement et de la livraison, et entend les deux parties. La somme accordée est versée dans votre porte-monnaie.',
        ],
      },
    ],
  }),
};
