import {
  buildProjectSettings,
  buildVertex,
  insertTestFeature,
  insertTestLayer,
  insertTestProject,
} from '@tests/support/builders';
import { createTestContext, type TestContext } from '@tests/support/createTestContext';

import type { Feature, Vertex } from '@/domain/features/types';
import { createUnmeasuredVertex } from '@/domain/features/vertices';
import type { ProjectSettings } from '@/domain/projects/types';
import type { StakeTarget } from '@/domain/stakeOut/types';
import { getFeature } from '@/storage/features/featureQueries';
import { insertRows } from '@/storage/insertRows';
import { stakeTargets } from '@/storage/schema/stakeTargets';
import { listStakeTargets } from '@/storage/stakeOut/stakeTargetRepository';

import { updateProjectSettings } from './updateProjectSettings';

// PROJ gives this position the altitude 2018.97485 m with the RAGTBT2016 grid.
const MEASURED_VERTEX = buildVertex([-61.115986833, 15.880454349, 1976.698], {
  heightReference: 'ellipsoid',
  ellipsoidalHeightM: 1976.698,
});

let context: TestContext;
let projectId: string;

beforeEach(async () => {
  context = await createTestContext();
  projectId = (await insertTestProject(context)).id;
});

function changeSettings(changes: Partial<ProjectSettings>): Promise<void> {
  return updateProjectSettings(context, projectId, buildProjectSettings(changes));
}

async function insertPoint(vertex: Vertex, status: Feature['status'] = 'saved'): Promise<number> {
  const layer = await insertTestLayer(context, projectId);
  return insertTestFeature(context, layer.id, {
    geometry: { type: 'Point', coordinates: vertex.coordinate },
    vertices: [vertex],
    status,
  });
}

async function readVertex(featureId: number): Promise<Vertex | undefined> {
  return (await context.database.read((session) => getFeature(session, featureId))).vertices[0];
}

async function insertTarget(columns: Partial<StakeTarget>): Promise<void> {
  const target = { id: 'target', projectId, name: 'B1', order: 0, x: 700_000, y: 6_600_000 };
  await context.database.write((transaction) =>
    insertRows(transaction, stakeTargets, [{ ...target, ...columns }]),
  );
}

function readTargets(): Promise<StakeTarget[]> {
  return context.database.read((session) => listStakeTargets(session, projectId));
}

test.each(['saved', 'draft'] as const)(
  'a new geoid recomputes the Z of a %s point',
  async (status) => {
    const featureId = await insertPoint(MEASURED_VERTEX, status);

    await changeSettings({ geoidId: 'RAGTBT2016' });

    const vertex = await readVertex(featureId);
    expect(vertex?.coordinate[2]).toBeCloseTo(2018.97485, 3);
    expect(vertex?.heightReference).toBe('RAGTBT2016');
  },
);

test('a new geoid leaves an imported Z unchanged', async () => {
  const importedVertex = createUnmeasuredVertex([3, 46.5, 210], 'imported');
  const featureId = await insertPoint(importedVertex);

  await changeSettings({ geoidId: 'RAF20' });

  expect(await readVertex(featureId)).toEqual(importedVertex);
});

test('a failed save leaves every height unchanged', async () => {
  const featureId = await insertPoint(MEASURED_VERTEX);
  await insertTarget({});

  await expect(changeSettings({ geoidId: 'RAGTBT2016', crsCode: 'EPSG:0' })).rejects.toThrow(
    'EPSG:0',
  );

  expect(await readVertex(featureId)).toEqual(MEASURED_VERTEX);
});

test('a new CRS converts a stake target and its measured position', async () => {
  await insertTarget({ measuredX: 779511.2882, measuredY: 6231196.41168 });

  await changeSettings({ crsCode: 'EPSG:4326' });

  expect(await readTargets()).toMatchObject([
    {
      x: expect.closeTo(3, 8),
      y: expect.closeTo(46.5, 8),
      measuredX: expect.closeTo(3.977223038, 8),
      measuredY: expect.closeTo(43.175571455, 8),
    },
  ]);
});

test('a new geoid leaves the typed Z of a stake target unchanged', async () => {
  await insertTarget({ z: 210 });

  await changeSettings({ geoidId: 'RAF20' });

  expect(await readTargets()).toMatchObject([{ z: 210, heightReference: null }]);
});

test('a new geoid keeps the cut of a target that was taken from a measured vertex', async () => {
  await insertTarget({ z: 260, heightReference: 'ellipsoid', measuredEllipsoidalHeightM: 260.12 });

  await changeSettings({ geoidId: 'RAF20' });

  const [target] = await readTargets();
  expect(target?.heightReference).toBe('RAF20');
  expect(Number(target?.measuredZ) - Number(target?.z)).toBeCloseTo(0.12, 6);
});
