import { buildVertex } from '@tests/support/builders';

import { convertToGeometry, convertToShape, createShape } from '@/domain/features/shape';

import {
  countMissingVertices,
  createContinuationDraft,
  createDraft,
  type Draft,
  isRepeatedVertex,
  reduceDraft,
} from './draft';

const SAVED_LINE = createShape('line', [buildVertex([1, 0]), buildVertex([2, 0])]);

function appendVertices(draft: Draft, ...longitudesDeg: number[]): Draft {
  return longitudesDeg.reduce(
    (current, longitudeDeg) =>
      reduceDraft(current, { type: 'append', vertex: buildVertex([longitudeDeg, 0]) }),
    draft,
  );
}

test.each([
  ['line', 1],
  ['polygon', 2],
] as const)('a %s of one vertex lacks %i', (geometryType, expectedCount) => {
  expect(countMissingVertices(appendVertices(createDraft(geometryType), 1))).toBe(expectedCount);
});

test('a point takes only its first vertex', () => {
  const { shape } = appendVertices(createDraft('point'), 1, 2);

  expect(convertToGeometry(shape)).toEqual({ type: 'Point', coordinates: [1, 0] });
});

test('a surface closes by itself', () => {
  const { shape } = appendVertices(createDraft('polygon'), 1, 2, 3);

  expect(convertToGeometry(shape).coordinates).toEqual([[1, 2, 3, 1].map((x) => [x, 0])]);
});

test('the first vertex of a surface cannot be added again', () => {
  expect(isRepeatedVertex(appendVertices(createDraft('polygon'), 1, 2, 3), [1, 0])).toBe(true);
});

test('a line may end on its first vertex', () => {
  expect(isRepeatedVertex(appendVertices(createDraft('line'), 1, 2, 3), [1, 0])).toBe(false);
});

test('a line continued from its start keeps its direction', () => {
  const { shape } = appendVertices(createContinuationDraft(SAVED_LINE, 'start'), 0, -1);

  expect(convertToGeometry(shape).coordinates).toEqual([-1, 0, 1, 2].map((x) => [x, 0]));
});

test('a multipart line continues from the end of its last part', () => {
  const vertices = [1, 2, 5, 6].map((x) => buildVertex([x, 0]));
  const coordinates = vertices.map((vertex) => vertex.coordinate);
  const savedShape = convertToShape(
    { type: 'MultiLineString', coordinates: [coordinates.slice(0, 2), coordinates.slice(2)] },
    vertices,
  );

  const { shape } = appendVertices(createContinuationDraft(savedShape, 'end'), 7);

  expect(shape.paths.map((path) => path.vertices.length)).toEqual([2, 3]);
});

test('undo never removes a vertex of the saved line', () => {
  const draft = appendVertices(createContinuationDraft(SAVED_LINE, 'start'), 0);

  const { shape } = reduceDraft(reduceDraft(draft, { type: 'undo' }), { type: 'undo' });

  expect(shape).toEqual(SAVED_LINE);
});
