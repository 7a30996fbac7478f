import { CameraView } from 'expo-camera';
import { type ReactNode, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { CameraPreviewProps } from '../camera-service';
import { resizePhoto } from './resize-photo';

export function NativeCameraPreview({ ref, onReady, onFailure }: CameraPreviewProps): ReactNode {
  const cameraRef = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    capturePhoto: async () => {
      if (!cameraRef.current) {
        throw new Error('capturePhoto was called while the preview was unmounted.');
      }
      return resizePhoto(await cameraRef.current.takePictureAsync());
    },
  }));
  return (
    <CameraView
      ref={cameraRef}
      facing="back"
      flash="auto"
      onCameraReady={onReady}
      onMountError={onFailure}
      style={StyleSheet.absoluteFill}
    />
  );
}
