import { launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import type { ReactNode } from 'react';

import { useToast } from '@/contexts/ToastContext';
import { useTranslation } from '@/hooks/useTranslation';
import { pickGalleryPhotos, resizePhoto } from '@/lib/photos';
import { ActionSheet } from '../ActionMenu';

interface PhotoSourceSheetProps {
  maxCount: number;
  /** Receives the local URI of each resized photo. */
  onPick: (uri: string) => void;
  onClose: () => void;
}

export function PhotoSourceSheet({ maxCount, onPick, onClose }: PhotoSourceSheetProps): ReactNode {
  const t = useTranslation();
  const showToast = useToast();

  async function takePhoto(): Promise<string[]> {
    if (!(await requestCameraPermissionsAsync()).granted) {
      showToast({
        tone: 'warning',
        title: t('common.photos.cameraDenied'),
        message: t('common.photos.cameraDeniedHint'),
        onPress: openSettings,
      });
      return [];
    }
    const { assets } = await launchCameraAsync({ mediaTypes: 'images' });
    return Promise.all((assets ?? []).map(resizePhoto));
  }

  function deliverPhotos(pickedUris: Promise<string[]>): void {
    pickedUris.then(
      (uris) => uris.forEach((uri) => onPick(uri)),
      () => showToast({ tone: 'error', title: t('errors.photo_unreadable') }),
    );
  }

  return (
    <ActionSheet
      onClose={onClose}
      actions={[
        {
          icon: 'camera',
          label: t('common.photos.take'),
          onPress: () => deliverPhotos(takePhoto()),
        },
        {
          icon: 'image',
          label: t('common.photos.choose'),
          onPress: () => deliverPhotos(pickGalleryPhotos(maxCount)),
        },
      ]}
    />
  );
}
