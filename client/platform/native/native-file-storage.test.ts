import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';

import { nativeFileStorage, shareFile } from './native-file-storage';

jest.mock('expo-image', () => ({
  Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() },
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function savePhoto(fileName: string) {
  const cacheDirectory = new Directory(Paths.cache, 'ImageManipulator');
  cacheDirectory.create({ idempotent: true });
  const sourceFile = new File(cacheDirectory, fileName);
  sourceFile.write('JPEG');
  await nativeFileStorage.saveFile(fileName, sourceFile.uri);
  return { sourceFile, savedFile: new File(nativeFileStorage.getFileUri(fileName)) };
}

it('keeps a saved photo when the system deletes its source', async () => {
  const { sourceFile, savedFile } = await savePhoto('kept.jpg');
  sourceFile.delete();
  expect(await savedFile.text()).toBe('JPEG');
});

it('accepts a second deletion of the same photo', async () => {
  const { savedFile } = await savePhoto('deleted.jpg');
  await nativeFileStorage.deleteFile('deleted.jpg');
  await nativeFileStorage.deleteFile('deleted.jpg');
  expect(savedFile.exists).toBe(false);
});

it('deletes saved, resized and downloaded photos together', async () => {
  const { sourceFile, savedFile } = await savePhoto('private.jpg');
  await nativeFileStorage.deleteAllFiles();
  expect([savedFile.exists, sourceFile.exists]).toEqual([false, false]);
  expect(Image.clearDiskCache).toHaveBeenCalled();
});

async function shareInvoice() {
  const bytes = new Uint8Array([37, 80, 68, 70]);
  await shareFile({ fileName: 'invoice.pdf', mimeType: 'application/pdf', bytes });
  return new File(jest.mocked(shareAsync).mock.lastCall![0]);
}

it('hands the share sheet a file with the given bytes', async () => {
  expect(await (await shareInvoice()).text()).toBe('%PDF');
});

it('deletes shared files with the photos', async () => {
  const sharedFile = await shareInvoice();
  await nativeFileStorage.deleteAllFiles();
  expect(sharedFile.exists).toBe(false);
});
