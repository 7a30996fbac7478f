import type { ReactNode } from 'react';

import type { ParcelSummary } from '@api/types.gen';
import type { BadgeProps } from '@/domain/status-badge';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { useTranslation } from '@/hooks/useTranslation';
import { formatRoute } from '@/lib/formatters';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { Column, Row } from '../Stack';
import { ParcelThumbnail } from './ParcelThumbnail';

interface ParcelCardLayoutProps {
  photoId: string | null;
  preset: ParcelSummary['preset'];
  title: string;
  route: string;
  detail: string;
  priceCents?: number;
  badges: (BadgeProps | false | undefined)[];
  onPress?: () => void;
}

/** The card's layout alone, for a draft, which lacks most of a parcel's fields. */
export function ParcelCardLayout({
  photoId,
  preset,
  title,
  route,
  detail,
  priceCents,
  badges,
  onPress,
}: ParcelCardLayoutProps): ReactNode {
  const { formatEuros } = useFormatters();
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <Card padding="md" onPress={onPress}>
      <Row gap="md" align="flex-start">
        <ParcelThumbnail photoId={photoId} preset={preset} size={isNarrowScreen ? 64 : 96} />
        <Column grow gap="sm">
          <Column>
            <Row gap="sm" align="flex-start">
              <AppText grow variant="subheading" numberOfLines={2}>
                {title}
              </AppText>
              {priceCents !== undefined && (
                <AppText variant="subheading" weight="bold" color="accent" isTabular>
                  {formatEuros(priceCents)}
                </AppText>
              )}
            </Row>
            <AppText variant="small" weight="medium">
              {route}
            </AppText>
            <AppText variant="small" color="muted">
              {detail}
            </AppText>
          </Column>
          <Row wrap gap="xs">
            {badges.map((badge) => badge && <Badge key={badge.label} {...badge} />)}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

interface ParcelCardProps {
  parcel: ParcelSummary;
  /** Defaults to the suggested price. */
  priceCents?: number;
  /** Defaults to the dates and the weight. */
  detail?: string;
  /** Leads the badges: the detour, the status or the next action. */
  badge?: BadgeProps;
  onPress?: () => void;
}

/** The one card for a parcel, in every list and on the map. */
export function ParcelCard({
  parcel,
  priceCents,
  detail,
  badge,
  onPress,
}: ParcelCardProps): ReactNode {
  const t = useTranslation();
  const { formatDateRange, formatQuantity } = useFormatters();
  const { sizeClass } = parcel;
  const isOpen = parcel.status === 'published';
  return (
    <ParcelCardLayout
      photoId={parcel.photoId}
      preset={parcel.preset}
      title={parcel.title}
      route={formatRoute(parcel.pickupTown, parcel.dropTown)}
      detail={
        detail ??
        `${formatDateRange(parcel.windowStart, parcel.windowEnd)} · ${formatQuantity(parcel.weightKg, 'kg')}`
      }
      priceCents={priceCents ?? parcel.suggestedPriceCents}
      onPress={onPress}
      badges={[
        badge,
        { label: sizeClass, accessibilityLabel: t('common.parcel.size', { sizeClass }) },
        isOpen && parcel.urgent && { label: t('common.parcel.urgent'), tone: 'error', icon: 'zap' },
        isOpen && parcel.fragile && { label: t('common.parcel.fragile'), tone: 'warning' },
      ]}
    />
  );
}
