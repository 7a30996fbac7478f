import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FLOATING_SHADOW } from '@/constants/colors';
import { RADII } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

/** A surface with a shadow, for `children` that are drawn over the map. A `pill` is a centred row. */
export function FloatingSurface({
  shape,
  children,
}: PropsWithChildren<{ shape: 'card' | 'pill' }>): ReactNode {
  const { card } = useTheme();
  return (
    <View style={[styles[shape], { backgroundColor: card, boxShadow: FLOATING_SHADOW }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { width: '100%', borderRadius: RADII.card },
  pill: {
    maxWidth: '100%',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.pill,
  },
});
