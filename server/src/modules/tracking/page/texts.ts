import { type Locale, TAGLINE } from '../../../common/locale.js';

const ENGLISH_TEXTS = {
  pageTitle: 'Follow your delivery · Hayon',
  otherLanguage: { locale: 'fr', name: 'Français' },
  tagline: TAGLINE.en,
  headings: {
    pickup: { booked: 'A driver is coming to collect it', pickedUp: 'Collected. Thank you!' },
    drop: { booked: 'A delivery is booked for you', pickedUp: "It's on its way to you" },
  },
  codes: {
    pickup: {
      label: 'Pickup code',
      hint: 'Hand the item over only to the driver who shows you this code.',
    },
    drop: {
      label: 'Delivery code',
      hint: 'Give it to the driver in person, once you have the item. Never by phone or message.',
    },
  },
  arrival: {
    current: { heading: 'Arriving around', detail: 'Your driver is on the way · updated at' },
    stale: { heading: 'Was expected around', detail: 'No news from your driver since' },
  },
  driver: 'Your driver',
  items: 'items',
  vehicles: { car: 'Car', estate: 'Estate car', small_van: 'Small van', large_van: 'Large van' },
  progress: 'Progress',
  refresh: 'Refresh',
  booked: 'Driver booked',
  pickup: 'Pickup',
  delivery: 'Delivery',
  plannedFor: 'Planned for',
  wasPlannedFor: 'Was planned for',
  deliveryPlannedFor: 'Planned for',
  missedPickup: 'The pickup is overdue. Ask the sender for news.',
  collectedOn: 'Collected on',
  expectedBy: 'Expected by',
  privacy: 'This link is just for you. It stops working after the delivery.',
  ended: {
    heading: 'This link has ended',
    message:
      'The delivery is over, or the sender turned the link off. If you are still expecting a driver, ask the sender for a new one.',
  },
};

type PageTexts = typeof ENGLISH_TEXTS;

const FRENCH_TEXTS: PageTexts = {
  pageTitle: 'Suivez votre livraison · Hayon',
  otherLanguage: { locale: 'en', name: 'English' },
  tagline: TAGLINE.fr,
  headings: {
    pickup: {
      booked: 'Un conducteur vient chercher le colis',
      pickedUp: 'Colis enlevé. Merci\u00A0!',
    },
    drop: { booked: 'Une livraison est prévue pour vous', pickedUp: 'Votre colis est en route' },
  },
  codes: {
    pickup: {
      label: 'Code d’enlèvement',
      hint: 'Ne remettez le colis qu’au conducteur qui vous présente ce code.',
    },
    drop: {
      label: 'Code de livraison',
      hint: 'Donnez-le au conducteur en personne, une fois le colis reçu. Jamais par téléphone ni par message.',
    },
  },
  arrival: {
    current: { heading: 'Arrivée vers', detail: 'Votre conducteur est en route · mis à jour à' },
    stale: {
      heading: 'L’arrivée était prévue vers',
      detail: 'Sans nouvelles du conducteur depuis',
    },
  },
  driver: 'Votre conducteur',
  items: 'objets',
  vehicles: { car: 'Voiture', estate: 'Break', small_van: 'Fourgonnette', large_van: 'Fourgon' },
  progress: 'Suivi',
  refresh: 'Actualiser',
  booked: 'Conducteur confirmé',
  pickup: 'Enlèvement',
  delivery: 'Livraison',
  plannedFor: 'Prévu le',
  wasPlannedFor: 'Était prévu le',
  deliveryPlannedFor: 'Prévue le',
  missedPickup: 'L’enlèvement est en retard. Contactez l’expéditeur.',
  collectedOn: 'Effectué le',
  expectedBy: 'Attendue d’ici le',
  privacy: 'Ce lien vous est réservé. Il expire après la livraison.',
  ended: {
    heading: 'Ce lien a expiré',
    message:
      'La livraison est terminée, ou l’expéditeur a désactivé le lien. Si vous attendez toujours un conducteur, demandez un nouveau lien à l’expéditeur.',
  },
};

export const PAGE_TEXTS: Record<Locale, PageTexts> = { en: ENGLISH_TEXTS, fr: FRENCH_TEXTS };
