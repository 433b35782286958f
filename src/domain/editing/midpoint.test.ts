import { buildVertex } from '@tests/support/builders';
import { convertFromGridOffset, expectGridOffset, LAMBERT_93 } from '@tests/support/lambertGrid';

import { createShape } from '@/domain/features/shape';

import { listAdjacentMidpoints } from './midpoint';

const VERTICES = [
  buildVertex(convertFromGridOffset(0, 0, 100), { heightReference: 'RAF20' }),
  buildVertex(convertFromGridOffset(1000, 0, 102), { heightReference: 'RAF20' }),
  buildVertex(convertFromGridOffset(1000, 20, 150), { heightReference: 'ellipsoid' }),
];

test('lies on the grid segment, at the mean height', () => {
  const [midpoint] = listAdjacentMidpoints(createShape('line', VERTICES), 0, LAMBERT_93);

  expectGridOffset(midpoint?.vertex.coordinate, 500, 0);
  expect(midpoint?.vertex.coordinate[2]).toBe(101);
});

test('has no height between two height references', () => {
  const [midpoint] = listAdjacentMidpoints(createShape('line', VERTICES), 1, LAMBERT_93);

  expect(midpoint?.vertex.coordinate).toHaveLength(2);
});

test.each([
  ['line', [1]],
  ['polygon', [2, 1]],
] as const)('the last vertex of a %s touches the segments %j', (geometryType, expectedIndexes) => {
  const midpoints = listAdjacentMidpoints(createShape(geometryType, VERTICES), 2, LAMBERT_93);

  expect(midpoints.map((midpoint) => midpoint.vertexIndex)).toEqual(expectedIndexes);
});
