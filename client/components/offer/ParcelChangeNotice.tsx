import type { ReactNode } from 'react';

import type { PlannedParcel } from '@api/types.gen';
import { formatDoorHours } from '@/domain/door-hours';
import { formatVolume } from '@/domain/parcel-load';
import { describeStopAccess } from '@/domain/stop-access';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';
import type { TextKey } from '@/i18n/translate';
import { formatDimensions, formatRoute } from '@/lib/formatters';
import { ConflictNotice, type FieldChange } from '../ConflictNotice';

/** The terms that the sender changed while the driver was writing an offer. */
export function ParcelChangeNotice({
  title,
  before,
  after,
}: {
  title?: string;
  before: PlannedParcel;
  after: PlannedParcel;
}): ReactNode {
  const t = useTranslation();
  const formatters = useFormatters();
  const { formatDateRange, formatQuantity } = formatters;

  function compareField(
    labelKey: TextKey,
    formatField: (parcel: PlannedParcel) => string,
  ): FieldChange {
    return { label: t(labelKey), before: formatField(before), after: formatField(after) };
  }

  return (
    <ConflictNotice
      title={title ?? t('offers.parcelChanged')}
      changes={[
        compareField('offers.fields.title', (parcel) => parcel.title),
        compareField('offers.fields.route', ({ pickupTown, dropTown }) =>
          formatRoute(pickupTown, dropTown),
        ),
        compareField('offers.fields.dates', ({ windowStart, windowEnd }) =>
          formatDateRange(windowStart, windowEnd),
        ),
        compareField('offers.fields.weight', ({ weightKg }) => formatQuantity(weightKg, 'kg')),
        compareField('offers.fields.dimensions', formatDimensions),
        compareField('offers.fields.volume', ({ volumeM3 }) => formatVolume(volumeM3, formatters)),
        compareField('offers.fields.pickupHours', ({ pickup }) => formatDoorHours(pickup.hours, t)),
        compareField('offers.fields.dropHours', ({ drop }) => formatDoorHours(drop.hours, t)),
        compareField('offers.fields.pickupAccess', ({ pickup }) => describeStopAccess(pickup, t)),
        compareField('offers.fields.dropAccess', ({ drop }) => describeStopAccess(drop, t)),
        compareField('offers.fields.description', ({ description }) => description ?? ''),
      ]}
    />
  );
}
