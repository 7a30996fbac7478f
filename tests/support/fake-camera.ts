import { useEffect, useEffectEvent, useImperativeHandle } from 'react';

import type {
  CameraPermission,
  CameraPreviewProps,
  CameraService,
  PickedPhotos,
} from '@/platform/camera-service';

/** A 1 × 1 PNG. */
export const PHOTO_URI =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';

function FakePreview({ ref, onReady }: CameraPreviewProps) {
  const reportReady = useEffectEvent(onReady);
  useEffect(() => reportReady(), []);
  useImperativeHandle(ref, () => ({ capturePhoto: async () => PHOTO_URI }));
  return null;
}

export class FakeCamera implements CameraService {
  permission: CameraPermission = 'granted';
  /** What the camera and the gallery return. */
  pickedPhotos: PickedPhotos = { uris: [PHOTO_URI], unreadableCount: 0 };
  /** What Android kept for the app that it destroyed. */
  recoverableUris: string[] = [];

  readonly Preview = FakePreview;
  readonly getPermission = async () => this.permission;
  readonly requestPermission = async () => this.permission;
  takePhoto = async () => this.pickedPhotos;
  readonly pickPhotos = async () => this.pickedPhotos;
  readonly recoverPhotos = async () => ({
    uris: this.recoverableUris.splice(0),
    unreadableCount: 0,
  });
}
