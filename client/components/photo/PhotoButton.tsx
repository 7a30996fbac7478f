import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { RADII } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { Touchable } from '../Touchable';
import { Photo } from './Photo';

interface PhotoButtonProps {
  photoId: string;
  /** The photos that the viewer can swipe through. */
  photoIds?: string[];
  size?: 'thumbnail' | 'full';
  /** Sets the width and the height. */
  style: StyleProp<ViewStyle>;
}

/** A photo that opens the full-screen viewer. */
export function PhotoButton({ photoId, photoIds, size, style }: PhotoButtonProps): ReactNode {
  const t = useTranslation();
  const { subtle } = useTheme();
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={t('common.photos.view')}
      onPress={() =>
        navigation.navigate('PhotoViewer', { photoId, photoIds: photoIds ?? [photoId] })
      }
      style={[styles.frame, { backgroundColor: subtle }, style]}
    >
      <Photo photoId={photoId} size={size} style={StyleSheet.absoluteFill} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ frame: { borderRadius: RADII.button, overflow: 'hidden' } });
