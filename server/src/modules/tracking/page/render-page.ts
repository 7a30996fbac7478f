import { MARKET_TIME_ZONE } from '../../../common/calendar.js';
import type { Locale } from '../../../common/locale.js';
import { formatMarketTime } from '../../driver-positions/arrival-time.js';
import type { ArrivalTimes } from '../../driver-positions/arrivals.service.js';
import { countItems } from '../../parcels/rules/item-size.js';
import { formatAppointment } from '../../parcels/schedule-texts.js';
import type { TrackedDelivery } from '../tracking-links.service.js';
import { renderDeliveryTemplate, renderEndedTemplate } from './templates.js';
import { PAGE_TEXTS } from './texts.js';

const LANGUAGE_TAGS: Record<Locale, string> = { en: 'en-GB', fr: 'fr-FR' };
const DAY_FORMAT = { weekday: 'long', day: 'numeric', month: 'long' } as const;
const DAY_AND_TIME_FORMAT = { ...DAY_FORMAT, hour: '2-digit', minute: '2-digit' } as const;

interface ProgressStep {
  title: string;
  detail?: string;
  isDone?: boolean;
  isCurrent?: boolean;
}

/** The template receives only these fields: no address, phone number, price or other code. */
export function renderDeliveryPage(
  delivery: TrackedDelivery,
  photoUrl: string,
  locale: Locale,
): string {
  const { stopName, parcel, driver, vehicle, pickedUpAt } = delivery;
  const texts = PAGE_TEXTS[locale];
  const code = findPendingCode(delivery);
  const dimensions = `${parcel.lengthCm} × ${parcel.widthCm} × ${parcel.heightCm}\u00A0cm`;
  const itemCount = countItems(parcel.items);
  const size = itemCount > 1 ? `${itemCount} ${texts.items}` : dimensions;
  return renderDeliveryTemplate({
    locale,
    texts,
    heading: delivery.isPickupMissed
      ? texts.missedPickup
      : texts.headings[stopName][pickedUpAt ? 'pickedUp' : 'booked'],
    arrival: delivery.arrival && describeArrival(delivery.arrival, locale),
    code: code && { ...texts.codes[stopName], digits: [...code] },
    item: {
      title: parcel.title,
      measurements: `${size} · ${parcel.weightKg.toLocaleString(locale)}\u00A0kg`,
      photoUrl: parcel.photoIds.length > 0 ? photoUrl : undefined,
    },
    driver: {
      name: driver.displayName,
      vehicle: driver.vehicleType && texts.vehicles[driver.vehicleType],
      vehicleIdentity: [vehicle?.model, vehicle?.color, vehicle?.plate].filter(Boolean).join(' · '),
    },
    steps: listProgressSteps(delivery, locale),
  });
}

export function renderEndedPage(locale: Locale): string {
  return renderEndedTemplate({ locale, texts: PAGE_TEXTS[locale] });
}

function describeArrival(
  { arrivalAt, updatedAt, isStale }: ArrivalTimes,
  locale: Locale,
): { heading: string; detail: string } {
  const texts = PAGE_TEXTS[locale].arrival[isStale ? 'stale' : 'current'];
  return {
    heading: `${texts.heading} ${formatMarketTime(arrivalAt)}`,
    detail: `${texts.detail} ${formatMarketTime(updatedAt)}`,
  };
}

/** Returns the code of the link's own stop, until that handover has happened. */
function findPendingCode({ stopName, parcel, pickedUpAt }: TrackedDelivery): string | undefined {
  if (stopName === 'drop') {
    return parcel.deliveryCode;
  }
  return pickedUpAt ? undefined : parcel.pickupCode;
}

function listProgressSteps(
  { parcel, pickedUpAt, isPickupMissed }: TrackedDelivery,
  locale: Locale,
): ProgressStep[] {
  const texts = PAGE_TEXTS[locale];
  const formatDate = (date: Date, format: Intl.DateTimeFormatOptions): string =>
    date.toLocaleString(LANGUAGE_TAGS[locale], { ...format, timeZone: MARKET_TIME_ZONE });
  const isPickedUp = pickedUpAt !== undefined;
  return [
    { title: texts.booked, isDone: true },
    {
      title: `${texts.pickup} · ${parcel.pickup.townName}`,
      detail: isPickedUp
        ? `${texts.collectedOn} ${formatDate(pickedUpAt, DAY_AND_TIME_FORMAT)}`
        : `${isPickupMissed ? texts.wasPlannedFor : texts.plannedFor} ${formatAppointment(parcel.pickupDate, parcel.pickupSlot, locale)}`,
      isDone: isPickedUp,
      isCurrent: !isPickedUp,
    },
    {
      title: `${texts.delivery} · ${parcel.drop.townName}`,
      detail: isPickupMissed ? undefined : describeDelivery(parcel, locale),
      isCurrent: isPickedUp,
    },
  ];
}

function describeDelivery(parcel: TrackedDelivery['parcel'], locale: Locale): string {
  const { deliveryPlannedFor, expectedBy } = PAGE_TEXTS[locale];
  return parcel.deliveryDate
    ? `${deliveryPlannedFor} ${formatAppointment(parcel.deliveryDate, parcel.deliverySlot, locale)}`
    : `${expectedBy} ${formatAppointment(parcel.windowEnd, null, locale)}`;
}
