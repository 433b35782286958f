import { convertSitePointToWgs84, type SitePoint } from '@dev/scenarios/sampleSite';

import type { PreviewDriver } from './createPreviewDriver';

/** Screen points right of and below the centre of the map. */
export type MapOffset = [number, number];

async function getPagePoint(
  { page }: PreviewDriver,
  [rightPt, downPt]: MapOffset,
): Promise<[number, number]> {
  const canvas = page.locator('canvas').first();
  // The action waits until the canvas has its final size, after a panel has opened or closed.
  await canvas.scrollIntoViewIfNeeded();
  const box = await canvas.boundingBox();
  if (!box) {
    throw new Error('The map canvas is not visible');
  }
  return [box.x + box.width / 2 + rightPt, box.y + box.height / 2 + downPt];
}

export async function tapMap(preview: PreviewDriver, offset: MapOffset): Promise<void> {
  await preview.page.mouse.click(...(await getPagePoint(preview, offset)));
}

export async function dragOnMap(
  preview: PreviewDriver,
  start: MapOffset,
  end: MapOffset,
): Promise<void> {
  const { mouse } = preview.page;
  const endPoint = await getPagePoint(preview, end);
  await mouse.move(...(await getPagePoint(preview, start)));
  await mouse.down();
  await mouse.move(...endPoint, { steps: 5 });
  await mouse.up();
}

export function waitForVertexCount({ page, t }: PreviewDriver, vertexCount: number): Promise<void> {
  return page.getByLabel(`${t('recording.figures.vertices')}: ${vertexCount}`).waitFor();
}

/** Averages one vertex of the open line or surface at each point. */
export async function recordVertices(preview: PreviewDriver, points: SitePoint[]): Promise<void> {
  const { t, press, emitEpochs } = preview;
  for (const [index, point] of points.entries()) {
    await emitEpochs(1, { coordinate: convertSitePointToWgs84(point) });
    await press(t('recording.actions.addVertex'));
    await emitEpochs(5);
    await press(t('recording.average.accept'));
    await waitForVertexCount(preview, index + 1);
  }
}

/** Starts to digitize, and taps each vertex. */
export async function digitizeFeature(
  preview: PreviewDriver,
  geometryType: 'line' | 'polygon',
  offsets: MapOffset[],
): Promise<void> {
  const { t, press, waitForText } = preview;
  await press(t('recording.digitize.title'));
  await waitForText(t('recording.digitize.hint'));
  await press(t(`recording.geometryType.${geometryType}`));
  await waitForText(t('recording.actions.addVertex'));
  for (const [index, offset] of offsets.entries()) {
    await tapMap(preview, offset);
    await waitForVertexCount(preview, index + 1);
  }
}
