import { toRadians } from './angles';
import { computeBounds, getGeometryType, listPaths, mergeBounds } from './coordinates';
import type { Coordinate, Geometry, GeometryType } from './types';

export interface ColoredGeometry {
  geometry: Geometry;
  color: string;
}

export interface ThumbnailShape {
  geometryType: GeometryType;
  color: string;
  /** SVG path data. A point is a very short segment, which a round cap draws as a dot. */
  pathData: string;
}

/** The side of the square in which the shapes are drawn. */
export const THUMBNAIL_SIZE = 100;

const SQUARE_FRAME = { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, isGeographic: true };
const MARGIN = 12;
const MAX_PATH_VERTEX_COUNT = 100;

/** Fits geometries in `frame`, north up, as one shape for each type and colour. */
export function drawThumbnail(items: ColoredGeometry[], frame = SQUARE_FRAME): ThumbnailShape[] {
  if (items.length === 0) {
    return [];
  }
  const [west, south, east, north] = items
    .map((item) => computeBounds(item.geometry))
    .reduce(mergeBounds);
  const longitudeScale = frame.isGeographic ? Math.cos(toRadians((south + north) / 2)) : 1;
  const widthRatio = ((east - west) * longitudeScale) / (frame.width - 2 * MARGIN);
  const heightRatio = (north - south) / (frame.height - 2 * MARGIN);
  const scale = 1 / (Math.max(widthRatio, heightRatio) || 1);

  function formatPoint([longitudeDeg, latitudeDeg]: Coordinate): string {
    const x = frame.width / 2 + (longitudeDeg - (west + east) / 2) * longitudeScale * scale;
    const y = frame.height / 2 - (latitudeDeg - (south + north) / 2) * scale;
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  }

  function formatPath(path: Coordinate[], geometryType: GeometryType): string {
    const step = Math.ceil(path.length / MAX_PATH_VERTEX_COUNT);
    const points = path
      .filter((_, index) => index % step === 0 || index === path.length - 1)
      .map(formatPoint);
    return geometryType === 'point'
      ? points.map((point) => `M${point}h0.1`).join('')
      : `M${points.join('L')}`;
  }

  const shapesByStyle = new Map<string, ThumbnailShape>();
  for (const { geometry, color } of items) {
    const geometryType = getGeometryType(geometry);
    const shape = shapesByStyle.get(geometryType + color) ?? { geometryType, color, pathData: '' };
    shape.pathData += listPaths(geometry)
      .map((path) => formatPath(path, geometryType))
      .join('');
    shapesByStyle.set(geometryType + color, shape);
  }
  return [...shapesByStyle.values()];
}
