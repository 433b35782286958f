import { getGeometryType, listPaths, mergeBounds } from '@/domain/geometry/coordinates';
import type { Bounds, Coordinate, GeometryType } from '@/domain/geometry/types';
import { LAYER_COLORS } from '@/domain/layers/layerColors';
import type { LayerPreview } from '@/services/import/types';

export const VIEW_WIDTH = 320;
export const VIEW_HEIGHT = 160;

const VIEW_PADDING = 12;
const MAX_PATH_VERTEX_COUNT = 400;
/** A circle of radius 2.5 around the current point. */
const DOT_PATH_DATA = 'm-2.5 0a2.5 2.5 0 1 0 5 0a2.5 2.5 0 1 0 -5 0';

interface Shape {
  color: string;
  geometryType: GeometryType;
  pathData: string;
}

function createPointFormatter(bounds: Bounds, swapsAxes: boolean): (point: Coordinate) => string {
  const [xIndex, yIndex] = swapsAxes ? ([1, 0] as const) : ([0, 1] as const);
  const center = [(bounds[0] + bounds[2]) / 2, (bounds[1] + bounds[3]) / 2] as const;
  const size = [bounds[2] - bounds[0], bounds[3] - bounds[1]] as const;
  const unitsPerPixel =
    Math.max(
      size[xIndex] / (VIEW_WIDTH - 2 * VIEW_PADDING),
      size[yIndex] / (VIEW_HEIGHT - 2 * VIEW_PADDING),
    ) || 1;
  return (point) => {
    const x = VIEW_WIDTH / 2 + (point[xIndex] - center[xIndex]) / unitsPerPixel;
    const y = VIEW_HEIGHT / 2 - (point[yIndex] - center[yIndex]) / unitsPerPixel;
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  };
}

function decimatePath(path: Coordinate[]): Coordinate[] {
  const stride = Math.ceil(path.length / MAX_PATH_VERTEX_COUNT);
  return path.filter((_, index) => index % stride === 0 || index === path.length - 1);
}

/** Fits the sample features in the view, as one SVG path for each colour and geometry type. */
export function drawLayerShapes(layers: LayerPreview[], swapsAxes: boolean): Shape[] {
  const bounds = layers.map((layer) => layer.bounds).reduce(mergeBounds);
  const formatPoint = createPointFormatter(bounds, swapsAxes);
  const shapeByKey = new Map<string, Shape>();
  layers.forEach((layer, layerIndex) => {
    for (const feature of layer.sampleFeatures) {
      const color =
        feature.color ?? LAYER_COLORS[layerIndex % LAYER_COLORS.length] ?? LAYER_COLORS[0];
      const geometryType = getGeometryType(feature.geometry);
      const shape = shapeByKey.get(color + geometryType) ?? { color, geometryType, pathData: '' };
      shapeByKey.set(color + geometryType, shape);
      for (const path of listPaths(feature.geometry)) {
        const points = decimatePath(path).map(formatPoint);
        shape.pathData +=
          geometryType === 'point'
            ? points.map((point) => `M${point}${DOT_PATH_DATA}`).join('')
            : `M${points.join('L')}`;
      }
    }
  });
  return [...shapeByKey.values()];
}
