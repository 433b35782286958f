import Papa from 'papaparse';

import type { FeatureWithVertices } from '@/domain/features/types';
import { resolveGoal, type StakeSelection } from '@/domain/stakeOut/goals';
import { COMMA_DIALECT } from '@/formats/csv/csvText';
import { insertStakeTargets, listStakeTargets } from '@/storage/stakeOut/stakeTargetRepository';
import { buildVertex, insertTestProject } from '@tests/support/builders';
import { createTestContext, type TestContext } from '@tests/support/createTestContext';
import { convertFromGridOffset, LAMBERT_93 } from '@tests/support/lambertGrid';

import { exportResiduals } from './exportResiduals';
import { markStaked, type StakeResult } from './markStaked';
import { type ParsedTargets, parseTargets, pickTargetFile } from './targetFile';

async function parseCsv(context: TestContext, content: string): Promise<ParsedTargets> {
  context.platform.fileDialogs.setNextPickedFiles([{ name: 'targets.csv', content }]);
  const file = await pickTargetFile(context);
  if (!file) {
    throw new Error('pickTargetFile returned null');
  }
  return parseTargets(file, file.layout.mapping, LAMBERT_93);
}

/** Imports A at the origin of Lambert 93, B 50 m east of it and C 10 m east of it. */
async function createFixture() {
  const context = await createTestContext();
  const project = await insertTestProject(context, { geoidId: 'RAF20' });
  const parsed = await parseCsv(
    context,
    'name,x,y,z\nA,700000,6600000,200\nB,700050,6600000,\nC,700010,6600000,',
  );
  await context.database.write((transaction) =>
    insertStakeTargets(transaction, project.id, parsed.targets),
  );
  const readTargets = () =>
    context.database.read((session) => listStakeTargets(session, project.id));
  const targets = await readTargets();

  /** Measures 0.03 m east and 0.04 m north of the origin. It stakes A by default. */
  function stakeSelection(
    selection: StakeSelection = { type: 'target', targetId: targets[0]?.id ?? '' },
  ): Promise<StakeResult> {
    const goal = resolveGoal(selection, targets, LAMBERT_93);
    if (!goal) {
      throw new Error(`No goal for the selection of type=${selection.type}`);
    }
    const vertex = buildVertex(convertFromGridOffset(0.03, 0.04, 200.12), {
      heightReference: 'RAF20',
    });
    return markStaked(context, { project, goal, vertex });
  }

  return { context, project, readTargets, stakeSelection };
}

function selectPipe(type: 'vertex' | 'line'): StakeSelection {
  const coordinates = [convertFromGridOffset(0, -5), convertFromGridOffset(0, 5)];
  const feature: FeatureWithVertices = {
    id: 1,
    layerId: '',
    geometry: { type: 'LineString', coordinates },
    vertices: coordinates.map((coordinate) => buildVertex(coordinate)),
    attributes: {},
    color: null,
    meanAccuracyM: null,
    fixType: null,
    status: 'saved',
    createdAt: '',
    updatedAt: '',
  };
  return { type, title: 'P-01', feature, vertexIndex: 0 };
}

test('Mark staked stores the measured position and the residual', async () => {
  const { readTargets, stakeSelection } = await createFixture();

  await stakeSelection();

  expect((await readTargets())[0]).toMatchObject({
    staked: true,
    measuredX: expect.closeTo(700_000.03, 4),
    measuredY: expect.closeTo(6_600_000.04, 4),
    residualM: expect.closeTo(0.05, 4),
  });
});

test('Mark staked offers the nearest remaining target, and not the next of the list', async () => {
  const { stakeSelection } = await createFixture();

  expect((await stakeSelection()).nextGoal?.title).toBe('C');
});

test('a vertex that is staked twice joins the list once', async () => {
  const { readTargets, stakeSelection } = await createFixture();

  await stakeSelection(selectPipe('vertex'));
  await stakeSelection(selectPipe('vertex'));

  expect((await readTargets()).map((target) => target.name)).toEqual([
    'A',
    'B',
    'C',
    'P-01 vertex 1',
  ]);
});

test('a stake on a line is named by its chainage, and its residual is the offset', async () => {
  const { stakeSelection } = await createFixture();

  const { target } = await stakeSelection(selectPipe('line'));

  expect(target).toMatchObject({ name: 'P-01 at 5.04\u00a0m', residualM: expect.closeTo(0.03, 4) });
});

test('the name of a stake on a line follows the language and the length unit', async () => {
  const { context, stakeSelection } = await createFixture();
  await context.preferences.updatePreferences({ language: 'fr', lengthUnit: 'feet' });

  const { target } = await stakeSelection(selectPipe('line'));

  expect(target.name).toBe('P-01 à 16,54\u00a0ft');
});

test('the export gives the differences as measured minus design', async () => {
  const { context, project, stakeSelection } = await createFixture();
  await stakeSelection();

  const { path } = await exportResiduals(context, project.id, COMMA_DIALECT);

  const text = new TextDecoder().decode(await context.platform.files.readBytes(path));
  expect(Papa.parse(text, { header: true }).data.slice(0, 2)).toMatchObject([
    {
      name: 'A',
      x: '700000',
      measured_x: '700000.03',
      delta_east_m: '0.03',
      delta_north_m: '0.04',
      delta_z_m: '0.12',
      residual_m: '0.05',
    },
    { name: 'B', measured_x: '', residual_m: '' },
  ]);
});

test('longitudes and latitudes are converted to the CRS of the project', async () => {
  const { targets } = await parseCsv(await createTestContext(), 'Nom;lat;lon\n007;46,5;3');

  expect(targets).toMatchObject([
    { name: '007', x: expect.closeTo(700_000, 4), y: expect.closeTo(6_600_000, 4), z: null },
  ]);
});

test('a row with X and Y swapped is reported and not imported', async () => {
  const parsed = await parseCsv(await createTestContext(), 'name,x,y\nA,6600000,700000');

  expect(parsed).toMatchObject({
    targets: [],
    hasSwappedAxes: true,
    failures: [{ code: 'outsideProjectArea', items: [{ lineNumber: 2 }] }],
  });
});
