import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { IconName } from '@/constants/icons';
import { RADII, SIZES, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Column, Row } from '../Stack';
import { Touchable } from '../Touchable';

const TIME_WIDTH = 42;
const MARKER_SIZE = 24;
/** With less than this for the time, the marker and the texts, the controls move below them. */
const MIN_STOP_WIDTH = 168;

interface TripStopRowProps extends PropsWithChildren {
  time: string | null;
  isLate?: boolean;
  /** The stop's number on the map, or an icon for a stop without one. */
  marker: number | IconName;
  title: string;
  /** Lines under the title. Empty ones are left out. */
  details: string[];
  onPress?: () => void;
}

/** One timed stop of a trip. `children` are badges or controls at the end of the row. */
export function TripStopRow({
  time,
  isLate,
  marker,
  title,
  details,
  onPress,
  children,
}: TripStopRowProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const stopStyle = [styles.stop, { flexBasis: MIN_STOP_WIDTH * fontScale }];
  const content = (
    <>
      <Row gap="sm">
        <AppText
          variant="label"
          color={isLate ? 'warning' : 'text'}
          isTabular
          style={{ minWidth: TIME_WIDTH * fontScale }}
        >
          {time}
        </AppText>
        <StopMarker marker={marker} />
      </Row>
      <Column grow>
        <AppText variant="subheading">{title}</AppText>
        {details.filter(Boolean).map((detail) => (
          <AppText key={detail} variant="small" color="muted" numberOfLines={2}>
            {detail}
          </AppText>
        ))}
      </Column>
    </>
  );
  return (
    <Row wrap justify="flex-end" style={styles.row}>
      {onPress ? (
        <Touchable onPress={onPress} style={stopStyle}>
          {content}
        </Touchable>
      ) : (
        <Row accessible align="flex-start" style={stopStyle}>
          {content}
        </Row>
      )}
      {children}
    </Row>
  );
}

function StopMarker({ marker }: Pick<TripStopRowProps, 'marker'>): ReactNode {
  const { accent, subtle } = useTheme();
  const isNumber = typeof marker === 'number';
  return (
    <Column
      align="center"
      justify="center"
      style={[styles.marker, { backgroundColor: isNumber ? accent.solid : subtle }]}
    >
      {isNumber ? (
        <AppText variant="caption" weight="bold" color="onSolid" allowFontScaling={false}>
          {marker}
        </AppText>
      ) : (
        <Icon name={marker} size={13} color="muted" />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: SPACING.xs },
  stop: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.sm,
  },
  marker: { width: MARKER_SIZE, height: MARKER_SIZE, borderRadius: RADII.pill },
});
