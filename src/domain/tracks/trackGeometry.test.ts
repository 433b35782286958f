import { downsampleVertices, type TrackVertex } from './trackGeometry';

test('downsampling keeps both ends of each segment', () => {
  const vertices = Array.from({ length: 10 }, (_, index): TrackVertex => ({
    coordinate: [index, 0],
    startsSegment: index === 0 || index === 6,
  }));

  const keptVertices = downsampleVertices(vertices, 4);

  expect(keptVertices.map(({ coordinate }) => coordinate[0])).toEqual([0, 4, 5, 6, 8, 9]);
});
