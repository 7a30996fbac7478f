import { formatEuros, type Locale } from '../../common/locale.js';
import type { ParcelRow } from '../../database/schema/parcels.js';
import type { Notification } from '../notifications/notification.js';
import type { Leg } from '../routing/network/link-cost.js';

export function createAlertMatchNotification(
  userId: string,
  parcel: ParcelRow,
  detour: Leg,
): Notification {
  return createParcelNotification(userId, parcel, detour, {
    en: 'New parcel on your route',
    fr: 'Nouveau colis sur votre trajet',
  });
}

export function createOneParcelSummaryNotification(
  userId: string,
  parcel: ParcelRow,
  detour: Leg,
): Notification {
  return createParcelNotification(userId, parcel, detour, {
    en: 'A parcel for your trip tomorrow',
    fr: 'Un colis pour votre trajet de demain',
  });
}

export function createSummaryNotification(
  userId: string,
  parcelCount: number,
  highestPriceCents: number,
): Notification {
  return {
    userId,
    group: 'alerts',
    path: 'alerts',
    texts: {
      en: {
        title: `${parcelCount} parcels for your trip tomorrow`,
        body: `They are along your route, and pay up to ${formatEuros(highestPriceCents, 'en')}.`,
      },
      fr: {
        title: `${parcelCount} colis pour votre trajet de demain`,
        body: `Ils sont sur votre route et rapportent jusqu’à ${formatEuros(highestPriceCents, 'fr')}.`,
      },
    },
  };
}

function createParcelNotification(
  userId: string,
  parcel: ParcelRow,
  detour: Leg,
  titles: Record<Locale, string>,
): Notification {
  const summary = `${parcel.title} · ${parcel.pickup.townName} → ${parcel.drop.townName}`;
  const detourTexts = describeDetour(detour);
  const createText = (locale: Locale): { title: string; body: string } => ({
    title: titles[locale],
    body: `${summary} · ${formatEuros(parcel.suggestedPriceCents, locale)} · ${detourTexts[locale]}`,
  });
  return {
    userId,
    group: 'alerts',
    path: `parcels/${parcel.id}`,
    texts: { en: createText('en'), fr: createText('fr') },
  };
}

function describeDetour({ durationMinutes, distanceKm }: Leg): Record<Locale, string> {
  const minutes = Math.round(durationMinutes);
  if (minutes === 0) {
    return { en: 'no detour', fr: 'sans détour' };
  }
  const duration =
    minutes < 60
      ? `${minutes} min`
      : `${Math.floor(minutes / 60)} h ${String(minutes % 60).padStart(2, '0')}`;
  const roundedKm = Math.round(distanceKm);
  const amount = roundedKm === 0 ? `+${duration}` : `+${duration}, ${roundedKm} km`;
  return { en: `detour ${amount}`, fr: `détour ${amount}` };
}
