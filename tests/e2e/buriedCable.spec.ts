import { convertSitePointToWgs84 } from '@dev/scenarios/sampleSite';
import { expect } from '@playwright/test';

import { solveGeodesicInverse } from '@/domain/geodesy/geodesic';
import { listVertexCoordinates } from '@/domain/geometry/coordinates';
import type { Geometry } from '@/domain/geometry/types';

import { openMapWithInstrument, powerReceiver, sendDepth } from './support/instrumentSteps';
import { test } from './support/previewTest';
import { waitForVertexCount } from './support/recordingSteps';

const TOLERANCE_M = 0.06;

test('a buried cable is mapped through a receiver drop without losing a vertex', async ({
  preview,
}) => {
  const { press, fill } = preview;
  await preview.open({ scenario: 'sample' });
  await openMapWithInstrument(preview, 'detector');
  await press('Record line');
  await waitForVertexCount(preview, 0);

  await test.step('two readings add two vertices', async () => {
    await sendDepth(preview, [4, 0], 0.8);
    await sendDepth(preview, [4, 5], 0.9);
    await waitForVertexCount(preview, 2);
  });

  await test.step('a reading during the drop is kept, and placed after it', async () => {
    await powerReceiver(preview, false);
    await sendDepth(preview, [4, 10], 1.1);
    await preview.waitForText('1 reading to place');
    await powerReceiver(preview, true);
    await press('1 reading to place');
    await press('Place here');
    await waitForVertexCount(preview, 3);
  });

  await sendDepth(preview, [4, 15], 0.7);
  await waitForVertexCount(preview, 4);
  await press('Finish');
  await fill('Reference', 'Cable');
  await press('Save');
  await press('Export');
  await press(/^GeoJSON/);
  await press('Network Z');
  await press(/^Export \d+ features/);

  const { content } = await preview.downloadSharedFile();
  const features: { geometry: Geometry; properties: { reference?: string } }[] = JSON.parse(
    content.toString(),
  ).features;
  const coordinates = features
    .filter(({ properties }) => properties.reference === 'Cable')
    .flatMap(({ geometry }) => listVertexCoordinates(geometry));
  expect(coordinates).toHaveLength(4);
  const firstZ = coordinates[0]?.[2] ?? NaN;
  for (const [index, expectedRiseM] of [0, -0.1, -0.3, 0.1].entries()) {
    const coordinate = coordinates[index] ?? [NaN, NaN];
    const { distanceM } = solveGeodesicInverse(convertSitePointToWgs84([4, 5 * index]), coordinate);
    expect(distanceM).toBeLessThan(TOLERANCE_M);
    expect(Math.abs((coordinate[2] ?? NaN) - firstZ - expectedRiseM)).toBeLessThan(TOLERANCE_M);
  }
});
