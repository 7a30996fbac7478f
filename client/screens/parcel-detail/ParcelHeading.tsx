import type { ReactNode } from 'react';

import type { ParcelDetail } from '@api/types.gen';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Column, Row } from '@/components/Stack';
import { getDetourBadge } from '@/domain/detour-badge';
import { describeLoad } from '@/domain/parcel-load';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';

interface ParcelHeadingProps {
  parcel: ParcelDetail;
  /** Known when the parcel was opened from a route search. */
  detour?: { minutes: number; km: number };
}

export function ParcelHeading({ parcel, detour }: ParcelHeadingProps): ReactNode {
  const t = useTranslation();
  const formatters = useFormatters();
  return (
    <Column gap="sm">
      <AppText role="heading" variant="title">
        {parcel.title}
      </AppText>
      <Row wrap gap="xs">
        {detour && <Badge {...getDetourBadge(detour.minutes, detour.km, t)} />}
        <Badge label={t('common.parcel.size', { sizeClass: parcel.sizeClass })} />
        <Badge label={describeLoad(parcel, t, formatters)} />
        {parcel.urgent && <Badge tone="error" icon="zap" label={t('common.parcel.urgent')} />}
        {parcel.fragile && <Badge tone="warning" label={t('common.parcel.fragile')} />}
      </Row>
    </Column>
  );
}
