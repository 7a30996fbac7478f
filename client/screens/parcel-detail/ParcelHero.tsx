import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ParcelDetail } from '@api/types.gen';
import { Illustration } from '@/components/artwork/Illustration';
import { ItemArtwork } from '@/components/artwork/ItemArtwork';
import { OfflineStrip } from '@/components/OfflineStrip';
import { PhotoButton } from '@/components/photo/PhotoButton';
import { PhotoPager } from '@/components/photo/PhotoPager';
import { Column } from '@/components/Stack';
import { SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';

interface ParcelHeroProps {
  parcel: ParcelDetail;
  /** The height below the status bar. */
  pictureHeight: number;
}

/** The parcel's photos, edge to edge. */
export function ParcelHero({ parcel, pictureHeight }: ParcelHeroProps): ReactNode {
  const t = useTranslation();
  const { subtle } = useTheme();
  const insets = useSafeAreaInsets();
  const { photoIds, preset } = parcel;
  const hasPhotos = photoIds.length > 0;
  const height = insets.top + pictureHeight;

  return (
    <View style={styles.hero}>
      {hasPhotos && (
        <PhotoPager
          photoIds={photoIds}
          height={height}
          renderPhoto={(photoId) => (
            <PhotoButton photoId={photoId} photoIds={photoIds} size="full" style={styles.photo} />
          )}
        />
      )}
      {!hasPhotos && preset && (
        <ItemArtwork preset={preset} style={{ height, paddingTop: insets.top }} />
      )}
      {!hasPhotos && !preset && (
        <Column
          align="center"
          justify="center"
          style={{ height, paddingTop: insets.top, backgroundColor: subtle }}
        >
          <Illustration name="parcels" />
        </Column>
      )}
      <OfflineStrip hint={t('common.offline.cached')} />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { marginHorizontal: -SPACING.lg, marginTop: -SPACING.sm },
  photo: { flex: 1, borderRadius: 0 },
});
