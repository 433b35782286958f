import { limitImageSize } from '@/domain/media/imageSize';
import { writeText } from '@/formats/shared/bytes';
import type { FileStore } from '@/platform/files';
import type { Images } from '@/platform/media';

/** Node has no image decoder, so a converted file holds the URI of its source. */
export function createFakeImages(files: FileStore): Images {
  return {
    async convertImage(sourceUri, targetPath, { maxSidePx }) {
      await files.writeFile(targetPath, (sink) => writeText(sink, sourceUri));
      return limitImageSize({ widthPx: 3000, heightPx: 4000 }, maxSidePx);
    },
    rasterizeSvg: async () => 'sketch://drawing',
  };
}
