import type { Marketplace } from '@api/types.gen';
import { formatDuration } from '@/lib/format';

interface LabelledDelay {
  label: string;
  parcelCount: number;
}

export function labelDelays(firstOffers: Marketplace['firstOffers']): LabelledDelay[] {
  const longestLimitMinutes = Math.max(...firstOffers.map(({ maxMinutes }) => maxMinutes ?? 0));
  return firstOffers.map(({ maxMinutes, parcelCount }) => ({
    label:
      maxMinutes === null
        ? `> ${formatDuration(longestLimitMinutes * 60)}`
        : `< ${formatDuration(maxMinutes * 60)}`,
    parcelCount,
  }));
}

/** Undefined when no parcel had an offer. */
export function findMedianDelay(
  firstOffers: Marketplace['firstOffers'],
): LabelledDelay | undefined {
  const totalCount = firstOffers.reduce((total, { parcelCount }) => total + parcelCount, 0);
  let cumulativeCount = 0;
  return labelDelays(firstOffers).find(({ parcelCount }) => {
    cumulativeCount += parcelCount;
    return cumulativeCount > totalCount / 2;
  });
}
