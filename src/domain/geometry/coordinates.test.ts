import { computeBounds, listVertexCoordinates, mapVertices } from './coordinates';

function createTriangle(origin, size) {
  return [
    [origin, origin],
    [origin + size, origin],
    [origin, origin + size],
    [origin, origin],
  ];
}

const polygonWithHole = {
  type: 'Polygon',
  coordinates: [createTriangle(0, 9), createTriangle(1, 2)],
};

test('does not count the coordinate that closes a ring as a vertex', () => {
  expect(listVertexCoordinates(polygonWithHole)).toHaveLength(6);
});

test('numbers vertices across rings and keeps each ring closed', () => {
  const { coordinates } = mapVertices(polygonWithHole, (_coordinate, vertexIndex) => [
    vertexIndex,
    0,
  ]);

  expect(coordinates.map((ring) => ring.map(([x]) => x))).toEqual([
    [0, 1, 2, 0],
    [3, 4, 5, 3],
  ]);
});

test('computes the bounds of all parts', () => {
  const geometry = {
    type: 'MultiPolygon',
    coordinates: [[createTriangle(-5, 1)], [createTriangle(1, 2)]],
  };

  expect(computeBounds(geometry)).toEqual([-5, -5, 3, 3]);
});
