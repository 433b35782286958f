import type { CircleSymbol, PointSymbol, PolygonSymbol } from './types';

/** Each symbol is a white disc with a rim, under a dot in the colour of the feature. */
export const CIRCLE_SYMBOL_SHAPES: Record<
  CircleSymbol,
  { discRadiusPt: number; rimWidthPt: number; hasColoredRim: boolean; dotRadiusPt: number }
> = {
  circle: { discRadiusPt: 8, rimWidthPt: 1.2, hasColoredRim: false, dotRadiusPt: 6 },
  dot: { discRadiusPt: 5, rimWidthPt: 0, hasColoredRim: false, dotRadiusPt: 4 },
  ring: { discRadiusPt: 5, rimWidthPt: 3.5, hasColoredRim: true, dotRadiusPt: 0 },
  target: { discRadiusPt: 7, rimWidthPt: 2.5, hasColoredRim: true, dotRadiusPt: 2.5 },
};

/** In points from the feature, with y downwards. Run `npm run assets:symbols` after a change. */
// prettier-ignore
export const POLYGON_SYMBOL_VERTICES: Record<PolygonSymbol, [number, number][]> = {
  square: [[-7, -7], [7, -7], [7, 7], [-7, 7]],
  triangle: [[0, -10], [9, 6], [-9, 6]],
  diamond: [[0, -9.5], [8.5, 0], [0, 9.5], [-8.5, 0]],
  cross: [
    [-2.5, -9], [2.5, -9], [2.5, -2.5], [9, -2.5], [9, 2.5], [2.5, 2.5],
    [2.5, 9], [-2.5, 9], [-2.5, 2.5], [-9, 2.5], [-9, -2.5], [-2.5, -2.5],
  ],
  star: [
    [0, -10], [2.9, -4], [9.5, -3.1], [4.8, 1.5], [5.9, 8.1],
    [0, 5], [-5.9, 8.1], [-4.8, 1.5], [-9.5, -3.1], [-2.9, -4],
  ],
  valve: [[-9, -7], [0, -1], [9, -7], [9, 7], [0, 1], [-9, 7]],
};

/** The white border around a polygon symbol. */
export const SYMBOL_CASING_WIDTH_PT = 1.75;

/** The resolution of the images from which the map draws polygon symbols. */
export const SYMBOL_IMAGE_PIXELS_PER_PT = 2;

export function isPolygonSymbol(symbol: PointSymbol): symbol is PolygonSymbol {
  return symbol in POLYGON_SYMBOL_VERTICES;
}
