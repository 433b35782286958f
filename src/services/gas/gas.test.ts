import { SIMULATED_GAS_TRACKER_ENDPOINT } from '@dev/fakes/createSimulatedGasTracker';
import { startInstrumentSurvey } from '@tests/support/instrumentFixture';
import { expectGridOffset } from '@tests/support/lambertGrid';
import { readSavedFeatures } from '@tests/support/surveyFixture';

import { createGasFeature, createGasScale } from '@/domain/gas/gasReadings';
import { DEFAULT_TRACK_SETTINGS } from '@/domain/tracks/types';
import { listNumericFields } from '@/protocols/gas/gasSentences';
import type { Services } from '@/services/Services';
import { listLayers } from '@/storage/layers/layerRepository';
import { appendTrackPoints, insertTrack } from '@/storage/tracks/trackRepository';
import { colors } from '@/theme/colors';

import { detectGasColumns, hasUtcHeader } from './gasColumns';
import { parseGasFile, pickGasFile } from './gasFile';
import { importGasReadings } from './gasLayers';

async function startGasSurvey() {
  const survey = await startInstrumentSurvey({
    ...SIMULATED_GAS_TRACKER_ENDPOINT,
    kind: 'gasTracker',
  });
  const { context, device, project, projectId } = survey;
  const { gasTracker, fileDialogs } = context.platform;
  const [methane] = listNumericFields('SIMULATED;CH4=0 ppm;BAT=87 %');
  await context.devices.updateDevice(device.id, { settings: { gasField: methane?.field } });

  async function readGasFeatures() {
    const projectLayers = await context.database.read((session) => listLayers(session, projectId));
    const gasLayer = projectLayers.find(({ kind }) => kind === 'imported');
    return gasLayer ? readSavedFeatures(context, gasLayer.id) : [];
  }

  async function parseCsv(content: string) {
    fileDialogs.setNextPickedFiles([{ name: 'leaks.csv', content }]);
    const file = await pickGasFile(context);
    if (!file) {
      throw new Error('pickGasFile returned null');
    }
    return parseGasFile(context, project, file, {
      columns: detectGasColumns(file.layout.columnNames),
      position: file.layout.mapping,
      clock: { isUtc: true, date: '2027-01-05' },
      scale: createGasScale('ppm'),
    });
  }

  return { ...survey, gasTracker, readGasFeatures, parseCsv };
}

describe('a connected tracker', () => {
  test('maps each value in the colour of its class', async () => {
    const { gasTracker, emitPosition, readGasFeatures } = await startGasSurvey();

    gasTracker.sendValue(120);
    emitPosition(2);
    gasTracker.sendValue(2);

    expect(await readGasFeatures()).toMatchObject([
      { color: colors.danger, attributes: { value: 120, unit: 'ppm', alarm: true } },
      { color: colors.success, attributes: { value: 2, alarm: false } },
    ]);
  });

  test('maps only higher values while the user stands still', async () => {
    const { gasTracker, readGasFeatures } = await startGasSurvey();

    [3, 3, 2, 9, 4].forEach(gasTracker.sendValue);

    expect((await readGasFeatures()).map(({ attributes }) => attributes.value)).toEqual([3, 9]);
  });

  test('sounds one alarm for a burst at the threshold, also without a project', async () => {
    const { context, gasTracker } = await startGasSurvey();
    context.gas.setProject(null);

    [49, 50, 50].forEach(gasTracker.sendValue);

    expect(context.platform.feedback.playedTones).toEqual(['alarm']);
  });
});

describe('a CSV log', () => {
  /** Logs 0.001° eastwards each 10 s from 09:30:00, with a gap before the third point. */
  async function insertTrackWithGap({ database }: Services, projectId: string): Promise<void> {
    const totals = { pointCount: 3, lengthM: 77, durationMs: 10_000 };
    const points = [0, 1, 2].map((pointIndex) => ({
      pointIndex,
      startsSegment: pointIndex !== 1,
      longitudeDeg: 3 + pointIndex / 1000,
      latitudeDeg: 46.5,
      ellipsoidalHeightM: null,
      accuracyM: 1,
      isAccuracyEstimated: false,
      fixType: 'dgnss' as const,
      measuredAt: `2027-01-05T09:30:${pointIndex}0Z`,
    }));
    const track = {
      id: 'track',
      projectId,
      name: 'Track',
      visible: true,
      startedAt: '2027-01-05T09:30:00Z',
      endedAt: null,
    };
    await database.write(async (transaction) => {
      await insertTrack(transaction, { ...DEFAULT_TRACK_SETTINGS, ...totals, ...track });
      await appendTrackPoints(transaction, track.id, points, totals);
    });
  }

  test('is imported at the coordinates of its rows', async () => {
    const { context, projectId, parseCsv, readGasFeatures } = await startGasSurvey();
    const { readings } = await parseCsv('X;Y;CH4 (ppm)\n700000;6600000;12,5\n');

    await importGasReadings(context, {
      projectId,
      readings,
      sourceName: 'leaks.csv',
      scale: createGasScale('ppm'),
    });

    const [feature] = await readGasFeatures();
    expect(feature?.attributes.value).toBe(12.5);
    expectGridOffset(feature?.vertices[0]?.coordinate, 0, 0);
  });

  test.each([
    ['its header', 'X;Y;CH4 (% LIE)\n700000;6600000;10\n', 5000],
    ['a column of units', 'X;Y;Valeur;Unité\n700000;6600000;2,5;% vol\n', 25_000],
  ])('converts a value from the unit in %s', async (_name, content, expectedPpm) => {
    const { parseCsv } = await startGasSurvey();

    expect((await parseCsv(content)).readings).toMatchObject([{ value: expectedPpm }]);
  });

  test.each([
    ['Date UTC;Heure UTC', '04/01/2027;09:30:04'],
    ['GPS Date;GPS Time', '2027-01-04;09:30:04'],
    ['Date;Timestamp', '04/01/2027;2027-01-04T09:30:04Z'],
    ['Date;Heure', '04/01/2027 00:00;09:30:04'],
  ])('reads the time in the columns %s of the row %s', async (header, cells) => {
    const { parseCsv } = await startGasSurvey();

    const { readings } = await parseCsv(`${header};X;Y;ppm\n${cells};700000;6600000;1\n`);

    expect(readings).toMatchObject([{ timeMs: Date.UTC(2027, 0, 4, 9, 30, 4) }]);
  });

  test('keeps an unreadable time as text in a row that has coordinates', async () => {
    const { parseCsv } = await startGasSurvey();

    const { readings } = await parseCsv('Time;X;Y;ppm\n5 Jan 09:30;700000;6600000;1\n');

    expect(createGasFeature(readings[0], createGasScale('ppm')).attributes.time).toBe(
      '5 Jan 09:30',
    );
  });

  test('places a row that has only a time between two track points', async () => {
    const { context, projectId, parseCsv } = await startGasSurvey();
    await insertTrackWithGap(context, projectId);

    const { readings } = await parseCsv('Date,Heure,ppm\n05/01/2027,09:30:04,80\n');

    expect(readings).toMatchObject([{ value: 80, coordinate: [expect.closeTo(3.0004, 9), 46.5] }]);
  });

  test.each([
    ['before the track', '09:29:59,1', 'outsideTrack'],
    ['in a gap of the track', '09:30:15,1', 'outsideTrack'],
    ['after the track', '09:30:21,1', 'outsideTrack'],
    ['with an unreadable time', 'noon,1', 'invalidTime'],
    ['with an unreadable value', '09:30:04,ERR', 'invalidValue'],
  ])('lists a row %s as skipped', async (_name, row, code) => {
    const { context, projectId, parseCsv } = await startGasSurvey();
    await insertTrackWithGap(context, projectId);

    expect(await parseCsv(`time,ppm\n${row}\n`)).toMatchObject({
      readings: [],
      failures: [{ code, items: [{ lineNumber: 2 }] }],
    });
  });
});

test.each([
  ['Time (UTC)', true],
  ['Time (UTC+1)', false],
  ['Heure', false],
])('the header "%s" selects UTC: %s', (header, expected) => {
  expect(hasUtcHeader([header], { time: 0 })).toBe(expected);
});
