import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/Icon';
import { Spinner } from '@/components/Spinner';
import { Touchable } from '@/components/Touchable';
import { FIXED_COLORS } from '@/constants/colors';
import { RADII, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import type { CameraPreviewHandle } from '@/platform/camera-service';
import { useDeviceServices } from '@/platform/device-services';

interface ViewfinderProps {
  /** Receives the local URI of the resized photo. */
  onPhoto: (uri: string) => void;
  onFailure: () => void;
}

/** Fills its parent with the camera's preview, and releases the camera behind another screen. */
export function Viewfinder(props: ViewfinderProps): ReactNode {
  return useIsFocused() ? <ActiveViewfinder {...props} /> : null;
}

function ActiveViewfinder({ onPhoto, onFailure }: ViewfinderProps): ReactNode {
  const t = useTranslation();
  const { accent } = useTheme();
  const { camera } = useDeviceServices();
  const previewRef = useRef<CameraPreviewHandle>(null);
  const [status, setStatus] = useState<'starting' | 'ready' | 'capturing'>('starting');

  function takePhoto(): void {
    setStatus('capturing');
    previewRef.current?.capturePhoto().then(onPhoto, onFailure);
  }

  return (
    <>
      <camera.Preview ref={previewRef} onReady={() => setStatus('ready')} onFailure={onFailure} />
      <Touchable
        aria-label={t('common.photos.take')}
        aria-busy={status === 'capturing'}
        disabled={status !== 'ready'}
        onPress={takePhoto}
        style={[styles.shutter, { backgroundColor: accent.solid }]}
      >
        {status === 'capturing' ? (
          <Spinner color="onSolid" />
        ) : (
          <Icon name="camera" size={24} color="onSolid" />
        )}
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  shutter: {
    position: 'absolute',
    bottom: SPACING.md,
    alignSelf: 'center',
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 4,
    borderColor: FIXED_COLORS.onSolid,
  },
});
