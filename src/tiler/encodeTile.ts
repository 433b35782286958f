import { toBase64 } from '@exodus/bytes/base64.js';

const LOSSY_QUALITY = 0.85;

/** For JPEG and PNG, Chromium's `toBlob` waits for idle periods, which a covered page rarely gets. */
function encodeSynchronously(canvas: HTMLCanvasElement, mimeType: string): string {
  const dataUrl = canvas.toDataURL(mimeType, LOSSY_QUALITY);
  return dataUrl.slice(dataUrl.indexOf(',') + 1);
}

/** Chromium encodes WebP on another thread. WebKit has no WebP encoder, and returns PNG. */
async function encodeWebp(canvas: HTMLCanvasElement): Promise<string> {
  const blob = await new Promise<Blob | null>((resolve) =>
    canvas.toBlob(resolve, 'image/webp', LOSSY_QUALITY),
  );
  if (!blob) {
    throw new Error('canvas.toBlob returned null');
  }
  return toBase64(new Uint8Array(await blob.arrayBuffer()));
}

/** Returns the image in base64. The canvas may be released as soon as the call returns. */
export async function encodeTile(
  canvas: HTMLCanvasElement,
  { isLineArt, isOpaque }: { isLineArt: boolean; isOpaque: boolean },
): Promise<string> {
  if (isLineArt) {
    return encodeSynchronously(canvas, 'image/png');
  }
  return isOpaque ? encodeSynchronously(canvas, 'image/jpeg') : encodeWebp(canvas);
}
