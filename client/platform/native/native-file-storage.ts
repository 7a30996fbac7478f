import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';

import type { FileStorage, SharedFile } from '../device-services';

/** Where expo-camera, expo-image-picker and expo-image-manipulator leave their output. */
const PHOTO_CACHE_DIRECTORIES = ['Camera', 'ImagePicker', 'ImageManipulator'];

/** In the document directory, because the system may empty the cache directory at any time. */
function getDirectory(): Directory {
  return new Directory(Paths.document, 'queued-photos');
}

/** A shared file stays there: on Android, the receiving app may read it after the sheet has closed. */
function getSharedDirectory(): Directory {
  return new Directory(Paths.cache, 'shared-files');
}

export async function shareFile({ fileName, mimeType, bytes }: SharedFile): Promise<void> {
  getSharedDirectory().create({ idempotent: true });
  const file = new File(getSharedDirectory(), fileName);
  file.write(bytes);
  await shareAsync(file.uri, { mimeType });
}

export const nativeFileStorage: FileStorage = {
  saveFile: async (fileName, sourceUri) => {
    getDirectory().create({ idempotent: true });
    await new File(sourceUri).copy(new File(getDirectory(), fileName));
  },
  getFileUri: (fileName) => new File(getDirectory(), fileName).uri,
  deleteFile: async (fileName) => deleteIfPresent(new File(getDirectory(), fileName)),
  deleteAllFiles: async () => {
    deleteIfPresent(getDirectory());
    deleteIfPresent(getSharedDirectory());
    PHOTO_CACHE_DIRECTORIES.forEach((name) => deleteIfPresent(new Directory(Paths.cache, name)));
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  },
};

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}
