import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { Column, Row } from './Stack';

interface TimelineStepProps extends PropsWithChildren {
  /** A `ring` starts a route, a `dot` ends it or marks a step that is done. */
  marker: 'ring' | 'dot' | 'upcoming';
  /** The line to the next step. The last step has none. */
  line?: 'solid' | 'upcoming';
}

/** One step of a route or of a history. Put steps in a `Column` with no gap. */
export function TimelineStep({ marker, line, children }: TimelineStepProps): ReactNode {
  const { accent, inputBorder, card } = useTheme();
  const markerColor = marker === 'upcoming' ? inputBorder : accent.text;
  return (
    <Row gap="md" align="stretch">
      <Column align="center" style={styles.rail}>
        <View
          style={[
            styles.marker,
            { borderColor: markerColor, backgroundColor: marker === 'dot' ? markerColor : card },
          ]}
        />
        {line && (
          <View
            style={[styles.line, { backgroundColor: line === 'solid' ? accent.text : inputBorder }]}
          />
        )}
      </Column>
      <Column grow style={line && styles.spacedContent}>
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  rail: { top: SPACING.xs },
  marker: { width: 14, height: 14, borderRadius: RADII.pill, borderWidth: 3 },
  line: { flex: 1, width: 2 },
  spacedContent: { paddingBottom: SPACING.lg },
});
