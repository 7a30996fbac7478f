import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

const MAX_SIDE_PIXELS = 1600;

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
