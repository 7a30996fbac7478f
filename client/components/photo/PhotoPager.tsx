import { type ReactElement, type ReactNode, useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { FIXED_COLORS } from '@/constants/colors';
import { RADII, SPACING } from '@/constants/layout';
import { useTranslation } from '@/hooks/useTranslation';
import { AppText } from '../AppText';

interface PhotoPagerProps {
  photoIds: string[];
  height: number;
  initialIndex?: number;
  renderPhoto: (photoId: string, index: number) => ReactElement;
}

/** Full-width photos that swipe sideways, with a position counter. */
export function PhotoPager({
  photoIds,
  height,
  initialIndex = 0,
  renderPhoto,
}: PhotoPagerProps): ReactNode {
  const t = useTranslation();
  const { width } = useWindowDimensions();
  const [position, setPosition] = useState(initialIndex + 1);
  const total = photoIds.length;
  return (
    <View style={{ width, height }}>
      <FlatList
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        data={photoIds}
        initialScrollIndex={initialIndex}
        getItemLayout={(_, index) => ({ index, length: width, offset: width * index })}
        onScroll={({ nativeEvent }) =>
          setPosition(Math.round(nativeEvent.contentOffset.x / width) + 1)
        }
        renderItem={({ item, index }) => (
          <View style={{ width, height }}>{renderPhoto(item, index)}</View>
        )}
      />
      {total > 1 && (
        <View style={styles.counter}>
          <AppText
            variant="caption"
            weight="semibold"
            color="onSolid"
            aria-label={t('common.photos.position', { position, total })}
          >
            {`${position} / ${total}`}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  counter: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: SPACING.md,
    borderRadius: RADII.pill,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    backgroundColor: FIXED_COLORS.scrim,
  },
});
