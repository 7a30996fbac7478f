import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADII, SPACING } from '@/constants/layout';
import type { BadgeProps } from '@/domain/status-badge';
import { useTheme } from '@/hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Stack';

export function Badge({
  label,
  tone = 'neutral',
  icon,
  accessibilityLabel,
}: BadgeProps): ReactNode {
  const { tones } = useTheme();
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: tones[tone].tint }]}>
      {icon && <Icon name={icon} size={13} color={tone} />}
      <AppText variant="caption" weight="semibold" color={tone} aria-label={accessibilityLabel}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    borderRadius: RADII.pill,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
  },
});
