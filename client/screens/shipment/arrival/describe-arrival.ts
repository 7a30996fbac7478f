import type { Arrival } from '@api/types.gen';
import type { Translate } from '@/i18n/translate';
import { formatDuration, type Formatters } from '@/lib/formatters';

interface ArrivalFacts {
  arrival: Arrival;
  townName: string;
  driverName: string;
  ageMinutes: number;
  isStale: boolean;
}

export function describeArrival(
  { arrival, townName, driverName, ageMinutes, isStale }: ArrivalFacts,
  t: Translate,
  { formatQuantity, formatTime }: Formatters,
): { title: string; message: string } {
  const { approach, arrivalAt } = arrival;
  const kind = approach ? 'position' : 'time';
  const state = isStale ? 'stale' : 'current';
  const values = {
    name: driverName,
    town: townName,
    time: formatTime(arrivalAt),
    // The position is only accurate to a kilometre.
    distance: formatQuantity(Math.max(1, approach?.distanceKm ?? 0), 'km'),
    age:
      ageMinutes === 0
        ? t('onTheWay.justNow')
        : t('onTheWay.age', { duration: formatDuration(ageMinutes) }),
  };
  return {
    title: t(`onTheWay.arrival.${kind}.${state}.title`, values),
    message: t(`onTheWay.arrival.${kind}.${state}.message`, values),
  };
}
