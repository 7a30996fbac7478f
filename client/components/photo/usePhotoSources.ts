import { openSettings } from 'expo-linking';
import { useEffect, useEffectEvent } from 'react';

import { useToast } from '@/contexts/ToastContext';
import { useTranslation } from '@/hooks/useTranslation';
import { readUserValue, writeUserValue } from '@/offline/user-storage';
import type { PickedPhotos } from '@/platform/camera-service';
import { useDeviceServices } from '@/platform/device-services';

/** Holds the `fieldId` that last opened the camera or the gallery. */
const STORAGE_KEY = 'photo-field-id';

export interface PhotoSources {
  takePhoto: () => Promise<void>;
  pickPhotos: (maxCount: number) => void;
}

/**
 * Calls `onPick` with the local URI of each photo. When Android destroys the app behind the camera
 * or the gallery, the field with the same `fieldId` receives the photos the next time it mounts.
 */
export function usePhotoSources(fieldId: string, onPick: (uri: string) => void): PhotoSources {
  const t = useTranslation();
  const showToast = useToast();
  const { camera } = useDeviceServices();

  async function receivePhotos(pickedPhotos: Promise<PickedPhotos>): Promise<void> {
    const { uris, unreadableCount } = await pickedPhotos.catch(() => ({
      uris: [],
      unreadableCount: 1,
    }));
    uris.forEach((uri) => onPick(uri));
    if (unreadableCount > 0) {
      showToast({
        tone: 'error',
        title: t('common.photos.unreadable', { count: unreadableCount }),
      });
    }
  }

  function openSource(launchSource: () => Promise<PickedPhotos>): void {
    void writeUserValue(STORAGE_KEY, fieldId);
    void receivePhotos(launchSource());
  }

  async function takePhoto(): Promise<void> {
    if ((await camera.requestPermission()) === 'granted') {
      return openSource(camera.takePhoto);
    }
    showToast({
      tone: 'warning',
      title: t('common.photos.cameraDenied'),
      message: t('common.photos.cameraDeniedHint'),
      onPress: openSettings,
    });
  }

  const recoverPhotos = useEffectEvent(async () => {
    if ((await readUserValue(STORAGE_KEY)) === fieldId) {
      await receivePhotos(camera.recoverPhotos());
    }
  });
  useEffect(() => void recoverPhotos(), []);

  return { takePhoto, pickPhotos: (maxCount) => openSource(() => camera.pickPhotos(maxCount)) };
}
