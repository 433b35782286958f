import { ImageManipulator, type ImageResult, SaveFormat } from 'expo-image-manipulator';

import { limitImageSize } from '@/domain/media/imageSize';
import type { FileStore } from '@/platform/files';
import type { ImageConversion, Images } from '@/platform/media';
import { rasterizeSvg } from '@/platform/rasterizeSvg';

import { moveCachedFile } from './moveCachedFile';

const SAVE_OPTIONS = {
  jpeg: { format: SaveFormat.JPEG, compress: 0.85 },
  png: { format: SaveFormat.PNG },
};

/** The manipulator applies the EXIF orientation when it loads the image. */
async function renderToCache(
  sourceUri: string,
  { format, maxSidePx }: ImageConversion,
): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(sourceUri);
  // A decoded photo takes about 50 MB, too much to leave to the garbage collector.
  const nativeObjects: { release(): void }[] = [context];
  try {
    const original = await context.renderAsync();
    nativeObjects.push(original);
    const size = limitImageSize({ widthPx: original.width, heightPx: original.height }, maxSidePx);
    const resized = await context
      .resize({ width: size.widthPx, height: size.heightPx })
      .renderAsync();
    nativeObjects.push(resized);
    return await resized.saveAsync(SAVE_OPTIONS[format]);
  } finally {
    nativeObjects.forEach((nativeObject) => nativeObject.release());
  }
}

export function createNativeImages(files: FileStore): Images {
  return {
    async convertImage(sourceUri, targetPath, conversion) {
      const { uri, width, height } = await renderToCache(sourceUri, conversion);
      await moveCachedFile(files, uri, targetPath);
      return { widthPx: width, heightPx: height };
    },
    rasterizeSvg,
  };
}
