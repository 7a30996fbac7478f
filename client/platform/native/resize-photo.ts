import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';

const MAX_SIDE_PIXELS = 1600;

interface SourcePhoto {
  uri: string;
  width: number;
  height: number;
}

/** Returns the URI of a JPEG scaled down for upload. */
export async function resizePhoto({ uri, width, height }: SourcePhoto): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_SIDE_PIXELS) {
    context.resize(width >= height ? { width: MAX_SIDE_PIXELS } : { height: MAX_SIDE_PIXELS });
  }
  let image: ImageRef | undefined;
  try {
    image = await context.renderAsync();
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 })).uri;
  } finally {
    // The garbage collector would free these native bitmaps too late.
    image?.release();
    context.release();
  }
}
