import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { RADII, SIZES } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { Icon } from './Icon';

interface IconDiscProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconDisc({ icon, tone, size = SIZES.touchTarget }: IconDiscProps): ReactNode {
  const { tones, role } = useTheme();
  return (
    <View
      style={[
        styles.disc,
        { width: size, height: size, backgroundColor: tones[tone ?? role].tint },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.46)} color={tone ?? role} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: RADII.pill, alignItems: 'center', justifyContent: 'center' },
});
