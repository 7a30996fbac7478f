import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { COMPACT_FONT_SCALE_LIMIT, RADII } from '@/constants/layout';
import { getWeekdayName, type Weekday } from '@/domain/weekdays';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';

interface WeekdayDiscProps {
  weekday: Weekday;
  isSelected: boolean;
  variant: 'summary' | 'control';
}

export function WeekdayDisc({ weekday, isSelected, variant }: WeekdayDiscProps): ReactNode {
  const t = useTranslation();
  const { accent, subtle } = useTheme();
  const appearances = {
    summary: {
      size: 28,
      text: 'caption',
      fill: undefined,
      selectedFill: accent.tint,
      selectedColor: 'accent',
    },
    control: {
      size: 38,
      text: 'label',
      fill: subtle,
      selectedFill: accent.solid,
      selectedColor: 'onSolid',
    },
  } as const;
  const { size, text, fill, selectedFill, selectedColor } = appearances[variant];
  return (
    <View
      style={[
        styles.disc,
        { width: size, height: size, backgroundColor: isSelected ? selectedFill : fill },
      ]}
    >
      <AppText
        variant={text}
        weight="semibold"
        color={isSelected ? selectedColor : 'muted'}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
      >
        {getWeekdayName(weekday, t).charAt(0)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: RADII.pill, alignItems: 'center', justifyContent: 'center' },
});
