import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ParcelDetail } from '@api/types.gen';
import { Illustration } from '@/components/artwork/Illustration';
import { ItemArtwork } from '@/components/artwork/ItemArtwork';
import { IconButton } from '@/components/IconButton';
import { OfflineStrip } from '@/components/OfflineStrip';
import { PhotoButton } from '@/components/photo/PhotoButton';
import { PhotoPager } from '@/components/photo/PhotoPager';
import { Column, Row } from '@/components/Stack';
import { SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { ParcelMenu } from './ParcelMenu';

/** The picture's height below the status bar, as a fraction of the window's width. */
const HEIGHT_RATIO = 0.48;

/** The parcel's photos, edge to edge, under the back button and the menu. */
export function ParcelHero({ parcel }: { parcel: ParcelDetail }): ReactNode {
  const t = useTranslation();
  const { subtle } = useTheme();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { photoIds, preset } = parcel;
  const hasPhotos = photoIds.length > 0;
  const height = Math.round(insets.top + useWindowDimensions().width * HEIGHT_RATIO);

  return (
    <View style={styles.hero}>
      <Row justify="space-between" style={[styles.buttons, { top: insets.top + SPACING.sm }]}>
        <IconButton
          icon="chevron-left"
          variant="surface"
          label={t('common.back')}
          onPress={navigation.goBack}
        />
        {parcel.viewerRole !== 'sender' && <ParcelMenu parcel={parcel} />}
      </Row>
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
  buttons: {
    position: 'absolute',
    zIndex: 1,
    left: SPACING.lg,
    right: SPACING.lg,
    pointerEvents: 'box-none',
  },
  photo: { flex: 1, borderRadius: 0 },
});
