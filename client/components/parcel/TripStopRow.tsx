import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { TripStop } from '@api/types.gen';
import { SIZES, SPACING } from '@/constants/layout';
import { useTranslation } from '@/hooks/useTranslation';
import { AppText } from '../AppText';
import { Column, Row } from '../Stack';
import { TimelineStep } from '../Timeline';
import { Touchable } from '../Touchable';
import { ParcelThumbnail } from './ParcelThumbnail';

const MIN_WIDTH_FOR_THUMBNAIL = 340;

interface TripStopRowProps extends PropsWithChildren {
  stop: TripStop & { addressLine?: string };
  /** Follows the town, such as a price or a badge. */
  detail?: ReactNode;
  isLast?: boolean;
  onPress: () => void;
}

/** One stop of a trip. `children` is a control at the end of the row. */
export function TripStopRow({
  stop: { action, townName, addressLine, parcel },
  detail,
  isLast,
  onPress,
  children,
}: TripStopRowProps): ReactNode {
  const t = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  return (
    <TimelineStep marker={action === 'pickup' ? 'ring' : 'dot'} line={isLast ? undefined : 'solid'}>
      <Row align="flex-start">
        <Touchable onPress={onPress} style={styles.stop}>
          {width / fontScale >= MIN_WIDTH_FOR_THUMBNAIL && (
            <ParcelThumbnail
              photoId={parcel.photoId}
              preset={parcel.preset}
              size={SIZES.touchTarget}
            />
          )}
          <Column grow>
            <Row gap="sm" align="flex-start">
              <AppText grow variant="subheading">
                {townName}
              </AppText>
              {detail}
            </Row>
            {addressLine ? <AppText variant="small">{addressLine}</AppText> : null}
            <AppText variant="small" color="muted" numberOfLines={2}>
              {t(`trips.stops.${action}`, { title: parcel.title })}
            </AppText>
          </Column>
        </Touchable>
        {children}
      </Row>
    </TimelineStep>
  );
}

const styles = StyleSheet.create({
  stop: { flex: 1, minHeight: SIZES.touchTarget, flexDirection: 'row', gap: SPACING.md },
});
