// Writes each polygon symbol as a signed distance field, which MapLibre draws in any colour and
// with a halo. Run it with `npm run assets:symbols`.
import { writeFileSync } from 'node:fs';

import clamp from 'lodash/clamp';
import zip from 'lodash/zip';
import { PNG } from 'pngjs';

import { closeRing } from '@/domain/geometry/coordinates';
import {
  POLYGON_SYMBOL_VERTICES,
  SYMBOL_IMAGE_PIXELS_PER_PT,
} from '@/domain/symbology/pointSymbols';

type Point = [number, number];
type Edge = [Point, Point];

const IMAGE_SIZE_PX = 56;

// MapLibre reads an alpha of 0.75 as the outline, and expects it to fall by 1/8 for each pixel.
const OUTLINE_ALPHA = 0.75;
const ALPHA_PER_PX = 1 / 8;

function computeDistanceToEdge([x, y]: Point, [[startX, startY], [endX, endY]]: Edge): number {
  const deltaX = endX - startX;
  const deltaY = endY - startY;
  const projection = ((x - startX) * deltaX + (y - startY) * deltaY) / (deltaX ** 2 + deltaY ** 2);
  const fraction = clamp(projection, 0, 1);
  return Math.hypot(x - startX - fraction * deltaX, y - startY - fraction * deltaY);
}

function isEdgeRightOfPoint([x, y]: Point, [[startX, startY], [endX, endY]]: Edge): boolean {
  return startY > y !== endY > y && x < startX + ((y - startY) * (endX - startX)) / (endY - startY);
}

/** Negative inside the polygon. */
function computeSignedDistance(point: Point, vertices: Point[]): number {
  const edges = zip(vertices, closeRing(vertices).slice(1)) as Edge[];
  const distance = Math.min(...edges.map((edge) => computeDistanceToEdge(point, edge)));
  const isInside = edges.filter((edge) => isEdgeRightOfPoint(point, edge)).length % 2 === 1;
  return isInside ? -distance : distance;
}

function toOffsetPt(pixelIndex: number): number {
  return (pixelIndex + 0.5 - IMAGE_SIZE_PX / 2) / SYMBOL_IMAGE_PIXELS_PER_PT;
}

for (const [symbol, vertices] of Object.entries(POLYGON_SYMBOL_VERTICES)) {
  const image = new PNG({ width: IMAGE_SIZE_PX, height: IMAGE_SIZE_PX, fill: true });
  for (let row = 0; row < IMAGE_SIZE_PX; row++) {
    for (let column = 0; column < IMAGE_SIZE_PX; column++) {
      const distancePt = computeSignedDistance([toOffsetPt(column), toOffsetPt(row)], vertices);
      const alpha = OUTLINE_ALPHA - distancePt * SYMBOL_IMAGE_PIXELS_PER_PT * ALPHA_PER_PX;
      image.data[4 * (row * IMAGE_SIZE_PX + column) + 3] = Math.round(255 * clamp(alpha, 0, 1));
    }
  }
  writeFileSync(`src/assets/symbols/${symbol}.png`, PNG.sync.write(image));
}
