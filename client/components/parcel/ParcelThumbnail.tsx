import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ItemPreset } from '@api/types.gen';
import { RADII } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { ItemArtwork } from '../artwork/ItemArtwork';
import { Icon } from '../Icon';
import { Photo } from '../photo/Photo';

interface ParcelThumbnailProps {
  photoId: string | null;
  /** Drawn when there is no photo. */
  preset?: ItemPreset | null;
  size: number;
}

/** The tinted tile shows when there is no picture, and until a photo loads. */
export function ParcelThumbnail({ photoId, preset, size }: ParcelThumbnailProps): ReactNode {
  const { accent } = useTheme();
  return (
    <View
      aria-hidden
      style={[styles.tile, { width: size, height: size, backgroundColor: accent.tint }]}
    >
      <Icon name="package" size={size * 0.4} color="accent" />
      {preset && !photoId && <ItemArtwork preset={preset} style={StyleSheet.absoluteFill} />}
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
