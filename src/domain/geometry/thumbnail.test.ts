import { drawThumbnail } from './thumbnail';

test('draws a single point at the centre', () => {
  const [shape] = drawThumbnail([
    { geometry: { type: 'Point', coordinates: [2, 48] }, color: 'red' },
  ]);

  expect(shape.pathData).toBe('M50.0 50.0h0.1');
});

test('draws two degrees of longitude as wide as one degree of latitude at 60° north', () => {
  const geometry = {
    type: 'LineString',
    coordinates: [
      [0, 59.5],
      [2, 60.5],
    ],
  };

  const [shape] = drawThumbnail([{ geometry, color: 'red' }]);

  expect(shape.pathData).toBe('M12.0 88.0L88.0 12.0');
});
