import { uploadPhoto } from '@api/sdk.gen';
import type { PhotoPurpose } from '@api/types.gen';
import { RefusalError } from './errors';

const UPLOAD_TIMEOUT_MS = 120_000;

/** Uploads the file at `uri` and returns its photo id. */
export async function uploadPhotoFile(
  uri: string,
  purpose: PhotoPurpose,
  signal?: AbortSignal,
): Promise<string> {
  const bytes = await readFileBytes(uri).catch((error: Error) => {
    // As a refusal, a missing file cannot block a queue indefinitely.
    throw new RefusalError({ code: 'photo_unreadable', message: error.message });
  });
  // The generated type asks for a Blob, which React Native cannot build from bytes.
  const body = bytes as unknown as Blob;
  return (await uploadPhoto({ query: { purpose }, body, signal, timeout: UPLOAD_TIMEOUT_MS })).data
    .id;
}

async function readFileBytes(uri: string): Promise<ArrayBuffer> {
  const response = await fetch(uri);
  // Expo's fetch resolves with status 404 for a missing file.
  if (!response.ok) {
    throw new Error(`Reading ${uri} failed with status ${response.status}.`);
  }
  return response.arrayBuffer();
}
