import type { LegalPage } from '../legal-page.js';

export const PROHIBITED_ITEMS_PAGE: LegalPage = {
  en: () => ({
    title: 'Prohibited items',
    introduction: 'These cannot travel with Hayon, and are never covered.',
    sections: [
      {
        heading: 'Dangerous',
        items: [
          'Weapons, ammunition, explosives and fireworks',
          'Fuel, gas bottles, and machines whose tank has not been emptied',
          'Toxic, corrosive, infectious or radioactive substances, and damaged batteries',
        ],
      },
      {
        heading: 'Illegal or regulated',
        items: [
          'Drugs and prescription medicines',
          'Stolen or counterfeit goods, and protected species',
          'Tobacco or alcohol for resale, and waste',
        ],
      },
      {
        heading: 'Living or perishable',
        items: ['People, animals and human remains', 'Food that must be kept cold'],
      },
      {
        heading: 'Money and papers',
        items: ['Cash, bank cards, precious metals and stones', 'Identity documents'],
      },
      {
        heading: 'If in doubt',
        paragraphs: [
          'A driver can ask to see inside a parcel, and can cancel at no cost if it differs from the listing. Report a suspicious listing from its menu.',
        ],
      },
    ],
  }),
  fr: () => ({
    title: 'Objets interdits',
    introduction: 'Ces objets ne peuvent pas voyager avec Hayon, et ne sont jamais garantis.',
    sections: [
      {
        heading: 'Dangereux',
        items: [
          'Armes, munitions, explosifs et feux d’artifice',
          'Carburant, bouteilles de gaz et machines dont le réservoir n’est pas vidé',
          'Substances toxiques, corrosives, infectieuses ou radioactives, et batteries endommagées',
        ],
      },
      {
        heading: 'Illicites ou réglementés',
        items: [
          'Stupéfiants et médicaments sur ordonnance',
          'Biens volés ou contrefaits, et espèces protégées',
          'Tabac ou alcool destinés à la revente, et déchets',
        ],
      },
      {
        heading: 'Vivants ou périssables',
        items: ['Personnes, animaux et restes humains', 'Aliments à conserver au froid'],
      },
      {
        heading: 'Valeurs et papiers',
        items: [
          'Espèces, cartes bancaires, métaux précieux et pierres précieuses',
          'Pièces d’identité',
        ],
      },
      {
        heading: 'En cas de doute',
        paragraphs: [
          'Le conducteur peut demander à voir le contenu d’un colis, et annuler sans frais s’il diffère de l’annonce. Signalez une annonce suspecte depuis son menu.',
        ],
      },
    ],
  }),
};
