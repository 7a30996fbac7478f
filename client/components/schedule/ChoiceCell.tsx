import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { RADII, SIZES, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { AppText } from '../AppText';
import { Column } from '../Stack';
import { Touchable } from '../Touchable';

interface ChoiceCellProps {
  label: string;
  detail?: string;
  isSelected: boolean;
  isAvailable?: boolean;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
}

/** A day or a slot. An unavailable one is not dimmed, because its `detail` gives the reason. */
export function ChoiceCell({
  label,
  detail,
  isSelected,
  isAvailable = true,
  onPress,
  style,
}: ChoiceCellProps): ReactNode {
  const { accent, card, inputBorder, tones } = useTheme();
  const accessibilityProps = {
    role: 'radio',
    'aria-checked': isSelected,
    'aria-label': detail ? `${label}, ${detail}` : label,
  } as const;
  const unselectedColor = isAvailable ? 'text' : 'muted';
  const content = (
    <>
      <AppText variant="label" color={isSelected ? 'accent' : unselectedColor} align="center">
        {label}
      </AppText>
      {detail ? (
        <AppText variant="caption" color={isSelected ? 'accent' : 'muted'} align="center">
          {detail}
        </AppText>
      ) : null}
    </>
  );

  if (!isAvailable) {
    return (
      <Column
        accessible
        aria-disabled
        {...accessibilityProps}
        style={[styles.cell, { backgroundColor: tones.neutral.tint }, style]}
      >
        {content}
      </Column>
    );
  }
  const surfaceStyle = isSelected
    ? [styles.selected, { backgroundColor: accent.tint, borderColor: accent.text }]
    : { backgroundColor: card, borderColor: inputBorder };
  return (
    <Touchable {...accessibilityProps} onPress={onPress} style={[styles.cell, surfaceStyle, style]}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: 'transparent',
    paddingHorizontal: 2,
    paddingVertical: SPACING.sm,
  },
  selected: { borderWidth: 2, paddingHorizontal: 1, paddingVertical: SPACING.sm - 1 },
});
