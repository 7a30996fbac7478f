import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { uploadPhoto } from '@api/sdk.gen';
import type { PhotoPurpose } from '@api/types.gen';
import { RefusalError } from '@/api/errors';

const MAX_SIDE_PIXELS = 1600;
const UPLOAD_TIMEOUT_MS = 120_000;

/** Scales a photo down for upload and returns the URI of the resulting JPEG. */
export async function resizePhoto({
  uri,
  width,
  height,
}: {
  uri: string;
  width: number;
  height: number;
}): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_SIDE_PIXELS) {
    context.resize(width >= height ? { width: MAX_SIDE_PIXELS } : { height: MAX_SIDE_PIXELS });
  }
  const image = await context.renderAsync();
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 })).uri;
}

/** Opens the system picker, which needs no permission, and returns the resized photos' URIs. */
export async function pickGalleryPhotos(maxCount: number): Promise<string[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
  });
  return Promise.all((assets ?? []).slice(0, maxCount).map(resizePhoto));
}

/** Uploads the file at `uri` and returns its photo id. */
export async function uploadPhotoFile(uri: string, purpose: PhotoPurpose): Promise<string> {
  const bytes = await readFileBytes(uri).catch((error: Error) => {
    // As a refusal, a missing file cannot block a queue for ever.
    throw new RefusalError({ code: 'photo_unreadable', message: error.message });
  });
  // The generated type asks for a Blob, which React Native cannot build from bytes.
  const body = bytes as unknown as Blob;
  return (await uploadPhoto({ query: { purpose }, body, timeout: UPLOAD_TIMEOUT_MS })).data.id;
}

async function readFileBytes(uri: string): Promise<ArrayBuffer> {
  const response = await fetch(uri);
  // Expo's fetch resolves with status 404 for a missing file.
  if (!response.ok) {
    throw new Error(`Reading ${uri} failed with status ${response.status}.`);
  }
  return response.arrayBuffer();
}
