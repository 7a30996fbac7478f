import type { ReactNode } from 'react';

import type { ParcelDetail } from '@api/types.gen';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Column, Row } from '@/components/Stack';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';
import { formatDimensions } from '@/lib/formatters';

interface ParcelHeadingProps {
  parcel: ParcelDetail;
  /** Known when the parcel was opened from a route search. */
  detourKm?: number;
}

export function ParcelHeading({ parcel, detourKm }: ParcelHeadingProps): ReactNode {
  const t = useTranslation();
  const { formatQuantity } = useFormatters();
  return (
    <Column gap="sm">
      <AppText role="heading" variant="title">
        {parcel.title}
      </AppText>
      <Row wrap gap="xs">
        {detourKm !== undefined && (
          <Badge
            tone="driver"
            label={t('parcelDetail.detour', {
              distance: formatQuantity(Math.round(detourKm), 'km'),
            })}
          />
        )}
        <Badge label={t('common.parcel.size', { sizeClass: parcel.sizeClass })} />
        <Badge label={formatDimensions(parcel)} />
        <Badge label={formatQuantity(parcel.weightKg, 'kg')} />
        {parcel.urgent && <Badge tone="error" icon="zap" label={t('common.parcel.urgent')} />}
        {parcel.fragile && <Badge tone="warning" label={t('common.parcel.fragile')} />}
      </Row>
    </Column>
  );
}
