import { countCalendarDays } from '../../common/calendar.js';
import type { Locale, LocalizedText } from '../../common/locale.js';
import type { ParcelRow } from '../../database/schema/parcels.js';
import type { Notification } from '../notifications/notification.js';
import { getSenderRecipient } from '../parcels/parcels.notifications.js';

/** A shorter window misses the drivers who make their trip once a week. */
const RECOMMENDED_WINDOW_DAYS = 7;

export function createNoOfferReminder(parcel: ParcelRow): Notification {
  const formatSuggestions = (locale: Locale): string =>
    new Intl.ListFormat(locale, { type: 'disjunction' }).format(
      listSuggestions(parcel).map((suggestion) => suggestion[locale]),
    );
  return {
    ...getSenderRecipient(parcel),
    group: 'offers',
    texts: {
      en: {
        title: 'No offer yet',
        body: `To find a driver for “${parcel.title}”, try ${formatSuggestions('en')}.`,
      },
      fr: {
        title: 'Pas encore d’offre',
        body: `Pour trouver un conducteur pour «\u00A0${parcel.title}\u00A0», essayez ${formatSuggestions('fr')}.`,
      },
    },
  };
}

export function createLapseReminder(parcel: ParcelRow): Notification {
  return {
    ...getSenderRecipient(parcel),
    group: 'offers',
    texts: {
      en: {
        title: 'Your dates have passed',
        body: `Drivers no longer see “${parcel.title}”. Choose new dates to list it again.`,
      },
      fr: {
        title: 'Vos dates sont passées',
        body: `Les conducteurs ne voient plus «\u00A0${parcel.title}\u00A0». Choisissez de nouvelles dates.`,
      },
    },
  };
}

function listSuggestions({
  photoIds,
  windowStart,
  windowEnd,
  pickup,
  drop,
}: ParcelRow): LocalizedText[] {
  const suggestions: LocalizedText[] = [];
  if (photoIds.length === 0) {
    suggestions.push({ en: 'adding a photo', fr: 'd’ajouter une photo' });
  }
  if (countCalendarDays(windowStart, windowEnd) < RECOMMENDED_WINDOW_DAYS) {
    suggestions.push({ en: 'allowing more days', fr: 'd’élargir les dates' });
  }
  if (pickup.hours.length > 0 || drop.hours.length > 0) {
    suggestions.push({ en: 'opening more hours', fr: 'd’ajouter des créneaux' });
  }
  return [...suggestions, { en: 'raising the price', fr: 'd’augmenter le prix' }];
}
