import { join } from 'node:path';

import { convertFile } from '@dev/cli/convertFile';
import { createTemporaryDirectory } from '@tests/support/cleanup';

import { listPaths } from '@/domain/geometry/coordinates';
import type { Geometry } from '@/domain/geometry/types';

/** Runs the app's import and export, as `npm run convert` does. */
export async function convertWithApp(
  inputPath: string,
  outputName: string,
  { crs = 'EPSG:2154', sourceCrs }: { crs?: string; sourceCrs?: string } = {},
) {
  const outputPath = join(createTemporaryDirectory(), outputName);
  const warnings: string[] = [];
  await convertFile({
    inputPath,
    outputPath,
    crs,
    sourceCrs,
    onWarning: (text) => warnings.push(text.split('\n')[0]),
  });
  return { outputPath, warnings };
}

function computePathDeviation(actual: number[][], expected: number[][]): number {
  if (actual.length !== expected.length) return Infinity;
  return actual.reduce((deviation, coordinate, index) => {
    if (coordinate.length !== expected[index].length) return Infinity;
    return Math.max(
      deviation,
      Math.hypot(...coordinate.map((value, axis) => value - expected[index][axis])),
    );
  }, 0);
}

function countRings({ type, coordinates }: Geometry): string {
  if (type === 'MultiPolygon') return coordinates.map((rings) => rings.length).join();
  return type === 'Polygon' ? String(coordinates.length) : '';
}

/**
 * Returns the largest 3D distance between corresponding vertices, or `Infinity` when the parts,
 * holes or dimensions differ. Formats differ in ring winding, so a ring may run either way.
 */
export function computeDeviation(actual: Geometry, expected: Geometry): number {
  const actualPaths = listPaths(actual);
  const expectedPaths = listPaths(expected);
  if (actualPaths.length !== expectedPaths.length || countRings(actual) !== countRings(expected))
    return Infinity;
  const deviations = actualPaths.map((path, index) => {
    const directions = countRings(actual) ? [path, [...path].reverse()] : [path];
    return Math.min(
      ...directions.map((candidate) => computePathDeviation(candidate, expectedPaths[index])),
    );
  });
  return Math.max(...deviations);
}
