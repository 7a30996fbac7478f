import type { ComponentType, Ref } from 'react';

/** After `blocked`, the system shows no prompt and only its Settings can grant the permission. */
export type CameraPermission = 'granted' | 'denied' | 'blocked';

export interface PickedPhotos {
  /** Local JPEG files, scaled down for upload. Empty when the user cancelled. */
  uris: string[];
  unreadableCount: number;
}

export interface CameraPreviewHandle {
  /** Resolves with the URI of a local JPEG, scaled down for upload. */
  capturePhoto: () => Promise<string>;
}

/** The preview fills its parent. */
export interface CameraPreviewProps {
  ref: Ref<CameraPreviewHandle>;
  onReady: () => void;
  onFailure: () => void;
}

export interface CameraService {
  Preview: ComponentType<CameraPreviewProps>;
  getPermission: () => Promise<CameraPermission>;
  requestPermission: () => Promise<CameraPermission>;
  /** Opens the system's camera. */
  takePhoto: () => Promise<PickedPhotos>;
  /** Opens the system's gallery picker, which needs no permission. */
  pickPhotos: (maxCount: number) => Promise<PickedPhotos>;
  /** Returns, once, the result of a camera or picker behind which Android destroyed the app. */
  recoverPhotos: () => Promise<PickedPhotos>;
}
