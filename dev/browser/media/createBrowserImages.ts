import { limitImageSize } from '@/domain/media/imageSize';
import type { FileStore } from '@/platform/files';
import type { Images } from '@/platform/media';
import { rasterizeSvg } from '@/platform/rasterizeSvg';

async function readAsDataUri(uri: string): Promise<string> {
  const reader = new FileReader();
  reader.readAsDataURL(await (await fetch(uri)).blob());
  return new Promise((resolve) =>
    reader.addEventListener('load', () => resolve(String(reader.result))),
  );
}

export function createBrowserImages(files: FileStore): Images {
  return {
    async convertImage(sourceUri, targetPath, { format, maxSidePx }) {
      const image = Object.assign(document.createElement('img'), { src: sourceUri });
      await image.decode();
      const size = limitImageSize({ widthPx: image.width, heightPx: image.height }, maxSidePx);
      const canvas = new OffscreenCanvas(size.widthPx, size.heightPx);
      canvas.getContext('2d')?.drawImage(image, 0, 0, size.widthPx, size.heightPx);
      const blob = await canvas.convertToBlob({ type: `image/${format}` });
      const bytes = new Uint8Array(await blob.arrayBuffer());
      await files.writeFile(targetPath, (sink) => sink.writeBytes(bytes));
      return size;
    },
    async rasterizeSvg(svgView) {
      // A browser loads no external resource of an SVG that it draws as an image.
      for (const { href } of Array.from(document.querySelectorAll('image'))) {
        href.baseVal = await readAsDataUri(href.baseVal);
      }
      return rasterizeSvg(svgView);
    },
  };
}
