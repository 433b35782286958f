import type { GeoTIFFImage } from 'geotiff';
import times from 'lodash/times';

import type { ColorModel, SampleLayout } from './sampleColors';

/** Keyed by the PhotometricInterpretation tag. */
const COLOR_MODELS: Record<number, ColorModel> = {
  0: 'invertedGrey',
  1: 'grey',
  2: 'rgb',
  3: 'palette',
  5: 'cmyk',
  6: 'ycbcr',
};

const UNSPECIFIED_EXTRA_SAMPLE = 0;
const FLOAT_SAMPLE_FORMAT = 3;

/** A TIFF colour map holds every red, then every green, then every blue, in 16 bits. */
async function readPalette(image: GeoTIFFImage): Promise<number[]> {
  const colorMap: ArrayLike<number> = (await image.fileDirectory.loadValue('ColorMap')) ?? [];
  const colorCount = colorMap.length / 3;
  return times(
    colorMap.length,
    (index) => (colorMap[(index % 3) * colorCount + Math.floor(index / 3)] ?? 0) >> 8,
  );
}

function readNoDataValue(image: GeoTIFFImage): number | null {
  const value = image.getGDALNoData();
  const isFloat32 =
    image.getSampleFormat() === FLOAT_SAMPLE_FORMAT && image.getBitsPerSample() === 32;
  return value !== null && isFloat32 ? Math.fround(value) : value;
}

export async function readTiffLayout(image: GeoTIFFImage): Promise<SampleLayout> {
  const photometricInterpretation = image.fileDirectory.getValue('PhotometricInterpretation') ?? 1;
  const colorModel = COLOR_MODELS[photometricInterpretation];
  if (!colorModel) {
    throw new RangeError(`Unsupported photometricInterpretation=${photometricInterpretation}`);
  }
  const samplesPerPixel = image.getSamplesPerPixel();
  const extraSamples = Array.from(image.fileDirectory.getValue('ExtraSamples') ?? []);
  const extraAlphaIndex = extraSamples.findIndex((type) => type !== UNSPECIFIED_EXTRA_SAMPLE);
  return {
    // GDAL labels three bands as grey when they are deeper than 8 bits.
    colorModel: colorModel === 'grey' && samplesPerPixel >= 3 ? 'rgb' : colorModel,
    samplesPerPixel,
    alphaIndex:
      extraAlphaIndex < 0 ? null : samplesPerPixel - extraSamples.length + extraAlphaIndex,
    bitsPerSample: image.getBitsPerSample(),
    noDataValue: readNoDataValue(image),
    palette: colorModel === 'palette' ? await readPalette(image) : [],
  };
}
