import clamp from 'lodash/clamp';

import { getCrsTransform } from '@/domain/geodesy/transform';
import { computePointBounds } from '@/domain/geometry/coordinates';
import type { Bounds, Coordinate } from '@/domain/geometry/types';
import type { ImageSize } from '@/domain/media/types';
import { applyAffine, fitAffine, invertAffine, listCorners } from '@/domain/rasters/affine';
import { TILE_SIZE_PX, transformTileToWgs84 } from '@/domain/rasters/tileGrid';
import type { AffineTransform, TileAddress } from '@/domain/rasters/types';

import type { TilingJob } from './protocol';

const MAX_ERROR_PX = 0.125;
const MIN_PATCH_SIZE_PX = 8;

/** Bilinear sampling reads the neighbours of the pixels under a patch. */
const WINDOW_MARGIN_PX = 2;

/** A part of a tile over which one affine transform replaces the projection. */
export interface Patch {
  /** In tile pixels. */
  area: Bounds;
  tileToImage: AffineTransform;
  /** The image pixels that the patch samples. */
  window: Bounds;
}

type Projection = (tilePixel: Coordinate) => Coordinate;

function subdivideArea(project: Projection, area: Bounds): Omit<Patch, 'window'>[] {
  const { transform, maxError } = fitAffine(project, area);
  const [left, top, right] = area;
  if (maxError <= MAX_ERROR_PX || right - left <= MIN_PATCH_SIZE_PX) {
    return Number.isFinite(maxError) ? [{ area, tileToImage: transform }] : [];
  }
  const halfPx = (right - left) / 2;
  return listCorners([left, top, left + halfPx, top + halfPx]).flatMap(([x, y]) =>
    subdivideArea(project, [x, y, x + halfPx, y + halfPx]),
  );
}

/** Adds the margin, aligns on the pixels of the reduced image, and clips to the image. */
function computeWindow(bounds: Bounds, { widthPx, heightPx }: ImageSize, scale: number): Bounds {
  const roundDown = (value: number): number =>
    (Math.floor(value / scale) - WINDOW_MARGIN_PX) * scale;
  const roundUp = (value: number): number => (Math.ceil(value / scale) + WINDOW_MARGIN_PX) * scale;
  return [
    clamp(roundDown(bounds[0]), 0, widthPx),
    clamp(roundDown(bounds[1]), 0, heightPx),
    clamp(roundUp(bounds[2]), 0, widthPx),
    clamp(roundUp(bounds[3]), 0, heightPx),
  ];
}

/** A tile of an orthophoto is one patch. Only a map of a whole region needs more. */
export function listPatches(
  { placement, reductionLevel }: Pick<TilingJob, 'placement' | 'reductionLevel'>,
  { zoom, column, row }: TileAddress,
): Patch[] {
  const { fromWgs84 } = getCrsTransform(placement.crsCode);
  const crsToImage = invertAffine(placement.pixelToCrs);
  const project: Projection = ([x, y]) => {
    const position = { zoom, column: column + x / TILE_SIZE_PX, row: row + y / TILE_SIZE_PX };
    return applyAffine(crsToImage, fromWgs84(transformTileToWgs84(position)));
  };
  return subdivideArea(project, [0, 0, TILE_SIZE_PX, TILE_SIZE_PX]).flatMap(
    ({ area, tileToImage }) => {
      const bounds = computePointBounds(
        listCorners(area).map((corner) => applyAffine(tileToImage, corner)),
      );
      const [left, top, right, bottom] = bounds;
      const intersectsImage =
        right > 0 && bottom > 0 && left < placement.widthPx && top < placement.heightPx;
      const window = computeWindow(bounds, placement, 2 ** reductionLevel);
      return intersectsImage ? [{ area, tileToImage, window }] : [];
    },
  );
}
