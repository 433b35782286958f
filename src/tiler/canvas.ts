export function createCanvas(widthPx: number, heightPx: number): CanvasRenderingContext2D {
  const canvas = document.createElement('canvas');
  canvas.width = widthPx;
  canvas.height = heightPx;
  // Every tile is read back, which is slow from a GPU canvas.
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) {
    throw new RangeError(`Cannot allocate a canvas of widthPx=${widthPx}, heightPx=${heightPx}`);
  }
  return context;
}

/** Frees the pixels at once. The garbage collector would let hundreds of megabytes accumulate. */
export function releaseCanvas({ canvas }: CanvasRenderingContext2D): void {
  canvas.width = 0;
  canvas.height = 0;
}

export function createCanvasFromPixels(pixels: ImageData): CanvasRenderingContext2D {
  const context = createCanvas(pixels.width, pixels.height);
  context.putImageData(pixels, 0, 0);
  return context;
}

export function readPixels(context: CanvasRenderingContext2D): ImageData {
  return context.getImageData(0, 0, context.canvas.width, context.canvas.height);
}
