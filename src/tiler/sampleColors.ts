import range from 'lodash/range';

export type ColorModel = 'grey' | 'invertedGrey' | 'palette' | 'rgb' | 'ycbcr' | 'cmyk';

export type ValueRange = [number, number];

/** Describes pixel-interleaved samples. */
export interface SampleLayout {
  colorModel: ColorModel;
  samplesPerPixel: number;
  /** The index of the alpha sample within a pixel. */
  alphaIndex: number | null;
  bitsPerSample: number;
  /** A pixel is transparent when all its colour samples have this value. */
  noDataValue: number | null;
  /** Red, green and blue from 0 to 255, for each index in turn. */
  palette: ArrayLike<number>;
}

const COLOR_SAMPLE_COUNTS = { grey: 1, invertedGrey: 1, palette: 1, rgb: 3, ycbcr: 3, cmyk: 4 };

/** The value range of a deep image is measured on at most this many blocks. */
const MEASURED_BLOCK_COUNT = 9;

function isNoData(samples: ArrayLike<number>, offset: number, layout: SampleLayout): boolean {
  if (layout.noDataValue === null) {
    return Number.isNaN(samples[offset]);
  }
  for (let index = offset; index < offset + COLOR_SAMPLE_COUNTS[layout.colorModel]; index++) {
    if (samples[index] !== layout.noDataValue && !Number.isNaN(samples[index])) {
      return false;
    }
  }
  return true;
}

/** Returns the values drawn as black and as white. Deep samples rarely fill their type's range. */
export async function findValueRange<Block>(
  layout: SampleLayout,
  blocks: Block[],
  readSamples: (block: Block) => Promise<ArrayLike<number>>,
): Promise<ValueRange> {
  const fullRange: ValueRange = [0, 2 ** layout.bitsPerSample - 1];
  if (layout.bitsPerSample <= 8) {
    return fullRange;
  }
  const blockStep = Math.ceil(blocks.length / MEASURED_BLOCK_COUNT);
  let minValue = Infinity;
  let maxValue = -Infinity;
  for (const block of blocks.filter((_, index) => index % blockStep === 0)) {
    const samples = await readSamples(block);
    for (const sampleIndex of range(COLOR_SAMPLE_COUNTS[layout.colorModel])) {
      for (let offset = 0; offset < samples.length; offset += layout.samplesPerPixel) {
        if (!isNoData(samples, offset, layout)) {
          minValue = Math.min(minValue, samples[offset + sampleIndex] ?? 0);
          maxValue = Math.max(maxValue, samples[offset + sampleIndex] ?? 0);
        }
      }
    }
  }
  return minValue < maxValue ? [minValue, maxValue] : fullRange;
}

export function convertToRgba(
  samples: ArrayLike<number>,
  layout: SampleLayout,
  [minValue, maxValue]: ValueRange,
): Uint8ClampedArray<ArrayBuffer> {
  const { samplesPerPixel, alphaIndex, palette } = layout;
  const pixels = new Uint8ClampedArray((samples.length / samplesPerPixel) * 4);
  const levelScale = 255 / (maxValue - minValue);
  const alphaScale = 255 / (2 ** layout.bitsPerSample - 1);
  let sampleOffset = 0;
  let pixelOffset = 0;

  const readSample = (index: number): number => samples[sampleOffset + index] ?? 0;
  const readLevel = (index: number): number => (readSample(index) - minValue) * levelScale;
  const readPalette = (channel: number): number => palette[3 * readSample(0) + channel] ?? 0;
  const readInk = (index: number): number => (255 - readLevel(index)) * (1 - readLevel(3) / 255);

  function writeColor(red: number, green = red, blue = red): void {
    pixels[pixelOffset] = red;
    pixels[pixelOffset + 1] = green;
    pixels[pixelOffset + 2] = blue;
  }

  // ITU-R BT.601, full range.
  function writeYcbcr(luma: number, cb: number, cr: number): void {
    writeColor(luma + 1.402 * cr, luma - 0.344136 * cb - 0.714136 * cr, luma + 1.772 * cb);
  }

  const convertPixel = {
    grey: () => writeColor(readLevel(0)),
    invertedGrey: () => writeColor(255 - readLevel(0)),
    palette: () => writeColor(readPalette(0), readPalette(1), readPalette(2)),
    rgb: () => writeColor(readLevel(0), readLevel(1), readLevel(2)),
    ycbcr: () => writeYcbcr(readLevel(0), readLevel(1) - 128, readLevel(2) - 128),
    cmyk: () => writeColor(readInk(0), readInk(1), readInk(2)),
  }[layout.colorModel];

  for (; pixelOffset < pixels.length; pixelOffset += 4, sampleOffset += samplesPerPixel) {
    if (!isNoData(samples, sampleOffset, layout)) {
      convertPixel();
      pixels[pixelOffset + 3] = alphaIndex === null ? 255 : readSample(alphaIndex) * alphaScale;
    }
  }
  return pixels;
}
