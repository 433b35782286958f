import { convertSitePointToWgs84, type SitePoint } from '@dev/scenarios/sampleSite';
import { expect } from '@playwright/test';

import { solveGeodesicInverse } from '@/domain/geodesy/geodesic';
import { listVertexCoordinates } from '@/domain/geometry/coordinates';
import type { Geometry } from '@/domain/geometry/types';

import type { PreviewDriver } from './support/createPreviewDriver';
import { test } from './support/previewTest';
import { recordVertices } from './support/recordingSteps';

/** Twice the accuracy of the simulated position. */
const TOLERANCE_M = 0.028;

const VALVE: SitePoint = [0, -10];
const MAIN: SitePoint[] = [
  [0, -5],
  [0, 10],
];
const TRENCH: SitePoint[] = [
  [5, 0],
  [15, 0],
  [15, 10],
];

async function saveForm({ fill, press }: PreviewDriver, name: string): Promise<void> {
  await fill('Name', name);
  await press('Good');
  await press('Save');
}

function expectVerticesAt(geometry: Geometry, expectedPoints: SitePoint[]): void {
  const coordinates = listVertexCoordinates(geometry);
  expect(coordinates).toHaveLength(expectedPoints.length);
  for (const [index, point] of expectedPoints.entries()) {
    const { distanceM } = solveGeodesicInverse(
      convertSitePointToWgs84(point),
      coordinates[index] ?? [NaN, NaN],
    );
    expect(distanceM).toBeLessThan(TOLERANCE_M);
  }
}

test('a surveyor creates a project, records three features and shares them as GeoJSON', async ({
  preview,
}) => {
  const { press, fill, emitEpochs, waitForText } = preview;
  await preview.open({ scenario: 'empty' });

  await test.step('create a Lambert 93 project', async () => {
    await press('Create');
    await fill('Name', 'Water main');
    await press('Coordinate system');
    await fill('Search', 'lambert 93');
    await preview.page
      .getByRole('radio', { name: /Lambert.93/ })
      .first()
      .click();
    await press('Save');
  });

  await test.step('record a point', async () => {
    await emitEpochs(1, { coordinate: convertSitePointToWgs84(VALVE) });
    await press('Record point');
    await waitForText('Samples');
    await emitEpochs(10);
    await press('Accept');
    await saveForm(preview, 'Valve');
  });

  await test.step('record a line', async () => {
    await press('Record line');
    await recordVertices(preview, MAIN);
    await press('Finish');
    await saveForm(preview, 'Main');
  });

  await test.step('record a surface', async () => {
    await press('Record surface');
    await recordVertices(preview, TRENCH);
    await press('Finish');
    await saveForm(preview, 'Trench');
  });

  await press('Export');
  await press(/^GeoJSON/);
  await press('Export 3 features');

  const { content } = await preview.downloadSharedFile();
  const features: { geometry: Geometry; properties: { name: string } }[] = JSON.parse(
    content.toString(),
  ).features;
  expect(features).toHaveLength(3);
  const expectedFeatures: Record<string, { type: string; points: SitePoint[] }> = {
    Valve: { type: 'Point', points: [VALVE] },
    Main: { type: 'LineString', points: MAIN },
    Trench: { type: 'Polygon', points: TRENCH },
  };
  for (const feature of features) {
    const { type, points = [] } = expectedFeatures[feature.properties.name] ?? {};
    expect(feature).toMatchObject({ geometry: { type }, properties: { condition: 'Good' } });
    expectVerticesAt(feature.geometry, points);
  }
});
