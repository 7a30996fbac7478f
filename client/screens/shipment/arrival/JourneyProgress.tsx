import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { StopName } from '@api/types.gen';
import { Row } from '@/components/Stack';
import { RADII } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

/** How much of booked, picked up, delivered and confirmed is done, on the way to each stop. */
const FILLS_BY_STOP = { pickup: [100, 50, 0, 0], drop: [100, 100, 50, 0] };

/** Decorative: the timeline says the same in words. */
export function JourneyProgress({ stopName }: { stopName: StopName }): ReactNode {
  const { accent, border } = useTheme();
  return (
    <Row gap="xs" aria-hidden>
      {FILLS_BY_STOP[stopName].map((percent, index) => (
        <View key={index} style={[styles.segment, { backgroundColor: border }]}>
          <View style={[styles.fill, { width: `${percent}%`, backgroundColor: accent.text }]} />
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  segment: { flex: 1, borderRadius: RADII.pill },
  fill: { height: 4, borderRadius: RADII.pill },
});
