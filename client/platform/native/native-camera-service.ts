import { Camera, type PermissionResponse } from 'expo-camera';
import * as ImagePicker from 'expo-image-picker';

import type { CameraPermission, CameraService, PickedPhotos } from '../camera-service';
import { NativeCameraPreview } from './NativeCameraPreview';
import { resizePhoto } from './resize-photo';

export const nativeCameraService: CameraService = {
  Preview: NativeCameraPreview,
  getPermission: async () => toCameraPermission(await Camera.getCameraPermissionsAsync()),
  requestPermission: async () => toCameraPermission(await Camera.requestCameraPermissionsAsync()),
  takePhoto: async () => {
    const { assets } = await ImagePicker.launchCameraAsync({ mediaTypes: 'images' });
    return resizePhotos(assets ?? []);
  },
  pickPhotos: async (maxCount) => {
    const { assets } = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
    });
    return resizePhotos((assets ?? []).slice(0, maxCount));
  },
  recoverPhotos: async () => {
    const result = await ImagePicker.getPendingResultAsync();
    return resizePhotos(result && 'assets' in result ? (result.assets ?? []) : []);
  },
};

function toCameraPermission({ granted, canAskAgain }: PermissionResponse): CameraPermission {
  if (granted) {
    return 'granted';
  }
  return canAskAgain ? 'denied' : 'blocked';
}

/** Decodes one photo at a time, since each full-size bitmap takes tens of megabytes. */
async function resizePhotos(assets: ImagePicker.ImagePickerAsset[]): Promise<PickedPhotos> {
  const uris: string[] = [];
  for (const asset of assets) {
    const uri = await resizePhoto(asset).catch(() => undefined);
    if (uri) {
      uris.push(uri);
    }
  }
  return { uris, unreadableCount: assets.length - uris.length };
}
