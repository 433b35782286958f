import { buildMeasurement, buildVertex } from '@tests/support/builders';

import type { Vertex, VertexMeasurement } from '@/domain/features/types';
import { createUnmeasuredVertex } from '@/domain/features/vertices';

import {
  CLASS_A_LIMITS_M,
  classifyFeature,
  classifyVertex,
  computeUncertainty,
  DEFAULT_CLASS_SETTINGS,
} from './classify';
import { listClassSections } from './classSections';
import { findSettingsProblem } from './findSettingsProblem';

const OPEN_TRENCH = { ...DEFAULT_CLASS_SETTINGS, detectionUncertaintyM: 0 };

function buildMeasuredVertex(overrides: Partial<VertexMeasurement>, x = 0): Vertex {
  return buildVertex([x, 0, 30], { measurement: buildMeasurement(overrides) });
}

test('adds the GNSS and detection uncertainties in quadrature', () => {
  const vertex = buildMeasuredVertex({ horizontalAccuracyM: 0.15, verticalAccuracyM: 0.5 });

  const uncertainty = computeUncertainty(vertex, { ...OPEN_TRENCH, detectionUncertaintyM: 0.4 });

  // √(0.30² + 0.40²) and √(0.98² + 0.40²)
  expect(uncertainty).toEqual({ planM: 0.5, heightM: 1.058 });
});

test.each([
  ['rigid', 0.4, 'A'],
  ['rigid', 0.401, 'B'],
  ['flexible', 0.5, 'A'],
  ['flexible', 0.501, 'B'],
  ['rigid', 1.5, 'B'],
  ['rigid', 1.501, 'C'],
] as const)('a %s network known to %f m in plan is in class %s', (type, planM, expectedClass) => {
  const vertex = buildMeasuredVertex({ horizontalAccuracyM: planM / 2 });
  const settings = { ...OPEN_TRENCH, classALimitM: CLASS_A_LIMITS_M[type] };

  expect(classifyVertex(vertex, settings)).toBe(expectedClass);
});

test.each([
  [0.4, 'A'],
  [0.401, 'B'],
  [1.5, 'B'],
  [1.501, 'C'],
])('a rigid network known to %f m in height is in class %s', (heightM, expectedClass) => {
  const vertex = buildMeasuredVertex({ verticalAccuracyM: heightM / 1.96 });

  expect(classifyVertex(vertex, OPEN_TRENCH)).toBe(expectedClass);
});

test('applies edited limits', () => {
  const settings = { ...OPEN_TRENCH, classALimitM: 0.1, classBLimitM: 0.2 };

  expect(classifyVertex(buildMeasuredVertex({ horizontalAccuracyM: 0.11 }), settings)).toBe('C');
});

test.each([
  ['with an estimated accuracy', buildMeasuredVertex({ isAccuracyEstimated: true })],
  ['without a vertical accuracy', buildMeasuredVertex({ verticalAccuracyM: null })],
  ['without a Z', buildVertex([0, 0])],
  ['that was digitized', createUnmeasuredVertex([0, 0, 30], 'digitized')],
  ['that was imported', createUnmeasuredVertex([0, 0, 30], 'imported')],
])('a vertex %s is unclassified', (_description, vertex) => {
  expect(classifyVertex(vertex, OPEN_TRENCH)).toBe('unclassified');
});

test('a feature has the class of its worst vertex', () => {
  const vertices = [0.01, 0.5, 0.01].map((horizontalAccuracyM) =>
    buildMeasuredVertex({ horizontalAccuracyM }),
  );

  expect(classifyFeature(vertices, OPEN_TRENCH)).toBe('B');
});

test('one unclassified vertex leaves its feature unclassified', () => {
  const vertices = [buildMeasuredVertex({}), createUnmeasuredVertex([1, 0], 'digitized')];

  expect(classifyFeature(vertices, OPEN_TRENCH)).toBe('unclassified');
});

test('both segments at a worse vertex form one section of its class', () => {
  const vertices = [0.01, 0.01, 0.5, 0.01].map((horizontalAccuracyM, x) =>
    buildMeasuredVertex({ horizontalAccuracyM }, x),
  );
  const coordinates = vertices.map((vertex) => vertex.coordinate);

  expect(
    listClassSections({ geometry: { type: 'LineString', coordinates }, vertices }, OPEN_TRENCH),
  ).toEqual([
    { accuracyClass: 'A', coordinates: coordinates.slice(0, 2) },
    { accuracyClass: 'B', coordinates: coordinates.slice(1) },
  ]);
});

test('a section never joins two parts of a line', () => {
  const vertices = [0, 1, 2, 3].map((x) => buildMeasuredVertex({}, x));
  const points = vertices.map((vertex) => vertex.coordinate);
  const coordinates = [points.slice(0, 2), points.slice(2)];

  const sections = listClassSections(
    { geometry: { type: 'MultiLineString', coordinates }, vertices },
    OPEN_TRENCH,
  );

  expect(sections.map((section) => section.coordinates)).toEqual(coordinates);
});

test.each([
  [{ detectionUncertaintyM: 0 }, null],
  [{ detectionUncertaintyM: -0.1 }, 'negativeUncertainty'],
  [{ classALimitM: 0 }, 'limitOrder'],
  [{ classALimitM: 1.5 }, 'limitOrder'],
])('the settings %j have the problem %s', (changes, expectedProblem) => {
  expect(findSettingsProblem({ ...DEFAULT_CLASS_SETTINGS, ...changes })).toBe(expectedProblem);
});
