import { applyAffine, fitAffine, invertAffine } from './affine';

test('inverts a rotated transform', () => {
  expect(applyAffine(invertAffine([0, 2, -2, 0, 10, 20]), [4, 22])).toEqual([1, 3]);
});

test('recovers an affine projection exactly', () => {
  const fit = fitAffine(([x, y]) => [2 * x + y + 5, x - 3 * y], [0, 0, 8, 8]);

  expect(fit).toEqual({ transform: [2, 1, 1, -3, 5, 0], maxError: 0 });
});

test('reports an error that vanishes at the centre and at the corners', () => {
  expect(fitAffine(([x, y]) => [x, y ** 3], [-1, -1, 1, 1]).maxError).toBe(0.375);
});
