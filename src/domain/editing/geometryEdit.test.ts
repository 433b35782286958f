import { buildMeasurement, buildVertex } from '@tests/support/builders';
import fc from 'fast-check';
import range from 'lodash/range';

import { AppError } from '@/domain/errors/AppError';
import {
  convertToGeometry,
  convertToShape,
  countShapeVertices,
  createShape,
  listShapeVertices,
  MIN_VERTEX_COUNTS,
  type Shape,
} from '@/domain/features/shape';
import type { Vertex } from '@/domain/features/types';
import { createUnmeasuredVertex } from '@/domain/features/vertices';
import { listVertexCoordinates } from '@/domain/geometry/coordinates';
import { GEOMETRY_TYPES } from '@/domain/geometry/types';

import {
  createGeometryEdit,
  type EditAction,
  type GeometryEdit,
  reduceGeometryEdit,
} from './geometryEdit';

const READING = { depthM: 0.8, currentMA: 12, frequencyHz: 8192, raw: null };

/** The metadata repeats the longitude, so that a test can tell whether the two are still aligned. */
function buildNumberedVertex(number: number): Vertex {
  return buildVertex([number, 0, 100], { measurement: buildMeasurement({ sampleCount: number }) });
}

function buildVertices(startNumber: number, count: number): Vertex[] {
  return range(startNumber, startNumber + count).map(buildNumberedVertex);
}

function runEdit(shape: Shape, ...actions: EditAction[]): GeometryEdit {
  return actions.reduce(reduceGeometryEdit, createGeometryEdit(shape));
}

describe('moving a vertex', () => {
  const point = createShape('point', [
    buildVertex([1, 1, 35], { heightReference: 'RAF20', reading: READING }),
  ]);
  const movePoint = (target: Vertex) =>
    listShapeVertices(runEdit(point, { type: 'move', target }).shape)[0];

  test('by hand drops its measured accuracy', () => {
    expect(movePoint(createUnmeasuredVertex([2, 2], 'digitized'))).toMatchObject({
      origin: 'digitized',
      measurement: null,
    });
  });

  test('by hand keeps its height and its detector reading', () => {
    expect(movePoint(createUnmeasuredVertex([2, 2], 'digitized'))).toMatchObject({
      coordinate: [2, 2, 35],
      heightReference: 'RAF20',
      reading: READING,
    });
  });

  test('by GNSS replaces its measurement and its height', () => {
    const target = buildNumberedVertex(7);

    expect(movePoint(target)).toEqual({ ...target, reading: READING });
  });
});

test('refuses to delete a vertex of a triangular hole, however large the outline', () => {
  const shape: Shape = {
    ...createShape('polygon'),
    paths: [
      { role: 'part', vertices: buildVertices(0, 6) },
      { role: 'hole', vertices: buildVertices(6, 3) },
    ],
  };

  expect(() => runEdit(shape, { type: 'select', vertexIndex: 7 }, { type: 'delete' })).toThrow(
    'minVertexCount=3',
  );
});

test('gives the split vertex to both lines', () => {
  const { shape } = runEdit(
    createShape('line', buildVertices(0, 4)),
    { type: 'select', vertexIndex: 1 },
    { type: 'split' },
  );

  expect(shape.paths).toEqual([
    { role: 'part', vertices: buildVertices(0, 2) },
    { role: 'splitOff', vertices: buildVertices(1, 3) },
  ]);
});

test('refuses to split a line at its end', () => {
  expect(() => runEdit(createShape('line', buildVertices(0, 4)), { type: 'split' })).toThrow(
    'not an inner vertex',
  );
});

test('has nothing to redo after a new change', () => {
  const edit = runEdit(
    createShape('line', buildVertices(0, 4)),
    { type: 'delete' },
    { type: 'undo' },
    { type: 'delete' },
  );

  expect(edit.redoStack).toEqual([]);
});

describe('any sequence of edits', () => {
  const shapeArbitrary = fc
    .record({
      geometryType: fc.constantFrom(...GEOMETRY_TYPES),
      pathOptions: fc.array(
        fc.record({ vertexCount: fc.integer({ min: 3, max: 5 }), isHole: fc.boolean() }),
        { minLength: 1, maxLength: 4 },
      ),
    })
    .map(({ geometryType, pathOptions }): Shape => ({
      geometryType,
      hasMultiType: true,
      paths: pathOptions
        .slice(0, geometryType === 'point' ? 1 : undefined)
        .map(({ vertexCount, isHole }, index) => ({
          role: geometryType === 'polygon' && isHole && index > 0 ? 'hole' : 'part',
          vertices: buildVertices(index * 10, vertexCount),
        })),
    }));
  const stepArbitrary = fc.record({
    type: fc.constantFrom('select', 'move', 'insertAfter', 'delete', 'split', 'undo', 'redo'),
    number: fc.integer({ min: 100, max: 179 }),
  });

  function applyStep(
    edit: GeometryEdit,
    { type, number }: { type: EditAction['type']; number: number },
  ): GeometryEdit {
    const vertex = buildNumberedVertex(number);
    const vertexIndex = number % countShapeVertices(edit.shape);
    try {
      return reduceGeometryEdit(edit, { type, vertex, vertexIndex, target: vertex });
    } catch (error) {
      if (error instanceof AppError) return edit;
      throw error;
    }
  }

  function assertForAnyEdit(assertEdit: (edit: GeometryEdit, originalShape: Shape) => void): void {
    fc.assert(
      fc.property(
        shapeArbitrary,
        fc.array(stepArbitrary, { maxLength: 40, size: 'max' }),
        (shape, steps) => assertEdit(steps.reduce(applyStep, createGeometryEdit(shape)), shape),
      ),
      { seed: 2154, numRuns: 200 },
    );
  }

  test('keeps each coordinate aligned with its metadata', () => {
    assertForAnyEdit(({ shape }) => {
      expect(listVertexCoordinates(convertToGeometry(shape)).map(([x]) => x)).toEqual(
        listShapeVertices(shape).map((vertex) => vertex.measurement?.sampleCount),
      );
    });
  });

  test('keeps the minimum vertex count in every ring and part', () => {
    assertForAnyEdit(({ shape }) => {
      const vertexCounts = shape.paths.map((path) => path.vertices.length);

      expect(Math.min(...vertexCounts)).toBeGreaterThanOrEqual(
        MIN_VERTEX_COUNTS[shape.geometryType],
      );
    });
  });

  test('keeps holes and parts through a conversion to GeoJSON and back', () => {
    assertForAnyEdit(({ shape }) => {
      const expectedPaths = shape.paths.map((path) =>
        path.role === 'splitOff' ? { ...path, role: 'part' } : path,
      );

      expect(convertToShape(convertToGeometry(shape), listShapeVertices(shape)).paths).toEqual(
        expectedPaths,
      );
    });
  });

  test('restores the original when all of it is undone', () => {
    assertForAnyEdit((edit, originalShape) => {
      const undoneEdit = edit.undoStack.reduce<GeometryEdit>(
        (current) => reduceGeometryEdit(current, { type: 'undo' }),
        edit,
      );

      expect(undoneEdit.shape).toEqual(originalShape);
    });
  });
});
