import { addMinutes } from 'date-fns/addMinutes';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { Timestamp } from '@api/types.gen';
import { getServerTime } from '@/api/server-time';
import { AppText } from '@/components/AppText';
import { Row } from '@/components/Stack';
import { Touchable } from '@/components/Touchable';
import { RADII, SPACING } from '@/constants/layout';
import { useFormatters } from '@/hooks/useFormatters';
import { useTheme } from '@/hooks/useTheme';
import { formatDuration } from '@/lib/formatters';

const DELAYS_IN_MINUTES = [15, 30, 45, 60, 90, 120, 150, 180, 240, 300, 360, 480];

interface ArrivalTimeOptionsProps {
  value: Timestamp | undefined;
  onChange: (arrivalAt: Timestamp) => void;
}

export function ArrivalTimeOptions({ value, onChange }: ArrivalTimeOptionsProps): ReactNode {
  const { formatTime } = useFormatters();
  const { accent, inputBorder } = useTheme();
  const { fontScale } = useWindowDimensions();
  const [startTime] = useState(() => roundToNearestMinutes(getServerTime(), { nearestTo: 5 }));
  const selectedStyle = { borderColor: accent.solid, backgroundColor: accent.solid };

  return (
    <Row wrap gap="sm" role="radiogroup">
      {DELAYS_IN_MINUTES.map((minuteCount) => {
        const arrivalAt = addMinutes(startTime, minuteCount).toISOString();
        const isSelected = arrivalAt === value;
        return (
          <Touchable
            key={minuteCount}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(arrivalAt)}
            style={[
              styles.option,
              { flexBasis: `${21 * fontScale}%` },
              isSelected ? selectedStyle : { borderColor: inputBorder },
            ]}
          >
            <AppText variant="subheading" color={isSelected ? 'onSolid' : 'text'} isTabular>
              {formatTime(arrivalAt)}
            </AppText>
            <AppText variant="caption" color={isSelected ? 'onSolid' : 'muted'}>
              {formatDuration(minuteCount)}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  option: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADII.button,
  },
});
