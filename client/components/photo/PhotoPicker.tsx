import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FIXED_COLORS } from '@/constants/colors';
import { COMPACT_FONT_SCALE_LIMIT, RADII, SIZES, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Spinner } from '../Spinner';
import { Row } from '../Stack';
import { Touchable } from '../Touchable';
import { Photo } from './Photo';
import { PhotoSourceSheet } from './PhotoSourceSheet';
import { usePhotoSources } from './usePhotoSources';
import type { PhotoUpload, PhotoUploads } from './usePhotoUploads';

interface PhotoPickerProps {
  photos: PhotoUploads;
  maxCount: number;
  hint: string;
}

export function PhotoPicker({ photos, maxCount, hint }: PhotoPickerProps): ReactNode {
  const t = useTranslation();
  const { accent } = useTheme();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const photoSources = usePhotoSources(photos.purpose, photos.addPhoto);
  const remainingCount = maxCount - photos.uploads.length;
  return (
    <Row wrap gap="sm">
      {photos.uploads.map((upload) => (
        <UploadTile key={upload.key} upload={upload} photos={photos} />
      ))}
      {remainingCount > 0 && (
        <Touchable
          onPress={() => setIsSheetOpen(true)}
          style={[styles.tile, styles.centered, styles.addTile, { borderColor: accent.text }]}
        >
          <Icon name="camera" size={24} color="accent" />
          <AppText
            variant="caption"
            weight="semibold"
            color="accent"
            align="center"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          >
            {t('common.photos.add')}
          </AppText>
        </Touchable>
      )}
      <AppText variant="small" color="muted" style={styles.hint}>
        {hint}
      </AppText>
      {isSheetOpen && (
        <PhotoSourceSheet
          maxCount={remainingCount}
          sources={photoSources}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Row>
  );
}

function UploadTile({ upload, photos }: { upload: PhotoUpload; photos: PhotoUploads }): ReactNode {
  const t = useTranslation();
  return (
    <View style={styles.tile}>
      {upload.status === 'uploaded' && !upload.localUri ? (
        <Photo photoId={upload.photoId} style={StyleSheet.absoluteFill} />
      ) : (
        <Image source={upload.localUri} style={StyleSheet.absoluteFill} />
      )}
      {upload.status === 'uploading' && (
        <View style={[styles.scrim, styles.centered]}>
          <Spinner color="onSolid" label={t('common.photos.uploading')} />
        </View>
      )}
      {upload.status === 'failed' && (
        <Touchable
          onPress={() => photos.retryUpload(upload.key, upload.localUri)}
          style={[styles.scrim, styles.centered]}
        >
          <Icon name="refresh-cw" color="onSolid" />
          <AppText
            variant="caption"
            weight="semibold"
            color="onSolid"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          >
            {t('common.photos.retry')}
          </AppText>
        </Touchable>
      )}
      <Touchable
        aria-label={t('common.photos.remove')}
        onPress={() => photos.removePhoto(upload.key)}
        style={styles.removeButton}
      >
        <View style={styles.removeIcon}>
          <Icon name="x" size={14} color="onSolid" />
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 90, height: 90, borderRadius: RADII.button, overflow: 'hidden' },
  centered: { alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
  addTile: { borderWidth: 1, borderStyle: 'dashed', padding: SPACING.xs },
  scrim: { flex: 1, backgroundColor: FIXED_COLORS.scrim },
  hint: { paddingLeft: SPACING.xs },
  removeButton: {
    position: 'absolute',
    right: 0,
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'flex-end',
    padding: SPACING.xs,
  },
  removeIcon: {
    padding: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: FIXED_COLORS.scrim,
  },
});
