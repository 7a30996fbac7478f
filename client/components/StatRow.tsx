import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import type { ForegroundColor } from '@/hooks/useTheme';
import { AppText } from './AppText';
import { Column, Row } from './Stack';

interface StatProps {
  value: string;
  label: string;
  color?: ForegroundColor;
}

/** Figures side by side, in equal columns. With large text they stack, so that none is cut. */
export function StatRow({ stats }: { stats: StatProps[] }): ReactNode {
  const { fontScale } = useWindowDimensions();
  const columnStyle = { flexGrow: 1, flexBasis: 76 * fontScale };
  return (
    <Row wrap gap="sm" align="flex-start">
      {stats.map(({ value, label, color }) => (
        <Column key={label} accessible aria-label={`${label}: ${value}`} style={columnStyle}>
          <AppText variant="heading" weight="bold" color={color} align="center" isTabular>
            {value}
          </AppText>
          <AppText variant="caption" color="muted" align="center">
            {label}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}
