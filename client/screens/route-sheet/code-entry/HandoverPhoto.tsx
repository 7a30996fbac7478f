import { focusManager } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { openSettings } from 'expo-linking';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { usePhotoSources } from '@/components/photo/usePhotoSources';
import { Spinner } from '@/components/Spinner';
import { Column } from '@/components/Stack';
import { RADII, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import type { CameraPermission } from '@/platform/camera-service';
import { useDeviceServices } from '@/platform/device-services';
import { Viewfinder } from './Viewfinder';

interface HandoverPhotoProps {
  /** Identifies the parcel and the handover. */
  fieldId: string;
  uri: string | undefined;
  onChange: (uri: string | undefined) => void;
}

export function HandoverPhoto({ fieldId, uri, onChange }: HandoverPhotoProps): ReactNode {
  const t = useTranslation();
  const { subtle } = useTheme();
  return (
    <Column justify="center" style={[styles.frame, { backgroundColor: subtle }]}>
      {uri ? (
        <>
          <Image
            accessible
            accessibilityLabel={t('handover.photo.taken')}
            source={uri}
            cachePolicy="none"
            style={StyleSheet.absoluteFill}
          />
          <Column style={styles.retakeButton}>
            <Button
              isCompact
              variant="surface"
              tone="neutral"
              icon="camera"
              label={t('handover.photo.retake')}
              onPress={() => onChange(undefined)}
            />
          </Column>
        </>
      ) : (
        <PhotoSource fieldId={fieldId} onPhoto={onChange} />
      )}
    </Column>
  );
}

/** The camera, or the gallery when the camera is denied or does not work. */
function PhotoSource({
  fieldId,
  onPhoto,
}: {
  fieldId: string;
  onPhoto: (uri: string) => void;
}): ReactNode {
  const t = useTranslation();
  const { camera } = useDeviceServices();
  const { pickPhotos } = usePhotoSources(fieldId, onPhoto);
  const [permission, setPermission] = useState<CameraPermission>();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);

  useEffect(() => {
    void camera.requestPermission().then(setPermission);
    // The user may be coming back from Settings.
    return focusManager.subscribe(
      (isFocused) => isFocused && camera.getPermission().then(setPermission),
    );
  }, [camera]);

  if (!permission) {
    return <Spinner />;
  }
  if (permission === 'granted' && !hasCameraFailed) {
    return <Viewfinder onPhoto={onPhoto} onFailure={() => setHasCameraFailed(true)} />;
  }
  const permissionAction =
    permission === 'denied'
      ? {
          label: t('handover.photo.allowCamera'),
          onPress: () => camera.requestPermission().then(setPermission),
        }
      : { label: t('common.openSettings'), onPress: openSettings };
  const retryAction = { label: t('common.retry'), onPress: () => setHasCameraFailed(false) };
  return (
    <Column gap="md" align="center" style={styles.fallback}>
      <Icon name="camera-off" size={28} color="muted" />
      <AppText variant="label" align="center">
        {t(permission === 'granted' ? 'handover.photo.cameraFailed' : 'common.photos.cameraDenied')}
      </AppText>
      <Column gap="xs">
        <Button
          isCompact
          icon="image"
          label={t('common.photos.choose')}
          onPress={() => pickPhotos(1)}
        />
        <Button
          isCompact
          variant="text"
          {...(permission === 'granted' ? retryAction : permissionAction)}
        />
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { minHeight: 260, borderRadius: RADII.card, overflow: 'hidden' },
  retakeButton: { position: 'absolute', right: SPACING.md, bottom: SPACING.md },
  fallback: { padding: SPACING.lg },
});
