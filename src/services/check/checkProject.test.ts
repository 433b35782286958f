import {
  buildMeasurement,
  buildVertex,
  insertTestFeature,
  insertTestLayer,
  insertTestProject,
} from '@tests/support/builders';
import { createTestContext } from '@tests/support/createTestContext';
import { buildField, insertLayerWithForm } from '@tests/support/formBuilders';
import { convertFromGridOffset, expectGridOffset } from '@tests/support/lambertGrid';

import type { FeatureFinding } from '@/domain/check/types';
import { convertToGeometry, createShape } from '@/domain/features/shape';
import type { Attributes, FeatureId, Vertex } from '@/domain/features/types';
import type { GeometryType } from '@/domain/geometry/types';
import type { Layer } from '@/domain/layers/types';
import type { ServiceContext } from '@/services/ServiceContext';

import { checkProject } from './checkProject';

type GridVertex = [eastM: number, northM: number, overrides?: Partial<Vertex>];

let context: ServiceContext;
let layer: Layer;

beforeEach(async () => {
  context = await createTestContext();
  const project = await insertTestProject(context, { geoidId: 'RAF20', precisionThresholdM: 0.1 });
  layer = await insertTestLayer(context, project.id);
});

function insertShape(
  geometryType: GeometryType,
  attributes: Attributes,
  ...gridVertices: GridVertex[]
): Promise<FeatureId> {
  const vertices = gridVertices.map(([eastM, northM, overrides]) =>
    buildVertex(convertFromGridOffset(eastM, northM, 30), overrides),
  );
  const geometry = convertToGeometry(createShape(geometryType, vertices));
  return insertTestFeature(context, layer.id, { geometry, vertices, attributes });
}

async function listFindings(): Promise<FeatureFinding[]> {
  return (await checkProject(context, layer.projectId)).groups.flatMap((group) => group.findings);
}

test('finds nothing in a valid survey', async () => {
  await insertShape('point', {}, [0, 0]);
  await insertShape('line', {}, [0, 0], [10, 0], [10, 10]);
  await insertShape('polygon', {}, [0, 0], [10, 0], [10, 10]);

  expect(await listFindings()).toEqual([]);
});

test('finds a draft', async () => {
  const featureId = await insertTestFeature(context, layer.id, { status: 'draft' });

  expect(await listFindings()).toMatchObject([{ kind: 'draft', featureId, layerName: 'Valves' }]);
});

test('names the empty required fields, a photo among them', async () => {
  layer = await insertLayerWithForm(context, [
    buildField('Depth', 'number', { key: 'depth', required: true }),
    buildField('Material', 'text', { required: true }),
    buildField('Photo', 'photo', { required: true }),
    buildField('Comment', 'text'),
  ]);
  await insertShape('point', { depth: 0 }, [0, 0]);

  expect(await listFindings()).toMatchObject([
    { kind: 'emptyRequiredField', fieldLabels: ['Material', 'Photo'] },
  ]);
});

test('requires a conditional field only where its condition shows it', async () => {
  layer = await insertLayerWithForm(context, [
    buildField('Leaks', 'boolean', { key: 'leaks' }),
    buildField('Flow', 'number', {
      required: true,
      visibleWhen: { fieldKey: 'leaks', value: true },
    }),
  ]);
  await insertShape('point', { leaks: false }, [0, 0]);
  const featureId = await insertShape('point', { leaks: true }, [5, 0]);

  expect(await listFindings()).toMatchObject([{ featureId, fieldLabels: ['Flow'] }]);
});

test.each(['line', 'polygon'] as const)('locates the self-intersection of a %s', async (type) => {
  await insertShape(type, {}, [0, 0], [4, 4], [4, 0], [0, 4]);

  const findings = await listFindings();

  expect(findings).toMatchObject([{ kind: 'selfIntersection' }]);
  expectGridOffset(findings[0]?.coordinate, 2, 2);
});

test('accepts a line that ends on its first vertex', async () => {
  await insertShape('line', {}, [0, 0], [4, 0], [4, 4], [0, 0]);

  expect(await listFindings()).toEqual([]);
});

test('finds a point within 5 cm of an earlier one', async () => {
  await insertShape('point', { name: 'V1' }, [0, 0]);
  await insertShape('point', { name: 'V2' }, [0.04, 0]);
  await insertShape('point', { name: 'V3' }, [-0.06, 0]);

  expect(await listFindings()).toMatchObject([
    {
      kind: 'duplicatePoint',
      featureTitle: 'V2',
      otherFeatureTitle: 'V1',
      lengthM: expect.closeTo(0.04, 3),
    },
  ]);
});

test('accepts points of two layers at one position', async () => {
  await insertShape('point', {}, [0, 0]);
  layer = await insertTestLayer(context, layer.projectId, { name: 'Covers' });
  await insertShape('point', {}, [0, 0]);

  expect(await listFindings()).toEqual([]);
});

test('finds a vertex that repeats the previous one', async () => {
  await insertShape('line', {}, [0, 0], [5, 0], [5.01, 0], [10, 0]);

  expect(await listFindings()).toMatchObject([
    { kind: 'repeatedVertex', vertices: { firstIndex: 2, count: 1 } },
  ]);
});

test('reports a gap between two line ends once', async () => {
  await insertShape('line', { name: 'P1' }, [0, 0], [10, 0]);
  await insertShape('line', { name: 'P2' }, [10.2, 0], [20, 0]);

  expect(await listFindings()).toMatchObject([
    {
      kind: 'lineEndGap',
      featureTitle: 'P1',
      otherFeatureTitle: 'P2',
      lengthM: expect.closeTo(0.2, 2),
    },
  ]);
});

test.each([0, 0.51])('accepts line ends that are %f m apart', async (gapM) => {
  await insertShape('line', {}, [0, 0], [10, 0]);
  await insertShape('line', {}, [10 + gapM, 0], [20, 0]);

  expect(await listFindings()).toEqual([]);
});

test('reports only the dangling end beside a junction', async () => {
  await insertShape('line', {}, [0, 0], [10, 0]);
  const featureId = await insertShape('line', {}, [10, 0.1], [10, 10]);
  await insertShape('line', {}, [10, 0], [20, 0]);

  expect(await listFindings()).toMatchObject([{ kind: 'lineEndGap', featureId }]);
});

test('finds no gap between two branches that are snapped to one main line', async () => {
  await insertShape('line', {}, [0, 0], [10, 0], [10.3, 0], [20, 0]);
  await insertShape('line', {}, [10, 8], [10, 0, { origin: 'snapped' }]);
  await insertShape('line', {}, [10.3, -8], [10.3, 0, { origin: 'snapped' }]);

  expect(await listFindings()).toEqual([]);
});

test('finds the gap of a loop that is nearly closed', async () => {
  await insertShape('line', {}, [0, 0], [4, 0], [4, 4], [0, 0.1]);

  expect(await listFindings()).toMatchObject([{ kind: 'lineEndGap' }]);
});

test('does not take the two ends of a short line for a gap', async () => {
  await insertShape('line', {}, [0, 0], [0.3, 0]);

  expect(await listFindings()).toEqual([]);
});

test('finds a vertex without a Z', async () => {
  await insertShape('line', {}, [0, 0], [5, 0, { coordinate: convertFromGridOffset(5, 0) }]);

  expect(await listFindings()).toMatchObject([
    { kind: 'missingZ', vertices: { firstIndex: 1, count: 1 } },
  ]);
});

test("finds a point whose height reference is not the project's", async () => {
  await insertShape('point', {}, [0, 0, { heightReference: 'RAF20' }]);
  const featureId = await insertShape('point', {}, [5, 0, { heightReference: 'ellipsoid' }]);

  expect(await listFindings()).toMatchObject([{ kind: 'mixedHeightReference', featureId }]);
});

test('finds a Z of unknown reference in a measured line', async () => {
  await insertShape('line', {}, [0, 0, { heightReference: 'RAF20' }], [5, 0]);

  expect(await listFindings()).toMatchObject([
    { kind: 'mixedHeightReference', vertices: { firstIndex: 1, count: 1 } },
  ]);
});

test('finds an accuracy over the threshold, and not one equal to it', async () => {
  const [equal, over] = [0.1, 0.101].map((horizontalAccuracyM) => ({
    measurement: buildMeasurement({ horizontalAccuracyM }),
  }));
  await insertShape('line', {}, [0, 0, equal], [5, 0, over]);

  expect(await listFindings()).toMatchObject([
    { kind: 'accuracyOverThreshold', vertices: { firstIndex: 1, count: 1 }, lengthM: 0.101 },
  ]);
});

test('leaves out a read-only layer', async () => {
  layer = await insertTestLayer(context, layer.projectId, { kind: 'imported', editable: false });
  await insertTestFeature(context, layer.id);

  expect(await listFindings()).toEqual([]);
});

test('stops when it is cancelled', async () => {
  await insertShape('point', {}, [0, 0]);

  await expect(
    checkProject(context, layer.projectId, { signal: AbortSignal.abort() }),
  ).rejects.toMatchObject({ code: 'common.errors.cancelled' });
});
