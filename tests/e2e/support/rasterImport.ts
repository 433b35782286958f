import { buildGeoTags, buildTiff } from '@tests/support/rasterFiles';

import type { PreviewDriver } from './createPreviewDriver';

const IMAGE_SIZE = { widthPx: 160, heightPx: 120 };

/** No part of the interface has this colour. */
export const IMAGE_COLOR = [108, 140, 60];

/** Covers the site of the sample project. */
export function buildSiteTiff(
  tags: Record<number, number[]> = buildGeoTags({ x: 652_400, y: 6_862_090, pixelSizeM: 1 }),
): Uint8Array {
  const length = IMAGE_SIZE.widthPx * IMAGE_SIZE.heightPx * 3;
  const samples = Uint8Array.from({ length }, (_, index) => IMAGE_COLOR[index % 3]);
  return buildTiff({ ...IMAGE_SIZE, samples, tags });
}

export async function openRasterImport({ t, openProject, press }: PreviewDriver): Promise<void> {
  await openProject();
  await press(t('layers.title'));
  await press(t('layers.add.title'));
  await press(new RegExp(t('layers.add.raster.title')));
}

export async function pickRaster(
  preview: PreviewDriver,
  contents: Record<string, string | Uint8Array>,
): Promise<void> {
  await openRasterImport(preview);
  const files = Object.entries(contents).map(([name, content]) => ({ name, content }));
  await preview.pickFiles(preview.t('rasters.choose.action'), files);
  await preview.waitForText(new RegExp(files[0].name));
}
