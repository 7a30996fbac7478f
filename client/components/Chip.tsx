import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { IconName } from '@/constants/icons';
import { RADII, SIZES, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  icon?: IconName;
  /** Shows a chevron, for a chip that opens a sheet. */
  opensMenu?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected,
  icon,
  opensMenu,
  accessibilityLabel,
}: ChipProps): ReactNode {
  const { accent, card, inputBorder } = useTheme();
  const color = isSelected ? 'onSolid' : 'text';
  const surfaceStyle = isSelected
    ? { backgroundColor: accent.solid, borderColor: accent.solid }
    : { backgroundColor: card, borderColor: inputBorder };
  return (
    <Touchable
      onPress={onPress}
      aria-selected={isSelected}
      aria-label={accessibilityLabel ?? label}
      style={styles.touchTarget}
    >
      <Row style={[styles.pill, surfaceStyle]}>
        {icon && <Icon name={icon} size={15} color={color} />}
        <AppText variant="small" weight="medium" color={color}>
          {label}
        </AppText>
        {opensMenu && <Icon name="chevron-down" size={16} color={color} />}
      </Row>
    </Touchable>
  );
}

/** Scrolls chips sideways, out to the screen's edges. */
export function ChipRow({ children }: PropsWithChildren): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: SIZES.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  pill: {
    minHeight: 36,
    minWidth: SIZES.touchTarget,
    justifyContent: 'center',
    gap: 6,
    borderWidth: 1,
    borderRadius: RADII.pill,
    paddingHorizontal: SPACING.md,
  },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  rowContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
