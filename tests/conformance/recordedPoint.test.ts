import { join } from 'node:path';

import { connectSimulatedReceiver } from '@dev/fakes/connectSimulatedReceiver';
import { createTestContext } from '@tests/support/createTestContext';
import { insertSurvey, readDrafts } from '@tests/support/surveyFixture';
import mean from 'lodash/mean';
import unzip from 'lodash/unzip';

import type { Vertex } from '@/domain/features/types';
import type { Coordinate, Geometry } from '@/domain/geometry/types';
import { exportLayers } from '@/services/export/exportLayers';
import { DEFAULT_EXPORT_SETTINGS } from '@/services/export/types';
import { saveFeatureAttributes } from '@/storage/features/featureMutations';

import { computeDeviation } from './support/compareFeatures';
import { readDataBytes, readDataText } from './support/conformanceData';
import { readFeaturesWithGdal, runTool } from './support/referenceTools';

const CAPTURE_PATH = 'captures/nmea-rtk.log';
/** The capture was recorded in Iowa. */
const UTM_15_NORTH = 'EPSG:32615';
const GGA_SENTENCES = readDataText(CAPTURE_PATH).match(/\$..GGA,.*/g) ?? [];

function parseDegrees(text: string): number {
  return Math.floor(Number(text) / 100) + (Number(text) % 100) / 60;
}

/** Projects the RTK fixed sentences with PROJ, without any code of the app. */
function projectFixedSamples(): number[][] {
  const lines = GGA_SENTENCES.map((sentence) => sentence.split(','))
    .filter((fields) => fields[6] === '4')
    .map((fields) =>
      [
        parseDegrees(fields[2]),
        -parseDegrees(fields[4]),
        Number(fields[9]) + Number(fields[11]),
      ].join(' '),
    );
  const output = runTool('cs2cs', ['-d', '6', 'EPSG:4326', UTM_15_NORTH], lines.join('\n'));
  return output
    .trim()
    .split('\n')
    .map((line) => line.split(/\s+/).map(Number));
}

async function recordCapture() {
  const context = await createTestContext();
  const { positioning, averaging, recording, platform, database } = context;
  const survey = await insertSurvey(context, { crsCode: UTM_15_NORTH, requiresRtkFixed: true });
  positioning.setProject(survey.project);
  positioning.acquirePositions();
  const receiver = await connectSimulatedReceiver(context);

  await recording.startDraft({
    projectId: survey.projectId,
    geometryType: 'point',
    inputMode: 'gnss',
  });
  averaging.startAverage(survey.project);
  platform.receiver.replayCapture(readDataBytes(CAPTURE_PATH));
  // One more epoch, without a fix, completes the last epoch of the capture.
  platform.operator.update({ fixType: 'none' });
  platform.operator.emitEpochs(GGA_SENTENCES.length + 1);
  const vertex = averaging.acceptAverage() as Vertex;
  await recording.appendVertex(vertex);
  const [draft] = await readDrafts(context, survey.projectId);
  await database.write((transaction) => saveFeatureAttributes(transaction, draft.id, {}));
  return { ...survey, context, vertex, antennaHeightM: receiver.antennaHeightM ?? 0 };
}

test.each(['geojson', 'shp'] as const)(
  'a point recorded from an RTK capture and exported as %s is within 1 mm of the mean',
  async (formatId) => {
    const { context, projectId, valves, vertex, antennaHeightM } = await recordCapture();
    const samples = projectFixedSamples();
    const [x, y, antennaZ] = unzip(samples).map((values) => mean(values));
    const coordinates: Coordinate = [x, y, antennaZ - antennaHeightM];

    const { path } = await exportLayers(context, {
      projectId,
      scopes: [{ layerId: valves.id }],
      settings: { ...DEFAULT_EXPORT_SETTINGS, formatId },
    });

    const [feature] = readFeaturesWithGdal(join(context.rootDirectory, path), [
      '-t_srs',
      UTM_15_NORTH,
    ]).features;
    expect(vertex.measurement?.sampleCount).toBe(samples.length);
    expect(
      computeDeviation(feature.geometry as Geometry, { type: 'Point', coordinates }),
    ).toBeLessThan(0.001);
  },
);
