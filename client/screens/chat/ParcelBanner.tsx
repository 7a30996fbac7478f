import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Conversation } from '@api/types.gen';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { ParcelThumbnail } from '@/components/parcel/ParcelThumbnail';
import { Column, Row } from '@/components/Stack';
import { Touchable } from '@/components/Touchable';
import { SIZES, SPACING } from '@/constants/layout';
import { getStatusBadge } from '@/domain/status-badge';
import { useFormatters } from '@/hooks/useFormatters';
import { useOpenParcel } from '@/hooks/useOpenParcel';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { formatRoute } from '@/lib/formatters';

/** The parcel and its status, pinned above the thread. It opens the viewer's own screen for it. */
export function ParcelBanner({ conversation }: { conversation: Conversation }): ReactNode {
  const t = useTranslation();
  const { formatEuros } = useFormatters();
  const { border } = useTheme();
  const openParcel = useOpenParcel();
  const { parcel, viewerRole, agreedPriceCents } = conversation;
  const isBookedDriver = agreedPriceCents !== null;
  const hasOtherDriver = !isBookedDriver && !['published', 'cancelled'].includes(parcel.status);
  const badge = hasOtherDriver
    ? { label: t('chat.parcelTaken') }
    : getStatusBadge(parcel.status, t);
  const parcelRole = viewerRole === 'driver' && !isBookedDriver ? 'visitor' : viewerRole;

  return (
    <Touchable
      onPress={() => openParcel(parcel.id, parcelRole)}
      style={[styles.banner, { borderColor: border }]}
    >
      <ParcelThumbnail photoId={parcel.photoId} preset={parcel.preset} size={SIZES.touchTarget} />
      <Column grow>
        <Row gap="xs">
          <AppText variant="label" numberOfLines={1}>
            {parcel.title}
          </AppText>
          <AppText variant="label" style={styles.price}>
            · {formatEuros(agreedPriceCents ?? parcel.suggestedPriceCents)}
          </AppText>
        </Row>
        <AppText variant="caption" color="muted">
          {formatRoute(parcel.pickupTown, parcel.dropTown)}
        </AppText>
      </Column>
      <View style={styles.badge}>
        <Badge {...badge} />
      </View>
      <Icon name="chevron-right" size={18} color="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    borderBottomWidth: 1,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  price: { flexShrink: 0 },
  badge: { maxWidth: '40%' },
});
