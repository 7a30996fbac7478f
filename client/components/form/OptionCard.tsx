import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { IconName } from '@/constants/icons';
import { RADII, SIZES, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Column } from '../Stack';
import { Touchable } from '../Touchable';

interface OptionCardProps {
  label: string;
  description?: string;
  icon?: IconName;
  artwork?: ReactNode;
  isSelected: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** One choice among several. */
export function OptionCard({
  label,
  description,
  icon,
  artwork,
  isSelected,
  onPress,
  style,
}: OptionCardProps): ReactNode {
  const { accent, card, inputBorder } = useTheme();
  const surfaceStyle = isSelected
    ? {
        backgroundColor: accent.tint,
        borderColor: accent.text,
        borderWidth: 2,
        padding: SPACING.md - 1,
      }
    : { backgroundColor: card, borderColor: inputBorder, borderWidth: 1, padding: SPACING.md };
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, surfaceStyle, style]}
    >
      {icon && <Icon name={icon} color={isSelected ? 'accent' : 'muted'} />}
      {artwork}
      <Column style={styles.texts}>
        <AppText variant="subheading" color={isSelected ? 'accent' : 'text'}>
          {label}
        </AppText>
        {description ? (
          <AppText variant="small" color={isSelected ? 'accent' : 'muted'}>
            {description}
          </AppText>
        ) : null}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: SIZES.input,
    borderRadius: RADII.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  texts: { flexShrink: 1 },
});
