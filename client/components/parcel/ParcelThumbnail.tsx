import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { Icon } from '../Icon';
import { Photo } from '../photo/Photo';

/** The tinted tile shows when there is no photo, and until it loads. */
export function ParcelThumbnail({
  photoId,
  size,
}: {
  photoId: string | null;
  size: number;
}): ReactNode {
  const { accent } = useTheme();
  return (
    <View
      aria-hidden
      style={[styles.tile, { width: size, height: size, backgroundColor: accent.tint }]}
    >
      <Icon name="package" size={size * 0.4} color="accent" />
      {photoId && <Photo photoId={photoId} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    borderRadius: RADII.button,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
