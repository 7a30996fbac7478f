import type { ParcelDetail, ParcelItem } from '@api/types.gen';
import type { Translate } from '@/i18n/translate';
import { formatDimensions, type Formatters } from '@/lib/formatters';

export type Measurements = Pick<ParcelItem, 'lengthCm' | 'widthCm' | 'heightCm' | 'weightKg'>;

/** Volumes show two decimals, so a smaller one would read as zero. */
const MIN_SHOWN_VOLUME_M3 = 0.01;

/** "120 × 80 × 75 cm · 38 kg". */
export function describeUnit(unit: Measurements, { formatQuantity }: Formatters): string {
  return `${formatDimensions(unit)} · ${formatQuantity(unit.weightKg, 'kg')}`;
}

export function formatVolume(volumeM3: number, { formatQuantity }: Formatters): string {
  return formatQuantity(Math.max(volumeM3, MIN_SHOWN_VOLUME_M3), 'm³');
}

/** "5 items · 1.9 m³ · 50 kg", or the measurements of a single item. */
export function describeLoad(
  parcel: Measurements & Pick<ParcelDetail, 'itemCount' | 'volumeM3'>,
  t: Translate,
  formatters: Formatters,
): string {
  if (parcel.itemCount === 1) {
    return describeUnit(parcel, formatters);
  }
  return [
    t('posting.item.count', { count: parcel.itemCount }),
    formatVolume(parcel.volumeM3, formatters),
    formatters.formatQuantity(parcel.weightKg, 'kg'),
  ].join(' · ');
}
