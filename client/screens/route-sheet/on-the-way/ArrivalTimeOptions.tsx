import { addMinutes } from 'date-fns/addMinutes';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Timestamp } from '@api/types.gen';
import { getServerTime } from '@/api/server-time';
import { ChoiceCell } from '@/components/schedule/ChoiceCell';
import { Row } from '@/components/Stack';
import { useFormatters } from '@/hooks/useFormatters';
import { formatDuration } from '@/lib/formatters';

const DELAYS_IN_MINUTES = [15, 30, 45, 60, 90, 120, 150, 180, 240, 300, 360, 480];

interface ArrivalTimeOptionsProps {
  value: Timestamp | undefined;
  onChange: (arrivalAt: Timestamp) => void;
}

export function ArrivalTimeOptions({ value, onChange }: ArrivalTimeOptionsProps): ReactNode {
  const { formatTime } = useFormatters();
  const [startTime] = useState(() => roundToNearestMinutes(getServerTime(), { nearestTo: 5 }));

  return (
    <Row wrap gap="sm" role="radiogroup">
      {DELAYS_IN_MINUTES.map((minuteCount) => {
        const arrivalAt = addMinutes(startTime, minuteCount).toISOString();
        return (
          <ChoiceCell
            key={minuteCount}
            label={formatTime(arrivalAt)}
            detail={formatDuration(minuteCount)}
            isSelected={arrivalAt === value}
            onPress={() => onChange(arrivalAt)}
            style={styles.option}
          />
        );
      })}
    </Row>
  );
}

// Four to a row.
const styles = StyleSheet.create({ option: { flexGrow: 1, minWidth: '22%' } });
